import { z } from "zod";
import { stopClimate } from "../car/climate";
import { MODELS } from "../car/models";
import {
  NOT_SUPPORTED,
  command,
  optionalFlag,
  optionalNumber,
  sets,
  type Command,
} from "./command";

const needsClimate = { needsClimate: true };
const INVALID = "invalid_value";
const KEEPER_MODES = ["off", "on", "dog", "camp"] as const;
const OVERHEAT_LEVELS = ["Low", "Medium", "High"] as const;
const FRONT_SEATS = [0, 1];
const REAR_SEATS = [2, 4, 5];

function cabinRange(celsius: number): number {
  return Math.min(28, Math.max(15, celsius));
}

function isLevel(level: number): boolean {
  return [0, 1, 2, 3].includes(level);
}

export const CLIMATE_COMMANDS: Record<string, Command> = {
  auto_conditioning_start: sets({ climateOn: true }),
  auto_conditioning_stop: command({}, stopClimate),
  set_temps: command(
    { driver_temp: optionalNumber, passenger_temp: optionalNumber },
    (state, params) => {
      state.driverTempC = cabinRange(params.driver_temp);
      state.passengerTempC = cabinRange(params.passenger_temp);
    },
  ),
  set_preconditioning_max: command(
    { on: z.boolean(), manual_override: optionalFlag },
    (state, { on }) => {
      state.defrost = on;
      state.climateOn ||= on;
    },
  ),
  set_climate_keeper_mode: command(
    { climate_keeper_mode: z.number(), manual_override: optionalFlag },
    (state, params) => {
      const mode = KEEPER_MODES[params.climate_keeper_mode];
      if (!mode) return INVALID;
      if (mode === "off") return stopClimate(state);
      if (state.batteryPct < 20 && !params.manual_override) return "low_soc";
      state.keeperMode = mode;
      state.climateOn = true;
    },
  ),
  remote_seat_heater_request: command(
    {
      seat_position: z.number().optional(),
      heater: z.number().optional(),
      level: z.number(),
    },
    (state, params, { signed }) => {
      const seat = signed ? params.seat_position : params.heater;
      if (seat === undefined || !isLevel(params.level)) return INVALID;
      const rear = MODELS[state.model].config.rear_seat_heaters
        ? REAR_SEATS
        : [];
      if (![...FRONT_SEATS, ...rear].includes(seat)) return NOT_SUPPORTED;
      state.seatHeat = state.seatHeat.with(seat, params.level);
    },
    needsClimate,
  ),
  remote_seat_cooler_request: command(
    { seat_position: z.number(), seat_cooler_level: z.number() },
    (state, params, { signed }) => {
      if (!MODELS[state.model].config.has_seat_cooling) return NOT_SUPPORTED;
      const level = params.seat_cooler_level - (signed ? 1 : 0);
      const seat = params.seat_position - 1;
      if (!FRONT_SEATS.includes(seat) || !isLevel(level)) return INVALID;
      state.seatCooling = state.seatCooling.with(seat, level);
    },
    needsClimate,
  ),
  remote_auto_seat_climate_request: command(
    { auto_seat_position: z.number(), auto_climate_on: z.boolean() },
    (state, params) => {
      const seat = params.auto_seat_position - 1;
      if (!FRONT_SEATS.includes(seat)) return INVALID;
      state.autoSeatClimate = state.autoSeatClimate.with(
        seat,
        params.auto_climate_on,
      );
    },
    needsClimate,
  ),
  remote_steering_wheel_heater_request: command(
    { on: z.boolean() },
    (state, { on }) => {
      if (!MODELS[state.model].wheelHeater) return NOT_SUPPORTED;
      state.wheelHeat = on;
    },
    needsClimate,
  ),
  set_bioweapon_mode: command(
    { on: z.boolean(), manual_override: z.boolean() },
    (state, { on }) => {
      if (!MODELS[state.model].bioweaponMode) return NOT_SUPPORTED;
      state.bioweaponMode = on;
      state.climateOn ||= on;
    },
  ),
  set_cabin_overheat_protection: command(
    { on: z.boolean(), fan_only: optionalFlag },
    (state, { on, fan_only }) => {
      const mode = fan_only ? "FanOnly" : "On";
      state.overheatProtection = on ? mode : "Off";
    },
  ),
  set_cop_temp: command(
    { cop_temp: z.number() },
    (state, { cop_temp }, { signed }) => {
      const level = OVERHEAT_LEVELS[cop_temp - (signed ? 1 : 0)];
      if (!level) return INVALID;
      state.overheatLevel = level;
    },
  ),
};
