export function installAutomations(): void {}
