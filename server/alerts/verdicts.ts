import type { AlertFact } from "@companion/core/alert";
import type { RuleType, Subject } from "@companion/core/alertRule";
import { isInGear } from "@companion/core/mergeReading";
import type { Snapshot, Tire } from "@companion/core/snapshot";
import { MINUTE, toIso } from "@companion/core/time";
import { roundTo } from "@companion/core/units";
import type { Change } from "../fleet/observer";
import type { ChargeStep } from "./chargeWatch";

/** What the car's state says of one alert. `open` is unknown, or neither holding nor clearly over. */
export type Verdict =
  | { is: "clear"; holdsAt?: number }
  | { is: "open"; holdsAt?: number }
  | {
      is: "holding";
      fact: AlertFact;
      /** Each new low of this is one more occurrence. */
      depth?: number;
      /** Still true, but old news: it starts no occurrence. */
      lingering?: boolean;
      /** The car could be asked before anyone is told. */
      unconfirmed?: boolean;
    };

/** One change, with what is remembered of the car as a whole. */
export interface Scene extends Change {
  charge: ChargeStep;
  unlockedSince: number | undefined;
}

type Judge = (scene: Scene, threshold: number) => Verdict;

const clear: Verdict = { is: "clear" };
const open: Verdict = { is: "open" };

/** More than a tyre gains from a mild day's warmth. */
const TIRE_RECOVERY_BAR = 0.15;
const SPEED_RECOVERY_KMH = 10;
const MOVED_KM = 0.2;
const FRESH_MS = 2 * MINUTE;

/** A speed or a Sentry event is true only for as long as the car is heard. */
function isHeard({ presence, feedProblem }: Snapshot): boolean {
  return presence === "online" && feedProblem === null;
}

/** As after a pause of the server, when an alert that was owed comes due. */
function isOld({ after, now }: Scene): boolean {
  return after.at !== null && now - Date.parse(after.at) > FRESH_MS;
}

/** `null` when the car has not said enough to tell. */
export function isLeftUnlocked(car: Snapshot): boolean | null {
  const occupied = car.userPresent || car.keeperMode === "camp";
  if (car.locked || occupied || isInGear(car)) return false;
  return [car.locked, car.userPresent, car.gear].includes(null) ? null : true;
}

/** Also true of a drive that fell between two reads. */
function hasMoved({ before, after }: Change): boolean {
  if (before.odometerKm === null || after.odometerKm === null) return false;
  return after.odometerKm - before.odometerKm > MOVED_KM;
}

/** Since when the car has stood unlocked and empty, as far as is known. */
export function followLock(
  since: number | undefined,
  change: Change,
): number | undefined {
  const left = isLeftUnlocked(change.after);
  if (left === false) return undefined;
  const standing = hasMoved(change) ? undefined : since;
  return standing ?? (left ? change.now : undefined);
}

const lowBattery: Judge = ({ after }, threshold) => {
  const { batteryPct, rangeKm, chargeState } = after;
  if (chargeState === "charging") return clear;
  if (batteryPct === null) return open;
  if (batteryPct > threshold) return clear;
  if (batteryPct === threshold || chargeState === null) return open;
  return {
    is: "holding",
    fact: { type: "lowBattery", values: { batteryPct, rangeKm, threshold } },
    depth: batteryPct,
  };
};

const chargeComplete: Judge = ({ charge: { watch, finished } }) => {
  const values = finished ?? watch.finish;
  if (!values) return clear;
  return {
    is: "holding",
    fact: { type: "chargeComplete", values },
    lingering: !finished,
  };
};

function tirePressure(tire: Tire): Judge {
  return ({ after }, threshold) => {
    const pressureBar = after.tirePressureBar[tire];
    if (pressureBar === null) return open;
    const margin = roundTo(pressureBar - threshold, 2);
    if (margin >= TIRE_RECOVERY_BAR) return clear;
    if (margin >= 0) return open;
    return {
      is: "holding",
      fact: { type: "tirePressure", values: { tire, pressureBar, threshold } },
    };
  };
}

const speed: Judge = (scene, threshold) => {
  const { after } = scene;
  const { speedKmh, gear } = after;
  if (gear === "P") return clear;
  if (speedKmh === null || !isHeard(after)) return open;
  // In whole km/h, so that a car at 75 mph is not over a threshold of 75 mph.
  const excess = Math.round(speedKmh) - Math.round(threshold);
  if (excess <= -SPEED_RECOVERY_KMH) return clear;
  if (excess <= 0) return open;
  return {
    is: "holding",
    fact: { type: "speed", values: { speedKmh, threshold } },
    unconfirmed: isOld(scene),
  };
};

const unlocked: Judge = (scene, threshold) => {
  const { after, reading, source, unlockedSince, now } = scene;
  if (unlockedSince === undefined) return clear;
  const holdsAt = unlockedSince + threshold * MINUTE;
  if (hasMoved(scene)) return { is: "clear", holdsAt };
  if (isLeftUnlocked(after) === null) return open;
  if (now < holdsAt) return { is: "open", holdsAt };
  const confirmed =
    (source === "poll" || source === "stream") && reading.locked === false;
  const since = toIso(unlockedSince);
  const lastSeenAt = confirmed ? null : (after.at ?? since);
  return {
    is: "holding",
    fact: { type: "unlocked", values: { since, threshold, lastSeenAt } },
    unconfirmed: !confirmed && after.presence === "online",
  };
};

function sentry(severity: "aware" | "panic"): Judge {
  return (scene) => {
    const activity = scene.after.sentryActivity;
    if (activity === null || !isHeard(scene.after)) return open;
    if (activity === severity)
      return {
        is: "holding",
        fact: { type: "sentry", values: { severity } },
        unconfirmed: isOld(scene),
      };
    // An alarm does not end the activity that led to it.
    return activity === "panic" ? open : clear;
  };
}

interface AlertKind {
  type: RuleType;
  subject: Subject | null;
  judge: Judge;
}

/** Every alert that has a silence of its own, by the key under which that is stored. */
export const alertKinds: Record<string, AlertKind> = {
  lowBattery: { type: "lowBattery", subject: null, judge: lowBattery },
  charge: { type: "chargeComplete", subject: null, judge: chargeComplete },
  fl: { type: "tirePressure", subject: "fl", judge: tirePressure("fl") },
  fr: { type: "tirePressure", subject: "fr", judge: tirePressure("fr") },
  rl: { type: "tirePressure", subject: "rl", judge: tirePressure("rl") },
  rr: { type: "tirePressure", subject: "rr", judge: tirePressure("rr") },
  speed: { type: "speed", subject: null, judge: speed },
  unlocked: { type: "unlocked", subject: null, judge: unlocked },
  aware: { type: "sentry", subject: "aware", judge: sentry("aware") },
  panic: { type: "sentry", subject: "panic", judge: sentry("panic") },
};
