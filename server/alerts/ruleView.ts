import type { ExpectedFinish } from "@companion/core/alert";
import type { AlertRule, RuleType } from "@companion/core/alertRule";
import { type Snapshot, tires } from "@companion/core/snapshot";
import { toIso } from "@companion/core/time";
import { getsNewData } from "../fleet/access";
import type { CarState } from "../fleet/car";
import type { Link } from "../fleet/link";
import { memoryOf, type RuleSet } from "./evaluate";
import { ruleId } from "./rules";
import { alertKinds, isLeftUnlocked } from "./verdicts";

const isUnreported: Partial<Record<RuleType, (car: Snapshot) => boolean>> = {
  lowBattery: (car) => car.batteryPct === null || car.chargeState === null,
  chargeComplete: (car) => car.chargeState === null,
  tirePressure: (car) =>
    tires.every((tire) => car.tirePressureBar[tire] === null),
  unlocked: (car) => isLeftUnlocked(car) === null,
  sentry: (car) => car.sentryActivity === null,
};

function caveatOf(type: RuleType, car: CarState): AlertRule["caveat"] {
  const { snapshot, equipment } = car;
  if (type === "sentry" && equipment.sentry === false) return "not_available";
  if (snapshot.at !== null && isUnreported[type]?.(snapshot))
    return "not_reported";
  const isBrief = type === "speed" || type === "sentry";
  return isBrief && snapshot.feed !== "streaming" ? "polled" : null;
}

export function ruleView(
  link: Link,
  type: RuleType,
  rules: RuleSet,
  car: CarState | undefined,
  now: number,
): AlertRule {
  const gates = memoryOf(car).gates[link.id];
  return {
    id: ruleId(link.id, type),
    vehicleId: link.id,
    type,
    ...rules[type],
    silences: Object.entries(alertKinds).flatMap(([key, kind]) => {
      const until = gates?.[key]?.silence?.until ?? now;
      return kind.type === type && until > now
        ? { subject: kind.subject, until: toIso(until) }
        : [];
    }),
    caveat: car && getsNewData(link) ? caveatOf(type, car) : null,
  };
}

/** The charge that a phone may announce ahead of time: one whose real alert would be sent. */
export function expectedFinish(
  link: Link,
  rules: RuleSet,
  car: CarState | undefined,
): ExpectedFinish | undefined {
  if (!car || !getsNewData(link) || !rules.chargeComplete.enabled) return;
  const { charge, gates } = memoryOf(car);
  if (charge.startedAt === undefined || charge.expectedAt === undefined) return;
  // A car that is merely out of coverage goes on charging; one that sleeps has stopped.
  if (car.snapshot.presence === "asleep") return;
  const silentUntil = gates[link.id]?.charge?.silence?.until ?? 0;
  if (charge.expectedAt < silentUntil) return;
  return {
    vehicleId: link.id,
    vehicleName: link.displayName,
    startedAt: toIso(charge.startedAt),
    finishAt: toIso(charge.expectedAt),
    limitPct: car.snapshot.chargeLimitPct,
  };
}
