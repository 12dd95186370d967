import { z } from "zod";
import { chargeLimitRange } from "./commandCatalogue";
import {
  distanceKm,
  latSchema,
  lonSchema,
  positionOf,
  type Position,
} from "./geo";
import { DAY, timeOfDaySchema, weekdaysSchema } from "./time";

export const MOST_SCHEDULES = 10;

const SAME_PLACE_KM = 0.25;

const { min, max } = chargeLimitRange;
const targetRule = `must be a whole number from ${min} to ${max}`;

const settings = z.object({
  days: weekdaysSchema,
  startTime: timeOfDaySchema,
  targetPct: z.int(targetRule).min(min, targetRule).max(max, targetRule),
  precondition: z.boolean(),
  /** When the cabin and battery are to be ready: the first such time after the start. */
  readyBy: timeOfDaySchema,
  enabled: z.boolean(),
});
export type ScheduleSettings = z.infer<typeof settings>;

export const scheduleDefaults = {
  precondition: false,
  readyBy: "07:00",
  enabled: true,
};

/** What is left out stays as it is. */
export const scheduleChangeSchema = settings
  .extend({ lat: latSchema, lon: lonSchema })
  .partial()
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ["lat"],
    error: "lat and lon go together",
  });
export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;

/** Without a place, it is for where the car is. */
export const newScheduleSchema = scheduleChangeSchema.safeExtend(
  settings.pick({ days: true, startTime: true, targetPct: true }).shape,
);
export type NewSchedule = z.infer<typeof newScheduleSchema>;

/** What became of the target when the schedule was last due. */
const targetOutcomes = [
  "set",
  "hand_set",
  "not_online",
  "not_plugged_in",
  "elsewhere",
  "failed",
] as const;
export type TargetOutcome = (typeof targetOutcomes)[number];

export const chargeScheduleSchema = settings.extend({
  id: z.string(),
  vehicleId: z.string(),
  /** `null` without the right to see positions. */
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  /** `missing`: the car took it, and it has since been changed or deleted there. */
  carStatus: z.enum([
    "sending",
    "stored",
    "failed",
    "missing",
    "removing",
    "not_removed",
  ]),
  /** A command's error code, with `failed` and `not_removed`. */
  errorCode: z.string().nullable(),
  /** `null` unless it is on, and stored in the car. */
  nextStartAt: z.iso.datetime().nullable(),
  lastDueAt: z.iso.datetime().nullable(),
  lastOutcome: z.enum(targetOutcomes).nullable(),
});
export type ChargeSchedule = z.infer<typeof chargeScheduleSchema>;

export function isOnItsWay({
  carStatus,
}: Pick<ChargeSchedule, "carStatus">): boolean {
  return carStatus === "sending" || carStatus === "removing";
}

export function isSamePlace(one: Position, other: Position): boolean {
  return distanceKm(one, other) <= SAME_PLACE_KM;
}

/** When a car that is plugged in at this place starts by itself, if that is within a day. */
export function comingStart(
  schedules: ChargeSchedule[],
  car: Position,
  now: number,
): string | undefined {
  return schedules
    .flatMap(({ nextStartAt, ...schedule }) => {
      const place = positionOf(schedule);
      return nextStartAt && place && isSamePlace(place, car) ? nextStartAt : [];
    })
    .sort()
    .find((at) => Date.parse(at) > now && Date.parse(at) - now < DAY);
}

export function isReadyNextDay({
  startTime,
  readyBy,
}: Pick<ScheduleSettings, "startTime" | "readyBy">): boolean {
  return readyBy <= startTime;
}
