import { HOUR, MINUTE, SECOND } from "@companion/core/time";
import { expect, test } from "vitest";
import { callsOf, followedCar } from "../../testing/reads";

const LAST_EVENING = "2027-01-31T20:00:00Z";

test("the meter agrees with Tesla's bill, across a restart and an unlink", async () => {
  const { world, user, car, path } = await followedCar({ streaming: true });
  await world.advance(20 * MINUTE);
  await user.post(`${path}/commands`, { command: "flash_lights" });
  await world.advance(MINUTE);
  car.drive({ minutes: 3 });
  await world.advance(25 * MINUTE);
  await world.restart();
  const { data, signals, usd } = car.billing;
  const bill = expect.closeTo(usd, 3);
  expect(await user.get(`${path}/usage`)).toMatchObject({
    month: "2027-01",
    reads: data,
    signals,
    spentUsd: bill,
    serverSpentUsd: bill,
    budgetUsd: 10,
  });

  await user.delete(path);
  await world.restart();
  const next = await world.ownerOf({ asleep: true });
  expect(await next.user.get(`${next.path}/usage`)).toMatchObject({
    spentUsd: 0,
    serverSpentUsd: bill,
  });
  expect((await user.request("GET", `${next.path}/usage`)).status).toBe(404);
});

test("usage gives the hours asleep, and who caused each wake; a dropout is neither", async () => {
  const { world, user, car, vin, path } = await followedCar(
    { streaming: true },
    { asleep: true },
  );
  const { id: account } = world.sim.addAccount({});
  world.sim.share(vin, account, { access: "DRIVER" });
  const driver = await world.owner({ account });
  const driverPath = await driver.carPath(vin);
  const automate = () =>
    world.services.commands.submit(
      world.services.fleet.car(vin)!.links.find(({ id }) => path.endsWith(id))!,
      {
        command: "flash_lights",
        params: {},
        source: "automation",
        sourceName: "Mornings",
      },
    );
  for (const wake of [
    () => user.post(`${path}/wake`),
    () => driver.post(`${driverPath}/wake`),
    automate,
  ]) {
    await world.advance(HOUR);
    await wake();
  }
  await world.advance(HOUR);
  car.drive({ minutes: 12 });
  await world.advance(MINUTE);
  car.dropOut(10 * MINUTE);
  await world.advance(59 * MINUTE);

  const usage = await user.get(`${path}/usage`);
  expect(usage.hoursFollowed).toBe(5);
  expect(usage.hoursAsleep).toBeCloseTo(5 - car.totals.awakeMinutes / 60, 1);
  expect(usage.wakes.map(Object.values).sort()).toEqual([
    ["automation", "Mornings", 1],
    ["elsewhere", null, 1],
    ["otherDriver", null, 1],
    ["you", null, 1],
  ]);
  expect(JSON.stringify(await driver.get(`${driverPath}/usage`))).not.toContain(
    "Mornings",
  );
});

test("reads slow and stop within the budget, commands go on, and the new month starts afresh", async () => {
  const { world, user, car, path, snapshot } = await followedCar(
    { start: LAST_EVENING, settings: { MONTHLY_BUDGET_USD: "0.1" } },
    { state: { userPresent: true } },
  );
  await world.advance(30 * MINUTE);
  expect((await snapshot()).budgetDelayed).toBe(false);
  await world.advance(3 * HOUR);
  expect(car.billing.usd).toBeLessThanOrEqual(0.1);
  expect(await snapshot()).toMatchObject({ budgetDelayed: true, stale: false });

  const { id } = await user.post(`${path}/commands`, {
    command: "flash_lights",
  });
  await world.advance(10 * SECOND);
  expect((await user.get(`${path}/commands/${id}`)).status).toBe("ok");

  car.clearLog();
  await world.advance(46 * MINUTE);
  expect(callsOf(car, "data").length).toBeGreaterThan(0);
  expect(await user.get(`${path}/usage`)).toMatchObject({
    month: "2027-02",
    reads: callsOf(car, "data").length,
  });
});

test("one car that spends its share does not slow another", async () => {
  const greedy = await followedCar(
    { start: LAST_EVENING, settings: { MONTHLY_BUDGET_USD: "0.2" } },
    { state: { userPresent: true } },
  );
  const { world } = greedy;
  const modest = await world.ownerOf({ asleep: true });
  await world.advance(3 * HOUR);
  modest.car.drive({ minutes: 5 });
  await world.services.polling.readNow(modest.vin);
  await world.advance(3 * MINUTE);
  expect((await greedy.snapshot()).budgetDelayed).toBe(true);
  expect(callsOf(modest.car, "data")).toHaveLength(4);
});

test("streaming is switched off when nothing is left, and on again in the new month", async () => {
  const { world, car, snapshot } = await followedCar({
    streaming: true,
    start: "2027-01-31T23:00:00Z",
    settings: { MONTHLY_BUDGET_USD: "0.004" },
  });
  car.drive({ minutes: 20 });
  await world.advance(40 * MINUTE);
  expect(car.telemetryConfig).toBeNull();
  expect((await snapshot()).budgetDelayed).toBe(true);
  await world.advance(40 * MINUTE);
  expect(car.telemetryConfig).not.toBeNull();
});
