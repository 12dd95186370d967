export function installRouting(): void {}
