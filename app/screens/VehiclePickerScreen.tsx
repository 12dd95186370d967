import { api } from "api/client";
import { selectVehicle } from "api/session";
import { AddButton } from "components/kit/AddButton";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { Screen } from "components/kit/Screen";
import { SettingsButton } from "components/settings/SettingsButton";
import { VehicleCard } from "components/vehicle/VehicleCard";
import { AccountProblem } from "components/welcome/AccountProblem";
import { SimulatedNotice } from "components/welcome/SimulatedNotice";
import { useApiMutation } from "hooks/useApiMutation";
import { useActiveVehicle } from "hooks/useVehicle";
import { useVehicles } from "hooks/useVehicles";
import { errorText } from "i18n/errorText";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { linkAccount } from "utils/linkAccount";

export function VehiclePickerScreen({
  navigation,
}: ScreenProps<"VehiclePicker">): ReactElement {
  const { t } = useTranslation();
  const vehicles = useVehicles().data ?? [];
  const active = useActiveVehicle();
  const refresh = useApiMutation(() => api.post("/vehicles/refresh"), {
    invalidates: ["/vehicles"],
  });

  const choose = (vehicleId: string): void => {
    selectVehicle(vehicleId);
    // The first choice brings the Dashboard into being, and the stack opens on it.
    if (active) navigation.popTo("Dashboard");
  };

  return (
    <Screen
      title={t("shell.picker.title")}
      leave={active ? "close" : "none"}
      action={!active && <SettingsButton />}
      onRefresh={() => refresh.mutateAsync().catch(() => undefined)}
      testID="vehicle-picker"
    >
      <AccountProblem dismissible />
      {refresh.error && (
        <Banner tone="danger" message={errorText(refresh.error)} />
      )}
      {vehicles.map((vehicle) => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          selected={vehicle.id === active?.id}
          onPress={() => choose(vehicle.id)}
        />
      ))}
      <AddButton
        label={t("shell.link.start")}
        onPress={linkAccount}
        testID="link-account"
      />
      <SimulatedNotice />
      {/* A browser has no pull to refresh. */}
      {Platform.OS === "web" && (
        <Button
          variant="quiet"
          label={t("shell.picker.refresh")}
          busy={refresh.isPending}
          onPress={() => refresh.mutate()}
          testID="refresh-vehicles"
        />
      )}
    </Screen>
  );
}
