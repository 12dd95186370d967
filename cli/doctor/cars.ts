import type { Database } from "../../server/db/tables";
import { parseCar } from "../../server/fleet/car";
import type { Finding } from "./finding";

/** From what the server last heard. Asking Tesla here could spend a refresh token under the running server. */
export async function checkCars(
  db: Database,
  pairingUrl: string,
): Promise<Finding[]> {
  const cars = await db.selectFrom("cars").selectAll().orderBy("vin").execute();
  const working = await db
    .selectFrom("links")
    .select("vin")
    .where("cutOff", "is", null)
    .execute();
  const linked = new Set(working.map(({ vin }) => vin));
  if (cars.length === 0) return [{ link: "Cars", detail: "none linked yet" }];
  return cars
    .map(parseCar)
    .map(({ vin, equipment: { signingRequired, keyPaired } }) => {
      const link = `Car …${vin.slice(-6)}`;
      if (!linked.has(vin))
        return {
          link,
          detail: "no Tesla account reaches it",
          fix: "Its owner links the Tesla account again in the app.",
        };
      if (keyPaired) return { link, detail: "has the key" };
      if (signingRequired === false) return { link, detail: "needs no key" };
      if (keyPaired === null)
        return {
          link,
          detail: "Tesla has not said whether it has the key",
          fix: "Pull down the app's list of cars, and run doctor again.",
        };
      return {
        link,
        detail: "lacks the key",
        fix: `Its owner opens ${pairingUrl}?vin=${vin} on the phone that has the Tesla app, then pulls down this app's list of cars.`,
      };
    });
}
