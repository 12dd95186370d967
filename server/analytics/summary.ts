import type { Analytics } from "@companion/core/analytics";
import type { Prices } from "@companion/core/prices";
import { toIso } from "@companion/core/time";
import type { Database } from "../db/tables";
import type { Link } from "../fleet/link";
import { visibleSessions, visibleTrips } from "../history/visible";
import type { Span } from "./calendar";
import { totalsOf } from "./totals";

/** A trip or a session belongs wholly to the day on which it began. */
export async function summarise(
  db: Database,
  link: Link,
  span: Span,
  prices: Prices | undefined,
): Promise<Analytics> {
  const [trips, sessions] = await Promise.all([
    visibleTrips(db, link, span.from)
      .select(["startAt", "distanceKm", "energyKWh"])
      .where("startAt", "<", span.to)
      .execute(),
    visibleSessions(db, link, span.from)
      .select(["startAt", "energyAddedKWh", "costPerKWh"])
      .where("startAt", "<", span.to)
      .execute(),
  ]);
  return {
    ...totalsOf(trips, sessions, prices),
    from: toIso(span.from),
    to: toIso(span.to),
    currency: prices?.currency ?? null,
    step: span.step,
    series: span.steps.map(({ date, from, to }) => {
      const inside = ({ startAt }: { startAt: number }): boolean =>
        startAt >= from && startAt < to;
      return {
        date,
        ...totalsOf(trips.filter(inside), sessions.filter(inside), prices),
      };
    }),
  };
}
