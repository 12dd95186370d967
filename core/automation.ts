import { z } from "zod";
import { actionInputSchema, actionSchema } from "./automationAction";
import { conditionCheckSchema, conditionSchema } from "./automationCondition";
import { commandLogSchema } from "./command";

export const automationLimits = {
  perVehicle: 20,
  nameLength: 60,
  conditions: 8,
  actions: 10,
  /** One run more is skipped. That changes nothing in the car, so a chain of automations ends there. */
  runsPerHour: 5,
  runsPerDay: 12,
} as const;

const fields = z.object({
  name: z
    .string()
    .trim()
    .min(1)
    .max(automationLimits.nameLength)
    .regex(/^\P{Cc}*$/u, "must be one line of text"),
  enabled: z.boolean(),
  conditions: z
    .array(conditionSchema)
    .min(1)
    .max(automationLimits.conditions)
    .refine(
      (all) => all.filter(({ kind }) => kind === "time").length <= 1,
      "may hold only one time condition",
    ),
  actions: z.array(actionInputSchema).min(1).max(automationLimits.actions),
});

export const automationInputSchema = fields.extend({
  enabled: z.boolean().default(true),
});
export type AutomationInput = z.infer<typeof automationInputSchema>;

export const automationChangeSchema = fields.partial();

const resultSchema = z.enum(["ok", "failed", "skipped"]).nullable();

export const automationRunSchema = z.object({
  at: z.iso.datetime(),
  test: z.boolean(),
  /** `null` while it runs. */
  result: resultSchema,
  skipReason: z.enum(["not_met", "unknown", "missed", "too_often"]).nullable(),
  checks: z.array(conditionCheckSchema),
  actions: z.array(actionSchema),
  /** How many actions have succeeded. The next is the one under way, or the one that failed. */
  done: z.int(),
  failure: commandLogSchema
    .pick({ refusal: true, carValue: true })
    .extend({ errorCode: z.string() })
    .nullable(),
});
export type AutomationRun = z.infer<typeof automationRunSchema>;

export const automationSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  name: z.string(),
  enabled: z.boolean(),
  conditions: z.array(conditionSchema),
  actions: z.array(actionSchema),
  lastRunAt: z.iso.datetime().nullable(),
  lastResult: resultSchema,
  lastRun: automationRunSchema.nullable(),
});
export type Automation = z.infer<typeof automationSchema>;
