import type { AlertFact } from "@companion/core/alert";
import { SILENCE_MS } from "@companion/core/alertRule";
import { SECOND } from "@companion/core/time";
import type { Verdict } from "./verdicts";

/** What stands between one alert's condition and one user. Empty when it is armed and not silent. */
export interface Gate {
  /** The user has been told of the condition that now holds, or will be when the silence ends. */
  stage?: "told" | "owed";
  lowest?: number;
  silence?: { until: number; eventId: string };
  /** The car has been asked to confirm, and has until then. */
  askedUntil?: number;
}

export interface Passage {
  gate: Gate;
  fired?: { eventId: string; fact: AlertFact };
  /** The event whose silence swallowed an occurrence. */
  suppressedBy?: string;
  asksCar?: boolean;
  dueAt?: number;
}

const CONFIRM_WITHIN_MS = 30 * SECOND;

/** The suppression rules: decides whether a verdict reaches the user now, later or never. */
export function passGate(
  before: Gate,
  verdict: Verdict,
  { enabled, now }: { enabled: boolean; now: number },
  newId: () => string,
): Passage {
  const { stage, lowest } = before;
  const silence =
    before.silence && before.silence.until > now ? before.silence : undefined;
  if (verdict.is === "clear")
    return { gate: { silence }, dueAt: verdict.holdsAt };

  const unchanged = { stage, lowest, silence };
  if (!enabled) return { gate: unchanged };
  if (verdict.is === "open") return { gate: unchanged, dueAt: verdict.holdsAt };

  const { fact, depth, lingering, unconfirmed } = verdict;
  const deeper = depth !== undefined && lowest !== undefined && depth < lowest;
  const occurs = stage === undefined ? !lingering : deeper;
  const newLowest = occurs ? depth : lowest;

  if (silence) {
    const next = stage ?? (occurs ? "owed" : undefined);
    return {
      gate: { stage: next, lowest: newLowest, silence },
      suppressedBy: occurs ? silence.eventId : undefined,
      dueAt: next === "owed" ? silence.until : undefined,
    };
  }
  if (!occurs && stage !== "owed") return { gate: unchanged };

  const askedUntil = before.askedUntil ?? now + CONFIRM_WITHIN_MS;
  if (unconfirmed && now < askedUntil) {
    return {
      gate: { ...unchanged, askedUntil },
      asksCar: before.askedUntil === undefined,
      dueAt: askedUntil,
    };
  }
  const eventId = newId();
  return {
    gate: {
      stage: "told",
      lowest: newLowest,
      silence: { until: now + SILENCE_MS, eventId },
    },
    fired: { eventId, fact },
  };
}
