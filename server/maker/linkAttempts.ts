import { randomBytes } from "node:crypto";
import type { linkStartSchema } from "@companion/core/account";
import { HOUR } from "@companion/core/time";
import type { z } from "zod";
import { ApiError } from "../http/errors";
import { hashSecret } from "../http/signIns";
import type { Services } from "../services";

const ATTEMPT_LIFE_MS = HOUR;

/** Returns the OAuth `state`. Its prefix tells the callback where to send the answer. */
export async function beginAttempt(
  { db, clock }: Services,
  userId: string,
  { returnTo, timeZone }: z.infer<typeof linkStartSchema>,
): Promise<string> {
  const state = `${returnTo}.${randomBytes(24).toString("base64url")}`;
  await db
    .deleteFrom("linkAttempts")
    .where("expiresAt", "<=", clock.now())
    .execute();
  await db
    .insertInto("linkAttempts")
    .values({
      stateHash: hashSecret(state),
      userId,
      timeZone,
      expiresAt: clock.now() + ATTEMPT_LIFE_MS,
    })
    .execute();
  return state;
}

/** Succeeds once, and only for the user who began it. */
export async function takeAttempt(
  { db, clock }: Services,
  userId: string,
  state: string,
): Promise<{ timeZone: string | null }> {
  const attempt = await db
    .deleteFrom("linkAttempts")
    .where((row) => row.and({ stateHash: hashSecret(state), userId }))
    .where("expiresAt", ">", clock.now())
    .returning("timeZone")
    .executeTakeFirst();
  if (attempt) return attempt;
  throw new ApiError(
    400,
    "link_invalid",
    "state: this link is used, expired or not yours; start it again",
  );
}
