import { pageSchema } from "@companion/core/page";
import { toIso } from "@companion/core/time";
import {
  type Trip,
  tripSchema,
  tripsQuerySchema,
  whPerKm,
} from "@companion/core/trip";
import { z } from "zod";
import { readPage } from "../db/paging";
import type { Database } from "../db/tables";
import { maySeePosition } from "../fleet/access";
import type { Link } from "../fleet/link";
import { notFound } from "../http/errors";
import type { Services } from "../services";
import { readPath } from "./pathText";
import type { TripRow } from "./tables";
import { recordId, visibleTrips } from "./visible";

function toTrip(link: Link, row: TripRow): Trip {
  const { id, distanceKm, energyKWh, seen } = row;
  return {
    id,
    vehicleId: link.id,
    start: toIso(row.startAt),
    end: toIso(row.endAt),
    distanceKm,
    energyKWh,
    whPerKm: whPerKm(energyKWh, distanceKm),
    seen,
    path: null,
    unseenLegs: [],
  };
}

async function withPaths(
  db: Database,
  link: Link,
  trips: Trip[],
): Promise<Trip[]> {
  if (trips.length === 0 || !maySeePosition(link)) return trips;
  const ids = trips.map(({ id }) => id);
  const rows = await db
    .selectFrom("tripPaths")
    .select(["id", "points"])
    .where("id", "in", ids)
    .execute();
  const texts = new Map(rows.map(({ id, points }) => [id, points]));
  return trips.map((trip) => ({
    ...trip,
    ...readPath(texts.get(trip.id) ?? ""),
  }));
}

export function installTripRoutes({ http, db }: Services): void {
  http.get(
    "/vehicles/:id/trips",
    {
      schema: {
        querystring: tripsQuerySchema,
        response: { 200: pageSchema(tripSchema) },
      },
    },
    async ({ link, query }) => {
      const { items, next } = await readPage(
        visibleTrips(db, link).selectAll(),
        "startAt",
        query,
        (row) => toTrip(link, row),
      );
      return {
        items: query.paths ? await withPaths(db, link, items) : items,
        next,
      };
    },
  );

  http.get(
    "/vehicles/:id/trips/:tripId",
    {
      schema: {
        params: z.object({ id: z.string(), tripId: recordId }),
        response: { 200: tripSchema },
      },
    },
    async ({ link, params }) => {
      const row = await visibleTrips(db, link)
        .selectAll()
        .where("id", "=", params.tripId)
        .executeTakeFirst();
      if (!row) throw notFound("trip");
      const [trip] = await withPaths(db, link, [toTrip(link, row)]);
      return trip;
    },
  );
}
