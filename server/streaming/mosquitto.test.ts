import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { MINUTE, SECOND } from "@companion/core/time";
import mqtt from "mqtt";
import { expect, onTestFinished, test } from "vitest";
import { callsOf, followedCar } from "../../testing/reads";

const binary = process.env.TEST_MOSQUITTO;

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Mosquitto, with a publisher that retains every message, as fleet-telemetry does with `retained: true`. */
async function startMosquitto(port: number) {
  const child = spawn(binary!, ["-p", String(port)], { stdio: "ignore" });
  const exited = once(child, "exit");
  onTestFinished(() => void child.kill());
  const url = `mqtt://127.0.0.1:${port}`;
  const client = mqtt
    .connect(url, { reconnectPeriod: 50 })
    .on("error", () => {});
  await new Promise((resolve) => client.once("connect", resolve));
  return {
    url,
    publish: (topic: string, payload: string) =>
      void client.publish(topic, payload, { retain: true }),
    async close() {
      await client.endAsync(true);
      child.kill();
      await exited;
    },
  };
}

test.runIf(binary)(
  "signals cross Mosquitto, and the server finds it again after a restart",
  async () => {
    const port = await freePort();
    const { world, car, snapshot } = await followedCar({
      broker: await startMosquitto(port),
    });
    car.drive({ minutes: 30 });
    await world.advance(MINUTE);
    expect(await snapshot()).toMatchObject({
      state: "driving",
      feed: "streaming",
    });
    expect(callsOf(car, "data")).toHaveLength(1);

    await world.broker!.close();
    await expect.poll(() => world.services.subscription!.connected).toBe(false);
    await world.advance(2 * MINUTE);
    expect(await snapshot()).toMatchObject({
      state: "driving",
      feed: "polling",
    });

    world.useBroker(await startMosquitto(port));
    await world.subscribed();
    await world.advance(20 * SECOND);
    expect((await snapshot()).feed).toBe("streaming");
  },
);

test.runIf(binary)(
  "what Mosquitto has retained is neither merged nor billed",
  async () => {
    const { world, car, vin, snapshot } = await followedCar({
      broker: await startMosquitto(await freePort()),
    });
    await world.advance(SECOND);
    car.set({ streamDead: true, locked: false });
    await world.advance(5 * MINUTE);
    const { at } = await snapshot();

    await world.restart();
    const { subscription, budget } = world.services;
    await expect
      .poll(() => subscription!.received)
      .toBeGreaterThan(car.billing.signals);
    await world.advance(SECOND);
    expect(await snapshot()).toMatchObject({ locked: false, at });
    expect(budget.countsOf(vin).signals).toBe(car.billing.signals);
  },
);
