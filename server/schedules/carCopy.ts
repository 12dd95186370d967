import { SECOND } from "@companion/core/time";
import { toFlag } from "../db/tables";
import type { Link } from "../fleet/link";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { isTeslaError } from "../tesla/errors";
import type { CarSchedules } from "../tesla/schedules";
import { carAgrees, commandFor, partsOf, type Part } from "./parts";
import type { ScheduleRow } from "./tables";

/** A car can take a moment to show a change. */
const SECOND_LOOK_MS = 2 * SECOND;

/** One billed read of an online car; `null` if it fails. */
export async function readCarSchedules(
  { tesla }: Services,
  { userId, vin }: Link,
  byPerson: boolean,
): Promise<CarSchedules | null> {
  try {
    const endpoints = [
      "charge_schedule_data",
      "preconditioning_schedule_data",
    ] as const;
    return (await tesla.reads.vehicleData(userId, vin, { endpoints, byPerson }))
      .schedules;
  } catch (error) {
    if (isTeslaError(error)) return null;
    throw error;
  }
}

/** Makes the car's copy of one schedule match ours. */
export class CarCopy {
  constructor(
    private readonly services: Services,
    private readonly link: Link,
    private readonly row: ScheduleRow,
  ) {}

  /** Gives the error code, or `null` once the car is as wanted. */
  async match(): Promise<string | null> {
    const parts = partsOf(this.row).filter(
      ({ wanted, flag }) => wanted || this.row[flag],
    );
    const unanswered: Part[] = [];
    for (const part of parts) {
      const errorCode = await this.send(part);
      if (errorCode === "outcome_unknown") unanswered.push(part);
      else if (errorCode) return errorCode;
    }
    if (parts.length === 0) return null;

    let verdicts = await this.readBack(parts);
    if (verdicts.includes(false)) {
      await this.services.clock.sleep(SECOND_LOOK_MS);
      verdicts = (await this.readBack(parts)).map(
        (verdict, index) => verdict ?? verdicts[index]!,
      );
    }
    if (verdicts.includes(false)) return "not_taken";
    if (unanswered.some((part) => verdicts[parts.indexOf(part)] === null))
      return "outcome_unknown";
    for (const part of parts) if (!part.wanted) await this.note(part, false);
    return null;
  }

  private async send(part: Part): Promise<string | null> {
    const { row, link, services } = this;
    // Noted first, so that a crash cannot leave something in the car that we would never remove.
    await this.note(part, true);
    const { errorCode } = await services.commands
      .run(link, { ...commandFor(row, part), source: "user" })
      .catch((error: unknown) => {
        if (error instanceof ApiError) return { errorCode: error.code };
        throw error;
      });
    if (errorCode && errorCode !== "outcome_unknown")
      await this.note(part, row[part.flag] === 1);
    return errorCode;
  }

  private async readBack(parts: Part[]): Promise<(boolean | null)[]> {
    const held = await readCarSchedules(this.services, this.link, true);
    return parts.map((part) => carAgrees(this.row, part, held));
  }

  private async note({ flag }: Part, mayHold: boolean): Promise<void> {
    await this.services.db
      .updateTable("schedules")
      .set({ [flag]: toFlag(mayHold) })
      .where("id", "=", this.row.id)
      .execute();
  }
}
