import { z } from "zod";

const number = z.number().nullable();
const chargerType = z.enum(["AC", "DC"]).nullable();

/** The share of the wall's energy that an AC charger passes on to the battery. */
export const AC_EFFICIENCY = 0.92;

/** What a charge must meet to count towards battery health. */
export const eligibility = {
  minChangePct: 30,
  maxEndPct: 95,
  minOutsideC: 0,
  maxOutsideC: 35,
  maxGapMinutes: 10,
} as const;

export const rejectReasons = [
  "level unknown",
  "change too small",
  "not AC",
  "ended too full",
  "gap in readings",
  "temperature unknown",
  "temperature out of range",
  "energy not reported",
] as const;
export type RejectReason = (typeof rejectReasons)[number];

export const chargeSessionSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  start: z.iso.datetime(),
  end: z.iso.datetime(),
  startPct: number,
  endPct: number,
  /** From the wall on AC, into the battery on DC. */
  energyAddedKWh: number,
  type: chargerType,
  avgOutsideC: number,
  /** The longest time between two of its readings. */
  maxGapMinutes: z.number(),
  lat: number,
  lon: number,
  /** This user's price for this session alone. */
  costPerKWh: number,
  eligible: z.boolean(),
  rejectReason: z.enum(rejectReasons).nullable(),
});
export type ChargeSession = z.infer<typeof chargeSessionSchema>;

export const MAX_PRICE_PER_KWH = 100_000;

export const sessionPriceSchema = z.strictObject({
  /** `null` returns to the usual price. */
  costPerKWh: z.number().min(0).max(MAX_PRICE_PER_KWH).nullable(),
});

export const currentChargeSchema = z.object({
  charge: z
    .object({
      ...chargeSessionSchema.pick({
        start: true,
        startPct: true,
        energyAddedKWh: true,
        type: true,
      }).shape,
      /** Oldest first. */
      curve: z.array(
        z.object({ at: z.iso.datetime(), powerKW: number, batteryPct: number }),
      ),
    })
    .nullable(),
});
export type CurrentCharge = z.infer<typeof currentChargeSchema>;

export const chargePlaceSchema = z.object({
  /** That of the latest session there. */
  id: z.string(),
  lat: z.number(),
  lon: z.number(),
  type: chargerType,
  sessions: z.int(),
  lastAt: z.iso.datetime(),
});
export type ChargePlace = z.infer<typeof chargePlaceSchema>;

/** Turns Tesla's battery-side counter into a session's `energyAddedKWh`. */
export function energyAdded(
  batteryKWh: number,
  type: ChargeSession["type"],
): number {
  return type === "AC" ? batteryKWh / AC_EFFICIENCY : batteryKWh;
}

export type ChargeFacts = Pick<
  ChargeSession,
  | "startPct"
  | "endPct"
  | "energyAddedKWh"
  | "type"
  | "avgOutsideC"
  | "maxGapMinutes"
>;

/** The first rule that a charge breaks, or `null` if it is eligible. */
export function rejectReasonOf(charge: ChargeFacts): RejectReason | null {
  const { startPct, endPct, avgOutsideC } = charge;
  if (startPct === null || endPct === null) return "level unknown";
  if (endPct - startPct < eligibility.minChangePct) return "change too small";
  if (charge.type !== "AC") return "not AC";
  if (endPct > eligibility.maxEndPct) return "ended too full";
  if (charge.maxGapMinutes > eligibility.maxGapMinutes)
    return "gap in readings";
  if (avgOutsideC === null) return "temperature unknown";
  if (
    avgOutsideC < eligibility.minOutsideC ||
    avgOutsideC > eligibility.maxOutsideC
  )
    return "temperature out of range";
  return charge.energyAddedKWh ? null : "energy not reported";
}
