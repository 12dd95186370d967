import type { Station } from "@companion/core/station";
import type { Database } from "../db/tables";

export type Site = Omit<
  Station,
  "distanceKm" | "availableStalls" | "totalStalls"
>;

const BANDS_PER_DEGREE = 10;
const ROWS_PER_STATEMENT = 500;

export function bandOf(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

function* batches<Item>(items: Item[]): Generator<Item[]> {
  for (let from = 0; from < items.length; from += ROWS_PER_STATEMENT)
    yield items.slice(from, from + ROWS_PER_STATEMENT);
}

/** Adds or replaces `sites` and removes the `withdrawn` ids, all or nothing. */
export async function storeSites(
  db: Database,
  sites: Site[],
  withdrawn: string[] = [],
): Promise<void> {
  const plugs = sites.flatMap(({ id, lat, lon, connectors }) =>
    connectors.map((plug) => ({
      stationId: id,
      band: bandOf(lat),
      lat,
      lon,
      ...plug,
    })),
  );
  await db.transaction().execute(async (trx) => {
    for (const ids of batches([...withdrawn, ...sites.map(({ id }) => id)]))
      await trx.deleteFrom("stations").where("id", "in", ids).execute();
    for (const batch of batches(sites))
      await trx
        .insertInto("stations")
        .values(
          batch.map((site) => ({ id: site.id, site: JSON.stringify(site) })),
        )
        .execute();
    for (const batch of batches(plugs))
      await trx.insertInto("stationPlugs").values(batch).execute();
  });
}
