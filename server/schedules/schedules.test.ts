import { DAY, HOUR, MINUTE, SECOND } from "@companion/core/time";
import { describe, expect, test } from "vitest";
import { HOME, WORK } from "../../simulator";
import { testWorld } from "../../testing/testWorld";

// The world starts on a Monday at 08:00.
const atNine = {
  days: [0, 1, 2, 3, 4, 5, 6],
  startTime: "09:00",
  targetPct: 90,
};

async function setUp({
  streaming = false,
  car: spec = {},
  scopes = undefined as string[] | undefined,
} = {}) {
  const world = await testWorld({
    streaming,
    settings: { MONTHLY_BUDGET_USD: "1000" },
  });
  const owner = await world.ownerOf(spec, { scopes });
  await world.advance(5 * SECOND);
  const { user } = owner;
  const schedules = `${owner.path}/schedules`;
  const list = () => user.get(schedules);
  async function add(body = {}) {
    const { id } = await user.post(schedules, { ...atNine, ...body });
    await world.advance(40 * SECOND);
    return `${schedules}/${id}`;
  }
  return { ...owner, world, schedules, list, add };
}

describe("storing", () => {
  test("the car gets both parts, with the ready-by time on the next morning", async () => {
    const { car, add, list } = await setUp();
    await add({
      days: [6, 1, 1],
      startTime: "23:30",
      precondition: true,
      readyBy: "07:15",
    });

    expect(await list()).toMatchObject([
      {
        days: [1, 6],
        targetPct: 90,
        enabled: true,
        carStatus: "stored",
        errorCode: null,
      },
    ]);
    expect(car.state.chargeSchedules).toMatchObject([
      {
        days: 2 | 64,
        startTime: 1410,
        enabled: true,
        lat: expect.closeTo(HOME.lat),
      },
    ]);
    expect(car.state.preconditionSchedules).toMatchObject([
      { days: 4 | 1, readyBy: 435 },
    ]);
  });

  test("an edit replaces it, a new target alone leaves the car asleep, and a delete removes it", async () => {
    const { world, user, car, add, list } = await setUp();
    const schedule = await add({ precondition: true });
    await user.put(schedule, {
      startTime: "10:00",
      precondition: false,
      enabled: false,
    });
    await world.settle();
    expect(car.state.chargeSchedules).toMatchObject([
      { startTime: 600, enabled: false },
    ]);
    expect(car.state.preconditionSchedules).toEqual([]);

    car.sleep();
    expect(await user.patch(schedule, { targetPct: 60 })).toMatchObject({
      targetPct: 60,
      carStatus: "stored",
    });
    await world.advance(20 * MINUTE);
    expect(car.wakes).toEqual([]);

    expect(await user.request("DELETE", schedule)).toMatchObject({
      status: 202,
      body: { carStatus: "removing" },
    });
    await world.advance(10 * SECOND);
    expect(car.state.chargeSchedules).toEqual([]);
    expect(await list()).toEqual([]);
  });

  test("a repeated request and a lost reply leave one schedule", async () => {
    const { world, user, car, schedules, list } = await setUp();
    world.sim.fault({ effect: "lostReply", on: "command", times: 1 });
    const [first, second] = await Promise.all([
      user.post(schedules, atNine),
      user.post(schedules, atNine),
    ]);
    await world.advance(10 * SECOND);

    expect(second.id).toBe(first.id);
    expect(await list()).toMatchObject([{ carStatus: "stored" }]);
    expect(car.commands).toHaveLength(1);
    expect(car.state.chargeSchedules).toHaveLength(1);
  });

  test("one that the car ignores is not shown as stored, and can be sent again", async () => {
    const { world, user, car, add } = await setUp();
    world.sim.fault({ effect: "ignore", on: "command", times: 1 });
    const schedule = await add();
    expect(await user.get(schedule)).toMatchObject({
      carStatus: "failed",
      errorCode: "not_taken",
    });

    await user.put(schedule, {});
    await world.settle();
    expect(await user.get(schedule)).toMatchObject({
      carStatus: "stored",
      errorCode: null,
    });
    expect(car.state.chargeSchedules).toHaveLength(1);
  });

  test("an unreachable car keeps what it holds, and the list says so", async () => {
    const { world, user, car, add, list } = await setUp();
    const held = await add();
    car.set({ wakeDelayMs: null });
    car.sleep();
    await world.advance(20 * MINUTE);
    const unsent = await add({ startTime: "10:00" });
    await user.delete(held);
    await world.advance(40 * SECOND);
    expect(await list()).toMatchObject([
      { carStatus: "not_removed", errorCode: "vehicle_unreachable" },
      { carStatus: "failed", errorCode: "vehicle_unreachable" },
    ]);

    car.clearLog();
    await user.delete(unsent);
    await user.delete(`${held}?forget=true`);
    expect(await list()).toEqual([]);
    expect(car.wakes).toEqual([]);
  });

  test("one cut off by a restart is not sent late", async () => {
    const { world, user, car, schedules, list } = await setUp();
    car.sleep();
    await user.post(schedules, atNine);
    await world.settle();
    await world.restart();
    await world.advance(5 * MINUTE);
    expect(await list()).toMatchObject([{ carStatus: "failed" }]);
    expect(car.commands).toEqual([]);
  });

  test("unlinking takes them out of the car", async () => {
    const { user, car, path, add } = await setUp();
    await add({ precondition: true });
    await add({ startTime: "22:00" });
    await user.delete(path);
    expect([
      ...car.state.chargeSchedules,
      ...car.state.preconditionSchedules,
    ]).toEqual([]);
  });
});

describe("refusals", () => {
  test("bad input names its field, and reaches nothing", async () => {
    const { user, car, schedules, list } = await setUp();
    for (const bad of [
      { targetPct: 45 },
      { targetPct: 80.5 },
      { targetPct: undefined },
      { days: [] },
      { days: [7] },
      { startTime: "24:00" },
      { readyBy: "7" },
      { lat: 25 },
    ]) {
      const { status, body } = await user.request("POST", schedules, {
        ...atNine,
        ...bad,
      });
      expect([status, body.message]).toEqual([
        400,
        expect.stringContaining(Object.keys(bad)[0]!),
      ]);
    }
    expect([...(await list()), ...car.commands]).toEqual([]);
  });

  test.each([
    [{ car: { model: "modelS" } }, 409, "not_available"],
    [{ car: { asleep: true } }, 409, "place_unknown"],
    [
      { scopes: ["vehicle_device_data", "vehicle_location"] },
      403,
      "not_permitted",
    ],
    [{ scopes: ["vehicle_device_data", "vehicle_cmds"] }, 403, "not_permitted"],
  ])("%j gets %i %s", async (options, status, code) => {
    const { user, car, schedules } = await setUp(options);
    expect(await user.request("POST", schedules, atNine)).toMatchObject({
      status,
      body: { code },
    });
    expect([...car.wakes, ...car.commands]).toEqual([]);
  });

  test("the eleventh is refused, and another driver sees none of them", async () => {
    const { world, user, vin, schedules } = await setUp();
    for (let hour = 10; hour < 20; hour++)
      await user.post(schedules, { ...atNine, startTime: `${hour}:00` });
    expect((await user.request("POST", schedules, atNine)).body.code).toBe(
      "too_many_schedules",
    );

    const { id: account } = world.sim.addAccount({});
    world.sim.share(vin, account, {});
    const driver = await world.owner({ account });
    const theirs = `${await driver.carPath(vin)}/schedules`;
    const [{ id }] = await user.get(schedules);
    expect(await driver.get(theirs)).toEqual([]);
    expect((await driver.request("DELETE", `${theirs}/${id}`)).status).toBe(
      404,
    );
  });
});

describe("when one is due", () => {
  test.each([false, true])(
    "the limit becomes its target, with no wake and across a restart (streaming: %s)",
    async (streaming) => {
      const { world, car, add, list } = await setUp({ streaming });
      await add();
      car.plugIn();
      await world.advance(50 * MINUTE);
      expect(car.state).toMatchObject({
        presence: "asleep",
        chargeLimitPct: 80,
      });

      await world.restart();
      await world.advance(11 * MINUTE);
      expect(car.state).toMatchObject({
        chargingState: "Charging",
        chargeLimitPct: 90,
      });
      expect(car.wakes).toEqual([]);
      expect(await list()).toMatchObject([
        { lastOutcome: "set", lastDueAt: "2027-01-04T05:00:00.000Z" },
      ]);
    },
  );

  test.each([
    ["not_online", {}, () => {}],
    ["not_plugged_in", {}, (car) => car.set({ sentryMode: true })],
    ["elsewhere", WORK, (car) => car.plugIn({ maxAmps: 6 })],
  ])("the limit is left alone: %s", async (lastOutcome, place, arrange) => {
    const { world, car, add, list } = await setUp();
    await add(place);
    arrange(car);
    await world.advance(1.6 * HOUR);
    expect(await list()).toMatchObject([{ lastOutcome }]);
    expect(car.state.chargeLimitPct).toBe(80);
    expect(car.wakes).toEqual([]);
  });

  test.each([
    ["in the car", 85, ({ car }) => car.set({ chargeLimitPct: 85 })],
    [
      "in the app, to the value that it had",
      80,
      ({ user, path }) =>
        user.post(`${path}/commands`, {
          command: "set_charge_limit",
          params: { percent: 80 },
        }),
    ],
  ])("a limit set %s wins for one charge", async (_, percent, setByHand) => {
    const owner = await setUp();
    const { world, car, add, list } = owner;
    await add();
    car.plugIn();
    await setByHand(owner);
    await world.advance(1.1 * HOUR);
    expect(car.state.chargeLimitPct).toBe(percent);
    expect(await list()).toMatchObject([{ lastOutcome: "hand_set" }]);

    await world.advance(DAY);
    expect(car.state.chargeLimitPct).toBe(90);
  });

  test("one deleted in the car sets nothing, and is marked", async () => {
    const { world, car, add, list } = await setUp();
    await add();
    car.set({ chargeSchedules: [] });
    car.plugIn({ maxAmps: 6 });
    await world.advance(1.1 * HOUR);
    expect(car.state.chargeLimitPct).toBe(80);
    expect(await list()).toMatchObject([{ carStatus: "missing" }]);
  });
});
