import { createPublicKey } from "node:crypto";
import { z } from "zod";
import type { Api } from "./api";
import { NOT_FOUND, failure, ok } from "./replies";
import { CLIENT } from "./tokens";

const registration = z.object({ domain: z.string().regex(/^[a-z0-9.-]+$/) });
const P256_POINT_BYTES = 65;

function pointInHex(pem: string): string {
  return createPublicKey(pem)
    .export({ type: "spki", format: "der" })
    .subarray(-P256_POINT_BYTES)
    .toString("hex");
}

export function addAccountRoutes(api: Api): void {
  const { world, region } = api;
  const kind = "account";

  api.forAccount(
    { method: "GET", path: "/users/region", kind, anyRegion: true },
    ({ account }) =>
      ok({
        region: account.region,
        fleet_api_base_url: world.apiUrl(account.region),
      }),
  );
  if (!region) return;

  api.forPartner(
    { method: "POST", path: "/partner_accounts", kind },
    async (request) => {
      const domain = registration.safeParse(request.body).data?.domain;
      if (!domain) return failure(400, "invalid_field: domain");
      const pem = await world.options.fetchPublicKey?.(domain);
      if (pem === null)
        return failure(424, `Public key download failed for ${domain}`);
      const publicKey = pem === undefined ? null : pointInHex(pem);
      world.partners[region] = { domain, publicKey };
      return ok({ client_id: CLIENT.id, domain, public_key: publicKey });
    },
  );

  api.forPartner(
    { method: "GET", path: "/partner_accounts/public_key", kind },
    (request) => {
      const partner = world.partners[region];
      return partner && partner.domain === request.query.domain
        ? ok({ public_key: partner.publicKey })
        : NOT_FOUND;
    },
  );
}
