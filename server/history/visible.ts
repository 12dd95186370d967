import type { SelectQueryBuilder } from "kysely";
import { z } from "zod";
import type { Database, Tables } from "../db/tables";
import { maySeePosition, visibleSpan } from "../fleet/access";
import type { Link } from "../fleet/link";

/**
 * The trips that are this user's to see; the caller chooses the columns.
 * Give a later start as `since`: of two lower bounds, SQLite seeks by only one.
 */
export function visibleTrips(
  db: Database,
  link: Link,
  since = 0,
): SelectQueryBuilder<Tables, "trips", object> {
  const { from, to } = visibleSpan(link);
  return db
    .selectFrom("trips")
    .where("vin", "=", link.vin)
    .where("startAt", ">=", Math.max(from, since))
    .where("endAt", "<=", to);
}

type PricedTables = Omit<Tables, "sessionPrices"> & {
  sessionPrices: { costPerKWh: number | null };
};

/** The charging sessions that are this user's to see, each joined to their own `costPerKWh` for it. */
export function visibleSessions(
  db: Database,
  link: Link,
  since = 0,
): SelectQueryBuilder<
  PricedTables,
  "chargeSessions" | "sessionPrices",
  object
> {
  const { from, to } = visibleSpan(link);
  return db
    .selectFrom("chargeSessions")
    .leftJoin("sessionPrices", (join) =>
      join.onRef("sessionId", "=", "id").on("linkId", "=", link.id),
    )
    .where("vin", "=", link.vin)
    .where("startAt", ">=", Math.max(from, since))
    .where("endAt", "<=", to) as never;
}

type Place = { lat: number | null; lon: number | null };

export function visiblePlace(link: Link, { lat, lon }: Place): Place {
  return maySeePosition(link) ? { lat, lon } : { lat: null, lon: null };
}

export const recordId = z.string().regex(/^[\w-]{1,64}$/, "is not an id");
