import type { CurrentCharge } from "@companion/core/chargeSession";
import { useApi } from "./useApi";
import { useVehiclePath } from "./useVehicle";

export function useCurrentCharge(): CurrentCharge["charge"] {
  return (
    useApi<CurrentCharge>(useVehiclePath("/sessions/current")).data?.charge ??
    null
  );
}
