import type { Trip } from "@companion/core/trip";
import type { MapLine } from "components/map/mapTypes";

/** A trip's path as solid lines where it was seen, and dashed ones where it was not. */
export function tripLines({
  path,
  unseenLegs,
}: Pick<Trip, "path" | "unseenLegs">): MapLine[] {
  const points = (path ?? []).map(([lat, lon]) => ({ lat, lon }));
  const seen = [0, ...unseenLegs].map((start, index) => ({
    id: `seen-${start}`,
    points: points.slice(start, unseenLegs[index]),
  }));
  const unseen = unseenLegs.map((end) => ({
    id: `unseen-${end}`,
    points: points.slice(end - 1, end + 1),
    dashed: true,
  }));
  return [...seen, ...unseen].filter((line) => line.points.length > 1);
}
