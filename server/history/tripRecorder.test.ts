import { MINUTE } from "@companion/core/time";
import { KM_PER_MILE } from "@companion/core/units";
import fc from "fast-check";
import { expect, test } from "vitest";
import { startRecording, total } from "../../testing/recording";

/** On a road that runs due north. */
const at = (odometerKm: number, gear?: "P" | "D" | null) => ({
  odometerKm,
  lat: odometerKm / 111.2,
  lon: 50,
  gear,
});

test("a drive has the odometer's distance, its path and its times", () => {
  const { trips } = startRecording()
    .see(0, at(100, "P"))
    .see(10, at(100, "D"))
    .see(1, at(101, "D"))
    .see(1, at(102, "P"));
  expect(trips).toMatchObject([
    { distanceKm: 2, startAt: 10 * MINUTE, endAt: 12 * MINUTE, seen: "all" },
  ]);
  expect(trips[0]!.path.map(({ unseen }) => unseen)).toEqual([
    false,
    false,
    false,
  ]);
});

test("parked at 100 miles, seen driving at 103, parked at 110: 10 miles, with the unseen part marked", () => {
  const story = startRecording()
    .see(0, at(100 * KM_PER_MILE, "P"))
    .see(600, at(103 * KM_PER_MILE, "D"));
  for (let miles = 104; miles <= 110; miles++)
    story.see(1, at(miles * KM_PER_MILE, miles < 110 ? "D" : "P"));
  const [trip, ...others] = story.trips;
  expect(others).toEqual([]);
  expect(trip).toMatchObject({ distanceKm: 16.093, seen: "part" });
  expect(trip!.startAt).toBeGreaterThan(590 * MINUTE);
  expect(trip!.path.flatMap(({ unseen }, i) => (unseen ? i : []))).toEqual([1]);
});

test("a drive that was never seen still counts", () => {
  const { trips } = startRecording()
    .see(0, { ...at(100, "P"), batteryPct: 80 })
    .see(300, { ...at(150, "P"), batteryPct: 68 });
  expect(trips).toMatchObject([{ distanceKm: 50, energyKWh: 9, seen: "none" }]);
});

test("an unseen drive with a charge in it has no energy figure", () => {
  const { trips } = startRecording()
    .see(0, { ...at(100, "P"), batteryPct: 40 })
    .see(300, { ...at(150, "P"), batteryPct: 80 });
  expect(trips).toMatchObject([{ distanceKm: 50, energyKWh: null }]);
});

test("a short polled drive takes its energy from the range, not the whole percent", () => {
  const { trips } = startRecording()
    .see(0, { ...at(100, "D"), batteryPct: 80, rangeKm: 400 })
    .see(2, { ...at(102, "P"), batteryPct: 80, rangeKm: 398 });
  expect(trips[0]!.energyKWh).toBe(0.3);
});

test("a long way without coverage is one trip", () => {
  const { trips } = startRecording()
    .see(0, at(100, "D"))
    .see(1, at(101, "D"))
    .see(40, at(160, "D"))
    .see(1, at(161, "P"));
  expect(trips).toMatchObject([{ distanceKm: 61, seen: "part" }]);
});

test("a night in a garage without coverage parts two trips", () => {
  const story = startRecording()
    .see(0, at(100, "D"))
    .see(2, at(102, "D"))
    .wait(20);
  expect(story.trips).toMatchObject([{ distanceKm: 2, endAt: 2 * MINUTE }]);
  story.see(600, at(103, "D")).see(2, at(105, "P"));
  expect(story.trips).toMatchObject([{ distanceKm: 2 }, { distanceKm: 3 }]);
});

test("shunting is no trip, and counts towards the next", () => {
  const story = startRecording().see(0, at(100, "D")).see(1, at(100.05, "P"));
  expect(story.trips).toEqual([]);
  story.see(60, at(100.05, "D")).see(1, at(101, "P"));
  expect(story.trips).toMatchObject([{ distanceKm: 1 }]);
});

test("a streamed odometer that comes hours late corrects the trip", () => {
  const { trips } = startRecording("stream")
    .see(0, at(100, "D"))
    .see(1, at(101))
    .see(0.5, { ...at(101.6, "P"), odometerKm: undefined })
    .see(180, { odometerKm: 101.6 });
  expect(trips).toMatchObject([{ distanceKm: 1.6, endAt: 1.5 * MINUTE }]);
});

test.each([null, "P"] as const)(
  "a stream whose gear stays %s gives one trip",
  (gear) => {
    const story = startRecording("stream").see(0, at(100, gear));
    for (let step = 1; step <= 20; step++) story.see(0.25, at(100 + step / 4));
    expect(story.wait(30).trips).toMatchObject([{ distanceKm: 5 }]);
  },
);

test("an odometer that starts a new count makes no trip", () => {
  const { trips } = startRecording()
    .see(0, at(24_000, "P"))
    .see(5, at(100, "P"))
    .see(5, at(100, "D"))
    .see(1, at(101, "P"));
  expect(trips).toMatchObject([{ distanceKm: 1 }]);
});

test("however readings come and go, each kilometre is in one trip, and trips never overlap", () => {
  const step = fc.record({
    minutes: fc.constantFrom(0, 0.1, 1, 4, 20, 600),
    km: fc.constantFrom(0, 0, 0.04, 0.5, 3, 40),
    gear: fc.constantFrom("P" as const, "D" as const, null),
    hasOdometer: fc.constantFrom(true, true, true, false),
    source: fc.constantFrom("poll" as const, "stream" as const),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: "max" }), (steps) => {
      const story = startRecording().see(0, at(100, "P"));
      let odometer = 100;
      for (const { minutes, km, gear, hasOdometer, source } of steps) {
        odometer += km;
        const unknown = hasOdometer ? {} : { odometerKm: null };
        story.see(minutes, { ...at(odometer, gear), ...unknown }, source);
      }
      const { trips } = story.see(1, at(odometer, "P")).wait(60);
      expect(
        Math.abs(odometer - 100 - total(trips, "distanceKm")),
      ).toBeLessThan(0.101);
      const times = trips.flatMap(({ startAt, endAt }) => [startAt, endAt]);
      expect(times).toEqual(times.toSorted((a, b) => a - b));
    }),
    { numRuns: 400 },
  );
});
