/** Tesla's prices, in US dollars each. */
const prices = {
  reads: 0.002,
  signals: 1 / 150_000,
  commands: 0.001,
  wakes: 0.02,
};

export type Item = keyof typeof prices;
export type Counts = Record<Item, number>;

export const items = Object.keys(prices) as Item[];

export function noCounts(): Counts {
  return { reads: 0, signals: 0, commands: 0, wakes: 0 };
}

export function addCounts(sum: Counts, more: Partial<Counts>): Counts {
  for (const item of items) sum[item] += more[item] ?? 0;
  return sum;
}

export function readsUsd({ reads, signals }: Counts): number {
  return reads * prices.reads + signals * prices.signals;
}

export function commandsUsd({ commands, wakes }: Counts): number {
  return commands * prices.commands + wakes * prices.wakes;
}
