import { tzOffset } from "@date-fns/tz";
import {
  chargerKW,
  flowingAmps,
  hoursToLimit,
  isCharging,
  levelAfterKm,
  rangeKm,
} from "../car/battery";
import { MODELS } from "../car/models";
import { nextChargeStart } from "../car/schedules";
import { firmwareAtLeast, type CarState, type Schedule } from "../car/state";
import { unixSeconds } from "../clock";
import { STANDARD_LIMIT, hasSchedules } from "../commands/charging";
import { miles, round, tenths } from "../units";

type Block = Record<string, unknown>;

const UNSET = "<invalid>";
const RECOMMENDED_BAR = 2.9;
const SENTRY_DISPLAY = 7;

function scheduledMode(s: CarState): string {
  if (s.scheduledDepartureTime !== null) return "DepartBy";
  return s.scheduledChargingTime === null ? "Off" : "StartAt";
}

function chargeState(s: CarState, now: number): Block {
  const plugged = s.chargerType !== null;
  const amps = flowingAmps(s);
  const request = Math.min(s.chargeAmps, s.chargerMaxAmps);
  const startsAt = isCharging(s) ? Infinity : nextChargeStart(s, now);
  const legacy = s.model === "modelS";
  return {
    battery_level: round(s.batteryPct),
    usable_battery_level: round(s.batteryPct),
    battery_range: miles(rangeKm(s), 2),
    ideal_battery_range: miles(rangeKm(s), 2),
    est_battery_range: miles(rangeKm(s) * 0.9, 2),
    charging_state: s.chargingState,
    charge_amps: request,
    charge_current_request: request,
    charge_current_request_max: s.chargerMaxAmps,
    charge_energy_added: round(s.energyAddedKWh, 2),
    charge_limit_soc: s.chargeLimitPct,
    charge_limit_soc_min: 50,
    charge_limit_soc_max: 100,
    charge_limit_soc_std: STANDARD_LIMIT,
    charge_port_door_open: s.chargePortOpen,
    charge_port_latch: plugged ? "Engaged" : "Blocking",
    charger_actual_current: amps,
    charger_pilot_current: s.chargerMaxAmps,
    charger_phases: amps > 0 ? s.chargerPhases : null,
    charger_power: round(chargerKW(s)),
    charger_voltage: amps > 0 ? s.chargerVolts : 2,
    conn_charge_cable: plugged ? "IEC" : UNSET,
    fast_charger_present: s.chargerType === "DC",
    fast_charger_type: s.chargerType
      ? { AC: "ACSingleWireCAN", DC: "Combo" }[s.chargerType]
      : UNSET,
    minutes_to_full_charge: legacy
      ? undefined
      : Math.ceil(hoursToLimit(s) * 60),
    time_to_full_charge: round(hoursToLimit(s), 2),
    scheduled_charging_mode: scheduledMode(s),
    scheduled_charging_pending: startsAt !== Infinity,
    scheduled_charging_start_time:
      startsAt === Infinity ? null : unixSeconds(startsAt),
    scheduled_departure_time_minutes: s.scheduledDepartureTime,
    ...(legacy &&
      !plugged && {
        charger_actual_current: null,
        charger_power: null,
        charger_voltage: null,
        fast_charger_present: null,
      }),
  };
}

function climateState(s: CarState): Block {
  const { config, wheelHeater, bioweaponMode } = MODELS[s.model];
  return {
    inside_temp: tenths(s.cabinC),
    outside_temp: tenths(s.outsideC),
    is_climate_on: s.climateOn,
    is_auto_conditioning_on: s.climateOn,
    is_preconditioning: s.climateOn && !s.userPresent,
    driver_temp_setting: s.driverTempC,
    passenger_temp_setting: s.passengerTempC,
    min_avail_temp: 15,
    max_avail_temp: 28,
    defrost_mode: s.defrost ? 2 : 0,
    is_front_defroster_on: s.defrost,
    is_rear_defroster_on: s.defrost,
    climate_keeper_mode: s.keeperMode,
    cabin_overheat_protection: s.overheatProtection,
    cop_activation_temperature: s.overheatLevel,
    auto_seat_climate_left: s.autoSeatClimate[0],
    auto_seat_climate_right: s.autoSeatClimate[1],
    seat_heater_left: s.seatHeat[0],
    seat_heater_right: s.seatHeat[1],
    ...(config.rear_seat_heaters > 0 && {
      seat_heater_rear_left: s.seatHeat[2],
      seat_heater_rear_center: s.seatHeat[4],
      seat_heater_rear_right: s.seatHeat[5],
    }),
    ...(config.has_seat_cooling && {
      seat_fan_front_left: s.seatCooling[0],
      seat_fan_front_right: s.seatCooling[1],
    }),
    ...(wheelHeater && { steering_wheel_heater: s.wheelHeat }),
    ...(bioweaponMode && { bioweapon_mode: s.bioweaponMode }),
  };
}

function driveState(s: CarState): Block {
  const parked = s.gear === "P";
  return {
    shift_state: parked ? null : s.gear,
    speed: parked ? null : miles(s.speedKmh, 0),
    power: round(s.powerKW),
    ...(s.route && {
      active_route_miles_to_arrival: miles(s.route.km, 6),
      active_route_minutes_to_arrival: round(s.route.minutes, 6),
      active_route_energy_at_arrival: round(levelAfterKm(s, s.route.km)),
      active_route_traffic_minutes_delay: 0,
    }),
  };
}

function location(s: CarState, now: number): Block {
  return {
    latitude: round(s.lat, 6),
    longitude: round(s.lon, 6),
    heading: round(s.heading) % 360,
    gps_as_of: unixSeconds(now),
    ...(s.route && {
      active_route_destination: s.route.name,
      active_route_latitude: s.route.lat,
      active_route_longitude: s.route.lon,
    }),
  };
}

function tires(s: CarState, now: number): Block {
  const pressures = { fl: s.tireFl, fr: s.tireFr, rl: s.tireRl, rr: s.tireRr };
  return Object.fromEntries(
    Object.entries(pressures).flatMap(([wheel, bar]) => [
      [`tpms_pressure_${wheel}`, bar],
      [
        `tpms_soft_warning_${wheel}`,
        bar !== null && bar < 0.85 * RECOMMENDED_BAR,
      ],
      [
        `tpms_last_seen_pressure_time_${wheel}`,
        bar === null ? null : unixSeconds(now),
      ],
    ]),
  );
}

function vehicleState(s: CarState, now: number): Block {
  const { sentry, config } = MODELS[s.model];
  const windows = Number(s.windowsOpen);
  return {
    vehicle_name: s.name,
    car_version: `${s.firmware} 0123456789ab`,
    odometer: miles(s.odometerKm, 6),
    locked: s.locked,
    is_user_present: s.userPresent,
    df: Number(s.doorOpen),
    dr: 0,
    pf: 0,
    pr: 0,
    ft: s.frunkOpen ? 16 : 0,
    rt: s.trunkOpen ? 32 : 0,
    fd_window: windows,
    fp_window: windows,
    rd_window: windows,
    rp_window: windows,
    center_display_state: s.sentryAlert ? SENTRY_DISPLAY : 0,
    remote_start: s.remoteStart,
    remote_start_enabled: true,
    remote_start_supported: true,
    homelink_device_count: 1,
    homelink_nearby: true,
    valet_mode: s.valetMode,
    valet_pin_needed: s.valetPin === null,
    speed_limit_mode: {
      active: s.speedLimitActive,
      current_limit_mph: s.speedLimitMph,
      min_limit_mph: 50,
      max_limit_mph: 120,
      pin_code_set: s.speedLimitPin !== null,
    },
    software_update: { status: s.softwareUpdate, expected_duration_sec: 1500 },
    media_info: {
      audio_volume: round(s.volume, 4),
      audio_volume_max: 10.333333,
      media_playback_status: s.mediaPlaying ? "Playing" : "Paused",
    },
    ...tires(s, now),
    ...(s.model !== "modelS" && {
      tpms_rcp_front_value: RECOMMENDED_BAR,
      tpms_rcp_rear_value: RECOMMENDED_BAR,
    }),
    ...(sentry && { sentry_mode: s.sentryMode, sentry_mode_available: true }),
    ...(config.sun_roof_installed && {
      sun_roof_state: s.sunroofOpen ? "vent" : "closed",
      sun_roof_percent_open: s.sunroofOpen ? 15 : 0,
    }),
  };
}

function vehicleConfig(s: CarState, now: number): Block {
  return {
    ...MODELS[s.model].config,
    can_accept_navigation_requests: true,
    can_actuate_trunks: true,
    charge_port_type: "CCS",
    cop_user_set_temp_supported: s.model !== "modelS",
    motorized_charge_port: true,
    plg: true,
    rhd: false,
    third_row_seats: "None",
    utc_offset: tzOffset(s.timeZone, new Date(now)) * 60,
  };
}

function schedule(each: Schedule): Block {
  return {
    id: each.id,
    name: "",
    days_of_week: each.days,
    enabled: each.enabled,
    one_time: each.oneTime,
    latitude: each.lat,
    longitude: each.lon,
  };
}

const BLOCKS: Record<string, (state: CarState, now: number) => Block | false> =
  {
    charge_state: chargeState,
    climate_state: climateState,
    drive_state: driveState,
    vehicle_config: vehicleConfig,
    vehicle_state: vehicleState,
    gui_settings: () => ({
      gui_24_hour_time: true,
      gui_distance_units: "km/hr",
      gui_temperature_units: "C",
    }),
    charge_schedule_data: (s) =>
      hasSchedules(s) && {
        charge_schedules: s.chargeSchedules.map((each) => ({
          ...schedule(each),
          start_enabled: each.startEnabled,
          start_time: each.startTime,
          end_enabled: each.endEnabled,
          end_time: each.endTime,
        })),
      },
    preconditioning_schedule_data: (s) =>
      hasSchedules(s) && {
        precondition_schedules: s.preconditionSchedules.map((each) => ({
          ...schedule(each),
          precondition_time: each.readyBy,
        })),
      },
  };

export const DEFAULT_ENDPOINTS = [
  "charge_state",
  "climate_state",
  "drive_state",
  "gui_settings",
  "vehicle_config",
  "vehicle_state",
];

/** The blocks of a `vehicle_data` reply, stamped `now`. */
export function vehicleData(
  state: CarState,
  now: number,
  endpoints: string[],
  mayLocate: boolean,
): Record<string, Block> {
  const asksLocation = endpoints.includes("location_data");
  const locates =
    mayLocate && (asksLocation || !firmwareAtLeast(state, 2023, 38));
  const blocks: Record<string, Block> = {};
  for (const [name, build] of Object.entries(BLOCKS)) {
    const isDrive = name === "drive_state";
    const block =
      (endpoints.includes(name) || (isDrive && asksLocation)) &&
      build(state, now);
    if (!block) continue;
    blocks[name] = {
      ...block,
      ...(isDrive && locates && location(state, now)),
      timestamp: now,
      ...state.wire[name],
    };
  }
  return blocks;
}

/** A reply from a car that knows nothing yet, and says so with zeros. */
export function zeroFilled(block: Block): Block {
  const zero = (value: unknown): unknown => {
    if (typeof value === "number") return 0;
    if (typeof value === "boolean") return false;
    const nested =
      typeof value === "object" && value !== null && !Array.isArray(value);
    return nested ? zeroFilled(value as Block) : value;
  };
  return Object.fromEntries(
    Object.entries(block).map(([key, value]) => [
      key,
      key === "timestamp" ? value : zero(value),
    ]),
  );
}
