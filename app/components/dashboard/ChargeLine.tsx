import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import { useSnapshotFields } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";

/** Under the battery bar: what the cable is doing, and the limit. */
export function ChargeLine(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { chargeState, chargePowerKW, minutesToFull, chargeLimitPct } =
    useSnapshotFields(
      "chargeState",
      "chargePowerKW",
      "minutesToFull",
      "chargeLimitPct",
    );
  if (chargeState === null) return null;

  const progress =
    chargeState === "charging" &&
    [
      chargePowerKW !== null && format.power(chargePowerKW),
      minutesToFull !== null &&
        t("shell.charge.left", { time: format.duration(minutesToFull) }),
    ]
      .filter(Boolean)
      .join(t("common.factSeparator"));

  return (
    <View style={styles.line}>
      <Txt
        variant="caption"
        tone={chargeState === "charging" ? "green" : "muted"}
        testID="charge-line"
      >
        {progress || t(`shell.charge.${chargeState}`)}
      </Txt>
      {chargeLimitPct !== null && (
        <Txt variant="caption" tone="muted">
          {t("shell.charge.limit", { percent: format.percent(chargeLimitPct) })}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: space.s,
  },
});
