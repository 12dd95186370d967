import { isDeepStrictEqual } from "node:util";
import { catalogue, commandNames } from "@companion/core/commandCatalogue";
import type { TargetOutcome } from "@companion/core/schedule";
import { getsNewData, maySeePosition } from "../fleet/access";
import type { Link } from "../fleet/link";
import type { Car, Observer } from "../fleet/observer";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { readCarSchedules } from "./carCopy";
import { announceSchedules } from "./courier";
import {
  decideDue,
  freshMemory,
  type ActiveSchedule,
  type DueMemory,
  type DueRun,
} from "./due";
import { carAgrees, partsOf } from "./parts";
import type { ScheduleRow } from "./tables";
import { planOf } from "./view";

const limitCommands = commandNames.filter(
  (name) =>
    catalogue[name].group === "charging" &&
    catalogue[name].setting?.({}) === catalogue.set_charge_limit.setting?.({}),
);

/** Tesla's schedules have no target, so this sets the limit when one is due. It never wakes the car. */
export class DueLimits implements Observer<DueMemory, ActiveSchedule[]> {
  readonly name = "schedules";

  constructor(private readonly services: Services) {}

  async load({ vin, links }: Readonly<Car>): Promise<ActiveSchedule[]> {
    const rows = await this.services.db
      .selectFrom("schedules")
      .selectAll()
      .where("vin", "=", vin)
      .where("carStatus", "=", "stored")
      .where("enabled", "=", 1)
      .execute();
    return rows.flatMap((row) => {
      const link = links.find(({ id }) => id === row.linkId);
      return link && getsNewData(link) && maySeePosition(link)
        ? { ...planOf(row), id: row.id, timeZone: link.timeZone }
        : [];
    });
  }

  observe: Observer<DueMemory, ActiveSchedule[]>["observe"] = (
    change,
    before = freshMemory,
    schedules,
  ) => {
    const { memory, dueAt, wantsRead, runs } = decideDue(
      before,
      schedules,
      change,
    );
    const committed = async (): Promise<void> => {
      for (const run of runs)
        await this.finish(change.car, run, memory.chargeEndedAt);
      if (wantsRead) await this.services.polling.readNow(change.car.vin);
    };
    return {
      dueAt,
      ...(!isDeepStrictEqual(memory, before) && { memory }),
      ...((wantsRead || runs.length > 0) && { committed }),
    };
  };

  private async finish(
    car: Readonly<Car>,
    { schedule, at, outcome }: DueRun,
    chargeEndedAt: number,
  ): Promise<void> {
    const { db, fleet } = this.services;
    const row = await db
      .selectFrom("schedules")
      .selectAll()
      .where("id", "=", schedule.id)
      .executeTakeFirst();
    const link = car.links.find(({ id }) => id === row?.linkId);
    if (!row || !link) return;
    const result =
      outcome ?? (await this.setLimit(car, link, row, chargeEndedAt));
    const columns =
      result === "missing"
        ? { carStatus: result }
        : { lastDueAt: at, lastOutcome: result };
    await db
      .updateTable("schedules")
      .set(columns)
      .where("id", "=", row.id)
      .where("revision", "=", row.revision)
      .execute();
    if (result === "missing") await fleet.refresh(car.vin);
    announceSchedules(this.services, link);
  }

  private async setLimit(
    car: Readonly<Car>,
    link: Link,
    row: ScheduleRow,
    chargeEndedAt: number,
  ): Promise<TargetOutcome | "missing"> {
    if (car.snapshot.chargeLimitPct === row.targetPct) return "set";
    const [charge] = partsOf(row);
    if (
      carAgrees(
        row,
        charge,
        await readCarSchedules(this.services, link, false),
      ) === false
    )
      return "missing";
    if (await this.askedByHand(car.vin, chargeEndedAt)) return "hand_set";
    try {
      const { status } = await this.services.commands.run(link, {
        command: "set_charge_limit",
        params: { percent: row.targetPct },
        source: "automation",
        sourceName: row.startTime,
        wake: false,
      });
      return status === "ok" ? "set" : "failed";
    } catch (error) {
      if (error instanceof ApiError) return "failed";
      throw error;
    }
  }

  /** The snapshot cannot show a limit that is still on its way, or one chosen again at the value that it had. */
  private async askedByHand(vin: string, since: number): Promise<boolean> {
    const asked = await this.services.db
      .selectFrom("commands")
      .select("id")
      .where("vin", "=", vin)
      .where("at", ">", since)
      .where("command", "in", limitCommands)
      .where("source", "=", "user")
      .where("status", "!=", "failed")
      .limit(1)
      .executeTakeFirst();
    return asked !== undefined;
  }
}
