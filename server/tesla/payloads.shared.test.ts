import { readdirSync, readFileSync } from "node:fs";
import { mergeReading } from "@companion/core/mergeReading";
import { emptySnapshot, snapshotSchema } from "@companion/core/snapshot";
import { describe, expect, test } from "vitest";
import { sharedFile } from "../../testing/shared";
import { errorOf } from "./errorReply";
import { decodeListedCar } from "./listedCar";
import { modelName, suggestedCapacityKWh } from "./models";
import { decodeNearbySites } from "./nearbySites";
import { decodeVehicleData } from "./vehicleData";

const load = (name) =>
  JSON.parse(readFileSync(sharedFile(`payloads/${name}.json`), "utf8"));

function read(name) {
  const { response } = load(`vehicle_data_${name}`);
  const data = decodeVehicleData(response);
  return {
    ...data,
    snapshot: mergeReading(emptySnapshot, data.reading),
    car: decodeListedCar(response),
    model: modelName(response.vin, data.equipment),
    capacity: suggestedCapacityKWh(response.vin, data.equipment),
  };
}

const noTires = { fl: null, fr: null, rl: null, rr: null };

describe("recorded vehicle_data", () => {
  test("every reply makes a valid snapshot", () => {
    const names = readdirSync(sharedFile("payloads")).flatMap(
      (file) => /^vehicle_data_(.+)\.json$/.exec(file)?.[1] ?? [],
    );
    expect(names.length).toBeGreaterThan(5);
    for (const name of names) snapshotSchema.parse(read(name).snapshot);
  });

  test("supercharging is DC at 100 kW with no current, and a long id keeps its digits", () => {
    const { snapshot, car, at, capacity } = read("model3_2019_supercharging");
    expect(snapshot).toMatchObject({
      state: "charging",
      chargerType: "DC",
      powerKW: 100,
      chargeCurrentA: null,
      chargerVoltageV: null,
      minutesToFull: 15,
      locked: false,
      userPresent: true,
      tirePressureBar: noTires,
    });
    expect(snapshot.rangeKm).toBeCloseTo(160.7, 1);
    expect(car.makerVehicleId).toBe("18543873989608559");
    expect(at).toBe(1569952097456);
    expect(capacity).toBeNull();
  });

  test("a reply without location has no position and no route", () => {
    const { snapshot, equipment, car, capacity } = read(
      "model3_complete_no_location",
    );
    expect(snapshot).toMatchObject({
      state: "online",
      chargeState: "complete",
      gear: "P",
      lat: null,
      lon: null,
      headingDeg: null,
      routeMinutes: null,
      sentryOn: true,
      sentryEvent: false,
      tirePressureBar: { fl: 2.925, rr: 2.9 },
    });
    expect(equipment).toMatchObject({
      firmware: "2023.38.6",
      rightHandDrive: true,
      wheelHeater: true,
      bioweapon: false,
      sunroof: false,
    });
    expect(car.displayName).toBeNull();
    expect(capacity).toBe(79);
  });

  test("an old car's nulls stay unknown", () => {
    const { snapshot, equipment, model, capacity } = read(
      "models_2013_parked_nulls",
    );
    expect(snapshot).toMatchObject({
      chargerType: "none",
      chargeCurrentA: null,
      chargePortOpen: null,
      outsideC: null,
      sentryEvent: null,
      tirePressureBar: noTires,
      locked: true,
    });
    expect(equipment).toMatchObject({ sentry: false, sunroof: true });
    expect([model, capacity]).toEqual(["Model S", 81.5]);
  });

  test("hours to full become minutes", () => {
    const { snapshot, car, capacity } = read("models_2016_ac_1phase");
    expect(snapshot).toMatchObject({
      chargerType: "AC",
      powerKW: 9,
      chargeCurrentA: 39,
      maxCurrentA: 40,
      minutesToFull: 90,
      seatHeat: { frontLeft: 0 },
      windowsOpen: null,
    });
    expect(car.makerVehicleId).toBe("16869448327693637");
    expect(capacity).toBe(86);
  });

  test("a route without an arrival level", () => {
    const { snapshot, at } = read("model3_stopped_route_set");
    expect(snapshot).toMatchObject({
      state: "online",
      chargeState: "stopped",
      minutesToFull: null,
      keeperMode: "keep",
      routeDestination: "Home",
      routeArrivalPct: null,
    });
    expect(at).toBe(1705707520649);
  });

  test("zero-filled blocks say nothing but the model", () => {
    const { snapshot, equipment, at, model } = read("modelx_zero_filled");
    expect(snapshot).toEqual({
      ...emptySnapshot,
      presence: "online",
      state: "online",
    });
    expect(equipment).toEqual({ carType: "modelx", trim: "plaid" });
    expect([at, model]).toEqual([null, "Model X"]);
  });

  test("a charge_state read touches only charging", () => {
    const charge_state = load("charge_state_ac_3phase").response;
    const { reading } = decodeVehicleData({ charge_state }, ["charge_state"]);
    expect(reading).toMatchObject({
      chargePowerKW: 7,
      chargeCurrentA: 9,
      fastCharger: false,
      minutesToFull: 375,
    });
    expect(reading).not.toHaveProperty("locked");
    expect(reading).not.toHaveProperty("lat");
  });
});

test("a Powerwall is not a car", () => {
  const { response } = load("products_car_and_powerwall");
  expect(response.map(decodeListedCar)).toMatchObject([
    { displayName: "Car 7" },
    null,
  ]);
});

test("an owned and a shared car, whose models only the VIN tells", () => {
  const cars = load("vehicles_owner_and_driver").response.map(decodeListedCar);
  expect(
    cars.map((car) => [car.accessType, car.presence, modelName(car.vin, {})]),
  ).toEqual([
    ["owner", "online", "Model S"],
    ["driver", "asleep", "Model 3"],
  ]);
});

test("nearby sites come in kilometres, with stalls where known", () => {
  const sites = decodeNearbySites(
    load("nearby_charging_sites_atlanta").response,
  );
  expect(sites[0]).toMatchObject({
    kind: "supercharger",
    lon: -84.36434,
    distanceKm: 17.703,
    availableStalls: 4,
  });
  expect(sites.at(-1)).toMatchObject({
    kind: "destination",
    availableStalls: null,
  });
});

test("recorded errors", () => {
  const errors = load("error_bodies")
    .filter(({ status }) => status !== 200)
    .map(({ status, body }) =>
      errorOf({ status: status ?? 403, body, headers: {} }, 0),
    );
  expect(errors).toMatchObject([
    { kind: "vehicle_unavailable", mayHaveActed: false },
    { kind: "server_fault", mayHaveActed: true },
    { kind: "billing_limit" },
    { kind: "missing_scope" },
    { kind: "signing_required" },
    { kind: "rate_limited", retryAt: 37_829_000 },
    { kind: "relink_required" },
  ]);
});
