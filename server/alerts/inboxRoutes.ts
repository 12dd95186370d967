import {
  type AlertEvent,
  alertEventSchema,
  alertNewsSchema,
  inboxQuerySchema,
  unreadSchema,
} from "@companion/core/alert";
import { pageSchema } from "@companion/core/page";
import { z } from "zod";
import { notFound } from "../http/errors";
import type { Services } from "../services";
import { Inbox } from "./inbox";
import { loadRules } from "./rules";
import { expectedFinish } from "./ruleView";

const params = z.object({ alertId: z.string().regex(/^[\w-]{1,64}$/) });

async function found(inbox: Inbox, id: string): Promise<AlertEvent> {
  const event = await inbox.find(id);
  if (!event) throw notFound("alert");
  return event;
}

export function installInboxRoutes(services: Services): void {
  const { http, db, links, fleet, live } = services;
  const inboxOf = async (userId: string): Promise<Inbox> =>
    new Inbox(db, userId, await links.ofUser(userId));

  http.get(
    "/alerts",
    {
      schema: {
        querystring: inboxQuerySchema,
        response: { 200: pageSchema(alertEventSchema) },
      },
    },
    async ({ userId, query }) => (await inboxOf(userId)).page(query),
  );

  http.get(
    "/alerts/unread",
    { schema: { response: { 200: unreadSchema } } },
    async ({ userId }) => (await inboxOf(userId)).unread(),
  );

  http.get(
    "/alerts/news",
    {
      schema: {
        querystring: z.object({ after: z.coerce.number().min(0).default(0) }),
        response: { 200: alertNewsSchema },
      },
    },
    async ({ userId, query }) => {
      const own = await links.ofUser(userId);
      const rulesOf = await loadRules(db, own);
      // Charges come first: one that ends meanwhile is then never gone without its alert.
      const charges = await Promise.all(
        own.map(async (link) =>
          expectedFinish(link, rulesOf(link), await fleet.read(link.vin)),
        ),
      );
      return {
        charges: charges.filter((charge) => charge !== undefined),
        alerts: await new Inbox(db, userId, own).unreadAfter(query.after),
      };
    },
  );

  http.get(
    "/alerts/:alertId",
    { schema: { params, response: { 200: alertEventSchema } } },
    async ({ userId, params }) => found(await inboxOf(userId), params.alertId),
  );

  http.post(
    "/alerts/:alertId/read",
    { schema: { params, response: { 200: unreadSchema } } },
    async ({ userId, params }) => {
      const inbox = await inboxOf(userId);
      const { sequence } = await found(inbox, params.alertId);
      await inbox.markRead(sequence, sequence);
      live.changed(userId, "/alerts");
      return inbox.unread();
    },
  );

  http.post(
    "/alerts/read",
    {
      schema: {
        body: z.object({ through: z.number() }),
        response: { 200: unreadSchema },
      },
    },
    async ({ userId, body }) => {
      const inbox = await inboxOf(userId);
      await inbox.markRead(0, body.through);
      live.changed(userId, "/alerts");
      return inbox.unread();
    },
  );
}
