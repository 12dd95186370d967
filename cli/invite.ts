import { DAY } from "@companion/core/time";
import { toString as drawQrCode } from "qrcode";
import { appleAudiences } from "../server/accounts/apple";
import { createInvite, inviteLinks } from "../server/accounts/invites";
import { systemClock } from "../server/clock";
import { httpUrl, readConfig } from "../server/config";
import type { Database } from "../server/db/tables";
import { StartupError } from "../server/startupError";
import { readEnvironment } from "./environment";
import { withDatabase } from "./withDatabase";

interface InviteOptions {
  withoutApple?: boolean;
  user?: string;
  browser?: boolean;
  days: number;
}

const MOST_ACCOUNTS_LISTED = 20;

async function findUser(db: Database, typed: string): Promise<string> {
  const wanted = typed.trim().toLowerCase();
  const users = await db
    .selectFrom("users")
    .select(["id", "email", "createdAt"])
    .orderBy("createdAt")
    .execute();
  const [match, another] = users.filter(
    ({ id, email }) => id === wanted || email?.toLowerCase() === wanted,
  );
  if (match && !another) return match.id;
  const known = users
    .slice(0, MOST_ACCOUNTS_LISTED)
    .map(
      ({ id, email, createdAt }) =>
        `${id} (${email ?? `since ${new Date(createdAt).toISOString().slice(0, 10)}`})`,
    );
  throw new StartupError(
    `--user must name one account. Accounts: ${known.join(", ") || "none"}`,
  );
}

export async function invite(options: InviteOptions): Promise<void> {
  const config = readConfig(readEnvironment());
  const withoutApple =
    options.withoutApple ||
    options.user !== undefined ||
    appleAudiences(config).length === 0;
  const { code, expiresAt } = await withDatabase(async ({ db }) =>
    createInvite(
      { db, clock: systemClock },
      {
        withoutApple,
        userId:
          options.user === undefined
            ? undefined
            : await findUser(db, options.user),
        lifeMs: options.days * DAY,
      },
    ),
  );
  const { web, app } = inviteLinks(
    config.PUBLIC_URL ?? httpUrl(config.HOST, config.PORT),
    code,
  );
  console.log(
    await drawQrCode(options.browser ? web : app, {
      type: "terminal",
      small: true,
    }),
  );
  console.log(`Invite: ${code}
  In a browser: ${web}
  On a phone:   ${app}
It works once, until ${new Date(expiresAt).toUTCString()}, and ${withoutApple ? "signs in whoever holds it" : "goes with Sign in with Apple"}.`);
}
