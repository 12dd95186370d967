export function round(value: number, digits = 0): number {
  const scale = 10 ** digits;
  return Math.round(value * scale) / scale;
}

export function miles(km: number, digits: number): number {
  return round(km / 1.609344, digits);
}

export function tenths(value: number | null): number | null {
  return value === null ? null : round(value, 1);
}
