import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { StartupError } from "../startupError";

/**
 * Refuses a second server on one SQLite file, which would poll and command each car twice. The system drops the
 * lock when the process dies. It is on a file of its own, so that `backup` and `invite` work beside a running server.
 */
export function lockSqlite(dataDir: string): () => void {
  let file: Sqlite.Database | undefined;
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    file = new Sqlite(join(dataDir, "server.lock"), { timeout: 0 });
    file.exec("pragma journal_mode = memory; begin exclusive");
    return () => file?.close();
  } catch (error) {
    file?.close();
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === "SQLITE_BUSY"
        ? `DATA_DIR ${dataDir} is in use by another server; stop it, or share a PostgreSQL database through DATABASE_URL`
        : `DATA_DIR ${dataDir} cannot be written to (${message})`,
    );
  }
}
