import type { AlertFact } from "@companion/core/alert";
import type { Snapshot } from "@companion/core/snapshot";
import { MINUTE, toIso } from "@companion/core/time";
import type { Change } from "../fleet/observer";

type Finish = Extract<AlertFact, { type: "chargeComplete" }>["values"];

/** What is remembered of one plug-in. */
export interface ChargeWatch {
  /** When a charge that has yet to reach its limit was first seen. */
  startedAt?: number;
  expectedAt?: number;
  /** The level at which the car last stood idle, to recognise a charge that ran unseen. */
  idlePct?: number;
  pluggedIn?: boolean;
  /** The limit that has been reached. Charging up to it again is a top-up. */
  reachedPct?: number;
  finish?: Finish;
}

export interface ChargeStep {
  watch: ChargeWatch;
  /** Set on the one change that shows the charge to be over. */
  finished?: Finish;
}

/** A car tops up after losing about three points, so a deeper fall is a new charge. */
const TOP_UP_POINTS = 5;
/** An idle battery's level wanders by a point or two with its temperature. */
const UNSEEN_CHARGE_POINTS = 3;
/** Phones are not asked to move their estimate for less. */
const ESTIMATE_STEP_MS = 2 * MINUTE;
const ESTIMATE_ERROR_MS = 5 * MINUTE;

function isTopUp({ reachedPct }: ChargeWatch, car: Snapshot): boolean {
  return (
    reachedPct !== undefined &&
    (car.chargeLimitPct ?? reachedPct) <= reachedPct &&
    (car.batteryPct ?? reachedPct) >= reachedPct - TOP_UP_POINTS
  );
}

function expectedAt(
  known: number | undefined,
  { reading, after, now }: Change,
): number | undefined {
  if (known !== undefined && reading.minutesToFull === undefined) return known;
  if (!after.minutesToFull) return known;
  const expected = Math.round(now + after.minutesToFull * MINUTE);
  return Math.abs(expected - (known ?? 0)) < ESTIMATE_STEP_MS
    ? known
    : expected;
}

function wasDue({ expectedAt }: ChargeWatch, at: number): boolean {
  return expectedAt !== undefined && at >= expectedAt - ESTIMATE_ERROR_MS;
}

function isAtLimit(watch: ChargeWatch, { after, now }: Change): boolean {
  const { chargePhase, batteryPct, chargeLimitPct } = after;
  if (chargePhase === "complete") return true;
  if (batteryPct === null || chargeLimitPct === null) return false;
  // A full car loses a point while it waits to be unplugged.
  const slack = chargePhase === "disconnected" && wasDue(watch, now) ? 1 : 0;
  return batteryPct >= chargeLimitPct - slack;
}

function ranUnseen(watch: ChargeWatch, car: Snapshot): boolean {
  return (
    watch.idlePct !== undefined &&
    (car.batteryPct ?? 0) >= watch.idlePct + UNSEEN_CHARGE_POINTS &&
    // Without a cable at either end, it was a long hill.
    (watch.pluggedIn === true || car.chargePhase !== "disconnected")
  );
}

function reached({ chargeLimitPct, batteryPct }: Snapshot): number {
  return chargeLimitPct ?? batteryPct ?? 100;
}

function finishOf(
  { startedAt }: ChargeWatch,
  car: Snapshot,
  lastSeenAt: string | null,
): Finish {
  return {
    batteryPct: car.batteryPct,
    limitPct: car.chargeLimitPct,
    startedAt: startedAt === undefined ? null : toIso(startedAt),
    lastSeenAt,
  };
}

function whileCharging(watch: ChargeWatch, change: Change): ChargeStep {
  if (isTopUp(watch, change.after)) return { watch };
  return {
    watch: {
      startedAt: watch.startedAt ?? change.now,
      expectedAt: expectedAt(watch.expectedAt, change),
    },
  };
}

/** A charging car stays awake, so one that is found asleep after its expected finish has most likely finished. */
function whileAsleep(watch: ChargeWatch, { after }: Change): ChargeStep {
  if (!after.presenceSince || !wasDue(watch, Date.parse(after.presenceSince)))
    return { watch };
  const finish = finishOf(watch, after, after.at);
  return { watch: { reachedPct: reached(after), finish }, finished: finish };
}

function whileIdle(watch: ChargeWatch, change: Change): ChargeStep {
  const car = change.after;
  const full = isAtLimit(watch, change);
  const charged = watch.startedAt !== undefined || ranUnseen(watch, car);
  const finished = full && charged ? finishOf(watch, car, null) : undefined;
  const idlePct = car.batteryPct ?? undefined;
  if (car.chargePhase === "disconnected")
    return { watch: { idlePct }, finished };
  if (finished)
    return { watch: { reachedPct: reached(car), finish: finished }, finished };
  if (full) {
    const { reachedPct = reached(car), finish } = watch;
    return { watch: { reachedPct, finish } };
  }
  if (isTopUp(watch, car)) return { watch };
  return { watch: { startedAt: watch.startedAt, idlePct, pluggedIn: true } };
}

/** Follows a charge to its limit, once per plug-in and limit. */
export function followCharge(watch: ChargeWatch, change: Change): ChargeStep {
  const { presence, chargePhase } = change.after;
  if (presence !== "online") return whileAsleep(watch, change);
  // Back in coverage, the snapshot still says "charging" until the car has spoken.
  if (watch.finish?.lastSeenAt && change.reading.chargePhase === undefined)
    return { watch };
  if (chargePhase === null || chargePhase === "starting") return { watch };
  return chargePhase === "charging"
    ? whileCharging(watch, change)
    : whileIdle(watch, change);
}
