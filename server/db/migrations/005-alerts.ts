import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("alertRules")
    .addColumn("linkId", "text", (column) =>
      column.notNull().references("links.id").onDelete("cascade"),
    )
    .addColumn("type", "text", (column) => column.notNull())
    .addColumn("enabled", "integer", (column) => column.notNull())
    .addColumn("threshold", "double precision")
    .addPrimaryKeyConstraint("oneRulePerLinkAndType", ["linkId", "type"])
    .execute();

  await schema
    .createTable("alertSequences")
    .addColumn("userId", "text", (column) =>
      column.primaryKey().references("users.id").onDelete("cascade"),
    )
    .addColumn("sequence", "double precision", (column) => column.notNull())
    .execute();

  await schema
    .createTable("alertEvents")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("linkId", "text", (column) =>
      column.notNull().references("links.id").onDelete("cascade"),
    )
    .addColumn("userId", "text", (column) => column.notNull())
    .addColumn("sequence", "double precision", (column) => column.notNull())
    .addColumn("at", "double precision", (column) => column.notNull())
    .addColumn("type", "text", (column) => column.notNull())
    .addColumn("values", "text", (column) => column.notNull())
    .addColumn("lat", "double precision")
    .addColumn("lon", "double precision")
    .addColumn("read", "integer", (column) => column.notNull())
    .addColumn("suppressed", "integer", (column) => column.notNull())
    .execute();

  const indexes = {
    alertEventsByLink: ["linkId"],
    alertEventsByUser: ["userId", "at", "id"],
    alertEventsByType: ["userId", "type", "at", "id"],
    alertEventsUnread: ["userId", "read", "sequence"],
  };
  for (const [name, columns] of Object.entries(indexes))
    await schema.createIndex(name).on("alertEvents").columns(columns).execute();
}
