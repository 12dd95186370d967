import type { ReactElement } from "react";
import { Field, type FieldProps } from "./Field";
import { InputBox, type InputBoxProps } from "./InputBox";

export type TextFieldProps = FieldProps & Omit<InputBoxProps, "invalid">;

export function TextField({
  label,
  error,
  hint,
  ...input
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint} testID={input.testID}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}
