/**
 * Follows Tesla's energy counter through one charge. The counter is meant to zero at plug-in, but can keep the
 * last charge's value at first, drifts while idle, and now and then reads 0 for a moment.
 */
export interface Tally {
  /** What the counter read when this charge began. */
  base: number;
  last: number;
  /** Counted before the counter started again from zero. */
  banked: number;
  /** It has been seen to rise, so its value belongs to this charge. */
  proven: boolean;
}

/** The counter wanders by a tenth of a kWh or two with no charge at all. */
export const COUNTER_NOISE_KWH = 0.3;

export function startTally(base: number, counter: number): Tally {
  return { base, last: counter, banked: 0, proven: false };
}

export function talliedKWh({ base, last, banked }: Tally): number {
  return banked + Math.max(0, last - base);
}

export function count(tally: Tally, counter: number): Tally {
  const { last, proven } = tally;
  if (counter >= last)
    return { ...tally, last: counter, proven: proven || counter > last };
  if (!proven)
    return counter === 0 || counter < last - COUNTER_NOISE_KWH
      ? { ...tally, base: 0, last: counter }
      : tally;
  if (counter === 0) return tally;
  const restarted = counter < last / 2 && counter < last - COUNTER_NOISE_KWH;
  return restarted
    ? { base: 0, last: counter, banked: talliedKWh(tally), proven }
    : { ...tally, last: counter };
}
