export function installBudget(): void {}
