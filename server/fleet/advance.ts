import { isInGear, mergeReading } from "@companion/core/mergeReading";
import type { Reading, Snapshot } from "@companion/core/snapshot";
import { MINUTE, SECOND, toIso } from "@companion/core/time";
import type { CarState } from "./car";
import type { Source } from "./observer";

export interface Report {
  source: Source;
  reading: Reading;
  /** The car's own timestamp, where the reply has one. */
  stampedAt?: number | null;
}

/** Streamed signals carry our time and polled replies the car's, and the two clocks differ a little. */
const CLOCK_SKEW_MS = 30 * SECOND;

function timeOf({ at }: Snapshot): number {
  return at === null ? -Infinity : Date.parse(at);
}

export function isOutdated(car: CarState, { stampedAt }: Report): boolean {
  if (typeof stampedAt !== "number") return false;
  return (
    stampedAt < (car.stampedAt ?? -Infinity) ||
    stampedAt < timeOf(car.snapshot) - CLOCK_SKEW_MS
  );
}

/** After this long, a car that went offline mid-drive or mid-charge is taken to be asleep. */
const LONGEST_DROPOUT_MS = 30 * MINUTE;

const unknownWhileSilent: Reading = {
  speedKmh: null,
  drivePowerKW: null,
  chargePowerKW: null,
  chargeCurrentA: null,
  chargerVoltageV: null,
  minutesToFull: null,
};

/** What can no longer be said of a car that is not online. Gear and charging outlast a dropout, but not sleep. */
function lapsed(car: Snapshot, now: number): Reading {
  const silentMs = now - Date.parse(car.presenceSince!);
  if (car.presence === "offline" && silentMs < LONGEST_DROPOUT_MS)
    return unknownWhileSilent;
  return {
    ...unknownWhileSilent,
    ...(isInGear(car) && { gear: null }),
    ...(car.chargeState === "charging" && { chargePhase: null }),
    ...(car.climateOn && { climateOn: null }),
    ...(car.userPresent && { userPresent: null }),
    ...(car.sentryEvent && { sentryActivity: null }),
  };
}

/** The snapshot after a report. Its time never runs backwards or ahead of ours. */
export function advance(
  before: Snapshot,
  { source, reading, stampedAt }: Report,
  now: number,
): Snapshot {
  const after = mergeReading(before, reading);
  if (source === "poll" || source === "stream") {
    after.at = toIso(Math.max(timeOf(before), Math.min(stampedAt ?? now, now)));
  }
  const wasOnline = before.presence === "online";
  const isOnline = after.presence === "online";
  if (
    after.presence !== null &&
    (before.presence === null || wasOnline !== isOnline)
  )
    after.presenceSince = toIso(now);
  if (isOnline || after.presence === null) return after;
  return mergeReading(after, lapsed(after, now));
}
