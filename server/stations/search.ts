import {
  distanceKm,
  EARTH_RADIUS_KM,
  type Position,
  RADIANS_PER_DEGREE,
} from "@companion/core/geo";
import type { Station } from "@companion/core/station";
import type { Database } from "../db/tables";
import bundled from "./gulfJordan.json";
import { bandOf, type Site } from "./store";

interface Search extends Position {
  radiusKm: number;
  connector?: string;
  minKW: number;
}

const MAX_RESULTS = 100;

function nearest<Place extends Position>(
  places: Place[],
  search: Search,
): (Place & { distanceKm: number })[] {
  return places
    .map((place) => ({ ...place, distanceKm: distanceKm(search, place) }))
    .filter((place) => place.distanceKm <= search.radiusKm)
    .sort((one, other) => one.distanceKm - other.distanceKm)
    .slice(0, MAX_RESULTS);
}

/** The longitudes that a circle spans: two ranges across the date line, and all of them around a pole. */
function lonRanges(
  { lat, lon }: Position,
  radians: number,
): [number, number][] {
  const sine = Math.sin(radians) / Math.cos(lat * RADIANS_PER_DEGREE);
  if (sine >= 1) return [[-180, 180]];
  const reach = Math.asin(sine) / RADIANS_PER_DEGREE;
  return [lon - 360, lon, lon + 360]
    .filter((centre) => Math.abs(centre) - reach <= 180)
    .map((centre) => [centre - reach, centre + reach]);
}

async function importedIds(db: Database, search: Search): Promise<string[]> {
  const radians = search.radiusKm / EARTH_RADIUS_KM;
  const south = bandOf(search.lat - radians / RADIANS_PER_DEGREE);
  const north = bandOf(search.lat + radians / RADIANS_PER_DEGREE);
  let plugs = db
    .selectFrom("stationPlugs")
    .select(["stationId", "lat", "lon"])
    .distinct()
    .where(
      "band",
      "in",
      Array.from({ length: north - south + 1 }, (_, step) => south + step),
    )
    .where("kw", ">=", search.minKW);
  if (search.connector) plugs = plugs.where("type", "=", search.connector);
  const found = await Promise.all(
    lonRanges(search, radians).map(([west, east]) =>
      plugs.where("lon", ">=", west).where("lon", "<=", east).execute(),
    ),
  );
  return nearest(found.flat(), search).map(({ stationId }) => stationId);
}

async function importedSites(db: Database, search: Search): Promise<Site[]> {
  let ids: string[] = [];
  // In a city a small circle already fills the answer.
  for (const share of [1 / 16, 1 / 8, 1 / 4, 1 / 2, 1]) {
    ids = await importedIds(db, {
      ...search,
      radiusKm: search.radiusKm * share,
    });
    if (ids.length === MAX_RESULTS) break;
  }
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom("stations")
    .select("site")
    .where("id", "in", ids)
    .execute();
  return rows.map(({ site }) => JSON.parse(site) as Site);
}

/** Nearest first. An imported site stands in for the bundled one of the same id. */
export async function searchStations(
  db: Database,
  search: Search,
): Promise<Station[]> {
  const { connector, minKW } = search;
  const matching = (bundled.sites as Site[]).filter(({ connectors }) =>
    connectors.some(
      ({ type, kw }) => kw >= minKW && (!connector || type === connector),
    ),
  );
  const sites = [...matching, ...(await importedSites(db, search))];
  const byId = new Map(sites.map((site) => [site.id, site]));
  return nearest([...byId.values()], search).map((site) => ({
    ...site,
    availableStalls: null,
    totalStalls: null,
  }));
}
