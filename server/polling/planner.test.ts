import { mergeReading } from "@companion/core/mergeReading";
import { emptySnapshot, type Reading } from "@companion/core/snapshot";
import { MINUTE, SECOND, toIso } from "@companion/core/time";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { planPolls, type Situation } from "./planner";

const NOW = Date.parse("2027-01-04T04:00:00Z");

/** The plan for a car that has just been read, with its times as waits. */
function plan(reading: Reading, more: Partial<Situation> = {}) {
  const { checkAt, readAt, ...words } = planPolls({
    snapshot: mergeReading(emptySnapshot, {
      presence: "online",
      gear: "P",
      ...reading,
    }),
    checkedAt: NOW,
    readAt: NOW,
    watchedSince: null,
    stirredAt: -Infinity,
    stream: "none",
    readOwedAt: Infinity,
    needs: [],
    pace: "full",
    asleepCheckMs: 15 * MINUTE,
    ...more,
  });
  return { check: checkAt - NOW, read: readAt - NOW, ...words };
}

const driving = { gear: "D", speedKmh: 100 } as const;
const charging = { chargePhase: "charging" } as const;

describe("a polled car", () => {
  test.each<[string, Reading, Partial<Situation>, number]>([
    ["driving", driving, {}, 58],
    [
      "driving, watched for an hour",
      driving,
      { watchedSince: NOW - 60 * MINUTE },
      14,
    ],
    ["fast, with a speed alert", driving, { needs: ["speed"] }, 30],
    [
      "in town, with a speed alert",
      { gear: "D", speedKmh: 40 },
      { needs: ["speed"] },
      58,
    ],
    ["charging", charging, {}, 298],
    ["a minute from full", { ...charging, minutesToFull: 1 }, {}, 120],
    ["on Sentry", { sentryOn: true }, {}, 600],
    [
      "on Sentry, with its alert",
      { sentryOn: true },
      { needs: ["sentry"] },
      58,
    ],
    ["with someone inside", { userPresent: true }, {}, 58],
    ["camping", { userPresent: true, keeperMode: "camp" }, {}, 300],
    ["just opened in the app", {}, { watchedSince: NOW }, 14],
    ["just parked", {}, { stirredAt: NOW }, 58],
  ])("%s", (_, reading, more, seconds) => {
    expect(plan(reading, more)).toMatchObject({
      read: seconds * SECOND,
      feed: "polling",
    });
  });

  test("rests for 20 minutes when idle, even with the app left open", () => {
    const resting = { read: 20 * MINUTE, check: 2 * MINUTE, feed: "resting" };
    expect(plan({})).toMatchObject(resting);
    expect(plan({}, { watchedSince: NOW - 3 * MINUTE })).toMatchObject(resting);
  });

  test("a dropout mid-drive or mid-charge is not sleep", () => {
    expect(plan({ presence: "offline" }).check).toBe(15 * MINUTE);
    expect(plan({ ...driving, presence: "offline" }).check).toBe(30 * SECOND);
    expect(plan({ ...charging, presence: "offline" }).check).toBe(30 * SECOND);
  });

  test("is looked at just after its own charge schedule is due", () => {
    const scheduledChargeAt = toIso(NOW + 4 * MINUTE);
    expect(plan({ scheduledChargeAt, presence: "asleep" }).check).toBe(
      5 * MINUTE,
    );
    expect(plan({ scheduledChargeAt }).read).toBe(5 * MINUTE);
    expect(plan({ scheduledChargeAt: toIso(NOW - 2 * MINUTE) }).read).toBe(
      20 * MINUTE,
    );
  });

  test("Sentry is given up first, and the app is told", () => {
    const careful = { pace: "careful", needs: ["sentry"] } as const;
    expect(plan({ sentryOn: true }, careful)).toMatchObject({
      read: 20 * MINUTE,
      budgetDelayed: true,
    });
    expect(plan(driving, careful)).toMatchObject({
      read: 58 * SECOND,
      budgetDelayed: false,
    });
  });

  test("a budget that runs down slows a charge's reads last", () => {
    expect(plan(driving, { pace: "slowed" })).toMatchObject({
      read: 174 * SECOND,
      budgetDelayed: true,
    });
    expect(plan(charging, { pace: "slowed" }).read).toBe(298 * SECOND);
    expect(plan(driving, { pace: "sparing" }).read).toBe(20 * MINUTE);
    expect(plan(charging, { pace: "sparing" }).read).toBe(9 * MINUTE);
    expect(plan(charging, { pace: "spent" }).read).toBe(Infinity);
  });
});

describe("a streaming car", () => {
  const unread = { stream: "live", readAt: NOW - 60 * MINUTE } as const;

  test("is not read, and the budget does not delay it", () => {
    expect(plan(driving, { ...unread, pace: "sparing" })).toMatchObject({
      read: Infinity,
      feed: "streaming",
      budgetDelayed: false,
    });
  });

  test("is read for a watcher only while it stays awake anyway", () => {
    expect(
      plan({ climateOn: true }, { ...unread, watchedSince: NOW }).read,
    ).toBe(0);
    expect(plan({}, { ...unread, watchedSince: NOW }).read).toBe(Infinity);
  });
});

test("whatever the situation, the limits hold", () => {
  const ago = fc.integer({ min: 0, max: 60 * MINUTE }).map((ms) => NOW - ms);
  const readings = fc.record({
    presence: fc.constantFrom("online", "asleep", "offline"),
    gear: fc.constantFrom("P", "D", null),
    chargePhase: fc.constantFrom("charging", "complete", null),
    minutesToFull: fc.option(fc.nat(600)),
    sentryOn: fc.boolean(),
    climateOn: fc.boolean(),
  });
  const situations = fc.record({
    watchedSince: fc.option(ago),
    stirredAt: ago,
    stream: fc.constantFrom("none", "expected"),
    needs: fc.subarray(["speed", "sentry"] as ("speed" | "sentry")[]),
    pace: fc.constantFrom("full", "careful", "slowed", "sparing"),
  });
  fc.assert(
    fc.property(readings, situations, (reading, more) => {
      const { check, read } = plan(reading, more);
      expect(check).toBeLessThanOrEqual(15 * MINUTE);
      if (reading.presence !== "online")
        return void expect(read).toBe(Infinity);
      expect(read).toBeGreaterThanOrEqual(14 * SECOND);
      expect(read).toBeLessThanOrEqual(20 * MINUTE);
      if (reading.chargePhase === "charging")
        expect(read).toBeLessThan((more.pace === "sparing" ? 10 : 5) * MINUTE);
    }),
    { numRuns: 1000 },
  );
});
