import { command, type CommandSpec } from "./commandSpec";
import { KM_PER_MILE, roundTo } from "./units";
import type { Equipment } from "./vehicle";

export const chargeLimitRange = { min: 50, max: 100 } as const;
/** The attached charger usually allows less: see `paramsOf`. */
export const chargeCurrentRange = { min: 5, max: 80 } as const;
export const cabinTempRange = { min: 15, max: 28, step: 0.5 } as const;
export const MAX_SEAT_LEVEL = 3;

/** Tesla's seat numbers, by the snapshot's names. */
export const heatedSeats = {
  frontLeft: 0,
  frontRight: 1,
  rearLeft: 2,
  rearCenter: 4,
  rearRight: 5,
  thirdLeft: 7,
  thirdRight: 8,
} as const;
export type HeatedSeat = keyof typeof heatedSeats;

export const keeperModes = { off: 0, keep: 1, dog: 2, camp: 3 } as const;
const frontSeats = { frontLeft: 1, frontRight: 2 } as const;
const overheatLimits = { low: 0, medium: 1, high: 2 } as const;

const toggle = { kind: "switch" } as const;
const extraToggle = { kind: "switch", optional: true } as const;
const pin = { kind: "pin" } as const;
const lat = { kind: "number", min: -90, max: 90, place: true } as const;
const lon = { kind: "number", min: -180, max: 180, place: true } as const;
const celsius = { kind: "number", ...cabinTempRange, unit: "°C" } as const;
const whole = { kind: "number", step: 1 } as const;
const seatLevel = { ...whole, min: 0, max: MAX_SEAT_LEVEL } as const;
const minuteOfDay = { ...whole, min: 0, max: 1439 } as const;
const anyId = { ...whole, min: 1, max: Number.MAX_SAFE_INTEGER } as const;
const schedule = {
  id: { ...anyId, optional: true },
  days_of_week: { kind: "days" },
  enabled: toggle,
  one_time: extraToggle,
  lat,
  lon,
} as const;

const always = (): boolean => true;

function nameOf<Name extends string>(
  options: Record<Name, number>,
  value: number,
): Name {
  return (Object.keys(options) as Name[]).find(
    (name) => options[name] === value,
  )!;
}

function hasTonneau({ carType }: Equipment): boolean {
  return carType === "cybertruck";
}

/** Schedules came with firmware 2024.26. */
function takesSchedules({ firmware }: Equipment): boolean | null {
  const [, year, week] = /^(\d{4})\.(\d+)/.exec(firmware ?? "") ?? [];
  return year ? Number(year) * 100 + Number(week) >= 202426 : null;
}

const tonneau = {
  group: "access",
  fold: "moreAccess",
  signedOnly: true,
  fitted: hasTonneau,
} as const;
const charging = { group: "charging", chargingScope: true } as const;
const scheduling = { ...charging, fitted: takesSchedules } as const;
const moreClimate = { group: "climate", fold: "moreClimate" } as const;
const restriction = { group: "other", fold: "restrictions" } as const;
const ownerReset = command({
  ...restriction,
  ownerOnly: true,
  asksFirst: always,
});
const system = { group: "other", fold: "system" } as const;
const mediaKey = command({ group: "other", once: true });

/** Every command, under Tesla's name and with Tesla's parameters. Controls keeps this order. */
export const catalogue = {
  wake_up: command({ group: "other", neverSigned: true }),

  door_lock: command({ group: "access", shows: () => ({ locked: true }) }),
  door_unlock: command({
    group: "access",
    asksFirst: always,
    shows: () => ({ locked: false }),
  }),
  actuate_trunk: command({
    group: "access",
    params: {
      which_trunk: {
        kind: "choice",
        options: { front: "front", rear: "rear" },
      },
    },
    fitted: ({ trunks }) => trunks,
    once: true,
    toggles: ({ which_trunk }) => which_trunk === "rear",
    asksFirst: always,
    shows: ({ which_trunk }, { rearTrunkOpen }) => {
      if (which_trunk === "front") return { frontTrunkOpen: true };
      return rearTrunkOpen === null ? null : { rearTrunkOpen: !rearTrunkOpen };
    },
  }),
  window_control: command({
    group: "access",
    params: {
      command: { kind: "choice", options: { vent: "vent", close: "close" } },
      lat: { ...lat, optional: true },
      lon: { ...lon, optional: true },
    },
    asksFirst: (params) => params.command === "vent",
    shows: (params) => ({ windowsOpen: params.command === "vent" }),
  }),
  remote_start_drive: command({
    group: "access",
    fold: "moreAccess",
    fitted: ({ remoteStart }) => remoteStart,
    once: true,
    asksFirst: always,
    shows: () => ({ remoteStartOn: true }),
  }),
  trigger_homelink: command({
    group: "access",
    fold: "moreAccess",
    params: {
      lat,
      lon,
      token: { kind: "text", maxLength: 200, optional: true, place: true },
    },
    fitted: ({ homelink }) => homelink,
    once: true,
    asksFirst: always,
  }),
  open_tonneau: command({ ...tonneau, asksFirst: always }),
  close_tonneau: command(tonneau),
  stop_tonneau: command(tonneau),

  auto_conditioning_start: command({
    group: "climate",
    shows: () => ({ climateOn: true }),
  }),
  auto_conditioning_stop: command({
    group: "climate",
    shows: () => ({ climateOn: false, defrostOn: false, keeperMode: "off" }),
  }),
  set_temps: command({
    group: "climate",
    params: { driver_temp: celsius, passenger_temp: celsius },
    setting: () => "cabinTemp",
    shows: ({ driver_temp, passenger_temp }) => ({
      driverTempC: driver_temp,
      passengerTempC: passenger_temp,
    }),
  }),
  set_preconditioning_max: command({
    group: "climate",
    params: { on: toggle, manual_override: extraToggle },
    shows: ({ on }) => ({ defrostOn: on, ...(on && { climateOn: true }) }),
  }),
  set_climate_keeper_mode: command({
    group: "climate",
    params: {
      climate_keeper_mode: { kind: "choice", options: keeperModes },
      manual_override: extraToggle,
    },
    setting: () => "keeperMode",
    shows: ({ climate_keeper_mode: mode }) => ({
      keeperMode: nameOf(keeperModes, mode),
      ...(mode !== keeperModes.off && { climateOn: true }),
    }),
  }),
  remote_seat_heater_request: command({
    group: "climate",
    params: {
      seat_position: { kind: "choice", options: heatedSeats },
      level: seatLevel,
    },
    fitted: ({ rearSeatHeaters, thirdRowSeats }, { seat_position = 0 }) => {
      if (seat_position >= heatedSeats.thirdLeft) return thirdRowSeats;
      return seat_position >= heatedSeats.rearLeft ? rearSeatHeaters : true;
    },
    needsClimate: ({ level }) => level > 0,
    setting: ({ seat_position }) => `seatHeat${seat_position}`,
    shows: ({ seat_position, level }) => ({
      seatHeat: { [nameOf(heatedSeats, seat_position)]: level },
    }),
  }),
  remote_steering_wheel_heater_request: command({
    group: "climate",
    params: { on: toggle },
    fitted: ({ wheelHeater }) => wheelHeater,
    needsClimate: ({ on }) => on,
    shows: ({ on }) => ({ wheelHeatOn: on }),
  }),
  remote_seat_cooler_request: command({
    ...moreClimate,
    params: {
      seat_position: { kind: "choice", options: frontSeats },
      seat_cooler_level: seatLevel,
    },
    fitted: ({ seatCooling }) => seatCooling,
    needsClimate: ({ seat_cooler_level }) => seat_cooler_level > 0,
    setting: ({ seat_position }) => `seatCool${seat_position}`,
    shows: ({ seat_position, seat_cooler_level }) => ({
      seatCool: { [nameOf(frontSeats, seat_position)]: seat_cooler_level },
    }),
  }),
  remote_auto_seat_climate_request: command({
    ...moreClimate,
    params: {
      auto_seat_position: { kind: "choice", options: frontSeats },
      auto_climate_on: toggle,
    },
    fitted: ({ autoSeatClimate }) => autoSeatClimate,
    needsClimate: ({ auto_climate_on }) => auto_climate_on,
    shows: ({ auto_seat_position: seat, auto_climate_on }) => ({
      autoSeatClimate: { [nameOf(frontSeats, seat)]: auto_climate_on },
    }),
  }),
  set_bioweapon_mode: command({
    ...moreClimate,
    params: { on: toggle, manual_override: extraToggle },
    fitted: ({ bioweapon }) => bioweapon,
    shows: ({ on }) => ({ bioweaponOn: on }),
  }),
  set_cabin_overheat_protection: command({
    ...moreClimate,
    params: { on: toggle, fan_only: toggle },
    shows: ({ on, fan_only }) => {
      if (!on) return { overheatProtection: "off" };
      return { overheatProtection: fan_only ? "fanOnly" : "on" };
    },
  }),
  set_cop_temp: command({
    ...moreClimate,
    params: { cop_temp: { kind: "choice", options: overheatLimits } },
    fitted: ({ overheatLimit }) => overheatLimit,
    shows: ({ cop_temp }) => ({ overheatLimitC: 30 + 5 * cop_temp }),
  }),

  charge_port_door_open: command({
    ...charging,
    shows: () => ({ chargePortOpen: true }),
  }),
  charge_port_door_close: command({
    ...charging,
    fitted: ({ motorizedChargePort }) => motorizedChargePort,
    shows: () => ({ chargePortOpen: false }),
  }),
  charge_start: command({
    ...charging,
    shows: () => ({ chargePhase: "starting" }),
  }),
  charge_stop: command({
    ...charging,
    shows: () => ({ chargePhase: "stopped" }),
  }),
  set_charge_limit: command({
    ...charging,
    params: { percent: { ...whole, ...chargeLimitRange, unit: "%" } },
    setting: () => "chargeLimit",
    verifies: "chargeLimitPct",
    shows: ({ percent }) => ({ chargeLimitPct: percent }),
  }),
  set_charging_amps: command({
    ...charging,
    params: { charging_amps: { ...whole, ...chargeCurrentRange, unit: "A" } },
    setting: () => "chargeCurrent",
    verifies: "chargeCurrentRequestA",
    shows: ({ charging_amps }) => ({ chargeCurrentRequestA: charging_amps }),
  }),
  charge_standard: command({
    ...charging,
    fold: "moreCharging",
    setting: () => "chargeLimit",
  }),
  charge_max_range: command({
    ...charging,
    fold: "moreCharging",
    setting: () => "chargeLimit",
    shows: () => ({ chargeLimitPct: chargeLimitRange.max }),
  }),
  // Sent again without an id, a schedule would be stored twice.
  add_charge_schedule: command({
    ...scheduling,
    params: {
      ...schedule,
      start_enabled: toggle,
      start_time: { ...minuteOfDay, optional: true },
      end_enabled: toggle,
      end_time: { ...minuteOfDay, optional: true },
    },
    once: true,
  }),
  add_precondition_schedule: command({
    ...scheduling,
    params: { ...schedule, precondition_time: minuteOfDay },
    once: true,
  }),
  remove_charge_schedule: command({ ...scheduling, params: { id: anyId } }),
  remove_precondition_schedule: command({
    ...scheduling,
    params: { id: anyId },
  }),

  flash_lights: command({ group: "other", once: true }),
  honk_horn: command({ group: "other", once: true }),
  set_sentry_mode: command({
    group: "other",
    params: { on: toggle },
    fitted: ({ sentry }) => sentry,
    shows: ({ on }) => ({ sentryOn: on }),
  }),
  navigation_request: command({
    group: "other",
    params: {
      value: { kind: "destination", maxLength: 300, place: true },
      type: {
        kind: "choice",
        options: { raw: "share_ext_content_raw" },
        optional: true,
      },
      locale: { kind: "text", maxLength: 20, optional: true },
      timestamp_ms: { ...anyId, optional: true },
    },
    neverSigned: true,
    fitted: ({ navigation }) => navigation,
    once: true,
  }),

  media_toggle_playback: mediaKey,
  media_next_track: mediaKey,
  media_prev_track: mediaKey,
  media_volume_up: mediaKey,
  media_volume_down: mediaKey,
  media_next_fav: command({ group: "other", fold: "media", once: true }),
  media_prev_fav: command({ group: "other", fold: "media", once: true }),
  adjust_volume: command({
    group: "other",
    fold: "media",
    params: { volume: { kind: "number", min: 0, max: 10, step: 0.5 } },
    setting: () => "volume",
    shows: ({ volume }) => ({ volume }),
  }),

  set_valet_mode: command({
    ...restriction,
    params: { on: toggle, password: pin },
    asksFirst: always,
    shows: ({ on }) => ({ valetOn: on }),
  }),
  reset_valet_pin: command({ ...restriction, asksFirst: always }),
  speed_limit_set_limit: command({
    ...restriction,
    params: { limit_mph: { ...whole, min: 50, max: 120, unit: "mph" } },
    setting: () => "speedLimit",
    shows: ({ limit_mph }) => ({
      speedLimitKmh: roundTo(limit_mph * KM_PER_MILE, 1),
    }),
  }),
  speed_limit_activate: command({
    ...restriction,
    params: { pin },
    shows: () => ({ speedLimitOn: true }),
  }),
  speed_limit_deactivate: command({
    ...restriction,
    params: { pin },
    shows: () => ({ speedLimitOn: false }),
  }),
  speed_limit_clear_pin: command({ ...restriction, params: { pin } }),
  speed_limit_clear_pin_admin: ownerReset,
  set_pin_to_drive: command({
    ...restriction,
    params: { on: toggle, password: pin },
    ownerOnly: true,
    signedOnly: true,
    asksFirst: always,
  }),
  reset_pin_to_drive_pin: ownerReset,
  clear_pin_to_drive_admin: ownerReset,
  guest_mode: command({
    ...restriction,
    params: { enable: toggle },
    asksFirst: always,
  }),

  set_vehicle_name: command({
    ...system,
    params: { vehicle_name: { kind: "text", maxLength: 32 } },
    signedOnly: true,
  }),
  set_low_power_mode: command({
    ...system,
    params: { enable: toggle },
    signedOnly: true,
  }),
  keep_accessory_power_mode: command({
    ...system,
    params: { enable: toggle },
    signedOnly: true,
  }),
  schedule_software_update: command({
    ...system,
    params: { offset_sec: { ...whole, min: 0, max: 86_400, unit: "s" } },
    once: true,
    asksFirst: always,
    shows: () => ({ softwareUpdate: "scheduled" }),
  }),
  cancel_software_update: command(system),
} satisfies Record<string, CommandSpec>;

export type CommandName = keyof typeof catalogue;
export const commandNames = Object.keys(catalogue) as CommandName[];
