import { z } from "zod";

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);

export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function positionOf({
  lat,
  lon,
}: {
  lat: number | null;
  lon: number | null;
}): Position | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Great-circle distance. */
export function distanceKm(from: Position, to: Position): number {
  const haversine = (degrees: number): number =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const chord =
    haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}
