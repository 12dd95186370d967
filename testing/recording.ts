import { mergeReading } from "@companion/core/mergeReading";
import { emptySnapshot, type Reading } from "@companion/core/snapshot";
import { MINUTE } from "@companion/core/time";
import type { PathPoint } from "../server/history/drive";
import { type HistoryMemory, record } from "../server/history/recorder";
import type { SessionRow, TripRow } from "../server/history/tables";
import type { Source } from "../server/fleet/observer";

/** Runs readings through the recorders alone, with their memory passing through JSON as it does in storage. */
export function startRecording(usualSource: Source = "poll", at = 0) {
  const trips = new Map<string, TripRow>();
  const sessions = new Map<string, SessionRow>();
  const paths = new Map<string, PathPoint[]>();
  let memory: HistoryMemory = {};
  let car = mergeReading(emptySnapshot, { presence: "online" });
  let dueAt: number | undefined;

  function take(time: number, source: Source, reading: Reading) {
    at = time;
    car = mergeReading(car, reading);
    const step = record(memory, { at, source, reading, car, nominalKWh: 75 });
    memory = JSON.parse(JSON.stringify(step.memory));
    dueAt = step.dueAt;
    for (const entry of step.entries) {
      if (entry.kind === "trip") trips.set(entry.trip.id, entry.trip);
      if (entry.kind === "session")
        sessions.set(entry.session.id, entry.session);
      if (entry.kind === "noTrip") paths.delete(entry.tripId);
      if (entry.kind === "path")
        paths.set(entry.tripId, [
          ...(paths.get(entry.tripId) ?? []),
          ...entry.points,
        ]);
    }
  }

  const recording = {
    seeAt(time: number, reading: Reading, source = usualSource) {
      if (dueAt !== undefined && dueAt <= time) take(dueAt, "timer", {});
      take(time, source, reading);
      return recording;
    },
    /** A reading that comes this many minutes after the last. */
    see: (minutes: number, reading: Reading, source = usualSource) =>
      recording.seeAt(at + minutes * MINUTE, reading, source),
    wait: (minutes: number) => recording.see(minutes, {}, "timer"),
    /** Oldest first, as are the sessions. */
    get trips() {
      return [...trips.values()].map((trip) => ({
        ...trip,
        path: paths.get(trip.id) ?? [],
      }));
    },
    get sessions() {
      return [...sessions.values()];
    },
  };
  return recording;
}

export function total<Item>(items: Item[], field: keyof Item) {
  return items.reduce((sum, item) => sum + Number(item[field]), 0);
}
