import { type Position, positionOf } from "@companion/core/geo";
import type { Reading, Snapshot } from "@companion/core/snapshot";

/** The car's own word at one moment: what the recorders work from. */
export interface Sighting {
  at: number;
  /** A stream sends each field when it is due, so the last values of a drive or charge come after its end. */
  streamed: boolean;
  /** What was reported just now. */
  reading: Reading;
  /** All that is known, some of it from earlier. */
  car: Snapshot;
  /** The best figure for what a full battery holds. */
  packKWh: number | null;
}

/** The last known values of a moment. An unknown one never replaces a known one. */
export interface Mark {
  at: number;
  odometerKm: number | null;
  position: Position | null;
  /** When the position was reported, and the odometer then. A stream sends it apart from the rest. */
  fix: Pick<Mark, "at" | "odometerKm"> | null;
  pct: number | null;
  exactPct: number | null;
  rangeKm: number | null;
}

export function markOf({ at, car, reading }: Sighting, earlier?: Mark): Mark {
  const level =
    car.batteryPct === null && earlier
      ? earlier
      : {
          pct: car.batteryPct,
          exactPct: car.batteryExactPct,
          rangeKm: car.rangeKm,
        };
  const odometerKm = car.odometerKm ?? earlier?.odometerKm ?? null;
  const located = typeof reading.lat === "number";
  return {
    at,
    odometerKm,
    fix: located ? { at, odometerKm } : (earlier?.fix ?? null),
    position: positionOf(car) ?? earlier?.position ?? null,
    pct: level.pct,
    exactPct: level.exactPct,
    rangeKm: level.rangeKm,
  };
}

/** Zero while either odometer is unknown. */
export function kmBetween(from: Mark, to: Mark): number {
  return from.odometerKm === null || to.odometerKm === null
    ? 0
    : to.odometerKm - from.odometerKm;
}

export function isPluggedIn({ chargeState }: Snapshot): boolean {
  return chargeState !== null && chargeState !== "disconnected";
}
