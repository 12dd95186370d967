import {
  advanceIntent,
  noIntent,
  SETTLE_MS,
  wantedValue,
} from "@companion/core/settingIntent";
import { MINUTE, SECOND } from "@companion/core/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { testWorld } from "../../testing/testWorld";

const settings = [
  {
    command: "set_charge_limit",
    param: "percent",
    field: "chargeLimitPct",
    truth: "chargeLimitPct",
    values: [50, 80, 90, 100],
  },
  {
    command: "set_charging_amps",
    param: "charging_amps",
    field: "chargeCurrentRequestA",
    truth: "chargeAmps",
    values: [5, 8, 13, 16],
  },
];

/** The app's side: its state machine, with HTTP for the effects. */
function phoneOf(world, { user, path }, { command, param }) {
  const phone = {
    intent: noIntent,
    settleAt: Infinity,
    last: null as any,
    posts: 0,
    dispatch,
    wait,
  };
  const open = new Map<number, string>();

  async function dispatch(event) {
    const { intent, effect } = advanceIntent(phone.intent, event);
    phone.intent = intent;
    if (effect)
      phone.settleAt =
        effect === "wait" ? world.clock.now() + SETTLE_MS : Infinity;
    if (effect !== "send") return;
    phone.posts++;
    open.set(
      intent.serial,
      (
        await user.post(`${path}/commands`, {
          command,
          params: { [param]: intent.sent!.value },
        })
      ).id,
    );
  }

  async function wait(ms) {
    const until = world.clock.now() + ms;
    if (phone.settleAt <= until) {
      await world.advance(phone.settleAt - world.clock.now());
      phone.settleAt = Infinity;
      await dispatch({ type: "settle" });
    }
    await world.advance(until - world.clock.now());
    for (const [serial, id] of open) {
      const row = await user.get(`${path}/commands/${id}`);
      if (row.status === "pending") continue;
      open.delete(serial);
      if (serial === phone.intent.serial) phone.last = row;
      await dispatch({ type: "end", serial });
    }
  }
  return phone;
}

const fault = fc.record({
  effect: fc.constantFrom(
    "ignore",
    "refuse",
    "timeout",
    "lostReply",
    "error",
    "unavailable",
    "outage",
    "slow",
  ),
  on: fc.constantFrom("command", "command", "data"),
  acts: fc.boolean(),
  times: fc.integer({ min: 1, max: 2 }),
});
const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      taps: fc.array(fc.nat(3), { minLength: 1, maxLength: 4 }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      drag: fc.array(fc.nat(3), { minLength: 1, maxLength: 4 }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      pause: fc.constantFrom(300, 2 * SECOND, 8 * SECOND, 40 * SECOND),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      wakeDelayMs: fc.constantFrom(3 * SECOND, 20 * SECOND, MINUTE),
    }),
  },
  { weight: 2, arbitrary: fc.record({ fault }) },
);

test("after any edits, sleeps and failures, the screen equals the car, which holds the last value or a failure shows", async () => {
  const world = await testWorld({ settings: { MONTHLY_BUDGET_USD: "1000" } });
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...settings),
      fc.array(step, { minLength: 4, maxLength: 10 }),
      async (setting, steps: any[]) => {
        const owner = await world.ownerOf({});
        const { car, user, path, vin } = owner;
        const phone = phoneOf(world, owner, setting);
        await phone.wait(5 * SECOND);
        let asked: number | null = null;

        for (const { taps, drag, pause, wakeDelayMs, fault } of steps) {
          const values = (taps ?? drag ?? []).map(
            (index) => setting.values[index],
          );
          for (const value of values)
            await phone.dispatch({ type: taps ? "choose" : "hold", value });
          if (drag)
            await phone.dispatch({ type: "choose", value: values.at(-1) });
          asked = values.at(-1) ?? asked;
          if (pause) await phone.wait(pause);
          if (fault) world.sim.fault({ ...fault, vin, seconds: 10 });
          if (wakeDelayMs) {
            car.set({ wakeDelayMs });
            car.sleep();
          }
        }
        await phone.wait(2 * MINUTE);

        const held = car.state[setting.truth];
        const shown =
          wantedValue(phone.intent) ??
          (await user.get(`${path}/snapshot`))[setting.field];
        const outcome = phone.last?.errorCode ?? phone.last?.status;
        seen.add(outcome);
        // Only a car that could not be read back may leave the screen blank, and then a failure shows.
        if (shown === null) expect(phone.last.status).toBe("failed");
        else expect(shown).toBe(held);
        if (asked !== null && phone.last.status !== "failed")
          expect(held).toBe(asked);
        expect(outcome).not.toBe("superseded");
        expect(phone.posts).toBeLessThanOrEqual(
          steps.filter(({ taps, drag }) => taps ?? drag).length,
        );

        world.sim.clearFaults();
        await user.delete("/me");
      },
    ),
    { seed: 5, numRuns: 60 },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(["ok", "vehicle_unreachable", "value_differs"]),
  );
});

test("the maximum current follows the charger in the middle of a charge", async () => {
  const world = await testWorld({ streaming: true });
  const { car, user, path } = await world.ownerOf({});
  const ask = (charging_amps) =>
    user.request("POST", `${path}/commands`, {
      command: "set_charging_amps",
      params: { charging_amps },
    });
  car.plugIn({ maxAmps: 32 });
  await world.advance(2 * MINUTE);
  expect((await ask(24)).status).toBeLessThan(300);

  car.set({ chargerMaxAmps: 13 });
  await world.advance(MINUTE);
  expect(await ask(24)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining("from 5 to 13 A") },
  });
  expect(car.commands).toHaveLength(1);
});
