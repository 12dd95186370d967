import { randomBytes } from "node:crypto";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

async function administer(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A fresh data folder, and a fresh PostgreSQL database when TEST_DATABASE_URL names a server. */
export async function freshStorage({ onDisk = false } = {}) {
  // A folder in memory spares the tests a disk sync per change.
  const DATA_DIR = mkdtempSync(
    join(
      !onDisk && existsSync("/dev/shm") ? "/dev/shm" : tmpdir(),
      "companion-",
    ),
  );
  const name = `companion_${randomBytes(6).toString("hex")}`;
  const url = process.env.TEST_DATABASE_URL
    ? new URL(process.env.TEST_DATABASE_URL)
    : undefined;
  if (url) {
    await administer(`create database ${name}`);
    url.pathname = `/${name}`;
  }
  return {
    settings: { DATA_DIR, DATABASE_URL: url?.href },
    async remove() {
      rmSync(DATA_DIR, { recursive: true, force: true });
      if (url) await administer(`drop database ${name} with (force)`);
    },
  };
}
