import { chargeLimitRange } from "@companion/core/commandCatalogue";
import Add from "@material-symbols/svg-400/rounded/add.svg";
import Remove from "@material-symbols/svg-400/rounded/remove.svg";
import { IconButton } from "components/kit/IconButton";
import { Segmented } from "components/kit/Segmented";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { haptics } from "utils/haptics";
import { space } from "utils/theme";
import { DAILY_LIMIT } from "./LimitBar";

interface LimitPresetsProps {
  value: number | null;
  onChoose: (percent: number) => void;
  disabled: boolean;
}

const { min, max } = chargeLimitRange;
const presets = [
  { name: "daily", value: DAILY_LIMIT },
  { name: "trip", value: max },
] as const;
/** The narrowest screen on which both presets fit with their numbers. */
const ROOMY_WIDTH = 360;

/** The two usual limits, between buttons for the single points that a drag skips. */
export function LimitPresets({
  value,
  onChoose,
  disabled,
}: LimitPresetsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ROOMY_WIDTH;
  const label = t("charging.limit.label");

  function nudge(direction: "less" | "more"): ReactElement {
    const next =
      value === null ? null : value + (direction === "less" ? -1 : 1);
    return (
      <IconButton
        icon={direction === "less" ? Remove : Add}
        label={t(`common.${direction}`, { label })}
        disabled={disabled || next === null || next < min || next > max}
        onPress={() => {
          haptics.tick();
          onChoose(next!);
        }}
        testID={`limit-${direction}`}
      />
    );
  }

  return (
    <View style={styles.row}>
      {nudge("less")}
      <View style={styles.presets}>
        <Segmented
          label={t("charging.limit.presets")}
          options={presets.map(({ name, value }) => ({
            value,
            label: roomy
              ? `${t(`charging.limit.${name}`)} ${format.percent(value)}`
              : t(`charging.limit.${name}`),
          }))}
          value={value}
          onChange={onChoose}
          disabled={disabled}
          testID="limit-preset"
        />
      </View>
      {nudge("more")}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.s },
  presets: { flex: 1 },
});
