import { once } from "node:events";
import { createServer } from "node:http";
import { PUBLIC_KEY_PATH } from "../../server/commands/publicKey";
import type { Config } from "../../server/config";
import { StartupError } from "../../server/startupError";
import { isTeslaError } from "../../server/tesla/errors";
import { CREDENTIALS_FIX, partnerOf } from "../partner";

/** Tesla fetches the key while registering. Unless the server has the port already, this stands in for it. */
async function serveKey(
  { HOST, PORT }: Config,
  pem: string,
): Promise<() => void> {
  const server = createServer(({ url }, reply) =>
    url === PUBLIC_KEY_PATH ? reply.end(pem) : reply.writeHead(404).end(),
  );
  await once(server.listen(PORT, HOST), "listening").catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== "EADDRINUSE") throw error;
    },
  );
  return () => server.close().closeAllConnections();
}

/** Tries every region, since an owner needs only their own. */
export async function register(
  config: Config,
  publicUrl: string,
  publicKeyPem: string,
): Promise<void> {
  const partner = partnerOf(config, publicUrl);
  const stopServing = await serveKey(config, publicKeyPem);
  let fault: string | undefined;
  for (const apiUrl of partner.apiUrls()) {
    try {
      await partner.registerPartner(new URL(publicUrl).hostname, apiUrl);
      console.log(`Registered with ${apiUrl}`);
    } catch (error) {
      if (!isTeslaError(error)) throw error;
      const fix = isTeslaError(error, "app_refused")
        ? CREDENTIALS_FIX
        : `Check that ${publicUrl} is the app's allowed origin at developer.tesla.com, and that it leads to port ${config.PORT} here.`;
      fault = `Not registered with ${apiUrl}: ${error.message}. ${fix} Then run setup again.`;
    }
  }
  stopServing();
  if (fault) throw new StartupError(fault);
}
