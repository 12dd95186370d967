import { positionOf } from "@companion/core/geo";
import { getsNewData } from "../fleet/access";
import type { Change, Observer } from "../fleet/observer";
import type { Services } from "../services";
import { announce } from "./announce";
import { type AlertMemory, evaluate, MEMORY_KEY } from "./evaluate";
import { countSuppressed, recordEvents } from "./record";
import { loadRules, type RulesOf } from "./rules";

/** What passes between two ordinary reads of a polled car. */
const briefTypes = ["speed", "sentry"] as const;

function movesEstimate(
  { source, before, after }: Change,
  was: AlertMemory | undefined,
  is: AlertMemory,
): boolean {
  if (was?.charge.expectedAt !== is.charge.expectedAt) return true;
  return (
    is.charge.expectedAt !== undefined &&
    (source === "settings" ||
      before.presence !== after.presence ||
      before.chargeLimitPct !== after.chargeLimitPct)
  );
}

export function alertObserver(
  services: Pick<Services, "db" | "live" | "polling">,
): Observer<AlertMemory, RulesOf> {
  const { db, live, polling } = services;
  return {
    name: MEMORY_KEY,

    async load({ vin, links }) {
      const rulesOf = await loadRules(db, links);
      const ruleSets = links.filter(getsNewData).map(rulesOf);
      polling.setNeeds(
        vin,
        briefTypes.filter((type) =>
          ruleSets.some((rules) => rules[type].enabled),
        ),
      );
      return rulesOf;
    },

    observe(change, remembered, rulesOf) {
      const { car, after, now } = change;
      const { memory, fired, suppressed, asksCar, dueAt } = evaluate(
        change,
        remembered,
        rulesOf,
      );
      const moved = movesEstimate(change, remembered, memory);
      const writes = fired.length + suppressed.length > 0;
      if (!writes && !moved && !asksCar) return { memory, dueAt };

      const position = positionOf(after);
      return {
        memory,
        dueAt,
        async write(transaction) {
          await recordEvents(
            transaction,
            fired.map((event) => ({ ...event, at: now, position })),
          );
          for (const { eventId } of suppressed)
            await countSuppressed(transaction, eventId);
        },
        async committed() {
          for (const link of car.links) {
            if (fired.some((event) => event.link.id === link.id))
              announce(live, link);
            else if (suppressed.some((event) => event.link.id === link.id))
              live.changed(link.userId, "/alerts");
            if (moved && getsNewData(link))
              live.send(link.userId, { type: "alertNews" });
          }
          if (asksCar) await polling.readNow(car.vin);
        },
      };
    },
  };
}
