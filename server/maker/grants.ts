import { MINUTE } from "@companion/core/time";
import type { Updateable } from "kysely";
import type { Tables } from "../db/tables";
import type { Services } from "../services";
import type { Grant, TeslaAuth } from "../tesla/auth";
import { isTeslaError, TeslaError } from "../tesla/errors";
import type { Access, Credentials } from "../tesla/transport";

type Account = Tables["makerAccounts"];
type SealedGrant = Pick<Account, "sealedTokens" | "expiresAt" | "scopes">;
type Opened = Account & Pick<Grant, "accessToken" | "refreshToken">;

const RENEW_BEFORE_MS = MINUTE;
const RETRY_LIST_MS = MINUTE;

function accessOf({ accessToken, apiUrl, scopes }: Opened): Access {
  return { token: accessToken, apiUrl, scopes: scopes.split(" ") };
}

function relinkRequired(): TeslaError {
  return new TeslaError(
    "relink_required",
    "The Tesla account must be linked again",
  );
}

/** Users' Tesla tokens. A refresh token works once, so each account has one refresh at a time, stored before use. */
export class Grants implements Credentials {
  /** Called when a grant is lost or its scopes change, before the call that found it out goes on. */
  onChange: (userId: string) => Promise<void> = async () => {};
  /** Tokens that Tesla has issued and the database has not taken yet. */
  private readonly unsaved = new Map<
    string,
    { replaces: string; grant: Grant }
  >();

  constructor(
    private readonly services: Pick<
      Services,
      "db" | "clock" | "cluster" | "vault"
    >,
    private readonly auth: TeslaAuth,
  ) {}

  /** Keeps the grant of a first link or a re-link. */
  store(
    userId: string,
    grant: Grant & { apiUrl: string },
    timeZone: string | null,
  ): Promise<void> {
    const { db, clock } = this.services;
    const fields = {
      ...this.sealed(userId, grant),
      ...(timeZone && { timeZone }),
      apiUrl: grant.apiUrl,
      listDueAt: clock.now() + RETRY_LIST_MS,
      statusDueAt: 0,
    };
    return this.exclusive(userId, async () => {
      await db
        .insertInto("makerAccounts")
        .values({ userId, timeZone: "UTC", ...fields })
        .onConflict((conflict) => conflict.column("userId").doUpdateSet(fields))
        .execute();
    });
  }

  async access(userId: string): Promise<Access> {
    const account = await this.open(userId);
    if (!account) throw relinkRequired();
    const access = accessOf(account);
    const replaced =
      this.unsaved.get(userId)?.replaces === account.sealedTokens;
    const usable =
      !replaced &&
      account.expiresAt - RENEW_BEFORE_MS > this.services.clock.now();
    return usable ? access : this.renew(userId, access);
  }

  async renew(userId: string, refused: Access): Promise<Access> {
    const renewed = await this.exclusive(userId, async () => {
      const account = await this.open(userId);
      // Someone else's refresh may have finished while this one waited for its turn.
      return account?.accessToken === refused.token
        ? this.refresh(account)
        : account;
    });
    if (renewed?.scopes !== refused.scopes.join(" "))
      await this.onChange(userId);
    if (!renewed) throw relinkRequired();
    return accessOf(renewed);
  }

  async giveUp(userId: string, refused: Access): Promise<boolean> {
    const gone = await this.exclusive(userId, async () => {
      const account = await this.open(userId);
      if (account && account.accessToken !== refused.token) return false;
      await this.update(userId, { sealedTokens: null });
      return true;
    });
    if (gone) await this.onChange(userId);
    return gone;
  }

  relocate(userId: string, apiUrl: string): Promise<void> {
    return this.update(userId, { apiUrl });
  }

  private async refresh(account: Opened): Promise<Opened | null> {
    const { userId } = account;
    const replaces = account.sealedTokens!;
    const unsaved = this.unsaved.get(userId);
    let grant: Grant;
    try {
      grant =
        unsaved?.replaces === replaces
          ? unsaved.grant
          : await this.auth.refresh(account.refreshToken);
    } catch (error) {
      if (!isTeslaError(error, "relink_required")) throw error;
      await this.update(userId, { sealedTokens: null });
      return null;
    }
    const fields = this.sealed(userId, grant);
    this.unsaved.set(userId, { replaces, grant });
    await this.update(userId, fields);
    this.unsaved.delete(userId);
    return { ...account, ...grant, ...fields };
  }

  /** `null` if the user has no tokens that work. */
  private async open(userId: string): Promise<Opened | null> {
    const account = await this.services.db
      .selectFrom("makerAccounts")
      .selectAll()
      .where("userId", "=", userId)
      .executeTakeFirst();
    if (!account?.sealedTokens) return null;
    return {
      ...account,
      ...JSON.parse(this.services.vault.open(account.sealedTokens, userId)),
    };
  }

  private sealed(userId: string, grant: Grant): SealedGrant {
    const { accessToken, refreshToken, expiresAt, scopes } = grant;
    const tokens = JSON.stringify({ accessToken, refreshToken });
    return {
      sealedTokens: this.services.vault.seal(tokens, userId),
      expiresAt,
      scopes: scopes.join(" "),
    };
  }

  private async update(
    userId: string,
    fields: Updateable<Account>,
  ): Promise<void> {
    await this.services.db
      .updateTable("makerAccounts")
      .set(fields)
      .where("userId", "=", userId)
      .execute();
  }

  private exclusive<Result>(
    userId: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    return this.services.cluster.exclusive(`tokens:${userId}`, task);
  }
}
