import { z } from "zod";
import { commandNames } from "./commandCatalogue";
import { commandBars } from "./commandRules";
import { SECOND } from "./time";

/** How long a command waits for the car to come online. */
export const WAKE_LIMIT_MS = 30 * SECOND;
/** Nothing is sent later than this after it was asked for, whatever held it up. */
export const SEND_LIMIT_MS = 45 * SECOND;

export const commandNameSchema = z.enum(
  commandNames,
  "must be a command of the catalogue, such as door_lock",
);

export const commandRequestSchema = z.object({
  command: commandNameSchema,
  params: z.record(z.string(), z.unknown()).default({}),
});

export const commandErrorCodes = [
  ...commandBars,
  "vehicle_unreachable",
  "outcome_unknown",
  /** A newer value took its place. Not a fault. */
  "superseded",
  /** Sent, but the car holds `carValue`. */
  "value_differs",
  /** Tesla's reply was lost, and the car shows that nothing happened. */
  "not_applied",
  /** The car said no, for `refusal`. */
  "refused",
  /** Never sent, as it waited too long behind other commands. */
  "expired",
  /** Never sent, as the server stopped first. */
  "interrupted",
  "tesla_unreachable",
  "rate_limited",
  "billing_limit",
  "mobile_access_disabled",
  "in_service",
] as const;
export type CommandErrorCode = (typeof commandErrorCodes)[number];

export const refusals = [
  "unplugged",
  "no_power",
  "cable_connected",
  "closures_open",
  "not_parked",
  "climate_off",
  "low_battery",
  "wrong_pin",
  "nobody_inside",
  "other",
] as const;
export type Refusal = (typeof refusals)[number];

export const commandLogSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  command: commandNameSchema,
  /** Without PINs. */
  params: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
  source: z.enum(["user", "automation"]),
  /** The automation's name. */
  sourceName: z.string().nullable(),
  /** False if another driver of this car sent it. */
  mine: z.boolean(),
  status: z.enum(["pending", "ok", "failed"]),
  /** How far a pending command has come. */
  phase: z.enum(["queued", "waking", "sending", "checking"]).nullable(),
  error: z.string().nullable(),
  errorCode: z.enum(commandErrorCodes).nullable(),
  refusal: z.enum(refusals).nullable(),
  carValue: z.number().nullable(),
  /** The car was already as asked. */
  alreadySo: z.boolean(),
  /** The climate was started first, since the car needs it for this command. */
  climateStarted: z.boolean(),
  /** This command caused a wake request. Those that shared the wake did not. */
  woke: z.boolean(),
  at: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
});
export type CommandLog = z.infer<typeof commandLogSchema>;

declare module "./live" {
  interface LiveMessages {
    command: { command: CommandLog };
  }
}
