import {
  blockOf,
  coordinatesOf,
  flagOf,
  kmOf,
  listOf,
  numberOf,
  textOf,
} from "./wire";

export interface NearbySite {
  name: string;
  kind: "supercharger" | "destination";
  lat: number;
  lon: number;
  distanceKm: number | null;
  availableStalls: number | null;
  totalStalls: number | null;
  closed: boolean | null;
}

function decodeSites(sites: unknown, kind: NearbySite["kind"]): NearbySite[] {
  return listOf(sites).flatMap((value) => {
    const site = blockOf(value);
    const location = blockOf(site.location);
    const position = coordinatesOf(location.lat, location.long);
    const name = textOf(site.name);
    if (position.lat === null || name === null) return [];
    return {
      name,
      kind,
      ...position,
      distanceKm: kmOf(site.distance_miles),
      availableStalls: numberOf(site.available_stalls),
      totalStalls: numberOf(site.total_stalls),
      closed: flagOf(site.site_closed),
    };
  });
}

export function decodeNearbySites(response: unknown): NearbySite[] {
  const sites = blockOf(response);
  return [
    ...decodeSites(sites.superchargers, "supercharger"),
    ...decodeSites(sites.destination_charging, "destination"),
  ];
}
