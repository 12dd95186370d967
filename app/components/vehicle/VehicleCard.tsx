import type { VehicleLink } from "@companion/core/vehicle";
import DirectionsCar from "@material-symbols/svg-400/rounded/directions_car.svg";
import { Badge } from "components/kit/Badge";
import { Card } from "components/kit/Card";
import { IconCircle } from "components/kit/IconCircle";
import { Txt } from "components/kit/Txt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";

const VIN_TAIL = 5;

interface Props {
  vehicle: VehicleLink;
  selected?: boolean;
  onPress?: () => void;
}

export function VehicleCard({
  vehicle,
  selected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { displayName, model, vin, accessType, relinkRequired, active } =
    vehicle;
  const vinTail = vin.slice(-VIN_TAIL);
  return (
    <Card
      selected={selected}
      onPress={onPress}
      style={styles.card}
      testID={`vehicle-${vin}`}
    >
      <IconCircle icon={DirectionsCar} tone={selected ? "green" : "text"} />
      <View style={styles.text}>
        <Txt variant="heading">{displayName}</Txt>
        <Txt tone="muted">
          {t("shell.picker.modelAndVin", { model, vinTail })}
        </Txt>
        {accessType === "driver" && (
          <Badge tone="muted" label={t("shell.picker.shared")} />
        )}
        {(relinkRequired || !active) && (
          <Badge
            tone="warning"
            label={t(
              `shell.connection.${relinkRequired ? "relink_required" : "access_lost"}.title`,
            )}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.l },
  text: { flex: 1, alignItems: "flex-start", gap: space.xs },
});
