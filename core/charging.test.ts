import { expect, test } from "vitest";
import {
  chargeViewOf,
  currentObstacle,
  minutesWith,
  powerAt,
  rangeAt,
} from "./charging";
import { mergeReading } from "./mergeReading";
import { emptySnapshot } from "./snapshot";

const NOW = Date.parse("2027-01-04T18:00Z");
const atHome = {
  presence: "online",
  chargePhase: "charging",
  fastCharger: false,
  batteryPct: 50,
  rangeKm: 250,
  chargeLimitPct: 80,
  chargePowerKW: 11,
  chargerVoltageV: 230,
  chargeCurrentA: 16,
  chargeCurrentRequestA: 16,
  maxCurrentA: 16,
  minutesToFull: 120,
} as const;
const viewOf = (change = {}) =>
  chargeViewOf(mergeReading(emptySnapshot, { ...atHome, ...change }), NOW);

test("a car waits for a schedule only while plugged in, and until that time", () => {
  const tonight = "2027-01-04T23:00:00.000Z";
  expect(
    viewOf({ chargePhase: "stopped", scheduledChargeAt: tonight }),
  ).toMatchObject({ stage: "scheduled", startsAt: tonight, minutesLeft: null });
  expect(
    viewOf({
      chargePhase: "stopped",
      scheduledChargeAt: "2027-01-04T17:00:00.000Z",
    }).stage,
  ).toBe("stopped");
  expect(
    viewOf({ chargePhase: "disconnected", scheduledChargeAt: tonight }),
  ).toMatchObject({ stage: "disconnected", type: null, powerKW: null });
});

test("a charging car that has dropped out gives no forecast", () => {
  const view = viewOf({ presence: "offline" });
  expect([
    view.flowing,
    powerAt(view, 8),
    minutesWith(view, 78, { limitPct: 90 }),
  ]).toEqual([false, null, null]);
});

test("range and time scale from the car's own figures", () => {
  expect(rangeAt(viewOf(), 90)).toBe(450);
  expect(rangeAt(viewOf({ batteryPct: 2 }), 90)).toBeNull();
  expect(
    [80, 95, 50].map((limitPct) => minutesWith(viewOf(), 78, { limitPct })),
  ).toEqual([120, 180, null]);
  expect(minutesWith(viewOf(), 78, { amps: 8 })).toBe(240);
});

test("near the limit, where the car's minutes say little, the battery's size is used", () => {
  const view = viewOf({ batteryPct: 79, minutesToFull: 10 });
  expect(minutesWith(view, 78, { limitPct: 100 })).toBeCloseTo(97, 0);
  expect(minutesWith(view, null, { limitPct: 100 })).toBeNull();
});

test("three phases reported as two show 6 kW, and twice the current gives 11", () => {
  const view = viewOf({
    chargePowerKW: 6,
    chargeCurrentA: 8,
    chargeCurrentRequestA: 8,
  });
  expect(powerAt(view, 8)).toBe(6);
  expect(powerAt(view, 16)).toBeCloseTo(11.04);
});

test("asking for more promises nothing while the supply holds the current back", () => {
  const view = viewOf({
    chargePowerKW: 7,
    chargeCurrentA: 10,
    chargeCurrentRequestA: 13,
  });
  expect([powerAt(view, 16), minutesWith(view, 78, { amps: 16 })]).toEqual([
    7, 120,
  ]);
  expect(powerAt(view, 5)).toBeCloseTo(3.45);
});

test.each([
  [{}, null],
  [{ fastCharger: true }, "fastCharger"],
  [{ fastCharger: true, chargePhase: "disconnected" }, null],
  [{ maxCurrentA: null }, "unknown"],
  [{ maxCurrentA: 4 }, "weakCharger"],
])("the current with %j has the obstacle %s", (change, obstacle) => {
  expect(currentObstacle(viewOf(change))).toBe(obstacle);
});
