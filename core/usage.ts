import { z } from "zod";

/** What following one car has taken in Tesla's current billing month. */
export const usageSchema = z.object({
  /** Such as `2027-01`. */
  month: z.string(),
  /** These three are `null` for someone who gets no new data of the car. */
  spentUsd: z.number().nullable(),
  reads: z.int().nullable(),
  signals: z.int().nullable(),
  serverSpentUsd: z.number(),
  budgetUsd: z.number(),
  /** Since the month began, or since the car was linked if that is later. */
  hoursFollowed: z.number(),
  hoursAsleep: z.number(),
  wakes: z.array(
    z.object({
      /** `elsewhere`: the car woke by itself, was opened, or was woken by another app. */
      cause: z.enum(["you", "automation", "otherDriver", "elsewhere"]),
      /** The automation's name. */
      name: z.string().nullable(),
      count: z.int(),
    }),
  ),
});
export type Usage = z.infer<typeof usageSchema>;
