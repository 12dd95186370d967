import { DAY } from "@companion/core/time";
import type { Database } from "../db/tables";
import { visibleSpan } from "../fleet/access";
import type { Link } from "../fleet/link";

const SAMPLES_KEPT_MS = 7 * DAY;

export async function pruneSamples(db: Database, now: number): Promise<void> {
  await db
    .deleteFrom("chargeSamples")
    .where("at", "<", now - SAMPLES_KEPT_MS)
    .execute();
}

const datedBy = [
  ["trips", "startAt"],
  ["tripPaths", "startAt"],
  ["chargeSessions", "startAt"],
  ["chargeSamples", "at"],
  ["parkingSpots", "at"],
] as const;

/** Deletes what none of the staying links can see. With the last link the car's row goes, and all else with it. */
export async function eraseUnseen(
  db: Database,
  vin: string,
  staying: Link[],
): Promise<void> {
  if (staying.length === 0) return;
  await db.transaction().execute(async (transaction) => {
    for (const [table, time] of datedBy) {
      let unseen = transaction.deleteFrom(table).where("vin", "=", vin);
      for (const { from, to } of staying.map(visibleSpan))
        unseen = unseen.where((row) => row.not(row.between(time, from, to)));
      if (table === "parkingSpots")
        unseen = unseen.where("addedBy", "is", null);
      await unseen.execute();
    }
  });
}
