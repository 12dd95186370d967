import type { VehicleLink } from "@companion/core/vehicle";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { vehiclesQuery } from "api/queries";
import { useSession } from "api/session";

export function useVehicles(): UseQueryResult<VehicleLink[]> {
  const signedIn = useSession(({ token }) => token !== null);
  // A screen that mounts on an error must not retry, or it would replace the error with a spinner.
  return useQuery({ ...vehiclesQuery, enabled: signedIn, retryOnMount: false });
}
