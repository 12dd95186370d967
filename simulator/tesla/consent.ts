import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { hiddenFields, html, sendPage, type Html } from "../page";
import type { World } from "../world";
import { CLIENT } from "./tokens";

export const AUTHORIZE_PATH = "/oauth2/v3/authorize";

const authorizeRequest = z.object({
  response_type: z.literal("code"),
  client_id: z.literal(CLIENT.id),
  redirect_uri: z.url(),
  scope: z.string(),
  state: z.string(),
});
type AuthorizeRequest = z.infer<typeof authorizeRequest>;

const consentForm = authorizeRequest.extend({
  account: z.string().optional(),
  granted: z.union([z.string(), z.array(z.string())]).default([]),
  cancel: z.string().optional(),
});

export interface Choice {
  account?: string;
  /** The scopes left ticked; all that were asked for by default. */
  scopes?: string[];
  cancel?: boolean;
}

export interface Consent {
  /** Empty when cancelled. */
  code: string;
  state: string;
  redirectUrl: string;
}

const SCOPE_LABELS = new Map([
  ["user_data", "Profile information"],
  ["vehicle_device_data", "Vehicle information"],
  ["vehicle_location", "Vehicle location"],
  ["vehicle_cmds", "Vehicle commands"],
  ["vehicle_charging_cmds", "Charging management"],
]);

function decide(
  world: World,
  request: AuthorizeRequest,
  choice: Choice,
): Consent {
  const { state } = request;
  const scopes = request.scope
    .split(" ")
    .filter(
      (scope) =>
        !SCOPE_LABELS.has(scope) || (choice.scopes?.includes(scope) ?? true),
    );
  const code = choice.cancel
    ? ""
    : world.tokens.newCode(
        world.fleet.account(choice.account ?? "owner"),
        scopes,
        request.redirect_uri,
      );
  const redirect = new URL(request.redirect_uri);
  if (code) redirect.searchParams.set("code", code);
  else redirect.searchParams.set("error", "access_denied");
  redirect.searchParams.set("state", state);
  return { code, state, redirectUrl: redirect.href };
}

/** Does what a person does on the consent page at `authorizeUrl`. */
export function consent(
  world: World,
  authorizeUrl: string,
  choice: Choice = {},
): Consent {
  const query = Object.fromEntries(new URL(authorizeUrl).searchParams);
  return decide(world, authorizeRequest.parse(query), choice);
}

function consentPage(world: World, request: AuthorizeRequest): Html {
  const accounts = [...world.fleet.accounts.values()].map(
    ({ id, name, cars }, index) =>
      html`<label
        ><input
          type="radio"
          name="account"
          value="${id}"
          data-testid="tesla-account-${id}"
          ${index === 0 ? "checked" : ""}
        />
        ${name} · ${cars.size === 1 ? "1 car" : `${cars.size} cars`}</label
      >`,
  );
  const scopes = [...SCOPE_LABELS]
    .filter(([scope]) => request.scope.split(" ").includes(scope))
    .map(
      ([scope, label]) =>
        html`<label
          ><input
            type="checkbox"
            name="granted"
            value="${scope}"
            data-testid="tesla-scope-${scope}"
            checked
          />
          ${label}</label
        >`,
    );
  return html`<p>
      This page stands in for Tesla's. Its accounts and cars are not real.
    </p>
    <form method="post" action="authorize">
      ${hiddenFields(request)}
      <fieldset>
        <legend>Account</legend>
        ${accounts}
      </fieldset>
      <fieldset>
        <legend>Allow access to</legend>
        ${scopes}
      </fieldset>
      <div class="stack">
        <button class="main" data-testid="tesla-allow">Allow</button>
        <button name="cancel" value="yes" data-testid="tesla-cancel">
          Cancel
        </button>
      </div>
    </form>`;
}

export function addConsentPages(app: FastifyInstance, world: World): void {
  app.get(AUTHORIZE_PATH, (request, http) =>
    sendPage(
      http,
      "Link a Tesla account",
      consentPage(world, authorizeRequest.parse(request.query)),
    ),
  );
  app.post(AUTHORIZE_PATH, (request, http) => {
    const form = consentForm.parse(request.body);
    const choice = {
      account: form.account,
      scopes: [form.granted].flat(),
      cancel: form.cancel !== undefined,
    };
    return http.redirect(decide(world, form, choice).redirectUrl, 303);
  });

  app.route({
    method: ["GET", "POST"],
    url: "/_ak/:domain",
    handler: (request, http) => {
      const car = world.fleet.car(
        z.object({ vin: z.string() }).parse(request.query).vin,
      );
      if (request.method === "POST") car.set({ keyPaired: true });
      const { name, keyPaired } = car.state;
      const content = keyPaired
        ? html`<p data-testid="tesla-paired">
            ${name} has the key. Go back to the app.
          </p>`
        : html`<p>The key lets the app send commands to ${name}.</p>
            <form method="post" class="stack">
              <button class="main" data-testid="tesla-pair">Add key</button>
            </form>`;
      return sendPage(http, "Add key to car", content);
    },
  });
}
