import { getsNewData } from "../fleet/access";
import type { CarState } from "../fleet/car";
import type { Car, Change, Observer } from "../fleet/observer";
import type { Live } from "../live/live";
import { suggestedCapacityKWh } from "../tesla/models";
import { type Entry, type HistoryMemory, record } from "./recorder";
import { storeEntry } from "./store";

export const HISTORY_MEMORY = "history";

const changedRoutes: Record<Entry["kind"], string[]> = {
  path: [],
  noTrip: [],
  trip: ["trips", "parking", "analytics"],
  session: ["sessions", "health", "analytics"],
  sample: ["sessions/current"],
};

export function historyMemoryOf(car: CarState | undefined): HistoryMemory {
  return car?.memory[HISTORY_MEMORY] ?? {};
}

function nominalKWh({ vin, equipment, links }: Car): number | null {
  const corrected = links.find((link) => link.nominalCapacityKWh !== null);
  return corrected?.nominalCapacityKWh ?? suggestedCapacityKWh(vin, equipment);
}

/** The car's clock may run behind ours, which must not date a record before the link that it belongs to. */
function timeOf({ car, source, after, now }: Change): number {
  if (after.at === null || (source !== "poll" && source !== "stream"))
    return now;
  return Math.max(Date.parse(after.at), car.links[0]?.linkedAt ?? 0);
}

export function historyObserver(live: Live): Observer<HistoryMemory> {
  return {
    name: HISTORY_MEMORY,
    observe(change, before = {}) {
      const { car, source, reading, after } = change;
      const { memory, entries, dueAt } = record(before, {
        at: timeOf(change),
        source,
        reading,
        car: after,
        nominalKWh: nominalKWh(car),
      });
      if (entries.length === 0) return { memory, dueAt };
      return {
        memory,
        dueAt,
        async write(transaction) {
          for (const entry of entries)
            await storeEntry(transaction, car.vin, entry);
        },
        committed() {
          const routes = entries.flatMap(({ kind }) => changedRoutes[kind]);
          for (const link of car.links.filter(getsNewData))
            for (const route of new Set(routes))
              live.changed(link.userId, `/vehicles/${link.id}/${route}`);
        },
      };
    },
  };
}
