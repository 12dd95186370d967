import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

/** A refusal. The app translates `code`; `message` is for other clients. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Also the answer for someone else's record. */
export function notFound(what: string): ApiError {
  return new ApiError(404, "not_found", `No such ${what}`);
}

function describeInvalid({
  validation = [],
  validationContext,
}: FastifyError): string {
  return validation
    .slice(0, 5)
    .map(
      ({ instancePath, message }) =>
        `${instancePath.slice(1).replaceAll("/", ".") || validationContext}: ${message}`,
    )
    .join("; ");
}

function asApiError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error.validation)
    return new ApiError(400, "invalid_request", describeInvalid(error));
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError(413, "too_large", message);
  if (statusCode === 429)
    return new ApiError(429, "too_many_requests", message);
  return statusCode < 500
    ? new ApiError(statusCode, "invalid_request", message)
    : undefined;
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const known = asApiError(error);
  if (!known)
    request.log.error(
      { err: error, route: request.routeOptions.url },
      "request failed",
    );
  const { statusCode, code, message } =
    known ?? new ApiError(500, "server_error", "The server could not do that");
  void reply.status(statusCode).send({ code, message });
}
