export function installAnalytics(): void {}
