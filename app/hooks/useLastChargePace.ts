import type { ChargeSession } from "@companion/core/chargeSession";
import type { Page } from "@companion/core/page";
import { MINUTE } from "@companion/core/time";
import { useApi } from "./useApi";
import { useVehiclePath } from "./useVehicle";

const SESSIONS_SEARCHED = 10;
const TELLING_PCT = 10;

/** Minutes for each point of level in the latest AC charge that was long enough to tell. */
export function useLastChargePace(): number | null {
  const { data } = useApi<Page<ChargeSession>>(useVehiclePath("/sessions"), {
    params: { limit: SESSIONS_SEARCHED },
  });
  for (const { type, start, end, startPct, endPct } of data?.items ?? []) {
    const gained = startPct === null || endPct === null ? 0 : endPct - startPct;
    if (type === "AC" && gained >= TELLING_PCT)
      return (Date.parse(end) - Date.parse(start)) / MINUTE / gained;
  }
  return null;
}
