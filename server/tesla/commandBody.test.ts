import { catalogue, commandNames } from "@companion/core/commandCatalogue";
import { expect, test } from "vitest";
import { answerOf } from "./commandAnswer";
import { commandBody } from "./commandBody";

const [n, b, s] = ["number", "boolean", "string"];
const schedule = { lat: n, lon: n, days_of_week: s, enabled: b };

/** The keys that `ExtractCommandAction` in Tesla's vehicle-command (pkg/proxy/command.go) requires, or needs to act rightly. */
const proxyNeeds: Record<string, Record<string, string | undefined>> = {
  actuate_trunk: { which_trunk: s },
  add_charge_schedule: { ...schedule, start_enabled: b, end_enabled: b },
  add_precondition_schedule: { ...schedule, precondition_time: n },
  adjust_volume: { volume: n },
  guest_mode: { enable: b },
  keep_accessory_power_mode: { enable: b },
  remote_auto_seat_climate_request: {
    auto_seat_position: n,
    auto_climate_on: b,
  },
  remote_seat_cooler_request: { seat_position: n, seat_cooler_level: n },
  remote_seat_heater_request: { seat_position: n, level: n, heater: n },
  remote_steering_wheel_heater_request: { on: b },
  remove_charge_schedule: { id: n },
  remove_precondition_schedule: { id: n },
  schedule_software_update: { offset_sec: n },
  set_bioweapon_mode: { on: b, manual_override: b },
  set_cabin_overheat_protection: { on: b, fan_only: b },
  set_charge_limit: { percent: n },
  set_charging_amps: { charging_amps: n },
  set_climate_keeper_mode: { climate_keeper_mode: n },
  set_cop_temp: { cop_temp: n },
  set_low_power_mode: { enable: b },
  set_pin_to_drive: { on: b, password: s },
  set_preconditioning_max: { on: b, manual_override: b },
  set_sentry_mode: { on: b },
  set_temps: { driver_temp: n, passenger_temp: n },
  set_valet_mode: { on: b, password: s },
  set_vehicle_name: { vehicle_name: s },
  speed_limit_activate: { pin: s },
  speed_limit_clear_pin: { pin: s },
  speed_limit_deactivate: { pin: s },
  speed_limit_set_limit: { limit_mph: n },
  trigger_homelink: { lat: n, lon: n },
  window_control: { command: s },
};

const signed = { signed: true, now: 0, position: { lat: 25, lon: 55 } };

test("the least that the catalogue accepts gives the proxy the keys and types that it reads", () => {
  for (const name of commandNames.filter(
    (each) => !catalogue[each].neverSigned,
  )) {
    const least = Object.entries(catalogue[name].params)
      .filter(([, spec]) => !spec.optional)
      .map(([key, spec]) => {
        if (spec.kind === "choice")
          return [key, Object.values(spec.options)[0]];
        return [
          key,
          spec.kind === "number" ? spec.min : spec.kind === "switch" || "All",
        ];
      });
    const body = commandBody(name, Object.fromEntries(least), signed);
    const types = Object.entries(body).map(([key, value]) => [
      key,
      typeof value,
    ]);
    expect(Object.fromEntries(types), name).toEqual(proxyNeeds[name] ?? {});
  }
});

test("the proxy numbers the cooling and overheat levels from 1, and unsigned cars from 0", () => {
  const cooler = { seat_position: 1, seat_cooler_level: 0 };
  const unsigned = { ...signed, signed: false };
  expect(commandBody("remote_seat_cooler_request", cooler, signed)).toEqual({
    ...cooler,
    seat_cooler_level: 1,
  });
  expect(commandBody("remote_seat_cooler_request", cooler, unsigned)).toEqual(
    cooler,
  );
  expect(commandBody("set_cop_temp", { cop_temp: 2 }, signed)).toEqual({
    cop_temp: 3,
  });
  expect(commandBody("set_cop_temp", { cop_temp: 2 }, unsigned)).toEqual({
    cop_temp: 2,
  });
});

test.each([
  ["already_set", { result: "already_so" }],
  ["already closed", { result: "already_so" }],
  ["car could not execute command: complete", { result: "already_so" }],
  [
    "vcsec could not execute command: GENERICERROR_ALREADY_ON",
    { result: "already_so" },
  ],
  [
    "vcsec could not execute command: GENERICERROR_CLOSURES_OPEN",
    { result: "refused", refusal: "closures_open" },
  ],
  [
    "vcsec could not execute command: GENERICERROR_UNAUTHORIZED",
    { result: "not_permitted" },
  ],
  ["non-motorized charge port", { result: "not_available" }],
  ["update incomplete", { result: "refused", refusal: "other" }],
])("the reason %s", (reason, answer) => {
  expect(answerOf({ result: false, reason })).toEqual(answer);
});
