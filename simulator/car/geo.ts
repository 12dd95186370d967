import { z } from "zod";

export const point = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof point>;

/** Jumeirah Village, Dubai. */
export const HOME: Point = { lat: 25.0587, lon: 55.2094 };
/** Dubai International Financial Centre. */
export const WORK: Point = { lat: 25.2114, lon: 55.2796 };

const KM_PER_DEGREE = 111.195;
const RADIAN = Math.PI / 180;

// The earth is taken as flat, which is exact enough over the length of a drive.
function offsetKm(from: Point, to: Point): [east: number, north: number] {
  const squeeze = Math.cos(((from.lat + to.lat) / 2) * RADIAN);
  return [
    (to.lon - from.lon) * squeeze * KM_PER_DEGREE,
    (to.lat - from.lat) * KM_PER_DEGREE,
  ];
}

export function distanceKm(from: Point, to: Point): number {
  return Math.hypot(...offsetKm(from, to));
}

export function bearing(from: Point, to: Point): number {
  return (Math.atan2(...offsetKm(from, to)) / RADIAN + 360) % 360;
}

export function travel(from: Point, heading: number, km: number): Point {
  const degrees = km / KM_PER_DEGREE;
  const lat = from.lat + Math.cos(heading * RADIAN) * degrees;
  const squeeze = Math.cos(((from.lat + lat) / 2) * RADIAN);
  return {
    lat,
    lon: from.lon + (Math.sin(heading * RADIAN) * degrees) / squeeze,
  };
}

export function pathKm(from: Point, path: Point[]): number {
  return path.reduce(
    (km, next, index) => km + distanceKm(path[index - 1] ?? from, next),
    0,
  );
}

const LEGS = 12;

/** A winding path of exactly `km`, roughly along `heading`. */
export function wander(
  from: Point,
  heading: number,
  km: number,
  seed: number,
): Point[] {
  let here = from;
  return Array.from({ length: LEGS }, (_, leg) => {
    here = travel(here, heading + 30 * Math.sin(seed + leg * 1.3), km / LEGS);
    return here;
  });
}

/** A gently bending path that ends at `to`. */
export function bendTowards(from: Point, to: Point): Point[] {
  const heading = bearing(from, to);
  const km = distanceKm(from, to);
  const bends = Array.from({ length: LEGS - 1 }, (_, leg) => {
    const share = (leg + 1) / LEGS;
    const onLine = travel(from, heading, km * share);
    return travel(
      onLine,
      heading + 90,
      0.04 * km * Math.sin(share * 2 * Math.PI),
    );
  });
  return [...bends, { lat: to.lat, lon: to.lon }];
}
