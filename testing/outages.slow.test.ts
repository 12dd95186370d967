import { execFileSync } from "node:child_process";
import { connect } from "node:net";
import { expect, onTestFinished, test, vi } from "vitest";
import { eventually } from "./program";
import {
  allPages,
  command,
  hasPostgres,
  snapshotShows,
  testRelay,
  testSite,
} from "./testSite";

vi.setConfig({ testTimeout: 180_000 });

const spot = (note: string) => ({ lat: 25, lon: 55, note });

test("Tesla goes away and comes back", async () => {
  const site = await testSite();
  await site.serve();
  const { user, account, car, path } = await site.owner();
  await snapshotShows(user, path, { locked: true });

  site.sim.expireAccessTokens(account);
  site.sim.fault({ effect: "outage" });
  site.sim.fault({ effect: "outage", on: "token" });
  expect(await command(user, path, "honk_horn")).toMatchObject({
    status: "failed",
  });
  expect(await user.get(`${path}/snapshot`)).toMatchObject({ batteryPct: 72 });

  site.sim.clearFaults();
  expect(await command(user, path, "door_unlock")).toMatchObject({
    status: "ok",
  });
  expect(car.commands.map(({ name }) => name)).toEqual(["door_unlock"]);
  expect(await user.get("/vehicles")).toMatchObject([
    { relinkRequired: false },
  ]);
});

test("the broker goes away and comes back", async () => {
  const site = await testSite();
  const broker = await testRelay(site.broker.url);
  await site.serve({ MQTT_URL: broker.url });
  const { user, car, path } = await site.owner();
  await snapshotShows(user, path, { feed: "streaming" });

  broker.cut();
  await eventually(async () =>
    expect((await user.get(`${path}/snapshot`)).feed).not.toBe("streaming"),
  );
  expect(await command(user, path, "door_unlock")).toMatchObject({
    status: "ok",
  });

  broker.mend();
  await eventually(async () => {
    car.set({ locked: !car.state.locked });
    expect(await user.get(`${path}/snapshot`)).toMatchObject({
      feed: "streaming",
    });
  });
  car.set({ chargeLimitPct: 65 });
  await snapshotShows(user, path, { chargeLimitPct: 65 });
  expect(car.wakes).toEqual([]);
});

test.runIf(hasPostgres)("the database goes away and comes back", async () => {
  const site = await testSite({ postgres: true });
  const database = await testRelay(site.settings.DATABASE_URL!);
  await site.serve({ DATABASE_URL: database.url });
  const { user, account, car, path } = await site.owner();
  await snapshotShows(user, path, { locked: true });
  await user.post(`${path}/parking`, spot("before"));

  database.cut();
  site.sim.expireAccessTokens(account);
  expect((await site.nobody.request("GET", "/healthz")).status).toBe(503);
  const refused = await user.request("POST", `${path}/commands`, {
    command: "honk_horn",
  });
  expect(refused.status).toBeGreaterThanOrEqual(500);

  database.mend();
  await eventually(async () =>
    expect(await command(user, path, "door_unlock")).toMatchObject({
      status: "ok",
    }),
  );
  expect(car.commands.map(({ name }) => name)).toEqual(["door_unlock"]);
  expect(await allPages(user, `${path}/parking`)).toContainEqual(
    expect.objectContaining({ note: "before" }),
  );
  expect(await user.get("/vehicles")).toMatchObject([
    { relinkRequired: false },
  ]);
});

test.runIf(process.platform === "linux")(
  "the disk fills up, and is cleared",
  async () => {
    const site = await testSite({ simulator: { refreshGraceMs: 0 } });
    const server = await site.serve();
    const { user, account, car, path } = await site.owner();
    await snapshotShows(user, path, { feed: "streaming" });
    await user.put(`${path}/rules/lowBattery`, {
      enabled: true,
      threshold: 20,
    });
    // The system then refuses this process every write to a file, as a full disk does.
    const limitFiles = (bytes: string) =>
      execFileSync("prlimit", [
        `--pid=${server.child.pid}`,
        `--fsize=${bytes}:`,
      ]);

    limitFiles("0");
    site.sim.expireAccessTokens(account);
    await user.request("POST", "/vehicles/refresh", {});
    expect(site.sim.refreshCount(account)).toBe(1);
    car.set({ batteryPct: 15 });
    await server.printed(/(could not be stored)/);
    expect(
      (await user.request("POST", `${path}/parking`, spot("refused"))).status,
    ).toBe(500);
    expect(
      (await user.request("POST", `${path}/commands`, { command: "honk_horn" }))
        .status,
    ).toBe(500);
    expect(await user.get(`${path}/snapshot`)).toMatchObject({ locked: true });

    limitFiles("unlimited");
    await snapshotShows(user, path, { batteryPct: 15 });
    expect(await command(user, path, "door_unlock")).toMatchObject({
      status: "ok",
    });
    expect(car.commands.map(({ name }) => name)).toEqual(["door_unlock"]);
    await eventually(async () =>
      expect(await allPages(user, "/alerts")).toMatchObject([
        { type: "lowBattery" },
      ]),
    );
    expect(await user.get("/vehicles")).toMatchObject([
      { relinkRequired: false },
    ]);
    expect(await server.stop("SIGTERM")).toBe(0);
  },
);

test("slow clients hold up nobody, and are dropped", async () => {
  const site = await testSite();
  const server = await site.serve();
  const { user, id, car, path } = await site.owner();
  const dawdlers = Array.from({ length: 50 }, (_, index) => {
    const socket = connect(Number(new URL(server.url).port), "127.0.0.1").on(
      "error",
      () => {},
    );
    const head = "POST /auth/invite HTTP/1.1\r\nhost: localhost\r\n";
    socket.write(
      [
        `${head}content-type: application/json\r\ncontent-length: 99\r\n\r\n{`,
        head,
        "",
      ][index % 3],
    );
    onTestFinished(() => void socket.destroy());
    return new Promise((resolve) => socket.resume().on("close", resolve));
  });
  const [deaf, attentive] = [await user.live(), await user.live()];
  await deaf.watch(id);
  deaf.socket.pause();
  await attentive.watch(id);

  expect(await command(user, path, "door_unlock")).toMatchObject({
    status: "ok",
  });
  await eventually(() =>
    expect(
      attentive.messages.findLast(({ snapshot }) => snapshot).snapshot.locked,
    ).toBe(false),
  );
  expect(car.commands).toHaveLength(1);
  await Promise.all(dawdlers);
  expect(await server.stop("SIGTERM")).toBe(0);
});
