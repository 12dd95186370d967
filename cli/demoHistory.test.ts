import { DAY, HOUR, MINUTE } from "@companion/core/time";
import { expect, test } from "vitest";
import { readConfig } from "../server/config";
import { VINS } from "../simulator";
import { testWorld } from "../testing/testWorld";
import { backdateDemoLinks, prepareDemoHistory } from "./demoHistory";

test("the demo's owner links, sees four months, and the car carries on from them", async () => {
  const world = await testWorld();
  const car = world.sim.car(VINS.modelY);
  const newOdometerKm = car.state.odometerKm;
  async function startDemo() {
    await world.stopServer();
    await prepareDemoHistory(readConfig(world.settings), world.sim);
    await world.startServer();
    backdateDemoLinks(world.services);
  }
  await startDemo();

  const user = await world.signIn("owner");
  expect(await user.get("/vehicles")).toEqual([]);
  await world.link(user, { account: "owner" });
  await world.advance(MINUTE);
  const path = await user.carPath(VINS.modelY);
  async function trips() {
    const page = `${path}/trips?paths=false&limit=200`;
    const { items, next } = await user.get(page);
    return [...items, ...(await user.get(`${page}&cursor=${next}`)).items];
  }

  const past = await trips();
  const age = (trip) => world.clock.now() - Date.parse(trip.start);
  expect(past).toHaveLength(240);
  expect(age(past.at(-1))).toBeGreaterThan(119 * DAY);
  expect(age(past[0])).toBeGreaterThan(HOUR);
  expect(past.reduce((sum, trip) => sum + trip.distanceKm, 0)).toBeCloseTo(
    car.state.odometerKm - newOdometerKm,
    0,
  );
  const { items } = await user.get(`${path}/sessions?limit=200`);
  const reasons = items.map(({ rejectReason }) => rejectReason);
  expect(reasons.filter((reason) => !reason).length).toBeGreaterThan(14);
  expect(reasons).toEqual(
    expect.arrayContaining([
      "change too small",
      "not AC",
      "ended too full",
      "temperature out of range",
    ]),
  );

  const { odometerKm, batteryPct } = car.state;
  car.set({ odometerKm: newOdometerKm, batteryPct: 5, energyAddedKWh: 0 });
  await startDemo();
  await world.services.polling.readNow(VINS.modelY);
  expect(car.state.odometerKm).toBeCloseTo(odometerKm, 1);
  expect(car.state.batteryPct).toBeCloseTo(batteryPct, 0);
  expect(await trips()).toEqual(past);
  expect((await user.get(`${path}/sessions?limit=200`)).items).toEqual(items);
});
