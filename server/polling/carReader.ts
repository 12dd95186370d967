import type { Feed } from "@companion/core/snapshot";
import type { Car } from "../fleet/observer";
import type { Services } from "../services";
import { isTeslaError, type TeslaError } from "../tesla/errors";
import type { TeslaReads } from "../tesla/reads";
import { asAnyReader } from "./readers";
import { nextSetback, type Setback } from "./setback";
import type { StreamHealth } from "./streamHealth";
import type { Watchers } from "./watchers";

/** All of Tesla that polling is given: two calls, neither of which can wake a car. */
export type ReaderServices = Pick<Services, "clock" | "fleet" | "log"> & {
  reads: Pick<TeslaReads, "presence" | "vehicleData">;
  /** Tesla no longer knows the car under this user's account. */
  notFound(userId: string): void;
};

type Call = "check" | "read";

/** Makes one car's state checks and reads, stores what they find, and remembers how they went. */
export class CarReader {
  checkedAt = -Infinity;
  readAt: number;
  private setbacks: Partial<Record<Call, Setback>> = {};

  constructor(
    private readonly services: ReaderServices,
    private readonly car: Readonly<Car>,
    private readonly stream: StreamHealth,
    private readonly watchers: Watchers,
  ) {
    this.readAt = car.stampedAt ?? -Infinity;
  }

  /** Free. True if the car is online. */
  async check(): Promise<boolean> {
    const { clock, fleet, reads, notFound } = this.services;
    const { vin, links } = this.car;
    this.checkedAt = clock.now();
    const answered = await this.attempt("check", async () => {
      const listed = await asAnyReader(links, ({ userId }) =>
        reads.presence(userId, vin).catch((error: unknown) => {
          if (isTeslaError(error, "not_found")) notFound(userId);
          throw error;
        }),
      );
      const presence = this.stream.provesOnline(clock.now())
        ? "online"
        : listed.presence;
      return fleet.report(vin, { source: "status", reading: { presence } });
    });
    const online = this.car.snapshot.presence === "online";
    // A sleeping car owes no data, so its failed reads are forgotten. Tesla's own holds outlast this.
    if (answered && !online) delete this.setbacks.read;
    return answered && online;
  }

  /** Paid. True if the snapshot is now current. */
  read(): Promise<boolean> {
    const { clock, fleet, reads } = this.services;
    const { vin, links } = this.car;
    const startedAt = clock.now();
    return this.attempt("read", async () => {
      const { at, reading, equipment } = await asAnyReader(links, (reader) =>
        reads.vehicleData(reader.userId, vin),
      );
      // The stream knows the level's fraction, and would not say it again.
      if (this.stream.state === "live" && reading.batteryPct !== null)
        delete reading.batteryExactPct;
      await fleet.learn(vin, equipment);
      const report = { source: "poll", reading, stampedAt: at } as const;
      const stored = await fleet.report(vin, report);
      if (stored) this.readAt = startedAt;
      return stored;
    });
  }

  /** When a failed call is due again; `undefined` if the last one went well. */
  retryAt(call: Call): number | undefined {
    return this.setbacks[call]?.retryAt;
  }

  /** Something has changed, so the next call need not wait. The client still honours Tesla's own waits. */
  retryNow(): void {
    for (const setback of Object.values(this.setbacks))
      setback.retryAt = Math.min(setback.retryAt, this.services.clock.now());
  }

  get problem(): Feed["feedProblem"] {
    const { check, read } = this.setbacks;
    const streamed = this.stream.state === "live";
    return check?.problem ?? (streamed ? null : read?.problem) ?? null;
  }

  private async attempt(
    call: Call,
    task: () => Promise<boolean>,
  ): Promise<boolean> {
    const { clock, log } = this.services;
    let error: TeslaError | null = null;
    try {
      if (await task()) {
        delete this.setbacks[call];
        return true;
      }
    } catch (err) {
      if (isTeslaError(err)) error = err;
      else log.error({ err }, "a car could not be read");
    }
    const now = clock.now();
    const watched = this.watchers.since(now) !== null;
    const previous = this.setbacks[call];
    const setback = nextSetback(previous, { call, error, watched, now });
    if (setback.problem && setback.problem !== previous?.problem)
      log.warn({ kind: error?.kind }, "Tesla does not answer for a car");
    this.setbacks[call] = setback;
    return false;
  }
}
