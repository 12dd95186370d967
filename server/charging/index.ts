export function installCharging(): void {}
