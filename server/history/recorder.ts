import type { Reading, Snapshot } from "@companion/core/snapshot";
import type { Source } from "../fleet/observer";
import { measuredPackKWh, toSessionRow } from "./charge";
import {
  type ChargeState,
  type ChargeStep,
  endChargeAtSleep,
  recordCharge,
} from "./chargeRecorder";
import { type Drive, type PathPoint, toTripRow } from "./drive";
import type { SampleRow, SessionRow, TripRow } from "./tables";
import {
  giveUpTrip,
  recordTrip,
  tripDeadline,
  type TripState,
  type TripStep,
} from "./tripRecorder";

export interface HistoryMemory {
  trip?: TripState;
  charge?: ChargeState;
  /** What a full battery holds, as this car's own charges have shown. */
  packKWh?: number;
}

export interface Moment {
  at: number;
  source: Source;
  reading: Reading;
  car: Snapshot;
  nominalKWh: number | null;
}

/** One thing to store. A trip or session replaces an earlier one of the same id. */
export type Entry =
  | { kind: "path"; tripId: string; startAt: number; points: PathPoint[] }
  | { kind: "noTrip"; tripId: string }
  | { kind: "trip"; trip: TripRow; drive: Drive }
  | { kind: "session"; session: SessionRow }
  | { kind: "sample"; sample: SampleRow };

/** How far one charge moves the figure for the battery's size. */
const PACK_LEARNING = 0.25;

function tripEntries(
  { trail, ended, dropped }: TripStep,
  packKWh: number | null,
): Entry[] {
  if (dropped) return [{ kind: "noTrip", tripId: dropped.id }];
  const entries: Entry[] = [];
  if (trail?.points.length) {
    const { id: tripId, from } = trail.drive;
    entries.push({
      kind: "path",
      tripId,
      startAt: from.at,
      points: trail.points,
    });
  }
  if (ended)
    entries.push({
      kind: "trip",
      trip: toTripRow(ended, packKWh),
      drive: ended,
    });
  return entries;
}

/** Takes one change of a car through the trip and charge recorders. A parking spot is the end of a trip. */
export function record(
  before: HistoryMemory,
  { at, source, reading, car, nominalKWh }: Moment,
): { memory: HistoryMemory; entries: Entry[]; dueAt?: number } {
  const memory = { ...before };
  const entries: Entry[] = [];
  const packKWh = before.packKWh ?? nominalKWh;

  function takeTrip(step: TripStep): void {
    memory.trip = step.state;
    entries.push(...tripEntries(step, packKWh));
  }

  function takeCharge({ state, ended, sample }: ChargeStep): void {
    memory.charge = state;
    if (sample) entries.push({ kind: "sample", sample });
    for (const charge of ended) {
      entries.push({ kind: "session", session: toSessionRow(charge, packKWh) });
      const measured = measuredPackKWh(charge);
      if (measured === null) continue;
      const known = memory.packKWh ?? measured;
      memory.packKWh = known + (measured - known) * PACK_LEARNING;
    }
  }

  if (memory.trip?.phase === "driving" && at >= tripDeadline(memory.trip)!)
    takeTrip(giveUpTrip(memory.trip.drive));
  if (source === "poll" || source === "stream") {
    const streamed = source === "stream" || car.feed === "streaming";
    const sighting = { at, streamed, reading, car, packKWh };
    takeTrip(recordTrip(memory.trip, sighting));
    takeCharge(recordCharge(memory.charge, sighting));
  } else if (car.presence === "asleep" && memory.charge?.open) {
    takeCharge(endChargeAtSleep(memory.charge));
  }
  return { memory, entries, dueAt: tripDeadline(memory.trip) };
}
