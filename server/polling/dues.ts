/** `polledRead` lapses if the car turns out to stream. */
export type Due = "check" | "read" | "polledRead";

/** The calls that one car is owed, beyond its regular ones. */
export class Dues {
  private readonly times = {
    check: Infinity,
    read: Infinity,
    polledRead: Infinity,
  };

  /** Values that a command has put in the snapshot, and when to read the car unless it has reported them by then. */
  private readonly doubts = new Map<string, number>();

  add(due: Due, at: number): void {
    this.times[due] = Math.min(this.times[due], at);
  }

  drop(due: Due): void {
    this.times[due] = Infinity;
  }

  doubt(names: string[], at: number): void {
    for (const name of names) this.doubts.set(name, at);
  }

  confirm(names: string[]): void {
    for (const name of names) this.doubts.delete(name);
  }

  get checkAt(): number {
    return this.times.check;
  }

  readAt(streamed: boolean): number {
    return Math.min(
      this.times.read,
      streamed ? Infinity : this.times.polledRead,
      ...this.doubts.values(),
    );
  }

  checking(now: number): void {
    if (this.times.check <= now) this.drop("check");
  }

  /** Settles the reads that are owed before the call: what comes to be owed during it may have happened after the car answered. */
  async reading(call: () => Promise<boolean>): Promise<boolean> {
    const { read, polledRead } = this.times;
    this.drop("read");
    this.drop("polledRead");
    const doubted = [...this.doubts.keys()];
    if (await call()) {
      this.confirm(doubted);
      return true;
    }
    this.add("read", read);
    this.add("polledRead", polledRead);
    return false;
  }
}
