export function installHistory(): void {}
