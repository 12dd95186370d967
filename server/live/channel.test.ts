import { MINUTE } from "@companion/core/time";
import { expect, test } from "vitest";
import { callsOf, followedCar } from "../../testing/reads";

test("watching gives the snapshot at once, then each change, until the app looks away", async () => {
  const { world, user, id, vin } = await followedCar();
  const report = (cabinC: number) =>
    world.services.fleet.report(vin, { source: "stream", reading: { cabinC } });
  const app = await user.live();
  await app.watch(id);
  expect(app.messages[0]).toMatchObject({
    type: "snapshot",
    snapshot: { vehicleId: id, batteryPct: 72 },
  });
  await report(5);
  await app.watch(null);
  await report(6);
  await app.watch(null);
  expect(app.messages.at(-1).snapshot.cabinC).toBe(5);
});

test("someone else's car sends nothing, and is not read on their account", async () => {
  const { world, id, car } = await followedCar();
  const app = await (await world.signIn("stranger")).live();
  await app.watch(id);
  await world.advance(MINUTE);
  expect(app.messages).toEqual([]);
  expect(callsOf(car, "data")).toHaveLength(1);
});

test("an app that reconnects again and again does not keep the car awake", async () => {
  const { world, user, id, car } = await followedCar();
  for (let half = 0; half < 40; half++) {
    const app = await user.live();
    await app.watch(id);
    await world.advance(MINUTE / 2);
    app.close();
    await app.closed;
  }
  expect(car.state.presence).toBe("asleep");
});
