import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("automations")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("linkId", "text", (column) =>
      column.notNull().references("links.id").onDelete("cascade"),
    )
    .addColumn("name", "text", (column) => column.notNull())
    .addColumn("enabled", "integer", (column) => column.notNull())
    .addColumn("conditions", "text", (column) => column.notNull())
    .addColumn("actions", "text", (column) => column.notNull())
    .addColumn("revision", "integer", (column) => column.notNull())
    .addColumn("createdAt", "double precision", (column) => column.notNull())
    .addColumn("lastRun", "text")
    .addColumn("claim", "text")
    .addColumn("progressAt", "double precision")
    .execute();

  for (const column of ["linkId", "claim"])
    await schema
      .createIndex(`automations_${column}`)
      .on("automations")
      .column(column)
      .execute();
}
