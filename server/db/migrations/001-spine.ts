import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("users")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("appleSub", "text", (column) => column.unique())
    .addColumn("email", "text")
    .addColumn("language", "text", (column) => column.notNull())
    .addColumn("arabicDigits", "integer", (column) => column.notNull())
    .addColumn("theme", "text", (column) => column.notNull())
    .addColumn("units", "text", (column) => column.notNull())
    .addColumn("createdAt", "double precision", (column) => column.notNull())
    .execute();

  await schema
    .createTable("signIns")
    .addColumn("tokenHash", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("createdAt", "double precision", (column) => column.notNull())
    .execute();
  await schema
    .createIndex("signInsByUser")
    .on("signIns")
    .column("userId")
    .execute();

  await schema
    .createTable("cars")
    .addColumn("vin", "text", (column) => column.primaryKey())
    .addColumn("snapshot", "text", (column) => column.notNull())
    .addColumn("equipment", "text", (column) => column.notNull())
    .addColumn("memory", "text", (column) => column.notNull())
    .addColumn("stampedAt", "double precision")
    .addColumn("dueAt", "double precision")
    .addColumn("version", "integer", (column) => column.notNull())
    .execute();

  await schema
    .createTable("links")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("vin", "text", (column) =>
      column.notNull().references("cars.vin").onDelete("cascade"),
    )
    .addColumn("makerVehicleId", "text", (column) => column.notNull())
    .addColumn("displayName", "text", (column) => column.notNull())
    .addColumn("accessType", "text", (column) => column.notNull())
    .addColumn("scopes", "text", (column) => column.notNull())
    .addColumn("hidePrivate", "integer", (column) => column.notNull())
    .addColumn("nominalCapacityKWh", "double precision")
    .addColumn("timeZone", "text", (column) => column.notNull())
    .addColumn("linkedAt", "double precision", (column) => column.notNull())
    .addColumn("cutOff", "text")
    .addColumn("cutOffAt", "double precision")
    .addColumn("lastSnapshot", "text")
    .addUniqueConstraint("oneLinkPerUserAndCar", ["userId", "vin"])
    .execute();
  await schema.createIndex("linksByCar").on("links").column("vin").execute();
}
