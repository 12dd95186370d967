import { createPublicKey } from "node:crypto";
import { readFileSync } from "node:fs";
import { notFound } from "../http/errors";
import type { Services } from "../services";
import { StartupError } from "../startupError";

export const PUBLIC_KEY_PATH =
  "/.well-known/appspecific/com.tesla.3p.public-key.pem";

/** Exported anew, so that a private key named here by mistake still never leaves the server. */
function readPublicKey(file: string): string {
  try {
    const key = createPublicKey(readFileSync(file));
    if (key.asymmetricKeyDetails?.namedCurve !== "prime256v1")
      throw new Error("it is of another kind");
    return key.export({ type: "spki", format: "pem" }).toString();
  } catch (error) {
    throw new StartupError(
      `TESLA_PUBLIC_KEY_FILE must hold a P-256 key in PEM form (${(error as Error).message})`,
    );
  }
}

/** Tesla fetches the key from here when the app is registered, and whenever it is added to a car. */
export function installPublicKey({ http, config }: Services): void {
  const pem =
    config.TESLA_PUBLIC_KEY_FILE && readPublicKey(config.TESLA_PUBLIC_KEY_FILE);
  http.get(
    PUBLIC_KEY_PATH,
    { config: { open: true }, schema: { hide: true } },
    (_request, reply) => {
      if (!pem) throw notFound("public key: TESLA_PUBLIC_KEY_FILE is not set");
      return reply.type("application/x-pem-file").send(pem);
    },
  );
}
