import { SECOND } from "@companion/core/time";
import { scopes as vehicleScopes } from "@companion/core/vehicle";
import { decodeJwt } from "jose";
import { z } from "zod";
import type { Clock } from "../clock";
import type { Send } from "../send";
import { errorOf } from "./errorReply";
import { isTeslaError, TeslaError } from "./errors";
import { exchange } from "./exchange";
import { Holds } from "./holds";
import { regionUrlOfCode, regionUrls } from "./regions";
import { type Block, blockOf, listOf, textOf } from "./wire";

const TOKEN_TIMEOUT_MS = 15 * SECOND;
const requestedScopes = ["openid", "offline_access", ...vehicleScopes];

const accessReplySchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().optional(),
  expires_in: z.number().positive().default(28_800),
});
type AccessReply = z.infer<typeof accessReplySchema>;

export interface Grant {
  accessToken: string;
  /** Good for one use. */
  refreshToken: string;
  expiresAt: number;
  /** What the user allowed, which may be less than was asked. */
  scopes: string[];
}

export interface TeslaAuthOptions {
  send: Send;
  clock: Clock;
  clientId: string;
  clientSecret: string;
  authorizeUrl: string;
  tokenUrl: string;
  redirectUri(): string;
  /** Replaces the regions' addresses. */
  apiUrl?: string;
}

/** The token came straight from Tesla over TLS, so its claims need no signature check. */
function scopesOf(accessToken: string): string[] {
  return listOf(decodeJwt(accessToken).scp).map(String);
}

/** Tesla's OAuth server, and the calls that the developer app makes as itself. */
export class TeslaAuth {
  private readonly holds: Holds;

  constructor(private readonly options: TeslaAuthOptions) {
    this.holds = new Holds(options.clock);
  }

  authorizeUrl(state: string): string {
    const url = new URL(this.options.authorizeUrl);
    url.search = new URLSearchParams({
      response_type: "code",
      client_id: this.options.clientId,
      redirect_uri: this.options.redirectUri(),
      scope: requestedScopes.join(" "),
      state,
      // Linking again is also how a user grants what they withheld before.
      prompt_missing_scopes: "true",
    }).toString();
    return url.href;
  }

  async exchangeCode(code: string): Promise<Grant & { apiUrl: string }> {
    const apiUrl = this.options.apiUrl ?? regionUrlOfCode(code);
    const reply = await this.requestToken("invalid_code", {
      grant_type: "authorization_code",
      client_secret: this.options.clientSecret,
      code,
      audience: apiUrl,
      redirect_uri: this.options.redirectUri(),
    });
    if (!reply.refresh_token) {
      throw new TeslaError("missing_scope", "offline_access was not granted");
    }
    return { ...this.grantOf(reply, reply.refresh_token), apiUrl };
  }

  async refresh(refreshToken: string): Promise<Grant> {
    const reply = await this.requestToken("relink_required", {
      grant_type: "refresh_token",
      refresh_token: refreshToken,
    });
    return this.grantOf(reply, reply.refresh_token ?? refreshToken);
  }

  /** The addresses that `registerPartner` is needed at. */
  apiUrls(): string[] {
    const { apiUrl } = this.options;
    return apiUrl ? [apiUrl] : Object.values(regionUrls);
  }

  /** Tesla fetches the public key from `domain` during this call. */
  async registerPartner(domain: string, apiUrl: string): Promise<void> {
    await this.call(
      `${apiUrl}/api/1/partner_accounts`,
      { ...(await this.asPartner(apiUrl)), "content-type": "application/json" },
      JSON.stringify({ domain }),
    );
  }

  /** The key that a region holds for `domain`, as an uncompressed point in hex. */
  async registeredKey(domain: string, apiUrl: string): Promise<string | null> {
    const { response } = await this.call(
      `${apiUrl}/api/1/partner_accounts/public_key?domain=${domain}`,
      await this.asPartner(apiUrl),
    );
    return textOf(blockOf(response).public_key);
  }

  private async asPartner(apiUrl: string): Promise<{ authorization: string }> {
    const partner = await this.requestToken("app_refused", {
      grant_type: "client_credentials",
      client_secret: this.options.clientSecret,
      audience: apiUrl,
      scope: ["openid", ...vehicleScopes].join(" "),
    });
    return { authorization: `Bearer ${partner.access_token}` };
  }

  private grantOf(reply: AccessReply, refreshToken: string): Grant {
    return {
      accessToken: reply.access_token,
      refreshToken,
      expiresAt: this.options.clock.now() + reply.expires_in * SECOND,
      scopes: scopesOf(reply.access_token),
    };
  }

  /** `refusal` is what it means when Tesla turns down this kind of grant. */
  private async requestToken(
    refusal: "invalid_code" | "relink_required" | "app_refused",
    fields: Record<string, string>,
  ): Promise<AccessReply> {
    const { clientId, tokenUrl } = this.options;
    const form = new URLSearchParams({ client_id: clientId, ...fields });
    this.holds.check(tokenUrl, true);
    try {
      const reply = accessReplySchema.safeParse(
        await this.call(
          tokenUrl,
          { "content-type": "application/x-www-form-urlencoded" },
          form.toString(),
        ),
      );
      if (reply.success) return reply.data;
      throw new TeslaError("server_fault", "Tesla's token cannot be read");
    } catch (error) {
      if (!isTeslaError(error)) throw error;
      this.holds.noteFailure(tokenUrl, error);
      const { kind, message, status, retryAt } = error;
      const refused =
        kind === "token_refused" ||
        kind === "relink_required" ||
        /invalid_grant/.test(message);
      // Whatever became of the token, the call that needed it has not been made.
      throw new TeslaError(refused ? refusal : kind, message, {
        status,
        retryAt,
      });
    }
  }

  private async call(
    url: string,
    headers: Record<string, string>,
    body?: string,
  ): Promise<Block> {
    const reply = await exchange(this.options, {
      url,
      method: body === undefined ? "GET" : "POST",
      headers,
      body,
      timeoutMs: TOKEN_TIMEOUT_MS,
    });
    if (reply.status !== 200) throw errorOf(reply, this.options.clock.now());
    return reply.body as Block;
  }
}
