import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { Txt } from "./Txt";

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** The error's is this with `-error`. */
  testID?: string;
}

export function Field({
  label,
  error,
  hint,
  testID,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      <Txt variant="label">{label}</Txt>
      {children}
      {error ? (
        <Txt
          variant="caption"
          tone="danger"
          role="alert"
          aria-live="polite"
          testID={testID && `${testID}-error`}
        >
          {error}
        </Txt>
      ) : hint ? (
        <Txt variant="caption" tone="muted">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.s } });
