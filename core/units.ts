export const KM_PER_MILE = 1.609344;
export const PSI_PER_BAR = 14.503774;

export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}
