import { randomUUID } from "node:crypto";
import { rejectReasonOf } from "@companion/core/chargeSession";
import { HOUR, MINUTE } from "@companion/core/time";
import type { SessionRow, TripRow } from "../server/history/tables";
import type { LinkOptions, World } from "./world";

type Dated<Row> = Partial<Row> & { startAt: number };

const ROWS_PER_INSERT = 500;

/** A car linked long ago, whose past is written straight into the tables. */
export async function carWithPast(world: World, linkOptions?: LinkOptions) {
  const owned = await world.ownerOf({ model: "modelY" }, linkOptions);
  const { id, vin } = owned;
  const { db, fleet } = world.services;
  await db
    .updateTable("links")
    .set({ linkedAt: 0 })
    .where("id", "=", id)
    .execute();
  await fleet.refresh(vin);

  async function insert(
    table: "trips" | "tripPaths" | "chargeSessions" | "parkingSpots",
    records: object[],
  ) {
    const rows: any[] = records.map((row) => ({
      id: randomUUID(),
      vin,
      ...row,
    }));
    for (let from = 0; from < rows.length; from += ROWS_PER_INSERT)
      await db
        .insertInto(table)
        .values(rows.slice(from, from + ROWS_PER_INSERT))
        .execute();
    return rows.map((row) => row.id as string);
  }

  return {
    ...owned,
    insert,
    addTrips: (trips: Dated<TripRow>[]) =>
      insert(
        "trips",
        trips.map((trip) => ({
          endAt: trip.startAt + 20 * MINUTE,
          distanceKm: 20,
          energyKWh: 3,
          seen: "all",
          ...trip,
        })),
      ),
    /** Eligible for battery health unless told otherwise. */
    addSessions: (sessions: Dated<SessionRow>[]) =>
      insert(
        "chargeSessions",
        sessions.map((given) => {
          const session = {
            endAt: given.startAt + 4 * HOUR,
            startPct: 30,
            endPct: 80,
            energyAddedKWh: 40,
            type: "AC" as const,
            avgOutsideC: 22,
            maxGapMinutes: 2,
            lat: 25.1,
            lon: 55.2,
            ...given,
          };
          return { ...session, rejectReason: rejectReasonOf(session) };
        }),
      ),
  };
}
