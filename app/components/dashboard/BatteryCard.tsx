import { BatteryBar } from "components/kit/BatteryBar";
import { Card } from "components/kit/Card";
import { Figure, FigureAlignment } from "components/kit/Figure";

import { Txt } from "components/kit/Txt";
import { useConnection } from "hooks/useConnection";
import { useFormat } from "hooks/useFormat";
import { useSnapshotFields } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { space, themedStyles } from "utils/theme";
import { ChargeLine } from "./ChargeLine";

export function BatteryCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { stale } = useConnection();
  const car = useSnapshotFields(
    "batteryPct",
    "rangeKm",
    "chargeLimitPct",
    "state",
    "locked",
    "cabinC",
    "outsideC",
  );

  return (
    <Card style={styles.card}>
      <View style={styles.levels}>
        <View>
          <Txt variant="label" tone="muted">
            {t("shell.dashboard.battery")}
          </Txt>
          <Txt variant="display" testID="battery-level">
            {format.percent(car.batteryPct)}
          </Txt>
        </View>
        <View>
          <Txt variant="label" tone="muted" align="end">
            {t("shell.dashboard.range")}
          </Txt>
          <Txt variant="display" align="end" testID="range">
            {format.distance(car.rangeKm, 0)}
          </Txt>
        </View>
      </View>
      <BatteryBar
        level={car.batteryPct}
        limit={car.chargeLimitPct}
        charging={car.state === "charging" && !stale}
      />
      <ChargeLine />
      <View style={styles.rule} />
      {/* Not equal thirds: on a small phone "Unlocked" needs more than a temperature does. */}
      <View style={styles.levels}>
        <Figure
          label={t("shell.dashboard.doors")}
          value={
            car.locked === null
              ? format.number(null)
              : t(`shell.dashboard.${car.locked ? "locked" : "unlocked"}`)
          }
          tone={car.locked === false ? "warning" : "text"}
          testID="lock-state"
        />
        <Figure
          label={t("shell.dashboard.cabin")}
          value={format.temperature(car.cabinC)}
          testID="cabin-temperature"
        />
        <FigureAlignment value="end">
          <Figure
            label={t("shell.dashboard.outside")}
            value={format.temperature(car.outsideC)}
            testID="outside-temperature"
          />
        </FigureAlignment>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.m },
  levels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: space.s,
  },
  rule: { height: 1, backgroundColor: palette.line },
}));
