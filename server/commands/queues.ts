import { catalogue } from "@companion/core/commandCatalogue";
import { SECOND } from "@companion/core/time";
import { Turns } from "../turns";
import type { Tools } from "./carLine";
import type { Job, SharedWake } from "./job";
import { CommandRun } from "./run";
import type { CommandRow } from "./tables";

const HAND_OVER_MS = 2 * SECOND;

function settingOf({ row, params }: Job): string | undefined {
  return catalogue[row.command].setting?.(params);
}

/** One queue for each car that this server answers for. */
export class CommandQueues {
  private readonly cars = new Map<
    string,
    { jobs: Set<Job>; wake: SharedWake }
  >();
  private readonly turns = new Turns();
  private sweepAsked = false;
  private readonly startedAt: number;

  constructor(private readonly tools: Tools) {
    this.startedAt = tools.services.clock.now();
  }

  /** Resolves when the command has ended. */
  async add(job: Job): Promise<void> {
    const { ledger, services } = this.tools;
    const { id, vin } = job.row;
    const queue = this.cars.get(vin) ?? {
      jobs: new Set<Job>(),
      wake: { until: 0 },
    };
    this.cars.set(vin, queue);

    const setting = settingOf(job);
    for (const older of queue.jobs) {
      if (
        setting === undefined ||
        older.committed ||
        settingOf(older) !== setting
      )
        continue;
      older.superseded = true;
      services.clock.run(() =>
        ledger.close(older.row.id, { errorCode: "superseded" }),
      );
    }

    queue.jobs.add(job);
    try {
      await this.turns.take(vin, async () => {
        if (job.superseded) return;
        const ending = await new CommandRun(
          this.tools,
          job,
          queue.wake,
        ).toEnd();
        // A row that was stopped from outside is closed by whoever stopped it.
        if (ending.errorCode !== "superseded") await ledger.close(id, ending);
      });
    } catch (error) {
      await ledger.abandon(job.row);
      throw error;
    } finally {
      queue.jobs.delete(job);
    }
  }

  /** Closes what an earlier process or another server left pending for our cars. One query serves a burst of calls. */
  async sweep(): Promise<void> {
    if (this.sweepAsked) return;
    this.sweepAsked = true;
    const { ledger, services } = this.tools;
    await this.turns.take("sweep", async () => {
      this.sweepAsked = false;
      for (const row of await ledger.pending()) {
        const queued = [...(this.cars.get(row.vin)?.jobs ?? [])].some(
          (job) => job.row.id === row.id,
        );
        if (!services.fleet.car(row.vin) || queued) continue;
        if (this.mayBeOnItsWay(row))
          services.clock.after(HAND_OVER_MS, () => this.sweep());
        else await ledger.abandon(row);
      }
    });
  }

  /** A row is stored a moment before its server hears of it. */
  private mayBeOnItsWay({ runner, at }: CommandRow): boolean {
    const now = this.tools.services.clock.now();
    return runner === null && at > Math.max(this.startedAt, now - HAND_OVER_MS);
  }
}
