import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("commands")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("linkId", "text", (column) =>
      column.notNull().references("links.id").onDelete("cascade"),
    )
    .addColumn("userId", "text", (column) => column.notNull())
    .addColumn("vin", "text", (column) => column.notNull())
    .addColumn("idempotencyKey", "text")
    .addColumn("command", "text", (column) => column.notNull())
    .addColumn("params", "text", (column) => column.notNull())
    .addColumn("source", "text", (column) => column.notNull())
    .addColumn("sourceName", "text")
    .addColumn("status", "text", (column) => column.notNull())
    .addColumn("phase", "text")
    .addColumn("runner", "text")
    .addColumn("mayHaveActed", "integer", (column) => column.notNull())
    .addColumn("errorCode", "text")
    .addColumn("refusal", "text")
    .addColumn("carValue", "double precision")
    .addColumn("alreadySo", "integer", (column) => column.notNull())
    .addColumn("climateStarted", "integer", (column) => column.notNull())
    .addColumn("woke", "integer", (column) => column.notNull())
    .addColumn("at", "double precision", (column) => column.notNull())
    .addColumn("finishedAt", "double precision")
    .addUniqueConstraint("oneCommandPerKey", ["linkId", "idempotencyKey"])
    .execute();
  await schema
    .createIndex("commandsByCar")
    .on("commands")
    .columns(["vin", "at", "id"])
    .execute();
  await schema
    .createIndex("commandsByStatus")
    .on("commands")
    .columns(["status", "vin"])
    .execute();
}
