import fc from "fast-check";
import { expect, test } from "vitest";
import { VINS, WORK, createSimulator } from "..";
import { TestClock } from "../../testing/testClock";
import { DAY, HOUR, MINUTE } from "../clock";
import { START } from "../testing/rig";

function parkedCar() {
  const clock = new TestClock(START);
  return { clock, car: createSimulator({ clock }).car(VINS.modelY) };
}

test("a drive follows its route, arrives, parks and sleeps", async () => {
  const { clock, car } = parkedCar();
  car.drive({ to: WORK, minutes: 30, destination: "Work", traffic: true });
  await clock.advance(10 * MINUTE);
  expect(car.state).toMatchObject({
    gear: "D",
    route: { name: "Work", minutes: 20 },
  });
  await clock.advance(DAY);
  expect(car.state).toMatchObject({
    ...WORK,
    gear: "P",
    route: null,
    presence: "asleep",
  });
  expect(car.totals).toMatchObject({ drivingMinutes: 30, awakeMinutes: 45 });
});

test("a change of speed, even to a halt, keeps a drive's length in time", async () => {
  const { clock, car } = parkedCar();
  car.drive({ minutes: 30, speedKmh: 60 });
  for (const kmh of [0, 120]) {
    await clock.advance(10 * MINUTE);
    car.setSpeed(kmh);
  }
  await clock.advance(HOUR);
  expect(car.totals).toMatchObject({
    km: expect.closeTo(30),
    drivingMinutes: 30,
  });
});

test.each(["AC", "DC"] as const)(
  "the %s counter is battery side, lasts, and zeroes at plug-in",
  async (type) => {
    const { clock, car } = parkedCar();
    car.set({ batteryPct: 30, stateOfHealthPct: 90 });
    car.plugIn({ type, efficiency: 0.9 });
    await clock.advance(5 * HOUR);
    expect(car.state.chargingState).toBe("Complete");
    car.unplug();
    expect(car.state.energyAddedKWh).toBeCloseTo(0.5 * 79 * 0.9);
    expect(car.totals.wallKWh).toBeCloseTo(
      type === "AC" ? 0.5 * 79 : 0.5 * 79 * 0.9,
    );
    car.plugIn();
    expect(car.state.energyAddedKWh).toBe(0);
  },
);

test("a car lives the same day however often it is looked at", async () => {
  const live = async (looks) => {
    const { clock, car } = parkedCar();
    for (const act of [
      () => car.drive({ traffic: true }),
      () => car.plugIn(),
    ]) {
      act();
      const end = clock.now() + 12 * HOUR;
      for (const ms of looks) {
        await clock.advance(ms);
        void car.state;
      }
      await clock.advance(end - clock.now());
    }
    const { batteryPct, odometerKm, lat, lon } = car.state;
    return [batteryPct, odometerKm, lat, lon, car.totals.awakeMinutes];
  };
  const unseen = (await live([])).map((value) => expect.closeTo(value, 3));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 10 * MINUTE }), { maxLength: 30 }),
      async (looks) => {
        expect(await live(looks)).toEqual(unseen);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
