import { emptySnapshot } from "@companion/core/snapshot";
import { DAY, HOUR, MINUTE } from "@companion/core/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { decideDue, freshMemory } from "./due";

const place = { lat: 51.5, lon: -0.1 };
const schedule = {
  ...place,
  id: "night",
  days: [0, 1, 2, 3, 4, 5, 6],
  startTime: "01:30",
  targetPct: 90,
  precondition: false,
  readyBy: "07:00",
  enabled: true,
  timeZone: "Europe/London",
};
const ready = {
  ...emptySnapshot,
  ...place,
  presence: "online",
  chargePhase: "stopped",
  chargeLimitPct: 80,
} as const;

function story(schedules, from, steps) {
  let memory = freshMemory;
  return steps.flatMap(([after, change = {}, source = "poll"]) => {
    const decision = decideDue(memory, schedules, {
      after: { ...ready, ...change },
      source,
      now: Date.parse(from) + after,
    });
    memory = decision.memory;
    return decision.runs.map(
      ({ schedule, outcome }) => outcome ?? schedule.targetPct,
    );
  });
}

test.each(["2027-03-27T12:00Z", "2027-10-30T12:00Z"])(
  "it runs once on the night that the clocks change after %s",
  (from) => {
    const steps = Array.from({ length: 24 * 6 }, (_, index) => [
      index * 10 * MINUTE,
    ]);
    expect(story([schedule], from, steps)).toEqual([90]);
  },
);

test("of two that fall due together, the higher target is set", () => {
  const lower = { ...schedule, id: "other", targetPct: 60 };
  expect(
    story([lower, schedule], "2027-01-04T01:00Z", [[0], [31 * MINUTE]]),
  ).toEqual([90]);
});

test("a pause does not use up a limit set by hand, and our own limit is not taken for one", () => {
  const hand = { chargeLimitPct: 100 };
  const outcomes = story([schedule], "2027-01-04T00:31Z", [
    [0],
    [MINUTE, { ...hand, chargePhase: "charging" }],
    [2 * MINUTE, hand],
    [HOUR, hand],
    [5 * HOUR, { ...hand, chargePhase: "complete" }],
    [DAY + HOUR, hand],
    [DAY + 2 * HOUR, { chargeLimitPct: 90 }],
    [2 * DAY + HOUR, { chargeLimitPct: 90 }],
  ]);
  expect(outcomes).toEqual(["hand_set", 90, 90]);
});

test("a target is set at most once a start, and only on the word of a car that is ready", () => {
  const step = fc.record({
    minutes: fc.integer({ min: 0, max: 20 }),
    source: fc.constantFrom("poll", "stream", "timer", "status"),
    presence: fc.constantFrom("online", "online", "asleep"),
    chargePhase: fc.constantFrom("stopped", "charging", "disconnected", null),
    lat: fc.constantFrom(place.lat, place.lat, 52, null),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 4, maxLength: 12 }), (steps) => {
      let memory = freshMemory;
      let now = Date.parse("2027-01-04T01:05Z");
      let runs = 0;
      for (const { minutes, source, ...seen } of steps) {
        now += minutes * MINUTE;
        const decision = decideDue(memory, [schedule], {
          after: { ...ready, ...seen },
          source,
          now,
        });
        memory = decision.memory;
        runs += decision.runs.length;
        expect(decision.dueAt).toBeGreaterThan(now);
        if (decision.runs[0]?.outcome !== null) continue;
        expect(["poll", "stream"]).toContain(source);
        expect(seen).toEqual({
          presence: "online",
          lat: place.lat,
          chargePhase: expect.stringMatching(/stopped|charging/),
        });
      }
      expect(runs).toBeLessThanOrEqual(1);
    }),
    { seed: 5 },
  );
});
