import { mergeReading } from "@companion/core/mergeReading";
import { emptySnapshot, snapshotSchema } from "@companion/core/snapshot";
import fc from "fast-check";
import { expect, test } from "vitest";
import { modelName, suggestedCapacityKWh } from "./models";
import { decodeVehicleData } from "./vehicleData";

const driving = {
  shift_state: "D",
  speed: 50,
  power: 20,
  latitude: 25.2,
  longitude: 55.3,
  heading: 90,
  timestamp: 5,
};

test("a drive comes in metric units", () => {
  expect(decodeVehicleData({ drive_state: driving })).toMatchObject({
    at: 5,
    reading: { gear: "D", speedKmh: 80.467, drivePowerKW: 20, headingDeg: 90 },
  });
});

test("a missing drive_state is not a parked car", () => {
  expect(decodeVehicleData({}).reading).toMatchObject({
    gear: null,
    lat: null,
  });
});

test("0, 0 is no position, and a lingering destination no route", () => {
  const drive_state = {
    ...driving,
    latitude: 0,
    longitude: 0,
    active_route_latitude: 25,
    active_route_longitude: 55,
    active_route_destination: "Home",
  };
  expect(decodeVehicleData({ drive_state }).reading).toMatchObject({
    lat: null,
    headingDeg: null,
    routeLat: null,
    routeDestination: null,
  });
});

test("one zero-filled block leaves the others standing", () => {
  const charge_state = {
    battery_level: 0,
    charge_limit_soc: 0,
    charging_state: "Disconnected",
  };
  expect(
    decodeVehicleData({ charge_state, drive_state: driving }).reading,
  ).toMatchObject({ batteryPct: null, chargePhase: null, gear: "D" });
});

test("an empty battery and a frost are real zeros", () => {
  const { reading } = decodeVehicleData({
    charge_state: { battery_level: 0, charge_limit_soc: 80 },
    climate_state: { outside_temp: 0, driver_temp_setting: 21 },
  });
  expect(reading).toMatchObject({ batteryPct: 0, outsideC: 0 });
});

test("schedules name their days from a bit mask", () => {
  const entry = {
    id: 7,
    days_of_week: 65,
    enabled: true,
    start_enabled: true,
    start_time: 0,
    end_enabled: false,
    end_time: 60,
  };
  expect(
    decodeVehicleData({ charge_schedule_data: { charge_schedules: [entry] } })
      .schedules,
  ).toMatchObject({
    charge: [{ id: 7, days: [0, 6], startMinutes: 0, endMinutes: null }],
    precondition: null,
  });
});

test("values of any type give a valid snapshot", () => {
  const keys = fc.constantFrom(
    ...Object.keys(driving),
    ...[
      "battery_level",
      "charging_state",
      "scheduled_charging_start_time",
      "scheduled_charging_pending",
      "locked",
      "df",
      "software_update",
      "climate_keeper_mode",
    ],
  );
  const block = fc.dictionary(
    keys,
    fc.oneof(
      fc.integer(),
      fc.boolean(),
      fc.constantFrom(null, "constructor", "<invalid>", [], {}),
    ),
  );
  fc.assert(
    fc.property(block, (values) => {
      const reply = {
        charge_state: values,
        climate_state: values,
        drive_state: values,
        vehicle_state: values,
      };
      snapshotSchema.parse(
        mergeReading(emptySnapshot, decodeVehicleData(reply).reading),
      );
    }),
  );
});

test.each([
  ["7SAYGDEE1PF000001", "74d", "Model Y", 82],
  ["XP7YGCEK1PB000001", "74d", "Model Y", 79],
  ["LRW3E7FA1MC000001", null, "Model 3", 55],
  ["5YJ3E1EA1KF000001", "50", "Model 3", 52.5],
  ["5YJ3E1EA1KF000001", null, "Model 3", null],
  ["5YJSA1E21MF000001", "100d", "Model S", 102],
  ["5YJSA1E51MF000001", "100d", "Model S", 99.5],
  ["7G2CEHED1RA000001", null, "Cybertruck", 123],
  ["5YJRE1A31A1000001", null, "Tesla", null],
])("%s with trim %s is a %s of %s kWh", (vin, trim, model, capacity) => {
  expect([
    modelName(vin, { trim }),
    suggestedCapacityKWh(vin, { trim }),
  ]).toEqual([model, capacity]);
});
