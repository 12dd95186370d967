import type { VehicleLink } from "@companion/core/vehicle";
import { useSession } from "api/session";
import { useState } from "react";
import { useVehicles } from "./useVehicles";

export function useActiveVehicle(): VehicleLink | undefined {
  const activeId = useSession(({ activeVehicleId }) => activeVehicleId);
  return useVehicles().data?.find(({ id }) => id === activeId);
}

/** The active car, for screens that exist only while there is one. */
export function useVehicle(): VehicleLink {
  const active = useActiveVehicle();
  // After an unlink a screen can draw once more before the navigator removes it.
  const [atMount] = useState(active);
  const vehicle = active ?? atMount;
  if (!vehicle) throw new Error("This screen needs an active car");
  return vehicle;
}

export function useVehiclePath(below = ""): string {
  return `/vehicles/${useVehicle().id}${below}`;
}
