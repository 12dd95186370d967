import type { Clock } from "../clock";
import type { Config } from "../config";
import type { Send } from "../send";
import { TeslaAuth } from "../tesla/auth";

export function createTeslaAuth({
  config,
  send,
  clock,
  publicUrl,
}: {
  config: Config;
  send: Send;
  clock: Clock;
  publicUrl(): string;
}): TeslaAuth {
  return new TeslaAuth({
    send,
    clock,
    clientId: config.TESLA_CLIENT_ID,
    clientSecret: config.TESLA_CLIENT_SECRET,
    authorizeUrl: config.TESLA_AUTHORIZE_URL,
    tokenUrl: config.TESLA_TOKEN_URL,
    apiUrl: config.TESLA_API_URL,
    redirectUri: () => `${publicUrl()}/maker/callback`,
  });
}
