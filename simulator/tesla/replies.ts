export interface Reply {
  status: number;
  body: unknown;
  headers?: Record<string, string>;
  /** The status that Tesla gave the proxy, where the proxy passes on another; null if it never asked. */
  upstream?: number | null;
}

export function ok(response: unknown): Reply {
  return { status: 200, body: { response } };
}

export function failure(status: number, error: string): Reply {
  return { status, body: { response: null, error, error_description: "" } };
}

export function rateLimited(seconds: number): Reply {
  return { status: 429, body: `Retry in ${seconds} seconds` };
}

export const ASLEEP_TEXT = "vehicle unavailable: vehicle is offline or asleep";
export const UNAVAILABLE = failure(408, ASLEEP_TEXT);
export const NOT_FOUND = failure(404, "not_found");
export const MISSING_SCOPES = failure(403, "Unauthorized missing scopes");
export const OVER_BILLING_LIMIT: Reply = {
  status: 403,
  body: { error: "account disabled: EXCEEDED_LIMIT" },
};
