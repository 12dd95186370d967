import { roundTo } from "@companion/core/units";
import Add from "@material-symbols/svg-400/rounded/add.svg";
import Remove from "@material-symbols/svg-400/rounded/remove.svg";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { haptics } from "utils/haptics";
import { space } from "utils/theme";
import { IconButton } from "./IconButton";
import { Txt } from "./Txt";

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  format?: (value: number) => string;
  /** The value is a wish that is not confirmed yet. */
  pending?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  format,
  pending = false,
  disabled = false,
  testID,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { editable } = useFormat();
  const move = (by: number): void => {
    haptics.tick();
    onChange(Math.min(max, Math.max(min, roundTo(value + by, 6))));
  };

  return (
    <View role="group" aria-label={label} style={styles.row} testID={testID}>
      <IconButton
        icon={Remove}
        label={t("common.less", { label })}
        onPress={() => move(-step)}
        disabled={disabled || value <= min}
        testID={testID && `${testID}-less`}
      />
      <Txt
        variant="title"
        tone={disabled || pending ? "muted" : "text"}
        align="center"
        aria-live="polite"
        style={styles.value}
        testID={testID && `${testID}-value`}
      >
        {(format ?? editable)(value)}
      </Txt>
      <IconButton
        icon={Add}
        label={t("common.more", { label })}
        onPress={() => move(step)}
        disabled={disabled || value >= max}
        testID={testID && `${testID}-more`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.m },
  value: { flexGrow: 1, flexShrink: 1 },
});
