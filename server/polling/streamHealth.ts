import { isInGear } from "@companion/core/mergeReading";
import type { Snapshot } from "@companion/core/snapshot";
import { SECOND } from "@companion/core/time";
import { HEARTBEAT_MS } from "../tesla/telemetryFields";
import type { Situation } from "./planner";

/** Tesla's list lags behind a car that has just come online. */
const OUTRANKS_LIST_MS = 10 * SECOND;

/** Whether one car's silence can be taken to mean "unchanged". */
export class StreamHealth {
  /** The car is configured, and the broker is connected. */
  expected = false;
  private heardAt: number | null = null;
  private closed = false;

  get state(): Situation["stream"] {
    if (this.heardAt !== null) return "live";
    return this.expected ? "expected" : "none";
  }

  heard(now: number): void {
    this.heardAt = now;
    this.closed = false;
  }

  /** A parked car that hangs up is usually falling asleep, so it keeps the rest of its time. */
  hungUp(): void {
    this.closed = true;
  }

  end(): void {
    this.heardAt = null;
  }

  /** When silence stops meaning "unchanged": one heartbeat missed while driving, otherwise two. */
  expiresAt(snapshot: Snapshot): number {
    if (this.heardAt === null) return Infinity;
    return this.heardAt + (isInGear(snapshot) ? 1.25 : 2.5) * HEARTBEAT_MS;
  }

  provesOnline(now: number): boolean {
    return !this.closed && now - (this.heardAt ?? -Infinity) < OUTRANKS_LIST_MS;
  }
}
