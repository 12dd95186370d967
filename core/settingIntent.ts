/** Long enough to span quick taps or key presses, short enough to feel like one action. */
export const SETTLE_MS = 900;

/** What the user wants of one setting, on its way to the car. With nothing in it, the control shows the car's value. */
export interface Intent {
  /** Under the finger. */
  held: number | null;
  /** Chosen, and waiting for the taps to stop. */
  draft: number | null;
  /** The newest value sent, until its command ends. */
  sent: { value: number; serial: number } | null;
  /** How many commands have been sent. */
  serial: number;
}

export const noIntent: Intent = {
  held: null,
  draft: null,
  sent: null,
  serial: 0,
};

export type IntentEvent =
  /** A finger rests on this value. */
  | { type: "hold"; value: number }
  /** A drag ends, or a tap or a key picks a value. */
  | { type: "choose"; value: number }
  /** The system took the touch away. */
  | { type: "slip" }
  /** The taps have stopped, or the user is leaving. */
  | { type: "settle" }
  /** A command ended, well or not. */
  | { type: "end"; serial: number };

export interface IntentStep {
  intent: Intent;
  /** Send `intent.sent`; or start the wait for `settle` anew. */
  effect: "send" | "wait" | null;
}

function send(intent: Intent, value: number): IntentStep {
  const rested = { ...intent, held: null, draft: null };
  if (value === intent.sent?.value) return { intent: rested, effect: null };
  // A value that the car seems to hold is sent too: only the server knows whether that is still true.
  const serial = intent.serial + 1;
  return {
    intent: { ...rested, sent: { value, serial }, serial },
    effect: "send",
  };
}

export function advanceIntent(intent: Intent, event: IntentEvent): IntentStep {
  const { held, draft, sent } = intent;
  switch (event.type) {
    case "hold":
      return { intent: { ...intent, held: event.value }, effect: null };
    case "choose":
      return held === null
        ? { intent: { ...intent, draft: event.value }, effect: "wait" }
        : send(intent, event.value);
    case "slip":
      return {
        intent: { ...intent, held: null },
        effect: draft === null ? null : "wait",
      };
    case "settle":
      return held === null && draft !== null
        ? send(intent, draft)
        : { intent, effect: null };
    case "end":
      return {
        intent:
          event.serial === sent?.serial ? { ...intent, sent: null } : intent,
        effect: null,
      };
  }
}

/** The value that the control shows in place of the car's, if any. */
export function wantedValue({ held, draft, sent }: Intent): number | null {
  return held ?? draft ?? sent?.value ?? null;
}
