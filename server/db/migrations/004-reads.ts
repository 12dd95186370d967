import type { CreateTableBuilder, Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  // A large fleet's signals outgrow an integer column within a month.
  const spendTable = (name: string): CreateTableBuilder<string, "month"> =>
    schema
      .createTable(name)
      .addColumn("month", "text", (column) => column.notNull())
      .addColumn("reads", "integer", (column) => column.notNull())
      .addColumn("signals", "double precision", (column) => column.notNull())
      .addColumn("commands", "integer", (column) => column.notNull())
      .addColumn("wakes", "integer", (column) => column.notNull());

  await spendTable("serverSpend")
    .addPrimaryKeyConstraint("oneBillPerMonth", ["month"])
    .execute();
  await spendTable("carSpend")
    .addColumn("vin", "text", (column) =>
      column.notNull().references("cars.vin").onDelete("cascade"),
    )
    .addPrimaryKeyConstraint("oneBillPerCarAndMonth", ["vin", "month"])
    .execute();

  await schema
    .createTable("sleeps")
    .addColumn("vin", "text", (column) =>
      column.notNull().references("cars.vin").onDelete("cascade"),
    )
    .addColumn("startedAt", "double precision", (column) => column.notNull())
    .addColumn("endedAt", "double precision", (column) => column.notNull())
    .execute();
  await schema
    .createIndex("sleepsByCar")
    .on("sleeps")
    .columns(["vin", "endedAt"])
    .execute();
}
