import type { Reading } from "@companion/core/snapshot";
import { SECOND, toIso } from "@companion/core/time";
import {
  type Block,
  blockOf,
  choiceOf,
  coordinatesOf,
  flagOf,
  kmOf,
  numberOf,
  positiveOf,
  textOf,
} from "./wire";

// One decoder for each block of `vehicle_data`. An empty block gives unknown values throughout.

/** With no mains behind the cable, cars report a volt or two. */
const LOWEST_MAINS_V = 50;
const DEFROST_MAX = 2;
const DISPLAY_SENTRY_RECORDING = 7;

function minutesToFull(charge: Block): number | null {
  const hours = numberOf(charge.time_to_full_charge);
  const minutes =
    numberOf(charge.minutes_to_full_charge) ??
    (hours === null ? null : Math.round(hours * 60));
  // An idle car says 0 however far it is from its limit.
  return charge.charging_state === "Complete" ? minutes : positiveOf(minutes);
}

function scheduledChargeAt(charge: Block): string | null {
  const seconds = positiveOf(charge.scheduled_charging_start_time);
  const pending = charge.scheduled_charging_pending === true;
  return pending && seconds !== null && seconds < 2 ** 32
    ? toIso(seconds * SECOND)
    : null;
}

export function decodeCharge(charge: Block): Reading {
  const fastCharger = flagOf(charge.fast_charger_present);
  const volts = numberOf(charge.charger_voltage) ?? 0;
  return {
    batteryPct: numberOf(charge.battery_level),
    batteryExactPct: null,
    rangeKm: kmOf(charge.battery_range),
    chargePhase: choiceOf(charge.charging_state, {
      disconnected: "disconnected",
      nopower: "noPower",
      starting: "starting",
      charging: "charging",
      stopped: "stopped",
      complete: "complete",
    } as const),
    fastCharger,
    // Not volts × amps × phases: three phases are often reported as two.
    chargePowerKW: numberOf(charge.charger_power),
    chargeCurrentA: fastCharger
      ? null
      : numberOf(charge.charger_actual_current),
    chargerVoltageV: fastCharger || volts < LOWEST_MAINS_V ? null : volts,
    chargeCurrentRequestA: numberOf(charge.charge_current_request),
    maxCurrentA: positiveOf(charge.charge_current_request_max),
    chargeLimitPct: positiveOf(charge.charge_limit_soc),
    minutesToFull: minutesToFull(charge),
    chargeCounterKWh: numberOf(charge.charge_energy_added),
    chargePortOpen: flagOf(charge.charge_port_door_open),
    scheduledChargeAt: scheduledChargeAt(charge),
  };
}

/** Older firmware says `false` for a heater that is off. */
function levelOf(value: unknown): number | null {
  return value === false ? 0 : numberOf(value);
}

export function decodeClimate(climate: Block): Reading {
  const defrostMode = numberOf(climate.defrost_mode);
  return {
    cabinC: numberOf(climate.inside_temp),
    outsideC: numberOf(climate.outside_temp),
    climateOn: flagOf(climate.is_climate_on),
    driverTempC: positiveOf(climate.driver_temp_setting),
    passengerTempC: positiveOf(climate.passenger_temp_setting),
    defrostOn: defrostMode === null ? null : defrostMode === DEFROST_MAX,
    keeperMode: choiceOf(climate.climate_keeper_mode, {
      off: "off",
      on: "keep",
      keep: "keep",
      dog: "dog",
      camp: "camp",
    } as const),
    seatHeat: {
      frontLeft: levelOf(climate.seat_heater_left),
      frontRight: levelOf(climate.seat_heater_right),
      rearLeft: levelOf(climate.seat_heater_rear_left),
      rearCenter: levelOf(climate.seat_heater_rear_center),
      rearRight: levelOf(climate.seat_heater_rear_right),
      thirdLeft: levelOf(climate.seat_heater_third_row_left),
      thirdRight: levelOf(climate.seat_heater_third_row_right),
    },
    seatCool: {
      frontLeft: levelOf(climate.seat_fan_front_left),
      frontRight: levelOf(climate.seat_fan_front_right),
    },
    autoSeatClimate: {
      frontLeft: flagOf(climate.auto_seat_climate_left),
      frontRight: flagOf(climate.auto_seat_climate_right),
    },
    wheelHeatOn: flagOf(climate.steering_wheel_heater),
    bioweaponOn: flagOf(climate.bioweapon_mode),
    overheatProtection: choiceOf(climate.cabin_overheat_protection, {
      off: "off",
      on: "on",
      fanonly: "fanOnly",
    } as const),
    overheatLimitC: choiceOf(climate.cop_activation_temperature, {
      low: 30,
      medium: 35,
      high: 40,
    }),
  };
}

export function decodeDrive(drive: Block): Reading {
  const gears = { p: "P", r: "R", n: "N", d: "D" } as const;
  return {
    // A parked car switches its drive unit off and then names no gear.
    gear: drive.shift_state === null ? "P" : choiceOf(drive.shift_state, gears),
    speedKmh: kmOf(drive.speed),
    drivePowerKW: numberOf(drive.power),
  };
}

export function decodeLocation(drive: Block): Reading {
  const position = coordinatesOf(drive.latitude, drive.longitude);
  // The last destination lingers after a route has ended; the time to arrival does not.
  const hasRoute = positiveOf(drive.active_route_minutes_to_arrival) !== null;
  const route = hasRoute ? drive : {};
  const destination = coordinatesOf(
    route.active_route_latitude,
    route.active_route_longitude,
  );
  return {
    ...position,
    headingDeg: position.lat === null ? null : numberOf(drive.heading),
    routeDestination: textOf(route.active_route_destination),
    routeLat: destination.lat,
    routeLon: destination.lon,
    routeKm: kmOf(route.active_route_miles_to_arrival),
    routeMinutes: numberOf(route.active_route_minutes_to_arrival),
    routeArrivalPct: numberOf(route.active_route_energy_at_arrival),
    // Only the stream carries the line, so a poll keeps it for as long as the route lasts.
    ...(!hasRoute && { routeLine: null }),
  };
}

function anyOpen(...closures: unknown[]): boolean | null {
  const flags = closures.map(flagOf);
  if (flags.includes(true)) return true;
  return flags.includes(null) ? null : false;
}

function sentryActivity(body: Block): Reading["sentryActivity"] {
  if (body.center_display_state === DISPLAY_SENTRY_RECORDING) return "aware";
  return flagOf(body.sentry_mode) === null ? null : "none";
}

function softwareUpdate({ status }: Block): Reading["softwareUpdate"] {
  if (status === "") return "none";
  return choiceOf(status, {
    downloading: "downloading",
    downloading_wifi_wait: "available",
    available: "available",
    scheduled: "scheduled",
    installing: "installing",
  } as const);
}

export function decodeBody(body: Block): Reading {
  const speedLimit = blockOf(body.speed_limit_mode);
  return {
    odometerKm: kmOf(positiveOf(body.odometer)),
    locked: flagOf(body.locked),
    userPresent: flagOf(body.is_user_present),
    doorsOpen: anyOpen(body.df, body.dr, body.pf, body.pr),
    windowsOpen: anyOpen(
      body.fd_window,
      body.fp_window,
      body.rd_window,
      body.rp_window,
    ),
    frontTrunkOpen: flagOf(body.ft),
    rearTrunkOpen: flagOf(body.rt),
    tirePressureBar: {
      fl: positiveOf(body.tpms_pressure_fl),
      fr: positiveOf(body.tpms_pressure_fr),
      rl: positiveOf(body.tpms_pressure_rl),
      rr: positiveOf(body.tpms_pressure_rr),
    },
    sentryOn: flagOf(body.sentry_mode),
    sentryActivity: sentryActivity(body),
    valetOn: flagOf(body.valet_mode),
    speedLimitOn: flagOf(speedLimit.active),
    speedLimitKmh: kmOf(positiveOf(speedLimit.current_limit_mph)),
    remoteStartOn: flagOf(body.remote_start),
    volume: numberOf(blockOf(body.media_info).audio_volume),
    softwareUpdate: softwareUpdate(blockOf(body.software_update)),
  };
}
