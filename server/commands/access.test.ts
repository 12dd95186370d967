import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { SECOND } from "@companion/core/time";
import { expect, onTestFinished, test } from "vitest";
import { commanding } from "../../testing/commands";
import { testWorld } from "../../testing/testWorld";

const refusal = (status: number, code: string) => ({ status, body: { code } });

test("what is invalid, not permitted or not available is refused before any call", async () => {
  const world = await testWorld();
  const old = await commanding(world, { model: "modelS" });
  const driver = await commanding(world, { access: "DRIVER" });
  const limited = await commanding(
    world,
    {},
    {
      scopes: [
        "openid",
        "offline_access",
        "vehicle_device_data",
        "vehicle_charging_cmds",
      ],
    },
  );
  for (const { sleep } of [old, driver, limited]) await sleep();

  expect(await old.post("constructor")).toMatchObject(
    refusal(400, "invalid_request"),
  );
  expect((await old.post("door_lock", { really: true })).body.message).toBe(
    "really is not a parameter of this command",
  );
  expect(
    (await old.post("speed_limit_activate", { pin: "12345" })).body.message,
  ).toBe("pin must be a string of 4 digits");
  expect(
    await old.post("set_temps", { driver_temp: 29, passenger_temp: 20 }),
  ).toMatchObject(refusal(400, "invalid_request"));
  expect(await old.post("set_sentry_mode", { on: true })).toMatchObject(
    refusal(409, "not_available"),
  );
  expect(
    await old.post("remote_seat_heater_request", {
      seat_position: 2,
      level: 1,
    }),
  ).toMatchObject(refusal(409, "not_available"));
  expect(await old.post("remove_charge_schedule", { id: 1 })).toMatchObject(
    refusal(409, "not_available"),
  );
  expect(await driver.post("clear_pin_to_drive_admin")).toMatchObject(
    refusal(403, "owner_only"),
  );
  expect(await limited.post("door_lock")).toMatchObject({
    status: 403,
    body: { message: "Not permitted on this account" },
  });
  expect([old, driver, limited].flatMap(({ car }) => car.calls)).toEqual([]);

  limited.car.wake();
  expect((await limited.run("set_charge_limit", { percent: 90 })).status).toBe(
    "ok",
  );
});

test("a car without the key is refused until the key is added, and again when it is removed", async () => {
  const { car, post, run, user } = await commanding(await testWorld(), {
    state: { keyPaired: false },
  });
  expect(await post("door_lock")).toMatchObject(refusal(409, "key_required"));
  car.set({ keyPaired: true });
  expect((await run("door_lock")).status).toBe("ok");
  car.set({ keyPaired: false });
  expect((await run("door_lock")).errorCode).toBe("key_required");
  expect((await user.get("/vehicles"))[0].equipment.keyPaired).toBe(false);
});

test("a server without a proxy says so, and still sends what needs no signature", async () => {
  const world = await testWorld({ settings: { TESLA_PROXY_URL: undefined } });
  const { post, run } = await commanding(world);
  expect(await post("door_lock")).toMatchObject(refusal(409, "proxy_required"));
  expect(
    (await run("navigation_request", { value: "Dubai Mall" })).status,
  ).toBe("ok");
  expect(
    (await (await commanding(world, { model: "modelS" })).run("door_lock"))
      .status,
  ).toBe("ok");
});

test("a car that has begun to require signing gets the command through the proxy", async () => {
  const { car, run } = await commanding(await testWorld(), {
    state: { signing: false },
  });
  car.set({ signing: true });
  expect((await run("honk_horn")).status).toBe("ok");
  expect(car.commands).toMatchObject([{ via: "proxy" }]);
});

test("a revoked link fails the command, and the next is refused", async () => {
  const world = await testWorld();
  const { account, post, run } = await commanding(world);
  world.sim.revoke(account);
  expect((await run("door_lock")).errorCode).toBe("relink_required");
  expect(await post("door_lock")).toMatchObject(
    refusal(409, "relink_required"),
  );
});

test("only so many commands may wait for one car", async () => {
  const { post, sleep } = await commanding(await testWorld());
  await sleep();
  for (let count = 0; count < 20; count++) await post("honk_horn");
  expect(await post("honk_horn")).toMatchObject(
    refusal(429, "too_many_commands"),
  );
});

test("a shared car has one history, from each driver's link date, without the other's places", async () => {
  const world = await testWorld();
  const owner = await commanding(world);
  const early = await owner.run("door_unlock");
  await world.advance(SECOND);
  const { id: account } = world.sim.addAccount({});
  world.sim.share(owner.vin, account, { access: "DRIVER" });
  const driver = await world.owner({ account });
  const path = await driver.carPath(owner.vin);
  await owner.run("navigation_request", { value: "The clinic" });
  await driver.post(`${path}/commands`, { command: "door_lock" });

  const { items } = await driver.get(`${path}/commands`);
  expect(
    items.map(({ command, mine, params }: any) => [command, mine, params]),
  ).toEqual([
    ["door_lock", true, {}],
    ["navigation_request", false, {}],
  ]);
  expect(
    (await driver.request("GET", `${path}/commands/${early.id}`)).status,
  ).toBe(404);
  expect((await driver.request("GET", `${owner.path}/commands`)).status).toBe(
    404,
  );

  const first = await owner.user.get(`${owner.path}/commands?limit=2`);
  expect(first.items[1].params).toEqual({ value: "The clinic" });
  expect(
    await owner.user.get(`${owner.path}/commands?cursor=${first.next}`),
  ).toMatchObject({ items: [{ id: early.id }], next: null });
});

test("the well-known path serves the public key, even if the setting names the private one", async () => {
  const folder = mkdtempSync(join(tmpdir(), "key-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const file = join(folder, "key.pem");
  writeFileSync(file, privateKey.export({ type: "sec1", format: "pem" }));

  const world = await testWorld({ settings: { TESLA_PUBLIC_KEY_FILE: file } });
  expect(
    await world.nobody.get(
      "/.well-known/appspecific/com.tesla.3p.public-key.pem",
    ),
  ).toBe(publicKey.export({ type: "spki", format: "pem" }));

  writeFileSync(file, "not a key");
  await expect(world.restart()).rejects.toThrow(
    /TESLA_PUBLIC_KEY_FILE must hold a P-256 key/,
  );
});
