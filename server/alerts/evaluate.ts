import { randomUUID } from "node:crypto";
import type { AlertFact } from "@companion/core/alert";
import type { RuleType } from "@companion/core/alertRule";
import { getsNewData } from "../fleet/access";
import type { CarState } from "../fleet/car";
import type { Link } from "../fleet/link";
import type { Change } from "../fleet/observer";
import { type ChargeWatch, followCharge } from "./chargeWatch";
import { type Gate, passGate } from "./gate";
import { alertKinds, followLock, type Scene } from "./verdicts";

export type RuleSet = Record<
  RuleType,
  { enabled: boolean; threshold: number | null }
>;

/** Stored with the car's snapshot, so that silences and timers outlast a restart. */
export interface AlertMemory {
  charge: ChargeWatch;
  unlockedSince?: number;
  /** By link, then by the keys of `alertKinds`. */
  gates: Record<string, Record<string, Gate>>;
}

export const MEMORY_KEY = "alerts";
const blankMemory: AlertMemory = { charge: {}, gates: {} };

export function memoryOf(car: CarState | undefined): AlertMemory {
  return (car?.memory[MEMORY_KEY] as AlertMemory | undefined) ?? blankMemory;
}

export interface Evaluation {
  memory: AlertMemory;
  fired: { link: Link; eventId: string; fact: AlertFact }[];
  suppressed: { link: Link; eventId: string }[];
  /** The car is awake, and should be read once more before an alert goes out. */
  asksCar: boolean;
  dueAt: number;
}

/** Runs every user's rules over one change of a car. */
export function evaluate(
  change: Change,
  memory: AlertMemory = blankMemory,
  rulesOf: (link: Link) => RuleSet,
): Evaluation {
  const { now } = change;
  const charge = followCharge(memory.charge, change);
  const unlockedSince = followLock(memory.unlockedSince, change);
  const scene: Scene = { ...change, charge, unlockedSince };
  const result: Evaluation = {
    memory: { charge: charge.watch, unlockedSince, gates: {} },
    fired: [],
    suppressed: [],
    asksCar: false,
    dueAt: Infinity,
  };

  for (const link of change.car.links) {
    const rules = rulesOf(link);
    const gates: Record<string, Gate> = (result.memory.gates[link.id] = {});
    for (const [key, { type, judge }] of Object.entries(alertKinds)) {
      const { gate, fired, suppressedBy, asksCar, dueAt } = passGate(
        memory.gates[link.id]?.[key] ?? {},
        judge(scene, rules[type].threshold ?? 0),
        { enabled: rules[type].enabled && getsNewData(link), now },
        randomUUID,
      );
      if (gate.stage || gate.silence || gate.askedUntil) gates[key] = gate;
      if (fired) result.fired.push({ link, ...fired });
      if (suppressedBy) result.suppressed.push({ link, eventId: suppressedBy });
      if (asksCar) result.asksCar = true;
      result.dueAt = Math.min(result.dueAt, dueAt ?? Infinity);
    }
  }
  return result;
}
