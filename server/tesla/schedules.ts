import { type Block, blockOf, coordinatesOf, numberOf } from "./wire";

interface CarSchedule {
  id: number;
  enabled: boolean;
  /** Day 0 is Sunday. */
  days: number[];
  oneTime: boolean;
  lat: number | null;
  lon: number | null;
}

/** Times are minutes after the car's local midnight. */
export interface CarChargeSchedule extends CarSchedule {
  startMinutes: number | null;
  endMinutes: number | null;
}

export interface CarPreconditionSchedule extends CarSchedule {
  readyMinutes: number | null;
}

/** What the car holds. A list is `null` when the reply does not say. */
export interface CarSchedules {
  charge: CarChargeSchedule[] | null;
  precondition: CarPreconditionSchedule[] | null;
}

function decodeList<Times>(
  entries: unknown,
  timesOf: (entry: Block) => Times,
): (CarSchedule & Times)[] | null {
  if (!Array.isArray(entries)) return null;
  return entries.map(blockOf).flatMap((entry) => {
    const id = numberOf(entry.id);
    if (id === null) return [];
    const dayBits = numberOf(entry.days_of_week) ?? 0;
    return {
      id,
      enabled: entry.enabled === true,
      days: [0, 1, 2, 3, 4, 5, 6].filter((day) => dayBits & (1 << day)),
      oneTime: entry.one_time === true,
      ...coordinatesOf(entry.latitude, entry.longitude),
      ...timesOf(entry),
    };
  });
}

export function decodeSchedules(reply: Block): CarSchedules {
  return {
    charge: decodeList(
      blockOf(reply.charge_schedule_data).charge_schedules,
      (entry) => ({
        startMinutes: entry.start_enabled ? numberOf(entry.start_time) : null,
        endMinutes: entry.end_enabled ? numberOf(entry.end_time) : null,
      }),
    ),
    precondition: decodeList(
      blockOf(reply.preconditioning_schedule_data).precondition_schedules,
      (entry) => ({ readyMinutes: numberOf(entry.precondition_time) }),
    ),
  };
}
