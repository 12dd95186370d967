import { AC_EFFICIENCY } from "./chargeSession";
import { chargeCurrentRange } from "./commandCatalogue";
import type { Snapshot } from "./snapshot";

export type ChargeStage =
  NonNullable<Snapshot["chargePhase"]> | "scheduled" | "unknown";

/** A snapshot as the Charging screen tells it. What is not true of this stage is `null`. */
export interface ChargeView {
  stage: ChargeStage;
  type: "AC" | "DC" | null;
  plugged: boolean;
  /** Energy flows, and the car is there to say so. */
  flowing: boolean;
  levelPct: number | null;
  rangeKm: number | null;
  limitPct: number | null;
  powerKW: number | null;
  flowingA: number | null;
  askedA: number | null;
  maxA: number | null;
  volts: number | null;
  minutesLeft: number | null;
  startsAt: string | null;
}

/** Below this, one point of rounding in the level distorts what is scaled from it. */
const SCALABLE_PCT = 5;
/** Polled power comes in whole kilowatts. */
const POWER_ROUNDING_KW = 0.6;

function stageOf(
  { chargePhase, scheduledChargeAt }: Snapshot,
  now: number,
): ChargeStage {
  const waits =
    scheduledChargeAt !== null && Date.parse(scheduledChargeAt) > now;
  return waits && chargePhase === "stopped"
    ? "scheduled"
    : (chargePhase ?? "unknown");
}

export function chargeViewOf(snapshot: Snapshot, now: number): ChargeView {
  const stage = stageOf(snapshot, now);
  const plugged = stage !== "disconnected" && stage !== "unknown";
  const type =
    plugged && snapshot.chargerType !== "none" ? snapshot.chargerType : null;
  const flowing = stage === "charging" && snapshot.presence === "online";
  const onAC = plugged && type !== "DC";
  return {
    stage,
    type,
    plugged,
    flowing,
    levelPct: snapshot.batteryPct,
    rangeKm: snapshot.rangeKm,
    limitPct: snapshot.chargeLimitPct,
    powerKW: plugged ? snapshot.chargePowerKW : null,
    flowingA: onAC ? snapshot.chargeCurrentA : null,
    askedA: snapshot.chargeCurrentRequestA,
    maxA: snapshot.maxCurrentA,
    volts: flowing && onAC ? snapshot.chargerVoltageV : null,
    minutesLeft: flowing ? snapshot.minutesToFull : null,
    startsAt: stage === "scheduled" ? snapshot.scheduledChargeAt : null,
  };
}

export function rangeAt(
  { levelPct, rangeKm }: ChargeView,
  percent: number | null,
): number | null {
  if (
    percent === null ||
    rangeKm === null ||
    levelPct === null ||
    levelPct < SCALABLE_PCT
  )
    return null;
  return (rangeKm * percent) / levelPct;
}

/** Why the current cannot be stepped, or `null` if it can. */
export function currentObstacle({
  type,
  askedA,
  maxA,
}: ChargeView): "fastCharger" | "unknown" | "weakCharger" | null {
  if (type === "DC") return "fastCharger";
  if (askedA === null || maxA === null) return "unknown";
  return maxA < chargeCurrentRange.min ? "weakCharger" : null;
}

/** The car draws clearly less than it was asked to, so asking for more would not help. */
export function isHeldBack({ flowing, flowingA, askedA }: ChargeView): boolean {
  return (
    flowing && flowingA !== null && askedA !== null && flowingA < askedA - 1
  );
}

/** The current that would flow if `amps` were asked for, as a share of the present one. */
function currentShare(view: ChargeView, amps: number): number | null {
  const { flowing, flowingA, askedA } = view;
  if (!flowing || !flowingA) return null;
  if (amps === askedA) return 1;
  return isHeldBack(view) ? Math.min(1, amps / flowingA) : amps / flowingA;
}

/** `null` until a current flows: only then do volts and phases show. */
export function powerAt(view: ChargeView, amps: number): number | null {
  const { powerKW, flowingA, volts } = view;
  const share = currentShare(view, amps);
  if (share === null || !powerKW) return null;
  if (share === 1) return powerKW;
  // Tesla's count of phases is often wrong, so the power has to tell it.
  const exactKW = [1, 2, 3]
    .map((phases) => (phases * (volts ?? 0) * flowingA!) / 1000)
    .find((kW) => Math.abs(kW - powerKW) <= POWER_ROUNDING_KW);
  return (exactKW || powerKW) * share;
}

function minutesPerPoint(
  view: ChargeView,
  capacityKWh: number | null,
): number | null {
  const { flowing, minutesLeft, limitPct, levelPct, powerKW, type } = view;
  const pointsLeft =
    limitPct === null || levelPct === null ? 0 : limitPct - levelPct;
  if (minutesLeft && pointsLeft >= SCALABLE_PCT)
    return minutesLeft / pointsLeft;
  if (!flowing || !powerKW || capacityKWh === null) return null;
  return (
    (60 * capacityKWh) / 100 / (powerKW * (type === "DC" ? 1 : AC_EFFICIENCY))
  );
}

/** How long the charge under way would take with these settings. Those not given stay the car's. */
export function minutesWith(
  view: ChargeView,
  capacityKWh: number | null,
  wish: { limitPct?: number | null; amps?: number | null },
): number | null {
  const limitPct = wish.limitPct ?? view.limitPct;
  if (limitPct === null || view.levelPct === null || limitPct <= view.levelPct)
    return null;
  const pace = minutesPerPoint(view, capacityKWh);
  const scaled = pace === null ? null : pace * (limitPct - view.levelPct);
  const minutes =
    (limitPct === view.limitPct ? view.minutesLeft : null) ?? scaled;
  const share = wish.amps ? currentShare(view, wish.amps) : 1;
  return minutes === null || share === null ? null : minutes / share;
}
