import type { Logger } from "pino";
import type { Storage } from "../db/dialect";
import type { Scheduler } from "../scheduler";
import { StartupError } from "../startupError";
import type { Cluster } from "./cluster";
import { lockSqlite } from "./lockSqlite";
import { loneServer } from "./loneServer";
import type { Track } from "./session";

export async function joinCluster(
  storage: Storage,
  clock: Scheduler,
  log: Logger,
  track?: Track,
): Promise<Cluster> {
  if (!storage.DATABASE_URL) {
    const unlock = lockSqlite(storage.DATA_DIR);
    return { ...loneServer(clock), close: async () => unlock() };
  }
  const { PostgresCluster } = await import("./postgresCluster");
  const cluster = new PostgresCluster(
    storage.DATABASE_URL,
    loneServer(clock),
    log,
    track,
  );
  await cluster.join().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      `DATABASE_URL: PostgreSQL 14 or later must answer there (${message || code})`,
    );
  });
  return cluster;
}
