import {
  APP_SCHEME,
  appleSignInSchema,
  inviteSignInSchema,
  signInReplySchema,
} from "@companion/core/account";
import formBody from "@fastify/formbody";
import { z } from "zod";
import type { Http } from "../http/createHttp";
import type { Services } from "../services";
import { createAppleVerifier } from "./apple";
import { signInWithApple, signInWithInvite } from "./signIn";

export const APPLE_CALLBACK_PATH = "/auth/apple/callback";

const config = { open: true };

const appleAnswerSchema = z.object({
  state: z
    .string()
    .max(200)
    .regex(/^(app|web)\./, "must begin with app. or web."),
  id_token: appleSignInSchema.shape.identityToken.optional(),
  error: z.string().max(200).default("invalid_response"),
});

/** Apple posts a form here. The token travels on in a fragment, which browsers send to no server. */
async function addAppleCallback(
  scope: Http,
  { publicUrl }: Services,
): Promise<void> {
  await scope.register(formBody);
  const schema = {
    body: appleAnswerSchema,
    consumes: ["application/x-www-form-urlencoded"],
  };
  scope.post(
    APPLE_CALLBACK_PATH,
    { config, schema },
    ({ body: { state, id_token, error } }, reply) => {
      const answer = new URLSearchParams(
        id_token ? { id_token, state } : { error, state },
      );
      const target = state.startsWith("web.")
        ? `${publicUrl()}/app/`
        : `${APP_SCHEME}://signed-in`;
      return reply
        .header("cache-control", "no-store")
        .redirect(`${target}#${answer}`, 303);
    },
  );
}

export function addSignInRoutes(services: Services): void {
  const { http, signIns } = services;
  const verify = createAppleVerifier(services);
  const response = { 200: signInReplySchema };

  http.post(
    "/auth/apple",
    { config, schema: { body: appleSignInSchema, response } },
    async ({ body }) => {
      const identity = await verify(body.identityToken, body.nonce);
      return { token: await signInWithApple(services, identity, body.invite) };
    },
  );

  http.post(
    "/auth/invite",
    { config, schema: { body: inviteSignInSchema, response } },
    async ({ body }) => ({
      token: await signInWithInvite(services, body.invite),
    }),
  );

  http.delete("/auth/session", async ({ userId, tokenHash }, reply) => {
    await signIns.revoke(userId, tokenHash);
    return reply.status(204).send();
  });

  // In a scope of its own, so that no other route takes forms, which any web page can post.
  void http.register((scope) =>
    addAppleCallback(scope.withTypeProvider(), services),
  );
}
