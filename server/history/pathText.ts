import type { Trip } from "@companion/core/trip";
import { roundTo } from "@companion/core/units";
import type { PathPoint } from "./drive";

// A path is stored as "lat,lon;lat,lon,?;": text that a drive can append to. "?" ends an unseen leg.

/** About a metre. */
const DECIMALS = 5;

export function writePoints(points: PathPoint[]): string {
  return points
    .map(
      ({ lat, lon, unseen }) =>
        `${roundTo(lat, DECIMALS)},${roundTo(lon, DECIMALS)}${unseen ? ",?" : ""};`,
    )
    .join("");
}

export function readPath(text: string): Pick<Trip, "path" | "unseenLegs"> {
  const points = text
    .split(";")
    .slice(0, -1)
    .map((point) => point.split(","));
  return {
    path: points.map(([lat, lon]) => [Number(lat), Number(lon)]),
    unseenLegs: points.flatMap(([, , unseen], index) => (unseen ? index : [])),
  };
}
