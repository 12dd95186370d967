import type { Time } from "../db/tables";
import type { Counts } from "./prices";

declare module "../db/tables" {
  interface Tables {
    /** The whole server's bill. It names no car, and so outlasts an unlink. */
    serverSpend: Counts & { month: string };
    carSpend: Counts & { month: string; vin: string };
    /** Finished spells of sleep. */
    sleeps: { vin: string; startedAt: Time; endedAt: Time };
  }
}
