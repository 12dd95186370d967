import type { CommandLog } from "@companion/core/command";
import { catalogue, type CommandName } from "@companion/core/commandCatalogue";
import type { CommandParams } from "@companion/core/commandParams";
import { emptySnapshot } from "@companion/core/snapshot";
import { MINUTE, SECOND } from "@companion/core/time";
import { isApiError } from "api/ApiError";
import { postCommand } from "api/commands";
import { snapshotKey } from "api/queries";
import { invalidatePath, queryClient } from "api/queryClient";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { haptics } from "./haptics";

const SUCCESS_SHOWN_MS = 5 * SECOND;
/** Past this, a retry is a new wish, and must not be answered with the old one's result. */
const SAME_WISH_MS = 2 * MINUTE;

export interface CommandState extends Pick<
  CommandLog,
  | "command"
  | "params"
  | "status"
  | "phase"
  | "refusal"
  | "carValue"
  | "alreadySo"
  | "climateStarted"
> {
  /** A row's code, a refused request's, or `no_answer`. */
  errorCode: string | null;
}

interface Attempt {
  state: CommandState;
  key: string;
  startedAt: number;
}

/** The latest attempt of each control. It lives outside React, so that leaving a screen loses nothing. */
export const useAttempts = create<Record<string, Attempt | undefined>>(
  () => ({}),
);

/** Commands that change the same thing share a slot, as Lock and Unlock do. */
export function slotOf(
  command: CommandName,
  params: CommandParams = {},
): string {
  const spec = catalogue[command];
  const [field] = Object.keys(spec.shows?.(params, emptySnapshot) ?? {});
  return spec.setting?.(params) ?? field ?? command;
}

export function clearAttempt(slot: string): void {
  useAttempts.setState({ [slot]: undefined });
}

function errorCodeOf(error: unknown): string {
  return isApiError(error) && error.status !== null && error.status < 500
    ? error.code
    : "no_answer";
}

/** `null` if the same command is already under way there, which makes this a double tap. */
export async function attempt(
  slot: string,
  vehicleId: string,
  command: CommandName,
  params: CommandParams,
): Promise<CommandState | null> {
  const last = useAttempts.getState()[slot];
  const repeats =
    last?.state.command === command &&
    JSON.stringify(last.state.params) === JSON.stringify(params);
  if (repeats && last.state.status === "pending") return null;
  // With the same key, a command that did arrive is not carried out twice.
  const resumes =
    repeats &&
    last.state.errorCode === "no_answer" &&
    Date.now() - last.startedAt < SAME_WISH_MS;
  const { key, startedAt } = resumes
    ? last
    : { key: randomUUID(), startedAt: Date.now() };

  const sent: CommandState = {
    command,
    params,
    status: "pending",
    phase: "queued",
    errorCode: null,
    refusal: null,
    carValue: null,
    alreadySo: false,
    climateStarted: false,
  };
  const isLatest = (): boolean => useAttempts.getState()[slot]?.key === key;
  const show = (state: CommandState): void =>
    useAttempts.setState({ [slot]: { state, key, startedAt } });
  show(sent);
  haptics.tick();

  const end = await postCommand(
    vehicleId,
    { command, params },
    key,
    ({ phase }) => {
      if (isLatest()) show({ ...sent, phase });
    },
  ).then(
    (row) => row ?? { status: "failed" as const, errorCode: "outcome_unknown" },
    (error: unknown) => ({
      status: "failed" as const,
      errorCode: errorCodeOf(error),
    }),
  );
  // The control must not fall back to the old value between the result and the snapshot.
  if ("id" in end) {
    void invalidatePath(`/vehicles/${vehicleId}/commands`);
    await queryClient.refetchQueries({ queryKey: snapshotKey(vehicleId) });
  }

  const state: CommandState = { ...sent, ...end, params, phase: null };
  if (!isLatest()) return state;
  if (state.errorCode === "superseded") {
    clearAttempt(slot);
  } else if (state.status === "failed") {
    show(state);
    haptics.failure();
  } else {
    show(state);
    haptics.success();
    setTimeout(() => isLatest() && clearAttempt(slot), SUCCESS_SHOWN_MS);
  }
  return state;
}
