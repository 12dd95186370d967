import { EventEmitter } from "node:events";
import { isDeepStrictEqual } from "node:util";
import { SECOND } from "@companion/core/time";
import type { Equipment } from "@companion/core/vehicle";
import type { Logger } from "pino";
import type { Cluster } from "../cluster/cluster";
import type { Database } from "../db/tables";
import type { Scheduler } from "../scheduler";
import { Turns } from "../turns";
import { isOutdated, type Report } from "./advance";
import { type CarState, parseCar } from "./car";
import { toLink } from "./link";
import type { Car, Change, Observer } from "./observer";
import { type HeldCar, LostUpdate, Pipeline } from "./pipeline";

interface FleetEvents {
  /** This server now answers for the car: at start-up, at its first link, or taken over from another server. */
  adopted: Car;
  released: Car;
  /** Its links, equipment or settings have been read anew. */
  refreshed: Car;
  /** A report has been stored. `before === after` if it changed nothing. */
  reported: Change;
}

const RETRY_MS = 5 * SECOND;
const ADOPT_BATCH = 200;

/** The cars that this server answers for. One car's changes happen strictly one after another. */
export class Fleet {
  private readonly held = new Map<string, HeldCar>();
  private readonly turns = new Turns();
  private readonly events = new EventEmitter();
  private readonly pipeline: Pipeline;

  constructor(
    private readonly db: Database,
    private readonly clock: Scheduler,
    private readonly cluster: Cluster,
    private readonly log: Logger,
  ) {
    this.pipeline = new Pipeline(db, clock, log);
  }

  observe<Memory, Settings>(observer: Observer<Memory, Settings>): void {
    this.pipeline.observers.push(observer as Observer);
  }

  on<Name extends keyof FleetEvents>(
    name: Name,
    listener: (event: FleetEvents[Name]) => unknown,
  ): void {
    this.events.on(name, (event) => this.clock.run(() => listener(event)));
  }

  async start(): Promise<void> {
    this.cluster.subscribe("car", ({ vin }) =>
      this.insist(() => this.reload(vin)),
    );
    this.cluster.subscribe("regrouped", () =>
      this.insist(() => this.regroup()),
    );
    await this.regroup();
  }

  /** The live record of a car that this server answers for. */
  car(vin: string): Readonly<Car> | undefined {
    return this.held.get(vin);
  }

  cars(): Iterable<Readonly<Car>> {
    return this.held.values();
  }

  /** Any car's stored state, whichever server answers for it. */
  async read(vin: string): Promise<Readonly<CarState> | undefined> {
    return this.held.get(vin) ?? (await this.readStored(vin));
  }

  /** Call after writing a link, or anything that an observer loads. Resolves once this server has caught up. */
  async refresh(vin: string): Promise<void> {
    this.cluster.publish("car", { vin });
    await this.turns.take(vin, async () => {});
  }

  /** Merges news into a held car's snapshot. False if it was outdated, or could not be stored yet. */
  report(vin: string, report: Report): Promise<boolean> {
    return this.turns.take(vin, async () => {
      const car = this.held.get(vin);
      return (
        car !== undefined &&
        !isOutdated(car, report) &&
        (await this.apply(car, report))
      );
    });
  }

  /** Stores what Tesla has said of a car's equipment. Works on any server. */
  async learn(vin: string, facts: Partial<Equipment>): Promise<void> {
    const isNews = (known: Equipment): boolean =>
      !isDeepStrictEqual({ ...known, ...facts }, known);
    const held = this.held.get(vin);
    if (held && !isNews(held.equipment)) return;
    const changed = await this.cluster.exclusive(
      `equipment:${vin}`,
      async () => {
        const known = (await this.readStored(vin))?.equipment;
        if (!known || !isNews(known)) return false;
        const equipment = JSON.stringify({ ...known, ...facts });
        await this.db
          .updateTable("cars")
          .set({ equipment })
          .where("vin", "=", vin)
          .execute();
        return true;
      },
    );
    if (changed) await this.refresh(vin);
  }

  private async readStored(vin: string): Promise<CarState | undefined> {
    const row = await this.db
      .selectFrom("cars")
      .selectAll()
      .where("vin", "=", vin)
      .executeTakeFirst();
    return row && parseCar(row);
  }

  private async apply(car: HeldCar, report: Report): Promise<boolean> {
    try {
      const change = await this.pipeline.run(car, report);
      this.setTimer(car, car.dueAt);
      if (change.after !== change.before)
        this.cluster.publish("snapshot", { vin: car.vin });
      this.events.emit("reported", change);
      return true;
    } catch (err) {
      if (err instanceof LostUpdate)
        void this.insist(() => this.reload(car.vin));
      else
        this.log.error(
          { err },
          "a car's change could not be stored; it will be tried again",
        );
      this.setTimer(car, this.clock.now() + RETRY_MS);
      return false;
    }
  }

  private setTimer(car: HeldCar, at: number | null): void {
    car.cancelTimer?.();
    const tick = (): Promise<boolean> =>
      this.report(car.vin, { source: "timer", reading: {} });
    car.cancelTimer =
      at === null ? undefined : this.clock.after(at - this.clock.now(), tick);
  }

  /** Repeats a load until the database answers, since nothing else would ask for it again. */
  private async insist(load: () => Promise<void>): Promise<void> {
    try {
      await load();
    } catch (err) {
      this.log.error(
        { err },
        "cars could not be loaded; it will be tried again",
      );
      this.clock.after(RETRY_MS, () => this.insist(load));
    }
  }

  private reload(vin: string): Promise<void> {
    return this.turns.take(vin, async () => {
      const [stored] = this.cluster.owns(vin) ? await this.load([vin]) : [];
      const car = this.held.get(vin);
      if (!stored) return this.release(vin);
      if (!car) return this.adopt(stored);
      Object.assign(car, stored, { settings: undefined });
      this.events.emit("refreshed", car);
      await this.apply(car, { source: "settings", reading: {} });
    });
  }

  private regroup(): Promise<void> {
    // At once: by its turn the cars may be ours again, and changed by another server meanwhile.
    for (const vin of this.held.keys())
      if (!this.cluster.owns(vin)) this.release(vin);
    return this.turns.take("regroup", async () => {
      const rows = await this.db.selectFrom("cars").select("vin").execute();
      const missing = rows
        .map(({ vin }) => vin)
        .filter((vin) => this.cluster.owns(vin) && !this.held.has(vin));
      for (let start = 0; start < missing.length; start += ADOPT_BATCH) {
        for (const car of await this.load(
          missing.slice(start, start + ADOPT_BATCH),
        ))
          this.adopt(car);
      }
    });
  }

  private async load(vins: string[]): Promise<Car[]> {
    const rows = await this.db
      .selectFrom("cars")
      .selectAll()
      .where("vin", "in", vins)
      .execute();
    const links = await this.db
      .selectFrom("links")
      .selectAll()
      .where("vin", "in", vins)
      .orderBy("linkedAt")
      .execute();
    const cars = new Map<string, Car>(
      rows.map((row) => [row.vin, { ...parseCar(row), links: [] }]),
    );
    for (const link of links) cars.get(link.vin)?.links.push(toLink(link));
    return [...cars.values()];
  }

  private adopt(car: HeldCar): void {
    if (this.held.has(car.vin) || !this.cluster.owns(car.vin)) return;
    this.held.set(car.vin, car);
    this.setTimer(car, car.dueAt);
    this.events.emit("adopted", car);
  }

  private release(vin: string): void {
    const car = this.held.get(vin);
    if (!car) return;
    car.cancelTimer?.();
    this.held.delete(vin);
    this.events.emit("released", car);
  }
}
