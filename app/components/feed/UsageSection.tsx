export function UsageSection(): null {
  return null;
}
