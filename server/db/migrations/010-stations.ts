import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("stations")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("site", "text", (column) => column.notNull())
    .execute();
  await schema
    .createTable("stationPlugs")
    .addColumn("stationId", "text", (column) =>
      column.notNull().references("stations.id").onDelete("cascade"),
    )
    .addColumn("band", "integer", (column) => column.notNull())
    .addColumn("lat", "double precision", (column) => column.notNull())
    .addColumn("lon", "double precision", (column) => column.notNull())
    .addColumn("type", "text", (column) => column.notNull())
    .addColumn("kw", "double precision", (column) => column.notNull())
    .execute();
  await schema
    .createIndex("stationPlugs_stationId")
    .on("stationPlugs")
    .column("stationId")
    .execute();
  await schema
    .createIndex("stationPlugs_place")
    .on("stationPlugs")
    .columns(["band", "lon", "lat", "type", "kw", "stationId"])
    .execute();
}
