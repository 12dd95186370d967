import { startWorld } from "./world";

// A child process for the app's Jest tests, whose React Native environment cannot load the server.
// It says who is signed in, and then changes the car as it is told.

const world = await startWorld({ flowing: true, streaming: true });
const { user, car, id } = await world.ownerOf({ model: "modelY" });
await world.advance(60_000);

process.on("message", async ({ set, thenWaitMs }: any) => {
  car.set(set);
  await world.advance(thenWaitMs);
  process.send!({});
});
process.on("disconnect", () => void world.close().then(() => process.exit()));
process.send!({ serverUrl: world.url, token: user.token, vehicleId: id });
