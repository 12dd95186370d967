import { randomInt } from "node:crypto";
import { APP_SCHEME } from "@companion/core/account";
import { DAY } from "@companion/core/time";
import type { Clock } from "../clock";
import { type Database, toFlag } from "../db/tables";
import { ApiError } from "../http/errors";
import { hashSecret } from "../http/signIns";

/** Crockford's base 32, which has no letters that look like digits. Twelve of them make 60 bits. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const DEFAULT_LIFE_MS = 7 * DAY;

export interface InviteOptions {
  /** The code alone signs its holder in. */
  withoutApple?: boolean;
  /** Signs in to this existing account, without Apple. */
  userId?: string;
  firstAccountOnly?: boolean;
  lifeMs?: number;
}

function hashCode(typed: string): string {
  const plain = typed
    .normalize("NFKC")
    .toUpperCase()
    // Both Arabic-Indic blocks begin at a multiple of 16.
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1")
    .replace(/[^\p{L}\p{N}]/gu, "");
  return hashSecret(plain);
}

function randomGroup(): string {
  return Array.from(
    { length: 4 },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join("");
}

/** Only the code's hash is stored, so this is the one time that it can be shown. */
export async function createInvite(
  { db, clock }: { db: Database; clock: Clock },
  {
    userId,
    withoutApple = false,
    firstAccountOnly = false,
    lifeMs = DEFAULT_LIFE_MS,
  }: InviteOptions = {},
): Promise<{ code: string; expiresAt: number }> {
  const code = [randomGroup(), randomGroup(), randomGroup()].join("-");
  const expiresAt = clock.now() + lifeMs;
  await db
    .deleteFrom("invites")
    .where("expiresAt", "<=", clock.now())
    .execute();
  await db
    .insertInto("invites")
    .values({
      codeHash: hashCode(code),
      withoutApple: toFlag(withoutApple || userId !== undefined),
      firstAccountOnly: toFlag(firstAccountOnly),
      userId,
      expiresAt,
    })
    .execute();
  return { code, expiresAt };
}

export function inviteLinks(
  publicUrl: string,
  code: string,
): { web: string; app: string } {
  return {
    web: `${publicUrl}/app/#invite=${code}`,
    app: `${APP_SCHEME}://server?${new URLSearchParams({ url: publicUrl, invite: code })}`,
  };
}

/** Spends an invite, and names the existing account that it is for, if any. */
export async function redeemInvite(
  transaction: Database,
  code: string,
  use: "withApple" | "alone",
  now: number,
): Promise<string | null> {
  const invite = await transaction
    .deleteFrom("invites")
    .where("codeHash", "=", hashCode(code))
    .where("expiresAt", ">", now)
    .where((row) =>
      use === "alone" ? row("withoutApple", "=", 1) : row("userId", "is", null),
    )
    .returning("userId")
    .executeTakeFirst();
  if (invite) return invite.userId;
  throw new ApiError(
    403,
    "invite_invalid",
    "invite: the code is wrong, used, expired or meant for the other way of signing in",
  );
}
