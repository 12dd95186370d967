import type { Logger } from "pino";
import type { Clock } from "./clock";

type Task = () => unknown;

/** A clock for one server's background work: failures are logged, and nothing fires after `stop`. */
export class Scheduler implements Clock {
  private readonly cancels = new Set<() => void>();
  private readonly running = new Set<Promise<void>>();
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {}

  now(): number {
    return this.clock.now();
  }

  /** Starts a task that nobody awaits. */
  run(task: Task): void {
    if (this.stopped) return;
    const done: Promise<void> = (async () => void (await task()))()
      .catch((err: unknown) => {
        if (!this.stopped) this.log.error({ err }, "background task failed");
      })
      .finally(() => this.running.delete(done));
    this.running.add(done);
  }

  after(ms: number, task: Task): () => void {
    if (this.stopped) return () => {};
    const cancel = this.clock.after(ms, () => {
      this.cancels.delete(cancel);
      this.run(task);
    });
    this.cancels.add(cancel);
    return () => {
      this.cancels.delete(cancel);
      cancel();
    };
  }

  /** Repeats a task, waiting `ms` before each run. Runs never overlap. */
  every(ms: number, task: Task): void {
    this.after(ms, async () => {
      try {
        await task();
      } finally {
        this.every(ms, task);
      }
    });
  }

  /** Never resolves once the server has stopped. */
  sleep(ms: number): Promise<void> {
    return new Promise((resolve) => this.after(ms, resolve));
  }

  /** Cancels every timer, and gives tasks under way a moment of real time to store their results. */
  async stop(graceMs: number): Promise<void> {
    this.stopped = true;
    for (const cancel of this.cancels) cancel();
    let timer: NodeJS.Timeout | undefined;
    await Promise.race([
      Promise.all(this.running),
      new Promise((resolve) => (timer = setTimeout(resolve, graceMs))),
    ]);
    clearTimeout(timer);
  }
}
