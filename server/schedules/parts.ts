import { dayNames, type CommandParams } from "@companion/core/commandParams";
import { isReadyNextDay } from "@companion/core/schedule";
import { minutesOfDay } from "@companion/core/time";
import type { CarSchedules } from "../tesla/schedules";
import type { ScheduleRow } from "./tables";
import { planOf } from "./view";

/** The car keeps charging and preconditioning apart, so one schedule of ours is up to two of its own. */
export interface Part {
  kind: "charge" | "precondition";
  flag: "mayHoldCharge" | "mayHoldPrecondition";
  /** `null` if the car should not hold it. */
  wanted: { days: number[]; minutes: number } | null;
}

export function partsOf(row: ScheduleRow): [charge: Part, precondition: Part] {
  const plan = planOf(row);
  const stays = row.carStatus !== "removing";
  const shift = Number(isReadyNextDay(plan));
  const start = { days: plan.days, minutes: minutesOfDay(plan.startTime) };
  const ready = {
    days: plan.days.map((day) => (day + shift) % 7).sort(),
    minutes: minutesOfDay(plan.readyBy),
  };
  return [
    { kind: "charge", flag: "mayHoldCharge", wanted: stays ? start : null },
    {
      kind: "precondition",
      flag: "mayHoldPrecondition",
      wanted: stays && plan.precondition ? ready : null,
    },
  ];
}

export function commandFor(
  { carId: id, enabled, lat, lon }: ScheduleRow,
  { kind, wanted }: Part,
): {
  command: `${"add" | "remove"}_${Part["kind"]}_schedule`;
  params: CommandParams;
} {
  if (!wanted) return { command: `remove_${kind}_schedule`, params: { id } };
  const times: CommandParams =
    kind === "charge"
      ? { start_enabled: true, start_time: wanted.minutes, end_enabled: false }
      : { precondition_time: wanted.minutes };
  const days = wanted.days.map((day) => dayNames[day]).join(",");
  return {
    command: `add_${kind}_schedule`,
    params: {
      id,
      days_of_week: days,
      enabled: enabled === 1,
      lat,
      lon,
      ...times,
    },
  };
}

/** Whether the car is as this part wants it; `null` if its reply does not say. */
export function carAgrees(
  row: ScheduleRow,
  { kind, wanted }: Part,
  held: CarSchedules | null,
): boolean | null {
  const list = held?.[kind];
  if (!list) return null;
  const found = list.find(({ id }) => id === row.carId);
  if (!found || !wanted) return !found && !wanted;
  const minutes =
    "startMinutes" in found ? found.startMinutes : found.readyMinutes;
  return (
    minutes === wanted.minutes &&
    found.enabled === (row.enabled === 1) &&
    found.days.join() === wanted.days.join()
  );
}
