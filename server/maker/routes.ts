import {
  APP_SCHEME,
  linkCompleteSchema,
  linkStartSchema,
} from "@companion/core/account";
import { vehicleLinkSchema } from "@companion/core/vehicle";
import { z } from "zod";
import type { Services } from "../services";
import type { TeslaAuth } from "../tesla/auth";
import { isTeslaError } from "../tesla/errors";
import { beginAttempt, takeAttempt } from "./linkAttempts";
import { rethrowAsRefusal } from "./refusal";

const callbackSchema = linkCompleteSchema
  .extend({ error: z.string().max(200) })
  .partial();

async function discoverRegion(
  { tesla, grants }: Services,
  userId: string,
): Promise<void> {
  try {
    const apiUrl = await tesla.reads.regionUrl(userId);
    if (apiUrl) await grants.relocate(userId, apiUrl);
  } catch (error) {
    // The code's own region stands, and a 421 corrects it later.
    if (!isTeslaError(error)) throw error;
  }
}

export function addMakerRoutes(services: Services, auth: TeslaAuth): void {
  const { http, config, grants } = services;

  http.post(
    "/maker/link",
    {
      schema: {
        body: linkStartSchema,
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async ({ userId, body }) => ({
      url: auth.authorizeUrl(await beginAttempt(services, userId, body)),
    }),
  );

  // Anyone can open this address, so it stores nothing: the signed-in app finishes the link.
  http.get(
    "/maker/callback",
    { config: { open: true }, schema: { querystring: callbackSchema } },
    ({ query }, reply) => {
      const answer = new URLSearchParams(
        query.code ? query : { error: "access_denied", ...query },
      );
      const target = query.state?.startsWith("web.")
        ? `${services.publicUrl()}/app/?linked=1&${answer}`
        : `${APP_SCHEME}://linked?${answer}`;
      return reply.header("cache-control", "no-store").redirect(target);
    },
  );

  http.post(
    "/maker/link/complete",
    {
      schema: {
        body: linkCompleteSchema,
        response: { 200: z.array(vehicleLinkSchema) },
      },
    },
    async ({ userId, body }) => {
      const { timeZone } = await takeAttempt(services, userId, body.state);
      await grants.store(
        userId,
        await auth.exchangeCode(body.code).catch(rethrowAsRefusal),
        timeZone,
      );
      if (!config.TESLA_API_URL) await discoverRegion(services, userId);
      await services.vehicles.syncAfterLinking(userId).catch(rethrowAsRefusal);
      return services.vehicles.list(userId);
    },
  );
}
