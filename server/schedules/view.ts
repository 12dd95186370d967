import type { Position } from "@companion/core/geo";
import {
  isOnItsWay,
  type ChargeSchedule,
  type ScheduleSettings,
} from "@companion/core/schedule";
import { MINUTE, toIso } from "@companion/core/time";
import { toFlag } from "../db/tables";
import { maySeePosition } from "../fleet/access";
import type { Link } from "../fleet/link";
import { nextStart } from "./nextStart";
import type { ScheduleRow } from "./tables";

/** Longer than its commands run. What is still on its way by then was lost in a restart, and is not sent late. */
const LOST_AFTER_MS = 3 * MINUTE;

/** All that the user chooses of a schedule. */
export type Plan = ScheduleSettings & Position;

export function planOf({
  days,
  startTime,
  targetPct,
  precondition,
  readyBy,
  enabled,
  lat,
  lon,
}: ScheduleRow): Plan {
  return {
    days: JSON.parse(days),
    startTime,
    targetPct,
    precondition: precondition === 1,
    readyBy,
    enabled: enabled === 1,
    lat,
    lon,
  };
}

export function columnsOf(plan: Plan): Pick<ScheduleRow, keyof Plan> {
  return {
    ...plan,
    days: JSON.stringify([...new Set(plan.days)].sort()),
    precondition: toFlag(plan.precondition),
    enabled: toFlag(plan.enabled),
  };
}

export function standingOf(
  row: ScheduleRow,
  now: number,
): Pick<ScheduleRow, "carStatus" | "errorCode"> {
  const { carStatus, errorCode } = row;
  if (!isOnItsWay(row) || now - row.askedAt < LOST_AFTER_MS)
    return { carStatus, errorCode };
  return {
    carStatus: carStatus === "sending" ? "failed" : "not_removed",
    errorCode: "outcome_unknown",
  };
}

export function scheduleOf(
  row: ScheduleRow,
  link: Link,
  now: number,
): ChargeSchedule {
  const plan = planOf(row);
  const inForce = row.carStatus === "stored" && plan.enabled;
  return {
    id: row.id,
    vehicleId: link.id,
    ...plan,
    ...(!maySeePosition(link) && { lat: null, lon: null }),
    ...standingOf(row, now),
    nextStartAt: inForce
      ? toIso(nextStart({ ...plan, timeZone: link.timeZone }, now))
      : null,
    lastDueAt: row.lastDueAt === null ? null : toIso(row.lastDueAt),
    lastOutcome: row.lastOutcome,
  };
}
