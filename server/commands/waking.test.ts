import { MINUTE, SECOND } from "@companion/core/time";
import { expect, test } from "vitest";
import { commanding } from "../../testing/commands";
import { testWorld } from "../../testing/testWorld";

async function sleeping(state: object = {}) {
  const world = await testWorld();
  const owner = await commanding(world, { state: { locked: false, ...state } });
  await owner.sleep();
  return { world, ...owner };
}

test("a car that comes online 20 s after the wake gets the command once, within moments", async () => {
  const { world, car, post, row, end, acted } = await sleeping({
    wakeDelayMs: 20 * SECOND,
  });
  const { body } = await post("door_lock");
  expect(body).toMatchObject({
    status: "pending",
    source: "user",
    error: null,
  });
  await world.advance(10 * SECOND);
  expect(await row(body.id)).toMatchObject({
    status: "pending",
    phase: "waking",
  });

  expect(await end(body.id)).toMatchObject({ status: "ok", woke: true });
  expect(acted()).toEqual(["door_lock"]);
  expect(car.wakes).toHaveLength(1);
  expect(car.commands[0]!.at - car.wakes[0]!.at).toBeLessThanOrEqual(
    21.25 * SECOND,
  );
});

test("a car that comes online in the last second still gets it", async () => {
  const { run } = await sleeping({ wakeDelayMs: 29.5 * SECOND });
  expect((await run("door_lock")).status).toBe("ok");
});

test("a car that takes 60 s fails at 30 s, and never gets the command", async () => {
  const { world, run, sent } = await sleeping({ wakeDelayMs: MINUTE });
  const row = await run("door_unlock");
  expect(row).toMatchObject({
    status: "failed",
    error: "vehicle unreachable",
    errorCode: "vehicle_unreachable",
  });
  expect(Date.parse(row.finishedAt) - Date.parse(row.at)).toBe(30 * SECOND);
  await world.advance(10 * MINUTE);
  expect(sent()).toEqual([]);
});

test("commands that wait together share one wake, and keep their order", async () => {
  const { world, car, post, end, acted } = await sleeping({
    wakeDelayMs: 12 * SECOND,
  });
  await post("door_lock");
  await world.advance(3 * SECOND);
  await post("auto_conditioning_start");
  const last = await end((await post("flash_lights")).body.id);
  expect(last).toMatchObject({ status: "ok", woke: false });
  expect(acted()).toEqual([
    "door_lock",
    "auto_conditioning_start",
    "flash_lights",
  ]);
  expect(car.wakes).toHaveLength(1);
});

test("each waiting command has its own 30 s, and a later try wakes again", async () => {
  const { world, car, post, end, run } = await sleeping({ wakeDelayMs: null });
  await post("door_lock");
  await world.advance(20 * SECOND);
  const second = await end((await post("honk_horn")).body.id);
  expect(Date.parse(second.finishedAt) - Date.parse(second.at)).toBe(
    30 * SECOND,
  );
  expect(car.wakes).toHaveLength(1);
  await run("door_lock");
  expect(car.wakes).toHaveLength(2);
});

test("Wake and Lock work on a car that Tesla lists as offline", async () => {
  const { user, path, run, end, sleep, snapshot } = await sleeping({
    sleepWording: "offline",
  });
  expect((await snapshot()).state).toBe("offline");
  const woken = await end((await user.post(`${path}/wake`)).id);
  expect(woken).toMatchObject({ command: "wake_up", status: "ok", woke: true });
  expect((await snapshot()).state).toBe("online");
  await sleep();
  expect((await run("door_lock")).status).toBe("ok");
});

test("a car believed asleep that is online is not woken", async () => {
  const { car, run } = await sleeping();
  car.wake();
  expect(await run("door_lock")).toMatchObject({ status: "ok", woke: false });
  expect(await run("wake_up")).toMatchObject({ status: "ok", alreadySo: true });
  expect(car.wakes).toEqual([]);
});

test.each([
  ["modelY", "door_unlock"],
  ["modelY", "honk_horn"],
  ["modelS", "door_unlock"],
  ["modelS", "honk_horn"],
] as const)(
  "a %s believed online that proves asleep is woken, and gets %s once",
  async (model, command) => {
    const { car, run, acted } = await commanding(await testWorld(), { model });
    car.sleep();
    expect(await run(command)).toMatchObject({ status: "ok", woke: true });
    expect(acted()).toEqual([command]);
    expect(car.wakes).toHaveLength(1);
  },
);

test("a car that is still starting up is asked again", async () => {
  const { fault, run, acted } = await commanding(await testWorld(), {
    model: "modelS",
  });
  fault({ effect: "unavailable", on: "command", times: 1 });
  expect((await run("honk_horn")).status).toBe("ok");
  expect(acted()).toEqual(["honk_horn"]);
});

test("a wake whose reply is lost is not repeated", async () => {
  const { car, fault, run } = await sleeping();
  fault({ effect: "lostReply", on: "wake" });
  expect(await run("door_lock")).toMatchObject({ status: "ok", woke: true });
  expect(car.wakes).toHaveLength(1);
});

test("a car that has slept since it was linked takes commands", async () => {
  const { run, snapshot } = await commanding(await testWorld(), {
    asleep: true,
  });
  expect((await snapshot()).locked).toBeNull();
  expect((await run("door_unlock")).status).toBe("ok");
  expect((await snapshot()).locked).toBe(false);
});

test("other features can wait for a command, name themselves, and forbid the wake", async () => {
  const { world, car, id } = await sleeping();
  const { commands, links } = world.services;
  const link = (await links.byId.get(id))!;
  const request = {
    command: "door_lock",
    source: "automation",
    sourceName: "Night",
  } as const;

  expect(await commands.run(link, { ...request, wake: false })).toMatchObject({
    errorCode: "vehicle_unreachable",
  });
  expect(car.wakes).toEqual([]);

  const ending = commands.run(link, request);
  await world.advance(10 * SECOND);
  expect(await ending).toMatchObject({
    status: "ok",
    source: "automation",
    sourceName: "Night",
    woke: true,
  });
});
