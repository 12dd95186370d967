import type { Environment } from "../server/config";
import {
  createSimulator,
  type SimulatorOptions,
  startBroker,
} from "../simulator";
import { Client } from "./client";
import { Program } from "./program";
import { freshStorage } from "./storage";

export interface SiteOptions {
  /** Needs TEST_DATABASE_URL. */
  postgres?: boolean;
  simulator?: SimulatorOptions;
}

export type Site = Awaited<ReturnType<typeof startSite>>;

/** The simulator, a broker and storage, for servers that run as processes of their own in real time. */
export async function startSite({
  postgres = false,
  simulator,
}: SiteOptions = {}) {
  const broker = await startBroker();
  const sim = createSimulator({
    defaultFleet: false,
    publish: broker.publish,
    ...simulator,
  });
  await sim.listen();
  const storage = await freshStorage({ onDisk: true });
  const settings: Environment = {
    ...sim.serverSettings,
    ...storage.settings,
    ...(!postgres && { DATABASE_URL: undefined }),
    PORT: "0",
    SIGNUP: "open",
    RATE_LIMIT_PER_MINUTE: "1000000",
    MONTHLY_BUDGET_USD: "1000000",
    MQTT_URL: broker.url,
  };
  const programs: Program[] = [];
  let latestUrl = "";

  const site = {
    sim,
    broker,
    settings,
    folder: storage.settings.DATA_DIR,
    nobody: new Client(() => latestUrl),

    run(args: string[], changes: Environment = {}) {
      const program = new Program(args, site.folder, {
        ...settings,
        ...changes,
      });
      programs.push(program);
      return program;
    },

    async serve(changes: Environment = {}) {
      const program = site.run(["serve"], changes);
      latestUrl = await program.listening();
      return Object.assign(program, { url: latestUrl });
    },

    /** Someone with that many linked cars. Their client talks to the server that was started last. */
    async owner(count = 1, spec: Parameters<typeof sim.addCar>[0] = {}) {
      const { id: account, vins } = sim.addAccount({
        cars: Array(count).fill(spec),
      });
      const identityToken = await sim.appleToken({ sub: account });
      const { token } = await site.nobody.post("/auth/apple", {
        identityToken,
      });
      const user = new Client(() => latestUrl, token);
      const { url } = await user.post("/maker/link");
      const { code, state } = sim.consent(url, { account });
      const links: any[] = await user.post("/maker/link/complete", {
        code,
        state,
      });
      const cars = vins.map((vin) => {
        const { id } = links.find((link) => link.vin === vin);
        return { id: id as string, path: `/vehicles/${id}`, car: sim.car(vin) };
      });
      return { user, account, cars, ...cars[0] };
    },

    async close() {
      await Promise.all(programs.map((program) => program.stop()));
      await sim.close();
      await broker.close();
      await storage.remove();
    },
  };
  return site;
}
