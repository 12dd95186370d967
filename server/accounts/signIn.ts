import { randomUUID } from "node:crypto";
import { defaultPreferences } from "@companion/core/account";
import { type Database, toFlag } from "../db/tables";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { type AppleIdentity, appleTokenInvalid } from "./apple";
import { redeemInvite } from "./invites";

/** Two first sign-ins of one person at once end in one account. */
async function createUser(
  transaction: Database,
  appleSub: string | null,
  email: string | null,
  now: number,
): Promise<string> {
  const preferences = {
    ...defaultPreferences,
    arabicDigits: toFlag(defaultPreferences.arabicDigits),
  };
  const { id } = await transaction
    .insertInto("users")
    .values({
      ...preferences,
      id: randomUUID(),
      appleSub,
      email,
      createdAt: now,
    })
    .onConflict((conflict) =>
      conflict.column("appleSub").doUpdateSet({ appleSub }),
    )
    .returning("id")
    .executeTakeFirstOrThrow();
  await transaction
    .deleteFrom("invites")
    .where("firstAccountOnly", "=", 1)
    .execute();
  return id;
}

async function spendToken(
  transaction: Database,
  token: NonNullable<AppleIdentity["singleUse"]>,
  now: number,
): Promise<void> {
  await transaction
    .deleteFrom("usedAppleTokens")
    .where("expiresAt", "<", now)
    .execute();
  const fresh = await transaction
    .insertInto("usedAppleTokens")
    .values(token)
    .onConflict((conflict) => conflict.doNothing())
    .returning("tokenHash")
    .executeTakeFirst();
  if (!fresh) throw appleTokenInvalid("it has been used already");
}

/** One transaction, so that a refusal spends neither token nor invite, and the person can try again with a code. */
export function signInWithApple(
  { db, clock, config, signIns }: Services,
  { appleSub, email, singleUse }: AppleIdentity,
  invite: string | undefined,
): Promise<string> {
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    if (singleUse) await spendToken(transaction, singleUse, now);
    const known = await transaction
      .selectFrom("users")
      .select("id")
      .where("appleSub", "=", appleSub)
      .executeTakeFirst();
    if (!known && config.SIGNUP === "invite") {
      if (!invite)
        throw new ApiError(
          403,
          "invite_required",
          "invite: a new account on this server needs one",
        );
      await redeemInvite(transaction, invite, "withApple", now);
    }
    return signIns.issue(
      known?.id ?? (await createUser(transaction, appleSub, email, now)),
      transaction,
    );
  });
}

export function signInWithInvite(
  { db, clock, signIns }: Services,
  invite: string,
): Promise<string> {
  const now = clock.now();
  return db.transaction().execute(async (transaction) => {
    const userId = await redeemInvite(transaction, invite, "alone", now);
    return signIns.issue(
      userId ?? (await createUser(transaction, null, null, now)),
      transaction,
    );
  });
}
