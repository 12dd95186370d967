import { type Migration, Migrator } from "kysely";
import { StartupError } from "../startupError";
import * as spine from "./migrations/001-spine";
import * as accounts from "./migrations/002-accounts";
import * as commands from "./migrations/003-commands";
import * as reads from "./migrations/004-reads";
import * as alerts from "./migrations/005-alerts";
import * as schedules from "./migrations/006-schedules";
import * as history from "./migrations/007-history";
import * as insights from "./migrations/008-insights";
import * as automations from "./migrations/009-automations";
import * as stations from "./migrations/010-stations";
import type { Database } from "./tables";

/** A released migration never changes: add a new one. */
const migrations: Record<string, Migration> = {
  "001-spine": spine,
  "002-accounts": accounts,
  "003-commands": commands,
  "004-reads": reads,
  "005-alerts": alerts,
  "006-schedules": schedules,
  "007-history": history,
  "008-insights": insights,
  "009-automations": automations,
  "010-stations": stations,
};

export async function migrate(db: Database): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error)
    throw new StartupError(
      `The database could not be brought up to date: ${String(error)}`,
    );
}
