import type { Totals } from "@companion/core/analytics";
import {
  petrolCostOf,
  type Prices,
  sessionCostOf,
} from "@companion/core/prices";
import { whPerKm } from "@companion/core/trip";
import { roundTo } from "@companion/core/units";
import type { TripRow } from "../history/tables";

/** Only clears the noise of binary fractions; the app rounds for the currency. */
const DECIMALS = 6;

function sum<Item>(
  items: Item[],
  valueOf: (item: Item) => number | null,
): number {
  const total = items.reduce((held, item) => held + (valueOf(item) ?? 0), 0);
  return roundTo(total, DECIMALS);
}

export function totalsOf(
  trips: Pick<TripRow, "distanceKm" | "energyKWh">[],
  sessions: Parameters<typeof sessionCostOf>[0][],
  prices: Prices | undefined,
): Totals {
  const rated = trips.filter(({ energyKWh }) => energyKWh !== null);
  const amounts = {
    trips: trips.length,
    distanceKm: sum(trips, (trip) => trip.distanceKm),
    whPerKm: whPerKm(
      sum(rated, (trip) => trip.energyKWh),
      sum(rated, (trip) => trip.distanceKm),
    ),
    sessions: sessions.length,
    unmeteredSessions: sessions.filter(
      ({ energyAddedKWh }) => energyAddedKWh === null,
    ).length,
    energyKWh: sum(sessions, (session) => session.energyAddedKWh),
  };
  if (!prices)
    return { ...amounts, electricCost: null, petrolCost: null, savings: null };
  const electricCost = sum(sessions, (session) =>
    sessionCostOf(session, prices.electricityPerKWh),
  );
  const petrolCost = petrolCostOf(amounts.distanceKm, prices);
  return {
    ...amounts,
    electricCost,
    petrolCost: roundTo(petrolCost, DECIMALS),
    savings: roundTo(petrolCost - electricCost, DECIMALS),
  };
}
