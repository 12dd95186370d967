import { AC_EFFICIENCY } from "@companion/core/chargeSession";
import type { Reading } from "@companion/core/snapshot";
import fc from "fast-check";
import { expect, test } from "vitest";
import { startRecording, total } from "../../testing/recording";

/** A car of 75 kWh on AC, at 20 °C. */
const car = (
  chargePhase: Reading["chargePhase"],
  chargeCounterKWh: number | null,
  batteryPct: number,
): Reading => ({
  chargePhase,
  chargeCounterKWh,
  batteryPct,
  fastCharger: false,
  outsideC: 20,
  odometerKm: 100,
  gear: "P",
});

const intoBattery = ({ sessions }) =>
  total(sessions, "energyAddedKWh") * AC_EFFICIENCY;

/** Charges from 30 %, 3 kWh between readings. */
function chargeTo(story, kWh: number, from = 0) {
  for (let counter = from; counter < kWh; counter += 3)
    story.see(5, car("charging", counter, 30 + counter / 0.75));
  return story.see(5, car("complete", kWh, 30 + kWh / 0.75));
}

test("an AC session's energy is from the wall, a DC session's is the counter's", () => {
  expect(chargeTo(startRecording(), 30).sessions).toMatchObject([
    {
      type: "AC",
      startPct: 30,
      endPct: 70,
      energyAddedKWh: 32.609,
      avgOutsideC: 20,
      rejectReason: null,
    },
  ]);
  const { sessions } = startRecording()
    .see(0, { ...car("charging", 0, 30), fastCharger: true })
    .see(9, car("disconnected", 30, 70));
  expect(sessions).toMatchObject([
    { type: "DC", energyAddedKWh: 30, rejectReason: "not AC" },
  ]);
});

test.each([
  [2, 1],
  [120, 2],
])(
  "0 to 10 kWh, a pause of %i minutes, 10 to 25: 25 kWh in all",
  (pause, count) => {
    const story = startRecording()
      .see(0, car("charging", 0, 30))
      .see(5, car("stopped", 10, 43))
      .see(pause, car("charging", 11, 45))
      .see(5, car("complete", 25, 63));
    expect(story.sessions).toHaveLength(count);
    expect(intoBattery(story)).toBeCloseTo(25);
  },
);

test.each([
  ["the car's first reading", null],
  ["seen before", 12],
  ["new to us", 0],
])("a left-over 12 (%s), then 0, 1, 5: 5 kWh", (_, before) => {
  const story = startRecording().see(0, car("disconnected", before, 30));
  for (const counter of [12, 0, 1, 5])
    story.see(1, car("charging", counter, counter === 5 ? 37 : 30));
  story.see(1, car("complete", 5, 37));
  expect(story.sessions).toMatchObject([{ startPct: 30, endPct: 37 }]);
  expect(intoBattery(story)).toBeCloseTo(5);
});

test.each([
  ["reads 0 for a moment", [0, 10, 0, 12], 12],
  ["reads 0 at the end", [0, 10, 0], 10],
  ["starts again", [0, 10, 1, 5], 15],
])("a counter that %s", (_, counters, kWh) => {
  const story = startRecording();
  for (const counter of counters) story.see(1, car("charging", counter, 50));
  story.see(1, car("disconnected", counters.at(-1)!, 50));
  expect(intoBattery(story)).toBeCloseTo(kWh);
});

test("a level that rises while the counter stays at 0 is rejected, with the reason", () => {
  const story = startRecording();
  for (let pct = 30; pct <= 70; pct += 5) story.see(5, car("charging", 0, pct));
  expect(story.see(5, car("complete", 0, 70)).sessions).toMatchObject([
    { energyAddedKWh: null, rejectReason: "energy not reported" },
  ]);
});

test("a charge that is seen late counts whole, and the wait for it is no gap", () => {
  const story = startRecording()
    .see(0, { ...car("disconnected", 33, 45), odometerKm: 40 })
    .wait(300);
  expect(chargeTo(story, 30, 6).sessions).toMatchObject([
    { startPct: 30, endPct: 70, maxGapMinutes: 5, rejectReason: null },
  ]);
  expect(intoBattery(story)).toBeCloseTo(30);
});

test("a gap between its own readings rejects a session; one after its end does not", () => {
  const start = () => startRecording().see(0, car("charging", 0, 30));
  expect(start().see(11, car("complete", 30, 70)).sessions).toMatchObject([
    { rejectReason: "gap in readings" },
  ]);
  const { sessions } = start()
    .see(10, car("charging", 30, 70))
    .see(300, car("complete", 29.9, 70));
  expect(sessions).toMatchObject([{ maxGapMinutes: 10, rejectReason: null }]);
});

test("a charge that was never seen counts, but not for health", () => {
  const story = startRecording()
    .see(0, car("stopped", 0, 30))
    .see(400, car("complete", 30, 70));
  expect(story.sessions).toMatchObject([
    { startPct: 30, endPct: 70, rejectReason: "gap in readings" },
  ]);
  expect(intoBattery(story)).toBeCloseTo(30);
});

test("a drifting counter, a descent and an empty plug-in are no charges", () => {
  const { sessions } = startRecording()
    .see(0, car("complete", 17.9, 60))
    .see(60, car("complete", 18.1, 61))
    .see(600, { ...car("disconnected", 17.2, 64), odometerKm: 130 })
    .see(1, { ...car("charging", 0, 64), odometerKm: 130 })
    .see(1, { ...car("disconnected", 0, 64), odometerKm: 130 });
  expect(sessions).toEqual([]);
});

test("a streamed counter that comes after the end is added", () => {
  const story = startRecording("stream")
    .see(0, car("charging", 0, 30))
    .see(5, car("charging", 9, 42))
    .see(0.4, { chargePhase: "complete" })
    .see(0.1, { chargeCounterKWh: 10 });
  expect(story.sessions).toHaveLength(1);
  expect(intoBattery(story)).toBeCloseTo(10);
});

test("a car that is found asleep has stopped charging", () => {
  const story = startRecording()
    .see(0, car("charging", 0, 30))
    .see(5, car("charging", 9, 42))
    .see(30, { presence: "asleep", chargePhase: null }, "status");
  expect(intoBattery(story)).toBeCloseTo(9);
});

test("whichever readings are missed, the sessions add up to what went in", () => {
  const step = fc.record({
    minutes: fc.constantFrom(1, 5, 30),
    kWh: fc.constantFrom(0, 1.5, 3),
    seen: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(step, { maxLength: 15, size: "max" }),
      fc.constantFrom("poll" as const, "stream" as const),
      (steps, source) => {
        const story = startRecording(source).see(0, car("stopped", 0, 30));
        let counter = 0;
        const now = (phase) => car(phase, counter, 30 + counter / 0.75);
        for (const { minutes, kWh, seen } of steps) {
          counter += kWh;
          if (seen) story.see(minutes, now(kWh ? "charging" : "stopped"));
          else story.wait(minutes);
        }
        story.see(1, now("disconnected"));
        expect(intoBattery(story)).toBeCloseTo(counter, 1);
        const times = story.sessions.flatMap((one) => [one.startAt, one.endAt]);
        expect(times).toEqual(times.toSorted((a, b) => a - b));
      },
    ),
    { numRuns: 400 },
  );
});
