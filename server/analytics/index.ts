import {
  analyticsQuerySchema,
  analyticsSchema,
  monthlyReportSchema,
  reportMonthsQuerySchema,
  reportQuerySchema,
} from "@companion/core/analytics";
import { pageSchema } from "@companion/core/page";
import type { Services } from "../services";
import { periodSpan } from "./calendar";
import { installPriceRoutes, readPrices } from "./prices";
import { readReport, readReportMonths } from "./reports";
import { summarise } from "./summary";

export function installAnalytics(services: Services): void {
  const { http, db, clock } = services;
  installPriceRoutes(services);

  http.get(
    "/vehicles/:id/analytics",
    {
      schema: {
        querystring: analyticsQuerySchema,
        response: { 200: analyticsSchema },
      },
    },
    async ({ link, query }) =>
      summarise(
        db,
        link,
        periodSpan(query.period, clock.now(), link.timeZone),
        await readPrices(db, link.userId),
      ),
  );

  http.get(
    "/vehicles/:id/analytics/months",
    {
      schema: {
        querystring: reportMonthsQuerySchema,
        response: { 200: pageSchema(reportQuerySchema) },
      },
    },
    ({ link, query }) => readReportMonths(services, link, query),
  );

  http.get(
    "/vehicles/:id/analytics/report",
    {
      schema: {
        querystring: reportQuerySchema,
        response: { 200: monthlyReportSchema },
      },
    },
    ({ link, query }) => readReport(services, link, query.month),
  );
}
