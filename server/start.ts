import type { AddressInfo } from "node:net";
import type { Dialect } from "kysely";
import type { Logger } from "pino";
import { type Clock, systemClock } from "./clock";
import { joinCluster } from "./cluster/joinCluster";
import type { Track } from "./cluster/session";
import { type Config, httpUrl } from "./config";
import { dialectFor } from "./db/dialect";
import { openDatabase } from "./db/open";
import { features } from "./features";
import { Fleet } from "./fleet/fleet";
import { Links } from "./fleet/links";
import { createHttp, type Http } from "./http/createHttp";
import { guardRoutes } from "./http/guard";
import { SignIns } from "./http/signIns";
import { Live } from "./live/live";
import { createLog } from "./log";
import { Scheduler } from "./scheduler";
import { type Send, sendOverNetwork } from "./send";
import type { Services } from "./services";
import { StartupError } from "./startupError";

/** The server's edges, for callers that run it on simulated time. */
export interface Edges {
  clock?: Clock;
  send?: Send;
  log?: Logger;
  dialect?: Dialect;
  track?: Track;
}

export interface RunningServer {
  /** Where it listens. */
  url: string;
  services: Services;
  stop(graceMs?: number): Promise<void>;
}

const STOP_GRACE_MS = 3000;

async function listen(http: Http, { HOST, PORT }: Config): Promise<void> {
  await http.ready();
  await http
    .listen({ host: HOST, port: PORT })
    .catch(({ code, message }: NodeJS.ErrnoException) => {
      if (code === "EADDRINUSE")
        throw new StartupError(
          `PORT ${PORT} is already in use on ${HOST}; choose another`,
        );
      throw new StartupError(
        `HOST ${HOST} and PORT ${PORT} cannot be listened on (${message})`,
      );
    });
}

function localUrl(http: Http, config: Config): string {
  const { address = "127.0.0.1", port = config.PORT } =
    (http.server.address() as AddressInfo | null) ?? {};
  return httpUrl(address, port);
}

export async function startServer(
  config: Config,
  edges: Edges = {},
): Promise<RunningServer> {
  const log = edges.log ?? createLog(config.LOG_LEVEL);
  const clock = new Scheduler(edges.clock ?? systemClock, log);
  // First, so that a refused second server migrates nothing under the first.
  const cluster = await joinCluster(config, clock, log, edges.track);
  const db = await openDatabase(
    config,
    edges.dialect ?? dialectFor(config, log),
  ).catch(async (error: unknown) => {
    await cluster.close();
    throw error;
  });
  const http = await createHttp(config, log);
  const signIns = new SignIns(db, clock, cluster);
  const links = new Links(db, cluster);
  const fleet = new Fleet(db, clock, cluster, log);
  // The features add the remaining members as they are installed.
  const services = {
    config,
    publicUrl: () => config.PUBLIC_URL ?? localUrl(http, config),
    send: edges.send ?? sendOverNetwork,
    live: new Live(cluster),
    clock,
    log,
    db,
    cluster,
    http,
    signIns,
    links,
    fleet,
  } as Services;

  async function stop(graceMs = STOP_GRACE_MS): Promise<void> {
    await clock.stop(graceMs);
    await http.close();
    await cluster.close();
    await db.destroy();
  }

  try {
    guardRoutes(http, signIns, links);
    for (const install of features) await install(services);
    await listen(http, config);
    await fleet.start();
  } catch (error) {
    await stop(0);
    throw error;
  }
  return { url: localUrl(http, config), services, stop };
}
