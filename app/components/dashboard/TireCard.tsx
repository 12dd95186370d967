import type { AlertRule } from "@companion/core/alertRule";
import { tires, type Tire } from "@companion/core/snapshot";
import { Card } from "components/kit/Card";
import { Directed } from "components/kit/Directed";
import { Txt } from "components/kit/Txt";
import { useApi } from "hooks/useApi";
import { useFormat } from "hooks/useFormat";
import { useSnapshot } from "hooks/useSnapshot";
import { useVehiclePath } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { CarFromAbove } from "./CarFromAbove";

export function TireCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pressures = useSnapshot((snapshot) => snapshot.tirePressureBar);
  const rules = useApi<AlertRule[]>(useVehiclePath("/rules")).data;
  // "Low" means what the user has set for the alert, so that the two never disagree.
  const lowBelow =
    rules?.find(({ type }) => type === "tirePressure")?.threshold ?? 0;
  const low = tires.filter((tire) => (pressures[tire] ?? Infinity) < lowBelow);

  const side = (...sideTires: Tire[]): ReactElement => (
    <View style={styles.side}>
      {sideTires.map((tire) => (
        <View
          key={tire}
          accessible
          role="img"
          aria-label={t(
            low.includes(tire) ? "shell.tires.low" : "shell.tires.reading",
            {
              tire: t(`shell.tires.${tire}`),
              pressure: format.pressure(pressures[tire]),
            },
          )}
        >
          <Txt
            variant="strong"
            align="center"
            tone={low.includes(tire) ? "warning" : "text"}
            testID={`tire-${tire}`}
          >
            {format.parts("pressure", pressures[tire]).value}
          </Txt>
        </View>
      ))}
    </View>
  );

  return (
    <Card style={styles.card}>
      <Txt variant="label" tone="muted">
        {t("shell.tires.title", { unit: format.unit("pressure") })}
      </Txt>
      {/* The car's left stays on the left in Arabic. */}
      <Directed direction="ltr" style={styles.car}>
        {side("fl", "rl")}
        <CarFromAbove low={low} />
        {side("fr", "rr")}
      </Directed>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 150, gap: space.s },
  car: { flexDirection: "row", justifyContent: "center", gap: space.xs },
  side: {
    justifyContent: "space-between",
    paddingTop: 17,
    paddingBottom: 19,
    minWidth: 32,
  },
});
