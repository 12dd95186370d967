import type { Snapshot } from "@companion/core/snapshot";
import { HOUR, MINUTE } from "@companion/core/time";

/** The longest that a car goes unread while it is left to fall asleep. */
const UNSEEN_BEFORE_SLEEP_MS = 30 * MINUTE;
/** A short wake by another app can pass between two state checks, so even a sleeping car's values age. */
const TRUSTED_ASLEEP_MS = 12 * HOUR;

/** Whether a setting in the snapshot can stand for the car's own, without waking it. An awake car can be asked. */
export function isTrusted(snapshot: Snapshot, now: number): boolean {
  const { at, presence, presenceSince, feed, feedProblem } = snapshot;
  if (at === null || presenceSince === null || feedProblem !== null)
    return false;
  if (presence === "online") return false;
  const sawItFallAsleep =
    feed === "streaming" ||
    Date.parse(presenceSince) - Date.parse(at) <= UNSEEN_BEFORE_SLEEP_MS;
  return sawItFallAsleep && now - Date.parse(at) <= TRUSTED_ASLEEP_MS;
}
