import { type RawBuilder, sql } from "kysely";
import type { Database } from "../db/tables";
import { addCounts, type Counts, type Item, items, noCounts } from "./prices";
import "./tables";

/** One month's counts for the server, and for every linked car. */
export interface Ledger {
  server: Counts;
  cars: Map<string, Counts>;
}

const ROWS_PER_STATEMENT = 500;

function summed(table: string): Record<Item, RawBuilder<number>> {
  return Object.fromEntries(
    items.map((item) => [
      item,
      sql`${sql.ref(`${table}.${item}`)} + ${sql.ref(`excluded.${item}`)}`,
    ]),
  ) as Record<Item, RawBuilder<number>>;
}

/** Adds to the stored counts, so that several servers can keep one ledger. */
export function addToLedger(
  db: Database,
  month: string,
  byCar: Map<string, Counts>,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const total = [...byCar.values()].reduce(addCounts, noCounts());
    await transaction
      .insertInto("serverSpend")
      .values({ month, ...total })
      .onConflict((row) =>
        row.column("month").doUpdateSet(summed("serverSpend")),
      )
      .execute();
    const vins = [...byCar.keys()];
    while (vins.length > 0) {
      const linked = await transaction
        .selectFrom("cars")
        .select("vin")
        .where("vin", "in", vins.splice(0, ROWS_PER_STATEMENT))
        .execute();
      if (linked.length === 0) continue;
      await transaction
        .insertInto("carSpend")
        .values(linked.map(({ vin }) => ({ month, vin, ...byCar.get(vin)! })))
        .onConflict((row) =>
          row.columns(["vin", "month"]).doUpdateSet(summed("carSpend")),
        )
        .execute();
    }
  });
}

export async function readLedger(db: Database, month: string): Promise<Ledger> {
  const rows = await db
    .selectFrom("cars")
    .leftJoin("carSpend", (join) =>
      join.onRef("carSpend.vin", "=", "cars.vin").on("month", "=", month),
    )
    .select(["cars.vin", ...items])
    .execute();
  const server = await db
    .selectFrom("serverSpend")
    .select(items)
    .where("month", "=", month)
    .executeTakeFirst();
  return {
    server: server ?? noCounts(),
    cars: new Map(
      rows.map((row) => [row.vin, addCounts(noCounts(), row as Counts)]),
    ),
  };
}
