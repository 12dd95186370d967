import type { ServerInfo } from "@companion/core/account";
import { isLoopback } from "@companion/core/address";
import { version } from "../../package.json";
import type { Services } from "../services";
import { APPLE_CALLBACK_PATH } from "./signInRoutes";

export function serverInfo({
  config,
  publicUrl,
}: Pick<Services, "config" | "publicUrl">): ServerInfo {
  const { TESLA_API_URL: apiUrl, APPLE_WEB_CLIENT_ID: clientId } = config;
  const simulated = apiUrl !== undefined && isLoopback(apiUrl);
  const teslaSite = simulated
    ? new URL(config.TESLA_AUTHORIZE_URL).origin
    : "https://tesla.com";
  return {
    version,
    signup: config.SIGNUP,
    simulated,
    appleWeb: clientId
      ? {
          authorizeUrl: config.APPLE_AUTHORIZE_URL,
          clientId,
          redirectUri: publicUrl() + APPLE_CALLBACK_PATH,
        }
      : null,
    signingProxy: config.TESLA_PROXY_URL !== undefined,
    streaming: config.MQTT_URL !== undefined,
    routing: config.ROUTING_URL !== undefined,
    keyPairingUrl: `${teslaSite}/_ak/${new URL(publicUrl()).hostname}`,
  };
}
