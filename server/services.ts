import type { Logger } from "pino";
import type { Cluster } from "./cluster/cluster";
import type { Config } from "./config";
import type { Database } from "./db/tables";
import type { Fleet } from "./fleet/fleet";
import type { Links } from "./fleet/links";
import type { Http } from "./http/createHttp";
import type { SignIns } from "./http/signIns";
import type { Live } from "./live/live";
import type { Scheduler } from "./scheduler";
import type { Send } from "./send";

/** What every feature is given. A feature that serves others adds its own member when it is installed. */
export interface Services {
  config: Config;
  /** Without a trailing slash. Call it late: with `PORT=0` it is known only once the server listens. */
  publicUrl(): string;
  clock: Scheduler;
  log: Logger;
  db: Database;
  send: Send;
  cluster: Cluster;
  http: Http;
  signIns: SignIns;
  links: Links;
  fleet: Fleet;
  live: Live;
}
