import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { World } from "../world";
import { serve } from "./gateway";
import type { Reply } from "./replies";
import { CLIENT } from "./tokens";

export const TOKEN_PATH = "/oauth2/v3/token";

const withSecret = {
  client_id: z.string(),
  client_secret: z.string(),
  audience: z.string(),
};
const tokenRequest = z.discriminatedUnion("grant_type", [
  z.object({
    grant_type: z.literal("authorization_code"),
    ...withSecret,
    code: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({ grant_type: z.literal("client_credentials"), ...withSecret }),
  z.object({
    grant_type: z.literal("refresh_token"),
    client_id: z.string(),
    refresh_token: z.string(),
  }),
]);

function oauthError(status: number, error: string, description = ""): Reply {
  return { status, body: { error, error_description: description } };
}

async function grantTokens(world: World, body: unknown): Promise<Reply> {
  const { data: form, error } = tokenRequest.safeParse(body);
  if (error) return oauthError(400, "invalid_request", z.prettifyError(error));
  if (
    form.client_id !== CLIENT.id ||
    ("client_secret" in form && form.client_secret !== CLIENT.secret)
  ) {
    return oauthError(400, "unauthorized_client");
  }
  if (form.grant_type === "client_credentials") {
    const region = form.audience === world.apiUrl("na") ? "na" : "eu";
    return { status: 200, body: await world.tokens.issuePartner(region) };
  }
  if (form.grant_type === "refresh_token") {
    if (world.options.keepLinks)
      world.tokens.adopt(form.refresh_token, world.fleet.accounts);
    const tokens = await world.tokens.refresh(form.refresh_token);
    return tokens
      ? { status: 200, body: tokens }
      : oauthError(401, "login_required", "Login required");
  }
  const tokens = await world.tokens.exchange(form.code, form.redirect_uri);
  return typeof tokens === "string"
    ? oauthError(400, tokens)
    : { status: 200, body: tokens };
}

export function addTokenRoute(app: FastifyInstance, world: World): void {
  app.post(TOKEN_PATH, (request, http) =>
    serve(world, http, { kind: "token", name: "token", via: "direct" }, () =>
      grantTokens(world, request.body),
    ),
  );
}
