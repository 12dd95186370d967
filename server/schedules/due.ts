import { positionOf } from "@companion/core/geo";
import { isSamePlace, type TargetOutcome } from "@companion/core/schedule";
import type { Snapshot } from "@companion/core/snapshot";
import { MINUTE, SECOND } from "@companion/core/time";
import type { Change } from "../fleet/observer";
import { nextStart } from "./nextStart";
import type { Plan } from "./view";

/** The car wakes itself for its schedule, which takes a moment. */
const CHECK_AFTER_MS = 20 * SECOND;
/** A car that is seen ready this long after the start still gets its target. */
const GRACE_MS = 30 * MINUTE;

export interface ActiveSchedule extends Plan {
  id: string;
  timeZone: string;
}

interface Start {
  at: number;
  /** What `at` was worked out from. */
  basis: string;
  checked?: true;
}

export interface DueMemory {
  /** The last known limit. */
  limitPct: number | null;
  /** A target that we have asked for and not yet seen, so as not to take it for the user's doing. */
  ownPct: number | null;
  handSet: boolean;
  /** A charge has begun, and has neither completed nor been unplugged. A pause does not end it. */
  inCharge: boolean;
  chargeEndedAt: number;
  starts: Record<string, Start>;
}

export interface DueRun {
  schedule: ActiveSchedule;
  at: number;
  /** `null`: the limit is to be set now. */
  outcome: TargetOutcome | null;
}

export interface DueDecision {
  memory: DueMemory;
  dueAt: number | undefined;
  wantsRead: boolean;
  runs: DueRun[];
}

export const freshMemory: DueMemory = {
  limitPct: null,
  ownPct: null,
  handSet: false,
  inCharge: false,
  chargeEndedAt: 0,
  starts: {},
};

function followLimit(
  before: DueMemory,
  { chargePhase, chargeLimitPct }: Snapshot,
  now: number,
): DueMemory {
  const memory = { ...before };
  if (chargePhase === "charging") memory.inCharge = true;
  if (
    memory.inCharge &&
    (chargePhase === "complete" || chargePhase === "disconnected")
  )
    Object.assign(memory, {
      inCharge: false,
      handSet: false,
      chargeEndedAt: now,
    });
  if (chargeLimitPct === null || chargeLimitPct === before.limitPct)
    return memory;
  const handSet = before.limitPct !== null && chargeLimitPct !== before.ownPct;
  return { ...memory, limitPct: chargeLimitPct, ownPct: null, handSet };
}

function obstacleTo(
  schedule: ActiveSchedule,
  snapshot: Snapshot,
): TargetOutcome | null {
  const position = positionOf(snapshot);
  if (snapshot.presence !== "online") return "not_online";
  if (snapshot.chargePhase === null || snapshot.chargePhase === "disconnected")
    return "not_plugged_in";
  return position && isSamePlace(position, schedule) ? null : "elsewhere";
}

/** Which schedules are due, and whether their targets may be set. Only the car's own fresh word counts as ready. */
export function decideDue(
  before: DueMemory,
  schedules: ActiveSchedule[],
  { after, source, now }: Pick<Change, "after" | "source" | "now">,
): DueDecision {
  const memory: DueMemory = { ...followLimit(before, after, now), starts: {} };
  const decision: DueDecision = {
    memory,
    dueAt: undefined,
    wantsRead: false,
    runs: [],
  };
  const heard = source === "poll" || source === "stream";

  for (const schedule of schedules) {
    const basis = [schedule.days, schedule.startTime, schedule.timeZone].join();
    const known = before.starts[schedule.id];
    let start: Start =
      known?.basis === basis ? known : { at: nextStart(schedule, now), basis };
    if (now >= start.at) {
      const obstacle = obstacleTo(schedule, after);
      const over = now >= start.at + GRACE_MS;
      if (over || (heard && !obstacle)) {
        const outcome = over
          ? (obstacle ?? "not_online")
          : memory.handSet
            ? "hand_set"
            : null;
        decision.runs.push({ schedule, at: start.at, outcome });
        start = { at: nextStart(schedule, now), basis };
      } else if (!start.checked && now >= start.at + CHECK_AFTER_MS) {
        decision.wantsRead = true;
        start = { ...start, checked: true };
      }
    }
    memory.starts[schedule.id] = start;
    decision.dueAt = Math.min(
      decision.dueAt ?? Infinity,
      start.at + (start.checked ? GRACE_MS : CHECK_AFTER_MS),
    );
  }

  // Of two that fall due together, the higher target leaves nobody short.
  const targets = decision.runs
    .filter(({ outcome }) => outcome === null)
    .map(({ schedule }) => schedule.targetPct);
  if (targets.length > 0) {
    memory.ownPct = Math.max(...targets);
    decision.runs = decision.runs.filter(
      ({ outcome, schedule }) =>
        outcome !== null || schedule.targetPct === memory.ownPct,
    );
  }
  return decision;
}
