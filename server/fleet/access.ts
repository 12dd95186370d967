import { emptySnapshot, type Snapshot } from "@companion/core/snapshot";
import type { Link } from "./link";

/** Someone who has lost access, or must re-link, gets no new data, alerts or automation runs. */
export function getsNewData(link: Link): boolean {
  return link.cutOff === null && link.scopes.includes("vehicle_device_data");
}

/** The one rule on who may see where a car is, was or is going. Every output asks it. */
export function maySeePosition(link: Link): boolean {
  return link.scopes.includes("vehicle_location") && !link.hidePrivate;
}

/** The stretch of a car's history that is this user's to see. */
export function visibleSpan(link: Link): { from: number; to: number } {
  return { from: link.linkedAt, to: link.cutOffAt ?? Number.MAX_SAFE_INTEGER };
}

const noPosition = {
  lat: null,
  lon: null,
  headingDeg: null,
  routeDestination: null,
  routeLat: null,
  routeLon: null,
  routeLine: null,
} satisfies Partial<Snapshot>;

/** The car's snapshot as far as this user may see it. */
export function visibleSnapshot(link: Link, current: Snapshot): Snapshot {
  const snapshot = getsNewData(link)
    ? current
    : (link.lastSnapshot ?? emptySnapshot);
  return maySeePosition(link) ? snapshot : { ...snapshot, ...noPosition };
}
