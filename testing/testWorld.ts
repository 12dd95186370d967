import { expect, onTestFinished } from "vitest";
import { startWorld, type WorldOptions } from "./world";

const ERROR_LEVEL = 50;

/** A world that closes when the test ends, and fails it if the server logged an error. */
export async function testWorld({
  expectErrors = false,
  ...options
}: WorldOptions & { expectErrors?: boolean } = {}) {
  const world = await startWorld(options);
  onTestFinished(async () => {
    await world.close();
    if (!expectErrors)
      expect(world.logs.filter(({ level }) => level >= ERROR_LEVEL)).toEqual(
        [],
      );
  });
  return world;
}
