import { HOUR, MINUTE } from "@companion/core/time";
import { expect, test, vi } from "vitest";
import { testWorld } from "../../testing/testWorld";
import { Grants } from "./grants";
import { createTeslaAuth } from "./teslaAuth";

async function linked(options = {}) {
  const world = await testWorld(options);
  const owner = await world.ownerOf({ asleep: true });
  const { id: userId } = await owner.user.get("/me");
  return {
    ...owner,
    world,
    userId,
    refreshes: () => world.sim.refreshCount(owner.account),
    read: () => world.services.tesla.reads.presence(userId, owner.vin),
    vehicle: async () => (await owner.user.get("/vehicles"))[0],
  };
}

const noGrace = { simulator: { refreshGraceMs: 0 } };

function failNextWrite({ services }) {
  vi.spyOn(services.db, "updateTable").mockImplementationOnce(() => {
    throw new Error("disk full");
  });
}

test("callers that all find the token expired share one refresh, which survives a restart", async () => {
  const { world, account, read, refreshes } = await linked(noGrace);
  world.sim.expireAccessTokens(account);
  await Promise.all([read(), read(), read(), read()]);
  expect(refreshes()).toBe(1);

  await world.restart();
  world.sim.expireAccessTokens(account);
  await read();
  expect(refreshes()).toBe(2);
});

test("two servers that hold the same refused token make one refresh", async () => {
  const { world, userId, refreshes } = await linked(noGrace);
  const { grants } = world.services;
  const other = new Grants(world.services, createTeslaAuth(world.services));
  const refused = await grants.access(userId);
  const [first, second] = await Promise.all([
    grants.renew(userId, refused),
    other.renew(userId, refused),
  ]);
  expect(first).toEqual(second);
  expect(refreshes()).toBe(1);
  expect(await other.giveUp(userId, refused)).toBe(false);
});

test("a token is renewed before it expires", async () => {
  const { world, car, refreshes } = await linked(noGrace);
  await world.advance(8 * HOUR + 20 * MINUTE);
  expect(refreshes()).toBe(1);
  expect(car.calls.filter(({ status }) => status === 401)).toEqual([]);
});

test("a new token that could not be stored is neither used nor lost", async () => {
  const { world, account, car, read, refreshes } = await linked(noGrace);
  world.sim.expireAccessTokens(account);
  failNextWrite(world);
  car.clearLog();
  await expect(read()).rejects.toThrow("disk full");
  expect(car.calls.filter(({ status }) => status === 200)).toEqual([]);
  await read();
  expect(refreshes()).toBe(1);
});

test("a crash between refresh and storing is mended within Tesla's grace", async () => {
  const { world, account, read, vehicle } = await linked();
  world.sim.expireAccessTokens(account);
  failNextWrite(world);
  await expect(read()).rejects.toThrow("disk full");
  await world.restart();
  await read();
  expect((await vehicle()).relinkRequired).toBe(false);
});

test.each(["error", "outage", "rateLimit"])(
  "a refresh that meets %s costs nobody their link",
  async (effect) => {
    const { world, account, read, vehicle } = await linked();
    world.sim.expireAccessTokens(account);
    world.sim.fault({ effect, on: "token", times: 1, seconds: 30 });
    await expect(read()).rejects.toMatchObject({ mayHaveActed: false });
    expect((await vehicle()).relinkRequired).toBe(false);
    await world.advance(MINUTE);
    await read();
  },
);

test("a revoked grant asks for a re-link, which keeps the link as it was", async () => {
  const { world, account, user, path, read, vehicle } = await linked();
  const before = await user.patch(path, { nominalCapacityKWh: 77 });
  world.sim.revoke(account);
  await expect(read()).rejects.toMatchObject({ kind: "relink_required" });
  expect(await user.post("/vehicles/refresh")).toMatchObject([
    { relinkRequired: true, active: true },
  ]);

  await world.advance(HOUR);
  await world.link(user, { account });
  expect(await vehicle()).toEqual(before);
});

test("the billing limit keeps links and scopes, and is named", async () => {
  const { world, user, vehicle } = await linked();
  const before = await vehicle();
  world.sim.exceedBillingLimit();
  await world.advance(HOUR);
  expect((await user.request("POST", "/vehicles/refresh")).body.code).toBe(
    "billing_limit",
  );
  expect(await vehicle()).toEqual(before);
});

test("location withdrawn at Tesla costs the position, not the whole read", async () => {
  const { world, account, car, userId, vin, vehicle } = await linked();
  world.sim.setScopes(account, [
    "openid",
    "offline_access",
    "vehicle_device_data",
  ]);
  world.sim.expireAccessTokens(account);
  car.wake();
  const { reading } = await world.services.tesla.reads.vehicleData(userId, vin);
  expect(reading).toMatchObject({ batteryPct: 72, lat: null });
  expect((await vehicle()).locationVisible).toBe(false);
});
