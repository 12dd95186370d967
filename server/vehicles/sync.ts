import { HOUR } from "@companion/core/time";
import type { Services } from "../services";
import { isTeslaError } from "../tesla/errors";
import type { ListedCar } from "../tesla/listedCar";
import { reconcileLinks } from "./reconcile";

declare module "../cluster/cluster" {
  interface Topics {
    /** What someone's vehicle list said of a car, as asked for at `at`. */
    listed: Pick<ListedCar, "vin" | "presence" | "inService"> & { at: number };
  }
}

const STATUS_EVERY_MS = 6 * HOUR;

async function fetchList(
  services: Services,
  userId: string,
  byPerson: boolean,
): Promise<ListedCar[]> {
  const { tesla, grants } = services;
  try {
    return await tesla.reads.list(userId, { byPerson });
  } catch (error) {
    if (isTeslaError(error, "missing_scope")) {
      // The grant has shrunk, which only a newer token shows.
      const access = await grants.access(userId);
      if (access.scopes.includes("vehicle_device_data"))
        await grants.renew(userId, access);
    }
    // Also mends links that a crash left behind their grant.
    await reconcileLinks(services, userId);
    throw error;
  }
}

/** Key, signing and streaming. The list is of use without them, so a failure only leaves them due. */
async function learnStatus(
  { tesla, fleet, db, clock }: Services,
  userId: string,
  vins: string[],
  byPerson: boolean,
): Promise<void> {
  try {
    const status = await tesla.reads.fleetStatus(userId, vins, { byPerson });
    for (const vin of vins) await fleet.learn(vin, status.get(vin) ?? {});
    await db
      .updateTable("makerAccounts")
      .set({ statusDueAt: clock.now() + STATUS_EVERY_MS })
      .where("userId", "=", userId)
      .execute();
  } catch (error) {
    if (!isTeslaError(error)) throw error;
  }
}

/** Tesla has no callback for a newly paired key, so a car that lacks one is asked about each time. */
async function awaitsNews(
  { fleet }: Services,
  vins: string[],
): Promise<boolean> {
  const cars = await Promise.all(vins.map((vin) => fleet.read(vin)));
  return cars.some(
    (car) =>
      car?.equipment.signingRequired !== false && !car?.equipment.keyPaired,
  );
}

/** Reads a user's vehicle list, which is free and wakes nothing, and makes their links follow it. */
export async function syncWithTesla(
  services: Services,
  userId: string,
  { byPerson = false, statusDue = false },
): Promise<void> {
  const at = services.clock.now();
  const listed = await fetchList(services, userId, byPerson);
  await reconcileLinks(services, userId, listed);

  const linked = new Set(
    (await services.links.ofUser(userId)).map(({ vin }) => vin),
  );
  const cars = listed.filter(({ vin }) => linked.has(vin));
  for (const { vin, presence, inService } of cars)
    services.cluster.publish("listed", { vin, presence, inService, at });

  const vins = cars.map(({ vin }) => vin);
  if (
    vins.length > 0 &&
    (byPerson || statusDue || (await awaitsNews(services, vins)))
  ) {
    await learnStatus(services, userId, vins, byPerson);
  }
}
