import { z } from "zod";
import { timeZoneSchema } from "./time";

const flag = z.boolean().nullable();

export const scopes = [
  "vehicle_device_data",
  "vehicle_location",
  "vehicle_cmds",
  "vehicle_charging_cmds",
] as const;
export type Scope = (typeof scopes)[number];

/** What a car is and has. `null` until Tesla has said. */
export const equipmentSchema = z.object({
  carType: z.string().nullable(),
  trim: z.string().nullable(),
  firmware: z.string().nullable(),
  signingRequired: flag,
  keyPaired: flag,
  /** The car is able to stream. */
  telemetry: flag,
  rightHandDrive: flag,
  navigation: flag,
  trunks: flag,
  poweredTailgate: flag,
  motorizedChargePort: flag,
  rearSeatHeaters: flag,
  thirdRowSeats: flag,
  seatCooling: flag,
  autoSeatClimate: flag,
  wheelHeater: flag,
  bioweapon: flag,
  overheatLimit: flag,
  sunroof: flag,
  sentry: flag,
  remoteStart: flag,
  homelink: flag,
});
export type Equipment = z.infer<typeof equipmentSchema>;

export const unknownEquipment = Object.fromEntries(
  Object.keys(equipmentSchema.shape).map((name) => [name, null]),
) as Equipment;

export const vehicleLinkSchema = z.object({
  id: z.string(),
  userId: z.string(),
  makerVehicleId: z.string(),
  vin: z.string(),
  displayName: z.string(),
  model: z.string(),
  scopes: z.array(z.string()),
  accessType: z.enum(["owner", "driver"]),
  nominalCapacityKWh: z.number().nullable(),
  nominalCapacitySource: z.enum(["suggested", "owner"]).nullable(),
  maxCurrentA: z.number().nullable(),
  /** False once the car has left this user's Tesla account. */
  active: z.boolean(),
  relinkRequired: z.boolean(),
  locationVisible: z.boolean(),
  timeZone: z.string(),
  linkedAt: z.iso.datetime(),
  equipment: equipmentSchema,
});
export type VehicleLink = z.infer<typeof vehicleLinkSchema>;

export const nominalCapacityRange = { min: 20, max: 250 } as const;

export const vehiclePatchSchema = z.strictObject({
  /** `null` returns to the suggested value. */
  nominalCapacityKWh: z
    .number()
    .min(nominalCapacityRange.min)
    .max(nominalCapacityRange.max)
    .nullable()
    .optional(),
  timeZone: timeZoneSchema.optional(),
});
export type VehiclePatch = z.infer<typeof vehiclePatchSchema>;
