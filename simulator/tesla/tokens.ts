import { randomBytes, randomUUID } from "node:crypto";
import { SignJWT } from "jose";
import { DAY, HOUR, MINUTE, SECOND, unixSeconds, type Clock } from "../clock";
import type { Account, Region } from "../fleet";

export const CLIENT = { id: "simulated-client", secret: "simulated-secret" };
export const ALL_SCOPES = [
  "openid",
  "offline_access",
  "vehicle_device_data",
  "vehicle_location",
  "vehicle_cmds",
  "vehicle_charging_cmds",
];

const ACCESS_MS = 8 * HOUR;
const REFRESH_MS = 90 * DAY;
const CODE_MS = 10 * MINUTE;

export interface TokenReply {
  access_token: string;
  refresh_token?: string;
  expires_in: number;
  token_type: "Bearer";
}

/** Who holds an access token. A partner token has no account. */
export interface Bearer {
  account: Account | null;
  scopes: string[];
  expiresAt: number;
}

/** One consent, and the chain of tokens that grows from it. */
interface Grant {
  account: Account;
  scopes: string[];
  accessToken?: string;
  current?: string;
  /** The refresh token used last, which lives on through the grace period. */
  previous?: string;
}

function regionalSecret(account: Account): string {
  return `${account.region.toUpperCase()}_${randomBytes(24).toString("hex")}`;
}

export class Tokens {
  readonly refreshCounts = new Map<string, number>();
  private readonly key = randomBytes(32);
  private readonly runId = randomUUID();
  private readonly codes = new Map<
    string,
    { grant: Grant; redirectUri: string; expiresAt: number }
  >();
  private readonly adopted = new Set<string>();
  private readonly bearers = new Map<string, Bearer>();
  private readonly refreshTokens = new Map<
    string,
    { grant: Grant; expiresAt: number }
  >();

  constructor(
    private readonly clock: Clock,
    private readonly graceMs: number,
    private readonly apiUrl: (region: Region) => string,
  ) {}

  bearer(accessToken: string): Bearer | undefined {
    return this.bearers.get(accessToken);
  }

  newCode(account: Account, scopes: string[], redirectUri: string): string {
    const code = regionalSecret(account);
    const expiresAt = this.clock.now() + CODE_MS;
    this.codes.set(code, {
      grant: this.newGrant(account, scopes),
      redirectUri,
      expiresAt,
    });
    return code;
  }

  /** A string is Tesla's error code. */
  async exchange(
    code: string,
    redirectUri: string,
  ): Promise<TokenReply | string> {
    const pending = this.codes.get(code);
    this.codes.delete(code);
    if (!pending || this.clock.now() >= pending.expiresAt)
      return "invalid_auth_code";
    if (pending.redirectUri !== redirectUri) return "invalid_redirect_url";
    return this.rotate(pending.grant);
  }

  issue(account: Account, scopes: string[]): Promise<TokenReply> {
    return this.rotate(this.newGrant(account, scopes));
  }

  async issuePartner(region: Region): Promise<TokenReply> {
    return this.accessReply(null, [], region);
  }

  async refresh(token: string): Promise<TokenReply | null> {
    const held = this.refreshTokens.get(token);
    const now = this.clock.now();
    if (!held || now >= held.expiresAt) return null;
    const { grant } = held;
    const replaced = token === grant.current ? grant.previous : grant.current;
    if (replaced) this.refreshTokens.delete(replaced);
    held.expiresAt = Math.min(held.expiresAt, now + this.graceMs);
    grant.previous = token;
    this.refreshCounts.set(
      grant.account.id,
      (this.refreshCounts.get(grant.account.id) ?? 0) + 1,
    );
    return this.rotate(grant);
  }

  /** Takes over a refresh token that an earlier run issued, if its account exists here. */
  adopt(token: string, accounts: Map<string, Account>): void {
    const [, runId, accountId = "", ...scopes] = token.split(":");
    const account = accounts.get(decodeURIComponent(accountId));
    if (!account || runId === this.runId || this.adopted.has(token)) return;
    this.adopted.add(token);
    const grant = { account, scopes, current: token };
    this.refreshTokens.set(token, {
      grant,
      expiresAt: this.clock.now() + REFRESH_MS,
    });
  }

  revoke(account: Account): void {
    for (const [token, { grant }] of this.refreshTokens) {
      if (grant.account === account) this.refreshTokens.delete(token);
    }
    for (const [token, bearer] of this.bearers) {
      if (bearer.account === account) this.bearers.delete(token);
    }
  }

  expireAccessTokens(account: Account): void {
    for (const bearer of this.bearers.values()) {
      if (bearer.account === account) bearer.expiresAt = 0;
    }
  }

  /** As at Tesla, the change shows in later access tokens only. */
  setScopes(account: Account, scopes: string[]): void {
    for (const { grant } of this.refreshTokens.values()) {
      if (grant.account === account) grant.scopes = scopes;
    }
  }

  private newGrant(account: Account, scopes: string[]): Grant {
    return {
      account,
      scopes: scopes.filter((scope) => !account.withheldScopes.includes(scope)),
    };
  }

  private newRefreshToken({ account, scopes }: Grant): string {
    return [
      regionalSecret(account),
      this.runId,
      encodeURIComponent(account.id),
      ...scopes,
    ].join(":");
  }

  private async rotate(grant: Grant): Promise<TokenReply> {
    const { account, scopes } = grant;
    const offline = scopes.includes("offline_access");
    const refreshToken = offline ? this.newRefreshToken(grant) : undefined;
    grant.current = refreshToken;
    if (refreshToken)
      this.refreshTokens.set(refreshToken, {
        grant,
        expiresAt: this.clock.now() + REFRESH_MS,
      });
    const reply = await this.accessReply(account, scopes, account.region);
    if (grant.accessToken) this.bearers.delete(grant.accessToken);
    grant.accessToken = reply.access_token;
    return { ...reply, refresh_token: refreshToken };
  }

  private async accessReply(
    account: Account | null,
    scopes: string[],
    region: Region,
  ): Promise<TokenReply> {
    const now = this.clock.now();
    const token = await new SignJWT({
      scp: scopes,
      azp: CLIENT.id,
      ou_code: region.toUpperCase(),
    })
      .setProtectedHeader({ alg: "HS256", typ: "JWT" })
      .setJti(randomUUID())
      .setSubject(account?.id ?? CLIENT.id)
      .setAudience([this.apiUrl(region)])
      .setIssuedAt(unixSeconds(now))
      .setExpirationTime(unixSeconds(now + ACCESS_MS))
      .sign(this.key);
    this.bearers.set(token, { account, scopes, expiresAt: now + ACCESS_MS });
    return {
      access_token: token,
      expires_in: ACCESS_MS / SECOND,
      token_type: "Bearer",
    };
  }
}
