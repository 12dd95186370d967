import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Via } from "../car/car";
import { MINUTE, SECOND } from "../clock";
import type { CallKind, Fault } from "../faults";
import type { Access, Account, Region } from "../fleet";
import type { World } from "../world";
import { BILLED_AS, serve } from "./gateway";
import {
  MISSING_SCOPES,
  NOT_FOUND,
  OVER_BILLING_LIMIT,
  failure,
  rateLimited,
  type Reply,
} from "./replies";
import type { Bearer } from "./tokens";

type Request = FastifyRequest<{
  Params: { vin?: string; name?: string };
  Querystring: Record<string, string | undefined>;
}>;

interface Route {
  method: "GET" | "POST" | "DELETE";
  path: string;
  kind: CallKind;
  /** Any one of these is enough. */
  scopes?: string[];
  anyRegion?: boolean;
}

export interface AccountCall {
  request: Request;
  account: Account;
  scopes: string[];
  via: Via;
  fault?: Fault;
}

export type CarCall = AccountCall & Access;

const PER_MINUTE = { data: 60, commands: 30, wakes: 3 };

/** One host of the Fleet API, or with no region the signing proxy, which serves them all. */
export class Api {
  private readonly via: Via;
  private readonly recentCalls = new Map<string, number[]>();

  constructor(
    private readonly app: FastifyInstance,
    readonly world: World,
    readonly region: Region | null,
  ) {
    this.via = region ? "direct" : "proxy";
  }

  forPartner(
    route: Route,
    answer: (request: Request) => Reply | Promise<Reply>,
  ): void {
    this.add(route, (request, bearer) =>
      bearer.account
        ? failure(403, "a partner token is required")
        : answer(request),
    );
  }

  forAccount(route: Route, answer: (call: AccountCall) => Reply): void {
    this.add(route, (request, { account, scopes }, fault) => {
      if (!account) return failure(403, "a user's token is required");
      const misplaced = route.anyRegion ? null : this.regionRefusal(account);
      if (misplaced) return misplaced;
      if (route.scopes && !route.scopes.some((scope) => scopes.includes(scope)))
        return MISSING_SCOPES;
      return answer({ request, account, scopes, via: this.via, fault });
    });
  }

  forCar(route: Route, answer: (call: CarCall) => Reply): void {
    this.forAccount(
      { ...route, path: `/vehicles/:vin${route.path}` },
      (call) => {
        const { vin = "" } = call.request.params;
        if (
          this.via === "proxy" &&
          route.kind === "command" &&
          vin.length !== 17
        ) {
          return failure(404, "expected 17-character VIN in path");
        }
        const access = call.account.cars.get(vin);
        if (!access) return NOT_FOUND;
        return (
          this.rateRefusal(route.kind, `${call.account.id} ${vin}`) ??
          answer({ ...call, ...access })
        );
      },
    );
  }

  private add(
    route: Route,
    answer: (
      request: Request,
      bearer: Bearer,
      fault?: Fault,
    ) => Reply | Promise<Reply>,
  ): void {
    const { world, via } = this;
    const lastWord =
      route.path.split("/").findLast((part) => !part.startsWith(":")) ?? "";
    this.app.route({
      method: route.method,
      url: `/api/1${route.path}`,
      handler: (request: Request, http) => {
        const { vin = "", name = lastWord } = request.params;
        const call = {
          kind: route.kind,
          name,
          via,
          car: world.fleet.cars.get(vin),
        };
        return serve(world, http, call, (fault) => {
          const token = /^Bearer (.+)$/.exec(
            request.headers.authorization ?? "",
          )?.[1];
          if (!token && via === "proxy")
            return {
              ...failure(403, "client did not provide an OAuth token"),
              upstream: null,
            };
          const bearer = world.tokens.bearer(token ?? "");
          if (!bearer) return failure(401, "invalid bearer token");
          if (world.clock.now() >= bearer.expiresAt)
            return failure(401, "token expired (401)");
          return world.overBillingLimit
            ? OVER_BILLING_LIMIT
            : answer(request, bearer, fault);
        });
      },
    });
  }

  private regionRefusal(account: Account): Reply | null {
    if (this.region && this.region !== account.region) {
      const base = this.world.apiUrl(account.region);
      return {
        ...failure(421, `user out of region, use base URL: ${base}`),
        headers: { "alt-svc": `h2=${base}` },
      };
    }
    if (this.world.partners[account.region]) return null;
    return failure(
      412,
      `Account must be registered in the current region ${this.world.apiUrl(account.region)}`,
    );
  }

  private rateRefusal(kind: CallKind, caller: string): Reply | null {
    const item = BILLED_AS[kind];
    if (!item || !this.world.options.rateLimits) return null;
    const now = this.world.clock.now();
    const key = `${item} ${caller}`;
    const times = (this.recentCalls.get(key) ?? []).filter(
      (at) => at > now - MINUTE,
    );
    if (times.length < PER_MINUTE[item]) {
      this.recentCalls.set(key, [...times, now]);
      return null;
    }
    const seconds = Math.ceil((Math.min(...times) + MINUTE - now) / SECOND);
    return {
      ...rateLimited(seconds),
      headers: { "retry-after": String(seconds) },
    };
  }
}
