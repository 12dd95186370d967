import { WATCH_REPEAT_MS } from "@companion/core/live";
import type { Car } from "../simulator";
import type { Client } from "./client";
import { testWorld } from "./testWorld";
import type { World } from "./world";

/** A world with one owner of one car. `snapshot` is what the app would read. */
export async function followedCar(
  options: Parameters<typeof testWorld>[0] = {},
  spec: Parameters<World["ownerOf"]>[0] = {},
) {
  const world = await testWorld(options);
  const owner = await world.ownerOf(spec);
  const snapshot = () => owner.user.get(`${owner.path}/snapshot`);
  return { world, snapshot, ...owner };
}

export function callsOf(car: Car, kind: Car["calls"][number]["kind"]) {
  return car.calls.filter((call) => call.kind === kind);
}

export function gapsBetween(calls: { at: number }[]) {
  return calls.slice(1).map(({ at }, index) => at - calls[index].at);
}

/** Keeps a car on screen for a while, as the app does. */
export async function watchFor(
  world: World,
  user: Client,
  vehicleId: string,
  ms: number,
  meanwhile: () => Promise<unknown> = async () => {},
) {
  const app = await user.live();
  for (let left = ms; left > 0; left -= WATCH_REPEAT_MS) {
    await app.watch(vehicleId);
    for (let half = 0; half < 2; half++) {
      await world.advance(WATCH_REPEAT_MS / 2);
      await meanwhile();
    }
  }
  await app.watch(null);
  app.close();
  return app.messages;
}
