import { thresholdRanges, type ThresholdType } from "@companion/core/alertRule";
import { roundTo } from "@companion/core/units";
import type { Formatter } from "./formatter";

const unlockedMinutes = [1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 90, 120];

const quantities = {
  lowBattery: "percent",
  tirePressure: "pressure",
  speed: "speed",
} as const;

export function thresholdText(
  type: ThresholdType,
  value: number,
  format: Formatter,
): string {
  return type === "unlocked"
    ? format.duration(value)
    : format[quantities[type]](value);
}

/** Metric values that are round in the user's own unit. */
function roundValues(type: ThresholdType, format: Formatter): number[] {
  if (type === "unlocked") return unlockedMinutes;
  const quantity = quantities[type];
  const { min, max } = thresholdRanges[type];
  const pressureStep = format.toDisplay("pressure", 1) > 1 ? 1 : 0.1;
  const step = type === "tirePressure" ? pressureStep : 5;
  const count = Math.ceil(format.toDisplay(quantity, max) / step) + 1;
  return Array.from({ length: count }, (_, index) =>
    roundTo(format.toMetric(quantity, index * step), 4),
  ).filter((value) => value >= min && value <= max);
}

/** What a rule's stepper goes through, lowest first. The present threshold is always one of them. */
export function thresholdChoices(
  type: ThresholdType,
  present: number,
  format: Formatter,
): number[] {
  const text = (value: number): string => thresholdText(type, value, format);
  return roundValues(type, format)
    .filter((value) => text(value) !== text(present))
    .concat(present)
    .sort((a, b) => a - b);
}
