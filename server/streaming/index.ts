import { readFileSync } from "node:fs";
import type { Car } from "../fleet/observer";
import type { Services } from "../services";
import { TelemetryConfigs } from "../tesla/telemetryConfig";
import type { TelemetryMessage } from "../tesla/telemetryMessage";
import { CarStream } from "./carStream";
import { ConfigKeeper } from "./configKeeper";
import { Subscription } from "./subscription";

declare module "../services" {
  interface Services {
    /** Absent without `MQTT_URL`. */
    subscription?: Subscription;
  }
}

function telemetryConfigs({
  clock,
  config,
  tesla,
  publicUrl,
}: Services): TelemetryConfigs {
  const ca = config.TELEMETRY_CA && readFileSync(config.TELEMETRY_CA, "utf8");
  return new TelemetryConfigs(tesla.transport, clock, () => ({
    hostname: config.TELEMETRY_HOST ?? new URL(publicUrl()).hostname,
    port: config.TELEMETRY_PORT,
    ca,
  }));
}

export async function installStreaming(services: Services): Promise<void> {
  const { budget, clock, cluster, config, fleet, polling } = services;
  if (!config.MQTT_URL) return;
  const keeper = new ConfigKeeper(services, telemetryConfigs(services));
  const streams = new WeakMap<Readonly<Car>, CarStream>();

  function message(news: TelemetryMessage): void {
    // A car that is no longer linked is billed too, until its configuration is gone.
    if ("field" in news && cluster.owns(news.vin))
      budget.count(news.vin, { signals: 1 });
    const car = fleet.car(news.vin);
    const poller = polling.of(news.vin);
    if (!car || !poller) return;
    if (!streams.has(car))
      streams.set(car, new CarStream(services, car, poller));
    const stream = streams.get(car)!;
    if ("field" in news) stream.signal(news.field, news.value);
    else stream.connectivity(news);
  }

  function tellPoller(car: Readonly<Car>): void {
    const poller = polling.of(car.vin);
    if (!poller) return;
    poller.stream.expected = subscription.connected && keeper.isConfigured(car);
    if (!subscription.connected) poller.streamClosed("broker");
    poller.replan();
  }

  async function keepConfigured(car: Readonly<Car>): Promise<void> {
    const heard = polling.of(car.vin)?.stream.state === "live";
    await keeper.verify(car, car.snapshot.presence === "online" && !heard);
    tellPoller(car);
  }

  const subscription = new Subscription(
    config.MQTT_TOPIC_BASE,
    { message, connectionChanged: () => [...fleet.cars()].forEach(tellPoller) },
    services.log,
  );
  services.subscription = subscription;
  services.links.farewells.push((link, others) =>
    keeper.farewell(link, others),
  );
  // A configuration has to be signed. Without a proxy, the host may still set one up by other means.
  if (services.tesla.transport.hasProxy) {
    polling.afterVisit.push((car) => clock.run(() => keepConfigured(car)));
    fleet.on("refreshed", keepConfigured);
  }
  services.http.addHook("onClose", () => subscription.close());
  await subscription.open(config.MQTT_URL);
}
