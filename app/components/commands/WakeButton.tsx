export function WakeButton(): null {
  return null;
}
