/** The one source of time, so that tests can run a month in seconds. */
export interface Clock {
  now(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, call: () => void): () => void;
}

// setTimeout fires at once past a 32-bit delay.
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, call) {
    const timer = setTimeout(
      call,
      Math.min(Math.max(ms, 0), LONGEST_TIMEOUT_MS),
    );
    return () => clearTimeout(timer);
  },
};
