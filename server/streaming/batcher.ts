import { SECOND } from "@companion/core/time";
import type { Scheduler } from "../scheduler";
import type { Signals } from "../tesla/telemetrySignals";

/** The fields of one batch come as separate messages, within a few milliseconds. */
const BATCH_MS = 50;
/** Shorter than the half second between a car's live batches. */
const BACKLOG_QUIET_MS = 300;
const LONGEST_BACKLOG_MS = 10 * SECOND;

/**
 * Gathers one car's signals into batches. No field is sent twice in a second, so a repeat within a batch is the
 * backlog of a dropout. Signals carry no time: only the end of a backlog is true now, so all of it makes one batch.
 */
export class Batcher {
  private signals = new Map<string, unknown>();
  private firstAt = 0;
  private dueAt = 0;
  private backlog = false;
  private cancel: (() => void) | undefined;

  constructor(
    private readonly clock: Scheduler,
    private readonly deliver: (batch: Signals) => void,
  ) {}

  add(field: string, value: unknown): void {
    const now = this.clock.now();
    if (this.signals.size === 0) {
      this.firstAt = now;
      this.dueAt = now + BATCH_MS;
      this.wait();
    }
    this.backlog ||= this.signals.has(field);
    if (this.backlog)
      this.dueAt = Math.min(
        now + BACKLOG_QUIET_MS,
        this.firstAt + LONGEST_BACKLOG_MS,
      );
    this.signals.set(field, value);
  }

  flush(): void {
    if (this.signals.size === 0) return;
    const batch = Object.fromEntries(this.signals);
    this.cancel?.();
    this.signals.clear();
    this.backlog = false;
    this.deliver(batch);
  }

  private wait(): void {
    const { dueAt } = this;
    this.cancel = this.clock.after(dueAt - this.clock.now(), () =>
      this.dueAt > dueAt ? this.wait() : this.flush(),
    );
  }
}
