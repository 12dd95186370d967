import { MINUTE } from "@companion/core/time";
import { getsNewData, visibleSnapshot } from "../fleet/access";
import type { Observer } from "../fleet/observer";
import type { Database } from "../db/tables";
import type { Runner } from "./runner";
import type { Run, Runs } from "./runs";
import { automationsOf, type StoredAutomation } from "./store";
import { look, type Watch } from "./trigger";

const CHECK_EVERY_MS = 5 * MINUTE;

/** The next regular check, or the start of a window if that comes sooner. */
function nextLookAt(watches: Watch[], now: number): number | undefined {
  if (watches.length === 0) return undefined;
  return Math.min(
    now - (now % CHECK_EVERY_MS) + CHECK_EVERY_MS,
    ...watches.map(({ window, opened }) =>
      window && !opened ? window.start : Infinity,
    ),
  );
}

/** An edge is spent in the same transaction that opens its run, so no restart can repeat it. */
export function automationObserver(
  db: Database,
  runs: Runs,
  runner: Runner,
): Observer<Record<string, Watch>, StoredAutomation[]> {
  return {
    name: "automations",

    async load({ links }) {
      const all = await automationsOf(
        db,
        links.map(({ id }) => id),
      );
      return all.filter(({ enabled }) => enabled);
    },

    observe({ car, after, now }, remembered, automations) {
      const memory: Record<string, Watch> = {};
      const dueRuns: Run[] = [];
      for (const automation of automations) {
        const link = car.links.find(({ id }) => id === automation.vehicleId);
        if (!link || !getsNewData(link)) continue;
        const { watch, due } = look(
          { ...automation, timeZone: link.timeZone },
          remembered?.[automation.id],
          visibleSnapshot(link, after),
          now,
        );
        memory[automation.id] = watch;
        if (due) dueRuns.push(runs.prepare(link, automation, due));
      }
      const dueAt = nextLookAt(Object.values(memory), now);
      if (dueRuns.length === 0) return { memory, dueAt };

      const opened: Run[] = [];
      return {
        memory,
        dueAt,
        async write(transaction) {
          for (const run of dueRuns)
            if (await runs.open(run, transaction)) opened.push(run);
        },
        committed: () => opened.forEach((run) => runner.start(run)),
      };
    },
  };
}
