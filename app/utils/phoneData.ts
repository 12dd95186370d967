type VehicleEraser = (vehicleId: string) => Promise<void>;
type SignOutTask = () => Promise<void>;

const vehicleErasers: VehicleEraser[] = [];
const signOutTasks: SignOutTask[] = [];

/** For what a feature keeps on the phone about a car. Runs at unlink and at account deletion. */
export function onVehicleErased(eraser: VehicleEraser): void {
  vehicleErasers.push(eraser);
}

export function onSignedOut(task: SignOutTask): void {
  signOutTasks.push(task);
}

export async function eraseVehicleData(vehicleId: string): Promise<void> {
  await Promise.allSettled(vehicleErasers.map((erase) => erase(vehicleId)));
}

export async function runSignOutTasks(): Promise<void> {
  await Promise.allSettled(signOutTasks.map((task) => task()));
}
