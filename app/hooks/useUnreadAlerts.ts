export function useUnreadAlerts(): number {
  return 0;
}
