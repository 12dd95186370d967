import { z } from "zod";
import {
  isCharging,
  resumeBelowLimit,
  startCharge,
  stopCharge,
} from "../car/battery";
import { EVERY_DAY } from "../car/schedules";
import { firmwareAtLeast, type CarState, type Schedule } from "../car/state";
import { unixSeconds } from "../clock";
import {
  IGNORED,
  NOT_SUPPORTED,
  command,
  optionalFlag,
  optionalNumber,
  sets,
  type Command,
  type Outcome,
} from "./command";

const charging = { charging: true };
export const STANDARD_LIMIT = 80;

const START_REFUSALS: Partial<Record<CarState["chargingState"], string>> = {
  Disconnected: "disconnected",
  NoPower: "no_power",
  Starting: "requested",
  Charging: "is_charging",
};

// The short forms are the ones that Tesla's proxy takes: not "Tue" or "Thu".
const DAY_BITS = new Map([
  ...[
    "SUN SUNDAY",
    "MON MONDAY",
    "TUES TUESDAY",
    "WED WEDNESDAY",
    "THURS THURSDAY",
    "FRI FRIDAY",
    "SAT SATURDAY",
  ].flatMap((names, day) =>
    names.split(" ").map((name) => [name, 1 << day] as const),
  ),
  ["ALL", EVERY_DAY],
  ["WEEKDAYS", 62],
]);

const scheduleParams = {
  lat: z.number(),
  lon: z.number(),
  days_of_week: z
    .string()
    .transform((text) =>
      text
        .split(",")
        .map((name) => DAY_BITS.get(name.trim().toUpperCase()) ?? 0),
    )
    .refine((bits) => !bits.includes(0), "unrecognized day name"),
  enabled: z.boolean(),
  one_time: optionalFlag,
  id: optionalNumber,
};

function toSchedule(
  params: z.output<z.ZodObject<typeof scheduleParams>>,
  now: number,
): Schedule {
  return {
    id: params.id || unixSeconds(now),
    days: params.days_of_week.reduce((mask, bit) => mask | bit),
    enabled: params.enabled,
    oneTime: params.one_time,
    // The car holds places as 32-bit floats.
    lat: Math.fround(params.lat),
    lon: Math.fround(params.lon),
  };
}

function without<S extends Schedule>(schedules: S[], id: number): S[] {
  return schedules.filter((each) => each.id !== id);
}

export function hasSchedules(state: CarState): boolean {
  return firmwareAtLeast(state, 2024, 26);
}

function setLimit(
  state: CarState,
  percent: number,
  ifAlready: string,
): Outcome {
  if (percent < 50 || percent > 100) return IGNORED;
  if (percent === state.chargeLimitPct) return ifAlready;
  state.chargeLimitPct = percent;
  resumeBelowLimit(state);
}

export const CHARGING_COMMANDS: Record<string, Command> = {
  charge_start: command(
    {},
    (state) => {
      const full = Math.round(state.batteryPct) >= state.chargeLimitPct;
      return (
        START_REFUSALS[state.chargingState] ??
        (full ? "complete" : startCharge(state))
      );
    },
    charging,
  ),
  charge_stop: command(
    {},
    (state) => (isCharging(state) ? stopCharge(state) : "not_charging"),
    charging,
  ),
  set_charge_limit: command(
    { percent: z.number() },
    (state, { percent }) => setLimit(state, Math.trunc(percent), "already_set"),
    charging,
  ),
  charge_standard: command(
    {},
    (state) => setLimit(state, STANDARD_LIMIT, "already_standard"),
    charging,
  ),
  charge_max_range: command(
    {},
    (state) => setLimit(state, 100, "already_max_range"),
    charging,
  ),
  set_charging_amps: command(
    { charging_amps: z.number() },
    (state, { charging_amps }) => {
      if (charging_amps < 0) return IGNORED;
      // A first request below 5 A stops at 5; a second goes lower.
      const floor = state.chargeAmps > 5 ? 5 : 0;
      state.chargeAmps = Math.min(
        state.chargerMaxAmps,
        Math.max(floor, Math.trunc(charging_amps)),
      );
    },
    charging,
  ),
  charge_port_door_open: sets({ chargePortOpen: true }, charging),
  charge_port_door_close: command(
    {},
    (state) => {
      if (state.chargerType !== null) return "cable connected";
      if (!state.chargePortOpen) return "already closed";
      state.chargePortOpen = false;
    },
    charging,
  ),
  add_charge_schedule: command(
    {
      ...scheduleParams,
      start_enabled: z.boolean(),
      start_time: optionalNumber,
      end_enabled: z.boolean(),
      end_time: optionalNumber,
    },
    (state, params, { now }) => {
      if (!hasSchedules(state)) return NOT_SUPPORTED;
      const added = {
        ...toSchedule(params, now),
        startEnabled: params.start_enabled,
        startTime: params.start_time,
        endEnabled: params.end_enabled,
        endTime: params.end_time,
      };
      state.chargeSchedules = [
        ...without(state.chargeSchedules, added.id),
        added,
      ];
    },
    charging,
  ),
  add_precondition_schedule: command(
    { ...scheduleParams, precondition_time: z.number() },
    (state, params, { now }) => {
      if (!hasSchedules(state)) return NOT_SUPPORTED;
      const added = {
        ...toSchedule(params, now),
        readyBy: params.precondition_time,
      };
      state.preconditionSchedules = [
        ...without(state.preconditionSchedules, added.id),
        added,
      ];
    },
    charging,
  ),
  remove_charge_schedule: command(
    { id: z.number() },
    (state, { id }) => {
      if (!hasSchedules(state)) return NOT_SUPPORTED;
      state.chargeSchedules = without(state.chargeSchedules, id);
    },
    charging,
  ),
  remove_precondition_schedule: command(
    { id: z.number() },
    (state, { id }) => {
      if (!hasSchedules(state)) return NOT_SUPPORTED;
      state.preconditionSchedules = without(state.preconditionSchedules, id);
    },
    charging,
  ),
  set_scheduled_charging: command(
    { enable: z.boolean(), time: optionalNumber },
    (state, { enable, time }) => {
      state.scheduledChargingTime = enable ? time : null;
    },
    charging,
  ),
  set_scheduled_departure: command(
    {
      enable: z.boolean(),
      departure_time: optionalNumber,
      preconditioning_enabled: optionalFlag,
    },
    (state, { enable, departure_time }) => {
      state.scheduledDepartureTime = enable ? departure_time : null;
    },
    charging,
  ),
};
