export function installAccounts(): void {}
