import { ApiError } from "../http/errors";
import { isTeslaError, type TeslaErrorKind } from "../tesla/errors";

// Never a 401, which would tell the app that its own sign-in has ended.
const refusals: Partial<
  Record<TeslaErrorKind, [status: number, code: string, message: string]>
> = {
  invalid_code: [
    400,
    "link_invalid",
    "code: Tesla did not accept it; start the link again",
  ],
  relink_required: [409, "relink_required", "Re-link required"],
  missing_scope: [403, "missing_scope", "Not permitted on this account"],
  account_locked: [403, "account_locked", "Tesla has locked this account"],
  privacy_blocked: [
    403,
    "account_locked",
    "Tesla withholds this account's data",
  ],
  billing_limit: [
    503,
    "billing_limit",
    "Tesla has suspended this server's app: its billing limit is reached",
  ],
  rate_limited: [
    503,
    "rate_limited",
    "Tesla has asked for a pause; try again later",
  ],
  app_unregistered: [
    502,
    "app_unregistered",
    "This server's Tesla app is not registered in the account's region",
  ],
  app_refused: [
    502,
    "app_refused",
    "Tesla refused this server's TESLA_CLIENT_ID, TESLA_CLIENT_SECRET or redirect address",
  ],
};

/** For `catch`: turns Tesla's failure into this API's answer. */
export function rethrowAsRefusal(error: unknown): never {
  if (!isTeslaError(error)) throw error;
  throw new ApiError(
    ...(refusals[error.kind] ?? [
      502,
      "tesla_unreachable",
      "Tesla cannot be reached; try again",
    ]),
  );
}
