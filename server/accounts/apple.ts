import { SECOND } from "@companion/core/time";
import {
  createRemoteJWKSet,
  customFetch,
  errors,
  type JWTPayload,
  jwtVerify,
} from "jose";
import type { Config } from "../config";
import { ApiError } from "../http/errors";
import { hashSecret } from "../http/signIns";
import type { Services } from "../services";

const ISSUER = "https://appleid.apple.com";

export interface AppleIdentity {
  appleSub: string;
  email: string | null;
  /** Set for a token with a nonce, which is accepted only once. */
  singleUse: { tokenHash: string; expiresAt: number } | null;
}

export type AppleVerifier = (
  identityToken: string,
  nonce: string | undefined,
) => Promise<AppleIdentity>;

export function appleAudiences({
  APPLE_CLIENT_IDS,
  APPLE_WEB_CLIENT_ID,
}: Config): string[] {
  return APPLE_WEB_CLIENT_ID
    ? [...APPLE_CLIENT_IDS, APPLE_WEB_CLIENT_ID]
    : APPLE_CLIENT_IDS;
}

export function appleTokenInvalid(reason: string): ApiError {
  return new ApiError(401, "apple_token_invalid", `identityToken: ${reason}`);
}

function checkNonce(
  { nonce: claimed }: JWTPayload,
  nonce: string | undefined,
): void {
  const accepted = nonce ? [nonce, hashSecret(nonce)] : [undefined];
  if (!accepted.some((value) => value === claimed))
    throw appleTokenInvalid("its nonce is not the one sent");
}

export function createAppleVerifier({
  config,
  clock,
  send,
}: Services): AppleVerifier {
  const keys = createRemoteJWKSet(new URL(config.APPLE_JWKS_URL), {
    async [customFetch](url, { signal }) {
      const reply = await send({ url, method: "GET", signal }).catch(
        () => null,
      );
      if (reply?.status === 200) return new Response(reply.text);
      throw new ApiError(
        503,
        "apple_unreachable",
        "Apple's keys cannot be fetched; try again",
      );
    },
  });

  return async (identityToken, nonce) => {
    const { payload } = await jwtVerify(identityToken, keys, {
      algorithms: ["RS256", "ES256"],
      issuer: ISSUER,
      audience: appleAudiences(config),
      requiredClaims: ["exp"],
      currentDate: new Date(clock.now()),
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError
        ? appleTokenInvalid(error.message)
        : error;
    });
    checkNonce(payload, nonce);
    if (typeof payload.sub !== "string" || payload.sub === "")
      throw appleTokenInvalid("it names nobody");
    // The claims, since one signature can be spelt in several ways.
    const tokenHash = hashSecret(JSON.stringify(payload));
    return {
      appleSub: payload.sub,
      email: typeof payload.email === "string" ? payload.email : null,
      singleUse: nonce ? { tokenHash, expiresAt: payload.exp! * SECOND } : null,
    };
  };
}
