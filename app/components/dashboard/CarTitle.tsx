import ArrowDown from "@material-symbols/svg-400/rounded/keyboard_arrow_down.svg";
import { useNavigation } from "@react-navigation/native";
import { Icon } from "components/kit/Icon";
import { Touchable } from "components/kit/Touchable";
import { Txt } from "components/kit/Txt";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space, TOUCH_TARGET } from "utils/theme";

export function CarTitle(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useVehicle();
  return (
    <Touchable
      aria-label={t("shell.dashboard.switchCar", { name: displayName })}
      onPress={() => navigation.navigate("VehiclePicker")}
      style={styles.title}
      testID="switch-vehicle"
    >
      <Txt
        variant="title"
        numberOfLines={1}
        style={styles.name}
        testID="vehicle-name"
      >
        {displayName}
      </Txt>
      <Icon icon={ArrowDown} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: TOUCH_TARGET,
  },
  name: { flexShrink: 1 },
});
