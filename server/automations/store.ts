import { randomUUID } from "node:crypto";
import type {
  Automation,
  AutomationInput,
  AutomationRun,
} from "@companion/core/automation";
import { type Database, toFlag } from "../db/tables";
import type { AutomationRow } from "./tables";

export interface StoredAutomation extends Automation {
  revision: number;
}

function parse(row: AutomationRow): StoredAutomation {
  const lastRun: AutomationRun | null =
    row.lastRun === null ? null : JSON.parse(row.lastRun);
  return {
    id: row.id,
    vehicleId: row.linkId,
    name: row.name,
    enabled: row.enabled === 1,
    conditions: JSON.parse(row.conditions),
    actions: JSON.parse(row.actions),
    lastRunAt: lastRun?.at ?? null,
    lastResult: lastRun?.result ?? null,
    lastRun,
    revision: row.revision,
  };
}

/** Oldest first. */
export async function automationsOf(
  db: Database,
  linkIds: string[],
): Promise<StoredAutomation[]> {
  if (linkIds.length === 0) return [];
  const rows = await db
    .selectFrom("automations")
    .selectAll()
    .where("linkId", "in", linkIds)
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  return rows.map(parse);
}

export async function addAutomation(
  db: Database,
  linkId: string,
  { name, enabled, conditions, actions }: AutomationInput,
  now: number,
): Promise<string> {
  const id = randomUUID();
  await db
    .insertInto("automations")
    .values({
      id,
      linkId,
      name,
      enabled: toFlag(enabled),
      conditions: JSON.stringify(conditions),
      actions: JSON.stringify(actions),
      revision: 0,
      createdAt: now,
    })
    .execute();
  return id;
}

/** Leaves alone what `change` leaves out. */
export async function changeAutomation(
  db: Database,
  id: string,
  { name, enabled, conditions, actions }: Partial<AutomationInput>,
): Promise<void> {
  await db
    .updateTable("automations")
    .set((row) => ({
      name,
      enabled: enabled === undefined ? undefined : toFlag(enabled),
      conditions: conditions && JSON.stringify(conditions),
      actions: actions && JSON.stringify(actions),
      revision: row("revision", "+", 1),
    }))
    .where("id", "=", id)
    .execute();
}
