import { sql } from "kysely";
import type { Database } from "../db/tables";
import { writePoints } from "./pathText";
import type { Entry } from "./recorder";

async function storeTrip(
  db: Database,
  vin: string,
  { trip, drive }: Entry & { kind: "trip" },
): Promise<void> {
  await db
    .insertInto("trips")
    .values({ ...trip, vin })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(trip))
    .execute();
  const { lat = null, lon = null } = drive.to.position ?? {};
  const spot = { at: trip.endAt, lat, lon };
  // A correction must not bring back a spot that has been deleted.
  await (
    drive.stored
      ? db.updateTable("parkingSpots").set(spot).where("id", "=", trip.id)
      : db.insertInto("parkingSpots").values({ ...spot, id: trip.id, vin })
  ).execute();
}

export function storeEntry(
  db: Database,
  vin: string,
  entry: Entry,
): Promise<unknown> {
  switch (entry.kind) {
    case "path":
      return db
        .insertInto("tripPaths")
        .values({
          id: entry.tripId,
          vin,
          startAt: entry.startAt,
          points: writePoints(entry.points),
        })
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet({
            points: sql`"tripPaths".points || excluded.points`,
          }),
        )
        .execute();
    case "noTrip":
      return db
        .deleteFrom("tripPaths")
        .where("id", "=", entry.tripId)
        .execute();
    case "trip":
      return storeTrip(db, vin, entry);
    case "session":
      return db
        .insertInto("chargeSessions")
        .values({ ...entry.session, vin })
        .onConflict((conflict) =>
          conflict.column("id").doUpdateSet(entry.session),
        )
        .execute();
    case "sample":
      return db
        .insertInto("chargeSamples")
        .values({ ...entry.sample, vin })
        .execute();
  }
}
