import type { AlertEvent } from "@companion/core/alert";
import { useNavigation } from "@react-navigation/native";
import { selectVehicle } from "api/session";
import { Button } from "components/kit/Button";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LockNow } from "./LockNow";

const nextScreens = {
  lowBattery: "Stations",
  chargeComplete: "Charging",
  tirePressure: "Dashboard",
  speed: "LiveMap",
  unlocked: "Controls",
  sentry: "LiveMap",
  automation: "Automations",
} as const;

/** The one thing that the reader of this alert most likely wants to do. */
export function AlertAction({ alert }: { alert: AlertEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = useVehicle().id === alert.vehicleId;
  if (alert.type === "unlocked" && isActive) return <LockNow />;

  const screen = nextScreens[alert.type];
  return (
    <Button
      label={t(`alerts.detail.next.${screen}`)}
      onPress={() => {
        selectVehicle(alert.vehicleId);
        navigation.navigate(screen, undefined, { pop: true });
      }}
      testID="alert-action"
    />
  );
}
