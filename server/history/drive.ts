import { distanceKm, type Position } from "@companion/core/geo";
import { HOUR, SECOND } from "@companion/core/time";
import { roundTo } from "@companion/core/units";
import { kmBetween, type Mark } from "./sighting";
import type { TripRow } from "./tables";

/** A trip while it is being recorded. */
export interface Drive {
  id: string;
  from: Mark;
  to: Mark;
  /** When the odometer last rose. */
  movedAt: number;
  /** The newest point of the stored path. */
  pathEnd: Position | null;
  sawDriving: boolean;
  missedPart: boolean;
  /** The battery may have been charged on an unseen stretch, so its level says nothing of the drive. */
  maybeCharged: boolean;
  stored: boolean;
}

export interface PathPoint extends Position {
  /** The way here from the point before is unknown. */
  unseen: boolean;
}

/** Shunting in the driveway is no trip. It counts towards the next one. */
export const SHORTEST_TRIP_KM = 0.1;
export const SAME_PLACE_KM = 0.25;
/** Polls come once a minute; two missed in a row leave a hole. */
const LONGEST_SEEN_STEP_MS = 150 * SECOND;
const POINT_SPACING_KM = 0.025;
/** Dates the ends of a drive that nobody saw. */
const USUAL_KMH = 45;
/** More than a descent gives back between two readings. */
const REGAINED_PCT = 2;

export function isUnseen(from: Mark, to: Mark): boolean {
  return (
    to.at - from.at > LONGEST_SEEN_STEP_MS &&
    Math.max(kmBetween(from, to), kmApart(from, to)) > SAME_PLACE_KM
  );
}

export function kmApart(from: Mark, to: Mark): number {
  return from.position && to.position
    ? distanceKm(from.position, to.position)
    : 0;
}

/** How long the way between two marks probably took; never more than the time between them. */
export function travelMs(
  from: Mark,
  to: Mark,
  kmh: number | null = null,
): number {
  const speed = Math.max(kmh ?? 0, USUAL_KMH);
  const usual = (Math.max(0, kmBetween(from, to)) / speed) * HOUR;
  return Math.round(Math.min(usual, to.at - from.at));
}

/** Carries a drive on to a new mark. */
export function extend(
  drive: Drive,
  here: Mark,
  unseen = isUnseen(drive.to, here),
): { drive: Drive; points: PathPoint[] } {
  const { pathEnd, to } = drive;
  const { position } = here;
  const isNewPoint =
    position && (!pathEnd || distanceKm(pathEnd, position) >= POINT_SPACING_KM);
  const legUnseen =
    unseen || isUnseen({ ...to, ...to.fix }, { ...here, ...here.fix });
  const regained = (here.pct ?? 0) - (to.pct ?? Infinity);
  return {
    drive: {
      ...drive,
      to: here,
      movedAt: kmBetween(to, here) > 0 ? here.at : drive.movedAt,
      pathEnd: isNewPoint ? position : pathEnd,
      missedPart: drive.missedPart || legUnseen,
      maybeCharged: drive.maybeCharged || (unseen && regained >= REGAINED_PCT),
    },
    points: isNewPoint ? [{ ...position, unseen: legUnseen && !!pathEnd }] : [],
  };
}

/** A polled level is a whole number, so the range, which has decimals, measures a short drive better. */
function usedPct({ from, to }: Drive): number | null {
  if (from.exactPct !== null && to.exactPct !== null)
    return from.exactPct - to.exactPct;
  if (from.pct === null || to.pct === null) return null;
  return from.rangeKm && to.rangeKm !== null
    ? (1 - to.rangeKm / from.rangeKm) * from.pct
    : from.pct - to.pct;
}

export function toTripRow(drive: Drive, packKWh: number | null): TripRow {
  const used = drive.maybeCharged ? null : usedPct(drive);
  const partly = drive.missedPart ? "part" : "all";
  return {
    id: drive.id,
    startAt: drive.from.at,
    endAt: drive.to.at,
    distanceKm: roundTo(kmBetween(drive.from, drive.to), 3),
    energyKWh:
      used === null || packKWh === null
        ? null
        : roundTo((used / 100) * packKWh, 2),
    seen: drive.sawDriving ? partly : "none",
  };
}
