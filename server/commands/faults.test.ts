import { isDeepStrictEqual } from "node:util";
import { SEND_LIMIT_MS } from "@companion/core/command";
import { MINUTE, SECOND } from "@companion/core/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { commanding } from "../../testing/commands";
import { testWorld } from "../../testing/testWorld";

const times = fc.integer({ min: 1, max: 2 });
const tap = fc.record({
  do: fc.constant("tap" as const),
  command: fc.constantFrom(
    "trigger_homelink",
    "set_charge_limit",
    "actuate_trunk",
    "set_temps",
  ),
  twice: fc.boolean(),
});
const fault = fc.record({
  do: fc.constant("fault" as const),
  effect: fc.constantFrom(
    "timeout",
    "hang",
    "error",
    "lostReply",
    "outage",
    "unavailable",
  ),
  on: fc.constantFrom("command", "command", "command", "data", "state", "wake"),
  acts: fc.boolean(),
  times,
});
const step = fc.oneof(
  { weight: 5, arbitrary: tap },
  { weight: 3, arbitrary: fault },
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constant("wait" as const),
      seconds: fc.constantFrom(1, 4, 12, 31),
    }),
  },
  fc.record({
    do: fc.constant("sleep" as const),
    seconds: fc.constantFrom(2, 20, 45),
  }),
  fc.record({ do: fc.constant("restart" as const) }),
);

/** Each tap has values of its own, so that the car's log tells which tap acted. The trunk has none. */
const paramsOf = {
  trigger_homelink: (index: number) => ({ lat: index, lon: 1 }),
  set_charge_limit: (index: number) => ({ percent: 50 + index }),
  set_temps: (index: number) => ({
    driver_temp: 15 + index / 2,
    passenger_temp: 15,
  }),
  actuate_trunk: () => ({ which_trunk: "rear" }),
};

test(
  "under random faults, restarts and double taps, nothing acts twice or late, and no result is false",
  { timeout: 120_000 },
  async () => {
    // A server that is cut off mid-write logs that.
    const world = await testWorld({
      expectErrors: true,
      settings: { MONTHLY_BUDGET_USD: "1000" },
    });
    const story = fc.asyncProperty(
      fc.boolean(),
      fc.array(step, { minLength: 6, maxLength: 16 }),
      async (signing, steps) => {
        const { user, car, path, post, fault } = await commanding(world, {
          model: "cybertruck",
          state: { signing },
        });
        let taps = 0;
        for (const [index, next] of steps.entries()) {
          if (next.do === "tap") {
            const send = () =>
              post(next.command, paramsOf[next.command](index), `tap-${index}`);
            await Promise.all(next.twice ? [send(), send()] : [send()]);
            taps++;
          } else if (next.do === "fault") {
            // Tesla's own 408 says that the car heard nothing; only the proxy's wording can hide an action.
            const acts =
              next.acts && (signing || next.effect !== "unavailable");
            fault({
              effect: next.effect,
              on: next.on,
              times: next.times,
              acts,
            });
          } else if (next.do === "sleep") {
            car.set({ wakeDelayMs: next.seconds * SECOND });
            car.sleep();
          } else
            await (next.do === "wait"
              ? world.advance(next.seconds * SECOND)
              : world.restart());
        }
        await world.advance(3 * MINUTE);

        const rows: any[] = (await user.get(`${path}/commands`)).items;
        expect(rows).toHaveLength(taps);
        const within = (at: number, row: any) =>
          at >= Date.parse(row.at) &&
          at <=
            Math.min(
              Date.parse(row.finishedAt),
              Date.parse(row.at) + SEND_LIMIT_MS,
            );
        for (const row of rows) {
          expect(row.status).not.toBe("pending");
          const twins = rows.filter(
            ({ command, params }) =>
              command === row.command && isDeepStrictEqual(params, row.params),
          );
          const acts = car.commands.filter(
            ({ name, params }) =>
              name === row.command && isDeepStrictEqual(params, row.params),
          );
          const ok = twins.filter(({ status }) => status === "ok").length;
          const unknown = twins.filter(
            ({ errorCode }) => errorCode === "outcome_unknown",
          ).length;
          expect(
            acts.length,
            `${row.command}: a false ok`,
          ).toBeGreaterThanOrEqual(ok);
          expect(
            acts.length,
            `${row.command}: doubled, or a false failure`,
          ).toBeLessThanOrEqual(ok + unknown);
          for (const { at } of acts)
            expect(
              twins.some((twin) => within(at, twin)),
              `${row.command}: late`,
            ).toBe(true);
        }
        world.sim.clearFaults();
        await user.delete("/me");
      },
    );
    await fc.assert(story, {
      numRuns: Number(process.env.RUNS ?? 30),
      seed: 4,
      endOnFailure: true,
    });
  },
);
