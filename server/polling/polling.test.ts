import { HOUR, MINUTE, SECOND } from "@companion/core/time";
import { describe, expect, test } from "vitest";
import {
  callsOf,
  followedCar,
  gapsBetween,
  watchFor,
} from "../../testing/reads";
import { testWorld } from "../../testing/testWorld";

describe("sleep", () => {
  test("a parked car sleeps with the Dashboard open and refreshing every 10 s", async () => {
    const { world, user, car, id, snapshot } = await followedCar();
    const feeds = new Set();
    await watchFor(world, user, id, 22 * MINUTE, async () =>
      feeds.add((await snapshot()).feed),
    );
    expect(feeds).toContain("resting");
    expect(car.state.presence).toBe("asleep");
    expect(await snapshot()).toMatchObject({
      state: "asleep",
      batteryPct: 72,
      stale: false,
    });
    expect(car.wakes).toEqual([]);
  });

  test("a sleeping car gets one state check every 15 minutes, one more when the app opens, and no read", async () => {
    const { world, user, car, id, snapshot } = await followedCar(
      {},
      { asleep: true },
    );
    await world.advance(HOUR + MINUTE);
    expect(gapsBetween(callsOf(car, "state"))).toEqual(
      Array(4).fill(15 * MINUTE),
    );
    await watchFor(world, user, id, 10 * MINUTE);
    expect(callsOf(car, "state")).toHaveLength(6);
    expect(car.billing.usd).toBe(0);
    expect(await snapshot()).toMatchObject({
      state: "asleep",
      at: null,
      ageSeconds: null,
      locked: null,
    });
  });

  test("a car that is listed as offline instead of asleep still takes a command", async () => {
    const { world, user, car, path, snapshot } = await followedCar(
      {},
      { state: { sleepWording: "offline", locked: false } },
    );
    await world.advance(40 * MINUTE);
    expect(await snapshot()).toMatchObject({ state: "offline", stale: false });
    await user.post(`${path}/commands`, { command: "door_lock" });
    await world.advance(30 * SECOND);
    expect(car.wakes).toHaveLength(1);
    expect(await snapshot()).toMatchObject({ state: "online", locked: true });
  });

  test("a restart keeps the snapshot and its age, and neither wakes nor reads the car", async () => {
    const { world, car, snapshot } = await followedCar();
    await world.advance(HOUR);
    const before = await snapshot();
    await world.restart();
    await world.advance(MINUTE);
    expect(await snapshot()).toEqual({ ...before, ageSeconds: 3660 });
    expect(car.billing).toMatchObject({ data: 1, wakes: 0 });
  });

  test("a restart does not cut a rest short", async () => {
    const { world, car } = await followedCar();
    await world.advance(10 * MINUTE);
    await world.restart();
    await world.advance(6 * MINUTE);
    expect(car.state.presence).toBe("asleep");
  });

  test("readNow shares one read, and leaves a sleeping car alone", async () => {
    const { world, car, vin } = await followedCar();
    const { polling } = world.services;
    expect(
      await Promise.all([polling.readNow(vin), polling.readNow(vin)]),
    ).toEqual([true, true]);

    car.sleep();
    expect(await polling.readNow(vin)).toBe(false);
    expect(car.billing).toMatchObject({ data: 2, wakes: 0 });
  });
});

test("after a restart, a large fleet's first checks are spread out", async () => {
  const world = await testWorld({ settings: { MONTHLY_BUDGET_USD: "1000" } });
  const { id: account, vins } = world.sim.addAccount({
    cars: Array(200).fill({ asleep: true }),
  });
  await world.owner({ account });
  await world.advance(MINUTE);
  await world.restart();
  await world.advance(MINUTE);
  const times = vins.map((vin) => callsOf(world.sim.car(vin), "state")[1].at);
  expect(Math.max(...times) - Math.min(...times)).toBe(2 * SECOND);
});

describe("while something happens", () => {
  test("a drive is read within 60 s, within 15 s while watched, and each read follows a free check", async () => {
    const { world, user, car, id, vin } = await followedCar();
    car.drive({ minutes: 30 });
    await world.services.polling.readNow(vin);
    car.clearLog();
    await world.advance(10 * MINUTE);
    expect(gapsBetween(callsOf(car, "data"))).toEqual(
      Array(9).fill(58 * SECOND),
    );
    car.clearLog();
    const pushed = await watchFor(world, user, id, 10 * MINUTE);
    expect(Math.max(...gapsBetween(callsOf(car, "data")))).toBeLessThan(
      15 * SECOND,
    );
    expect(pushed.at(-1).snapshot).toMatchObject({ state: "driving" });
    for (const [index, { kind }] of car.calls.entries())
      if (kind === "data") expect(car.calls[index - 1].kind).toBe("state");
  });

  test("a charge is read at most 5 minutes apart, and the car sleeps after it", async () => {
    const { world, car, vin, snapshot } = await followedCar();
    car.plugIn();
    await world.services.polling.readNow(vin);
    await world.advance(70 * MINUTE);
    expect(Math.max(...gapsBetween(callsOf(car, "data")))).toBeLessThan(
      5 * MINUTE,
    );
    expect(await snapshot()).toMatchObject({
      state: "asleep",
      chargeState: "complete",
      batteryPct: 80,
    });
  });

  test("a dropout drops speed and power, keeps the gear, and is over within 30 s of the signal's return", async () => {
    const { world, car, vin, snapshot } = await followedCar();
    car.drive({ minutes: 30 });
    await world.services.polling.readNow(vin);
    car.dropOut(3 * MINUTE);
    await world.advance(2 * MINUTE);
    expect(await snapshot()).toMatchObject({
      state: "offline",
      gear: "D",
      speedKmh: null,
      powerKW: null,
    });
    await world.advance(90 * SECOND);
    expect((await snapshot()).state).toBe("driving");
    expect(callsOf(car, "data").every(({ status }) => status === 200)).toBe(
      true,
    );
  });

  test("a drive that ends out of coverage is not shown as a drive for ever", async () => {
    const { world, car, vin, snapshot } = await followedCar();
    car.drive({ minutes: 5 });
    await world.services.polling.readNow(vin);
    car.dropOut(5 * HOUR);
    await world.advance(35 * MINUTE);
    expect(await snapshot()).toMatchObject({ state: "offline", gear: null });
    car.clearLog();
    await world.advance(HOUR);
    expect(callsOf(car, "state")).toHaveLength(4);
  });
});

describe("bad replies", () => {
  test("a reply stamped earlier than the last is dropped", async () => {
    const { world, car, vin, snapshot } = await followedCar();
    await world.advance(MINUTE);
    car.set({ batteryPct: 10 });
    world.sim.fault({ effect: "stale", seconds: 600, times: 1 });
    expect(await world.services.polling.readNow(vin)).toBe(false);
    expect(await snapshot()).toMatchObject({ batteryPct: 72, ageSeconds: 60 });
  });

  test("a reply filled with zeros gives unknown values", async () => {
    const { world, vin, snapshot } = await followedCar();
    world.sim.fault({ effect: "zeroFilled", times: 1 });
    await world.services.polling.readNow(vin);
    expect(await snapshot()).toMatchObject({
      batteryPct: null,
      locked: null,
      odometerKm: null,
      tirePressureBar: { fl: null },
    });
  });

  test("the poller and a command that both find the token expired refresh it once", async () => {
    const { world, user, account, vin, path, car } = await followedCar();
    world.sim.expireAccessTokens(account);
    const [read] = await Promise.all([
      world.services.polling.readNow(vin),
      user.post(`${path}/commands`, { command: "flash_lights" }),
    ]);
    await world.advance(5 * SECOND);
    expect(read).toBe(true);
    expect(car.commands).toHaveLength(1);
    expect(world.sim.refreshCount(account)).toBe(1);
  });

  test("the billing limit keeps the link, is named, is backed off from, and passes", async () => {
    const { world, user, car, vin, snapshot } = await followedCar();
    car.drive({ minutes: 180 });
    await world.services.polling.readNow(vin);
    const [{ scopes }] = await user.get("/vehicles");
    world.sim.exceedBillingLimit();
    car.clearLog();
    await world.advance(HOUR);
    expect(car.calls.length).toBeLessThanOrEqual(5);
    expect(await snapshot()).toMatchObject({
      stale: true,
      feedProblem: "billing_limit",
      batteryPct: 72,
    });
    expect(await user.get("/vehicles")).toMatchObject([
      { relinkRequired: false, active: true, scopes },
    ]);
    world.sim.restoreBilling();
    await world.advance(16 * MINUTE);
    expect(await snapshot()).toMatchObject({ stale: false, feedProblem: null });
  });

  test("a 429's wait is honoured, even when the app is opened", async () => {
    const { world, user, car, id, snapshot } = await followedCar(
      {},
      { state: { sentryMode: true } },
    );
    world.sim.fault({
      effect: "rateLimit",
      on: "data",
      seconds: 37_829,
      times: 1,
    });
    car.clearLog();
    await world.advance(HOUR);
    await watchFor(world, user, id, MINUTE);
    expect(await snapshot()).toMatchObject({
      stale: true,
      feedProblem: "rate_limited",
    });
    await world.advance(9 * HOUR + 45 * MINUTE);
    expect(gapsBetween(callsOf(car, "data"))[0]).toBe(37_829 * SECOND);
    expect((await snapshot()).stale).toBe(false);
  });

  test("one failure is no outage; an outage is stale, and mends by itself", async () => {
    const { world, vin, snapshot } = await followedCar();
    const clear = world.sim.fault({ effect: "outage" });
    await world.services.polling.readNow(vin);
    expect((await snapshot()).stale).toBe(false);
    await world.advance(10 * MINUTE);
    expect(await snapshot()).toMatchObject({
      stale: true,
      feedProblem: "tesla_unreachable",
    });
    clear();
    await world.advance(5 * MINUTE);
    expect((await snapshot()).stale).toBe(false);
  });

  test("reads that keep failing are backed off until the car can sleep", async () => {
    const { world, car, vin } = await followedCar(
      {},
      { state: { sentryMode: true } },
    );
    world.sim.fault({ effect: "unavailable", on: "data", vin });
    await world.advance(2 * HOUR);
    expect(gapsBetween(callsOf(car, "data")).at(-1)).toBe(20 * MINUTE);
  });
});

describe("a shared car", () => {
  async function shared() {
    const owner = await followedCar();
    const { world, vin } = owner;
    const { id: account } = world.sim.addAccount({
      withheldScopes: ["vehicle_location"],
    });
    world.sim.share(vin, account, { access: "DRIVER" });
    const driver = await world.owner({ account });
    const path = await driver.carPath(vin);
    owner.car.drive({ minutes: 60 });
    await world.services.polling.readNow(vin);
    owner.car.clearLog();
    return {
      ...owner,
      driverAccount: account,
      driverSees: () => driver.get(`${path}/snapshot`),
    };
  }

  test("has one poller, and shows its position only to those who may see it", async () => {
    const { world, car, snapshot, driverSees } = await shared();
    await world.advance(10 * MINUTE);
    expect(callsOf(car, "data")).toHaveLength(10);
    expect((await snapshot()).lat).toEqual(expect.any(Number));
    expect(await driverSees()).toMatchObject({
      state: "driving",
      lat: null,
      routeLat: null,
    });
  });

  test("falls over to another's token, and its owner gets nothing new until they re-link", async () => {
    const { world, account, snapshot, driverSees } = await shared();
    const { at } = await snapshot();
    world.sim.revoke(account);
    await world.advance(10 * MINUTE);
    expect(await snapshot()).toMatchObject({ stale: true, at });
    const seen = await driverSees();
    expect(seen.stale).toBe(false);
    expect(seen.ageSeconds).toBeLessThan(60);
  });

  test("a grant that gains the position is read at once", async () => {
    const world = await testWorld();
    const { user, account, path } = await world.ownerOf(
      {},
      { scopes: ["openid", "offline_access", "vehicle_device_data"] },
    );
    await world.link(user, { account });
    await world.advance(5 * SECOND);
    expect((await user.get(`${path}/snapshot`)).lat).toEqual(
      expect.any(Number),
    );
  });

  test("a car that leaves the account is lost access, not an outage", async () => {
    const { world, user, vin, account } = await followedCar();
    world.sim.unshare(vin, account);
    await world.advance(3 * MINUTE);
    expect(await user.get("/vehicles")).toMatchObject([{ active: false }]);
  });

  test("stops feeding a driver who has lost access", async () => {
    const { world, vin, driverAccount, snapshot, driverSees } = await shared();
    world.sim.unshare(vin, driverAccount);
    await world.advance(40 * MINUTE);
    expect((await driverSees()).ageSeconds).toBeGreaterThan(24 * 60);
    expect((await snapshot()).ageSeconds).toBeLessThan(60);
  });
});
