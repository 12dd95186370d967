import type { Flag, Time } from "../db/tables";

declare module "../db/tables" {
  interface Tables {
    invites: {
      codeHash: string;
      withoutApple: Flag;
      /** Printed at start-up, and void once any account exists. */
      firstAccountOnly: Flag;
      /** The existing account that it signs in to. */
      userId: string | null;
      expiresAt: Time;
    };
    usedAppleTokens: { tokenHash: string; expiresAt: Time };
  }
}
