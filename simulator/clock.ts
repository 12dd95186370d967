export interface Clock {
  now(): number;
  /** Runs `fn` after `ms`, and returns a function that cancels it. */
  after(ms: number, fn: () => void): () => void;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const realClock: Clock = {
  now: () => Date.now(),
  after(ms, fn) {
    const timer = setTimeout(fn, ms).unref();
    return () => clearTimeout(timer);
  },
};

export function unixSeconds(ms: number): number {
  return Math.floor(ms / SECOND);
}
