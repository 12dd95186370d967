import { setTimeout as pause } from "node:timers/promises";
import { type Environment, readConfig } from "../server/config";
import { dialectFor } from "../server/db/dialect";
import { createLog } from "../server/log";
import { type RunningServer, startServer } from "../server/start";
import { createSimulator, startBroker } from "../simulator";
import { Client } from "./client";
import { freshStorage } from "./storage";
import { TestClock } from "./testClock";
import { Traffic } from "./traffic";

type Broker = Awaited<ReturnType<typeof startBroker>>;

export interface WorldOptions {
  /** Default: Monday 4 January 2027, 08:00 in Dubai; or the present, with `flowing`. */
  start?: string | number;
  /** Time also runs by itself, as a browser needs. */
  flowing?: boolean;
  /** Adds a broker, so that cars which can stream do. */
  streaming?: boolean;
  /** Streams through this broker instead, and closes it in the end. */
  broker?: Broker;
  onDisk?: boolean;
  settings?: Environment;
  simulator?: Parameters<typeof createSimulator>[0];
}

export interface LinkOptions {
  /** The simulated Tesla account. */
  account?: string;
  scopes?: string[];
  timeZone?: string;
}

export type World = Awaited<ReturnType<typeof startWorld>>;

/** The real server and the simulator, talking over HTTP, on one clock that the test moves. */
export async function startWorld(options: WorldOptions = {}) {
  const start =
    options.start ?? (options.flowing ? Date.now() : "2027-01-04T04:00:00Z");
  const clock = new TestClock(new Date(start).getTime(), options.flowing);
  const sim = createSimulator({ clock, ...options.simulator });
  await sim.listen({ port: 0 });
  let server: RunningServer;
  let running = false;
  let messagesDue = 0;
  const subscription = () => {
    const found = running ? server.services.subscription : undefined;
    return found?.connected ? found : undefined;
  };
  const traffic = new Traffic(
    () => sim.heldRequests,
    () => {
      const received = subscription()?.received;
      if (received === undefined) messagesDue = 0;
      return messagesDue - (received ?? 0);
    },
  );
  let broker =
    options.broker ?? (options.streaming ? await startBroker({}) : undefined);
  function useBroker(next: Broker) {
    broker = next;
    sim.publish = (topic, payload) => {
      const received = subscription()?.received;
      if (received !== undefined)
        messagesDue = Math.max(messagesDue, received) + 1;
      next.publish(topic, payload);
    };
  }
  if (broker) useBroker(broker);

  const storage = await freshStorage(options);
  const logs: any[] = [];
  const log = createLog("info", {
    write: (line) => void logs.push(JSON.parse(line)),
  });
  const settings: Environment = {
    PORT: "0",
    SIGNUP: "open",
    RATE_LIMIT_PER_MINUTE: "1000000",
    MQTT_URL: broker?.url,
    ...sim.serverSettings,
    ...storage.settings,
    ...options.settings,
  };
  const url = () => server.url;
  const nobody = new Client(url, undefined, traffic.settle);

  const world = {
    clock,
    sim,
    get broker() {
      return broker;
    },
    /** Streams through another broker from now on, as after the restart of one. */
    useBroker,
    settings,
    logs,
    nobody,
    settle: traffic.settle,
    get url() {
      return server.url;
    },
    get services() {
      return server.services;
    },

    advance: (ms: number) => clock.advance(ms, traffic.settle),

    async startServer() {
      const config = readConfig(settings);
      server = await startServer(config, {
        clock,
        log,
        send: traffic.send,
        track: traffic.track,
        dialect: traffic.watch(dialectFor(config, log)),
      });
      running = true;
      messagesDue = 0;
      if (broker && settings.MQTT_URL === broker.url) await world.subscribed();
      settings.PORT = new URL(server.url).port;
      await traffic.settle();
    },

    /** Waits, in real time, until the server hears the broker. */
    async subscribed() {
      while (!subscription()) await pause(2);
    },

    /** Stops without finishing what is under way. */
    async stopServer() {
      if (running) await server.stop(0);
      running = false;
    },

    async restart() {
      await world.stopServer();
      await world.startServer();
    },

    async signIn(sub = "owner") {
      const { token } = await nobody.post("/auth/apple", {
        identityToken: await sim.appleToken({ sub }),
      });
      return new Client(url, token, traffic.settle);
    },

    async link(
      user: Client,
      { account = "owner", scopes, timeZone = "Asia/Dubai" }: LinkOptions = {},
    ) {
      const { url: authorizeUrl } = await user.post("/maker/link", {
        timeZone,
      });
      const { code, state } = sim.consent(authorizeUrl, { account, scopes });
      await user.post("/maker/link/complete", { code, state });
    },

    /** Someone signed in, with a Tesla account linked. */
    async owner(linkOptions: LinkOptions = {}) {
      const user = await world.signIn(linkOptions.account);
      await world.link(user, linkOptions);
      return user;
    },

    /** A new account with one new car: the start of most tests. `path` is `/vehicles/<id>`. */
    async ownerOf(
      spec: Parameters<typeof sim.addCar>[0] = {},
      linkOptions: LinkOptions = {},
    ) {
      const { id: account } = sim.addAccount({});
      const car = sim.addCar({ ...spec, account });
      const user = await world.owner({ ...linkOptions, account });
      const [{ id, vin }] = await user.get("/vehicles");
      await world.advance(0);
      return {
        user,
        car,
        account,
        id: id as string,
        vin: vin as string,
        path: `/vehicles/${id}`,
      };
    },

    async close() {
      await world.stopServer();
      clock.pause();
      await sim.close();
      await broker?.close();
      await storage.remove();
    },
  };
  await world.startServer().catch(async (error) => {
    await world.close();
    throw error;
  });
  return world;
}
