/** A refused or unanswered call. `status` is null when no answer came. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null,
    message: string = code,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function isApiError(
  error: unknown,
  ...codes: string[]
): error is ApiError {
  return (
    error instanceof ApiError &&
    (codes.length === 0 || codes.includes(error.code))
  );
}
