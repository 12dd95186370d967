import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { haptics } from "utils/haptics";
import { radius, space, themedStyles, TOUCH_TARGET } from "utils/theme";
import type { Action } from "./Button";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

interface ChipProps extends Action {
  role: "radio" | "checkbox";
  chosen: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  chosen,
  onPress,
  ...touchable
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchable}
      aria-checked={chosen}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
      style={[styles.chip, chosen && styles.chosen]}
    >
      <Txt tone={chosen ? "onGreen" : "text"} align="center">
        {label}
      </Txt>
    </Touchable>
  );
}

export const chipStyles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
});

const useStyles = themedStyles((palette) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: space.l,
    borderRadius: radius.pill,
    backgroundColor: palette.raised,
  },
  chosen: { backgroundColor: palette.green },
}));
