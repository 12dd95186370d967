import { systemClock } from "../server/clock";
import type { Config } from "../server/config";
import { createTeslaAuth } from "../server/maker/teslaAuth";
import { sendOverNetwork } from "../server/send";
import type { TeslaAuth } from "../server/tesla/auth";

export const CREDENTIALS_FIX =
  "Copy TESLA_CLIENT_ID and TESLA_CLIENT_SECRET again from developer.tesla.com, and allow the app the machine-to-machine grant.";

/** Calls Tesla as the host's developer app. */
export function partnerOf(config: Config, publicUrl: string): TeslaAuth {
  return createTeslaAuth({
    config,
    send: sendOverNetwork,
    clock: systemClock,
    publicUrl: () => publicUrl,
  });
}
