import type { VehicleLink } from "@companion/core/vehicle";
import { api } from "api/client";
import { vehiclesQuery } from "api/queries";
import { queryClient, underPath } from "api/queryClient";
import { selectVehicle, storeCredentials, useSession } from "api/session";
import { showProblem } from "./accountActivity";
import { eraseVehicleData, runSignOutTasks } from "./phoneData";

function dropToken(): Promise<void> {
  const { serverUrl } = useSession.getState();
  return storeCredentials({ serverUrl, token: null });
}

/** Signs out at once, also without a network; the server is asked to revoke the token. */
export function signOut(): Promise<void> {
  api.delete("/auth/session").catch(() => undefined);
  return dropToken();
}

export async function unlinkVehicle(vehicleId: string): Promise<void> {
  await api.delete(`/vehicles/${vehicleId}`);
  await eraseVehicleData(vehicleId);
  queryClient.setQueryData<VehicleLink[]>(vehiclesQuery.queryKey, (vehicles) =>
    vehicles?.filter(({ id }) => id !== vehicleId),
  );
  selectVehicle(null);
  queryClient.removeQueries(underPath(`/vehicles/${vehicleId}`));
}

export async function deleteAccount(): Promise<void> {
  const vehicles = await api.get<VehicleLink[]>("/vehicles");
  await api.delete("/me");
  await Promise.all(vehicles.map(({ id }) => eraseVehicleData(id)));
  await dropToken();
}

/** However the sign-in ends, the next person to use this phone finds nothing of it. */
export function clearUpAfterSignOut(): void {
  useSession.subscribe(({ token }, before) => {
    if (token !== null || before.token === null) return;
    selectVehicle(null);
    showProblem(null);
    queryClient.clear();
    void runSignOutTasks();
  });
}
