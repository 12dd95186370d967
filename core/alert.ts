import { z } from "zod";
import { ruleTypes, sentrySeverities } from "./alertRule";
import { pageQuerySchema } from "./page";
import { tires } from "./snapshot";

export const alertTypes = [...ruleTypes, "automation"] as const;
export type AlertType = (typeof alertTypes)[number];

/** Counting stops here, so that it costs the same in any inbox. */
export const UNREAD_CAP = 100;

export const notificationTextSchema = z.string().trim().min(1).max(200);

const time = z.iso.datetime();

/** Set when the car could not confirm the alert: the time of its last report. */
const lastSeenAt = time.nullable();

/** What happened, in metric values, for each reader to word in their own language and units. */
const alertFactSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("lowBattery"),
    values: z.object({
      batteryPct: z.number(),
      rangeKm: z.number().nullable(),
      threshold: z.number(),
    }),
  }),
  z.object({
    type: z.literal("chargeComplete"),
    values: z.object({
      batteryPct: z.number().nullable(),
      limitPct: z.number().nullable(),
      /** Names the charge, as in its `ExpectedFinish`; `null` if it ran unseen. */
      startedAt: time.nullable(),
      lastSeenAt,
    }),
  }),
  z.object({
    type: z.literal("tirePressure"),
    values: z.object({
      tire: z.enum(tires),
      pressureBar: z.number(),
      threshold: z.number(),
    }),
  }),
  z.object({
    type: z.literal("speed"),
    values: z.object({ speedKmh: z.number(), threshold: z.number() }),
  }),
  z.object({
    type: z.literal("unlocked"),
    values: z.object({ since: time, threshold: z.number(), lastSeenAt }),
  }),
  z.object({
    type: z.literal("sentry"),
    values: z.object({ severity: z.enum(sentrySeverities) }),
  }),
  z.object({
    type: z.literal("automation"),
    values: z.object({ name: z.string(), text: z.string() }),
  }),
]);
export type AlertFact = z.infer<typeof alertFactSchema>;

const eventFields = {
  id: z.string(),
  /** `null` for an automation's notification. */
  ruleId: z.string().nullable(),
  vehicleId: z.string(),
  vehicleName: z.string(),
  at: time,
  /** Rises with each of the user's alerts, in the order in which they were stored. */
  sequence: z.number(),
  /** In English and metric units. */
  message: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  read: z.boolean(),
  /** How often it happened again during its silence. */
  suppressed: z.number(),
};
export type AlertEvent = AlertFact & z.infer<z.ZodObject<typeof eventFields>>;
export const alertEventSchema = z.union(
  alertFactSchema.options.map(({ shape }) =>
    z.object({ ...eventFields, ...shape }),
  ),
);

export const inboxQuerySchema = pageQuerySchema.extend({
  type: z.enum(alertTypes).optional(),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const unreadSchema = z.object({
  count: z.number(),
  /** The newest unread alert's `sequence`. */
  through: z.number().nullable(),
});
export type Unread = z.infer<typeof unreadSchema>;

const expectedFinishSchema = z.object({
  vehicleId: z.string(),
  vehicleName: z.string(),
  startedAt: time,
  finishAt: time,
  limitPct: z.number().nullable(),
});
export type ExpectedFinish = z.infer<typeof expectedFinishSchema>;

/** All that a phone needs to notify: unread alerts after its last one, newest first, and the charges under way. */
export const alertNewsSchema = z.object({
  alerts: z.array(alertEventSchema),
  charges: z.array(expectedFinishSchema),
});
export interface AlertNews {
  alerts: AlertEvent[];
  charges: ExpectedFinish[];
}

declare module "./live" {
  interface LiveMessages {
    /** `GET /alerts/news` has something new. */
    alertNews: object;
  }
}
