export function installVehicles(): void {}
