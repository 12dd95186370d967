import {
  type PriceSettings,
  priceSettingsSchema,
  type Prices,
  pricesSchema,
} from "@companion/core/prices";
import type { Database } from "../db/tables";
import type { Services } from "../services";

export function readPrices(
  db: Database,
  userId: string,
): Promise<Prices | undefined> {
  return db
    .selectFrom("prices")
    .selectAll()
    .where("userId", "=", userId)
    .executeTakeFirst();
}

export function toPriceSettings(
  userId: string,
  prices: Prices | undefined,
): PriceSettings {
  return {
    userId,
    electricityPerKWh: null,
    petrolPerLitre: null,
    petrolL100km: null,
    currency: null,
    ...prices,
  };
}

export function installPriceRoutes({ http, db, links, live }: Services): void {
  const response = { 200: priceSettingsSchema };

  async function announce(userId: string): Promise<void> {
    live.changed(userId, "/prices");
    for (const { id } of await links.ofUser(userId))
      live.changed(userId, `/vehicles/${id}/analytics`);
  }

  http.get("/prices", { schema: { response } }, async ({ userId }) =>
    toPriceSettings(userId, await readPrices(db, userId)),
  );

  http.put(
    "/prices",
    { schema: { body: pricesSchema, response } },
    async ({ userId, body }) => {
      await db
        .insertInto("prices")
        .values({ ...body, userId })
        .onConflict((conflict) => conflict.column("userId").doUpdateSet(body))
        .execute();
      await announce(userId);
      return toPriceSettings(userId, body);
    },
  );

  http.delete("/prices", async ({ userId }, reply) => {
    await db.deleteFrom("prices").where("userId", "=", userId).execute();
    await announce(userId);
    return reply.status(204).send();
  });
}
