import { isInGear, isUnderWay } from "@companion/core/mergeReading";
import type { Snapshot } from "@companion/core/snapshot";
import { MINUTE, SECOND } from "@companion/core/time";
import { getsNewData } from "../fleet/access";
import type { Car } from "../fleet/observer";
import type { Poller } from "../polling/poller";
import type { Services } from "../services";
import type { Connectivity } from "../tesla/telemetryMessage";
import { SignalDecoder, type Signals } from "../tesla/telemetrySignals";
import { Batcher } from "./batcher";

/** An older word of a connection is a replay. */
const CONNECTIVITY_FRESH_MS = 2 * MINUTE;
/** A little longer than the odometer's interval. */
const LAST_ODOMETER_MS = 20 * SECOND;

/** One car's signals, on their way into its snapshot. */
export class CarStream {
  private readonly decoder = new SignalDecoder();
  private readonly batcher: Batcher;
  private connection: Connectivity | undefined;
  private justConnected = false;
  private odometerLags = false;
  private merges: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly services: Pick<Services, "clock" | "fleet">,
    private readonly car: Readonly<Car>,
    private readonly poller: Poller,
  ) {
    this.batcher = new Batcher(services.clock, (batch) =>
      this.inTurn(() => this.merge(batch)),
    );
  }

  signal(field: string, value: unknown): void {
    this.batcher.add(field, value);
  }

  connectivity(news: Connectivity): void {
    const last = this.connection;
    const isOld =
      news.at < this.services.clock.now() - CONNECTIVITY_FRESH_MS ||
      news.at < (last?.at ?? -Infinity);
    // A car that changes network may open its new connection before the old one is closed.
    const isOther = news.connectionId !== last?.connectionId;
    if (isOld || (news.connected ? !isOther : isOther && last?.connected))
      return;
    this.connection = news;
    this.batcher.flush();
    this.inTurn(async () => {
      this.justConnected = news.connected;
      if (news.connected) this.poller.streamHeard("connected");
      else this.poller.streamClosed("car");
    });
  }

  private inTurn(task: () => Promise<void>): void {
    const done = this.merges.then(task);
    this.merges = done.catch(() => {});
    this.services.clock.run(() => done);
  }

  private async merge(batch: Signals): Promise<void> {
    const { car, poller, decoder } = this;
    if (!car.links.some(getsNewData)) return;
    if (poller.stream.state !== "live") {
      decoder.forget();
      // A sleeping car sends nothing, so this is a replay unless Tesla says that it has woken.
      if (car.snapshot.presence !== "online" && !(await poller.isOnline()))
        return;
    }
    poller.streamHeard("signals");
    const before = car.snapshot;
    const reading = decoder.decode(batch, before, {
      rightHandDrive: car.equipment.rightHandDrive ?? false,
      afterSilence: this.justConnected && isUnderWay(before),
    });
    this.justConnected = false;
    await this.services.fleet.report(car.vin, { source: "stream", reading });
    this.followOdometer(batch, before, car.snapshot);
  }

  /** A drive's last odometer can take hours to be streamed, and the trip's distance depends on it. */
  private followOdometer(
    batch: Signals,
    before: Snapshot,
    after: Snapshot,
  ): void {
    if (after.speedKmh) this.odometerLags = true;
    else if ("Odometer" in batch) this.odometerLags = false;
    if (!isInGear(before) || isInGear(after)) return;
    const { clock } = this.services;
    clock.after(LAST_ODOMETER_MS, () => {
      if (this.odometerLags && !isInGear(this.car.snapshot))
        this.poller.owe("read", clock.now());
    });
  }
}
