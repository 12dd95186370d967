import type { Equipment } from "@companion/core/vehicle";
import {
  type Block,
  blockOf,
  flagOf,
  listOf,
  textOf,
  withoutNulls,
} from "./wire";

function firmwareOf(version: unknown): string | null {
  return textOf(version)?.split(" ")[0] ?? null;
}

/** For equipment that has no flag: a car that has it reports its state. */
function reports(block: Block, key: string): boolean | null {
  return Object.keys(block).length === 0 ? null : flagOf(block[key]) !== null;
}

/** Only the facts that the blocks establish, so that a thin reply erases nothing. */
export function decodeEquipment(
  config: Block,
  climate: Block,
  body: Block,
): Partial<Equipment> {
  const thirdRow = textOf(config.third_row_seats);
  return withoutNulls({
    carType: textOf(config.car_type),
    trim: textOf(config.trim_badging),
    firmware: firmwareOf(body.car_version),
    rightHandDrive: flagOf(config.rhd),
    navigation: flagOf(config.can_accept_navigation_requests),
    trunks: flagOf(config.can_actuate_trunks),
    poweredTailgate: flagOf(config.plg),
    motorizedChargePort: flagOf(config.motorized_charge_port),
    rearSeatHeaters: flagOf(config.rear_seat_heaters),
    thirdRowSeats: thirdRow === null ? null : thirdRow !== "None",
    seatCooling: flagOf(config.has_seat_cooling),
    overheatLimit: flagOf(config.cop_user_set_temp_supported),
    sunroof:
      config.sun_roof_installed === null
        ? false
        : flagOf(config.sun_roof_installed),
    autoSeatClimate: reports(climate, "auto_seat_climate_left"),
    wheelHeater: reports(climate, "steering_wheel_heater"),
    bioweapon: reports(climate, "bioweapon_mode"),
    sentry: flagOf(body.sentry_mode_available) ?? reports(body, "sentry_mode"),
    remoteStart: flagOf(body.remote_start_supported),
    homelink:
      flagOf(body.homelink_device_count) ?? reports(body, "homelink_nearby"),
  });
}

export function decodeFleetStatus(
  response: unknown,
): Map<string, Partial<Equipment>> {
  const status = blockOf(response);
  const paired = listOf(status.key_paired_vins);
  return new Map(
    Object.entries(blockOf(status.vehicle_info)).map(([vin, value]) => {
      const info = blockOf(value);
      const equipment = withoutNulls({
        firmware: firmwareOf(info.firmware_version),
        signingRequired: flagOf(info.vehicle_command_protocol_required),
        keyPaired: paired.includes(vin),
        // Older Model S and X stream only once a switch on their screen is on.
        telemetry:
          textOf(info.fleet_telemetry_version) !== null &&
          info.safety_screen_streaming_toggle_enabled !== false,
      });
      return [vin, equipment];
    }),
  );
}
