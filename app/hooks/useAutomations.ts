import type { Automation } from "@companion/core/automation";
import { SECOND } from "@companion/core/time";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApi } from "./useApi";
import { useVehiclePath } from "./useVehicle";

/** The active car's automations. A run under way is followed even without the live channel. */
export function useAutomations(): UseQueryResult<Automation[]> {
  return useApi<Automation[]>(useVehiclePath("/automations"), {
    refetchInterval: ({ state }) =>
      state.data?.some(({ lastRun }) => lastRun?.result === null)
        ? 3 * SECOND
        : false,
  });
}
