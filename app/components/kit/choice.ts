export type ChoiceValue = string | number | boolean | null;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

export interface ChoiceGroupProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  disabled?: boolean;
  /** Each option's is this, a dash and its value. */
  testID?: string;
}

export interface SingleChoiceProps<Value> extends ChoiceGroupProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
