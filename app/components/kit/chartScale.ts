import { roundTo } from "@companion/core/units";

export interface Axis {
  low: number;
  high: number;
  ticks: number[];
}

/** An axis that covers the values with a few round ticks. */
export function roundAxis(values: readonly number[]): Axis {
  const least = values.reduce((a, b) => Math.min(a, b), values[0] ?? 0);
  const most = values.reduce((a, b) => Math.max(a, b), least);
  const rough = (most - least || Math.abs(most) || 4) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step =
    magnitude * ([1, 2, 5].find((size) => size * magnitude >= rough) ?? 10);
  const first = Math.floor(least / step);
  const last = Math.max(Math.ceil(most / step), first + 1);
  const tick = (index: number): number => roundTo(index * step, 9);
  return {
    low: tick(first),
    high: tick(last),
    ticks: Array.from({ length: last - first + 1 }, (_, index) =>
      tick(first + index),
    ),
  };
}

/** Where a value lies between two ends, from 0 to 1; in the middle if they meet. */
export function fractionOf(value: number, low: number, high: number): number {
  return high === low ? 0.5 : (value - low) / (high - low);
}
