import type { VehicleLink } from "@companion/core/vehicle";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { vehiclesQuery } from "api/queries";
import { useSession } from "api/session";

export function useVehicles(): UseQueryResult<VehicleLink[]> {
  const signedIn = useSession(({ token }) => token !== null);
  return useQuery({ ...vehiclesQuery, enabled: signedIn });
}
