import { existsSync } from "node:fs";
import { readSettings, settingsSchema } from "../server/config";
import { dialectFor, sqliteFile, type Storage } from "../server/db/dialect";
import { openDatabase } from "../server/db/open";
import type { Database } from "../server/db/tables";
import { createLog } from "../server/log";
import { StartupError } from "../server/startupError";
import { readEnvironment } from "./environment";

/** Refuses a database that is not there, which usually means that the command was run in the wrong folder. */
export function readStorage(): Storage {
  const storage = readSettings(
    settingsSchema.pick({ DATA_DIR: true, DATABASE_URL: true }),
    readEnvironment(),
  );
  if (!storage.DATABASE_URL && !existsSync(sqliteFile(storage)))
    throw new StartupError(
      `DATA_DIR: there is no ${sqliteFile(storage)}; run this in the server's folder, after "setup" or a first "serve"`,
    );
  return storage;
}

/** Opens the server's database for one task. The server may be running. */
export async function withDatabase<Result>(
  task: (opened: { db: Database }) => Promise<Result>,
  storage: Storage = readStorage(),
): Promise<Result> {
  const db = await openDatabase(
    storage,
    dialectFor(storage, createLog("silent")),
  );
  return task({ db }).finally(() => db.destroy());
}
