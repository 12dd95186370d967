import type { ReactElement } from "react";
import { View } from "react-native";
import { haptics } from "utils/haptics";
import { radius, themedStyles } from "utils/theme";
import { RowContent, rowStyles, type RowContentProps } from "./RowContent";
import { Touchable } from "./Touchable";

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

/** The whole row is the switch, so a thumb cannot miss it. */
export function ToggleRow({
  value,
  onChange,
  disabled,
  testID,
  ...words
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const toggle = (): void => {
    haptics.tick();
    onChange(!value);
  };
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={toggle}
      disabled={disabled}
      style={rowStyles.row}
      testID={testID}
    >
      <RowContent {...words} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 52,
    height: 32,
    padding: 4,
    flexDirection: "row",
    borderRadius: radius.pill,
    backgroundColor: palette.line,
  },
  trackOn: { justifyContent: "flex-end", backgroundColor: palette.green },
  knob: {
    width: 24,
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
  },
  knobOn: { backgroundColor: palette.onGreen },
}));
