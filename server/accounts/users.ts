import type { Preferences, User } from "@companion/core/account";
import { toIso } from "@companion/core/time";
import { type Database, toFlag } from "../db/tables";
import { notFound } from "../http/errors";
import type { Services } from "../services";

export async function readUser(db: Database, userId: string): Promise<User> {
  const row = await db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .executeTakeFirst();
  if (!row) throw notFound("account");
  return {
    ...row,
    arabicDigits: row.arabicDigits === 1,
    createdAt: toIso(row.createdAt),
  };
}

export async function savePreferences(
  { db, links, fleet, live }: Services,
  userId: string,
  patch: Partial<Preferences>,
): Promise<void> {
  if (Object.keys(patch).length === 0) return;
  const arabicDigits =
    patch.arabicDigits === undefined ? undefined : toFlag(patch.arabicDigits);
  await db
    .updateTable("users")
    .set({ ...patch, arabicDigits })
    .where("id", "=", userId)
    .execute();
  // Alerts are worded in the user's language and units.
  for (const { vin } of await links.ofUser(userId)) await fleet.refresh(vin);
  live.changed(userId, "/me");
}

/** Everything else that is the user's follows by foreign key. */
export async function deleteUser(
  { db, links, vehicles, signIns }: Services,
  userId: string,
): Promise<void> {
  for (const link of await links.ofUser(userId)) await vehicles.unlink(link);
  await db.deleteFrom("users").where("id", "=", userId).execute();
  await signIns.revoke(userId);
}
