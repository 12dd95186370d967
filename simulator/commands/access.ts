import { z } from "zod";
import { MODELS } from "../car/models";
import type { CarState } from "../car/state";
import {
  NOT_SUPPORTED,
  command,
  sets,
  switches,
  type Command,
  type Outcome,
} from "./command";

const NOT_PARKED = "vehicle_not_in_park";
const security = { security: true };
const ownerOnly = { ownerOnly: true };
const pin = { pin: z.string() };
const switchWithPin = { on: z.boolean(), password: z.string().default("") };
const FOUR_DIGITS = /^\d{4}$/;

function whileParked(state: CarState): Outcome {
  if (state.gear !== "P") return NOT_PARKED;
}

function tonneau(open: boolean | null): Command {
  return command(
    {},
    (state) => {
      if (state.model !== "cybertruck") return NOT_SUPPORTED;
      state.tonneauOpen = open ?? state.tonneauOpen;
    },
    { ...security, only: "signed" },
  );
}

function speedLimit(act: (state: CarState, pin: string) => void): Command {
  return command(pin, (state, params) => {
    const fits =
      FOUR_DIGITS.test(params.pin) &&
      (state.speedLimitPin ?? params.pin) === params.pin;
    if (!fits) return "incorrect_pin";
    act(state, params.pin);
  });
}

export const ACCESS_COMMANDS: Record<string, Command> = {
  door_lock: command(
    {},
    (state, _, { signed }) => {
      if (signed && state.doorOpen) return "closures_open";
      state.locked = true;
    },
    security,
  ),
  door_unlock: sets({ locked: false }, security),
  actuate_trunk: command(
    { which_trunk: z.enum(["front", "rear"]) },
    (state, { which_trunk }) => {
      if (state.gear !== "P") return NOT_PARKED;
      if (which_trunk === "front") state.frunkOpen = true;
      else state.trunkOpen = !state.trunkOpen;
    },
    security,
  ),
  window_control: command(
    {
      command: z.enum(["vent", "close"]),
      lat: z.number().optional(),
      lon: z.number().optional(),
    },
    (state, params, { signed }) => {
      if (state.gear !== "P") return NOT_PARKED;
      const near =
        Math.hypot(
          (params.lat ?? 0) - state.lat,
          (params.lon ?? 0) - state.lon,
        ) < 0.01;
      if (params.command === "close" && !signed && !near)
        return "too_far_from_vehicle";
      state.windowsOpen = params.command === "vent";
    },
  ),
  sun_roof_control: command(
    { state: z.enum(["vent", "close", "stop"]) },
    (state, params) => {
      if (!MODELS[state.model].config.sun_roof_installed) return NOT_SUPPORTED;
      if (params.state !== "stop") state.sunroofOpen = params.state === "vent";
    },
    { only: "unsigned" },
  ),
  open_tonneau: tonneau(true),
  close_tonneau: tonneau(false),
  stop_tonneau: tonneau(null),
  flash_lights: command({}, whileParked),
  honk_horn: command({}, whileParked),
  remote_start_drive: sets({ remoteStart: true }, security),
  trigger_homelink: command(
    { lat: z.number(), lon: z.number() },
    () => undefined,
  ),
  set_sentry_mode: command({ on: z.boolean() }, (state, { on }) => {
    if (!MODELS[state.model].sentry) return NOT_SUPPORTED;
    state.sentryMode = on;
    state.sentryAlert = null;
  }),
  set_valet_mode: command(switchWithPin, (state, { on, password }) => {
    if (on && !FOUR_DIGITS.test(password || (state.valetPin ?? "")))
      return "invalid_pin";
    state.valetMode = on;
    if (on && password) state.valetPin = password;
  }),
  reset_valet_pin: command({}, (state) => {
    if (state.valetMode) return "valet_mode_on";
    state.valetPin = null;
  }),
  speed_limit_activate: speedLimit((state, given) => {
    state.speedLimitActive = true;
    state.speedLimitPin = given;
  }),
  speed_limit_deactivate: speedLimit((state) => {
    state.speedLimitActive = false;
  }),
  speed_limit_clear_pin: speedLimit((state) => {
    state.speedLimitActive = false;
    state.speedLimitPin = null;
  }),
  speed_limit_clear_pin_admin: sets(
    { speedLimitActive: false, speedLimitPin: null },
    ownerOnly,
  ),
  speed_limit_set_limit: command(
    { limit_mph: z.number() },
    (state, { limit_mph }) => {
      if (limit_mph < 50 || limit_mph > 120) return "invalid_value";
      state.speedLimitMph = limit_mph;
    },
  ),
  set_pin_to_drive: command(
    switchWithPin,
    (state, { on, password }) => {
      state.pinToDrive = on;
      state.drivePin ??= password || null;
    },
    { ...ownerOnly, only: "signed" },
  ),
  reset_pin_to_drive_pin: sets(
    { pinToDrive: false, drivePin: null },
    ownerOnly,
  ),
  clear_pin_to_drive_admin: sets(
    { pinToDrive: false, drivePin: null },
    ownerOnly,
  ),
  guest_mode: switches("guestMode", "enable"),
};
