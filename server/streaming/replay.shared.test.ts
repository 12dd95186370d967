import type { Snapshot } from "@companion/core/snapshot";
import { SECOND, toIso } from "@companion/core/time";
import { KM_PER_MILE } from "@companion/core/units";
import { expect, test } from "vitest";
import { followedCar } from "../../testing/reads";
import {
  replay,
  telemetryBatches,
  teslaFiLog,
} from "../../testing/recordedLogs";

const miles = (distance: number) => expect.closeTo(distance * KM_PER_MILE, 1);

/** Each value once for as long as it lasts. */
function runsOf<Key extends keyof Snapshot>(snapshots: Snapshot[], key: Key) {
  return snapshots
    .map((snapshot) => snapshot[key])
    .filter((value, index, all) => value !== all[index - 1]);
}

/** Sends a recorded log through the broker at its own pace, and gives the snapshot after each batch. */
async function stream(name: string) {
  // The simulated car stays online, and silent; with no budget it is never read.
  const { world, vin } = await followedCar(
    { streaming: true, settings: { MONTHLY_BUDGET_USD: "0" } },
    { state: { sentryMode: true } },
  );
  const publish = (topic: string, value: unknown) =>
    world.sim.publish!(`telemetry/${vin}/${topic}`, JSON.stringify(value));
  publish("connectivity", {
    ConnectionId: "1",
    Status: "CONNECTED",
    CreatedAt: toIso(world.clock.now()),
  });
  const batches = telemetryBatches(name);
  const snapshots: Snapshot[] = [];
  for (const [index, { at, signals }] of batches.entries()) {
    for (const [field, value] of Object.entries(signals))
      publish(`v/${field}`, value);
    await world.advance((batches[index + 1]?.at ?? at + SECOND) - at);
    snapshots.push(world.services.fleet.car(vin)!.snapshot);
  }
  return snapshots;
}

async function poll(log: ReturnType<typeof teslaFiLog>) {
  const { world, vin } = await followedCar({}, { asleep: true });
  const snapshots: Snapshot[] = [];
  await replay(world, vin, log, () =>
    snapshots.push(world.services.fleet.car(vin)!.snapshot),
  );
  return snapshots;
}

test("a streamed short drive", async () => {
  const snapshots = await stream("telemetry_model3_short_drive.jsonl");
  expect(runsOf(snapshots, "state")).toEqual(["online", "driving", "online"]);
  expect(runsOf(snapshots, "gear")).toEqual([null, "P", "D", "R", "P"]);
  expect(snapshots.at(-1)).toMatchObject({
    batteryPct: 83,
    batteryExactPct: 83.3,
    rangeKm: miles(175.434),
    odometerKm: miles(46_884.579),
    lat: 48.353785,
    lon: 11.786073,
    locked: false,
    doorsOpen: true,
    rearTrunkOpen: false,
    speedKmh: null,
    cabinC: null,
  });
});

test("a streamed Supercharger stop", async () => {
  const snapshots = await stream("telemetry_model3_supercharge.jsonl");
  const charging = snapshots.filter(({ state }) => state === "charging");
  expect(runsOf(snapshots, "state")).toEqual([
    "online",
    "charging",
    "online",
    "driving",
  ]);
  expect(runsOf(charging, "chargerType")).toEqual(["DC"]);
  expect(runsOf(charging, "chargeCurrentA")).toEqual([null]);
  expect(Math.max(...charging.map(({ powerKW }) => powerKW!))).toBeCloseTo(
    239,
    0,
  );
  expect(
    snapshots.find(({ batteryPct }) => batteryPct !== null)?.batteryPct,
  ).toBe(2);
  expect(snapshots.at(-1)).toMatchObject({
    batteryPct: 52,
    chargeCounterKWh: 36.26,
    chargerType: "none",
    chargePowerKW: 0,
    speedKmh: miles(6.835),
    routeDestination: "Supercharger Geiselwind, Germany",
    routeKm: miles(76.77),
    tirePressureBar: { fl: null, fr: null, rl: null, rr: null },
  });
});

test("a polled day of two drives and a charge", async () => {
  const snapshots = await poll(
    teslaFiLog("teslafi_models_2016_drives_and_charge.csv"),
  );
  expect(runsOf(snapshots, "state")).toEqual([
    "online",
    "driving",
    "online",
    "driving",
    "online",
    "charging",
    "online",
  ]);
  const charging = snapshots.filter(({ state }) => state === "charging");
  expect(charging[1]).toMatchObject({
    chargerType: "AC",
    powerKW: 9,
    batteryPct: 57,
  });
  expect(runsOf(snapshots, "lat")).toEqual([null]);
  expect(snapshots.at(-1)).toMatchObject({
    batteryPct: 70,
    chargeState: "complete",
    odometerKm: miles(13_931.333),
    locked: true,
  });
});

test.each([true, false])(
  "a polled night on which the clocks go back (mended: %s)",
  async (mendClockChange) => {
    const snapshots = await poll(
      teslaFiLog("teslafi_2019_dst_fallback.csv", { mendClockChange }),
    );
    expect(runsOf(snapshots, "state")).toEqual([
      "online",
      "asleep",
      "online",
      "asleep",
      "online",
    ]);
    const times = snapshots.flatMap(({ at }) => at ?? []);
    expect(times).toEqual(times.toSorted());
    expect(snapshots.at(-1)).toMatchObject({
      batteryPct: 87,
      chargeState: "complete",
      chargerVoltageV: null,
      odometerKm: miles(75_077.429),
    });
  },
);
