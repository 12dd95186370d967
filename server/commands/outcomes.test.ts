import { MINUTE, SECOND } from "@companion/core/time";
import { describe, expect, test } from "vitest";
import { commanding } from "../../testing/commands";
import { testWorld } from "../../testing/testWorld";

const rear = { which_trunk: "rear" };

describe.each(["modelY", "modelS"] as const)("on a %s", (model) => {
  const start = async (state: object = {}) =>
    commanding(await testWorld(), { model, state });

  test("starting a charge at the limit is a success, and an unplugged car's refusal is not", async () => {
    const { car, run, snapshot } = await start({ batteryPct: 80 });
    expect(await run("charge_start")).toMatchObject({
      status: "failed",
      errorCode: "refused",
      refusal: "unplugged",
    });
    car.plugIn();
    expect(await run("charge_start")).toMatchObject({
      status: "ok",
      alreadySo: true,
    });
    expect((await snapshot()).chargeState).not.toBe("charging");
  });

  test("a trunk that moves despite a 503 is read back, and not moved again", async () => {
    const { car, fault, run, sent } = await start();
    // Opened by hand since the last read, so only a fresh look tells which way it will move.
    car.set({ trunkOpen: true });
    fault({ effect: "error", on: "command", acts: true });
    expect((await run("actuate_trunk", rear)).status).toBe("ok");
    expect(sent()).toHaveLength(1);
    expect(car.state.trunkOpen).toBe(false);
  });

  test.each(["timeout", "hang", "lostReply", "error"] as const)(
    "a honk that ends in %s has an unknown outcome, and is sent once",
    async (effect) => {
      const { fault, run, sent } = await start();
      fault({ effect, on: "command", times: 1 });
      expect(await run("honk_horn")).toMatchObject({
        status: "failed",
        error: "outcome unknown",
        errorCode: "outcome_unknown",
      });
      expect(sent()).toHaveLength(1);
    },
  );

  test("a lock is sent again only once the car shows that it was not locked", async () => {
    const { fault, run, sent, acted } = await start({ locked: false });
    fault({ effect: "error", on: "command", times: 1 });
    expect((await run("door_lock")).status).toBe("ok");
    expect(acted()).toEqual(["door_lock"]);
    fault({ effect: "error", on: "command" });
    expect((await run("door_unlock")).errorCode).toBe("not_applied");
    expect(sent()).toHaveLength(4);
  });

  test("seat heat starts the climate first only when it is off, and says so", async () => {
    const { car, run, acted } = await start();
    const heat = (level: number) =>
      run("remote_seat_heater_request", { seat_position: 0, level });
    expect(await heat(0)).toMatchObject({
      status: "ok",
      climateStarted: false,
    });
    expect(await heat(3)).toMatchObject({ status: "ok", climateStarted: true });
    expect(acted()).toEqual([
      "auto_conditioning_start",
      "remote_seat_heater_request",
    ]);
    expect(await heat(2)).toMatchObject({
      status: "ok",
      climateStarted: false,
    });
    car.set({ climateOn: false });
    expect(await heat(1)).toMatchObject({ status: "ok", climateStarted: true });
  });
});

test("the proxy's 'asleep' after a honk that sounded does not bring a second honk", async () => {
  const { fault, run, acted } = await commanding(await testWorld());
  fault({ effect: "unavailable", on: "command", acts: true, times: 1 });
  expect((await run("honk_horn")).errorCode).toBe("outcome_unknown");
  expect(acted()).toEqual(["honk_horn"]);
});

test.each(["outage", "zeroFilled", "stale"] as const)(
  "when the reply is lost and the read gives %s, the lock's state becomes unknown",
  async (effect) => {
    const { fault, run, snapshot, sent } = await commanding(await testWorld());
    fault({ effect: "lostReply", on: "command" });
    fault({ effect, on: "data", seconds: 600 });
    expect((await run("door_unlock")).errorCode).toBe("outcome_unknown");
    expect((await snapshot()).locked).toBeNull();
    expect(sent()).toHaveLength(1);
  },
);

test.each([
  [{ effect: "rateLimit" }, "rate_limited"],
  [{ effect: "billing" }, "billing_limit"],
  [{ effect: "refuse", reason: "closures_open" }, "refused"],
] as const)("%o fails as %s", async (problem, errorCode) => {
  const { fault, run, sent } = await commanding(await testWorld());
  fault({ ...problem, on: "command" });
  expect(await run("door_lock")).toMatchObject({ status: "failed", errorCode });
  expect(sent()).toHaveLength(1);
});

test("the same Idempotency-Key acts once: at the same moment, later, and after a restart", async () => {
  const world = await testWorld();
  const { post, acted } = await commanding(world);
  const replies = await Promise.all(
    [1, 2, 3].map(() => post("honk_horn", {}, "tap")),
  );
  await world.restart();
  await world.advance(30 * MINUTE);
  replies.push(await post("honk_horn", {}, "tap"));

  expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  expect(replies.at(-1)!.body.status).toBe("ok");
  expect(await post("flash_lights", {}, "tap")).toMatchObject({
    status: 409,
    body: { code: "key_reused" },
  });
  expect(acted()).toEqual(["honk_horn"]);
});

test("after a crash, what was being sent is unknown, what waited was not sent, and nothing is resent", async () => {
  const world = await testWorld({ expectErrors: true });
  const { fault, post, row, sent } = await commanding(world);
  fault({ effect: "hang", on: "command", acts: true, times: 1 });
  const ids = [
    (await post("actuate_trunk", rear)).body.id,
    (await post("honk_horn")).body.id,
  ];
  await world.restart();

  expect(await Promise.all(ids.map(row))).toMatchObject([
    { status: "failed", errorCode: "outcome_unknown" },
    { status: "failed", errorCode: "interrupted" },
  ]);
  await world.advance(5 * MINUTE);
  expect(sent()).toHaveLength(1);
});

test("a command that another server has closed is never sent", async () => {
  const world = await testWorld();
  const { post, sleep, sent } = await commanding(world);
  await sleep();
  await post("door_unlock");
  await world.services.db
    .updateTable("commands")
    .set({ status: "failed", errorCode: "interrupted" })
    .execute();
  await world.advance(MINUTE);
  expect(sent()).toEqual([]);
});

test("a command stuck behind slow ones expires, and is not sent late", async () => {
  const world = await testWorld();
  const { fault, post, end, acted } = await commanding(world);
  fault({ effect: "slow", on: "command", seconds: 14 });
  for (let count = 0; count < 4; count++) await post("media_next_track");
  expect((await end((await post("door_unlock")).body.id)).errorCode).toBe(
    "expired",
  );
  await world.advance(MINUTE);
  expect(acted()).not.toContain("door_unlock");
});

test("open apps hear each step", async () => {
  const world = await testWorld();
  const { user, id, run, sleep } = await commanding(world);
  await sleep();
  const live = await user.live();
  await run("door_unlock");
  await world.advance(SECOND);
  await live.watch(id);
  const steps = live.messages
    .filter(({ type }) => type === "command")
    .map(({ command }) => command.phase ?? command.status);
  expect(steps).toEqual(["queued", "waking", "sending", "ok"]);
  live.close();
});
