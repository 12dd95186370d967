import { z } from "zod";
import { AC_EFFICIENCY } from "./chargeSession";
import { roundTo } from "./units";
import { vehicleLinkSchema } from "./vehicle";

/** Counts of eligible sessions. */
export const healthRules = {
  fewest: 3,
  mediumFrom: 5,
  highFrom: 15,
  latest: 20,
} as const;

const measurementSchema = z.object({
  id: z.string(),
  start: z.iso.datetime(),
  startPct: z.number(),
  endPct: z.number(),
  energyAddedKWh: z.number(),
  capacityKWh: z.number(),
});
export type Measurement = z.infer<typeof measurementSchema>;

export const healthEstimateSchema = z.object({
  vehicleId: z.string(),
  /** When the latest session used began. */
  at: z.iso.datetime().nullable(),
  /** `null` below three sessions, and while the nominal capacity is unknown. */
  sohPct: z.number().nullable(),
  degradationPct: z.number().nullable(),
  capacityKWh: z.number().nullable(),
  sessionsUsed: z.int(),
  confidence: z.enum(["low", "medium", "high"]),
  ...vehicleLinkSchema.pick({
    nominalCapacityKWh: true,
    nominalCapacitySource: true,
  }).shape,
});
export type HealthEstimate = z.infer<typeof healthEstimateSchema>;

export const healthSchema = healthEstimateSchema.extend({
  /** The sessions used, newest first. */
  measurements: z.array(measurementSchema),
  /** The estimate as it stood at earlier times, oldest first. */
  trend: z.array(z.object({ at: z.iso.datetime(), sohPct: z.number() })),
});
export type Health = z.infer<typeof healthSchema>;

export function capacityOf({
  energyAddedKWh,
  startPct,
  endPct,
}: Pick<Measurement, "energyAddedKWh" | "startPct" | "endPct">): number {
  return (energyAddedKWh * AC_EFFICIENCY) / ((endPct - startPct) / 100);
}

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

function confidenceOf(sessions: number): HealthEstimate["confidence"] {
  if (sessions >= healthRules.highFrom) return "high";
  return sessions >= healthRules.mediumFrom ? "medium" : "low";
}

/** `capacities` are those of the latest eligible sessions. */
export function estimateHealth(
  capacities: number[],
  nominalKWh: number | null,
): Pick<
  HealthEstimate,
  "sohPct" | "degradationPct" | "capacityKWh" | "sessionsUsed" | "confidence"
> {
  const sessionsUsed = capacities.length;
  const capacity =
    sessionsUsed < healthRules.fewest ? null : median(capacities);
  const sohPct =
    capacity === null || nominalKWh === null
      ? null
      : roundTo((capacity / nominalKWh) * 100, 1);
  return {
    sohPct,
    degradationPct:
      sohPct === null ? null : roundTo(Math.max(0, 100 - sohPct), 1),
    capacityKWh: capacity === null ? null : roundTo(capacity, 2),
    sessionsUsed,
    confidence: confidenceOf(sessionsUsed),
  };
}
