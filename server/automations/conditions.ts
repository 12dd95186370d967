import type {
  Condition,
  ConditionCheck,
  ConditionOf,
} from "@companion/core/automationCondition";
import { distanceKm, positionOf } from "@companion/core/geo";
import { isUnderWay } from "@companion/core/mergeReading";
import type { Snapshot } from "@companion/core/snapshot";
import { SECOND, toIso } from "@companion/core/time";
import type { Window } from "./window";

type Finding = Pick<ConditionCheck, "holds" | "value">;

const unknown: Finding = { holds: null, value: null };

const levelFields = {
  cabinTemp: "cabinC",
  outsideTemp: "outsideC",
  battery: "batteryPct",
} as const;

/** The car's state, if enough is known to tell it from the one asked about. */
function vehicleStateOf(
  car: Snapshot,
  asked: ConditionOf<"vehicleState">["value"],
): string | null {
  // Silence in the middle of a drive or a charge is a tunnel or a basement, not sleep.
  if (car.presence !== "online")
    return car.presence === null || isUnderWay(car) ? null : "asleep";
  // "Online" is also what is left of a drive or a charge that the car has not reported.
  const needed = {
    asleep: [],
    driving: [car.gear],
    charging: [car.chargeState],
    online: [car.gear, car.chargeState],
  }[asked];
  return car.state === "online" && needed.some((value) => value === null)
    ? null
    : car.state;
}

function find(
  condition: Exclude<Condition, { kind: "time" }>,
  car: Snapshot,
): Finding {
  switch (condition.kind) {
    case "location": {
      const position = positionOf(car);
      if (!position) return unknown;
      const value = distanceKm(condition.value, position);
      const inside = value <= condition.value.radiusKm;
      return { value, holds: inside === (condition.op === "inside") };
    }
    case "chargeState":
    case "vehicleState": {
      const value =
        condition.kind === "chargeState"
          ? car.chargeState
          : vehicleStateOf(car, condition.value);
      if (value === null) return unknown;
      const same = value === condition.value;
      return { value, holds: same === (condition.op === "is") };
    }
    default: {
      const value = car[levelFields[condition.kind]];
      if (value === null) return unknown;
      const { op, value: limit } = condition;
      return { value, holds: op === "below" ? value < limit : value > limit };
    }
  }
}

export function timeConditionOf(
  conditions: Condition[],
): ConditionOf<"time"> | undefined {
  return conditions.find((condition) => condition.kind === "time");
}

/** Holds each condition against the last known values. `window` is the time condition's present or next one. */
export function checkConditions(
  conditions: Condition[],
  car: Snapshot,
  window: Window | undefined,
  now: number,
): ConditionCheck[] {
  return conditions.map((condition) => {
    if (condition.kind === "time") {
      const holds = window !== undefined && window.start <= now;
      return { condition, holds, value: toIso(now), ageSeconds: null };
    }
    const { holds, value } = find(condition, car);
    const reportedAt = value === "asleep" ? car.presenceSince : car.at;
    const ageSeconds =
      value === null || reportedAt === null
        ? null
        : Math.max(0, Math.floor((now - Date.parse(reportedAt)) / SECOND));
    return { condition, holds, value, ageSeconds };
  });
}

/** One false condition settles it. Otherwise, one unknown leaves it open. */
export function verdictOf(checks: ConditionCheck[]): boolean | null {
  if (checks.some(({ holds }) => holds === false)) return false;
  return checks.every(({ holds }) => holds) ? true : null;
}
