export function installMaker(): void {}
