import { DAY, SECOND } from "@companion/core/time";
import type { Clock } from "../clock";
import { type FieldRule, telemetryFields } from "./telemetryFields";
import type { Transport } from "./transport";
import { blockOf, numberOf } from "./wire";

/** Where cars reach `fleet-telemetry`, and the authority behind its certificate. */
export interface TelemetryServer {
  hostname: string;
  port: number;
  ca?: string;
}

interface Target {
  userId: string;
  vin: string;
}

/** Renewed at half its life. One that could not be removed at an unlink ends by itself. */
const LIFE_MS = 60 * DAY;

function sameRule(rule: FieldRule, stored: unknown): boolean {
  return Object.entries(rule).every(
    ([name, value]) => blockOf(stored)[name] === value,
  );
}

/** A car's Fleet Telemetry configuration. The calls are free, and Tesla keeps a change until the car next wakes. */
export class TelemetryConfigs {
  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly server: () => TelemetryServer,
  ) {}

  /** Writes the configuration unless it is there already. False if Tesla skips the car. */
  async ensure(target: Target, withLocation: boolean): Promise<boolean> {
    const server = this.server();
    const fields = telemetryFields(withLocation);
    const stored = blockOf(blockOf(await this.call("GET", target)).config);
    const storedFields = blockOf(stored.fields);
    const now = this.clock.now();
    const isSame =
      (numberOf(stored.exp) ?? Infinity) * SECOND > now + LIFE_MS / 2 &&
      stored.hostname === server.hostname &&
      stored.port === server.port &&
      (stored.ca ?? server.ca)?.toString().trim() === server.ca?.trim() &&
      Object.keys(storedFields).length === Object.keys(fields).length &&
      Object.entries(fields).every(([name, rule]) =>
        sameRule(rule, storedFields[name]),
      );
    if (isSame) return true;

    const exp = Math.floor((now + LIFE_MS) / SECOND);
    const reply = await this.transport.call({
      ...target,
      method: "POST",
      path: "/api/1/vehicles/fleet_telemetry_config",
      body: { vins: [target.vin], config: { ...server, exp, fields } },
      viaProxy: true,
    });
    return numberOf(blockOf(reply).updated_vehicles) === 1;
  }

  async remove(target: Target): Promise<void> {
    await this.call("DELETE", target);
  }

  private call(method: "GET" | "DELETE", target: Target): Promise<unknown> {
    const path = `/api/1/vehicles/${target.vin}/fleet_telemetry_config`;
    return this.transport.call({ ...target, method, path });
  }
}
