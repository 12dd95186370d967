import { EventEmitter } from "node:events";
import { isOnItsWay } from "@companion/core/schedule";
import type { Link } from "../fleet/link";
import type { Services } from "../services";
import { Turns } from "../turns";
import { CarCopy } from "./carCopy";

declare module "../cluster/cluster" {
  interface Topics {
    scheduleAsked: { vin: string; id: string };
    scheduleSettled: { id: string };
  }
}

export function announceSchedules({ live }: Services, link: Link): void {
  live.changed(link.userId, `/vehicles/${link.id}/schedules`);
}

/** Carries saved and deleted schedules to the car, on the server that answers for it. */
export class Courier {
  private readonly turns = new Turns();
  private readonly settled = new EventEmitter().setMaxListeners(0);

  constructor(private readonly services: Services) {
    const { cluster, fleet } = services;
    cluster.subscribe(
      "scheduleAsked",
      ({ vin, id }) =>
        fleet.car(vin) && this.turns.take(id, () => this.deliver(id)),
    );
    cluster.subscribe("scheduleSettled", ({ id }) => this.settled.emit(id));
  }

  /** For a row that is `sending` or `removing`. Resolves when the car has answered, or after `waitMs`. */
  async dispatch(link: Link, id: string, waitMs = 0): Promise<void> {
    const { cluster, clock, fleet } = this.services;
    await fleet.refresh(link.vin);
    announceSchedules(this.services, link);
    return new Promise((resolve) => {
      const finish = (): void => {
        cancel();
        this.settled.off(id, finish);
        resolve();
      };
      const cancel = clock.after(waitMs, finish);
      this.settled.once(id, finish);
      cluster.publish("scheduleAsked", { vin: link.vin, id });
      if (waitMs === 0) finish();
    });
  }

  private async deliver(id: string): Promise<void> {
    const { db, links, fleet, cluster } = this.services;
    const row = await db
      .selectFrom("schedules")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    const link = row && (await links.byId.get(row.linkId));
    if (!row || !link || !isOnItsWay(row)) return;

    const errorCode = await new CarCopy(this.services, link, row).match();
    const removing = row.carStatus === "removing";
    const failure = removing ? "not_removed" : "failed";
    const ending =
      removing && !errorCode
        ? db
            .deleteFrom("schedules")
            .where("revision", "=", row.revision)
            .where("id", "=", id)
            .returning("id")
        : db
            .updateTable("schedules")
            .set({ carStatus: errorCode ? failure : "stored", errorCode })
            .where("revision", "=", row.revision)
            .where("id", "=", id)
            .returning("id");
    // Otherwise a newer request is next in turn.
    if (!(await ending.executeTakeFirst())) return;
    await fleet.refresh(row.vin);
    announceSchedules(this.services, link);
    cluster.publish("scheduleSettled", { id });
  }
}
