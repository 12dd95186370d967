import { SECOND } from "@companion/core/time";
import { Agent } from "undici";
import type { Clock } from "../clock";
import type { Send } from "../send";
import { errorOf } from "./errorReply";
import { isTeslaError, TeslaError } from "./errors";
import { exchange } from "./exchange";
import { Holds } from "./holds";
import { fleetApiUrlIn } from "./regions";
import { blockOf } from "./wire";

/** Longer than the 10 s after which Tesla and the proxy give their own, more telling, answer. */
const DEFAULT_TIMEOUT_MS = 15 * SECOND;

export interface Access {
  token: string;
  apiUrl: string;
  scopes: string[];
}

/** Where users' tokens come from. `access` and `renew` throw `relink_required` when the grant is gone. */
export interface Credentials {
  access(userId: string): Promise<Access>;
  /** A newer token than the refused one. */
  renew(userId: string, refused: Access): Promise<Access>;
  /** Asks the user to link again, unless the refused token has been replaced meanwhile. */
  giveUp(userId: string, refused: Access): Promise<boolean>;
  relocate(userId: string, apiUrl: string): Promise<void>;
}

export type BillingCategory = "data" | "command" | "wake";

export interface BilledCall {
  userId: string;
  vin: string;
  category: BillingCategory;
}

export interface TeslaCall {
  userId: string;
  method: "GET" | "POST" | "DELETE";
  path: string;
  body?: unknown;
  vin?: string;
  /** Absent for a free call. */
  category?: BillingCategory;
  viaProxy?: boolean;
  /** Someone is waiting for it, so it may try during a billing pause. */
  byPerson?: boolean;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface TransportOptions {
  send: Send;
  clock: Clock;
  credentials: Credentials;
  /** Replaces every account's region. */
  apiUrl?: string;
  proxyUrl?: string;
  /** PEM of the authority behind the proxy's certificate. */
  proxyCa?: string;
}

/** Makes Fleet API calls as a user. Repeats only what Tesla has turned away unread: a 401 or a 421. */
export class Transport {
  readonly hasProxy: boolean;
  private readonly holds: Holds;
  private readonly proxyAgent: Agent | undefined;
  private readonly billingListeners: ((call: BilledCall) => void)[] = [];

  constructor(private readonly options: TransportOptions) {
    const { clock, proxyUrl, proxyCa: ca } = options;
    this.hasProxy = proxyUrl !== undefined;
    this.holds = new Holds(clock);
    this.proxyAgent = ca ? new Agent({ connect: { ca } }) : undefined;
  }

  onBilled(listener: (call: BilledCall) => void): void {
    this.billingListeners.push(listener);
  }

  /** The reply's `response`. */
  async call(call: TeslaCall): Promise<unknown> {
    return (await this.callForEnvelope(call)).response;
  }

  async callForEnvelope(call: TeslaCall): Promise<Record<string, unknown>> {
    const bucket = [call.userId, call.vin, call.category].join(" ");
    this.holds.check(bucket, call.byPerson ?? false);
    try {
      const envelope = await this.authorized(call);
      if (call.category) this.holds.endBillingPause();
      return envelope;
    } catch (error) {
      if (isTeslaError(error)) this.holds.noteFailure(bucket, error);
      throw error;
    }
  }

  private async authorized(call: TeslaCall): Promise<Record<string, unknown>> {
    const { credentials } = this.options;
    let access = await credentials.access(call.userId);
    let renewed = false;
    // A fixed address and the proxy both choose the region themselves.
    let mayRelocate = !this.options.apiUrl && !call.viaProxy;
    for (;;) {
      try {
        return await this.attempt(call, access);
      } catch (error) {
        if (!isTeslaError(error)) throw error;
        const apiUrl = fleetApiUrlIn(error.message);
        if (error.kind === "wrong_region" && mayRelocate && apiUrl) {
          mayRelocate = false;
          await credentials.relocate(call.userId, apiUrl);
          access = { ...access, apiUrl };
        } else if (!isRefusedToken(error)) {
          throw error;
        } else if (!renewed) {
          renewed = true;
          access = await credentials.renew(call.userId, access);
        } else {
          const gone = await credentials.giveUp(call.userId, access);
          const kind = gone ? "relink_required" : "token_refused";
          throw new TeslaError(kind, error.message, { status: error.status });
        }
      }
    }
  }

  private async attempt(
    call: TeslaCall,
    access: Access,
  ): Promise<Record<string, unknown>> {
    const { apiUrl = access.apiUrl, proxyUrl, clock } = this.options;
    const base = call.viaProxy ? proxyUrl : apiUrl;
    if (base === undefined) {
      throw new TeslaError("signing_required", "TESLA_PROXY_URL is not set");
    }
    const reply = await exchange(this.options, {
      url: base + call.path,
      method: call.method,
      headers: {
        authorization: `Bearer ${access.token}`,
        "content-type": "application/json",
      },
      body: call.body === undefined ? undefined : JSON.stringify(call.body),
      dispatcher: call.viaProxy ? this.proxyAgent : undefined,
      timeoutMs: call.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      signal: call.signal,
    });
    const envelope = blockOf(reply.body);
    const succeeded =
      reply.status === 200 && (envelope.response ?? null) !== null;
    const error = succeeded ? null : errorOf(reply, clock.now());
    this.meter(call, reply.status, error);
    if (error) throw error;
    return envelope;
  }

  private meter(
    { userId, vin, category }: TeslaCall,
    status: number,
    error: TeslaError | null,
  ): void {
    // The proxy's 500 for a sleeping car is Tesla's billed 408. A suspended app runs up no bill.
    const billed =
      (status < 500 || error?.kind === "vehicle_unavailable") &&
      error?.kind !== "billing_limit";
    if (!billed || !vin || !category) return;
    for (const listener of this.billingListeners) {
      listener({ userId, vin, category });
    }
  }
}

function isRefusedToken({ kind }: TeslaError): boolean {
  return kind === "token_refused" || kind === "relink_required";
}
