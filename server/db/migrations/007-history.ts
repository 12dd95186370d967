import type { ColumnDefinitionBuilder, Kysely } from "kysely";

type Column = ColumnDefinitionBuilder;

const REAL = "double precision";
const key = (column: Column): Column => column.primaryKey();
const required = (column: Column): Column => column.notNull();
const partOf =
  (parent: string) =>
  (column: Column): Column =>
    column.notNull().references(parent).onDelete("cascade");

const indexes: Record<string, [table: string, ...columns: string[]]> = {
  tripsByCar: ["trips", "vin", "startAt", "id"],
  tripPathsByCar: ["tripPaths", "vin", "startAt"],
  chargeSessionsByCar: ["chargeSessions", "vin", "startAt", "id"],
  chargeSamplesByCar: ["chargeSamples", "vin", "at"],
  sessionPricesByLink: ["sessionPrices", "linkId"],
  parkingSpotsByCar: ["parkingSpots", "vin", "at", "id"],
  parkingSpotsByLink: ["parkingSpots", "addedBy"],
  parkingNotesByLink: ["parkingNotes", "linkId"],
};

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("trips")
    .addColumn("id", "text", key)
    .addColumn("vin", "text", partOf("cars.vin"))
    .addColumn("startAt", REAL, required)
    .addColumn("endAt", REAL, required)
    .addColumn("distanceKm", REAL, required)
    .addColumn("energyKWh", REAL)
    .addColumn("seen", "text", required)
    .execute();

  await schema
    .createTable("tripPaths")
    .addColumn("id", "text", key)
    .addColumn("vin", "text", partOf("cars.vin"))
    .addColumn("startAt", REAL, required)
    .addColumn("points", "text", required)
    .execute();

  await schema
    .createTable("chargeSessions")
    .addColumn("id", "text", key)
    .addColumn("vin", "text", partOf("cars.vin"))
    .addColumn("startAt", REAL, required)
    .addColumn("endAt", REAL, required)
    .addColumn("startPct", "integer")
    .addColumn("endPct", "integer")
    .addColumn("energyAddedKWh", REAL)
    .addColumn("type", "text")
    .addColumn("avgOutsideC", REAL)
    .addColumn("maxGapMinutes", REAL, required)
    .addColumn("lat", REAL)
    .addColumn("lon", REAL)
    .addColumn("rejectReason", "text")
    .execute();

  await schema
    .createTable("chargeSamples")
    .addColumn("vin", "text", partOf("cars.vin"))
    .addColumn("at", REAL, required)
    .addColumn("powerKW", REAL)
    .addColumn("batteryPct", REAL)
    .execute();

  await schema
    .createTable("sessionPrices")
    .addColumn("sessionId", "text", partOf("chargeSessions.id"))
    .addColumn("linkId", "text", partOf("links.id"))
    .addColumn("costPerKWh", REAL, required)
    .addPrimaryKeyConstraint("onePricePerUser", ["sessionId", "linkId"])
    .execute();

  await schema
    .createTable("parkingSpots")
    .addColumn("id", "text", key)
    .addColumn("vin", "text", partOf("cars.vin"))
    .addColumn("at", REAL, required)
    .addColumn("lat", REAL)
    .addColumn("lon", REAL)
    .addColumn("addedBy", "text", (column) =>
      column.references("links.id").onDelete("cascade"),
    )
    .execute();

  await schema
    .createTable("parkingNotes")
    .addColumn("spotId", "text", partOf("parkingSpots.id"))
    .addColumn("linkId", "text", partOf("links.id"))
    .addColumn("note", "text", required)
    .addColumn("floor", "text", required)
    .addColumn("photos", "text", required)
    .addColumn("hidden", "integer", required)
    .addPrimaryKeyConstraint("oneNotePerUser", ["spotId", "linkId"])
    .execute();

  for (const [name, [table, ...columns]] of Object.entries(indexes))
    await schema.createIndex(name).on(table).columns(columns).execute();
}
