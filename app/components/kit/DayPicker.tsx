import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { Field, type FieldProps } from "./Field";
import { MultiChips } from "./MultiChips";

interface DayPickerProps extends FieldProps {
  /** Day 0 is Sunday. */
  value: readonly number[];
  onChange: (days: number[]) => void;
}

export function DayPicker({
  value,
  onChange,
  ...field
}: DayPickerProps): ReactElement {
  const format = useFormat();
  const options = Array.from({ length: 7 }, (_, day) => ({
    value: day,
    label: format.weekday(day),
  }));
  return (
    <Field {...field}>
      <MultiChips
        label={field.label}
        options={options}
        values={value}
        onChange={onChange}
        testID={field.testID}
      />
    </Field>
  );
}
