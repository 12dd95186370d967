import { expect, test } from "vitest";
import { errorOf } from "./errorReply";

const refusal = (status, error, headers = {}) =>
  errorOf({ status, headers, body: { response: null, error } }, 0);

test.each([
  [400, "invalid_command", "unsupported_command", false],
  [400, "command requires using the REST API", "unsupported_command", false],
  [400, "invalid_field", "invalid_request", false],
  [400, "invalid_auth_code", "invalid_code", false],
  [400, "invalid_redirect_url", "app_refused", false],
  [400, "unauthorized_client", "app_refused", false],
  [401, "token expired (401)", "token_refused", false],
  [401, undefined, "token_refused", false],
  [401, "mobile_access_disabled", "mobile_access_disabled", false],
  [402, "", "billing_limit", false],
  [403, "Unauthorized missing scopes vehicle_location", "missing_scope", false],
  [403, "Tesla Vehicle Command Protocol required", "signing_required", false],
  [403, "account disabled: EXCEEDED_LIMIT", "billing_limit", false],
  [403, "unsupported vehicle", "unsupported_vehicle", false],
  [403, "something new", "not_permitted", false],
  [404, "not_found", "not_found", false],
  [405, "vehicle is currently in service", "in_service", false],
  [406, "", "invalid_request", false],
  [
    408,
    "vehicle unavailable: vehicle is offline or asleep",
    "vehicle_unavailable",
    false,
  ],
  [408, "timeout", "timeout", true],
  [
    412,
    "Account must be registered in the current region",
    "app_unregistered",
    false,
  ],
  [421, "user out of region", "wrong_region", false],
  [
    422,
    "vehicle does not support signed commands",
    "signing_unsupported",
    false,
  ],
  [422, "invalid data", "invalid_request", false],
  [423, "", "account_locked", false],
  [451, "", "privacy_blocked", false],
  [
    500,
    "vehicle unavailable: vehicle is offline or asleep",
    "vehicle_unavailable",
    true,
  ],
  [
    500,
    "your public key has not been paired with the vehicle",
    "key_not_paired",
    false,
  ],
  [500, "MESSAGEFAULT_ERROR_INSUFFICIENT_PRIVILEGES", "not_permitted", false],
  [
    500,
    "MESSAGEFAULT_ERROR_REMOTE_ACCESS_DISABLED",
    "mobile_access_disabled",
    false,
  ],
  [500, "MESSAGEFAULT_ERROR_INTERNAL", "vehicle_fault", true],
  [500, "context deadline exceeded", "timeout", true],
  [503, "context deadline exceeded", "timeout", false],
  [502, "dial failed", "unreachable", true],
  [503, "", "server_fault", true],
  [504, "", "timeout", true],
  [540, "", "vehicle_fault", true],
])("%i %s is %s", (status, words, kind, mayHaveActed) => {
  expect(refusal(status, words)).toMatchObject({ kind, mayHaveActed, status });
});

test.each([
  [{ "retry-after": "30" }, "", 30],
  [{ "retry-after": "Thu, 01 Jan 1970 00:02:00 GMT" }, "", 120],
  [{ "ratelimit-reset": "45" }, "", 45],
  [{ "ratelimit-wakes-reset": "50" }, "", 50],
  [{ "ratelimit-reset": "45" }, "Retry in 37829 seconds", 37829],
  [{}, "", 300],
])("a 429 with %o and %j waits %i s", (headers, words, seconds) => {
  expect(refusal(429, words, headers).retryAt).toBe(seconds * 1000);
});
