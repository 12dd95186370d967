const PRICE_USD = {
  data: 0.002,
  commands: 0.001,
  wakes: 0.02,
  signals: 1 / 150_000,
};

export type Billed = keyof typeof PRICE_USD;
export type Bill = Record<Billed | "usd", number>;

export function emptyBill(): Bill {
  return { data: 0, commands: 0, wakes: 0, signals: 0, usd: 0 };
}

export function addToBill(bill: Bill, item: Billed, count = 1): void {
  bill[item] += count;
  bill.usd += count * PRICE_USD[item];
}
