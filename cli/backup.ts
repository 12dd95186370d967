import { execFile } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
} from "node:fs";
import { basename, dirname, join, resolve } from "node:path";
import { promisify } from "node:util";
import Sqlite from "better-sqlite3";
import { sqliteFile, type Storage } from "../server/db/dialect";
import { keyFile } from "../server/maker/encryptionKey";
import { StartupError } from "../server/startupError";
import { ENV_FILE } from "./environment";
import { setupFiles } from "./setup/files";
import { readStorage } from "./withDatabase";

/** One read transaction, so the copy is whole although the server goes on writing. */
function copySqlite(storage: Storage, folder: string): void {
  const source = new Sqlite(sqliteFile(storage), { fileMustExist: true });
  try {
    source.prepare("vacuum into ?").run(sqliteFile({ DATA_DIR: folder }));
  } finally {
    source.close();
  }
}

async function dumpPostgres(address: string, folder: string): Promise<void> {
  // Other users of the machine can read a command's arguments.
  const url = new URL(address);
  const password = url.password && {
    PGPASSWORD: decodeURIComponent(url.password),
  };
  url.password = "";
  await promisify(execFile)(
    "pg_dump",
    [
      "--format=custom",
      "--no-password",
      `--file=${join(folder, "companion.dump")}`,
      url.href,
    ],
    { env: { ...process.env, ...password } },
  );
}

export async function backup(target: string): Promise<void> {
  const storage = readStorage();
  const folder = resolve(target);
  if (existsSync(folder))
    throw new StartupError(`${folder} exists already; name a new folder`);
  mkdirSync(dirname(folder), { recursive: true });
  // The folder gets its name last, so that half a backup never passes for a whole one.
  const draft = mkdtempSync(`${folder}.partial-`);
  try {
    if (storage.DATABASE_URL) await dumpPostgres(storage.DATABASE_URL, draft);
    else copySqlite(storage, draft);
    const { proxy, telemetry } = setupFiles(storage.DATA_DIR);
    for (const path of [
      keyFile(storage),
      proxy.folder,
      telemetry.folder,
      ENV_FILE,
    ].filter(existsSync))
      cpSync(path, join(draft, basename(path)), {
        recursive: true,
        dereference: true,
      });
    renameSync(draft, folder);
  } catch (error) {
    rmSync(draft, { recursive: true, force: true });
    throw new StartupError(`No backup was made: ${(error as Error).message}`);
  }
  console.log(
    `Saved to ${folder}. It holds the keys to the cars: keep it private.`,
  );
}
