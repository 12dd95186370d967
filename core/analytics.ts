import { z } from "zod";
import { healthEstimateSchema } from "./health";
import { pageQuerySchema } from "./page";
import { priceSettingsSchema } from "./prices";

export const periods = ["7d", "month", "30d", "3m"] as const;
export type Period = (typeof periods)[number];

export const analyticsQuerySchema = z.object({
  period: z.enum(periods).default("30d"),
});

const totalsSchema = z.object({
  trips: z.int(),
  distanceKm: z.number(),
  /** Over the trips whose energy is known. */
  whPerKm: z.number().nullable(),
  sessions: z.int(),
  /** The car reported no energy for these, so they are missing from energy and cost. */
  unmeteredSessions: z.int(),
  /** Charged, not driven. */
  energyKWh: z.number(),
  /** The three amounts are `null` until prices are set. */
  electricCost: z.number().nullable(),
  petrolCost: z.number().nullable(),
  savings: z.number().nullable(),
});
export type Totals = z.infer<typeof totalsSchema>;

export const analyticsSchema = totalsSchema.extend({
  from: z.iso.datetime(),
  /** The first moment after the period. */
  to: z.iso.datetime(),
  currency: z.string().nullable(),
  step: z.enum(["day", "week"]),
  /** Oldest first; `date` is the step's first day in the car's zone. */
  series: z.array(totalsSchema.extend({ date: z.iso.date() })),
});
export type Analytics = z.infer<typeof analyticsSchema>;

export const reportQuerySchema = z.object({
  month: z
    .string()
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/, "must be a month, such as 2027-01"),
});

export const reportMonthsQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(12),
});

export const monthlyReportSchema = analyticsSchema.extend({
  month: z.string(),
  prices: priceSettingsSchema,
  /** As it stood at the end of the month. */
  health: healthEstimateSchema,
});
export type MonthlyReport = z.infer<typeof monthlyReportSchema>;
