import { resolve } from "node:path";

/** What one of Tesla's programs needs, in a folder of its own so that it sees no other's secrets. */
export interface ProgramFiles {
  folder: string;
  settings: string;
  authority: string;
  certificate: string;
  tlsKey: string;
}

interface SetupFiles {
  proxy: ProgramFiles;
  telemetry: ProgramFiles;
  signingKey: string;
  publicKey: string;
}

function programFiles(folder: string, settings: string): ProgramFiles {
  return {
    folder,
    settings: resolve(folder, settings),
    authority: resolve(folder, "ca.pem"),
    certificate: resolve(folder, "tls-cert.pem"),
    tlsKey: resolve(folder, "tls-key.pem"),
  };
}

export function setupFiles(dataDir: string): SetupFiles {
  const proxy = programFiles(resolve(dataDir, "proxy"), "proxy.env");
  return {
    proxy,
    telemetry: programFiles(resolve(dataDir, "telemetry"), "config.json"),
    signingKey: resolve(proxy.folder, "signing-key.pem"),
    publicKey: resolve(proxy.folder, "public-key.pem"),
  };
}
