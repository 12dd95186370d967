import type { ColumnDefinitionBuilder, Kysely } from "kysely";

type Column = ColumnDefinitionBuilder;
const required = (column: Column): Column => column.notNull();
const key = (column: Column): Column => column.primaryKey();
const ofUser = (column: Column): Column =>
  column.references("users.id").onDelete("cascade");

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("invites")
    .addColumn("codeHash", "text", key)
    .addColumn("withoutApple", "integer", required)
    .addColumn("firstAccountOnly", "integer", required)
    .addColumn("userId", "text", ofUser)
    .addColumn("expiresAt", "double precision", required)
    .execute();

  await schema
    .createTable("usedAppleTokens")
    .addColumn("tokenHash", "text", key)
    .addColumn("expiresAt", "double precision", required)
    .execute();

  await schema
    .createTable("keyFingerprints")
    .addColumn("purpose", "text", key)
    .addColumn("fingerprint", "text", required)
    .execute();

  await schema
    .createTable("linkAttempts")
    .addColumn("stateHash", "text", key)
    .addColumn("userId", "text", (column) => ofUser(column).notNull())
    .addColumn("timeZone", "text")
    .addColumn("expiresAt", "double precision", required)
    .execute();

  await schema
    .createTable("makerAccounts")
    .addColumn("userId", "text", (column) => ofUser(column).primaryKey())
    .addColumn("sealedTokens", "text")
    .addColumn("expiresAt", "double precision", required)
    .addColumn("scopes", "text", required)
    .addColumn("apiUrl", "text", required)
    .addColumn("timeZone", "text", required)
    .addColumn("listDueAt", "double precision", required)
    .addColumn("statusDueAt", "double precision", required)
    .execute();
  await schema
    .createIndex("makerAccountsByDueTime")
    .on("makerAccounts")
    .column("listDueAt")
    .execute();

  await schema
    .createTable("unlinkedCars")
    .addColumn("userId", "text", (column) => ofUser(column).notNull())
    .addColumn("vin", "text", required)
    .addPrimaryKeyConstraint("unlinkedCarsKey", ["userId", "vin"])
    .execute();
}
