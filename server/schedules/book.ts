import { randomInt, randomUUID } from "node:crypto";
import { commandBar } from "@companion/core/commandRules";
import { positionOf } from "@companion/core/geo";
import {
  isSamePlace,
  MOST_SCHEDULES,
  scheduleDefaults,
  type ChargeSchedule,
  type NewSchedule,
  type ScheduleChange,
} from "@companion/core/schedule";
import { SECOND } from "@companion/core/time";
import { errorWords } from "../commands/ending";
import { maySeePosition } from "../fleet/access";
import type { CarState } from "../fleet/car";
import type { Link } from "../fleet/link";
import { ApiError, notFound } from "../http/errors";
import type { Services } from "../services";
import { toVehicleLink } from "../vehicles/view";
import { announceSchedules, type Courier } from "./courier";
import type { ScheduleRow } from "./tables";
import { columnsOf, planOf, scheduleOf, standingOf, type Plan } from "./view";

/** Tesla's own apps number schedules by Unix time, which is above this. */
const CAR_ID_LIMIT = 1e9;
const QUICK_REMOVAL_MS = 5 * SECOND;
const WAKE_AND_REMOVAL_MS = 40 * SECOND;

function isSamePlan(row: ScheduleRow, plan: Plan): boolean {
  const placeless = { ...columnsOf(plan), lat: row.lat, lon: row.lon };
  return (
    isSamePlace(row, plan) &&
    Object.entries(placeless).every(
      ([name, value]) => row[name as keyof Plan] === value,
    )
  );
}

/** One user's schedules for one car. */
export class ScheduleBook {
  constructor(
    private readonly services: Services,
    private readonly courier: Courier,
    private readonly link: Link,
  ) {}

  async list(): Promise<ChargeSchedule[]> {
    return (await this.rows()).map((row) =>
      scheduleOf(row, this.link, this.services.clock.now()),
    );
  }

  async read(id: string): Promise<ChargeSchedule> {
    return scheduleOf(await this.row(id), this.link, this.services.clock.now());
  }

  /** The same schedule again is a retry, and gives the first. */
  add(input: NewSchedule): Promise<ChargeSchedule> {
    return this.alone(async () => {
      const { snapshot } = await this.carThatTakesSchedules();
      const place = positionOf({
        lat: input.lat ?? snapshot.lat,
        lon: input.lon ?? snapshot.lon,
      });
      if (!place)
        throw new ApiError(
          409,
          "place_unknown",
          "The car's position is not known: wake it, or give lat and lon",
        );
      const plan = { ...scheduleDefaults, ...input, ...place };
      const rows = await this.rows();
      const twin = rows.find((row) => isSamePlan(row, plan));
      if (twin) return this.save(twin, planOf(twin));
      if (rows.length >= MOST_SCHEDULES)
        throw new ApiError(
          409,
          "too_many_schedules",
          `At most ${MOST_SCHEDULES} schedules for one car`,
        );

      const { id: linkId, vin } = this.link;
      const id = randomUUID();
      await this.services.db
        .insertInto("schedules")
        .values({
          id,
          linkId,
          vin,
          ...columnsOf(plan),
          carId: randomInt(1, CAR_ID_LIMIT),
          carStatus: "sending",
          mayHoldCharge: 0,
          mayHoldPrecondition: 0,
          revision: 0,
          askedAt: this.services.clock.now(),
        })
        .execute();
      await this.courier.dispatch(this.link, id);
      return this.read(id);
    });
  }

  /** With no change, this sends again what the car has not taken. */
  change(id: string, change: ScheduleChange): Promise<ChargeSchedule> {
    return this.alone(async () => {
      const row = await this.row(id);
      await this.carThatTakesSchedules();
      return this.save(row, { ...planOf(row), ...change });
    });
  }

  /** Gives the schedule while the car may still hold it. An awake car is waited for. */
  async remove(
    id: string,
    waitMs?: number,
  ): Promise<ChargeSchedule | undefined> {
    const { mayHoldCharge } = await this.alone(async () => {
      const row = await this.row(id);
      await this.ask(row, { carStatus: "removing" });
      return row;
    });
    const quick =
      !mayHoldCharge ||
      (await this.services.fleet.read(this.link.vin))?.snapshot.presence ===
        "online";
    await this.courier.dispatch(
      this.link,
      id,
      waitMs ?? (quick ? QUICK_REMOVAL_MS : 0),
    );
    return (await this.list()).find((schedule) => schedule.id === id);
  }

  /** Stops at the first that stays, since an unreachable car would only be woken again and again. */
  async removeAll(): Promise<void> {
    for (const { id } of await this.rows())
      if (await this.remove(id, WAKE_AND_REMOVAL_MS)) return;
  }

  /** Drops our record and leaves the car alone. */
  async forget(id: string): Promise<void> {
    await this.row(id);
    await this.services.db
      .deleteFrom("schedules")
      .where("id", "=", id)
      .execute();
    await this.services.fleet.refresh(this.link.vin);
    announceSchedules(this.services, this.link);
  }

  private async save(row: ScheduleRow, plan: Plan): Promise<ChargeSchedule> {
    const { db, clock, fleet } = this.services;
    const { carStatus } = standingOf(row, clock.now());
    const takenCareOf = carStatus === "stored" || carStatus === "sending";
    // The target never goes to the car, so changing only that need not wake it.
    if (takenCareOf && isSamePlan(row, { ...plan, targetPct: row.targetPct })) {
      await db
        .updateTable("schedules")
        .set({ targetPct: plan.targetPct })
        .where("id", "=", row.id)
        .execute();
      await fleet.refresh(row.vin);
      announceSchedules(this.services, this.link);
    } else {
      await this.ask(row, { ...columnsOf(plan), carStatus: "sending" });
      await this.courier.dispatch(this.link, row.id);
    }
    return this.read(row.id);
  }

  private async ask(
    { id, revision }: ScheduleRow,
    columns: Partial<ScheduleRow>,
  ): Promise<void> {
    const { db, clock } = this.services;
    await db
      .updateTable("schedules")
      .set({
        ...columns,
        errorCode: null,
        revision: revision + 1,
        askedAt: clock.now(),
      })
      .where("id", "=", id)
      .execute();
  }

  private async carThatTakesSchedules(): Promise<Readonly<CarState>> {
    const { fleet, tesla } = this.services;
    const car = await fleet.read(this.link.vin);
    if (!car) throw notFound("vehicle");
    const server = { signingProxy: tesla.transport.hasProxy };
    const bar =
      commandBar(
        toVehicleLink(this.link, car),
        server,
        "add_charge_schedule",
      ) ?? (maySeePosition(this.link) ? null : "not_permitted");
    // The command looks for a new key itself.
    if (bar && bar !== "key_required")
      throw new ApiError(
        bar === "not_permitted" ? 403 : 409,
        bar,
        errorWords[bar],
      );
    return car;
  }

  private alone<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.services.cluster.exclusive(`schedules:${this.link.id}`, task);
  }

  private rows(): Promise<ScheduleRow[]> {
    return this.services.db
      .selectFrom("schedules")
      .selectAll()
      .where("linkId", "=", this.link.id)
      .orderBy("startTime")
      .orderBy("id")
      .execute();
  }

  private async row(id: string): Promise<ScheduleRow> {
    const row = (await this.rows()).find((each) => each.id === id);
    if (!row) throw notFound("schedule");
    return row;
  }
}
