import { DAY } from "@companion/core/time";
import { expect, test } from "vitest";
import { carWithPast } from "../../testing/storedHistory";
import { testWorld } from "../../testing/testWorld";

const prices = {
  electricityPerKWh: 0.3,
  petrolPerLitre: 3,
  petrolL100km: 8,
  currency: "AED",
};

/** 500 km and 100 kWh in the last 30 days, and more before. */
async function setUp() {
  const world = await testWorld();
  const { user, path, addTrips, addSessions } = await carWithPast(world);
  const ago = (days: number) => world.clock.now() - days * DAY;
  await addTrips([
    { startAt: ago(1), distanceKm: 200, energyKWh: 30 },
    { startAt: ago(20), distanceKm: 300, energyKWh: null },
    { startAt: ago(40), distanceKm: 70 },
  ]);
  const [sessionId] = await addSessions([
    { startAt: ago(5), energyAddedKWh: 40 },
    { startAt: ago(21), energyAddedKWh: 60 },
    { startAt: ago(22), energyAddedKWh: null },
    { startAt: ago(41), energyAddedKWh: 10 },
  ]);
  return {
    user,
    priceSession: (costPerKWh: number | null) =>
      user.patch(`${path}/sessions/${sessionId}`, { costPerKWh }),
    totals: (period = "30d") => user.get(`${path}/analytics?period=${period}`),
  };
}

test("savings are unknown without prices, and follow the formula with them", async () => {
  const { user, totals } = await setUp();
  expect(await totals()).toMatchObject({
    distanceKm: 500,
    energyKWh: 100,
    whPerKm: 150,
    unmeteredSessions: 1,
    electricCost: null,
    savings: null,
  });
  await user.put("/prices", prices);
  expect(await totals()).toMatchObject({
    petrolCost: 120,
    electricCost: 30,
    savings: 90,
  });
  await user.delete("/prices");
  expect(await totals()).toMatchObject({ savings: null, currency: null });
});

test("a session's own price counts, be it nothing or enough to make savings negative", async () => {
  const { user, totals, priceSession } = await setUp();
  await user.put("/prices", prices);
  for (const [price, savings] of [
    [5, -98],
    [0, 102],
    [null, 90],
  ]) {
    await priceSession(price);
    expect(await totals()).toMatchObject({ savings });
  }
});

test("three decimals are kept, and a bad price is named and changes nothing", async () => {
  const { user, totals } = await setUp();
  await user.put("/prices", prices);
  await user.put("/prices", {
    ...prices,
    electricityPerKWh: 0.00207,
    currency: " kwd ",
  });
  const refusal = await user.request("PUT", "/prices", {
    ...prices,
    petrolPerLitre: -1,
  });
  expect(refusal.status).toBe(400);
  expect(JSON.stringify(refusal.body)).toContain("petrolPerLitre");
  expect(await totals()).toMatchObject({
    electricCost: 0.207,
    currency: "KWD",
  });
});

test("each period has its own total, and its chart adds up to it", async () => {
  const { totals } = await setUp();
  for (const [period, distanceKm, energyKWh, steps] of [
    ["7d", 200, 40, 7],
    ["month", 200, 0, 4],
    ["30d", 500, 100, 30],
    ["3m", 570, 110, 14],
  ] as const) {
    const { series, ...whole } = await totals(period);
    expect(whole).toMatchObject({ distanceKm, energyKWh });
    expect(series).toHaveLength(steps);
    expect(
      series.reduce((km: number, step: any) => km + step.distanceKm, 0),
    ).toBe(distanceKm);
  }
});

test("in London, trips at 00:30 on 1 October and 23:30 on 31 October both count in October", async () => {
  const world = await testWorld();
  const { user, path, addTrips } = await carWithPast(world, {
    timeZone: "Europe/London",
  });
  await addTrips([
    { startAt: Date.parse("2026-09-30T23:30+01:00"), distanceKm: 1 },
    { startAt: Date.parse("2026-10-01T00:30+01:00"), distanceKm: 10 },
    { startAt: Date.parse("2026-10-31T23:30Z"), distanceKm: 100 },
    { startAt: Date.parse("2026-11-01T00:30Z"), distanceKm: 1000 },
    { startAt: Date.parse("2027-01-02T12:00Z") },
  ]);
  const report = (month: string) =>
    user.request("GET", `${path}/analytics/report?month=${month}`);
  expect((await report("2026-10")).body).toMatchObject({
    trips: 2,
    distanceKm: 110,
  });
  expect((await report("2026-12")).status).toBe(404);
  expect((await report("2027-01")).status).toBe(409);

  const months = `${path}/analytics/months?limit=2`;
  const { items, next } = await user.get(months);
  expect(items).toEqual([{ month: "2026-11" }, { month: "2026-10" }]);
  expect(await user.get(`${months}&cursor=${next}`)).toEqual({
    items: [{ month: "2026-09" }],
    next: null,
  });
});
