import mqtt from "mqtt";
import { expect, onTestFinished, test } from "vitest";
import { VINS, startBroker } from "..";
import { HOUR, MINUTE, SECOND } from "../clock";
import { rig } from "../testing/rig";

async function streaming(fields) {
  const messages = [];
  const tools = await rig({
    publish: (topic, payload) =>
      messages.push([topic.split("/").at(-1), JSON.parse(payload)]),
  });
  const { response } = await tools.call(
    "/proxy/api/1/vehicles/fleet_telemetry_config",
    {
      vins: [VINS.modelY, VINS.modelS],
      config: { hostname: "example.com", fields },
    },
  );
  const taken = () =>
    messages.splice(0).map(([name, value]) => value?.Status ?? [name, value]);
  return { ...tools, response, taken };
}

test("all fields come on connecting, then only changes, once their interval has passed", async () => {
  const { sim, car, clock, response, taken } = await streaming({
    Locked: { interval_seconds: 10 },
    VehicleSpeed: { interval_seconds: 10 },
  });
  expect(response).toMatchObject({
    updated_vehicles: 1,
    skipped_vehicles: { unsupported_hardware: [VINS.modelS] },
  });
  expect(taken()).toEqual([
    "CONNECTED",
    ["Locked", true],
    ["VehicleSpeed", null],
  ]);
  car.set({ locked: false });
  expect(taken()).toEqual([]);
  await clock.advance(10 * SECOND);
  expect(taken()).toEqual([["Locked", false]]);
  await clock.advance(HOUR);
  expect(taken()).toEqual(["DISCONNECTED"]);
  expect(sim.billing.signals).toBe(3);
});

test("minimum_delta holds values back, and a resend repeats them", async () => {
  const { car, clock, taken } = await streaming({
    Odometer: { interval_seconds: 1, minimum_delta: 1 },
    Locked: { interval_seconds: 1, resend_interval_seconds: 300 },
  });
  taken();
  car.drive({ speedKmh: 60 });
  await clock.advance(10 * MINUTE);
  const names = taken().map(([name]) => name);
  expect(names.sort()).toEqual([
    ...Array(2).fill("Locked"),
    ...Array(6).fill("Odometer"),
  ]);
});

test("signals from a dropout come late; a dead stream and the billing limit end them", async () => {
  const { sim, car, clock, taken } = await streaming({
    Location: { interval_seconds: 10 },
  });
  car.drive();
  taken();
  car.dropOut(45 * SECOND);
  await clock.advance(44 * SECOND);
  expect(taken()).toEqual(["DISCONNECTED"]);
  await clock.advance(SECOND);
  expect(taken()).toHaveLength(5);
  car.set({ streamDead: true });
  await clock.advance(MINUTE);
  expect(taken()).toEqual([]);
  sim.exceedBillingLimit();
  expect(car.telemetryConfig).toBeNull();
});

test("the broker carries a car's topics to an MQTT client", async () => {
  const broker = await startBroker();
  const client = await mqtt.connectAsync(broker.url);
  onTestFinished(() => client.endAsync().then(broker.close));
  const received = [];
  client.on("message", (topic, payload) =>
    received.push(`${topic} ${payload}`),
  );
  await client.subscribeAsync("telemetry/+/v/#");
  const { car } = await rig({ publish: broker.publish });
  car.configureTelemetry({
    hostname: "example.com",
    fields: { Gear: { interval_seconds: 1 } },
  });
  await expect
    .poll(() => received)
    .toEqual([`telemetry/${car.vin}/v/Gear "ShiftStateP"`]);
});
