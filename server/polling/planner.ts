import { isInGear, isUnderWay } from "@companion/core/mergeReading";
import type { Snapshot } from "@companion/core/snapshot";
import { MINUTE, SECOND } from "@companion/core/time";
import type { Pace } from "../budget/pace";

/** Alerts that the ordinary reads would miss. */
export type DataNeed = "speed" | "sentry";

/** All that the plan depends on. A time is `-Infinity` for what has never happened. */
export interface Situation {
  snapshot: Snapshot;
  checkedAt: number;
  readAt: number;
  /** When the app was opened on this car; `null` while nobody watches. */
  watchedSince: number | null;
  /** When a drive or a command last ended: a lock or a cable often follows. */
  stirredAt: number;
  /** `expected`: the car is set up to stream, and is not heard at present. */
  stream: "live" | "expected" | "none";
  /** When a read is owed whatever the car does, or `Infinity`. */
  readOwedAt: number;
  needs: readonly DataNeed[];
  pace: Pace;
  asleepCheckMs: number;
}

export interface Plan {
  /** The next free state check. */
  checkAt: number;
  /** The next paid read, or `Infinity`. A state check comes before it. */
  readAt: number;
  feed: NonNullable<Snapshot["feed"]>;
  budgetDelayed: boolean;
}

/** Longer than the 15 idle minutes after which a car sleeps. */
export const REST_MS = 20 * MINUTE;

// The first two leave room for the call itself within 15 and 60 seconds.
const WATCHED_MS = 14 * SECOND;
const ACTIVE_MS = 58 * SECOND;
const SPEED_ALERT_MS = 30 * SECOND;
/** Twice the reads for every drive in town would be more than a month's budget can pay. */
const OPEN_ROAD_KMH = 80;
const CHARGING_MS = 5 * MINUTE - 2 * SECOND;
/** A gap of ten minutes would cost the session its place in battery health. */
const SPARING_CHARGING_MS = 9 * MINUTE;
const ATTENTION_MS = 3 * MINUTE;
const DROPOUT_CHECK_MS = 30 * SECOND;
const RESTING_CHECK_MS = 2 * MINUTE;
const STREAMING_CHECK_MS = 15 * MINUTE;
const SLOWED_FACTOR = 3;

/** How often to read a car that stays awake whatever we do, or `null` if it could sleep. */
function busyIntervalMs(situation: Situation): number | null {
  const { snapshot: car, watchedSince, needs } = situation;
  if (isInGear(car)) {
    if (watchedSince !== null) return WATCHED_MS;
    const onOpenRoad = (car.speedKmh ?? 0) >= OPEN_ROAD_KMH;
    return needs.includes("speed") && onOpenRoad ? SPEED_ALERT_MS : ACTIVE_MS;
  }
  const intervals = [
    car.chargeState === "charging" && chargingIntervalMs(car),
    car.sentryOn && sentryIntervalMs(situation),
    car.softwareUpdate === "downloading" && 10 * MINUTE,
    car.softwareUpdate === "installing" && 5 * MINUTE,
    cabinIntervalMs(car),
  ].filter((interval) => typeof interval === "number");
  if (intervals.length === 0) return null;
  return Math.min(...intervals, watchedSince === null ? Infinity : ACTIVE_MS);
}

/** Sentry can be on for days, and must not use up what drives and charges need. */
function sentryIntervalMs({ needs, pace }: Situation): number {
  if (pace !== "full") return REST_MS;
  return needs.includes("sentry") ? ACTIVE_MS : 10 * MINUTE;
}

function isSlowed(pace: Pace): boolean {
  return pace !== "full" && pace !== "careful";
}

/** The last read of a charge falls just after its expected end. */
function chargingIntervalMs({ fastCharger, minutesToFull }: Snapshot): number {
  const untilFull = ((minutesToFull ?? Infinity) + 1) * MINUTE;
  return Math.min(fastCharger ? 2 * MINUTE : CHARGING_MS, untilFull);
}

/** An occupant or a warming cabin is the sign of a drive to come, unless it is meant to last. */
function cabinIntervalMs(car: Snapshot): number | null {
  if (car.keeperMode !== null && car.keeperMode !== "off") return 5 * MINUTE;
  if (car.userPresent) return ACTIVE_MS;
  return car.climateOn ? 2 * MINUTE : null;
}

/** Attention fades after a few minutes, so that an app left open cannot keep the car awake. */
function intervalMs(situation: Situation): number | null {
  const { readAt, watchedSince, stirredAt } = situation;
  const within = (since: number | null, interval: number): number =>
    since !== null && readAt + interval <= since + ATTENTION_MS
      ? interval
      : Infinity;
  const interval = Math.min(
    busyIntervalMs(situation) ?? Infinity,
    within(watchedSince, WATCHED_MS),
    within(stirredAt, ACTIVE_MS),
  );
  return interval === Infinity ? null : interval;
}

function pacedMs(interval: number, { pace, snapshot }: Situation): number {
  const charging = snapshot.chargeState === "charging";
  if (!isSlowed(pace)) return interval;
  if (pace === "sparing") return charging ? SPARING_CHARGING_MS : REST_MS;
  return Math.min(interval * SLOWED_FACTOR, charging ? CHARGING_MS : REST_MS);
}

/** A minute after the car's own schedule should have started a charge, unless that is past. */
function scheduledAfter(last: number, { scheduledChargeAt }: Snapshot): number {
  const at = scheduledChargeAt ? Date.parse(scheduledChargeAt) + MINUTE : 0;
  return at > Math.max(last, 0) ? at : Infinity;
}

/** A few settings are not streamed. They are read for a watcher, but never at the cost of the car's sleep. */
function unstreamedReadAt(situation: Situation): number {
  const { watchedSince, readAt, stirredAt, pace } = situation;
  if (watchedSince === null || isSlowed(pace)) return Infinity;
  if (busyIntervalMs(situation) !== null)
    return Math.max(watchedSince, readAt + REST_MS);
  return readAt + REST_MS <= stirredAt ? stirredAt : Infinity;
}

function planReads(situation: Situation): Omit<Plan, "budgetDelayed"> {
  const { snapshot, checkedAt, readAt, readOwedAt, stream } = situation;
  if (snapshot.presence !== "online") {
    const wait = isUnderWay(snapshot)
      ? DROPOUT_CHECK_MS
      : situation.asleepCheckMs;
    return {
      checkAt: Math.min(checkedAt + wait, scheduledAfter(checkedAt, snapshot)),
      readAt: Infinity,
      feed: stream === "none" ? "polling" : "streaming",
    };
  }
  if (stream === "live") {
    return {
      checkAt: checkedAt + STREAMING_CHECK_MS,
      readAt: Math.min(readOwedAt, unstreamedReadAt(situation)),
      feed: "streaming",
    };
  }
  const interval = intervalMs(situation);
  const regularAt = Math.min(
    readAt + pacedMs(interval ?? REST_MS, situation),
    scheduledAfter(readAt, snapshot),
  );
  const resting = interval === null && readOwedAt === Infinity;
  return {
    checkAt: checkedAt + (resting ? RESTING_CHECK_MS : situation.asleepCheckMs),
    // A read that is owed shortly serves as the regular one too.
    readAt: readOwedAt === Infinity ? regularAt : readOwedAt,
    feed: resting ? "resting" : "polling",
  };
}

/** When to look at a car next. There is no plan that wakes one. */
export function planPolls(situation: Situation): Plan {
  const { pace, needs, snapshot } = situation;
  const plan = planReads(situation);
  const sentryNeglected =
    pace !== "full" && snapshot.sentryOn === true && needs.includes("sentry");
  return {
    ...plan,
    readAt: pace === "spent" ? Infinity : plan.readAt,
    budgetDelayed:
      (isSlowed(pace) || sentryNeglected) && plan.feed !== "streaming",
  };
}
