import {
  emptySnapshot,
  type Reading,
  type Snapshot,
  snapshotSchema,
} from "@companion/core/snapshot";
import { MINUTE, toIso } from "@companion/core/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { advance } from "./advance";

const NOW = Date.parse("2027-01-04T04:00:00Z");

const polled = (reading: Reading, before = emptySnapshot) =>
  advance(
    before,
    { source: "poll", reading: { presence: "online", ...reading } },
    NOW,
  );
const listed = (
  before: Snapshot,
  presence: Snapshot["presence"],
  minutes: number,
) =>
  advance(
    before,
    { source: "status", reading: { presence } },
    NOW + minutes * MINUTE,
  );

test("an absent value is unchanged and null is unknown, also within a group", () => {
  const before = polled({
    locked: true,
    cabinC: 20,
    tirePressureBar: { fl: 2.9, fr: 2.8 },
  });
  expect(
    polled({ cabinC: null, tirePressureBar: { fl: null } }, before),
  ).toMatchObject({
    locked: true,
    cabinC: null,
    tirePressureBar: { fl: null, fr: 2.8 },
  });
});

test("a charge outlasts a dropout without its power, and does not outlast sleep", () => {
  const charging = polled({
    chargePhase: "charging",
    chargePowerKW: 11,
    batteryPct: 50,
  });
  expect(charging).toMatchObject({ state: "charging", powerKW: 11 });
  const silent = listed(charging, "offline", 1);
  expect(listed(silent, "offline", 30)).toMatchObject({
    chargeState: "charging",
    powerKW: null,
    at: toIso(NOW),
  });
  expect(listed(silent, "offline", 31).chargeState).toBeNull();
  expect(listed(silent, "asleep", 2)).toMatchObject({
    chargeState: null,
    batteryPct: 50,
    presenceSince: toIso(NOW + MINUTE),
  });
});

test("whatever the stamps, a snapshot stays valid and its time runs neither backwards nor ahead", () => {
  const reports = fc.record({
    source: fc.constantFrom("poll", "stream", "status", "command"),
    stampedAt: fc.option(
      fc.integer({ min: NOW - 10 * MINUTE, max: NOW + 30 * MINUTE }),
    ),
    reading: fc.record({
      presence: fc.constantFrom("online", "asleep", "offline"),
      speedKmh: fc.nat(200),
    }),
  });
  fc.assert(
    fc.property(fc.array(reports), (all) => {
      let before = polled({});
      for (const [index, report] of all.entries()) {
        const now = NOW + index * MINUTE;
        const after = snapshotSchema.parse(advance(before, report, now));
        expect(after.at! >= before.at! && after.at! <= toIso(now)).toBe(true);
        if (after.presence !== "online") expect(after.speedKmh).toBeNull();
        before = after;
      }
    }),
  );
});
