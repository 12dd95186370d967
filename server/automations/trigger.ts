import {
  automationLimits,
  type AutomationRun,
} from "@companion/core/automation";
import type { Condition } from "@companion/core/automationCondition";
import type { Snapshot } from "@companion/core/snapshot";
import { DAY, HOUR } from "@companion/core/time";
import { checkConditions, timeConditionOf, verdictOf } from "./conditions";
import { nextWindow, type Window } from "./window";

export interface Watched {
  conditions: Condition[];
  revision: number;
  timeZone: string;
}

/** What is remembered of one automation between two looks. */
export interface Watch {
  revision: number;
  timeZone: string;
  /** The last verdict that was known; `null` if none has been since it was saved. */
  held: boolean | null;
  window?: Window;
  /** The window had opened by the last look. */
  opened: boolean;
  /** When it fired, within the last day. */
  firedAt: number[];
}

/** A run to start, unless it has a reason to be skipped. */
export type Due = Pick<AutomationRun, "checks" | "skipReason">;

function isTooOften(firedAt: number[], now: number): boolean {
  const { runsPerHour, runsPerDay } = automationLimits;
  return (
    firedAt.length >= runsPerDay ||
    firedAt.filter((at) => at > now - HOUR).length >= runsPerHour
  );
}

/** Takes one look at an automation, and says whether its conditions have just turned from false to true. */
export function look(
  { conditions, revision, timeZone }: Watched,
  remembered: Watch | undefined,
  car: Snapshot,
  now: number,
): { watch: Watch; due?: Due } {
  const last =
    remembered?.revision === revision && remembered.timeZone === timeZone
      ? remembered
      : undefined;
  const time = timeConditionOf(conditions);
  const closed = last?.window !== undefined && last.window.end <= now;
  const window =
    (closed ? undefined : last?.window) ??
    (time && nextWindow(time, timeZone, now));
  const checks = checkConditions(conditions, car, window, now);
  const verdict = verdictOf(checks);
  const isMoment = time?.op === "at";

  // A window that has closed made it false, even if no server was there to see that.
  const before = closed ? false : (last?.held ?? null);
  const watch: Watch = {
    revision,
    timeZone,
    // A moment fires once, however a value wavers while it lasts.
    held: isMoment && before ? true : (verdict ?? before),
    ...(window && { window }),
    opened: window !== undefined && window.start <= now,
    firedAt: remembered?.firedAt.filter((at) => at > now - DAY) ?? [],
  };
  // Saving only takes note of how things stand.
  if (!last) return { watch };

  if (verdict && before === false) {
    if (isTooOften(watch.firedAt, now))
      return { watch, due: { checks, skipReason: "too_often" } };
    watch.firedAt.push(now);
    return { watch, due: { checks, skipReason: null } };
  }
  // Whoever chose a time wants to know why nothing happened at it.
  if (isMoment && watch.opened && (closed || !last.opened)) {
    const skipReason = verdict === null ? "unknown" : "not_met";
    return { watch, due: { checks, skipReason } };
  }
  if (isMoment && closed && !last.opened)
    return { watch, due: { checks, skipReason: "missed" } };
  return { watch };
}
