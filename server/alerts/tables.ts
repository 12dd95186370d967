import type { AlertType } from "@companion/core/alert";
import type { RuleType } from "@companion/core/alertRule";
import type { Flag, Json, Time } from "../db/tables";

export interface EventRow {
  id: string;
  linkId: string;
  userId: string;
  sequence: number;
  at: Time;
  type: AlertType;
  values: Json;
  lat: number | null;
  lon: number | null;
  read: Flag;
  suppressed: number;
}

declare module "../db/tables" {
  interface Tables {
    /** Only the rules that the user has changed. */
    alertRules: {
      linkId: string;
      type: RuleType;
      enabled: Flag;
      threshold: number | null;
    };
    /** The last sequence number given to each user. */
    alertSequences: { userId: string; sequence: number };
    alertEvents: EventRow;
  }
}
