import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { Txt } from "./Txt";

interface SectionProps {
  title: string;
  note?: string;
  action?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function Section({
  title,
  note,
  action,
  children,
  testID,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section} testID={testID}>
      <View style={styles.head}>
        <Txt
          variant="heading"
          role="heading"
          aria-level={2}
          style={styles.title}
        >
          {title}
        </Txt>
        {action}
      </View>
      {children}
      {note ? (
        <Txt variant="caption" tone="muted">
          {note}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.m, marginTop: space.s },
  head: { flexDirection: "row", alignItems: "center", gap: space.m },
  title: { flex: 1 },
});
