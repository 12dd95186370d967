import type { FastifyInstance } from "fastify";
import { ApiError } from "./errors";

export const MAX_BODY_BYTES = 64 * 1024;
/** How long a client may take to send its request. */
export const MAX_REQUEST_MS = 15_000;
const MAX_NESTING = 10;

function faultIn(
  value: unknown,
  field: string,
  depth: number,
): string | undefined {
  // PostgreSQL cannot store this character.
  if (typeof value === "string")
    return value.includes("\0") ? `${field}: holds a NUL character` : undefined;
  if (typeof value !== "object" || value === null) return undefined;
  if (depth > MAX_NESTING)
    return `${field}: nested deeper than ${MAX_NESTING} levels`;
  for (const [name, inner] of Object.entries(value)) {
    const fault = faultIn(inner, name, depth + 1);
    if (fault) return fault;
  }
  return undefined;
}

export function limitInput(http: FastifyInstance): void {
  http.addHook("onRequest", ({ url }, _reply, done) => {
    done(
      url.includes("%00")
        ? new ApiError(400, "invalid_request", "url: holds a NUL character")
        : undefined,
    );
  });
  http.addHook("preValidation", ({ body }, _reply, done) => {
    const fault = faultIn(body, "body", 1);
    done(fault ? new ApiError(400, "invalid_request", fault) : undefined);
  });
}
