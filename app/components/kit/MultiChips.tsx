import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip, chipStyles } from "./Chip";
import type { ChoiceGroupProps, ChoiceValue } from "./choice";

interface MultiChipsProps<Value> extends ChoiceGroupProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChips<Value extends ChoiceValue>({
  label,
  options,
  values,
  onChange,
  disabled,
  testID,
}: MultiChipsProps<Value>): ReactElement {
  const toggle = (tapped: Value): void =>
    onChange(
      options
        .map((option) => option.value)
        .filter((value) => values.includes(value) !== (value === tapped)),
    );

  return (
    <View
      role="group"
      aria-label={label}
      style={chipStyles.group}
      testID={testID}
    >
      {options.map(({ value, label: name }) => (
        <Chip
          key={String(value)}
          role="checkbox"
          label={name}
          chosen={values.includes(value)}
          disabled={disabled}
          onPress={() => toggle(value)}
          testID={testID && `${testID}-${value}`}
        />
      ))}
    </View>
  );
}
