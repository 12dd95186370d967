import { fileURLToPath } from "node:url";
import type { Preferences } from "@companion/core/account";
import { test as base, expect, type BrowserContext } from "@playwright/test";
import { tsImport } from "tsx/esm/api";
import type { Car } from "../../simulator";
import type { Client } from "../../testing/client";
import type { World, WorldOptions } from "../../testing/world";
import { textsIn, type Language } from "./texts";

export { expect };

type CarSpec = NonNullable<Parameters<World["sim"]["addCar"]>[0]>;

interface Owner {
  api: Client;
  /** The simulated Tesla account. */
  account: string;
  /** The first of `cars`, which is the active one. */
  car: Car;
  vin: string;
  vehicleId: string;
  /** `/vehicles/<id>` */
  path: string;
  /** Opens a path below `/app/`. */
  open(path?: string): Promise<void>;
}

interface Fixtures extends Preferences {
  /** Playwright takes two objects for a value and its options: give several as `[[a, b], { scope: "test" }]`. */
  cars: CarSpec[];
  /** What the owner allows on Tesla's page; everything by default. */
  scopes: string[] | undefined;
  t: ReturnType<typeof textsIn>;
  owner: Owner;
  appInBrowser: void;
}

interface WorkerFixtures {
  /** Tests with other options get a worker, and so a server, of their own. */
  worldOptions: WorldOptions;
  world: World;
}

const WEB_DIR =
  process.env.WEB_DIR ??
  fileURLToPath(new URL("../../dist/web", import.meta.url));

/** Fills the app's storage once, so that what a test changes survives a reload. */
async function seedStorage(
  context: BrowserContext,
  origin: string,
  items: Record<string, string>,
) {
  await context.addInitScript(
    ([origin, items]) => {
      if (location.origin !== origin) return;
      for (const [key, value] of Object.entries(items)) {
        if (localStorage.getItem(`seeded.${key}`)) continue;
        localStorage.setItem(key, value);
        localStorage.setItem(`seeded.${key}`, "true");
      }
    },
    [origin, items] as const,
  );
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  language: ["en", { option: true }],
  arabicDigits: [false, { option: true }],
  theme: ["light", { option: true }],
  units: ["metric", { option: true }],
  cars: [[{ model: "modelY" }], { option: true }],
  scopes: [undefined, { option: true }],
  worldOptions: [{}, { option: true, scope: "worker" }],

  world: [
    async ({ worldOptions }, provide) => {
      // Playwright's own loader cannot read the server's JSON imports.
      const { startWorld } = await tsImport(
        "../../testing/world.ts",
        import.meta.url,
      );
      const world: World = await startWorld({
        flowing: true,
        streaming: true,
        ...worldOptions,
        settings: {
          WEB_DIR,
          MONTHLY_BUDGET_USD: "10000",
          ...worldOptions.settings,
        },
      });
      await provide(world);
      await world.close();
    },
    { scope: "worker", timeout: 60_000 },
  ],

  baseURL: ({ world }, provide) => provide(world.url),

  t: ({ language }, provide) => provide(textsIn(language)),

  appInBrowser: [
    async (
      { context, world, language, arabicDigits, theme, units },
      provide,
    ) => {
      const state = { language, arabicDigits, theme, units };
      await seedStorage(context, world.url, {
        preferences: JSON.stringify({ state, version: 0 }),
      });
      const faults: string[] = [];
      context.on("weberror", (fault) =>
        faults.push(fault.error().stack ?? fault.error().message),
      );
      // React hands an error that a screen's boundary has caught to the console.
      context.on("console", (message) => {
        if (message.type() === "error" && /^\w*Error\b/.test(message.text()))
          faults.push(message.text());
      });
      await provide();
      expect(faults, "errors in the page").toEqual([]);
    },
    { auto: true },
  ],

  owner: async (
    { page, world, cars, scopes, language, arabicDigits, theme, units },
    provide,
  ) => {
    const { id: account, vins } = world.sim.addAccount({ cars });
    const vin = vins[0]!;
    const api = await world.owner({ account, scopes });
    await api.patch("/me", { language, arabicDigits, theme, units });
    const path = await api.carPath(vin);
    const vehicleId = path.replace("/vehicles/", "");
    await seedStorage(page.context(), world.url, {
      credentials: JSON.stringify({ serverUrl: world.url, token: api.token }),
      activeVehicle: vehicleId,
    });

    await provide({
      api,
      account,
      car: world.sim.car(vin),
      vin,
      vehicleId,
      path,
      open: async (screen = "") => void (await page.goto(`/app/${screen}`)),
    });

    // Later tests share this server: leave them no faults, and no cars to poll.
    world.sim.clearFaults();
    await api.request("DELETE", "/me");
  },
});

export function inBothLanguages(define: (language: Language) => void) {
  for (const language of ["en", "ar"] as const) {
    test.describe(language, () => {
      test.use({ language });
      define(language);
    });
  }
}
