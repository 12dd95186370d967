export function installSchedules(): void {}
