export const connectorTypes = [
  "CCS2",
  "CCS1",
  "TYPE2",
  "TYPE1",
  "CHADEMO",
  "GBT_DC",
  "TESLA",
] as const;
export const radiusRange = { min: 5, max: 100 };

export interface Station {
  id: string;
  name: string;
  operator: string | null;
  town: string | null;
  lat: number;
  lon: number;
  distanceKm: number;
  connectors: { type: (typeof connectorTypes)[number]; kw: number }[];
  /** Who is to be credited for this site. */
  provider: string;
  availableStalls: number | null;
  totalStalls: number | null;
}

export interface Route {
  kind: "road" | "straight";
  /** Points as [lat, lon]. */
  path: [number, number][];
  distanceKm: number;
  minutes: number | null;
}
