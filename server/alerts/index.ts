export function installAlerts(): void {}
