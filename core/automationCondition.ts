import { z } from "zod";
import { latSchema, lonSchema } from "./geo";
import { chargeStates, vehicleStates } from "./snapshot";
import { timeOfDaySchema, weekdaysSchema } from "./time";

/** In °C and percent. */
export const levelRanges = {
  cabinTemp: { min: -30, max: 70 },
  outsideTemp: { min: -40, max: 55 },
  battery: { min: 1, max: 99 },
} as const;

export const levelOps = ["below", "above"] as const;
export const stateOps = ["is", "isNot"] as const;
export const placeOps = ["inside", "outside"] as const;

/** Tesla lists many sleeping cars as offline, so `asleep` stands for both. */
const vehicleStateSchema = z.enum(vehicleStates).exclude(["offline"]);

export const stateChoices = {
  chargeState: chargeStates,
  vehicleState: vehicleStateSchema.options,
} as const;

const moment = z.object({ days: weekdaysSchema, time: timeOfDaySchema });

function level<Kind extends keyof typeof levelRanges>(
  kind: Kind,
): z.ZodObject<{
  kind: z.ZodLiteral<Kind>;
  op: z.ZodEnum<{ below: "below"; above: "above" }>;
  value: z.ZodNumber;
}> {
  const { min, max } = levelRanges[kind];
  return z.object({
    kind: z.literal(kind),
    op: z.enum(levelOps),
    value: z.number().min(min).max(max),
  });
}

export const conditionSchema = z.discriminatedUnion("kind", [
  z.discriminatedUnion("op", [
    z.object({ kind: z.literal("time"), op: z.literal("at"), value: moment }),
    z.object({
      kind: z.literal("time"),
      op: z.literal("between"),
      /** A span that passes midnight belongs to the day on which it starts. */
      value: moment
        .extend({ until: timeOfDaySchema })
        .refine(({ time, until }) => time !== until, {
          path: ["until"],
          message: "must differ from time",
        }),
    }),
  ]),
  z.object({
    kind: z.literal("location"),
    op: z.enum(placeOps),
    value: z.object({
      lat: latSchema,
      lon: lonSchema,
      radiusKm: z.number().min(0.05).max(100),
    }),
  }),
  level("cabinTemp"),
  level("outsideTemp"),
  level("battery"),
  z.object({
    kind: z.literal("chargeState"),
    op: z.enum(stateOps),
    value: z.enum(chargeStates),
  }),
  z.object({
    kind: z.literal("vehicleState"),
    op: z.enum(stateOps),
    value: vehicleStateSchema,
  }),
]);
export type Condition = z.infer<typeof conditionSchema>;
export type ConditionOf<Kind extends Condition["kind"]> = Extract<
  Condition,
  { kind: Kind }
>;

/** A condition, held against what was known of the car at one moment. */
export const conditionCheckSchema = z.object({
  condition: conditionSchema,
  /** `null` where the value is unknown, which is neither true nor false. */
  holds: z.boolean().nullable(),
  /** A level, a state, the km from a place's centre, or the time in ISO 8601. */
  value: z.union([z.number(), z.string()]).nullable(),
  ageSeconds: z.number().nullable(),
});
export type ConditionCheck = z.infer<typeof conditionCheckSchema>;
