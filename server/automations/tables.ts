import type { Flag, Json, Time } from "../db/tables";

export interface AutomationRow {
  id: string;
  linkId: string;
  name: string;
  enabled: Flag;
  conditions: Json;
  actions: Json;
  /** Rises with each save. */
  revision: number;
  createdAt: Time;
  lastRun: Json | null;
  /** Set while a run is open: the server process that runs it, then that run's own id. */
  claim: string | null;
  /** When the open run last moved on. */
  progressAt: Time | null;
}

declare module "../db/tables" {
  interface Tables {
    automations: AutomationRow;
  }
}
