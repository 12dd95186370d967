import type { ChargeSchedule } from "@companion/core/schedule";
import type { Flag, Json, Time } from "../db/tables";

export interface ScheduleRow extends Pick<
  ChargeSchedule,
  | "id"
  | "startTime"
  | "targetPct"
  | "readyBy"
  | "carStatus"
  | "errorCode"
  | "lastOutcome"
> {
  linkId: string;
  vin: string;
  /** Its id in the car. Sending the same one again edits, so a retry adds nothing. */
  carId: number;
  days: Json;
  precondition: Flag;
  enabled: Flag;
  lat: number;
  lon: number;
  /** Which of its two parts the car may hold, and so must be told to remove. */
  mayHoldCharge: Flag;
  mayHoldPrecondition: Flag;
  /** Rises with each request, so that the result of an older one is not taken for the newest. */
  revision: number;
  askedAt: Time;
  lastDueAt: Time | null;
}

declare module "../db/tables" {
  interface Tables {
    schedules: ScheduleRow;
  }
}
