import type { ReactElement } from "react";
import { View } from "react-native";
import { haptics } from "utils/haptics";
import { radius, space, themedStyles, TOUCH_TARGET } from "utils/theme";
import type { ChoiceValue, SingleChoiceProps } from "./choice";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

export function Segmented<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  disabled,
  testID,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.track}
      testID={testID}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => {
              haptics.tick();
              onChange(option.value);
            }}
            style={[styles.segment, chosen && styles.chosen]}
            testID={testID && `${testID}-${option.value}`}
          >
            <Txt
              variant={options.length > 3 ? "caption" : "body"}
              align="center"
              style={chosen && styles.chosenLabel}
            >
              {option.label}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: TOUCH_TARGET / 2 + 4,
    borderWidth: 1,
    borderColor: palette.line,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: palette.text },
  chosenLabel: { color: palette.page },
}));
