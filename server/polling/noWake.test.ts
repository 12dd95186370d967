import { HOUR, MINUTE } from "@companion/core/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { watchFor } from "../../testing/reads";
import { startWorld, type World } from "../../testing/world";

type Scene = Awaited<ReturnType<World["ownerOf"]>> & { world: World };

const screens = [
  "snapshot",
  "usage",
  "commands",
  "rules",
  "trips",
  "sessions",
  "parking",
  "health",
  "schedules",
  "automations",
];

const deeds = {
  drive: ({ car }: Scene) => car.drive({ minutes: 6 }),
  charge: ({ car }: Scene) => car.plugIn({ type: "DC" }),
  unlock: ({ car }: Scene) => car.set({ locked: false }),
  sentry: ({ car }: Scene) => car.sentryEvent(),
  dropOut: ({ car }: Scene) => car.dropOut(7 * MINUTE),
  killStream: ({ car }: Scene) => car.set({ streamDead: true }),
  deleteConfig: ({ car }: Scene) => car.deleteTelemetryConfig(),
  fail: ({ world }: Scene) =>
    world.sim.fault({ effect: "unavailable", on: "data", times: 3 }),
  expire: ({ world, account }: Scene) => world.sim.expireAccessTokens(account),
  restart: ({ world }: Scene) => world.restart(),
  watch: ({ world, user, id }: Scene) => watchFor(world, user, id, MINUTE),
  browse: ({ user, path }: Scene) =>
    Promise.all(
      screens.map((screen) => user.request("GET", `${path}/${screen}`)),
    ),
  pull: ({ user }: Scene) => user.post("/vehicles/refresh"),
  command: ({ user, path }: Scene) =>
    user.post(`${path}/commands`, { command: "door_lock" }),
};

const days = fc.record({
  streaming: fc.boolean(),
  sleepWording: fc.constantFrom("asleep", "offline"),
  steps: fc.array(
    fc.record({
      deed: fc.constantFrom(...(Object.keys(deeds) as (keyof typeof deeds)[])),
      minutes: fc.integer({ min: 1, max: 45 }),
    }),
    { minLength: 6, maxLength: 10 },
  ),
});

test(
  "on a random day only a command wakes the car, and left alone it falls asleep",
  { timeout: 120_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(days, async ({ streaming, sleepWording, steps }) => {
        const world = await startWorld({ streaming });
        try {
          const scene = {
            world,
            ...(await world.ownerOf({ state: { sleepWording } })),
          };
          const { car } = scene;
          for (const { deed, minutes } of steps) {
            car.clearLog();
            await deeds[deed](scene);
            await world.advance(minutes * MINUTE);
            expect(car.wakes.length).toBeLessThanOrEqual(
              deed === "command" ? 1 : 0,
            );
          }
          car.set({ sentryMode: false });
          car.unplug();
          await world.advance(HOUR);
          expect(car.state.presence).toBe("asleep");
          expect(world.logs.filter(({ level }) => level >= 50)).toEqual([]);
        } finally {
          await world.close();
        }
      }),
      { numRuns: Number(process.env.TEST_RUNS ?? 12) },
    );
  },
);
