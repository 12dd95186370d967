import type { CommandErrorCode } from "@companion/core/command";
import type { TeslaErrorKind } from "../tesla/errors";
import type { CommandRow } from "./tables";

/** How a command ended: well, unless it has an `errorCode`. */
export type Ending = Partial<
  Pick<CommandRow, "errorCode" | "refusal" | "carValue" | "alreadySo">
>;

/** Ends a command from wherever in its steps it is thrown. */
export class CommandFailure extends Error {
  readonly ending: Ending;

  constructor(errorCode: CommandErrorCode, details: Ending = {}) {
    super(errorCode);
    this.ending = { errorCode, ...details };
  }
}

const codesByKind: Partial<Record<TeslaErrorKind, CommandErrorCode>> = {
  relink_required: "relink_required",
  not_found: "relink_required",
  missing_scope: "not_permitted",
  not_permitted: "not_permitted",
  account_locked: "not_permitted",
  privacy_blocked: "not_permitted",
  billing_limit: "billing_limit",
  rate_limited: "rate_limited",
  vehicle_unavailable: "vehicle_unreachable",
  mobile_access_disabled: "mobile_access_disabled",
  in_service: "in_service",
  key_not_paired: "key_required",
  signing_required: "proxy_required",
  signing_unsupported: "not_available",
  unsupported_vehicle: "not_available",
  unsupported_command: "not_available",
  invalid_request: "refused",
};

export function errorCodeOf(kind: TeslaErrorKind): CommandErrorCode {
  return codesByKind[kind] ?? "tesla_unreachable";
}

/** The API's words. The app translates the code instead. */
export const errorWords: Record<CommandErrorCode, string> = {
  relink_required: "Re-link required",
  not_permitted: "Not permitted on this account",
  not_available: "Not available for this vehicle",
  owner_only: "only the car's owner may do this",
  proxy_required:
    "this car takes only signed commands, and the server has no signing proxy (TESLA_PROXY_URL)",
  key_required: "this server's key has not been added to the car",
  vehicle_unreachable: "vehicle unreachable",
  outcome_unknown: "outcome unknown",
  superseded: "replaced by a newer value",
  value_differs: "the car holds another value",
  not_applied: "Tesla did not confirm it, and the car shows no change",
  refused: "the car refused",
  expired: "not sent: it waited too long behind other commands",
  interrupted: "not sent: the server was interrupted",
  tesla_unreachable: "Tesla cannot be reached",
  rate_limited: "Tesla is limiting requests for this car",
  billing_limit: "this server's Tesla billing limit has been reached",
  mobile_access_disabled: "mobile access is turned off in the car",
  in_service: "the car is in service",
};
