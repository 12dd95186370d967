import type { Health } from "@companion/core/health";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApi } from "hooks/useApi";
import { useVehicle, useVehiclePath } from "hooks/useVehicle";

export function useHealth(): UseQueryResult<Health> {
  // Part of the key, since Tesla naming the trim, or another phone, can change it.
  const { nominalCapacityKWh } = useVehicle();
  return useApi(useVehiclePath("/health"), {
    params: { nominal: String(nominalCapacityKWh) },
  });
}
