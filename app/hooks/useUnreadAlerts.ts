import type { Unread } from "@companion/core/alert";
import { useApi } from "./useApi";

/** Across all of the user's cars. It stops at `UNREAD_CAP`. */
export function useUnreadAlerts(): number {
  return useApi<Unread>("/alerts/unread").data?.count ?? 0;
}
