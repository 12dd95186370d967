import { isOnItsWay, type ChargeSchedule } from "@companion/core/schedule";
import { SECOND } from "@companion/core/time";
import type { UseQueryResult } from "@tanstack/react-query";
import { useApi } from "./useApi";
import { useVehiclePath } from "./useVehicle";

/** The live channel usually tells first. */
const PENDING_POLL_MS = 5 * SECOND;

export function useSchedules(): UseQueryResult<ChargeSchedule[]> {
  return useApi<ChargeSchedule[]>(useVehiclePath("/schedules"), {
    refetchInterval: ({ state }) =>
      state.data?.some(isOnItsWay) ? PENDING_POLL_MS : false,
  });
}
