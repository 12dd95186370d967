export function installStations(): void {}
