import type { MonthlyReport } from "@companion/core/analytics";
import type { Page, PageQuery } from "@companion/core/page";
import type { Database } from "../db/tables";
import type { Link } from "../fleet/link";
import { HealthReader } from "../health/estimate";
import { visibleSessions, visibleTrips } from "../history/visible";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { monthAt, monthSpan, monthStart } from "./calendar";
import { readPrices, toPriceSettings } from "./prices";
import { summarise } from "./summary";

async function lastRecordBefore(
  db: Database,
  link: Link,
  time: number,
): Promise<number | null> {
  const sessions = visibleSessions(db, link) as unknown as ReturnType<
    typeof visibleTrips
  >;
  const found = await Promise.all(
    [visibleTrips(db, link), sessions].map((records) =>
      records
        .select("startAt")
        .where("startAt", "<", time)
        .orderBy("startAt", "desc")
        .limit(1)
        .execute(),
    ),
  );
  const times = found.flat().map(({ startAt }) => startAt);
  return times.length > 0 ? Math.max(...times) : null;
}

/** The finished months that have a trip or a session, newest first. */
export async function readReportMonths(
  { db, clock }: Services,
  link: Link,
  { cursor, limit }: PageQuery,
): Promise<Page<{ month: string }>> {
  const zone = link.timeZone;
  const items: { month: string }[] = [];
  let before = Math.min(
    monthStart(monthAt(clock.now(), zone), zone),
    cursor ? parseInt(cursor) : Infinity,
  );
  for (;;) {
    const time = await lastRecordBefore(db, link, before);
    if (time === null) return { items, next: null };
    const month = monthAt(time, zone);
    if (items.length === limit) return { items, next: `${before}_${month}` };
    items.push({ month });
    before = monthStart(month, zone);
  }
}

export async function readReport(
  services: Services,
  link: Link,
  month: string,
): Promise<MonthlyReport> {
  const { db, clock } = services;
  const span = monthSpan(month, link.timeZone);
  if (span.to > clock.now())
    throw new ApiError(409, "month_unfinished", `${month} has not ended yet`);
  const prices = await readPrices(db, link.userId);
  const summary = await summarise(db, link, span, prices);
  if (summary.trips + summary.sessions === 0)
    throw new ApiError(404, "month_empty", `Nothing was recorded in ${month}`);
  const health = await HealthReader.of(services, link);
  return {
    ...summary,
    month,
    prices: toPriceSettings(link.userId, prices),
    health: await health.asOf(span.to - 1),
  };
}
