import {
  advanceIntent,
  noIntent,
  SETTLE_MS,
  type Intent,
  type IntentEvent,
} from "@companion/core/settingIntent";
import { create } from "zustand";

/** By car and setting. They live outside React, so that leaving the screen loses nothing. */
export const useIntents = create<Record<string, Intent | undefined>>(
  () => ({}),
);

const waits = new Map<string, ReturnType<typeof setTimeout>>();

/** `send` resolves when its command has ended. */
export function dispatchIntent(
  key: string,
  event: IntentEvent,
  send: (value: number) => Promise<unknown>,
): void {
  const { intent, effect } = advanceIntent(
    useIntents.getState()[key] ?? noIntent,
    event,
  );
  useIntents.setState({ [key]: intent });
  if (effect === null) return;

  clearTimeout(waits.get(key));
  if (effect === "wait") {
    waits.set(
      key,
      setTimeout(
        () => dispatchIntent(key, { type: "settle" }, send),
        SETTLE_MS,
      ),
    );
  } else if (intent.sent) {
    const { value, serial } = intent.sent;
    void send(value).finally(() =>
      dispatchIntent(key, { type: "end", serial }, send),
    );
  }
}
