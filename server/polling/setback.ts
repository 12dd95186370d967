import type { Feed } from "@companion/core/snapshot";
import { MINUTE, SECOND } from "@companion/core/time";
import type { TeslaError, TeslaErrorKind } from "../tesla/errors";
import { REST_MS } from "./planner";

/** A run of failed calls of one sort. */
export interface Setback {
  failures: number;
  retryAt: number;
  /** What to tell the user. */
  problem: Feed["feedProblem"];
}

const FIRST_RETRY_MS = 5 * SECOND;
const LASTING_RETRY_MS = 15 * MINUTE;

const lasting: Partial<Record<TeslaErrorKind, Feed["feedProblem"]>> = {
  billing_limit: "billing_limit",
  rate_limited: "rate_limited",
  mobile_access_disabled: "mobile_access_disabled",
  in_service: "in_service",
};

/** Tesla answered, and the car did not. Commands may still be tried. */
const carSilent: TeslaErrorKind[] = [
  "vehicle_unavailable",
  "vehicle_fault",
  "timeout",
];

interface Failure {
  call: "check" | "read";
  /** `null` for a reply that was older than the last. */
  error: TeslaError | null;
  watched: boolean;
  now: number;
}

export function nextSetback(
  previous: Setback | undefined,
  { call, error, watched, now }: Failure,
): Setback {
  const failures = (previous?.failures ?? 0) + 1;
  const named = error && lasting[error.kind];
  if (named) {
    const retryAt = error.retryAt ?? now + LASTING_RETRY_MS;
    return { failures, retryAt, problem: named };
  }
  // Failed reads are billed, and may keep the car awake. Checks are free.
  const longest =
    call === "read" ? REST_MS : watched ? 15 * SECOND : 5 * MINUTE;
  // A link that must be renewed says so itself.
  const teslaFailed =
    error !== null &&
    error.kind !== "relink_required" &&
    (call === "check" || !carSilent.includes(error.kind));
  return {
    failures,
    retryAt: now + Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), longest),
    // One failure is no outage, and the word disables the app's commands.
    problem: teslaFailed && failures > 1 ? "tesla_unreachable" : null,
  };
}
