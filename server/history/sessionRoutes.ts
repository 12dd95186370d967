import {
  chargePlaceSchema,
  type ChargeSession,
  chargeSessionSchema,
  currentChargeSchema,
  sessionPriceSchema,
} from "@companion/core/chargeSession";
import { pageQuerySchema, pageSchema } from "@companion/core/page";
import { toIso } from "@companion/core/time";
import { z } from "zod";
import { readPage } from "../db/paging";
import type { Database } from "../db/tables";
import type { Link } from "../fleet/link";
import { notFound } from "../http/errors";
import type { Services } from "../services";
import { readChargePlaces } from "./chargePlaces";
import { readCurrentCharge } from "./currentCharge";
import type { SessionRow } from "./tables";
import { recordId, visiblePlace, visibleSessions } from "./visible";

const params = z.object({ id: z.string(), sessionId: recordId });

function toSession(
  link: Link,
  { startAt, endAt, ...row }: SessionRow & { costPerKWh: number | null },
): ChargeSession {
  return {
    ...row,
    ...visiblePlace(link, row),
    vehicleId: link.id,
    start: toIso(startAt),
    end: toIso(endAt),
    eligible: row.rejectReason === null,
  };
}

async function readSession(
  db: Database,
  link: Link,
  id: string,
): Promise<ChargeSession> {
  const row = await visibleSessions(db, link)
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw notFound("charging session");
  return toSession(link, row);
}

function storePrice(
  db: Database,
  linkId: string,
  sessionId: string,
  costPerKWh: number | null,
): Promise<unknown> {
  if (costPerKWh === null)
    return db
      .deleteFrom("sessionPrices")
      .where("sessionId", "=", sessionId)
      .where("linkId", "=", linkId)
      .execute();
  return db
    .insertInto("sessionPrices")
    .values({ sessionId, linkId, costPerKWh })
    .onConflict((conflict) =>
      conflict.columns(["sessionId", "linkId"]).doUpdateSet({ costPerKWh }),
    )
    .execute();
}

export function installSessionRoutes(services: Services): void {
  const { http, db, live } = services;

  http.get(
    "/vehicles/:id/sessions",
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageSchema(chargeSessionSchema) },
      },
    },
    ({ link, query }) =>
      readPage(visibleSessions(db, link).selectAll(), "startAt", query, (row) =>
        toSession(link, row),
      ),
  );

  http.get(
    "/vehicles/:id/sessions/current",
    { schema: { response: { 200: currentChargeSchema } } },
    async ({ link }) => ({ charge: await readCurrentCharge(services, link) }),
  );

  http.get(
    "/vehicles/:id/sessions/places",
    {
      schema: {
        response: { 200: z.object({ items: z.array(chargePlaceSchema) }) },
      },
    },
    async ({ link }) => ({ items: await readChargePlaces(db, link) }),
  );

  http.get(
    "/vehicles/:id/sessions/:sessionId",
    { schema: { params, response: { 200: chargeSessionSchema } } },
    ({ link, params }) => readSession(db, link, params.sessionId),
  );

  http.patch(
    "/vehicles/:id/sessions/:sessionId",
    {
      schema: {
        params,
        body: sessionPriceSchema,
        response: { 200: chargeSessionSchema },
      },
    },
    async ({ link, params, body }) => {
      const session = await readSession(db, link, params.sessionId);
      await storePrice(db, link.id, session.id, body.costPerKWh);
      for (const route of ["sessions", "analytics"])
        live.changed(link.userId, `/vehicles/${link.id}/${route}`);
      return { ...session, ...body };
    },
  );
}
