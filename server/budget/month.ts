export interface Month {
  /** Such as `2027-01`. */
  name: string;
  from: number;
  to: number;
}

/** Tesla bills the whole server by one calendar month, so it is cut in UTC and not in any car's zone. */
export function billingMonth(now: number): Month {
  const date = new Date(now);
  const start = (ahead: number): number =>
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + ahead);
  return { name: date.toISOString().slice(0, 7), from: start(0), to: start(1) };
}
