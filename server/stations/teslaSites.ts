import { distanceKm, positionOf } from "@companion/core/geo";
import type { Station } from "@companion/core/station";
import { MINUTE } from "@companion/core/time";
import { LRUCache } from "lru-cache";
import { getsNewData, maySeePosition } from "../fleet/access";
import type { Link } from "../fleet/link";
import type { Services } from "../services";
import { isTeslaError } from "../tesla/errors";
import type { NearbySite } from "../tesla/nearbySites";

const FRESH_MS = 5 * MINUTE;

/** Tesla's own sites around a car that is already awake. Each read is billed, so its answer is kept, a failure too. */
export function teslaSites(
  services: Services,
): (link: Link) => Promise<Station[]> {
  const { budget, clock, fleet, tesla } = services;
  const answers = new LRUCache<
    string,
    { at: number; sites: Promise<NearbySite[]> }
  >({ max: 1000 });

  async function read({ id, userId, vin }: Link): Promise<NearbySite[]> {
    const kept = answers.get(id);
    if (kept && clock.now() - kept.at < FRESH_MS) return kept.sites;
    if (budget.paceOf(vin) === "spent") return [];
    const sites = tesla.reads
      .nearbySites(userId, vin)
      .catch((error: unknown) => {
        if (isTeslaError(error)) return [];
        throw error;
      });
    answers.set(id, { at: clock.now(), sites });
    return sites;
  }

  return async (link) => {
    if (!getsNewData(link) || !maySeePosition(link)) return [];
    const snapshot = (await fleet.read(link.vin))?.snapshot;
    const car = snapshot?.presence === "online" && positionOf(snapshot);
    if (!car) return [];
    return (await read(link))
      .filter(({ closed }) => !closed)
      .map(({ name, kind, lat, lon, availableStalls, totalStalls }) => ({
        id: `tesla-${kind}-${lat},${lon}`,
        name,
        operator: "Tesla",
        town: null,
        lat,
        lon,
        distanceKm: distanceKm(car, { lat, lon }),
        connectors: [],
        provider: "Tesla",
        availableStalls,
        totalStalls,
      }))
      .sort((one, other) => one.distanceKm - other.distanceKm);
  };
}
