export function QuickControls(): null {
  return null;
}
