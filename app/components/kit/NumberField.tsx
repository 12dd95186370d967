import type { ReactElement } from "react";
import { Platform } from "react-native";
import { TextField, type TextFieldProps } from "./TextField";

/** The decimal pad has no minus sign. */
const signedKeypad = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
  default: "default",
} as const);

/** Holds the text as typed; read it with `parseTypedNumber`. */
export function NumberField({
  signed = false,
  ...field
}: TextFieldProps & { signed?: boolean }): ReactElement {
  return (
    <TextField
      keyboardType={signed ? signedKeypad : "decimal-pad"}
      autoCorrect={false}
      maxLength={20}
      {...field}
    />
  );
}
