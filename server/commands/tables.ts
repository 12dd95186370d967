import type { CommandLog } from "@companion/core/command";
import type { Flag, Json, Time } from "../db/tables";

export interface CommandRow extends Pick<
  CommandLog,
  | "id"
  | "command"
  | "source"
  | "sourceName"
  | "status"
  | "phase"
  | "errorCode"
  | "refusal"
  | "carValue"
> {
  linkId: string;
  userId: string;
  vin: string;
  idempotencyKey: string | null;
  /** Without PINs. */
  params: Json;
  /** The server process that has claimed it. */
  runner: string | null;
  /** Stored before each send, so that after a crash we know whether the car can have heard of it. */
  mayHaveActed: Flag;
  alreadySo: Flag;
  climateStarted: Flag;
  woke: Flag;
  at: Time;
  finishedAt: Time | null;
}

declare module "../db/tables" {
  interface Tables {
    commands: CommandRow;
  }
}
