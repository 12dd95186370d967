import { HOUR, MINUTE, SECOND, toIso } from "@companion/core/time";
import { describe, expect, test } from "vitest";
import {
  callsOf,
  followedCar,
  gapsBetween,
  watchFor,
} from "../../testing/reads";
import { testWorld } from "../../testing/testWorld";
import { startBroker, WORK } from "../../simulator";

async function streamingCar(spec: Parameters<typeof followedCar>[1] = {}) {
  const scene = await followedCar({ streaming: true }, spec);
  const { world, vin, car } = scene;
  await world.advance(10 * SECOND);
  car.clearLog();
  const publish = (topic: string, value: unknown) =>
    world.sim.publish!(`telemetry/${vin}/${topic}`, JSON.stringify(value));
  const readings: any[] = [];
  world.services.fleet.on("reported", ({ source, reading, now }) => {
    if (source === "stream") readings.push({ ...reading, at: now });
  });
  return { ...scene, publish, readings };
}

describe("a live stream", () => {
  test("carries a drive, its route and its last odometer, with no paid read", async () => {
    const { world, car, snapshot } = await streamingCar();
    car.drive({ to: WORK, minutes: 10, destination: "Office" });
    await world.advance(5 * MINUTE);
    const driving = await snapshot();
    expect(driving).toMatchObject({
      state: "driving",
      feed: "streaming",
      routeDestination: "Office",
      routeLine: expect.any(String),
    });
    expect(driving.routeLat).toBeCloseTo(WORK.lat);
    expect(driving.speedKmh).toBeCloseTo(car.state.speedKmh, 0);
    expect(driving.powerKW).toBeCloseTo(car.state.powerKW, 0);
    expect(driving.ageSeconds).toBeLessThan(10);
    await world.advance(6 * MINUTE);
    const parked = await snapshot();
    expect(parked).toMatchObject({
      state: "online",
      speedKmh: null,
      routeDestination: null,
      routeLine: null,
    });
    expect(parked.odometerKm).toBeCloseTo(car.state.odometerKm, 1);
    await world.advance(15 * MINUTE);
    expect((await snapshot()).state).toBe("asleep");
    expect(callsOf(car, "data")).toEqual([]);
  });

  test("agrees with a paid read of the same car", async () => {
    const { world, car, vin, snapshot } = await streamingCar();
    car.set({
      climateOn: true,
      keeperMode: "camp",
      sentryMode: true,
      windowsOpen: true,
      trunkOpen: true,
      tireFl: null,
    });
    car.plugIn();
    await world.advance(MINUTE);
    const streamed = await snapshot();
    await world.services.polling.readNow(vin);
    const polled = await snapshot();
    for (const [name, value] of Object.entries(streamed)) {
      if (["at", "ageSeconds"].includes(name)) continue;
      if (typeof value === "number")
        expect(Math.abs(polled[name] - value), name).toBeLessThan(2.5);
      else if (name !== "drivePowerKW")
        expect(polled[name], name).toEqual(value);
    }
  });

  test("reports at least once a minute during the slowest charge", async () => {
    const { world, car, readings } = await streamingCar();
    car.plugIn({ maxAmps: 5, phases: 1 });
    await world.advance(20 * MINUTE);
    expect(Math.max(...gapsBetween(readings))).toBeLessThanOrEqual(MINUTE);
  });

  test("merges a batch as one reading, and pushes it to an open app", async () => {
    const { world, user, car, id, readings } = await streamingCar();
    const app = await user.live();
    await app.watch(id);
    car.set({ locked: false, batteryPct: 24, chargeLimitPct: 90 });
    await world.advance(100);
    await app.watch(id);
    expect(readings).toMatchObject([
      { locked: false, batteryPct: 24, chargeLimitPct: 90 },
    ]);
    expect(app.messages[1].snapshot).toMatchObject({
      locked: false,
      batteryPct: 24,
    });
  });

  test("lets a watched car sleep on time, and notices its waking at once", async () => {
    const { world, user, car, id, snapshot } = await streamingCar();
    await watchFor(world, user, id, 15 * MINUTE);
    expect((await snapshot()).state).toBe("asleep");
    car.plugIn();
    await world.advance(20 * SECOND);
    expect((await snapshot()).state).toBe("charging");
    expect(callsOf(car, "data")).toEqual([]);
  });

  test("reads what is not streamed once, when a busy car is watched", async () => {
    const { world, user, car, id } = await streamingCar({
      state: { sentryMode: true },
    });
    await world.advance(HOUR);
    await watchFor(world, user, id, 5 * MINUTE);
    expect(callsOf(car, "data")).toHaveLength(1);
  });

  test("confirms a command at no cost, and a read corrects one that the car ignored", async () => {
    const { world, user, car, path, snapshot } = await streamingCar();
    await user.post(`${path}/commands`, { command: "auto_conditioning_start" });
    await world.advance(MINUTE);
    expect(callsOf(car, "data")).toEqual([]);
    world.sim.fault({ effect: "ignore", on: "command" });
    await user.post(`${path}/commands`, { command: "auto_conditioning_stop" });
    await world.advance(MINUTE);
    expect((await snapshot()).climateOn).toBe(true);
    expect(callsOf(car, "data")).toHaveLength(1);
  });

  test("pays for the odometer when a drive's last one does not come", async () => {
    const { world, car, snapshot } = await streamingCar();
    car.drive({ minutes: 2 });
    await world.advance(MINUTE);
    const publish = world.sim.publish!;
    world.sim.publish = (topic, payload) =>
      topic.endsWith("/Odometer") || publish(topic, payload);
    await world.advance(90 * SECOND);
    expect((await snapshot()).odometerKm).toBeCloseTo(car.state.odometerKm, 1);
    expect(callsOf(car, "data")).toHaveLength(1);
  });
});

describe("old and odd messages", () => {
  test("a dropout's backlog gives only its last values, and an unchanged speed returns", async () => {
    const { world, car, snapshot, readings } = await streamingCar();
    car.drive({ minutes: 30 });
    await world.advance(MINUTE);
    car.dropOut(3 * MINUTE);
    car.set({ locked: false });
    await world.advance(MINUTE);
    car.set({ locked: true });
    expect(await snapshot()).toMatchObject({
      state: "offline",
      speedKmh: null,
      gear: "D",
    });
    await world.advance(2 * MINUTE + SECOND);
    expect(readings.filter(({ locked }) => locked === false)).toEqual([]);
    expect(await snapshot()).toMatchObject({
      state: "driving",
      speedKmh: expect.closeTo(60, 0),
    });
  });

  test("a replay does not pass for news of a sleeping car", async () => {
    const { world, publish, snapshot } = await streamingCar();
    const connectedAt = toIso(world.clock.now());
    await world.advance(HOUR);
    const before = await snapshot();
    publish("connectivity", {
      ConnectionId: "old",
      Status: "CONNECTED",
      CreatedAt: connectedAt,
    });
    publish("v/Locked", false);
    await world.advance(SECOND);
    expect(await snapshot()).toMatchObject({
      state: "asleep",
      locked: true,
      at: before.at,
    });
  });

  test("what cannot be read changes nothing, and an invalid value is unknown", async () => {
    const { world, vin, publish, snapshot } = await streamingCar();
    world.sim.publish!(`telemetry/${vin}/v/Locked`, "{");
    world.sim.publish!("telemetry/UNKNOWN/v/Locked", "false");
    publish("v/__proto__", { locked: false });
    publish("connectivity", 7);
    publish("v/TpmsPressureFl", null);
    publish("v/InsideTemp", "warm");
    await world.advance(SECOND);
    expect(await snapshot()).toMatchObject({
      locked: true,
      cabinC: null,
      tirePressureBar: { fl: null, fr: expect.any(Number) },
    });
  });
});

describe("falling back", () => {
  test("a stream that dies in silence gives way to polling, and takes over again", async () => {
    const { world, car, snapshot } = await streamingCar();
    car.set({ streamDead: true });
    car.drive({ minutes: 30 });
    await world.advance(3 * MINUTE);
    expect(await snapshot()).toMatchObject({
      state: "driving",
      feed: "polling",
    });
    car.set({ streamDead: false });
    await world.advance(SECOND);
    car.clearLog();
    await world.advance(5 * MINUTE);
    expect((await snapshot()).feed).toBe("streaming");
    expect(callsOf(car, "data")).toEqual([]);
  });

  test("a dead broker gives way to polling at once, and is found again", async () => {
    const { world, car, snapshot } = await streamingCar();
    car.drive({ minutes: 30 });
    await world.advance(MINUTE);
    await world.broker!.close();
    await expect.poll(() => world.services.subscription!.connected).toBe(false);
    await world.advance(SECOND);
    expect(await snapshot()).toMatchObject({
      state: "driving",
      feed: "polling",
      stale: false,
    });

    const broker = await startBroker({
      port: Number(new URL(world.broker!.url).port),
    });
    world.useBroker(broker);
    await world.subscribed();
    await world.advance(MINUTE);
    expect((await snapshot()).feed).toBe("streaming");
  });

  test("what changed while the server was down is read after its restart", async () => {
    const { world, car, snapshot } = await streamingCar();
    await world.stopServer();
    car.set({ locked: false });
    await world.advance(10 * SECOND);
    await world.startServer();
    await world.advance(70 * SECOND);
    expect(await snapshot()).toMatchObject({
      locked: false,
      feed: "streaming",
    });
    expect(callsOf(car, "data")).toHaveLength(1);
  });
});

describe("the configuration", () => {
  test("is restored after Tesla deletes it", async () => {
    const { world, car, snapshot } = await streamingCar();
    car.deleteTelemetryConfig();
    await world.advance(8 * MINUTE);
    expect(car.telemetryConfig).not.toBeNull();
    expect((await snapshot()).feed).toBe("streaming");
  });

  test("is not written again after a restart", async () => {
    const { world, car } = await streamingCar();
    const config = car.telemetryConfig;
    await world.restart();
    await world.advance(MINUTE);
    expect(car.telemetryConfig).toBe(config);
  });

  test("waits for the key, and is never tried on a car that cannot stream", async () => {
    const { world, user, car } = await streamingCar({
      state: { keyPaired: false },
    });
    const old = await world.ownerOf({ model: "modelS" });
    expect(car.telemetryConfig).toBeNull();
    car.set({ keyPaired: true });
    await user.post("/vehicles/refresh");
    await world.advance(SECOND);
    expect(car.telemetryConfig).not.toBeNull();
    expect(callsOf(old.car, "telemetry")).toEqual([]);
  });

  test("leaves out the position until someone may see it, and goes with the last unlink", async () => {
    const world = await testWorld({ streaming: true });
    const driver = await world.ownerOf({ access: "DRIVER", hidePrivate: true });
    const { car, vin } = driver;
    expect(car.telemetryConfig!.fields).not.toHaveProperty("Location");

    const { id: account } = world.sim.addAccount({});
    world.sim.share(vin, account, { access: "OWNER" });
    const owner = await world.owner({ account });
    expect(car.telemetryConfig!.fields).toHaveProperty("Location");

    await driver.user.delete(driver.path);
    expect(car.telemetryConfig).not.toBeNull();
    await owner.delete(await owner.carPath(vin));
    await world.advance(HOUR);
    expect(car.telemetryConfig).toBeNull();
  });
});
