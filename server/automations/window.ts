import type { ConditionOf } from "@companion/core/automationCondition";
import { DAY, MINUTE, minutesOfDay } from "@companion/core/time";
import { tzOffset } from "@date-fns/tz";

/** A stretch in which a time condition holds. `end` is not part of it. */
export interface Window {
  start: number;
  end: number;
}

/** How long "at 07:30" holds, and so the latest that it is acted on after a restart. */
const MOMENT_MS = 5 * MINUTE;

function offsetMs(timeZone: string, at: number): number {
  return tzOffset(timeZone, new Date(at)) * MINUTE;
}

/**
 * When the zone's clocks show `wall`, given as if it were UTC. A time that they show twice is the first of the two,
 * and one that they skip comes as much later as they jumped.
 */
function instantOf(wall: number, timeZone: string): number {
  const candidates = [-DAY, DAY].map(
    (shift) => wall - offsetMs(timeZone, wall + shift),
  );
  return (
    candidates.find((at) => at + offsetMs(timeZone, at) === wall) ??
    candidates[0]!
  );
}

/** The window that is open now, or else the next one. */
export function nextWindow(
  condition: ConditionOf<"time">,
  timeZone: string,
  now: number,
): Window {
  const { days, time } = condition.value;
  const today = Math.floor((now + offsetMs(timeZone, now)) / DAY) * DAY;
  const on = (day: number, timeOfDay: string): number =>
    instantOf(day + minutesOfDay(timeOfDay) * MINUTE, timeZone);

  // Yesterday's may run past midnight.
  for (let day = today - DAY; ; day += DAY) {
    if (!days.includes(new Date(day).getUTCDay())) continue;
    const start = on(day, time);
    const until = condition.op === "between" && condition.value.until;
    const closes = until ? on(until > time ? day : day + DAY, until) : start;
    // A moment has no length of its own, and a clock change can swallow a short span.
    const end = closes > start ? closes : start + MOMENT_MS;
    if (end > now) return { start, end };
  }
}
