import {
  commandLogSchema,
  commandRequestSchema,
} from "@companion/core/command";
import { pageQuerySchema, pageSchema } from "@companion/core/page";
import { z } from "zod";
import { readPage } from "../db/paging";
import { visibleSpan } from "../fleet/access";
import type { Link } from "../fleet/link";
import { notFound } from "../http/errors";
import type { Services } from "../services";
import type { CommandDesk } from "./desk";
import type { SelectQueryBuilder } from "kysely";
import type { Tables } from "../db/tables";
import type { CommandRow } from "./tables";
import { commandLogOf } from "./view";

const headers = z.looseObject({
  "idempotency-key": z.string().min(1).max(200).optional(),
});
const response = { 200: commandLogSchema };

export function installCommandRoutes(
  { http, db }: Services,
  desk: CommandDesk,
): void {
  function visibleTo(
    link: Link,
  ): SelectQueryBuilder<Tables, "commands", CommandRow> {
    const { from, to } = visibleSpan(link);
    return db
      .selectFrom("commands")
      .selectAll()
      .where("vin", "=", link.vin)
      .where("at", ">=", from)
      .where("at", "<=", to);
  }

  http.post(
    "/vehicles/:id/commands",
    { schema: { headers, body: commandRequestSchema, response } },
    (request) =>
      desk.submit(request.link, {
        ...request.body,
        source: "user",
        idempotencyKey: request.headers["idempotency-key"],
      }),
  );

  http.post(
    "/vehicles/:id/wake",
    { schema: { headers, response } },
    (request) =>
      desk.submit(request.link, {
        command: "wake_up",
        source: "user",
        idempotencyKey: request.headers["idempotency-key"],
      }),
  );

  http.get(
    "/vehicles/:id/commands",
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: pageSchema(commandLogSchema) },
      },
    },
    ({ link, query }) =>
      readPage(visibleTo(link), "at", query, (row) => commandLogOf(row, link)),
  );

  http.get(
    "/vehicles/:id/commands/:commandId",
    {
      schema: {
        params: z.object({ id: z.string(), commandId: z.string() }),
        response,
      },
    },
    async ({ link, params }) => {
      const row = await visibleTo(link)
        .where("id", "=", params.commandId)
        .executeTakeFirst();
      if (!row) throw notFound("command");
      return commandLogOf(row, link);
    },
  );
}
