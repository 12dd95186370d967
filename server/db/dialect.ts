import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import {
  type Dialect,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
} from "kysely";
import { LRUCache } from "lru-cache";
import type { Logger } from "pino";
import type { Config } from "../config";

export type Storage = Pick<Config, "DATA_DIR" | "DATABASE_URL">;

export function sqliteFile({ DATA_DIR }: Storage): string {
  return join(DATA_DIR, "companion.sqlite");
}

/** Kysely runs SQLite migrations outside a transaction, so a crash would leave half of one behind. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicMigrationsAdapter();
  }
}

function sqlite(storage: Storage): Dialect {
  return new AtomicSqliteDialect({
    async database() {
      mkdirSync(storage.DATA_DIR, { recursive: true, mode: 0o700 });
      const file = new Sqlite(sqliteFile(storage));
      file.pragma("journal_mode = WAL");
      file.pragma("synchronous = FULL");
      file.pragma("foreign_keys = ON");
      const statements = new LRUCache<string, Sqlite.Statement>({
        max: 500,
        memoMethod: (sql) => file.prepare(sql),
      });
      return {
        prepare: (sql) => statements.memo(sql),
        close: () => file.close(),
      };
    },
  });
}

function postgres(connectionString: string, log: Logger): Dialect {
  return new PostgresDialect({
    async pool() {
      const { default: pg } = await import("pg");
      // Counts and sums arrive as text otherwise, where SQLite gives numbers.
      pg.types.setTypeParser(pg.types.builtins.INT8, Number);
      pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
      const pool = new pg.Pool({
        connectionString,
        connectionTimeoutMillis: 5000,
        keepAlive: true,
        // A frozen server's row locks would hold up the one that takes over its cars.
        idle_in_transaction_session_timeout: 15_000,
      });
      pool.on("error", (err) => log.warn({ err }, "database connection lost"));
      // A connection that drops between two queries of a transaction would otherwise end the process.
      pool.on("connect", (client) => client.on("error", () => {}));
      return pool;
    },
  });
}

export function dialectFor(storage: Storage, log: Logger): Dialect {
  return storage.DATABASE_URL
    ? postgres(storage.DATABASE_URL, log)
    : sqlite(storage);
}
