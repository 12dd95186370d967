import { emptySnapshot } from "@companion/core/snapshot";
import { HOUR } from "@companion/core/time";
import { roundTo } from "@companion/core/units";
import type { Usage } from "@companion/core/usage";
import type { Database } from "../db/tables";
import { getsNewData, visibleSnapshot, visibleSpan } from "../fleet/access";
import type { Link } from "../fleet/link";
import type { Services } from "../services";
import { billingMonth } from "./month";
import { commandsUsd, type Counts, readsUsd } from "./prices";
import { asleepSince } from "./sleeps";

type Span = { from: number; to: number };
type Wakes = Usage["wakes"];

/** Another driver's automations are theirs, so they are not named. */
async function wakesByCommand(
  db: Database,
  link: Link,
  { from, to }: Span,
): Promise<Wakes> {
  const rows = await db
    .selectFrom("commands")
    .select(["userId", "source", "sourceName"])
    .where("vin", "=", link.vin)
    .where("woke", "=", 1)
    .where("at", ">=", from)
    .where("at", "<=", to)
    .execute();
  const groups = new Map<string, Wakes[number]>();
  for (const { userId, source, sourceName } of rows) {
    const own = source === "user" ? "you" : "automation";
    const cause = userId === link.userId ? own : "otherDriver";
    const name = cause === "automation" ? sourceName : null;
    const key = `${cause} ${name}`;
    groups.set(key, { cause, name, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()].sort((a, b) => b.count - a.count);
}

function usd(counts: Counts): number {
  return roundTo(readsUsd(counts) + commandsUsd(counts), 4);
}

export async function readUsage(
  { budget, clock, config, db, fleet }: Services,
  link: Link,
): Promise<Usage> {
  const now = clock.now();
  const month = billingMonth(now);
  const visible = visibleSpan(link);
  const from = Math.max(month.from, visible.from);
  const to = Math.max(from, Math.min(now, visible.to));

  const ended = await db
    .selectFrom("sleeps")
    .select(["startedAt", "endedAt"])
    .where("vin", "=", link.vin)
    .where("endedAt", ">=", from)
    .where("endedAt", "<=", to)
    .execute();
  const car = await fleet.read(link.vin);
  const since = asleepSince(
    visibleSnapshot(link, car?.snapshot ?? emptySnapshot),
  );
  const asleepMs = [...ended, { startedAt: since ?? to, endedAt: to }]
    .map(({ startedAt, endedAt }) =>
      Math.max(0, endedAt - Math.max(startedAt, from)),
    )
    .reduce((sum, ms) => sum + ms);

  const wakes = await wakesByCommand(db, link, { from, to });
  const others = wakes.reduce((left, { count }) => left - count, ended.length);
  if (others > 0) wakes.push({ cause: "elsewhere", name: null, count: others });

  // Another server counts for a car that this one does not hold.
  if (!fleet.car(link.vin)) await budget.sync();
  const counts = getsNewData(link) ? budget.countsOf(link.vin) : null;
  return {
    month: month.name,
    spentUsd: counts && usd(counts),
    reads: counts?.reads ?? null,
    signals: counts?.signals ?? null,
    serverSpentUsd: usd(budget.serverCounts()),
    budgetUsd: config.MONTHLY_BUDGET_USD,
    hoursFollowed: roundTo((to - from) / HOUR, 2),
    hoursAsleep: roundTo(asleepMs / HOUR, 2),
    wakes,
  };
}
