import { type Kysely, sql } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  let prices = schema
    .createTable("prices")
    .addColumn("userId", "text", (column) =>
      column.primaryKey().references("users.id").onDelete("cascade"),
    )
    .addColumn("currency", "text", (column) => column.notNull());
  for (const name of ["electricityPerKWh", "petrolPerLitre", "petrolL100km"])
    prices = prices.addColumn(name, "double precision", (column) =>
      column.notNull(),
    );
  await prices.execute();

  // Eligible sessions can be a few among thousands.
  await schema
    .createIndex("eligibleSessionsByCar")
    .on("chargeSessions")
    .columns(["vin", "startAt"])
    .where(sql.ref("rejectReason"), "is", null)
    .execute();
}
