import type { Reading } from "@companion/core/snapshot";
import type { Equipment } from "@companion/core/vehicle";
import { decodeEquipment } from "./equipment";
import { type CarSchedules, decodeSchedules } from "./schedules";
import {
  decodeBody,
  decodeCharge,
  decodeClimate,
  decodeDrive,
  decodeLocation,
} from "./stateBlocks";
import { type Block, blockOf, positiveOf } from "./wire";

export const allEndpoints = [
  "charge_state",
  "climate_state",
  "drive_state",
  "location_data",
  "vehicle_state",
  "vehicle_config",
  "charge_schedule_data",
  "preconditioning_schedule_data",
] as const;
export type Endpoint = (typeof allEndpoints)[number];

export interface VehicleData {
  /** The car's own stamp, in milliseconds; `null` when the reply holds nothing true. */
  at: number | null;
  reading: Reading;
  equipment: Partial<Equipment>;
  schedules: CarSchedules;
}

/** A car that is starting up fills a block with zeros. Each test looks at a value that is never really 0. */
const isZeroFilled = {
  charge_state: (block: Block) =>
    block.charge_limit_soc === 0 && !block.battery_level,
  climate_state: (block: Block) =>
    block.driver_temp_setting === 0 && !block.max_avail_temp,
  drive_state: (block: Block) =>
    block.power === 0 && !block.timestamp && !block.shift_state,
  vehicle_state: (block: Block) => block.odometer === 0,
};

/** What was asked for and is missing becomes unknown; what was not asked for is left out. */
export function decodeVehicleData(
  response: unknown,
  asked: readonly Endpoint[] = allEndpoints,
): VehicleData {
  const reply = blockOf(response);
  const trusted = (name: keyof typeof isZeroFilled): Block => {
    const block = blockOf(reply[name]);
    return isZeroFilled[name](block) ? {} : block;
  };
  const charge = trusted("charge_state");
  const climate = trusted("climate_state");
  const drive = trusted("drive_state");
  const body = trusted("vehicle_state");

  // The configuration has no telltale of its own, and its flags are zeroed along with the body's.
  const config = blockOf(reply.vehicle_config);
  const trustedConfig = isZeroFilled.vehicle_state(blockOf(reply.vehicle_state))
    ? { car_type: config.car_type, trim_badging: config.trim_badging }
    : config;

  const stamps = [charge, climate, drive, body].map(
    (block) => positiveOf(block.timestamp) ?? 0,
  );
  return {
    at: positiveOf(Math.max(...stamps)),
    reading: {
      presence: "online",
      ...(asked.includes("charge_state") && decodeCharge(charge)),
      ...(asked.includes("climate_state") && decodeClimate(climate)),
      ...(asked.includes("drive_state") && decodeDrive(drive)),
      ...(asked.includes("location_data") && decodeLocation(drive)),
      ...(asked.includes("vehicle_state") && decodeBody(body)),
    },
    equipment: decodeEquipment(trustedConfig, climate, body),
    schedules: decodeSchedules(reply),
  };
}
