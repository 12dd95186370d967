import { DAY, MINUTE, SECOND } from "@companion/core/time";
import { TeslaError, type TeslaErrorKind } from "./errors";
import type { Reply } from "./exchange";
import { blockOf, textOf } from "./wire";

const BILLING_PAUSE_MS = 15 * MINUTE;
const DEFAULT_WAIT_MS = 5 * MINUTE;
const LONGEST_WAIT_MS = 2 * DAY;
const LONGEST_MESSAGE = 300;

/** Words that name a refusal under any status: the proxy relays many of them as a 500. */
const refusalsByWords: [RegExp, TeslaErrorKind][] = [
  [/EXCEEDED_LIMIT/i, "billing_limit"],
  [/missing scopes/i, "missing_scope"],
  [/mobile.access.disabled|REMOTE_ACCESS_DISABLED/i, "mobile_access_disabled"],
  [/Command Protocol required/i, "signing_required"],
  [/has not been paired|UNKNOWN_KEY_ID/i, "key_not_paired"],
  [/INSUFFICIENT_PRIVILEGES/, "not_permitted"],
  [/unsupported vehicle/i, "unsupported_vehicle"],
  [/invalid_command|not implemented|using the REST/i, "unsupported_command"],
  [/currently in service/i, "in_service"],
  [/login_required/, "relink_required"],
  [/invalid_auth_code/, "invalid_code"],
  [/(unauthorized|invalid)_client|client_not_found/, "app_refused"],
  [/invalid_redirect_ur[il]|invalid_audience/, "app_refused"],
];

const kindsByStatus: Record<number, TeslaErrorKind> = {
  401: "token_refused",
  402: "billing_limit",
  403: "not_permitted",
  404: "not_found",
  405: "in_service",
  408: "timeout",
  412: "app_unregistered",
  421: "wrong_region",
  423: "account_locked",
  429: "rate_limited",
  451: "privacy_blocked",
  502: "unreachable",
  504: "timeout",
  540: "vehicle_fault",
};

function wordsOf({ body, status }: Reply): string {
  const { error, error_description, response, messages } = blockOf(body);
  const fields = Object.keys(blockOf(messages)).join(", ");
  const parts = [body, error, error_description, blockOf(response).reason];
  const words = [...parts, fields].map(textOf).filter(Boolean).join(": ");
  return words.slice(0, LONGEST_MESSAGE) || `Tesla answered ${status}`;
}

function diagnose(
  status: number,
  words: string,
): { kind: TeslaErrorKind; mayHaveActed: boolean } {
  const refusal = refusalsByWords.find(([pattern]) => pattern.test(words));
  if (refusal) return { kind: refusal[1], mayHaveActed: false };
  if (/vehicle unavailable|vehicle is (offline|asleep)/i.test(words)) {
    // The proxy's 500 also stands for Tesla's 503, which can follow a command that ran.
    return { kind: "vehicle_unavailable", mayHaveActed: status >= 500 };
  }
  if (/context deadline exceeded/.test(words)) {
    // The proxy's 503 means that the command never left its queue.
    return { kind: "timeout", mayHaveActed: status !== 503 };
  }
  if (/MESSAGEFAULT_ERROR/.test(words)) {
    return { kind: "vehicle_fault", mayHaveActed: true };
  }
  if (status === 422 && /protocol|signed.command/i.test(words)) {
    return { kind: "signing_unsupported", mayHaveActed: false };
  }
  const refused = status >= 400 && status < 500;
  return {
    kind:
      kindsByStatus[status] ?? (refused ? "invalid_request" : "server_fault"),
    mayHaveActed: !refused || status === 408,
  };
}

function waitOf({ headers }: Reply, words: string, now: number): number {
  const retryAfter = String(headers["retry-after"] ?? "");
  const resets = Object.entries(headers)
    .filter(([name]) => /ratelimit-(.+-)?reset$/.test(name))
    .map(([, seconds]) => Number(seconds));
  const asked =
    Number(retryAfter) * SECOND ||
    Date.parse(retryAfter) - now ||
    Number(/retry in (\d+) seconds/i.exec(words)?.[1]) * SECOND ||
    Math.max(0, ...resets) * SECOND ||
    DEFAULT_WAIT_MS;
  return Math.min(Math.max(asked, SECOND), LONGEST_WAIT_MS);
}

export function errorOf(reply: Reply, now: number): TeslaError {
  const { status } = reply;
  const words = wordsOf(reply);
  const { kind, mayHaveActed } = diagnose(status, words);
  let retryAt: number | null = null;
  if (kind === "rate_limited") retryAt = now + waitOf(reply, words, now);
  if (kind === "billing_limit") retryAt = now + BILLING_PAUSE_MS;
  return new TeslaError(kind, words, { status, mayHaveActed, retryAt });
}
