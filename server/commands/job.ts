import type { CommandParams } from "@companion/core/commandParams";
import type { CommandRow } from "./tables";

/** A command in a car's queue. */
export interface Job {
  row: CommandRow;
  /** With the PIN, if any, which lives only here. */
  params: CommandParams;
  mayWake: boolean;
  /** Sending has begun, so it can no longer be replaced. */
  committed: boolean;
  superseded: boolean;
}

/** What one car's commands know of the wake under way. */
export interface SharedWake {
  /** Commands asked for before this time wait for it, and send no wake of their own. */
  until: number;
}
