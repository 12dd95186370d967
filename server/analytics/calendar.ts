import type { Analytics, Period } from "@companion/core/analytics";
import { DAY, MINUTE, toIso } from "@companion/core/time";
import { TZDate, tzOffset } from "@date-fns/tz";
import { subMonths } from "date-fns/subMonths";

// A "date" here is midnight UTC of a calendar day, so days can be counted with no clock change in the way.

/** A stretch of whole days in a car's zone, cut into steps. `to` is the first moment after. */
export interface Span {
  from: number;
  to: number;
  step: Analytics["step"];
  steps: { date: string; from: number; to: number }[];
}

function dateAt(time: number, zone: string): number {
  const local = time + tzOffset(zone, new Date(time)) * MINUTE;
  return local - (local % DAY);
}

/** Where the clocks change at midnight, a day begins at 01:00, or at the first of two midnights. */
function startOf(date: number, zone: string): number {
  const [early, late] = [date - DAY, date + DAY]
    .map((near) => date - tzOffset(zone, new Date(near)) * MINUTE)
    .sort((a, b) => a - b) as [number, number];
  return early === late || dateAt(early, zone) === date ? early : late;
}

function spanOf(
  first: number,
  after: number,
  zone: string,
  step: Span["step"] = "day",
): Span {
  const length = step === "week" ? 7 * DAY : DAY;
  const to = startOf(after, zone);
  const steps: Span["steps"] = [];
  // Counted back from the end, so that only the oldest week can be short.
  for (let end = after; end > first; end -= length) {
    const date = Math.max(first, end - length);
    steps.unshift({
      date: toIso(date).slice(0, 10),
      from: startOf(date, zone),
      to: steps[0]?.from ?? to,
    });
  }
  return { from: steps[0]!.from, to, step, steps };
}

/** Such as `2027-01`. */
export function monthAt(time: number, zone: string): string {
  return toIso(dateAt(time, zone)).slice(0, 7);
}

export function monthStart(month: string, zone: string): number {
  return startOf(Date.parse(month), zone);
}

export function monthSpan(month: string, zone: string): Span {
  const first = new Date(month);
  const after = Date.UTC(first.getUTCFullYear(), first.getUTCMonth() + 1);
  return spanOf(first.getTime(), after, zone);
}

/** Every period ends with today. */
export function periodSpan(period: Period, now: number, zone: string): Span {
  const today = dateAt(now, zone);
  const after = today + DAY;
  switch (period) {
    case "7d":
      return spanOf(after - 7 * DAY, after, zone);
    case "30d":
      return spanOf(after - 30 * DAY, after, zone);
    case "month":
      return spanOf(Date.parse(monthAt(now, zone)), after, zone);
    case "3m": {
      const before = subMonths(new TZDate(today, "UTC"), 3).getTime();
      return spanOf(before + DAY, after, zone, "week");
    }
  }
}
