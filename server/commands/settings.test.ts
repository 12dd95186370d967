import { DAY, HOUR, MINUTE, SECOND } from "@companion/core/time";
import { expect, test } from "vitest";
import { commanding } from "../../testing/commands";
import { testWorld } from "../../testing/testWorld";

test("a limit or current out of range gets a 400 that names the range, and nothing reaches the car", async () => {
  const world = await testWorld();
  const { car, vin, post, sleep } = await commanding(world);
  car.plugIn({ maxAmps: 13, start: false });
  await world.services.polling.readNow(vin);
  await sleep();

  for (const percent of [45, 101, 80.5, "80", null, undefined]) {
    expect(await post("set_charge_limit", { percent })).toMatchObject({
      status: 400,
      body: {
        code: "invalid_request",
        message: "percent must be a whole number from 50 to 100 %",
      },
    });
  }
  for (const charging_amps of [4, 14, 10.5, undefined]) {
    expect(await post("set_charging_amps", { charging_amps })).toMatchObject({
      status: 400,
      body: {
        message:
          "charging_amps must be a whole number from 5 to 13 A, the attached charger's maximum",
      },
    });
  }
  expect(car.calls).toEqual([]);
});

test("a value that the car ignores fails, with the value that the car holds", async () => {
  const { fault, run, snapshot, sent } = await commanding(await testWorld());
  fault({ effect: "ignore" });
  expect(await run("set_charge_limit", { percent: 90 })).toMatchObject({
    status: "failed",
    errorCode: "value_differs",
    error: "the car holds another value: 80",
    carValue: 80,
  });
  expect((await snapshot()).chargeLimitPct).toBe(80);
  expect(sent()).toHaveLength(1);
});

test("a current that the charger has just capped fails with the capped value", async () => {
  const { car, run, snapshot } = await commanding(await testWorld(), {
    state: { chargeAmps: 8 },
  });
  car.plugIn({ maxAmps: 10 });
  expect(await run("set_charging_amps", { charging_amps: 14 })).toMatchObject({
    errorCode: "value_differs",
    carValue: 10,
  });
  expect(await snapshot()).toMatchObject({
    chargeCurrentRequestA: 10,
    maxCurrentA: 10,
  });
});

test("a value that cannot be read back is not called set", async () => {
  const { fault, run } = await commanding(await testWorld());
  fault({ effect: "error", on: "data" });
  expect((await run("set_charge_limit", { percent: 90 })).errorCode).toBe(
    "outcome_unknown",
  );
});

test("a newer value replaces those that wait for the wake, and leaves other settings alone", async () => {
  const world = await testWorld();
  const { car, post, end, sleep } = await commanding(world, {
    state: { wakeDelayMs: 15 * SECOND },
  });
  await sleep();
  const ids = [];
  for (const [command, params] of [
    ["set_charge_limit", { percent: 60 }],
    ["set_charging_amps", { charging_amps: 8 }],
    ["set_charge_limit", { percent: 70 }],
    ["set_charge_limit", { percent: 95 }],
  ] as const) {
    ids.push((await post(command, params)).body.id);
    await world.advance(2 * SECOND);
  }
  const endings = [];
  for (const id of ids) endings.push(await end(id));

  expect(endings.map(({ errorCode }) => errorCode)).toEqual([
    "superseded",
    null,
    "superseded",
    null,
  ]);
  expect(car.commands.map(({ params }) => params)).toEqual([
    { charging_amps: 8 },
    { percent: 95 },
  ]);
  expect(car.wakes).toHaveLength(1);
  expect(endings.filter(({ woke }) => woke)).toHaveLength(1);
});

test("going back to the car's own value cancels the change that waits", async () => {
  const world = await testWorld();
  const { post, run, sleep, sent } = await commanding(world);
  await sleep();
  await post("set_charge_limit", { percent: 60 });
  expect(await run("set_charge_limit", { percent: 80 })).toMatchObject({
    status: "ok",
    alreadySo: true,
  });
  await world.advance(MINUTE);
  expect(sent()).toEqual([]);
});

test("a value that is already set sends nothing and wakes nothing, until our knowledge is old", async () => {
  const world = await testWorld();
  const { car, run, sent } = await commanding(world);
  await world.advance(2 * HOUR);
  expect(await run("set_charge_limit", { percent: 80 })).toMatchObject({
    status: "ok",
    alreadySo: true,
  });
  expect([car.wakes, sent()]).toEqual([[], []]);

  car.set({ chargeLimitPct: 60 }, { quietly: true });
  await world.advance(DAY / 2);
  expect(await run("set_charge_limit", { percent: 80 })).toMatchObject({
    status: "ok",
    alreadySo: false,
    woke: true,
  });
  expect(car.state.chargeLimitPct).toBe(80);
});

test("an awake car is asked before its value is called already set", async () => {
  const world = await testWorld();
  const { car, run, sent } = await commanding(world);
  await world.advance(MINUTE);
  expect((await run("set_charge_limit", { percent: 80 })).alreadySo).toBe(true);
  expect(sent()).toEqual([]);

  car.set({ chargeLimitPct: 60 });
  expect((await run("set_charge_limit", { percent: 80 })).alreadySo).toBe(
    false,
  );
  expect(car.state.chargeLimitPct).toBe(80);
});
