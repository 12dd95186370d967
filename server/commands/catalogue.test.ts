import {
  catalogue,
  commandNames,
  type CommandName,
} from "@companion/core/commandCatalogue";
import { showsEffect } from "@companion/core/commandEffect";
import { SECOND } from "@companion/core/time";
import { expect, test } from "vitest";
import { commanding } from "../../testing/commands";
import { testWorld } from "../../testing/testWorld";

const on = { on: true };
const pin = { pin: "7351" };
const schedule = {
  id: 7,
  days_of_week: "Tuesday,Thursday",
  enabled: true,
  lat: 25.2,
  lon: 55.3,
};

/** What is sent, the car's state that it needs, and the simulated car's state afterwards. */
const cases: Partial<
  Record<CommandName, { params?: any; given?: object; then?: object }>
> = {
  door_lock: { given: { locked: false }, then: { locked: true } },
  actuate_trunk: { params: { which_trunk: "rear" }, then: { trunkOpen: true } },
  window_control: {
    params: { command: "close" },
    given: { windowsOpen: true },
    then: { windowsOpen: false },
  },
  trigger_homelink: { params: { lat: 25.2, lon: 55.3 } },
  set_temps: {
    params: { driver_temp: 19.5, passenger_temp: 23 },
    then: { driverTempC: 19.5, passengerTempC: 23 },
  },
  set_preconditioning_max: { params: on, then: { defrost: true } },
  set_climate_keeper_mode: {
    params: { climate_keeper_mode: 2 },
    then: { keeperMode: "dog" },
  },
  remote_seat_heater_request: { params: { seat_position: 1, level: 2 } },
  remote_steering_wheel_heater_request: {
    params: on,
    then: { wheelHeat: true },
  },
  remote_seat_cooler_request: {
    params: { seat_position: 2, seat_cooler_level: 3 },
    then: { seatCooling: [0, 3] },
  },
  remote_auto_seat_climate_request: {
    params: { auto_seat_position: 1, auto_climate_on: true },
  },
  set_bioweapon_mode: { params: on, then: { bioweaponMode: true } },
  set_cabin_overheat_protection: {
    params: { on: true, fan_only: true },
    then: { overheatProtection: "FanOnly" },
  },
  set_cop_temp: { params: { cop_temp: 1 }, then: { overheatLevel: "Medium" } },
  set_charge_limit: { params: { percent: 91 }, then: { chargeLimitPct: 91 } },
  set_charging_amps: { params: { charging_amps: 9 }, then: { chargeAmps: 9 } },
  add_charge_schedule: {
    params: {
      ...schedule,
      start_enabled: true,
      start_time: 90,
      end_enabled: false,
    },
    then: { chargeSchedules: [{ id: 7, days: 20, startTime: 90 }] },
  },
  add_precondition_schedule: {
    params: { ...schedule, precondition_time: 450 },
    then: { preconditionSchedules: [{ id: 7, readyBy: 450 }] },
  },
  remove_charge_schedule: { params: { id: 7 }, then: { chargeSchedules: [] } },
  remove_precondition_schedule: {
    params: { id: 7 },
    then: { preconditionSchedules: [] },
  },
  set_sentry_mode: { params: on, then: { sentryMode: true } },
  navigation_request: {
    params: { value: "24.5,54.4" },
    then: { route: { lat: 24.5, lon: 54.4 } },
  },
  adjust_volume: {
    params: { volume: 6.5 },
    given: { userPresent: true },
    then: { volume: 6.5 },
  },
  set_valet_mode: {
    params: { on: true, password: "7351" },
    then: { valetPin: "7351" },
  },
  reset_valet_pin: { given: { valetMode: false }, then: { valetPin: null } },
  speed_limit_set_limit: {
    params: { limit_mph: 63 },
    then: { speedLimitMph: 63 },
  },
  speed_limit_activate: { params: pin, then: { speedLimitPin: "7351" } },
  speed_limit_deactivate: { params: pin },
  speed_limit_clear_pin: { params: pin, then: { speedLimitPin: null } },
  set_pin_to_drive: {
    params: { on: true, password: "7351" },
    then: { pinToDrive: true, drivePin: "7351" },
  },
  guest_mode: { params: { enable: true }, then: { guestMode: true } },
  set_vehicle_name: {
    params: { vehicle_name: " صقر " },
    then: { name: "صقر" },
  },
  set_low_power_mode: {
    params: { enable: true },
    then: { lowPowerMode: true },
  },
  keep_accessory_power_mode: {
    params: { enable: true },
    then: { accessoryPower: true },
  },
  schedule_software_update: {
    params: { offset_sec: 60 },
    then: { softwareUpdate: "scheduled" },
  },
};

const orders = commandNames.filter((name) => name !== "wake_up");

test("the catalogue has more than 50 commands", () => {
  expect(orders.length).toBeGreaterThan(50);
});

// The Cybertruck has every piece of hardware, so the same car without signing reaches every unsigned body.
test.each([
  { car: "a signing car", spec: { model: "cybertruck" }, lacks: [] },
  {
    car: "an unsigned car",
    spec: { model: "cybertruck", state: { signing: false } },
    lacks: orders.filter((name) => catalogue[name].signedOnly),
  },
] as const)(
  "every command works on $car, and shows as the catalogue says",
  async ({ spec, lacks }) => {
    const world = await testWorld();
    const { car, vin, post, end, snapshot } = await commanding(world, spec);
    const refused: string[] = [];

    for (const name of orders) {
      const { params = {}, given = {}, then = {} } = cases[name] ?? {};
      car.set(given);
      if (name === "charge_start") car.plugIn({ start: false });
      await world.advance(SECOND);
      await world.services.polling.readNow(vin);
      const effect = catalogue[name].shows?.(params, await snapshot());
      car.clearLog();

      const reply = await post(name, params);
      if (reply.body.code === "not_available") {
        refused.push(name);
        continue;
      }
      expect(await end(reply.body.id), name).toMatchObject({
        command: name,
        status: "ok",
      });
      const via =
        car.state.signing && name !== "navigation_request" ? "proxy" : "direct";
      expect(car.commands.at(-1), name).toMatchObject({ name, via });
      expect(car.state, name).toMatchObject(then);
      if (!effect) continue;
      expect(showsEffect(effect, await snapshot()), `${name} at once`).toBe(
        true,
      );
      await world.advance(SECOND);
      await world.services.polling.readNow(vin);
      expect(showsEffect(effect, await snapshot()), `${name} when read`).toBe(
        true,
      );
    }

    expect(refused).toEqual(lacks);
    const stored = await world.services.db
      .selectFrom("commands")
      .select(["params", "sourceName", "idempotencyKey"])
      .execute();
    expect(JSON.stringify([stored, world.logs])).not.toContain('"7351');
  },
);

test("Tesla's own form of a destination is taken too", async () => {
  const { car, run } = await commanding(await testWorld());
  const value = { "android.intent.extra.TEXT": "24.5,54.4" };
  const row = await run("navigation_request", {
    type: "share_ext_content_raw",
    locale: "ar-AE",
    timestamp_ms: 1,
    value,
  });
  expect(row.status).toBe("ok");
  expect(car.commands[0]?.params).toMatchObject({ locale: "ar-AE", value });
});
