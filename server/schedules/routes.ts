import {
  chargeScheduleSchema,
  newScheduleSchema,
  scheduleChangeSchema,
} from "@companion/core/schedule";
import { z } from "zod";
import type { Link } from "../fleet/link";
import type { Services } from "../services";
import type { ScheduleBook } from "./book";

const SCHEDULES = "/vehicles/:id/schedules";
const SCHEDULE = `${SCHEDULES}/:scheduleId`;
const params = z.object({ id: z.string(), scheduleId: z.string() });
const response = { 200: chargeScheduleSchema };

export function installScheduleRoutes(
  { http }: Services,
  bookOf: (link: Link) => ScheduleBook,
): void {
  http.get(
    SCHEDULES,
    { schema: { response: { 200: z.array(chargeScheduleSchema) } } },
    ({ link }) => bookOf(link).list(),
  );

  http.post(
    SCHEDULES,
    { schema: { body: newScheduleSchema, response } },
    ({ link, body }) => bookOf(link).add(body),
  );

  http.get(SCHEDULE, { schema: { params, response } }, ({ link, params }) =>
    bookOf(link).read(params.scheduleId),
  );

  for (const method of ["put", "patch"] as const)
    http[method](
      SCHEDULE,
      { schema: { params, body: scheduleChangeSchema, response } },
      ({ link, params, body }) => bookOf(link).change(params.scheduleId, body),
    );

  http.delete(
    SCHEDULE,
    {
      schema: {
        params,
        querystring: z.object({ forget: z.stringbool().default(false) }),
      },
    },
    async ({ link, params, query }, reply) => {
      const remaining = await bookOf(link)[query.forget ? "forget" : "remove"](
        params.scheduleId,
      );
      return reply.status(remaining ? 202 : 204).send(remaining);
    },
  );
}
