import { invalidatePath } from "api/queryClient";
import { QuickControls } from "components/commands/QuickControls";
import { BatteryCard } from "components/dashboard/BatteryCard";
import { CarTitle } from "components/dashboard/CarTitle";
import { DrivingRow } from "components/dashboard/DrivingRow";
import { BudgetNotice } from "components/dashboard/BudgetNotice";
import { MiniMap } from "components/dashboard/MiniMap";
import { StatusLine } from "components/dashboard/StatusLine";
import { Tiles } from "components/dashboard/Tiles";
import { TireCard } from "components/dashboard/TireCard";
import { Screen } from "components/kit/Screen";
import { SettingsButton } from "components/settings/SettingsButton";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { AccountProblem } from "components/welcome/AccountProblem";

import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";

export function DashboardScreen(): ReactElement {
  const { id } = useVehicle();
  return (
    <Screen
      key={id}
      leave="none"
      heading={<CarTitle />}
      action={<SettingsButton />}
      onRefresh={() => invalidatePath("/vehicles")}
      testID="dashboard"
    >
      <AccountProblem dismissible />
      <ConnectionBanner />
      <BudgetNotice />
      <StatusLine />
      <DrivingRow />
      <BatteryCard />
      <QuickControls />
      <View style={styles.pair}>
        <TireCard />
        <MiniMap />
      </View>
      <Tiles />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
});
