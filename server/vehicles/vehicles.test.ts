import { HOUR, MINUTE, SECOND } from "@companion/core/time";
import { describe, expect, test, vi } from "vitest";
import { VINS } from "../../simulator";
import { testWorld } from "../../testing/testWorld";

const vinsOf = (vehicles) => vehicles.map(({ vin }) => vin);

async function sharedCar() {
  const world = await testWorld();
  const [owner, driver] = [
    await world.owner(),
    await world.owner({ account: "driver" }),
  ];
  const report = (batteryPct) =>
    world.services.fleet.report(VINS.modelY, {
      source: "poll",
      reading: { presence: "online", batteryPct },
    });
  const level = async (user) =>
    (await user.get(`${await user.carPath(VINS.modelY)}/snapshot`)).batteryPct;
  return { world, owner, driver, report, level };
}

test("the owner corrects the suggested capacity, and can return to it", async () => {
  const { user, path } = await (
    await testWorld()
  ).ownerOf({ model: "cybertruck" });
  expect(
    await user.patch(path, {
      nominalCapacityKWh: 120.5,
      timeZone: "Europe/London",
    }),
  ).toMatchObject({
    nominalCapacityKWh: 120.5,
    nominalCapacitySource: "owner",
  });
  expect(await user.patch(path, { nominalCapacityKWh: null })).toMatchObject({
    nominalCapacityKWh: 123,
    nominalCapacitySource: "suggested",
    timeZone: "Europe/London",
  });
  for (const body of [{ nominalCapacityKWh: 0 }, { timeZone: "Mars" }]) {
    expect((await user.request("PATCH", path, body)).body.message).toContain(
      Object.keys(body)[0],
    );
  }
});

test("a refresh finds a new car, a new name and a newly paired key, and wakes nothing", async () => {
  const world = await testWorld();
  const { user, car, account } = await world.ownerOf({
    asleep: true,
    state: { keyPaired: false },
  });
  await world.advance(SECOND);
  car.set({ name: "برق", keyPaired: true }, { quietly: true });
  const { vin } = world.sim.addCar({ account });
  expect(await user.post("/vehicles/refresh")).toMatchObject([
    { displayName: "برق", equipment: { keyPaired: true } },
    { vin, timeZone: "Asia/Dubai" },
  ]);
  expect(car.wakes).toEqual([]);
});

describe("unlinking", () => {
  test("lasts until the user links again", async () => {
    const world = await testWorld();
    const user = await world.owner();
    await user.delete(await user.carPath(VINS.modelS));
    expect(vinsOf(await user.post("/vehicles/refresh"))).not.toContain(
      VINS.modelS,
    );
    expect(await world.services.fleet.read(VINS.modelS)).toBeUndefined();
    await world.link(user);
    expect(vinsOf(await user.get("/vehicles"))).toContain(VINS.modelS);
  });

  test("is each user's own, and the last car takes the tokens along", async () => {
    const { world, owner, driver } = await sharedCar();
    const path = await driver.carPath(VINS.modelY);
    expect((await owner.request("DELETE", path)).status).toBe(404);
    await driver.delete(path);
    expect(await driver.post("/vehicles/refresh")).toEqual([]);
    expect(vinsOf(await owner.get("/vehicles"))).toContain(VINS.modelY);
    expect(
      await world.services.db.selectFrom("makerAccounts").selectAll().execute(),
    ).toHaveLength(1);
  });

  test("goes on past a clean-up that fails or never ends", async () => {
    const world = await testWorld();
    const { user, path } = await world.ownerOf();
    const stuck = vi.fn(() => new Promise(() => {}));
    world.services.links.farewells.push(
      () => Promise.reject(new Error("no")),
      stuck,
    );
    const unlinked = user.delete(path);
    await vi.waitFor(() => expect(stuck).toHaveBeenCalled());
    await world.advance(MINUTE);
    await unlinked;
    expect(await user.get("/vehicles")).toEqual([]);
  });
});

describe("the recheck", () => {
  test.each([
    [
      "lost access",
      (sim) => sim.unshare(VINS.modelY, "driver"),
      { active: false, relinkRequired: false },
    ],
    [
      "a revoked grant",
      (sim) => sim.revoke("driver"),
      { active: true, relinkRequired: true },
    ],
  ])(
    "notices %s within 15 minutes, while another's token feeds the car",
    async (_name, lose, expected) => {
      const { world, owner, driver, report, level } = await sharedCar();
      lose(world.sim);
      await world.advance(15 * MINUTE + SECOND);
      expect(await driver.get("/vehicles")).toMatchObject([expected]);
      const frozen = await level(driver);
      await report(11);
      expect([await level(owner), await level(driver)]).toEqual([11, frozen]);
    },
  );

  test("restores regained access under the same id", async () => {
    const { world, driver, report, level } = await sharedCar();
    const [{ id }] = await driver.get("/vehicles");
    world.sim.unshare(VINS.modelY, "driver");
    await driver.post("/vehicles/refresh");
    world.sim.share(VINS.modelY, "driver", {});
    await world.advance(15 * MINUTE + SECOND);
    await report(11);
    expect(await driver.get("/vehicles")).toMatchObject([{ id, active: true }]);
    expect(await level(driver)).toBe(11);
  });

  test("does not take an outage for lost access", async () => {
    const world = await testWorld();
    const { user } = await world.ownerOf({ asleep: true });
    world.sim.fault({ effect: "error", on: "list" });
    await world.advance(HOUR);
    expect(await user.get("/vehicles")).toMatchObject([
      { active: true, relinkRequired: false },
    ]);
  });

  test("announces each listed presence, four times an hour, at no cost", async () => {
    const world = await testWorld();
    const { vin } = await world.ownerOf({ asleep: true });
    const heard = [];
    world.services.cluster.subscribe("listed", (message) =>
      heard.push(message),
    );
    await world.advance(HOUR + MINUTE);
    expect(heard).toMatchObject(Array(4).fill({ vin, presence: "asleep" }));
    expect(world.sim.billing.usd).toBe(0);
  });

  test("spreads accounts that are due together", async () => {
    const world = await testWorld();
    for (let count = 0; count < 20; count++)
      await world.owner({ account: world.sim.addAccount({}).id });
    const list = vi.spyOn(world.services.tesla.reads, "list");
    await world.advance(15 * MINUTE);
    expect(list).toHaveBeenCalledTimes(18);
    await world.advance(SECOND);
    expect(list).toHaveBeenCalledTimes(20);
  });
});
