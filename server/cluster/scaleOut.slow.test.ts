import { setTimeout as pause } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { Client } from "../../testing/client";
import { eventually } from "../../testing/program";
import { freshStorage } from "../../testing/storage";
import {
  allPages,
  command,
  hasPostgres,
  snapshotShows,
  testRelay,
  testSite,
} from "../../testing/testSite";
import { systemClock } from "../clock";
import { createLog } from "../log";
import { Scheduler } from "../scheduler";
import { joinCluster } from "./joinCluster";

vi.setConfig({ testTimeout: 240_000 });

const TAKE_OVER_MS = 30_000;

test.runIf(hasPostgres)(
  "no car ever has two owners while servers join, lose the database and leave",
  async () => {
    const storage = await freshStorage();
    onTestFinished(storage.remove);
    const relay = await testRelay(storage.settings.DATABASE_URL!);
    const log = createLog("silent");
    const join = async (DATABASE_URL = storage.settings.DATABASE_URL) => {
      const cluster = await joinCluster(
        { ...storage.settings, DATABASE_URL },
        new Scheduler(systemClock, log),
        log,
      );
      onTestFinished(() => cluster.close());
      return cluster;
    };
    const servers = [await join(relay.url), await join(), await join()];
    const vins = Array.from({ length: 500 }, (_, index) => `VIN${index}`);
    const owners = (vin: string) =>
      servers.filter((server) => server.owns(vin)).length;
    let shared = 0;
    const watch = setInterval(
      () => (shared += vins.filter((vin) => owners(vin) > 1).length),
      10,
    );
    onTestFinished(() => clearInterval(watch));
    const heldBy = (...living: typeof servers) =>
      eventually(() => {
        expect(
          vins.filter((vin) => !living.some((server) => server.owns(vin))),
        ).toEqual([]);
        for (const server of living)
          expect(vins.filter((vin) => server.owns(vin)).length).toBeGreaterThan(
            vins.length / living.length / 2,
          );
      });
    await heldBy(...servers);

    let inside = 0;
    const crowds = await Promise.all(
      [...servers, ...servers].map((server) =>
        server.exclusive("one at a time", async () => {
          inside++;
          await pause(30);
          return inside--;
        }),
      ),
    );
    expect(crowds).toEqual([1, 1, 1, 1, 1, 1]);

    const heard: string[] = [];
    servers[1].subscribe("car", ({ vin }) => heard.push(vin));
    relay.cut();
    await heldBy(servers[1], servers[2]);
    servers[0].publish("car", { vin: "said while cut off" });
    relay.mend();
    await servers[2].close();
    await heldBy(servers[0], servers[1]);
    expect(heard).toEqual(["said while cut off"]);
    expect(shared).toBe(0);
  },
);

test.runIf(hasPostgres)(
  "any server takes commands and gives live updates, and takes over from a frozen or dead one",
  async () => {
    const site = await testSite({ postgres: true });
    const first = await site.serve();
    const { user, account, cars } = await site.owner(12);
    const second = await site.serve();
    const [viaFirst, viaSecond] = [first, second].map(
      ({ url }) => new Client(() => url, user.token),
    );
    for (const { path } of cars)
      await user.put(`${path}/rules/lowBattery`, {
        enabled: true,
        threshold: 20,
      });

    /** A command that finds its car between two servers fails, and says so. */
    const setEveryLimit = (client: Client, percent: number) =>
      Promise.all(
        cars.map(({ path }) =>
          eventually(async () =>
            expect(
              await command(client, path, "set_charge_limit", { percent }),
            ).toMatchObject({ status: "ok" }),
          ),
        ),
      );
    const actsOf = (percent: number) =>
      cars.map(
        ({ car }) =>
          car.commands.filter(({ params }) => params.percent === percent)
            .length,
      );
    const once = cars.map(() => 1);

    // Three heartbeats share the cars out.
    await pause(8000);
    site.sim.expireAccessTokens(account);
    await setEveryLimit(viaFirst, 61);
    await setEveryLimit(viaSecond, 62);
    expect([actsOf(61), actsOf(62)]).toEqual([once, once]);
    expect(site.sim.refreshCount(account)).toBe(1);

    for (const [client, chargeLimitPct] of [
      [viaFirst, 63],
      [viaSecond, 64],
    ] as const) {
      await Promise.all(
        cars.map(async ({ id, car }) => {
          const live = await client.live();
          await live.watch(id);
          car.set({ chargeLimitPct });
          await eventually(() =>
            expect(
              live.messages.findLast(({ snapshot }) => snapshot).snapshot,
            ).toMatchObject({ chargeLimitPct }),
          );
          live.close();
        }),
      );
    }

    async function takeOver(survivor: Client, percent: number) {
      const since = performance.now();
      await setEveryLimit(survivor, percent);
      expect(performance.now() - since).toBeLessThan(TAKE_OVER_MS);
      expect(actsOf(percent)).toEqual(once);
    }

    first.child.kill("SIGSTOP");
    await takeOver(viaSecond, 65);
    first.child.kill("SIGCONT");
    for (const { car } of cars) car.set({ batteryPct: 15 });
    for (const { path } of cars)
      await snapshotShows(viaFirst, path, { chargeLimitPct: 65 });

    await pause(8000);
    await second.stop("SIGKILL");
    await takeOver(viaFirst, 66);
    await eventually(async () => {
      const alerts = await allPages(viaFirst, "/alerts");
      expect(alerts.map(({ vehicleId }) => vehicleId).sort()).toEqual(
        cars.map(({ id }) => id).sort(),
      );
    });

    expect(cars.flatMap(({ car }) => car.wakes)).toEqual([]);
  },
);
