import { type Dialect, Kysely, sql } from "kysely";
import { StartupError } from "../startupError";
import type { Storage } from "./dialect";
import { migrate } from "./migrate";
import type { Database } from "./tables";

export async function openDatabase(
  storage: Storage,
  dialect: Dialect,
): Promise<Database> {
  const db: Database = new Kysely({ dialect });
  try {
    await sql`select 1`.execute(db).catch((error: NodeJS.ErrnoException) => {
      const setting = storage.DATABASE_URL ? "DATABASE_URL" : "DATA_DIR";
      throw new StartupError(
        `${setting}: the database cannot be opened (${error.message || error.code})`,
      );
    });
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy().catch(() => {});
    throw error;
  }
}
