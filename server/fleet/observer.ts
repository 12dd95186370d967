import type { Reading, Snapshot } from "@companion/core/snapshot";
import type { Database } from "../db/tables";
import type { CarState } from "./car";
import type { Link } from "./link";

/** A car that this server answers for. */
export interface Car extends CarState {
  /** All of them, cut off or not: ask `getsNewData`. */
  links: Link[];
}

/**
 * `poll` and `stream` are the car's own word, and move the snapshot's `at`. `status` is news of presence or of
 * the feed, and `command` the effect of a confirmed command. `timer` and `settings` bring no reading.
 */
export type Source =
  "poll" | "stream" | "status" | "command" | "timer" | "settings";

export interface Change {
  car: Readonly<Car>;
  source: Source;
  /** Only the fields that were reported this time. */
  reading: Reading;
  before: Snapshot;
  after: Snapshot;
  now: number;
}

export interface Outcome<Memory> {
  /** Small JSON, stored with the snapshot. Leave it out to keep the last one, and never change that in place. */
  memory?: Memory;
  /** Asks for a `timer` change at this time. Holds only until the next change, so give it each time. */
  dueAt?: number;
  /** Joins the transaction that stores the snapshot. Use only `transaction` here, and no network. */
  write?(transaction: Database): Promise<unknown>;
  /** Runs once all is stored. The car's next change does not wait for it. */
  committed?(): unknown;
}

/** Follows every change of every car, in order: the recorders, the alert rules, the automations. */
export interface Observer<Memory = unknown, Settings = unknown> {
  /** The key of its memory in the stored row. */
  name: string;
  /** Read before the first change, and again after `fleet.refresh`. */
  load?(car: Readonly<Car>): Promise<Settings>;
  observe(
    change: Change,
    memory: Memory | undefined,
    settings: Settings,
  ): Outcome<Memory>;
}
