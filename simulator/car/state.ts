import { z } from "zod";
import { MINUTE } from "../clock";
import { HOME, point } from "./geo";

const off = z.boolean().default(false);
const on = z.boolean().default(true);
const amount = (initial: number): z.ZodDefault<z.ZodNumber> =>
  z.number().min(0).default(initial);
const percent = z.number().min(0).max(100);
const tire = z.number().min(0).nullable().default(2.9);
const pin = z.string().nullable().default(null);

const schedule = point.extend({
  id: z.number(),
  /** Sunday is 1, Monday 2, up to Saturday, 64. */
  days: z.number(),
  enabled: z.boolean(),
  oneTime: z.boolean(),
});
export type Schedule = z.infer<typeof schedule>;

/** What the car is and how it behaves. Changing these does not wake it. */
const traits = {
  model: z.enum(["modelY", "modelS", "model3", "cybertruck"]).default("modelY"),
  firmware: z.string().default("2026.20.6"),
  signing: on,
  keyPaired: on,
  canStream: on,
  streamDead: off,
  inService: off,
  mobileAccess: on,
  /** Null: the car never answers a wake. */
  wakeDelayMs: z.number().min(0).nullable().default(5000),
  sleepAfterMs: amount(15 * MINUTE),
  readsKeepAwake: on,
  sleepWording: z.enum(["asleep", "offline"]).default("asleep"),
  /** How long a charge stays in "Starting". */
  chargeStartMs: amount(0),
  /** Gross capacity when new. */
  capacityKWh: z.number().positive().default(79),
  stateOfHealthPct: percent.positive().default(100),
  ratedWhPerKm: z.number().positive().default(150),
  drainPctPerDay: amount(1),
  timeZone: z.string().default("Asia/Dubai"),
  /** Raw keys laid over the blocks of every `vehicle_data` reply. */
  wire: z.record(z.string(), z.record(z.string(), z.unknown())).default({}),
};

const body = {
  name: z.string().default("Model Y"),
  presence: z.enum(["online", "asleep"]).default("online"),
  locked: on,
  userPresent: off,
  doorOpen: off,
  frunkOpen: off,
  trunkOpen: off,
  windowsOpen: off,
  sunroofOpen: off,
  tonneauOpen: off,
  tireFl: tire,
  tireFr: tire,
  tireRl: tire,
  tireRr: tire,
  sentryMode: off,
  sentryAlert: z.enum(["aware", "panic"]).nullable().default(null),
  remoteStart: off,
  valetMode: off,
  valetPin: pin,
  speedLimitActive: off,
  speedLimitMph: amount(85),
  speedLimitPin: pin,
  pinToDrive: off,
  drivePin: pin,
  guestMode: off,
  lowPowerMode: off,
  accessoryPower: off,
  mediaPlaying: off,
  volume: amount(3),
  softwareUpdate: z.enum(["", "available", "scheduled"]).default("available"),
};

const motion = {
  lat: point.shape.lat.default(HOME.lat),
  lon: point.shape.lon.default(HOME.lon),
  heading: amount(20),
  odometerKm: amount(24_310),
  gear: z.enum(["P", "D", "R", "N"]).default("P"),
  speedKmh: amount(0),
  /** Out of the battery: negative while charging. */
  powerKW: z.number().default(0),
  route: point
    .extend({ name: z.string(), km: z.number(), minutes: z.number() })
    .nullable()
    .default(null),
};

const charging = {
  batteryPct: percent.default(72),
  chargeLimitPct: percent.default(80),
  /** The current asked for. */
  chargeAmps: amount(16),
  chargingState: z
    .enum([
      "Disconnected",
      "NoPower",
      "Starting",
      "Charging",
      "Stopped",
      "Complete",
    ])
    .default("Disconnected"),
  chargePortOpen: off,
  /** Battery side, since the last plug-in. */
  energyAddedKWh: amount(0),
  /** Charger side, since the last plug-in; AC only. */
  acEnergyKWh: amount(0),
  chargerType: z.enum(["AC", "DC"]).nullable().default(null),
  chargerMaxAmps: amount(16),
  chargerPhases: amount(3),
  chargerVolts: amount(230),
  chargerMaxKW: amount(150),
  chargerEfficiency: z.number().positive().max(1).default(0.92),
  chargerPowered: on,
  chargeSchedules: z
    .array(
      schedule.extend({
        startEnabled: z.boolean(),
        startTime: z.number(),
        endEnabled: z.boolean(),
        endTime: z.number(),
      }),
    )
    .default([]),
  preconditionSchedules: z
    .array(schedule.extend({ readyBy: z.number() }))
    .default([]),
  /** Minutes after midnight, set by the two commands that schedules replaced. */
  scheduledChargingTime: z.number().nullable().default(null),
  scheduledDepartureTime: z.number().nullable().default(null),
};

const climate = {
  cabinC: z.number().nullable().default(31),
  outsideC: z.number().nullable().default(29),
  climateOn: off,
  driverTempC: z.number().default(22),
  passengerTempC: z.number().default(22),
  defrost: off,
  keeperMode: z.enum(["off", "on", "dog", "camp"]).default("off"),
  /** By Tesla's seat number, 0 to 8. */
  seatHeat: z.array(z.number()).default([0, 0, 0, 0, 0, 0, 0, 0, 0]),
  seatCooling: z.array(z.number()).default([0, 0]),
  autoSeatClimate: z.array(z.boolean()).default([false, false]),
  wheelHeat: off,
  bioweaponMode: off,
  overheatProtection: z.enum(["Off", "On", "FanOnly"]).default("Off"),
  overheatLevel: z.enum(["Low", "Medium", "High"]).default("High"),
};

export const carState = z.strictObject({
  ...traits,
  ...body,
  ...motion,
  ...charging,
  ...climate,
});
export type CarState = z.infer<typeof carState>;

export function isTrait(key: string): boolean {
  return key in traits;
}

export function firmwareAtLeast(
  state: CarState,
  year: number,
  week: number,
): boolean {
  const [ownYear = 0, ownWeek = 0] = state.firmware.split(".").map(Number);
  return ownYear * 100 + ownWeek >= year * 100 + week;
}
