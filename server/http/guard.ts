import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Link } from "../fleet/link";
import type { Links } from "../fleet/links";
import { ApiError, notFound } from "./errors";
import { hashSecret, type SignIn, type SignIns } from "./signIns";

declare module "fastify" {
  interface FastifyContextConfig {
    /** The route needs no sign-in. */
    open?: boolean;
  }
  interface FastifyRequest extends SignIn {
    /** On every route under `/vehicles/:id`: the caller's own link. */
    link: Link;
  }
}

const CAR_ROUTES = "/vehicles/:id";

/** Calls `next` in the same tick when the row is already known, which most requests are. */
function withRow<Row>(
  lookup: {
    peek(key: string): Row | undefined;
    get(key: string): Promise<Row | undefined>;
  },
  key: string,
  fail: (error: Error) => void,
  next: (row: Row | undefined) => void,
): void {
  const known = lookup.peek(key);
  if (known) next(known);
  else lookup.get(key).then(next, fail);
}

function bearerToken({ headers }: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1];
}

function signInRequired(): ApiError {
  return new ApiError(
    401,
    "unauthorized",
    "Sign in, and send the token as a Bearer header",
  );
}

/** Every route needs a sign-in unless it says `open`, and a car's routes need the caller's own link. */
export function guardRoutes(
  http: FastifyInstance,
  signIns: SignIns,
  links: Links,
): void {
  http
    .decorateRequest("userId", "")
    .decorateRequest("tokenHash", "")
    .decorateRequest("link");
  http.addHook("onRequest", (request, reply, done) => {
    const { config, url } = request.routeOptions;
    if (config.open || url === undefined) return done();
    void reply.header("cache-control", "no-store");
    const token = bearerToken(request);
    if (!token) return done(signInRequired());
    withRow(signIns.byHash, hashSecret(token), done, (signIn) => {
      if (!signIn) return done(signInRequired());
      request.userId = signIn.userId;
      request.tokenHash = signIn.tokenHash;
      if (!url.startsWith(CAR_ROUTES)) return done();
      withRow(
        links.byId,
        (request.params as { id: string }).id,
        done,
        (link) => {
          if (link?.userId !== signIn.userId) return done(notFound("vehicle"));
          request.link = link;
          done();
        },
      );
    });
  });
}
