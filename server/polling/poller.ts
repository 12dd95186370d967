import { isDeepStrictEqual } from "node:util";
import { isInGear, isUnderWay } from "@companion/core/mergeReading";
import type { Reading } from "@companion/core/snapshot";
import { SECOND } from "@companion/core/time";
import type { Pace } from "../budget/pace";
import { maySeePosition } from "../fleet/access";
import type { Car, Change } from "../fleet/observer";
import { CarReader, type ReaderServices } from "./carReader";
import { type Due, Dues } from "./dues";
import { type DataNeed, type Plan, planPolls, REST_MS } from "./planner";
import { readersOf } from "./readers";
import { StreamHealth } from "./streamHealth";
import { Watchers } from "./watchers";

export interface PollerServices extends ReaderServices {
  paceOf(vin: string): Pace;
  /** Bounds how many cars are being asked at once. */
  limit<Result>(task: () => Promise<Result>): Promise<Result>;
  asleepCheckMs: number;
  /** Called after each visit. */
  visited(car: Readonly<Car>): void;
}

/** Time for a command to show in the car's own report. */
const SETTLE_MS = 2 * SECOND;
/** A car can accept a command and do nothing. Its stream then stays silent, as it does about what is not streamed. */
const CONFIRM_MS = 10 * SECOND;
const STREAM_START_MS = 30 * SECOND;
/** However often apps connect, a car is asked no more often than this on their account. */
const REOPEN_MS = 5 * SECOND;

function alteredBy({ reading, before, after }: Change): string[] {
  const names = Object.keys(reading) as (keyof Reading)[];
  return names.filter((name) => !isDeepStrictEqual(before[name], after[name]));
}

/** Follows the plan for one VIN. A visit is a free state check, then a paid read if one is due. */
export class Poller {
  needs: readonly DataNeed[] = [];
  readonly stream = new StreamHealth();
  private readonly watchers = new Watchers();
  private readonly reader: CarReader;
  private readonly dues = new Dues();
  private stirredAt = -Infinity;
  private caughtUpAt = -Infinity;
  private seesPosition: boolean;
  private timer: { at: number; cancel(): void } | undefined;
  private visits: Promise<unknown> = Promise.resolve();
  private visitsUnderWay = 0;
  private waitingRead: Promise<boolean> | undefined;
  private announcing = false;
  private stopped = false;

  constructor(
    private readonly services: PollerServices,
    private readonly car: Readonly<Car>,
    private readonly notBefore: number,
  ) {
    this.reader = new CarReader(services, car, this.stream, this.watchers);
    this.seesPosition = readersOf(car.links).some(maySeePosition);
    // The stream does not tell what a car is, so each is read once.
    if (car.equipment.carType === null) this.dues.add("read", notBefore);
    this.replan();
  }

  stop(): void {
    this.stopped = true;
    this.timer?.cancel();
  }

  /** A read that is already under way may have missed what the caller asks about, so only a waiting one is shared. */
  readNow(): Promise<boolean> {
    return (this.waitingRead ??= this.enqueue(async () => {
      this.waitingRead = undefined;
      const allowed = this.services.paceOf(this.car.vin) !== "spent";
      return (await this.check()) && allowed && this.read();
    }));
  }

  /** Free. True if the car is online. */
  async isOnline(): Promise<boolean> {
    if (this.now() - this.reader.checkedAt >= REOPEN_MS)
      await this.enqueue(() => this.check());
    return this.car.snapshot.presence === "online";
  }

  /** Something has probably changed. */
  stir(): void {
    const at = this.now() + SETTLE_MS;
    this.stirredAt = at;
    this.reader.retryNow();
    this.owe("check", at);
    this.owe("polledRead", at);
  }

  linksChanged(): void {
    const sawPosition = this.seesPosition;
    this.seesPosition = readersOf(this.car.links).some(maySeePosition);
    if (this.seesPosition && !sawPosition) this.stir();
  }

  watch(watcher: string, until: number): void {
    if (this.watchers.note(watcher, until, this.now())) {
      this.reader.retryNow();
      this.owe("check", this.reader.checkedAt + REOPEN_MS);
    }
    this.replan();
  }

  changed(change: Change): void {
    const { source, reading, before, after, now } = change;
    if (source === "command")
      this.dues.doubt(alteredBy(change), now + CONFIRM_MS);
    if (source === "stream") this.dues.confirm(Object.keys(reading));
    const online = after.presence === "online";
    if (!online && before.presence === "online") this.stream.end();
    if (isInGear(before) && after.gear === "P" && source === "poll")
      this.stirredAt = now;
    if (online && before.presence !== "online" && source === "status") {
      const streams = this.stream.expected && !isUnderWay(after);
      this.owe("polledRead", now + (streams ? STREAM_START_MS : 0));
    }
    this.replan();
  }

  /** A car sends all its fields when it connects. Signals that resume without that leave a gap to be read. */
  streamHeard(how: "connected" | "signals"): void {
    const resumed = this.stream.state !== "live";
    this.stream.heard(this.now());
    if (how === "connected") this.owe("check", this.now());
    else if (resumed) this.catchUp();
    this.replan();
  }

  streamClosed(by: "car" | "broker"): void {
    if (this.stream.state !== "live") return;
    this.stream.hungUp();
    if (by === "broker" || isUnderWay(this.car.snapshot)) this.streamEnded();
    this.owe("check", this.now());
  }

  owe(due: Due, at: number): void {
    this.dues.add(due, at);
    this.replan();
  }

  /** Sets the timer for the next visit, and says in the snapshot why data has its age. */
  replan(): void {
    if (this.stopped || this.visitsUnderWay > 0) return;
    if (readersOf(this.car.links).length === 0) return;
    const { clock, fleet } = this.services;
    const { vin, snapshot } = this.car;
    const { feed, budgetDelayed, ...plan } = this.plan();
    const at = Math.min(this.visitAt(plan), this.stream.expiresAt(snapshot));
    // A timer that comes too early finds nothing due. That is cheaper than moving it with every signal.
    if (at < (this.timer?.at ?? Infinity)) {
      this.timer?.cancel();
      const delay = Math.max(0, at - this.now());
      this.timer = { at, cancel: clock.after(delay, () => this.tick()) };
    }
    // Until the first check, a stored reason is better than none.
    if (this.reader.checkedAt === -Infinity) return;
    const feedProblem = this.reader.problem;
    if (
      feed !== snapshot.feed ||
      feedProblem !== snapshot.feedProblem ||
      budgetDelayed !== snapshot.budgetDelayed
    )
      this.announce(() =>
        fleet.report(vin, {
          source: "status",
          reading: { feed, feedProblem, budgetDelayed },
        }),
      );
  }

  /** One report at a time. A stored one leads to another `replan`, which mends anything that changed meanwhile. */
  private announce(report: () => Promise<boolean>): void {
    if (this.announcing) return;
    this.announcing = true;
    this.services.clock.run(async () => {
      const stored = await report().finally(() => (this.announcing = false));
      if (stored) this.replan();
    });
  }

  private now(): number {
    return this.services.clock.now();
  }

  private plan(): Plan {
    const stream = this.stream.state;
    const plan = planPolls({
      snapshot: this.car.snapshot,
      checkedAt: this.reader.checkedAt,
      readAt: this.reader.readAt,
      watchedSince: this.watchers.since(this.now()),
      stirredAt: this.stirredAt,
      stream,
      readOwedAt: this.dues.readAt(stream === "live"),
      needs: this.needs,
      pace: this.services.paceOf(this.car.vin),
      asleepCheckMs: this.services.asleepCheckMs,
    });
    const retryAt = this.reader.retryAt("read") ?? -Infinity;
    return { ...plan, readAt: Math.max(plan.readAt, retryAt) };
  }

  private visitAt({
    checkAt,
    readAt,
  }: Pick<Plan, "checkAt" | "readAt">): number {
    const planned = Math.min(checkAt, readAt, this.dues.checkAt);
    return Math.max(this.reader.retryAt("check") ?? planned, this.notBefore);
  }

  private async tick(): Promise<void> {
    this.timer = undefined;
    if (this.stream.expiresAt(this.car.snapshot) <= this.now()) {
      this.streamEnded();
      this.owe("check", this.now());
    }
    if (this.visitsUnderWay > 0) return;
    if (this.visitAt(this.plan()) > this.now()) return this.replan();
    await this.enqueue(() =>
      this.services.limit(async () => {
        if (this.stopped || !(await this.check())) return;
        if (this.plan().readAt <= this.now()) await this.read();
      }),
    );
  }

  private async enqueue<Result>(visit: () => Promise<Result>): Promise<Result> {
    this.visitsUnderWay++;
    const result = this.visits.then(visit);
    this.visits = result.catch(() => {});
    try {
      return await result;
    } finally {
      this.visitsUnderWay--;
      this.replan();
      if (!this.stopped) this.services.visited(this.car);
    }
  }

  private async check(): Promise<boolean> {
    this.dues.checking(this.now());
    const online = await this.reader.check();
    const { snapshot, equipment } = this.car;
    // A car that comes online is read for that reason, or sends all its fields.
    const away = snapshot.presence !== "online";
    if (away || this.stream.state === "live") this.dues.drop("polledRead");
    if (away && equipment.carType !== null) this.dues.drop("read");
    return online;
  }

  private read(): Promise<boolean> {
    return this.dues.reading(() => this.reader.read());
  }

  private streamEnded(): void {
    this.stream.end();
    this.catchUp();
  }

  /** At most once per rest for a parked car, or a stream that comes and goes would keep it awake. */
  private catchUp(): void {
    const now = this.now();
    if (!isUnderWay(this.car.snapshot) && now - this.caughtUpAt < REST_MS)
      return;
    this.caughtUpAt = now;
    this.owe("read", now);
  }
}
