import { emptyBill } from "./billing";
import { DAY, realClock, type Clock } from "./clock";
import { Faults } from "./faults";
import { Fleet, addDefaultFleet, region, type Region } from "./fleet";
import { Tokens } from "./tesla/tokens";

export type Publish = (topic: string, payload: string) => void;

export interface SimulatorOptions {
  clock?: Clock;
  /** Varies the paths of drives that name no destination. */
  seed?: number;
  defaultFleet?: boolean;
  topicBase?: string;
  publish?: Publish;
  /** False: every call gets a 412 until the app registers in that region. */
  registered?: boolean;
  /** Enforces Tesla's per-minute limits. */
  rateLimits?: boolean;
  refreshGraceMs?: number;
  /** Accepts refresh tokens from an earlier run, so that a restart needs no re-link. */
  keepLinks?: boolean;
  /** Stands in for Tesla fetching the PEM from a domain that registers. */
  fetchPublicKey?: (domain: string) => Promise<string | null> | string | null;
}

export interface Partner {
  domain: string;
  /** The uncompressed point, in hex. */
  publicKey: string | null;
}

/** Everything that the routes share. */
export class World {
  readonly clock: Clock;
  readonly fleet: Fleet;
  readonly tokens: Tokens;
  readonly faults = new Faults();
  readonly billing = emptyBill();
  readonly partners: Partial<Record<Region, Partner>> = {};
  /** Known once the simulator listens. */
  url = "";
  publish?: Publish;
  overBillingLimit = false;
  /** Requests that wait on the clock, with their client still connected. */
  heldRequests = 0;

  constructor(readonly options: SimulatorOptions) {
    const {
      clock = realClock,
      seed = 1,
      topicBase = "telemetry",
      refreshGraceMs = DAY,
    } = options;
    this.clock = clock;
    this.publish = options.publish;
    this.tokens = new Tokens(clock, refreshGraceMs, (each) =>
      this.apiUrl(each),
    );
    this.fleet = new Fleet({
      clock,
      seed,
      billing: this.billing,
      publish: (topic, payload) =>
        this.publish?.(`${topicBase}/${topic}`, payload),
    });
    if (options.defaultFleet ?? true) addDefaultFleet(this.fleet);
    if (options.registered ?? true) {
      for (const each of region.options)
        this.partners[each] = { domain: "localhost", publicKey: null };
    }
  }

  apiUrl(of: Region): string {
    return this.url + API_PREFIXES[of];
  }
}

export const API_PREFIXES: Record<Region, string> = { eu: "", na: "/na" };
export const PROXY_PREFIX = "/proxy";
