import { z } from "zod";
import { tires } from "./snapshot";
import { MINUTE } from "./time";

export const ruleTypes = [
  "lowBattery",
  "chargeComplete",
  "tirePressure",
  "speed",
  "unlocked",
  "sentry",
] as const;
export type RuleType = (typeof ruleTypes)[number];

export const sentrySeverities = ["aware", "panic"] as const;

/** How long the same alert stays silent after it fires. */
export const SILENCE_MS = 30 * MINUTE;

export interface ThresholdRange {
  min: number;
  max: number;
  initial: number;
  unit: string;
  whole: boolean;
}

/** Speeds and pressures take fractions, so that a round number of mph or psi is kept. */
export const thresholdRanges = {
  lowBattery: { min: 5, max: 80, initial: 20, unit: "%", whole: true },
  tirePressure: { min: 1.5, max: 4.5, initial: 2.6, unit: "bar", whole: false },
  speed: { min: 30, max: 250, initial: 120, unit: "km/h", whole: false },
  unlocked: { min: 1, max: 120, initial: 10, unit: "minutes", whole: true },
} satisfies Partial<Record<RuleType, ThresholdRange>>;
export type ThresholdType = keyof typeof thresholdRanges;

export function hasThreshold(type: RuleType): type is ThresholdType {
  return type in thresholdRanges;
}

/** What is wrong with a threshold for this rule, if anything. */
export function thresholdFault(type: RuleType, value: number): string | null {
  if (!hasThreshold(type)) return `${type} has none, so it must be null`;
  const { min, max, unit, whole } = thresholdRanges[type];
  const fits =
    value >= min && value <= max && (!whole || Number.isInteger(value));
  return fits
    ? null
    : `must be a ${whole ? "whole " : ""}number from ${min} to ${max} ${unit}`;
}

export const ruleChangeSchema = z.object({
  enabled: z.boolean(),
  /** Left out, it stays as it is; `null` returns to the default. */
  threshold: z.number().nullable().optional(),
});
export type RuleChange = z.infer<typeof ruleChangeSchema>;

/** Each tyre, and each Sentry severity, is an alert of its own. */
const subjectSchema = z.enum([...tires, ...sentrySeverities]);
export type Subject = z.infer<typeof subjectSchema>;

export const alertRuleSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  type: z.enum(ruleTypes),
  enabled: z.boolean(),
  threshold: z.number().nullable(),
  /** The silences now running. */
  silences: z.array(
    z.object({ subject: subjectSchema.nullable(), until: z.iso.datetime() }),
  ),
  /** Why the rule can miss things: the car is only polled, does not report the value, or lacks the feature. */
  caveat: z.enum(["polled", "not_reported", "not_available"]).nullable(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;
