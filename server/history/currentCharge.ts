import type { CurrentCharge } from "@companion/core/chargeSession";
import { toIso } from "@companion/core/time";
import { getsNewData, visibleSpan } from "../fleet/access";
import type { Link } from "../fleet/link";
import type { Services } from "../services";
import { toSessionRow } from "./charge";
import { historyMemoryOf } from "./observer";

const CURVE_POINTS = 120;

/** At most `limit` items, evenly spread, with the first and the last. */
function thin<Item>(items: Item[], limit: number): Item[] {
  if (items.length <= limit) return items;
  const step = (items.length - 1) / (limit - 1);
  return Array.from(
    { length: limit },
    (_, index) => items[Math.round(index * step)]!,
  );
}

export async function readCurrentCharge(
  { db, fleet }: Services,
  link: Link,
): Promise<CurrentCharge["charge"]> {
  const memory = historyMemoryOf(await fleet.read(link.vin));
  const open = memory.charge?.open;
  if (!open || !getsNewData(link)) return null;
  const { startAt, startPct, energyAddedKWh, type } = toSessionRow(
    open,
    memory.packKWh ?? null,
  );
  const samples = await db
    .selectFrom("chargeSamples")
    .select(["at", "powerKW", "batteryPct"])
    .where("vin", "=", link.vin)
    .where("at", ">=", Math.max(startAt, visibleSpan(link).from))
    .orderBy("at")
    .execute();
  return {
    start: toIso(startAt),
    startPct,
    energyAddedKWh: energyAddedKWh ?? (open.tally ? 0 : null),
    type,
    curve: thin(samples, CURVE_POINTS).map((sample) => ({
      ...sample,
      at: toIso(sample.at),
    })),
  };
}
