import { selectVehicle } from "api/session";
import { navigationRef } from "navigation/navigationRef";
import { useEffect, useState } from "react";
import { notifier } from "utils/notifier";
import type { NoticeTarget } from "utils/notifierTypes";
import { useActiveVehicle } from "./useVehicle";
import { useVehicles } from "./useVehicles";

/** Follows a tapped notification, once its car is known and that car's screens exist. */
export function useNoticeOpener(): (target: NoticeTarget) => void {
  const [target, setTarget] = useState<NoticeTarget | null>(null);
  const vehicles = useVehicles().data;
  const activeId = useActiveVehicle()?.id;

  useEffect(() => notifier.onOpen(setTarget), []);

  useEffect(() => {
    if (!target || !vehicles) return;
    const isLinked = vehicles.some(({ id }) => id === target.vehicleId);
    if (isLinked && activeId !== target.vehicleId)
      return selectVehicle(target.vehicleId);
    setTarget(null);
    if (!isLinked) return;
    if (target.screen === "Alert")
      navigationRef.navigate("Alert", { alertId: target.alertId });
    else navigationRef.navigate(target.screen);
  }, [target, vehicles, activeId]);

  return setTarget;
}
