import { randomUUID } from "node:crypto";
import { isInGear } from "@companion/core/mergeReading";
import { HOUR, MINUTE, SECOND } from "@companion/core/time";
import {
  addedAnything,
  batteryKWh,
  type Charge,
  follow,
  levelOf,
  topUp,
} from "./charge";
import { COUNTER_NOISE_KWH, startTally } from "./energyCounter";
import {
  isPluggedIn,
  kmBetween,
  type Mark,
  markOf,
  type Sighting,
} from "./sighting";
import type { SampleRow } from "./tables";

/** The car at its last reading. */
interface Previous extends Mark {
  counterKWh: number | null;
  pluggedIn: boolean;
  type: Charge["type"];
}

export interface ChargeState {
  previous: Previous;
  open?: Charge;
  /** Just ended: it may resume, and a stream may still send its last values. */
  recent?: Charge;
}

export interface ChargeStep {
  state: ChargeState;
  /** Sessions that have ended, or whose end has been corrected. */
  ended: Charge[];
  sample?: SampleRow;
}

/** A longer pause starts a new session, so that a pause is never mistaken for missing readings. */
const LONGEST_PAUSE_MS = 10 * MINUTE;
const SAMPLE_EVERY_MS = 30 * SECOND;
const MOVED_KM = 0.5;
/** A level that has moved by more than this since a charge stopped belongs to what came after it. */
const LEVEL_JUMP_PCT = 3;
/** The share of its value that an idle counter can lose to the cabin. */
const COUNTER_DRIFT = 0.1;
const SMALLEST_UNSEEN_KWH = 0.5;
/** Dates the start of a charge whose power nobody saw. */
const USUAL_KW = 11;

function remember(sighting: Sighting, earlier?: Previous): Previous {
  const { car } = sighting;
  return {
    ...markOf(sighting, earlier),
    counterKWh: car.chargeCounterKWh ?? earlier?.counterKWh ?? null,
    type: car.chargerType === "none" ? null : car.chargerType,
    pluggedIn:
      car.chargeState === null ? !!earlier?.pluggedIn : isPluggedIn(car),
  };
}

function hasMoved(previous: Previous, sighting: Sighting): boolean {
  return kmBetween(previous, markOf(sighting)) > MOVED_KM;
}

function risePct({ pct }: Previous, { car }: Sighting): number {
  return pct === null || car.batteryPct === null ? 0 : car.batteryPct - pct;
}

/** How much of the counter's value is from before this charge. */
function baseOf(
  counter: number,
  previous: Previous,
  sighting: Sighting,
): number {
  const { counterKWh: old, pluggedIn } = previous;
  if (old === null) return counter;
  if (counter < old - Math.max(COUNTER_NOISE_KWH, old * COUNTER_DRIFT))
    return 0;
  if (pluggedIn && !hasMoved(previous, sighting)) return Math.min(old, counter);
  if (counter > old + COUNTER_NOISE_KWH) return 0;
  // Much the same value as before: left over, unless the level shows that as much went in again.
  const risenKWh =
    (risePct(previous, sighting) / 100) * (sighting.packKWh ?? 0);
  return counter !== old && risenKWh > Math.max(counter / 2, 2) ? 0 : counter;
}

function begin(previous: Previous, sighting: Sighting): Charge {
  const { at, car } = sighting;
  const counter = car.chargeCounterKWh;
  const tally =
    counter === null
      ? null
      : startTally(baseOf(counter, previous, sighting), counter);
  const firstKWh = tally ? tally.last - tally.base : 0;
  const blindMs = at - previous.at;
  const tookMs = (firstKWh / (car.chargePowerKW || USUAL_KW)) * HOUR;
  const charge: Charge = {
    id: randomUUID(),
    startAt: at - Math.round(Math.min(tookMs, blindMs)),
    endAt: at,
    restPct: hasMoved(previous, sighting)
      ? null
      : (previous.exactPct ?? previous.pct),
    firstPct: null,
    firstKWh,
    blindMs,
    endPct: null,
    tally,
    type: null,
    position: null,
    outside: { degreeMs: 0, ms: 0 },
    maxGapMs: 0,
    sampledAt: null,
  };
  return follow(charge, sighting);
}

/** A charge that began and ended between two readings. */
function findUnseen(previous: Previous, sighting: Sighting): Charge[] {
  const moved = hasMoved(previous, sighting);
  if (!moved && risePct(previous, sighting) < 1) return [];
  const charge = begin(previous, sighting);
  if (batteryKWh(charge) < SMALLEST_UNSEEN_KWH) return [];
  const isThere = !moved || isPluggedIn(sighting.car);
  return [
    {
      ...charge,
      maxGapMs: charge.blindMs,
      type: charge.type ?? (moved ? null : previous.type),
      ...(!isThere && { position: null, firstPct: null, endPct: null }),
    },
  ];
}

/** The reading that shows a charge to be over is one of its own only if it comes in time or adds energy. */
function close(charge: Charge, sighting: Sighting): Charge {
  const closed = follow(charge, sighting);
  const addsEnergy =
    batteryKWh(closed) - batteryKWh(charge) > COUNTER_NOISE_KWH;
  const inTime = sighting.at - charge.endAt <= LONGEST_PAUSE_MS;
  if (batteryKWh(closed) < batteryKWh(charge) && charge.tally?.proven)
    return inTime ? { ...closed, tally: charge.tally } : charge;
  return inTime || addsEnergy ? closed : charge;
}

function whileCharging(
  { previous, open, recent }: ChargeState,
  sighting: Sighting,
): Omit<ChargeStep, "state"> & { open: Charge } {
  const { at, car } = sighting;
  const isAnother =
    hasMoved(previous, sighting) ||
    risePct(previous, sighting) < -LEVEL_JUMP_PCT;
  const paused = previous.pluggedIn ? recent : undefined;
  const going = isAnother ? undefined : (open ?? paused);
  const charge = going ? follow(going, sighting) : begin(previous, sighting);
  const ended = isAnother && open ? [open] : [];
  if (charge.sampledAt !== null && at - charge.sampledAt < SAMPLE_EVERY_MS)
    return { open: charge, ended };
  return {
    open: { ...charge, sampledAt: at },
    ended,
    sample: { at, powerKW: car.chargePowerKW, batteryPct: levelOf(sighting) },
  };
}

function whileIdle(
  { previous, open, recent }: ChargeState,
  sighting: Sighting,
): Charge[] {
  if (open) return [close(open, sighting)];
  const jumped = Math.abs(risePct(previous, sighting)) > LEVEL_JUMP_PCT;
  if (!recent || !sighting.streamed || jumped)
    return findUnseen(previous, sighting);
  const settled = topUp(recent, sighting);
  const gained = batteryKWh(settled) - batteryKWh(recent);
  if (gained > 0) return [settled];
  return settled.endPct === recent.endPct
    ? []
    : [{ ...recent, endPct: settled.endPct }];
}

export function recordCharge(
  stored: ChargeState | undefined,
  sighting: Sighting,
): ChargeStep {
  const { at, car } = sighting;
  const before = { ...(stored ?? { previous: remember(sighting) }) };
  if (before.recent && at - before.recent.endAt > LONGEST_PAUSE_MS)
    delete before.recent;
  if (before.open && car.chargeState === null && !isInGear(car))
    return { state: before, ended: [] };

  const previous = remember(sighting, before.previous);
  if (car.chargeState === "charging" && !isInGear(car)) {
    const { open, ended, sample } = whileCharging(before, sighting);
    return {
      state: { previous, open },
      ended: ended.filter(addedAnything),
      sample,
    };
  }
  const ended = whileIdle(before, sighting);
  const wasUsed = risePct(before.previous, sighting) < -LEVEL_JUMP_PCT;
  const recent = wasUsed ? undefined : (ended[0] ?? before.recent);
  return {
    state: { previous, ...(recent && { recent }) },
    ended: ended.filter(addedAnything),
  };
}

/** A sleeping car is not charging, whatever it said last. */
export function endChargeAtSleep({ previous, open }: ChargeState): ChargeStep {
  return {
    state: { previous },
    ended: open && addedAnything(open) ? [open] : [],
  };
}
