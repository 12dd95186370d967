import { MINUTE, SECOND } from "@companion/core/time";
import pLimit from "p-limit";
import type { Car } from "../fleet/observer";
import type { Services } from "../services";
import { isTeslaError } from "../tesla/errors";
import { syncWithTesla } from "../vehicles/sync";
import type { DataNeed } from "./planner";
import { Poller, type PollerServices } from "./poller";

declare module "../services" {
  interface Services {
    polling: Polling;
  }
}

declare module "../cluster/cluster" {
  interface Topics {
    /** Something about this car has probably changed. */
    stirred: { vin: string };
  }
}

const CARS_AT_ONCE = 64;
/** First visits are spaced out, after a short burst. Each car then keeps its own phase. */
const START_GAP_MS = 20;
const START_BURST_MS = 2 * SECOND;

/** If this fails, the routine recheck of the list will find the same. */
async function recheckList(services: Services, userId: string): Promise<void> {
  await syncWithTesla(services, userId, { statusDue: false }).catch(
    (error: unknown) => {
      if (!isTeslaError(error)) throw error;
    },
  );
}

/** One poller for each car that this server answers for. Nothing here can wake a car. */
export class Polling {
  /** Called after each of a car's visits. */
  readonly afterVisit: ((car: Readonly<Car>) => void)[] = [];
  private readonly pollers = new Map<string, Poller>();
  private nextStartAt = -Infinity;

  constructor(private readonly services: Services) {
    const { budget, clock, cluster, config, fleet, log, tesla } = services;
    const shared: PollerServices = {
      clock,
      fleet,
      log,
      reads: tesla.reads,
      notFound: (userId) => clock.run(() => recheckList(services, userId)),
      limit: pLimit(CARS_AT_ONCE),
      asleepCheckMs: config.ASLEEP_CHECK_MINUTES * MINUTE,
      paceOf: (vin) => budget.paceOf(vin),
      visited: (car) => this.afterVisit.forEach((listener) => listener(car)),
    };
    fleet.on("adopted", (car) =>
      this.pollers.set(car.vin, new Poller(shared, car, this.takeStartSlot())),
    );
    fleet.on("released", ({ vin }) => {
      this.of(vin)?.stop();
      this.pollers.delete(vin);
    });
    fleet.on("refreshed", ({ vin }) => this.of(vin)?.linksChanged());
    fleet.on("reported", (change) => this.of(change.car.vin)?.changed(change));
    cluster.subscribe("stirred", ({ vin }) => this.of(vin)?.stir());
    cluster.subscribe("listed", ({ vin, presence }) => {
      if (fleet.car(vin)?.snapshot.presence !== presence)
        this.of(vin)?.owe("check", clock.now());
    });
    cluster.subscribe("watch", ({ vin, watcher, until }) =>
      this.of(vin)?.watch(watcher, until),
    );
  }

  of(vin: string): Poller | undefined {
    return this.pollers.get(vin);
  }

  /** A state check, then a read. False for a sleeping car, a failure, a spent budget, or another server's car. */
  async readNow(vin: string): Promise<boolean> {
    return (await this.of(vin)?.readNow()) ?? false;
  }

  /** Something has probably changed, as after a command. Works on any server. */
  checkSoon(vin: string): void {
    this.services.cluster.publish("stirred", { vin });
  }

  setNeeds(vin: string, needs: readonly DataNeed[]): void {
    const poller = this.of(vin);
    if (!poller) return;
    poller.needs = needs;
    poller.replan();
  }

  private takeStartSlot(): number {
    const earliest = this.services.clock.now() - START_BURST_MS;
    this.nextStartAt = Math.max(this.nextStartAt, earliest) + START_GAP_MS;
    return this.nextStartAt;
  }
}

export function installPolling(services: Services): void {
  services.polling = new Polling(services);
}
