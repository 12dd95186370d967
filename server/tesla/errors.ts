export type TeslaErrorKind =
  // The user's grant
  | "token_refused"
  | "relink_required"
  | "invalid_code"
  | "missing_scope"
  | "not_permitted"
  | "account_locked"
  | "privacy_blocked"
  | "wrong_region"
  // The host's developer app
  | "app_refused"
  | "app_unregistered"
  | "billing_limit"
  | "rate_limited"
  // The car
  | "vehicle_unavailable"
  | "vehicle_fault"
  | "mobile_access_disabled"
  | "in_service"
  | "key_not_paired"
  | "signing_required"
  | "signing_unsupported"
  | "unsupported_vehicle"
  // The request
  | "unsupported_command"
  | "invalid_request"
  | "not_found"
  // The way there
  | "timeout"
  | "unreachable"
  | "server_fault";

interface Details {
  status?: number | null;
  mayHaveActed?: boolean;
  retryAt?: number | null;
}

export class TeslaError extends Error {
  override readonly name = "TeslaError";
  readonly kind: TeslaErrorKind;
  /** `null` when no reply came, or the call was refused before it left. */
  readonly status: number | null;
  /** False only when the request surely did nothing. */
  readonly mayHaveActed: boolean;
  /** When a rate or billing limit is worth trying again. */
  readonly retryAt: number | null;

  constructor(kind: TeslaErrorKind, message: string, details: Details = {}) {
    super(message);
    this.kind = kind;
    this.status = details.status ?? null;
    this.mayHaveActed = details.mayHaveActed ?? false;
    this.retryAt = details.retryAt ?? null;
  }
}

/** With no kinds given, any `TeslaError`. */
export function isTeslaError(
  error: unknown,
  ...kinds: TeslaErrorKind[]
): error is TeslaError {
  return (
    error instanceof TeslaError &&
    (kinds.length === 0 || kinds.includes(error.kind))
  );
}
