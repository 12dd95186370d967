import { DAY, MINUTE } from "@companion/core/time";
import { expect, test } from "vitest";
import { carWithPast } from "../../testing/storedHistory";
import { testWorld } from "../../testing/testWorld";

async function setUp() {
  const world = await testWorld();
  const { user, path, addSessions } = await carWithPast(world);
  await user.patch(path, { nominalCapacityKWh: 80 });
  let startAt = world.clock.now() - 100 * DAY;
  return {
    user,
    path,
    health: () => user.get(`${path}/health`),
    /** One charge of 50 points a day, for each capacity given. */
    measure: (capacities: number[], type: "AC" | "DC" = "AC") =>
      addSessions(
        capacities.map((kWh) => ({
          startAt: (startAt += DAY),
          energyAddedKWh: (kWh * 0.5) / 0.92,
          type,
        })),
      ),
  };
}

test("the estimate needs 3 sessions, and its confidence rises at 5 and 15", async () => {
  const { health, measure } = await setUp();
  let held = 0;
  for (const [sessionsUsed, sohPct, confidence] of [
    [0, null, "low"],
    [2, null, "low"],
    [3, 90, "low"],
    [4, 90, "low"],
    [5, 90, "medium"],
    [14, 90, "medium"],
    [15, 90, "high"],
  ] as const) {
    await measure(Array(sessionsUsed - held).fill(72));
    held = sessionsUsed;
    expect(await health()).toMatchObject({ sessionsUsed, sohPct, confidence });
  }
});

test("it is the median of the last 20 eligible sessions, and the trend ends with it", async () => {
  const { health, measure } = await setUp();
  await measure(Array(25).fill(80));
  await measure([10, ...Array(9).fill(70), ...Array(10).fill(74)]);
  await measure([40, 40, 40], "DC");

  const { trend, ...estimate } = await health();
  expect(estimate).toMatchObject({
    sessionsUsed: 20,
    capacityKWh: 72,
    sohPct: 90,
    degradationPct: 10,
  });
  expect(trend[0].sohPct).toBe(100);
  expect(trend.at(-1)).toEqual({ at: estimate.at, sohPct: 90 });
});

test("a corrected nominal capacity corrects the past, and degradation is never negative", async () => {
  const { user, path, health, measure } = await setUp();
  await measure([77, 77, 77]);
  await user.patch(path, { nominalCapacityKWh: 70 });
  expect(await health()).toMatchObject({
    sohPct: 110,
    degradationPct: 0,
    nominalCapacitySource: "owner",
    trend: [{ sohPct: 110 }],
  });
});

test.each([
  ["polled", 100, 0.88],
  ["polled", 92, 0.92],
  ["polled", 85, 0.96],
  ["streamed", 100, 0.96],
  ["streamed", 92, 0.92],
  ["streamed", 85, 0.88],
])(
  "%s, a battery at %d per cent on a charger of efficiency %d is measured within 2 points",
  async (feed, stateOfHealthPct, efficiency) => {
    const streaming = feed === "streamed";
    const world = await testWorld({ streaming });
    const { user, car, path } = await world.ownerOf({
      model: "modelY",
      state: { stateOfHealthPct, outsideC: 22, batteryPct: 44.8 },
    });
    async function pass(ms: number) {
      if (!streaming) await world.services.polling.readNow(car.vin);
      await world.advance(ms);
    }
    await pass(MINUTE);
    car.plugIn({ maxAmps: 32, efficiency });
    car.set({ chargeAmps: 32 });
    await pass(90 * MINUTE);
    car.unplug();
    await pass(5 * MINUTE);

    const { measurements } = await user.get(`${path}/health`);
    expect(measurements).toHaveLength(1);
    const measuredPct =
      (measurements[0].capacityKWh / car.state.capacityKWh) * 100;
    expect(Math.abs(measuredPct - stateOfHealthPct)).toBeLessThanOrEqual(2);
  },
);
