import type { Kysely } from "kysely";

// Both databases store the same three plain forms, so that one set of queries serves both.

/** An `integer` column. */
export type Flag = 0 | 1;
/** A `double precision` column: milliseconds since 1970, from the injected clock. */
export type Time = number;
/** A `text` column. */
export type Json = string;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** Each feature's `tables.ts` adds its own. */
export interface Tables {
  users: {
    id: string;
    appleSub: string | null;
    email: string | null;
    language: "en" | "ar";
    arabicDigits: Flag;
    theme: "light" | "stealth" | "system";
    units: "metric" | "imperial";
    createdAt: Time;
  };
  signIns: { tokenHash: string; userId: string; createdAt: Time };
  cars: {
    vin: string;
    snapshot: Json;
    equipment: Json;
    /** What each observer remembers of this car. */
    memory: Json;
    /** The car's own timestamp on the newest polled reply. */
    stampedAt: Time | null;
    /** When an observer next wants a look. */
    dueAt: Time | null;
    /** Rises with each write, so that a server which has lost the car cannot overwrite it. */
    version: number;
  };
  links: {
    id: string;
    userId: string;
    vin: string;
    makerVehicleId: string;
    displayName: string;
    accessType: "owner" | "driver";
    /** Separated by spaces. */
    scopes: string;
    hidePrivate: Flag;
    /** The owner's correction, if any. */
    nominalCapacityKWh: number | null;
    timeZone: string;
    linkedAt: Time;
    cutOff: "relink" | "access" | null;
    cutOffAt: Time | null;
    /** The snapshot as it was when the link was cut off. */
    lastSnapshot: Json | null;
  };
}

export type Database = Kysely<Tables>;
