import type { Services } from "../services";
import { automationObserver } from "./observer";
import { installAutomationRoutes } from "./routes";
import { Runner } from "./runner";
import { Runs, STALLED_AFTER_MS } from "./runs";

export function installAutomations(services: Services): void {
  const { db, fleet, clock } = services;
  const runs = new Runs(services);
  const runner = new Runner(services, runs);
  fleet.observe(automationObserver(db, runs, runner));
  installAutomationRoutes(services, runs, runner);

  // Cars are adopted in bursts, and one sweep serves a whole burst.
  const adopted = new Set<string>();
  fleet.on("adopted", async ({ vin }) => {
    if (adopted.add(vin).size > 1) return;
    await Promise.resolve();
    const burst = new Set(adopted);
    adopted.clear();
    await runs.sweep(burst);
  });
  clock.every(STALLED_AFTER_MS, () => runs.sweep());
}
