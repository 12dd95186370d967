import {
  createPublicKey,
  generateKeyPairSync,
  X509Certificate,
} from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { isIP } from "node:net";
import { DAY } from "@companion/core/time";
import { generate } from "selfsigned";
import { writePrivately } from "../../server/writePrivately";
import type { ProgramFiles } from "./files";

const CERTIFICATE_LIFE_MS = 3650 * DAY;
const RENEW_WITHIN_MS = 90 * DAY;

/** Never replaces the key, since each car would have to be paired again. */
export function ensureSigningKey(
  privateFile: string,
  publicFile: string,
): void {
  if (!existsSync(privateFile)) {
    const { privateKey } = generateKeyPairSync("ec", {
      namedCurve: "prime256v1",
    });
    writePrivately(
      privateFile,
      privateKey.export({ type: "sec1", format: "pem" }).toString(),
    );
  }
  const publicKey = createPublicKey(readFileSync(privateFile));
  writePrivately(
    publicFile,
    publicKey.export({ type: "spki", format: "pem" }).toString(),
  );
}

function stillServes(file: string, host: string): boolean {
  if (!existsSync(file)) return false;
  const certificate = new X509Certificate(readFileSync(file));
  const named = isIP(host)
    ? certificate.checkIP(host)
    : certificate.checkHost(host);
  return (
    named !== undefined &&
    Date.parse(certificate.validTo) > Date.now() + RENEW_WITHIN_MS
  );
}

/** A TLS certificate under an authority of its own. The authority's key is not kept, so it vouches for nothing else. */
export async function ensureCertificate(
  files: ProgramFiles,
  host: string,
): Promise<void> {
  if (stillServes(files.certificate, host)) return;
  const terms = {
    keyType: "ec",
    curve: "P-256",
    algorithm: "sha256",
    notBeforeDate: new Date(Date.now() - DAY),
    notAfterDate: new Date(Date.now() + CERTIFICATE_LIFE_MS),
  } as const;
  const authority = await generate(
    [{ name: "commonName", value: "Tesla Owner Companion CA" }],
    {
      ...terms,
      extensions: [
        { name: "basicConstraints", cA: true, critical: true },
        { name: "keyUsage", keyCertSign: true, critical: true },
      ],
    },
  );
  const server = await generate([{ name: "commonName", value: host }], {
    ...terms,
    ca: { key: authority.private, cert: authority.cert },
    extensions: [
      { name: "keyUsage", digitalSignature: true, critical: true },
      { name: "extKeyUsage", serverAuth: true },
      {
        name: "subjectAltName",
        altNames: [
          isIP(host) ? { type: 7, ip: host } : { type: 2, value: host },
        ],
      },
    ],
  });
  writePrivately(files.authority, `${authority.cert}\n`);
  writePrivately(files.tlsKey, server.private);
  writePrivately(files.certificate, `${server.cert}\n${authority.cert}\n`);
}
