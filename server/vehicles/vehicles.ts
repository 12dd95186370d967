import { SECOND } from "@companion/core/time";
import type { VehicleLink, VehiclePatch } from "@companion/core/vehicle";
import type { Link } from "../fleet/link";
import type { Services } from "../services";
import { isTeslaError } from "../tesla/errors";
import { RECHECK_EVERY_MS } from "./recheck";
import { announceLinks, withLinksLocked } from "./reconcile";
import { syncWithTesla } from "./sync";
import { toVehicleLink } from "./view";

/** Long enough to wake a car and send it a command. */
const FAREWELL_WAIT_MS = 45 * SECOND;

/** What a person can do with their list of cars. */
export class Vehicles {
  constructor(private readonly services: Services) {}

  async list(userId: string): Promise<VehicleLink[]> {
    const { links, fleet } = this.services;
    const views = (await links.ofUser(userId)).map(async (link) => {
      const car = await fleet.read(link.vin);
      return car ? [toVehicleLink(link, car)] : [];
    });
    return (await Promise.all(views)).flat();
  }

  /** Linking again is how a user gets back the cars that they unlinked. */
  async syncAfterLinking(userId: string): Promise<void> {
    const { db, clock } = this.services;
    await db.deleteFrom("unlinkedCars").where("userId", "=", userId).execute();
    await syncWithTesla(this.services, userId, { byPerson: true });
    await db
      .updateTable("makerAccounts")
      .set({ listDueAt: clock.now() + RECHECK_EVERY_MS })
      .where("userId", "=", userId)
      .execute();
  }

  async refresh(userId: string): Promise<void> {
    await syncWithTesla(this.services, userId, { byPerson: true }).catch(
      (error: unknown) => {
        // The list itself says so, car by car.
        if (!isTeslaError(error, "relink_required")) throw error;
      },
    );
  }

  async update(link: Link, patch: VehiclePatch): Promise<void> {
    if (Object.keys(patch).length === 0) return;
    await this.services.db
      .updateTable("links")
      .set(patch)
      .where("id", "=", link.id)
      .execute();
    await announceLinks(this.services, link.userId, [link.vin]);
  }

  /** The car's history goes with its last link, and the Tesla tokens go with the user's last car. */
  async unlink(link: Link): Promise<void> {
    const { id, userId, vin } = link;
    await this.sayFarewell(link);
    await withLinksLocked(this.services, userId, () =>
      this.services.db.transaction().execute(async (transaction) => {
        const links = transaction.selectFrom("links").select("id");
        await transaction.deleteFrom("links").where("id", "=", id).execute();
        await transaction
          .insertInto("unlinkedCars")
          .values({ userId, vin })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        await transaction
          .deleteFrom("cars")
          .where("vin", "=", vin)
          .where(({ not, exists }) => not(exists(links.where("vin", "=", vin))))
          .execute();
        await transaction
          .deleteFrom("makerAccounts")
          .where("userId", "=", userId)
          .where(({ not, exists }) =>
            not(exists(links.where("userId", "=", userId))),
          )
          .execute();
      }),
    );
    await announceLinks(this.services, userId, [vin]);
  }

  /** A car that cannot be reached must not keep anyone from leaving. */
  private async sayFarewell(link: Link): Promise<void> {
    const { links, log, clock } = this.services;
    const others = (await links.ofCar(link.vin)).filter(
      ({ id }) => id !== link.id,
    );
    for (const farewell of links.farewells) {
      await new Promise<void>((resolve) => {
        const cancel = clock.after(FAREWELL_WAIT_MS, resolve);
        void farewell(link, others)
          .catch((err: unknown) =>
            log.warn({ err }, "a clean-up before unlinking failed"),
          )
          .then(cancel)
          .then(resolve);
      });
    }
  }
}
