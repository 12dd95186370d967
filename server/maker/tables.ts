import type { Time } from "../db/tables";

declare module "../db/tables" {
  interface Tables {
    keyFingerprints: { purpose: string; fingerprint: string };
    linkAttempts: {
      stateHash: string;
      userId: string;
      timeZone: string | null;
      expiresAt: Time;
    };
    /** A user's grant on their Tesla account. */
    makerAccounts: {
      userId: string;
      /** `null` once Tesla has refused them, until the user links again. */
      sealedTokens: string | null;
      expiresAt: Time;
      /** Separated by spaces. */
      scopes: string;
      apiUrl: string;
      /** The phone's at link time, for cars that appear later. */
      timeZone: string;
      listDueAt: Time;
      statusDueAt: Time;
    };
  }
}
