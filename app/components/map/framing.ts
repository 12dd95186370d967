import type { Position } from "@companion/core/geo";
import type { MapProps } from "./mapTypes";

export interface Framing {
  /** The camera moves when this changes, and otherwise stays where the user left it. */
  key: string;
  points: Position[];
}

export const STREET_ZOOM = 15;
export const WORLD_VIEW = { center: { lat: 25, lon: 20 }, zoom: 2 };
export const FIT_PADDING = 40;

export function framingOf({
  markers = [],
  lines = [],
  car,
  camera,
  center,
  mini,
  onPick,
}: MapProps): Framing {
  if (camera === "follow" && car) {
    return { key: JSON.stringify(car), points: [car.position] };
  }
  const shown = [
    ...markers.map(({ position }) => position),
    ...lines.flatMap(({ points }) => points),
    ...(car ? [car.position] : []),
  ];
  const points = shown.length === 0 && center ? [center] : shown;
  // A picture cannot be panned, so it must keep up; a picker must hold still under the finger.
  const cause = mini
    ? points
    : onPick
      ? points.length > 0
      : [...markers, ...lines]
          .map(({ id }) => id)
          .concat(String(points.length > 0));
  return { key: JSON.stringify(cause), points };
}

/** Degrees clockwise from north that point up on the screen. */
export function bearingOf({ rotate, car }: MapProps): number {
  return rotate ? (car?.heading ?? 0) : 0;
}
