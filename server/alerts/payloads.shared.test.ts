import { readdirSync, readFileSync } from "node:fs";
import { MINUTE } from "@companion/core/time";
import { expect, test } from "vitest";
import { AlertRig } from "../../testing/alertRig";
import { telemetryLog, teslaFiLog } from "../../testing/recordedLogs";
import { sharedFile } from "../../testing/shared";
import { decodeVehicleData } from "../tesla/vehicleData";

const replies = readdirSync(sharedFile("payloads")).filter((file) =>
  file.startsWith("vehicle_data_"),
);
const typesOf = (rig) => rig.alerts.map(({ type }) => type);

function readingOf(file) {
  const text = readFileSync(sharedFile(`payloads/${file}`), "utf8");
  return decodeVehicleData(JSON.parse(text).response).reading;
}

test("there are replies to test", () => {
  expect(replies.length).toBeGreaterThan(5);
});

test.each(replies)("%s, read for an hour, raises no false alert", (file) => {
  const reading = readingOf(file);
  const rig = new AlertRig(reading);
  rig.answer = () => reading;
  for (let read = 0; read < 12; read++) rig.wait(5).poll(reading);
  // This one car really is parked, empty and unlocked.
  const leftOpen = file.includes("stopped_route_set");
  expect(typesOf(rig)).toEqual(leftOpen ? ["unlocked"] : []);
});

test("a zero-filled reply between two good ones raises nothing", () => {
  const good = readingOf("vehicle_data_model3_complete_no_location.json");
  const zeros = readingOf("vehicle_data_modelx_zero_filled.json");
  const rig = new AlertRig(good).wait(5).poll(zeros).wait(60).poll(good);
  expect(rig.wait(60).alerts).toEqual([]);
});

test.each([
  ["telemetry_model3_short_drive.jsonl", telemetryLog, []],
  ["telemetry_model3_supercharge.jsonl", telemetryLog, []],
  ["teslafi_models_2016_drives_and_charge.csv", teslaFiLog, ["chargeComplete"]],
  ["teslafi_2019_dst_fallback.csv", teslaFiLog, []],
])("%s raises only what really happened", (file, read, expected) => {
  const log = read(file);
  const rig = new AlertRig(null);
  const offset = rig.now - log[0].at;
  for (const { at, source, reading } of log) {
    rig.wait(Math.max(0, at + offset - rig.now) / MINUTE);
    rig.report({ source, reading: { presence: "online", ...reading } });
  }
  expect(typesOf(rig)).toEqual(expected);
});
