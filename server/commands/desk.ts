import { randomUUID } from "node:crypto";
import { EventEmitter, once } from "node:events";
import type { CommandLog } from "@companion/core/command";
import type { CommandName } from "@companion/core/commandCatalogue";
import type { CommandParams } from "@companion/core/commandParams";
import {
  checkCommand,
  commandBar,
  type CommandBar,
  takesPin,
} from "@companion/core/commandRules";
import { MINUTE } from "@companion/core/time";
import type { Equipment } from "@companion/core/vehicle";
import type { CarState } from "../fleet/car";
import type { Link } from "../fleet/link";
import { ApiError, notFound } from "../http/errors";
import type { Services } from "../services";
import { isTeslaError } from "../tesla/errors";
import { toVehicleLink } from "../vehicles/view";
import { errorWords } from "./ending";
import type { Ledger } from "./ledger";
import type { CommandRow } from "./tables";
import { commandLogOf, paramsWithout } from "./view";

declare module "../cluster/cluster" {
  interface Topics {
    /** The bus may run through the database, so parameters with a PIN travel sealed. */
    commandAsked: {
      row: CommandRow;
      mayWake: boolean;
      sealedParams: string | null;
    };
  }
}

const MOST_PENDING_PER_CAR = 20;
/** Longer than any command runs. A row still pending by then was lost on its way to the car's server. */
const LOST_AFTER_MS = 2 * MINUTE;

export interface CommandRequest {
  command: CommandName;
  params?: Record<string, unknown>;
  source: CommandLog["source"];
  sourceName?: string;
  idempotencyKey?: string;
  /** False to fail, and leave a sleeping car asleep. */
  wake?: boolean;
}

function checked(
  { command, params = {} }: CommandRequest,
  maxCurrentA?: number | null,
): CommandParams {
  const check = checkCommand(command, params, maxCurrentA);
  if (!check.ok) throw new ApiError(400, "invalid_request", check.message);
  return check.params;
}

function storedParams(command: CommandName, params: CommandParams): string {
  return JSON.stringify(
    paramsWithout(command, params, ({ kind }) => kind === "pin"),
  );
}

/** Takes commands on any server, and hands each to the one that answers for its car. */
export class CommandDesk {
  private readonly endings = new EventEmitter().setMaxListeners(0);
  private sequence = 0;

  constructor(
    private readonly services: Services,
    private readonly ledger: Ledger,
  ) {
    services.cluster.subscribe("commandEnded", ({ id }) =>
      this.endings.emit(id),
    );
  }

  /** Returns the pending row. What is invalid or not allowed throws, before any wake or billed call. */
  async submit(link: Link, request: CommandRequest): Promise<CommandLog> {
    const { fleet, cluster, clock, vault } = this.services;
    const { command, wake = true } = request;
    const earlier = await this.replay(link, request);
    if (earlier) return earlier;

    const car = await fleet.read(link.vin);
    if (!car) throw notFound("vehicle");
    const params = checked(request, car.snapshot.maxCurrentA);
    const bar = await this.barOf(link, car, command, params);
    if (bar)
      throw new ApiError(
        bar === "not_permitted" || bar === "owner_only" ? 403 : 409,
        bar,
        errorWords[bar],
      );
    if ((await this.ledger.pending(link.vin)).length >= MOST_PENDING_PER_CAR)
      throw new ApiError(
        429,
        "too_many_commands",
        `At most ${MOST_PENDING_PER_CAR} commands may wait for one car`,
      );

    const row = this.newRow(link, request, params);
    if (!(await this.ledger.open(row))) return this.submit(link, request);
    this.endings.once(
      row.id,
      clock.after(LOST_AFTER_MS, () => this.giveUp(row)),
    );
    const sealedParams = takesPin(command)
      ? vault.seal(JSON.stringify(params), row.id)
      : null;
    cluster.publish("commandAsked", { row, mayWake: wake, sealedParams });
    return commandLogOf(row, link);
  }

  /** Waits for a command's end. */
  async finished(link: Link, id: string): Promise<CommandLog> {
    for (;;) {
      const done = new AbortController();
      const ended = once(this.endings, id, done).catch(() => {});
      const cancel = this.services.clock.after(LOST_AFTER_MS, () =>
        done.abort(),
      );
      try {
        const row = await this.ledger.find(id);
        if (!row) throw notFound("command");
        if (row.status !== "pending") return commandLogOf(row, link);
        await ended;
      } finally {
        cancel();
        done.abort();
      }
    }
  }

  async run(link: Link, request: CommandRequest): Promise<CommandLog> {
    return this.finished(link, (await this.submit(link, request)).id);
  }

  /** The row that this request's key has already made. */
  private async replay(
    link: Link,
    request: CommandRequest,
  ): Promise<CommandLog | undefined> {
    const { command, idempotencyKey } = request;
    const row =
      idempotencyKey && (await this.ledger.findByKey(link.id, idempotencyKey));
    if (!row) return undefined;
    if (
      row.command === command &&
      row.params === storedParams(command, checked(request))
    )
      return commandLogOf(row, link);
    throw new ApiError(
      409,
      "key_reused",
      "Idempotency-Key was already used for another command",
    );
  }

  private async barOf(
    link: Link,
    car: CarState,
    command: CommandName,
    params: CommandParams,
  ): Promise<CommandBar | null> {
    const { tesla, fleet } = this.services;
    const barWith = (facts: Partial<Equipment>): CommandBar | null =>
      commandBar(
        toVehicleLink(link, {
          ...car,
          equipment: { ...car.equipment, ...facts },
        }),
        { signingProxy: tesla.transport.hasProxy },
        command,
        params,
      );
    const bar = barWith({});
    if (bar !== "key_required") return bar;
    // Tesla does not tell us when the key is added, and asking is free.
    try {
      const facts =
        (await tesla.reads.fleetStatus(link.userId, [link.vin])).get(
          link.vin,
        ) ?? {};
      await fleet.learn(link.vin, facts);
      return barWith(facts);
    } catch (error) {
      if (isTeslaError(error)) return bar;
      throw error;
    }
  }

  private newRow(
    link: Link,
    { command, source, sourceName, idempotencyKey }: CommandRequest,
    params: CommandParams,
  ): CommandRow {
    return {
      // The count keeps commands of the same millisecond in order.
      id: `${(this.sequence++).toString(16).padStart(8, "0")}${randomUUID().slice(8)}`,
      linkId: link.id,
      userId: link.userId,
      vin: link.vin,
      idempotencyKey: idempotencyKey ?? null,
      command,
      params: storedParams(command, params),
      source,
      sourceName: sourceName ?? null,
      status: "pending",
      phase: "queued",
      runner: null,
      mayHaveActed: 0,
      errorCode: null,
      refusal: null,
      carValue: null,
      alreadySo: 0,
      climateStarted: 0,
      woke: 0,
      at: this.services.clock.now(),
      finishedAt: null,
    };
  }

  private async giveUp(row: CommandRow): Promise<void> {
    // Tries again, should the database be what is down.
    const cancel = this.services.clock.after(LOST_AFTER_MS, () =>
      this.giveUp(row),
    );
    await this.ledger.abandon(row);
    cancel();
  }
}
