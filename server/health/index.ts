export function installHealth(): void {}
