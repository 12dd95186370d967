import { readFileSync } from "node:fs";
import type { Services } from "../services";
import { TeslaReads } from "../tesla/reads";
import { Transport } from "../tesla/transport";
import { loadEncryptionKey } from "./encryptionKey";
import { Grants } from "./grants";
import { addMakerRoutes } from "./routes";
import { createTeslaAuth } from "./teslaAuth";
import { Vault } from "./vault";

declare module "../services" {
  interface Services {
    vault: Vault;
    grants: Grants;
    tesla: { transport: Transport; reads: TeslaReads };
  }
}

export async function installMaker(services: Services): Promise<void> {
  const { config, send, clock } = services;
  const auth = createTeslaAuth(services);
  services.vault = new Vault(await loadEncryptionKey(services));
  const grants = new Grants(services, auth);
  const transport = new Transport({
    send,
    clock,
    credentials: grants,
    apiUrl: config.TESLA_API_URL,
    proxyUrl: config.TESLA_PROXY_URL,
    proxyCa:
      config.TESLA_PROXY_CA && readFileSync(config.TESLA_PROXY_CA, "utf8"),
  });
  services.grants = grants;
  services.tesla = {
    transport,
    reads: new TeslaReads(transport, grants, clock),
  };
  addMakerRoutes(services, auth);
}
