export function installCommands(): void {}
