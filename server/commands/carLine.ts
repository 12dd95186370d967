import { WAKE_LIMIT_MS } from "@companion/core/command";
import type { Reading } from "@companion/core/snapshot";
import { SECOND } from "@companion/core/time";
import { maySeePosition } from "../fleet/access";
import type { Car } from "../fleet/observer";
import type { Services } from "../services";
import type { Caller, CommandSender } from "../tesla/commandSender";
import { isTeslaError } from "../tesla/errors";
import { CommandFailure } from "./ending";
import type { Job, SharedWake } from "./job";
import type { Ledger, Progress } from "./ledger";

/** As often as Tesla's 60 reads a minute allow, with room left for the poller's. */
const STATE_CHECK_MS = 1.25 * SECOND;
/** These leave the position alone, which a driver's token might report as unknown. */
const PLACELESS = ["charge_state", "climate_state", "vehicle_state"] as const;

export interface Tools {
  services: Services;
  ledger: Ledger;
  sender: CommandSender;
}

function isPassing(error: unknown): boolean {
  return isTeslaError(
    error,
    "timeout",
    "unreachable",
    "server_fault",
    "vehicle_unavailable",
    "vehicle_fault",
  );
}

/** One command's contact with its car: finding it online, waking it, reading it. */
export class CarLine {
  constructor(
    private readonly tools: Tools,
    private readonly job: Job,
    private readonly wake: SharedWake,
  ) {}

  get car(): Readonly<Car> {
    const car = this.tools.services.fleet.car(this.job.row.vin);
    if (!car) throw new CommandFailure("interrupted");
    return car;
  }

  /** Stores how far the command has come, and stops it if it has ended elsewhere. */
  async mark(progress: Progress): Promise<void> {
    const stillOurs =
      !this.job.superseded &&
      (await this.tools.ledger.advance(this.job.row.id, progress));
    if (!stillOurs) throw new CommandFailure("superseded");
  }

  /** Makes a call that is cut off `limitMs` after the command was asked for. */
  async within<Result>(
    limitMs: number,
    call: (caller: Caller) => Promise<Result>,
  ): Promise<Result> {
    const { userId, vin, source, at } = this.job.row;
    const { clock } = this.tools.services;
    const deadline = new AbortController();
    const cancel = clock.after(at + limitMs - clock.now(), () =>
      deadline.abort(),
    );
    try {
      return await call({
        userId,
        vin,
        byPerson: source === "user",
        signal: deadline.signal,
      });
    } finally {
      cancel();
    }
  }

  isPast(limitMs: number): boolean {
    return this.tools.services.clock.now() >= this.job.row.at + limitMs;
  }

  /** Asks the free state check; `null` if Tesla gave no answer this time. */
  async isOnline(limitMs = WAKE_LIMIT_MS): Promise<boolean | null> {
    const { tesla, fleet } = this.tools.services;
    try {
      const { presence } = await this.within(
        limitMs,
        ({ userId, vin, ...urgency }) =>
          tesla.reads.presence(userId, vin, urgency),
      );
      if (presence === "online") this.wake.until = 0;
      if (presence !== this.car.snapshot.presence)
        await fleet.report(this.car.vin, {
          source: "status",
          reading: { presence },
        });
      return presence === "online";
    } catch (error) {
      if (isPassing(error)) return null;
      throw error;
    }
  }

  /** For a car that has just been found offline. Returns once it is online. */
  async wakeUp(): Promise<void> {
    if (!this.job.mayWake || this.isPast(WAKE_LIMIT_MS))
      throw new CommandFailure("vehicle_unreachable");
    const { clock } = this.tools.services;
    const giveUpAt = this.job.row.at + WAKE_LIMIT_MS;
    await this.mark({ phase: "waking" });
    if (
      this.job.row.at >= this.wake.until &&
      (await this.sendWake(giveUpAt)) &&
      (await this.isOnline())
    )
      return;
    for (;;) {
      // The last check starts early enough to be answered inside the limit.
      const leftMs = giveUpAt - clock.now();
      const isLast = leftMs <= STATE_CHECK_MS / 2;
      await clock.sleep(
        isLast ? leftMs : Math.min(STATE_CHECK_MS, leftMs - STATE_CHECK_MS / 4),
      );
      if (this.job.superseded) throw new CommandFailure("superseded");
      if (isLast || this.isPast(WAKE_LIMIT_MS))
        throw new CommandFailure("vehicle_unreachable");
      if (await this.isOnline()) return;
    }
  }

  /** A billed read, merged into the snapshot; `null` if it failed or is older than what we know. */
  async read(): Promise<Reading | null> {
    const { tesla, fleet } = this.tools.services;
    const { userId, vin, linkId, source } = this.job.row;
    const seesPosition = this.car.links.some(
      (link) => link.id === linkId && maySeePosition(link),
    );
    try {
      const { at, reading } = await tesla.reads.vehicleData(userId, vin, {
        byPerson: source === "user",
        endpoints: seesPosition ? undefined : PLACELESS,
      });
      return at !== null &&
        (await fleet.report(vin, { source: "poll", reading, stampedAt: at }))
        ? reading
        : null;
    } catch (error) {
      if (isTeslaError(error)) return null;
      throw error;
    }
  }

  /** Whether Tesla says that the car is online already. */
  private async sendWake(sharedUntil: number): Promise<boolean> {
    const { sender, ledger } = this.tools;
    const online = await this.within(WAKE_LIMIT_MS, (caller) =>
      sender.wake(caller),
    ).catch((error: unknown) => {
      const underWay =
        isTeslaError(error) &&
        (error.mayHaveActed || error.kind === "vehicle_unavailable");
      if (!underWay) throw error;
      return false;
    });
    this.wake.until = sharedUntil;
    await ledger.noteWake(this.job.row.id);
    return online;
  }
}
