import { isDeepStrictEqual } from "node:util";
import type { Snapshot } from "@companion/core/snapshot";
import { SECOND } from "@companion/core/time";
import type { Logger } from "pino";
import type { Database } from "../db/tables";
import type { Scheduler } from "../scheduler";
import { advance, type Report } from "./advance";
import type { CarState } from "./car";
import type { Car, Change, Observer, Outcome } from "./observer";

export interface HeldCar extends Car {
  /** What each observer loaded, in their order. */
  settings?: unknown[];
  /** A change that could not be stored. The next one builds on it, since a stream does not repeat itself. */
  unsaved?: { snapshot: Snapshot; report: Report };
  cancelTimer?: () => void;
}

/** The stored row is not the one that this server last wrote. */
export class LostUpdate extends Error {}

const SHORTEST_TIMER_MS = SECOND / 10;

/** Takes one report through merge, observers and storage. */
export class Pipeline {
  readonly observers: Observer[] = [];

  constructor(
    private readonly db: Database,
    private readonly clock: Scheduler,
    private readonly log: Logger,
  ) {}

  async run(car: HeldCar, report: Report): Promise<Change> {
    const now = this.clock.now();
    const after = advance(car.unsaved?.snapshot ?? car.snapshot, report, now);
    const missed = car.unsaved?.report;
    const reading = missed
      ? { ...missed.reading, ...report.reading }
      : report.reading;
    const source =
      missed && report.source === "timer" ? missed.source : report.source;
    car.unsaved = { snapshot: after, report: { source, reading } };

    car.settings ??= await Promise.all(
      this.observers.map((observer) => observer.load?.(car)),
    );
    const change: Change = {
      car,
      source,
      reading,
      before: car.snapshot,
      after,
      now,
    };
    const outcomes = this.observers.map((observer, index) =>
      this.consult(observer, change, car.settings?.[index]),
    );

    const memory = { ...car.memory };
    this.observers.forEach(({ name }, index) => {
      const remembered = outcomes[index]?.memory;
      if (remembered !== undefined) memory[name] = remembered;
    });
    const soonest = Math.min(...outcomes.map(({ dueAt }) => dueAt ?? Infinity));
    const next = {
      snapshot: isDeepStrictEqual(after, car.snapshot) ? car.snapshot : after,
      memory: isDeepStrictEqual(memory, car.memory) ? car.memory : memory,
      dueAt:
        soonest === Infinity
          ? null
          : Math.max(soonest, now + SHORTEST_TIMER_MS),
      stampedAt:
        typeof report.stampedAt === "number"
          ? Math.min(report.stampedAt, now)
          : car.stampedAt,
    };
    const differs =
      next.snapshot !== car.snapshot ||
      next.memory !== car.memory ||
      next.dueAt !== car.dueAt;
    if (differs || outcomes.some(({ write }) => write))
      await this.store(car, next, outcomes);

    car.unsaved = undefined;
    for (const { committed } of outcomes)
      if (committed) this.clock.run(committed);
    return { ...change, after: car.snapshot };
  }

  /** A fault in one observer must not stop the snapshot, or the others. */
  private consult(
    observer: Observer,
    change: Change,
    settings: unknown,
  ): Outcome<unknown> {
    try {
      return observer.observe(
        change,
        change.car.memory[observer.name],
        settings,
      );
    } catch (err) {
      this.log.error({ err, observer: observer.name }, "observer failed");
      return {};
    }
  }

  private async store(
    car: HeldCar,
    next: Pick<CarState, "snapshot" | "memory" | "dueAt" | "stampedAt">,
    outcomes: Outcome<unknown>[],
  ): Promise<void> {
    const version = car.version + 1;
    const writeAll = async (transaction: Database): Promise<void> => {
      const { numUpdatedRows } = await transaction
        .updateTable("cars")
        .set({
          ...next,
          snapshot: JSON.stringify(next.snapshot),
          memory: JSON.stringify(next.memory),
          version,
        })
        .where("vin", "=", car.vin)
        .where("version", "=", car.version)
        .executeTakeFirstOrThrow();
      if (numUpdatedRows === 0n) throw new LostUpdate();
      for (const outcome of outcomes) await outcome.write?.(transaction);
    };
    // Most changes are one statement, which needs no transaction around it.
    if (outcomes.some(({ write }) => write))
      await this.db.transaction().execute(writeAll);
    else await writeAll(this.db);
    Object.assign(car, next, { version });
  }
}
