interface Timer {
  at: number;
  call: () => void;
}

/** Time that a test moves by hand. With `flows`, it also runs by itself between the moves. */
export class TestClock {
  /** Latest first, so that the next one is cheap to take. */
  private timers: Timer[] = [];
  private flowingSince: number | undefined;
  private alarm: NodeJS.Timeout | undefined;

  constructor(
    private time: number,
    private readonly flows = false,
  ) {
    this.resume();
  }

  now = () =>
    this.time +
    (this.flowingSince === undefined ? 0 : Date.now() - this.flowingSince);

  after = (ms: number, call: () => void) => {
    const timer = { at: this.now() + Math.max(0, Math.ceil(ms)), call };
    this.timers.splice(
      this.timers.findLastIndex(({ at }) => at > timer.at) + 1,
      0,
      timer,
    );
    this.arm();
    return () => {
      const index = this.timers.lastIndexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  };

  /** Fires each timer at its own time, letting all that it started settle before the next. */
  async advance(ms: number, settle: () => Promise<void> = async () => {}) {
    this.pause();
    const end = this.time + ms;
    await settle();
    while (this.timers.length > 0 && this.timers.at(-1)!.at <= end) {
      const timer = this.timers.pop()!;
      this.time = Math.max(this.time, timer.at);
      timer.call();
      await settle();
    }
    this.time = end;
    this.resume();
  }

  pause() {
    this.time = this.now();
    this.flowingSince = undefined;
    clearTimeout(this.alarm);
  }

  private resume() {
    if (this.flows) this.flowingSince = Date.now();
    this.arm();
  }

  private arm() {
    const next = this.timers.at(-1);
    if (this.flowingSince === undefined || !next) return;
    clearTimeout(this.alarm);
    this.alarm = setTimeout(
      () => {
        while (this.timers.length > 0 && this.timers.at(-1)!.at <= this.now())
          this.timers.pop()!.call();
        this.arm();
      },
      Math.min(next.at - this.now(), 60_000),
    ).unref();
  }
}
