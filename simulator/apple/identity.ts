import {
  SignJWT,
  calculateJwkThumbprint,
  exportJWK,
  generateKeyPair,
  type CryptoKey,
  type JWK,
} from "jose";
import { z } from "zod";
import { unixSeconds, type Clock } from "../clock";

export const APPLE_APP_ID = "com.example.companion";
export const APPLE_WEB_ID = "com.example.companion.web";

const identity = z.strictObject({
  sub: z.string().min(1).default("owner"),
  nonce: z.string().optional(),
  email: z.string().optional(),
  audience: z.string().default(APPLE_APP_ID),
  issuer: z.string().default("https://appleid.apple.com"),
  expiresInS: z.number().default(600),
  /** Signed with a key that is not in the published set. */
  forged: z.boolean().default(false),
});
export type Identity = z.input<typeof identity>;

interface SigningKey {
  privateKey: CryptoKey;
  jwk: JWK;
}

async function makeKey(): Promise<SigningKey> {
  const { privateKey, publicKey } = await generateKeyPair("RS256");
  const jwk = await exportJWK(publicKey);
  return {
    privateKey,
    jwk: {
      ...jwk,
      kid: await calculateJwkThumbprint(jwk),
      alg: "RS256",
      use: "sig",
    },
  };
}

// An RSA key takes long to make, so all simulators in a process share one.
let sharedKey: Promise<SigningKey> | undefined;

export function appleKey(): Promise<SigningKey> {
  return (sharedKey ??= makeKey());
}

export async function mintIdentityToken(
  clock: Clock,
  input: Identity = {},
): Promise<string> {
  const { sub, nonce, email, audience, issuer, expiresInS, forged } =
    identity.parse(input);
  const key = await appleKey();
  const now = unixSeconds(clock.now());
  return new SignJWT({ nonce, email, auth_time: now, nonce_supported: true })
    .setProtectedHeader({ alg: "RS256", kid: key.jwk.kid })
    .setIssuer(issuer)
    .setAudience(audience)
    .setSubject(sub)
    .setIssuedAt(now)
    .setExpirationTime(now + expiresInS)
    .sign((forged ? await makeKey() : key).privateKey);
}
