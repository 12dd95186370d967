import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { isInGear } from "@companion/core/mergeReading";
import { HOUR, MINUTE } from "@companion/core/time";
import {
  type Drive,
  extend,
  isUnseen,
  kmApart,
  type PathPoint,
  SAME_PLACE_KM,
  SHORTEST_TRIP_KM,
  travelMs,
} from "./drive";
import {
  isPluggedIn,
  kmBetween,
  type Mark,
  markOf,
  type Sighting,
} from "./sighting";

export type TripState =
  /** `last` is kept for the values that a stream sends late. */
  | { phase: "parked"; rest: Mark; charging: boolean; last?: Drive }
  | { phase: "driving"; drive: Drive }
  /** Ended by silence, not by parking: it may yet turn out to go on. */
  | { phase: "lost"; drive: Drive };

export interface TripStep {
  state: TripState;
  /** To add to the drive's path. */
  trail?: { drive: Drive; points: PathPoint[] };
  /** A drive that has ended, or whose end has been corrected. */
  ended?: Drive;
  /** A drive that went nowhere. */
  dropped?: Drive;
}

const SILENCE_MS = 15 * MINUTE;
const LATE_VALUES_MS = 3 * MINUTE;
/** A car that averaged less than this while out of sight must have stopped. */
const SLOWEST_KMH = 15;
const FASTEST_KMH = 200;
/** A smaller fall is a message out of order. A larger one is a new count, as after a repair. */
const ODOMETER_RESET_KM = 5;

function isDriving({ car }: Sighting): boolean {
  return isInGear(car) || (car.gear === null && (car.speedKmh ?? 0) > 0);
}

/** An unknown gear is not a parked car: streams often lose the gear on the road. */
function isParked({ car }: Sighting): boolean {
  return car.gear === "P" || (car.gear === null && isPluggedIn(car));
}

function markAfter(earlier: Mark, sighting: Sighting): Mark {
  const here = markOf(sighting, earlier);
  return kmBetween(earlier, here) < 0
    ? { ...here, odometerKm: earlier.odometerKm }
    : here;
}

function parked(rest: Mark, { car }: Sighting, last?: Drive): TripState {
  const charging = car.chargeState === "charging";
  return { phase: "parked", rest, charging, ...(last && { last }) };
}

function isTrip({ from, to }: Drive): boolean {
  return kmBetween(from, to) >= SHORTEST_TRIP_KM;
}

function finish(drive: Drive, here: Mark, sighting: Sighting): TripStep {
  if (isTrip(drive))
    return {
      state: parked(here, sighting, { ...drive, stored: true }),
      ended: drive,
    };
  const odometerKm = drive.from.odometerKm ?? here.odometerKm;
  return { state: parked({ ...here, odometerKm }, sighting), dropped: drive };
}

function carryOn(
  before: Drive,
  sighting: Sighting,
  unseen?: boolean,
): TripStep {
  const here = markAfter(before.to, sighting);
  const trail = extend(before, here, unseen);
  const drive = {
    ...trail.drive,
    from: {
      ...before.from,
      odometerKm: before.from.odometerKm ?? here.odometerKm,
    },
    sawDriving: before.sawDriving || isDriving(sighting),
  };
  if (!isParked(sighting)) return { state: { phase: "driving", drive }, trail };
  const wasAway = unseen ?? isUnseen(before.to, here);
  const at = wasAway ? before.to.at + travelMs(before.to, here) : here.at;
  return {
    ...finish({ ...drive, to: { ...here, at } }, here, sighting),
    trail,
  };
}

function begin(rest: Mark, charging: boolean, sighting: Sighting): TripStep {
  const here = markAfter(rest, sighting);
  const unseen = isUnseen(rest, here) || isParked(sighting);
  const from = {
    ...rest,
    at: here.at - travelMs(rest, here, sighting.car.speedKmh),
  };
  const drive: Drive = {
    id: randomUUID(),
    from,
    to: from,
    movedAt: here.at,
    pathEnd: rest.position,
    sawDriving: false,
    missedPart: false,
    maybeCharged: charging && unseen,
    stored: false,
  };
  const step = carryOn(drive, sighting, unseen);
  const origin = rest.position ? [{ ...rest.position, unseen: false }] : [];
  const points = [...origin, ...(step.trail?.points ?? [])];
  return { ...step, trail: { drive, points } };
}

/** Whether a streamed value is the end of the last drive, arriving after the gear did. */
function isLate(last: Drive, here: Mark, sighting: Sighting): boolean {
  if (!sighting.streamed || isDriving(sighting)) return false;
  const km = kmBetween(last.to, here);
  const soon = here.at - last.to.at <= LATE_VALUES_MS;
  const unreportedKm = ((last.to.at - last.movedAt) / HOUR) * FASTEST_KMH;
  if (km > Math.max(unreportedKm, SHORTEST_TRIP_KM)) return false;
  return soon || (km > 0 && kmApart(last.to, here) <= SAME_PLACE_KM);
}

function settle(last: Drive, here: Mark, sighting: Sighting): TripStep {
  const levelHolds =
    here.at - last.to.at <= LATE_VALUES_MS &&
    Math.abs((here.pct ?? 0) - (last.to.pct ?? 0)) <= 1 &&
    sighting.car.chargeState !== "charging";
  const { odometerKm, position } = here;
  const to = levelHolds
    ? { ...here, at: last.to.at }
    : { ...last.to, odometerKm, position };
  if (isDeepStrictEqual(to, last.to))
    return { state: parked(here, sighting, last) };
  const trail = extend(last, to, false);
  return { ...finish(trail.drive, here, sighting), trail };
}

function whileParked(
  { rest, charging, last }: TripState & { phase: "parked" },
  sighting: Sighting,
): TripStep {
  const reported = markOf(sighting, rest);
  if (kmBetween(rest, reported) < -ODOMETER_RESET_KM)
    return { state: parked(reported, sighting) };
  const here = markAfter(rest, sighting);
  if (last && isLate(last, here, sighting)) return settle(last, here, sighting);

  if (isDriving(sighting) || kmBetween(rest, here) >= SHORTEST_TRIP_KM) {
    // Without a gear, a drive shows only as one odometer step after another.
    const goesOn =
      last && !last.sawDriving && here.at - last.to.at <= LATE_VALUES_MS;
    return goesOn ? carryOn(last, sighting) : begin(rest, charging, sighting);
  }
  const awaitsOdometer =
    sighting.reading.odometerKm === undefined &&
    kmApart(rest, here) > SAME_PLACE_KM;
  const odometerKm = rest.odometerKm ?? here.odometerKm;
  return {
    state: parked(
      awaitsOdometer ? rest : { ...here, odometerKm },
      sighting,
      last,
    ),
  };
}

function whileLost(drive: Drive, sighting: Sighting): TripStep {
  const here = markAfter(drive.to, sighting);
  const km = kmBetween(drive.to, here);
  if (km === 0) {
    const confirmed = typeof sighting.reading.odometerKm === "number";
    return confirmed && !isDriving(sighting)
      ? { state: parked(here, sighting, drive) }
      : { state: { phase: "lost", drive } };
  }
  const keptGoing = km / ((here.at - drive.to.at) / HOUR) >= SLOWEST_KMH;
  return keptGoing || (isParked(sighting) && drive.sawDriving)
    ? carryOn(drive, sighting)
    : begin(drive.to, false, sighting);
}

/** Distance comes from the odometer alone, so every kilometre lands in exactly one trip, seen or not. */
export function recordTrip(
  state: TripState | undefined,
  sighting: Sighting,
): TripStep {
  if (!state)
    return whileParked(
      { phase: "parked", rest: markOf(sighting), charging: false },
      sighting,
    );
  if (state.phase === "parked") return whileParked(state, sighting);
  return state.phase === "lost"
    ? whileLost(state.drive, sighting)
    : carryOn(state.drive, sighting);
}

/** When an open drive is given up, unless the car moves first. */
export function tripDeadline(state: TripState | undefined): number | undefined {
  return state?.phase === "driving"
    ? state.drive.movedAt + SILENCE_MS
    : undefined;
}

/** Ends a drive where the car last moved. */
export function giveUpTrip(open: Drive): TripStep {
  if (!isTrip(open)) {
    const rest = { ...open.to, odometerKm: open.from.odometerKm };
    return { state: { phase: "parked", rest, charging: false }, dropped: open };
  }
  const drive = { ...open, to: { ...open.to, at: open.movedAt } };
  return {
    state: { phase: "lost", drive: { ...drive, stored: true } },
    ended: drive,
  };
}
