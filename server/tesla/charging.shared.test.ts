import { readFileSync } from "node:fs";
import {
  chargeViewOf,
  currentObstacle,
  minutesWith,
  powerAt,
} from "@companion/core/charging";
import { mergeReading } from "@companion/core/mergeReading";
import { emptySnapshot } from "@companion/core/snapshot";
import { expect, test } from "vitest";
import { teslaFiLog, telemetryLog } from "../../testing/recordedLogs";
import { sharedFile } from "../../testing/shared";
import { decodeVehicleData } from "./vehicleData";

function viewOf(name) {
  const { response } = JSON.parse(
    readFileSync(sharedFile(`payloads/${name}.json`), "utf8"),
  );
  const { at, reading } = decodeVehicleData(
    name.startsWith("charge_state")
      ? { state: "online", charge_state: response }
      : response,
  );
  return chargeViewOf(mergeReading(emptySnapshot, reading), at ?? 0);
}

function chargingViewsOf(log) {
  let snapshot = {
    ...emptySnapshot,
    presence: "online",
  } as typeof emptySnapshot;
  return log
    .map(({ at, reading }) =>
      chargeViewOf((snapshot = mergeReading(snapshot, reading)), at),
    )
    .filter(({ flowing }) => flowing);
}

test.each([
  [
    "vehicle_data_model3_2019_supercharging",
    "fastCharger",
    {
      stage: "charging",
      type: "DC",
      levelPct: 44,
      limitPct: 90,
      powerKW: 100,
      flowingA: null,
      volts: null,
      minutesLeft: 15,
    },
  ],
  [
    "vehicle_data_model3_complete_no_location",
    null,
    {
      stage: "complete",
      type: "AC",
      levelPct: 80,
      powerKW: 0,
      askedA: 13,
      maxA: 16,
      volts: null,
      minutesLeft: null,
    },
  ],
  [
    "vehicle_data_model3_stopped_route_set",
    null,
    {
      stage: "stopped",
      type: "AC",
      levelPct: 77,
      limitPct: 80,
      powerKW: 0,
      minutesLeft: null,
    },
  ],
  [
    "vehicle_data_models_2013_parked_nulls",
    null,
    {
      stage: "disconnected",
      type: null,
      levelPct: 52,
      powerKW: null,
      flowingA: null,
      askedA: 32,
    },
  ],
  [
    "vehicle_data_models_2016_ac_1phase",
    null,
    {
      stage: "charging",
      type: "AC",
      powerKW: 9,
      flowingA: 39,
      askedA: 40,
      maxA: 40,
      minutesLeft: 90,
    },
  ],
  [
    "vehicle_data_modelx_zero_filled",
    "unknown",
    {
      stage: "unknown",
      levelPct: null,
      rangeKm: null,
      limitPct: null,
      askedA: null,
    },
  ],
  [
    "charge_state_ac_3phase",
    null,
    {
      stage: "charging",
      type: "AC",
      powerKW: 7,
      flowingA: 9,
      maxA: 16,
      minutesLeft: 375,
      startsAt: null,
    },
  ],
])("%s shows correctly", (name, obstacle, shown) => {
  expect(viewOf(name)).toMatchObject(shown);
  expect(currentObstacle(viewOf(name))).toBe(obstacle);
});

test("a new current's forecast is right for one phase and for three", () => {
  expect(powerAt(viewOf("vehicle_data_models_2016_ac_1phase"), 20)).toBeCloseTo(
    (243 * 20) / 1000,
  );
  expect(powerAt(viewOf("charge_state_ac_3phase"), 16)).toBeCloseTo(
    (3 * 250 * 16) / 1000,
  );
  expect(
    minutesWith(viewOf("charge_state_ac_3phase"), null, { amps: 16 }),
  ).toBeCloseTo((375 * 9) / 16);
});

test("a streamed supercharge is DC throughout, and never shows a current", () => {
  const views = chargingViewsOf(
    telemetryLog("telemetry_model3_supercharge.jsonl"),
  ).filter(({ powerKW }) => powerKW > 0);
  expect(Math.max(...views.map(({ powerKW }) => powerKW))).toBeCloseTo(239, -1);
  for (const view of views)
    expect(view).toMatchObject({ type: "DC", flowingA: null });
});

test("a polled home charge is AC throughout, with its time left", () => {
  const views = chargingViewsOf(
    teslaFiLog("teslafi_models_2016_drives_and_charge.csv"),
  );
  expect(views[0]).toMatchObject({ levelPct: 57 });
  expect(views[10].minutesLeft).toBeGreaterThan(0);
  for (const view of views) expect(view.type).toBe("AC");
});
