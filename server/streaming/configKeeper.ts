import { HOUR, MINUTE } from "@companion/core/time";
import pLimit from "p-limit";
import { maySeePosition } from "../fleet/access";
import type { Link } from "../fleet/link";
import type { Car } from "../fleet/observer";
import { asAnyReader, readersOf } from "../polling/readers";
import type { Services } from "../services";
import { isTeslaError } from "../tesla/errors";
import type { TelemetryConfigs } from "../tesla/telemetryConfig";

type Wish = "none" | "removed" | "plain" | "located";

interface Standing {
  wish: Wish;
  verifiedAt: number;
  configured: boolean;
  failed?: boolean;
}

/** For a car that is online and not heard, or after a failure. */
const DOUBTFUL_VERIFY_MS = 5 * MINUTE;
const ROUTINE_VERIFY_MS = 6 * HOUR;
const CARS_AT_ONCE = 8;

/** Keeps each car's telemetry configuration as it should be. Tesla deletes one without a word, for several reasons. */
export class ConfigKeeper {
  private readonly standings = new WeakMap<Readonly<Car>, Standing>();
  private readonly limit = pLimit(CARS_AT_ONCE);

  constructor(
    private readonly services: Pick<
      Services,
      "budget" | "clock" | "cluster" | "fleet" | "log"
    >,
    private readonly configs: TelemetryConfigs,
  ) {}

  isConfigured(car: Readonly<Car>): boolean {
    return this.standings.get(car)?.configured ?? false;
  }

  /** Asks Tesla only if something has changed, or it is time. `silent`: the car is online and not heard. */
  async verify(car: Readonly<Car>, silent: boolean): Promise<void> {
    const { clock, cluster, log } = this.services;
    const wish = this.wishFor(car);
    const last = this.standings.get(car);
    const doubtful = last?.failed || (silent && wish !== "removed");
    const pause = doubtful ? DOUBTFUL_VERIFY_MS : ROUTINE_VERIFY_MS;
    if (last?.wish === wish && clock.now() < last.verifiedAt + pause) return;
    const configured = wish !== "none" && this.isConfigured(car);
    const standing: Standing = { wish, verifiedAt: clock.now(), configured };
    this.standings.set(car, standing);
    if (wish === "none") return;
    try {
      standing.configured = await this.limit(() =>
        cluster.exclusive(`telemetry:${car.vin}`, () =>
          asAnyReader(car.links, (reader) => this.apply(wish, reader)),
        ),
      );
    } catch (error) {
      if (!isTeslaError(error)) throw error;
      log.debug(
        { kind: error.kind },
        "streaming could not be set up for a car",
      );
      standing.failed = true;
    }
  }

  /** The last unlink ends the stream, which would otherwise be billed for ever. */
  async farewell(link: Link, others: Link[]): Promise<void> {
    const { cluster, fleet } = this.services;
    if (others.length > 0 || readersOf([link]).length === 0) return;
    if ((await fleet.read(link.vin))?.equipment.telemetry === false) return;
    await cluster.exclusive(`telemetry:${link.vin}`, () =>
      this.configs.remove(targetOf(link)),
    );
  }

  private wishFor({ links, equipment }: Readonly<Car>): Wish {
    const [reader] = readersOf(links);
    const lacksKey = equipment.signingRequired && !equipment.keyPaired;
    if (!reader || !equipment.telemetry || lacksKey) return "none";
    if (this.services.budget.isSpent()) return "removed";
    return maySeePosition(reader) ? "located" : "plain";
  }

  private async apply(wish: Wish, reader: Link): Promise<boolean> {
    if (wish !== "removed")
      return this.configs.ensure(targetOf(reader), maySeePosition(reader));
    await this.configs.remove(targetOf(reader));
    return false;
  }
}

function targetOf({ userId, vin }: Link): { userId: string; vin: string } {
  return { userId, vin };
}
