import type { FastifyReply } from "fastify";
import type { Billed } from "../billing";
import type { Car, LoggedCall, Via } from "../car/car";
import { SECOND } from "../clock";
import type { CallKind, Fault } from "../faults";
import type { World } from "../world";
import {
  ASLEEP_TEXT,
  OVER_BILLING_LIMIT,
  UNAVAILABLE,
  failure,
  rateLimited,
  type Reply,
} from "./replies";

export interface Call {
  kind: CallKind;
  name: string;
  via: Via;
  car?: Car;
}

/** Answers a call as it would go without a fault in transit. */
export type Answer = (fault?: Fault) => Reply | Promise<Reply>;

export const BILLED_AS: Partial<Record<CallKind, Exclude<Billed, "signals">>> =
  {
    data: "data",
    sites: "data",
    command: "commands",
    wake: "wakes",
  };

const TIMEOUT_SECONDS = 10;
const LOG_LIMIT = 200_000;

/** Waits on the simulator's clock. A client that leaves no longer counts as held. */
function hold(
  world: World,
  http: FastifyReply,
  seconds: number,
): Promise<void> {
  return new Promise((resolve) => {
    let held = true;
    const release = (): void => {
      if (held) world.heldRequests--;
      held = false;
    };
    world.heldRequests++;
    http.raw.once("close", release);
    if (http.raw.destroyed) release();
    if (seconds === Infinity) return;
    world.clock.after(seconds * SECOND, () => {
      release();
      resolve();
    });
  });
}

function timedOut({ via, kind }: Call): Reply {
  if (via === "direct") return failure(408, "timeout");
  return failure(kind === "command" ? 500 : 504, "context deadline exceeded");
}

/** Null means that the connection is cut. */
async function throughFault(
  world: World,
  http: FastifyReply,
  call: Call,
  answer: Answer,
): Promise<Reply | null> {
  const fault = world.faults.take(call.kind, call.name, call.car?.vin);
  if (!fault) return answer();
  const act = async (byDefault = false): Promise<void> => {
    if (fault.acts ?? byDefault) await answer();
  };
  switch (fault.effect) {
    case "outage":
    case "lostReply":
      await act(fault.effect === "lostReply");
      return null;
    case "timeout":
    case "hang":
      await act();
      await hold(
        world,
        http,
        fault.effect === "hang" ? Infinity : (fault.seconds ?? TIMEOUT_SECONDS),
      );
      return timedOut(call);
    case "error":
      await act();
      return failure(
        fault.status ?? 503,
        fault.reason ?? "vehicle is not available",
      );
    case "unavailable":
      await act();
      return UNAVAILABLE;
    case "rateLimit":
      return rateLimited(fault.seconds ?? 60);
    case "billing":
      return OVER_BILLING_LIMIT;
    case "slow":
      await hold(world, http, fault.seconds ?? TIMEOUT_SECONDS / 2);
      return answer();
    default:
      return answer(fault);
  }
}

/** On a signed command the proxy turns "asleep" into a 500, and drops Tesla's headers. */
function asProxied(reply: Reply): Reply {
  if (reply === UNAVAILABLE)
    return { ...failure(500, ASLEEP_TEXT), upstream: 408 };
  return { ...reply, headers: undefined };
}

function isBilled(reply: Reply): boolean {
  const status = reply.upstream === undefined ? reply.status : reply.upstream;
  return (
    status !== null &&
    status < 500 &&
    status !== 401 &&
    reply.body !== OVER_BILLING_LIMIT.body
  );
}

/** Every call to Tesla passes here, to be logged, spoiled by any fault, and billed. */
export async function serve(
  world: World,
  http: FastifyReply,
  call: Call,
  answer: Answer,
): Promise<FastifyReply> {
  const { car, kind, name, via } = call;
  const logged: LoggedCall = {
    at: world.clock.now(),
    kind,
    name,
    via,
    status: null,
    body: http.request.body,
  };
  if (car && car.calls.push(logged) > LOG_LIMIT)
    car.calls.splice(0, LOG_LIMIT / 2);
  if (kind === "wake") car?.wakes.push({ at: logged.at });

  const given = await throughFault(world, http, call, answer);
  if (given === null) {
    http.hijack().raw.destroy();
    return http;
  }
  const reply =
    via === "proxy" && kind === "command" && car?.state.signing
      ? asProxied(given)
      : given;
  const item = BILLED_AS[kind];
  if (item && isBilled(reply)) car?.bill(item);
  logged.status = reply.status;
  return http
    .code(reply.status)
    .headers(reply.headers ?? {})
    .send(reply.body);
}
