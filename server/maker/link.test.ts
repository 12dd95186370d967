import { generateKeyPairSync } from "node:crypto";
import { rmSync } from "node:fs";
import { HOUR } from "@companion/core/time";
import { expect, test } from "vitest";
import { VINS } from "../../simulator";
import { testWorld } from "../../testing/testWorld";
import { readConfig } from "../config";
import { sendOverNetwork } from "../send";
import { startServer } from "../start";
import { regionUrls } from "../tesla/regions";
import { keyFile } from "./encryptionKey";
import { createTeslaAuth } from "./teslaAuth";

async function consent(world, user, options = {}, start = {}) {
  return world.sim.consent(
    (await user.post("/maker/link", start)).url,
    options,
  );
}

const complete = (user, { code, state }) =>
  user.request("POST", "/maker/link/complete", { code, state });

test("linking lists the account's cars, with what was granted", async () => {
  const world = await testWorld();
  const owner = await world.owner();
  const vehicles = await owner.get("/vehicles");
  const byVin = (vin) => vehicles.find((vehicle) => vehicle.vin === vin);
  expect(vehicles).toHaveLength(3);
  expect(byVin(VINS.modelY)).toMatchObject({
    model: "Model Y",
    accessType: "owner",
    active: true,
    relinkRequired: false,
    locationVisible: true,
    timeZone: "Asia/Dubai",
    equipment: { signingRequired: true, keyPaired: true, telemetry: true },
  });
  expect(byVin(VINS.modelS).equipment.signingRequired).toBe(false);
  expect(byVin(VINS.model3)).toMatchObject({
    accessType: "driver",
    locationVisible: false,
  });

  const [shared] = await (
    await world.owner({ account: "driver" })
  ).get("/vehicles");
  expect(shared.scopes).toContain("vehicle_cmds");
  expect(shared.scopes).not.toContain("vehicle_location");
});

test("the callback only passes Tesla's answer on", async () => {
  const world = await testWorld();
  const user = await world.signIn();
  const follow = async ({ redirectUrl }) =>
    (await fetch(redirectUrl, { redirect: "manual" })).headers.get("location");

  const allowed = await consent(world, user);
  expect(await follow(allowed)).toBe(
    `teslacompanion://linked?code=${allowed.code}&state=${allowed.state}`,
  );
  const cancelled = await consent(
    world,
    user,
    { cancel: true },
    { returnTo: "web" },
  );
  expect(await follow(cancelled)).toBe(
    `${world.url}/app/?linked=1&error=access_denied&state=${cancelled.state}`,
  );
  expect(await user.get("/vehicles")).toEqual([]);
});

test("a link is finished once, in time, and only by who began it", async () => {
  const world = await testWorld();
  const [user, other] = [await world.signIn("ann"), await world.signIn("bob")];
  const answer = await consent(world, user);
  expect((await complete(other, answer)).body.code).toBe("link_invalid");
  expect((await complete(user, answer)).body).toHaveLength(3);
  expect((await complete(user, answer)).body.code).toBe("link_invalid");
  expect(
    (await complete(other, { ...(await consent(world, other)), code: "wrong" }))
      .body.code,
  ).toBe("link_invalid");

  const late = await consent(world, other);
  await world.advance(HOUR);
  expect((await complete(other, late)).body.code).toBe("link_invalid");
  expect(await other.get("/vehicles")).toEqual([]);
});

test.each([
  ["app_refused", { settings: { TESLA_CLIENT_SECRET: "wrong" } }, {}],
  [
    "missing_scope",
    {},
    { scopes: ["openid", "offline_access", "vehicle_cmds"] },
  ],
])("a link that cannot work says why: %s", async (code, options, granted) => {
  const world = await testWorld(options);
  const user = await world.signIn();
  expect(
    (await complete(user, await consent(world, user, granted))).body.code,
  ).toBe(code);
});

test("an unregistered app is named, and works once it is registered", async () => {
  const { publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const fetchPublicKey = async () =>
    publicKey.export({ type: "spki", format: "pem" });
  const world = await testWorld({
    simulator: { registered: false, fetchPublicKey },
  });
  const user = await world.signIn();
  expect((await complete(user, await consent(world, user))).body.code).toBe(
    "app_unregistered",
  );
  const auth = createTeslaAuth(world.services);
  for (const apiUrl of auth.apiUrls())
    await auth.registerPartner("cars.example.test", apiUrl);
  expect(await user.post("/vehicles/refresh")).toHaveLength(3);
});

test("cars appear by themselves when Tesla's list fails during the link", async () => {
  const world = await testWorld();
  const user = await world.signIn();
  world.sim.fault({ effect: "error", on: "list", times: 1 });
  expect((await complete(user, await consent(world, user))).body.code).toBe(
    "tesla_unreachable",
  );
  await world.advance(HOUR / 30);
  expect(await user.get("/vehicles")).toHaveLength(3);
});

test.each(["eu", "na"])(
  "an account in %s is served from its own region",
  async (region) => {
    const world = await testWorld({ settings: { TESLA_API_URL: "" } });
    const { sim, clock, settings } = world;
    const simulated = (text, encode) =>
      text
        ?.replace(encode(regionUrls.eu), encode(sim.url))
        .replace(encode(regionUrls.na), encode(`${sim.url}/na`));
    const send = (call) =>
      sendOverNetwork({
        ...call,
        url: simulated(call.url, String),
        body: simulated(call.body, encodeURIComponent),
      });
    await world.stopServer();
    const server = await startServer(
      readConfig({ ...settings, LOG_LEVEL: "silent" }),
      { clock, send },
    );
    try {
      const { id: account } = sim.addAccount({ region, cars: [{}] });
      expect(
        await (await world.owner({ account })).get("/vehicles"),
      ).toHaveLength(1);
      expect(
        await server.services.db
          .selectFrom("makerAccounts")
          .select("apiUrl")
          .execute(),
      ).toEqual([{ apiUrl: regionUrls[region] }]);
    } finally {
      await server.stop(0);
    }
  },
);

test("Tesla's tokens are in neither the database nor the log", async () => {
  const world = await testWorld();
  const { id } = await (await world.owner()).get("/me");
  const { token } = await world.services.grants.access(id);
  const rows = await world.services.db
    .selectFrom("makerAccounts")
    .selectAll()
    .execute();
  expect(JSON.stringify([rows, world.logs])).not.toContain(token.slice(-20));
});

test("a wrong or missing key stops start-up, and unlinks nobody", async () => {
  const world = await testWorld();
  const user = await world.owner();
  world.settings.ENCRYPTION_KEY = "ab".repeat(32);
  await expect(world.restart()).rejects.toThrow(
    /^ENCRYPTION_KEY is not the key/,
  );

  delete world.settings.ENCRYPTION_KEY;
  await world.restart();
  expect((await user.post("/vehicles/refresh"))[0].relinkRequired).toBe(false);

  rmSync(keyFile(world.settings));
  await expect(world.restart()).rejects.toThrow(/encryption.key is missing/);
});
