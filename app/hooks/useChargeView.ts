import { chargeViewOf, type ChargeView } from "@companion/core/charging";
import { useSnapshot } from "./useSnapshot";

export function useChargeView(): ChargeView {
  return useSnapshot((snapshot) => chargeViewOf(snapshot, Date.now()));
}
