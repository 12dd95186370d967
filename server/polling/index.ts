export function installPolling(): void {}
