import { randomUUID } from "node:crypto";
import { z } from "zod";
import { MINUTE, SECOND } from "../clock";
import { isCharging } from "./battery";
import { distanceKm } from "./geo";
import type { Life } from "./life";
import { isMoving, readSignal } from "./signals";
import type { CarState } from "./state";

const fieldRule = z.object({
  interval_seconds: z.number().positive(),
  minimum_delta: z.number().min(0).optional(),
  resend_interval_seconds: z.number().positive().optional(),
});

export const telemetryConfig = z.looseObject({
  hostname: z.string().min(1),
  port: z.number().optional(),
  ca: z.string().optional(),
  fields: z.record(z.string(), fieldRule),
});
export type TelemetryConfig = z.infer<typeof telemetryConfig>;

/** Takes a topic below the car's own, and a JSON payload. */
type Send = (topic: string, payload: string) => void;

interface Sent {
  at: number;
  value: unknown;
  json: string;
}

const BUFFER_LIMIT = 5000;

function isPlace(
  value: unknown,
): value is { latitude: number; longitude: number } {
  return typeof value === "object" && value !== null && "latitude" in value;
}

/** How far a value has moved, in the unit of `minimum_delta`: metres for a place. */
function delta(before: unknown, after: unknown): number {
  if (typeof before === "number" && typeof after === "number")
    return Math.abs(after - before);
  if (!isPlace(before) || !isPlace(after)) return Infinity;
  return (
    1000 *
    distanceKm(
      { lat: before.latitude, lon: before.longitude },
      { lat: after.latitude, lon: after.longitude },
    )
  );
}

/** When to see whether a creeping value has moved enough. Fields share these moments, to save timers. */
function nextGlance(state: CarState, at: number): number {
  const parkedMs = isCharging(state) ? 15 * SECOND : MINUTE;
  const stepMs = state.gear === "P" ? parkedMs : 5 * SECOND;
  return (Math.floor(at / stepMs) + 1) * stepMs;
}

/** One car's telemetry, as fleet-telemetry's MQTT dispatcher publishes it. */
export class Stream {
  private readonly sent = new Map<string, Sent>();
  private buffered: [topic: string, payload: string][] = [];
  private connectionId: string | null = null;

  constructor(
    readonly config: TelemetryConfig,
    private readonly life: Life,
    private readonly send: Send,
  ) {}

  /** Sends what is due, and returns when to look again. */
  sync(): number {
    const { state, inCoverage } = this.life;
    const awake = state.presence === "online";
    if (state.streamDead) {
      this.connectionId = null;
    } else {
      this.setConnected(awake && inCoverage);
    }
    if (state.streamDead || !awake) {
      this.sent.clear();
      return Infinity;
    }
    const next = Object.entries(this.config.fields).map(([field, rule]) =>
      this.syncField(field, rule),
    );
    if (inCoverage)
      for (const message of this.buffered.splice(0)) this.send(...message);
    this.buffered = this.buffered.slice(-BUFFER_LIMIT);
    return Math.min(...next);
  }

  setConnected(connected: boolean): void {
    if (connected === (this.connectionId !== null)) return;
    const ConnectionId = this.connectionId ?? randomUUID();
    this.connectionId = connected ? ConnectionId : null;
    const Status = connected ? "CONNECTED" : "DISCONNECTED";
    const CreatedAt = new Date(this.life.at).toISOString().replace(/\.\d+/, "");
    this.send(
      "connectivity",
      JSON.stringify({ ConnectionId, CreatedAt, Status }),
    );
  }

  private syncField(field: string, rule: z.infer<typeof fieldRule>): number {
    const { state, at, drive } = this.life;
    const intervalMs = rule.interval_seconds * SECOND;
    const resendMs = Math.max(
      intervalMs,
      (rule.resend_interval_seconds ?? Infinity) * SECOND,
    );
    const moving = isMoving(field, state);
    let last = this.sent.get(field);
    if (moving && last && at < last.at + intervalMs)
      return last.at + intervalMs;
    const value = readSignal(field, state, drive?.ahead ?? []);
    if (value === undefined) return Infinity;
    const json = JSON.stringify(value);
    const changed =
      last !== undefined &&
      last.json !== json &&
      delta(last.value, value) >= (rule.minimum_delta ?? 0);
    if (!last || at >= last.at + (changed ? intervalMs : resendMs)) {
      last = { at, value, json };
      this.sent.set(field, last);
      this.buffered.push([`v/${field}`, json]);
    } else if (changed) {
      return last.at + intervalMs;
    }
    if (!moving) return last.at + resendMs;
    if (at === last.at) return at + intervalMs;
    return Math.min(last.at + resendMs, nextGlance(state, at));
  }
}
