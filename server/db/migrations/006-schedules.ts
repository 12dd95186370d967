import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  let table = schema
    .createTable("schedules")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("linkId", "text", (column) =>
      column.notNull().references("links.id").onDelete("cascade"),
    )
    .addColumn("errorCode", "text")
    .addColumn("lastOutcome", "text")
    .addColumn("lastDueAt", "double precision");
  for (const name of ["vin", "days", "startTime", "readyBy", "carStatus"])
    table = table.addColumn(name, "text", (column) => column.notNull());
  for (const name of [
    "carId",
    "targetPct",
    "precondition",
    "enabled",
    "mayHoldCharge",
    "mayHoldPrecondition",
    "revision",
  ])
    table = table.addColumn(name, "integer", (column) => column.notNull());
  for (const name of ["lat", "lon", "askedAt"])
    table = table.addColumn(name, "double precision", (column) =>
      column.notNull(),
    );
  await table.execute();
  await schema
    .createIndex("schedulesByLink")
    .on("schedules")
    .column("linkId")
    .execute();
  await schema
    .createIndex("schedulesByCar")
    .on("schedules")
    .column("vin")
    .execute();
}
