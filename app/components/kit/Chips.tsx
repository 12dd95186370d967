import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip, chipStyles } from "./Chip";
import type { ChoiceValue, SingleChoiceProps } from "./choice";

export function Chips<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  disabled,
  testID,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={chipStyles.group}
      testID={testID}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          testID={testID && `${testID}-${option.value}`}
        />
      ))}
    </View>
  );
}
