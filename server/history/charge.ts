import {
  type ChargeSession,
  energyAdded,
  rejectReasonOf,
} from "@companion/core/chargeSession";
import { type Position, positionOf } from "@companion/core/geo";
import { MINUTE } from "@companion/core/time";
import { roundTo } from "@companion/core/units";
import { count, startTally, talliedKWh, type Tally } from "./energyCounter";
import type { Sighting } from "./sighting";
import type { SessionRow } from "./tables";

/** A charging session while it is being recorded. */
export interface Charge {
  id: string;
  startAt: number;
  endAt: number;
  /** The level before it began, if the car has stood still since that was read. */
  restPct: number | null;
  /** The level at its first reading, and the energy that had gone in by then. */
  firstPct: number | null;
  firstKWh: number;
  /** How long the car had been out of sight at that reading. */
  blindMs: number;
  endPct: number | null;
  tally: Tally | null;
  type: ChargeSession["type"];
  position: Position | null;
  /** Weighted by time, since a stream reports in bursts. */
  outside: { degreeMs: number; ms: number };
  maxGapMs: number;
  sampledAt: number | null;
}

/** Over fewer points of level, rounding spoils the energy per point. */
const TELLING_SPAN_PCT = 20;
const AGREES_PCT = 1.5;
const NEGLIGIBLE_KWH = 0.1;

export function levelOf({ car }: Sighting): number | null {
  return car.batteryExactPct ?? car.batteryPct;
}

export function batteryKWh({ tally }: Charge): number {
  return tally ? talliedKWh(tally) : 0;
}

/** Takes in the counter and the level, and nothing that depends on time. */
export function topUp(charge: Charge, sighting: Sighting): Charge {
  const { chargeCounterKWh: counter, chargerType } = sighting.car;
  const level = levelOf(sighting);
  const tally =
    counter === null
      ? charge.tally
      : count(charge.tally ?? startTally(counter, counter), counter);
  const next = { ...charge, tally };
  const gained = batteryKWh(next) - batteryKWh(charge);
  // A stream can name the charger late, and forget it before the charge has ended.
  const namesCharger =
    charge.type === null ||
    (gained > 0 && sighting.car.chargeState === "charging");
  return {
    ...next,
    firstKWh: tally?.proven || gained >= 0 ? charge.firstKWh : 0,
    firstPct: charge.firstPct ?? level,
    endPct:
      level === null ? charge.endPct : Math.max(level, charge.endPct ?? 0),
    type:
      namesCharger && chargerType !== "none"
        ? (chargerType ?? charge.type)
        : charge.type,
  };
}

/** Takes in one of the session's own readings. */
export function follow(charge: Charge, sighting: Sighting): Charge {
  const { at, car } = sighting;
  const gap = at - charge.endAt;
  const weight = car.outsideC === null ? 0 : Math.max(gap, 1);
  return {
    ...topUp(charge, sighting),
    endAt: at,
    maxGapMs: Math.max(charge.maxGapMs, gap),
    position: charge.position ?? positionOf(car),
    outside: {
      degreeMs: charge.outside.degreeMs + (car.outsideC ?? 0) * weight,
      ms: charge.outside.ms + weight,
    },
  };
}

/** What a full battery holds, judged by the part of this charge that was seen. */
export function measuredPackKWh(charge: Charge): number | null {
  const span = (charge.endPct ?? 0) - (charge.firstPct ?? Infinity);
  const kWh = batteryKWh(charge) - charge.firstKWh;
  return span >= TELLING_SPAN_PCT && kWh > 0 ? (kWh / span) * 100 : null;
}

/** The energy counts from plug-in, so the level must too, even if the first reading came later. */
function startLevel(
  charge: Charge,
  packKWh: number | null,
): { pct: number | null; guessed: boolean } {
  const { firstPct, firstKWh, restPct } = charge;
  if (firstPct === null || firstKWh < NEGLIGIBLE_KWH)
    return { pct: firstPct, guessed: false };
  const before = (pack: number): number =>
    Math.max(0, firstPct - (firstKWh / pack) * 100);
  const measured = measuredPackKWh(charge);
  if (measured !== null) {
    const pct = before(measured);
    const agrees = restPct !== null && Math.abs(restPct - pct) <= AGREES_PCT;
    return { pct: agrees ? restPct : pct, guessed: false };
  }
  if (restPct !== null) return { pct: restPct, guessed: false };
  return { pct: packKWh === null ? null : before(packKWh), guessed: true };
}

export function toSessionRow(
  charge: Charge,
  packKWh: number | null,
): SessionRow {
  const { type, outside, endPct } = charge;
  const start = startLevel(charge, packKWh);
  const kWh = batteryKWh(charge);
  const gapMs = Math.max(charge.maxGapMs, start.guessed ? charge.blindMs : 0);
  const facts = {
    startPct: start.pct === null ? null : Math.round(start.pct),
    endPct: endPct === null ? null : Math.round(endPct),
    energyAddedKWh: kWh > 0 ? roundTo(energyAdded(kWh, type), 3) : null,
    type,
    avgOutsideC: outside.ms ? roundTo(outside.degreeMs / outside.ms, 1) : null,
    maxGapMinutes: roundTo(gapMs / MINUTE, 2),
  };
  return {
    id: charge.id,
    startAt: charge.startAt,
    endAt: charge.endAt,
    ...facts,
    lat: charge.position?.lat ?? null,
    lon: charge.position?.lon ?? null,
    rejectReason: rejectReasonOf(facts),
  };
}

/** A cable that was plugged in and pulled out again is no session. */
export function addedAnything(charge: Charge): boolean {
  const rise = (charge.endPct ?? 0) - (charge.firstPct ?? Infinity);
  return batteryKWh(charge) >= NEGLIGIBLE_KWH || rise >= 1;
}
