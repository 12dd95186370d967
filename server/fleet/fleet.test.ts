import { MINUTE, SECOND } from "@companion/core/time";
import { expect, test } from "vitest";
import { followedCar } from "../../testing/reads";
import type { Observer } from "./observer";

async function observed(observe: Observer["observe"], expectErrors = false) {
  const scene = await followedCar({ expectErrors });
  const { fleet } = scene.world.services;
  fleet.observe({ name: "test", observe });
  const stream = (cabinC: number) =>
    fleet.report(scene.vin, { source: "stream", reading: { cabinC } });
  return { ...scene, stream };
}

test("a change whose records cannot be written is not half stored, and is tried again", async () => {
  let broken = true;
  const { world, stream, snapshot } = await observed(
    () => ({
      write: async () => broken && Promise.reject(new Error("disk full")),
    }),
    true,
  );
  expect(await stream(5)).toBe(false);
  const row = await world.services.db
    .selectFrom("cars")
    .select("snapshot")
    .executeTakeFirstOrThrow();
  expect(JSON.parse(row.snapshot).cabinC).not.toBe(5);
  broken = false;
  await world.advance(5 * SECOND);
  expect((await snapshot()).cabinC).toBe(5);
});

test("an observer that throws does not stop the snapshot", async () => {
  const { stream, snapshot } = await observed(() => {
    throw new Error("fault");
  }, true);
  expect(await stream(5)).toBe(true);
  expect((await snapshot()).cabinC).toBe(5);
});

test("an observer's memory survives a restart", async () => {
  const { world, stream } = await observed(({ now }, memory: any) => {
    const dueAt = memory ?? now + MINUTE;
    return { memory: dueAt, dueAt };
  });
  await stream(5);
  const dueAt = world.clock.now() + MINUTE;
  await world.stopServer();
  await world.advance(SECOND);
  await world.startServer();
  expect([...world.services.fleet.cars()][0].memory.test).toBe(dueAt);
});
