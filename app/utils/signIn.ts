import type { ServerInfo } from "@companion/core/account";
import { ApiError, isApiError } from "api/ApiError";
import { api } from "api/client";
import { storeCredentials, useSession } from "api/session";
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";
import {
  runAccountStep,
  showProblem,
  useAccountActivity,
} from "./accountActivity";
import { openAuthPage, returnTo } from "./browser";
import { parseIncomingLink, type AuthAnswer } from "./incomingLink";
import { secrets } from "./secrets";

const PENDING_KEY = "pendingSignIn";

/** Kept while Apple's page is open, since the app may be unloaded meanwhile. */
interface PendingSignIn {
  serverUrl: string | null;
  state: string;
  nonce: string;
  invite?: string;
}

let lastGrant: string | null = null;

function typedInvite(): string | undefined {
  return useAccountActivity.getState().invite.trim() || undefined;
}

async function newNonce(): Promise<{ nonce: string; digest: string }> {
  const nonce = randomUUID();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  return { nonce, digest };
}

async function openSession(path: string, proof: object): Promise<void> {
  const { serverUrl } = useSession.getState();
  const { token } = await api.post<{ token: string }>(path, proof);
  if (serverUrl !== useSession.getState().serverUrl) return;
  await storeCredentials({ serverUrl, token });
  useAccountActivity.setState({ invite: "" });
}

export function signInWithInvite(): Promise<void> {
  return runAccountStep(() =>
    openSession("/auth/invite", { invite: typedInvite() }).catch((error) => {
      // Most invites are meant for Apple's sign-in, and the server does not say which kind it was.
      throw isApiError(error, "invite_invalid")
        ? new ApiError("invite_not_alone", error.status)
        : error;
    }),
  );
}

/** `askApple` shows the system's sheet, and gives the identity token or null if cancelled. */
export function signInWithAppleSheet(
  askApple: (nonceDigest: string) => Promise<string | null>,
): Promise<void> {
  return runAccountStep(async () => {
    const { nonce, digest } = await newNonce();
    const identityToken = await askApple(digest);
    if (identityToken === null) return;
    await openSession("/auth/apple", {
      identityToken,
      nonce,
      invite: typedInvite(),
    });
  });
}

export function signInWithApplePage(
  apple: NonNullable<ServerInfo["appleWeb"]>,
): Promise<void> {
  return runAccountStep(async () => {
    const { nonce, digest } = await newNonce();
    const pending: PendingSignIn = {
      serverUrl: useSession.getState().serverUrl,
      state: `${returnTo}.${randomUUID()}`,
      nonce,
      invite: typedInvite(),
    };
    await secrets.set(PENDING_KEY, JSON.stringify(pending));
    const query = new URLSearchParams({
      client_id: apple.clientId,
      redirect_uri: apple.redirectUri,
      response_type: "code id_token",
      response_mode: "form_post",
      scope: "email",
      state: pending.state,
      nonce: digest,
    });
    // Apple wants a space as %20.
    const returned = await openAuthPage(
      `${apple.authorizeUrl}?${query.toString().replaceAll("+", "%20")}`,
    );
    const answer = returned === null ? null : parseIncomingLink(returned);
    if (answer?.kind === "apple") await finishApplePage(answer);
  });
}

export async function finishApplePage({
  grant,
  state,
  error,
}: AuthAnswer): Promise<void> {
  // Android delivers the answer twice: as the browser's result and as a deep link.
  if (grant !== null && grant === lastGrant) return;
  lastGrant = grant;
  if (useSession.getState().token !== null) return;

  await runAccountStep(async () => {
    const pending = JSON.parse(
      (await secrets.get(PENDING_KEY)) ?? "null",
    ) as PendingSignIn | null;
    // Otherwise a link from a stranger could sign this phone in to the stranger's account.
    if (
      pending?.state !== state ||
      pending.serverUrl !== useSession.getState().serverUrl
    ) {
      return showProblem(grant === null ? null : "sign_in_unexpected");
    }
    await secrets.remove(PENDING_KEY);
    const { nonce, invite } = pending;
    useAccountActivity.setState({ invite: invite ?? "" });
    if (grant !== null) {
      await openSession("/auth/apple", { identityToken: grant, nonce, invite });
    } else if (error !== "user_cancelled_authorize") {
      showProblem("account_step_failed");
    }
  });
}
