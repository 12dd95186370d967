import { z } from "zod";
import { MAX_PRICE_PER_KWH } from "./chargeSession";

export const priceRanges = {
  electricityPerKWh: { min: 0, max: MAX_PRICE_PER_KWH },
  petrolPerLitre: { min: 0, max: 1_000_000 },
  petrolL100km: { min: 1, max: 50 },
} as const;

function within(name: keyof typeof priceRanges): z.ZodNumber {
  return z.number().min(priceRanges[name].min).max(priceRanges[name].max);
}

export const pricesSchema = z.object({
  electricityPerKWh: within("electricityPerKWh"),
  petrolPerLitre: within("petrolPerLitre"),
  petrolL100km: within("petrolL100km"),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "must be a three-letter code, such as AED"),
});
export type Prices = z.infer<typeof pricesSchema>;

/** All but `userId` are `null` until the user has set them. */
export const priceSettingsSchema = z.object({
  userId: z.string(),
  electricityPerKWh: z.number().nullable(),
  petrolPerLitre: z.number().nullable(),
  petrolL100km: z.number().nullable(),
  currency: z.string().nullable(),
});
export type PriceSettings = z.infer<typeof priceSettingsSchema>;

export function petrolCostOf(distanceKm: number, prices: Prices): number {
  return ((distanceKm * prices.petrolL100km) / 100) * prices.petrolPerLitre;
}

/** `null` while the energy, or any price for it, is unknown. */
export function sessionCostOf(
  session: { energyAddedKWh: number | null; costPerKWh: number | null },
  usualPerKWh: number | null,
): number | null {
  const price = session.costPerKWh ?? usualPerKWh;
  return price === null || session.energyAddedKWh === null
    ? null
    : session.energyAddedKWh * price;
}
