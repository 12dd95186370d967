import {
  commandBars,
  asksFirst,
  type CommandBar,
} from "@companion/core/commandRules";
import type { CommandName } from "@companion/core/commandCatalogue";
import type { CommandParams } from "@companion/core/commandParams";
import { confirm } from "components/kit/confirm";
import { useId } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import {
  attempt,
  clearAttempt,
  slotOf,
  useAttempts,
  type CommandState,
} from "utils/commandAttempts";
import { useCommandBar } from "./useCommandBar";
import { useCommandText } from "./useCommandText";
import { useConnection } from "./useConnection";
import { useVehicle } from "./useVehicle";

/** Failures that a second tap could not mend, or could make worse. */
const FINAL: (string | null)[] = [
  ...commandBars,
  "outcome_unknown",
  "invalid_request",
];

export interface CommandControl {
  state: CommandState | null;
  pending: boolean;
  bar: CommandBar | null;
  disabled: boolean;
  /** Resolves when the command has ended; with `null` if it was declined, or was a double tap. */
  send(
    command: CommandName,
    params?: CommandParams,
  ): Promise<CommandState | null>;
  /** `null` unless the last attempt failed and may safely be repeated. */
  retry: (() => void) | null;
  dismiss(): void;
}

/** One control of the active car. Hooks that name the same setting share their state, across screens too. */
export function useCommand(
  name?: CommandName,
  nameParams?: CommandParams,
): CommandControl {
  const vehicle = useVehicle();
  const text = useCommandText();
  const barOf = useCommandBar();
  const { canCommand } = useConnection();
  const ownSlot = useId();
  const slot = `${vehicle.id} ${name ? slotOf(name, nameParams) : ownSlot}`;
  const state = useAttempts((attempts) => attempts[slot]?.state ?? null);
  const bar = name ? barOf(name, nameParams) : null;

  async function send(
    command: CommandName,
    params: CommandParams = {},
  ): Promise<CommandState | null> {
    if (
      asksFirst(command, params) &&
      !(await confirm(text.question(command, params)))
    )
      return null;
    const end = await attempt(slot, vehicle.id, command, params);
    // iOS has no live regions.
    if (end && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(text.status(end));
    return end;
  }

  const mayRetry =
    canCommand &&
    state?.status === "failed" &&
    !FINAL.includes(state.errorCode) &&
    state.refusal !== "wrong_pin";
  return {
    state,
    pending: state?.status === "pending",
    bar,
    disabled: bar !== null || !canCommand,
    send,
    retry: mayRetry ? () => void send(state.command, state.params) : null,
    dismiss: () => clearAttempt(slot),
  };
}
