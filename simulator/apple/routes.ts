import { randomUUID } from "node:crypto";
import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { Clock } from "../clock";
import { hiddenFields, html, sendPage, type Html } from "../page";
import { APPLE_WEB_ID, appleKey, mintIdentityToken } from "./identity";

export const APPLE_KEYS_PATH = "/apple/auth/keys";
export const APPLE_AUTHORIZE_PATH = "/apple/auth/authorize";

const signInRequest = z.object({
  client_id: z.literal(APPLE_WEB_ID),
  redirect_uri: z.url({ protocol: /^https?$/ }),
  response_type: z.enum(["code id_token", "id_token code"]),
  response_mode: z.literal("form_post"),
  state: z.string().optional(),
  nonce: z.string().optional(),
});
const signInForm = signInRequest.extend({ sub: z.string().min(1).optional() });

function signInPage(request: z.infer<typeof signInRequest>): Html {
  const fields = hiddenFields(request);
  return html`<p>This page stands in for Apple's. Choose who to be.</p>
    <form method="post" action="authorize" class="stack">
      ${fields}
      <button
        class="main"
        name="sub"
        value="owner"
        data-testid="apple-account-owner"
      >
        Owner
      </button>
      <button name="sub" value="driver" data-testid="apple-account-driver">
        Shared driver
      </button>
      <button data-testid="apple-cancel">Cancel</button>
    </form>
    <form method="post" action="authorize">
      ${fields}
      <label for="sub">Or someone else, by any identifier</label>
      <div class="row">
        <input
          type="text"
          id="sub"
          name="sub"
          required
          data-testid="apple-sub"
        />
        <button data-testid="apple-continue">Continue</button>
      </div>
    </form>`;
}

export function addApple(app: FastifyInstance, clock: Clock): void {
  app.get(APPLE_KEYS_PATH, async () => ({ keys: [(await appleKey()).jwk] }));

  app.get(APPLE_AUTHORIZE_PATH, (request, http) =>
    sendPage(
      http,
      "Sign in with Apple",
      signInPage(signInRequest.parse(request.query)),
    ),
  );

  app.post(APPLE_AUTHORIZE_PATH, async (request, http) => {
    const { sub, nonce, state, client_id, redirect_uri } = signInForm.parse(
      request.body,
    );
    const result = sub
      ? {
          code: randomUUID(),
          id_token: await mintIdentityToken(clock, {
            sub,
            nonce,
            audience: client_id,
          }),
        }
      : { error: "user_cancelled_authorize" };
    return sendPage(
      http,
      "Returning to the app",
      html`<form method="post" action="${redirect_uri}">
          ${hiddenFields({ ...result, state })}
        </form>
        <script>
          document.forms[0].submit();
        </script>`,
    );
  });
}
