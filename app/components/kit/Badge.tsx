import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, tintOf, usePalette, type Tone } from "utils/theme";
import { Icon, type Glyph } from "./Icon";
import { Txt } from "./Txt";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  testID?: string;
}

export function Badge({
  label,
  tone = "muted",
  icon,
  testID,
}: BadgeProps): ReactElement {
  const backgroundColor = tintOf(usePalette(), tone);
  return (
    // The outer row keeps the pill as narrow as its words, in a row or a column.
    <View style={styles.holder}>
      <View style={[styles.pill, { backgroundColor }]} testID={testID}>
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <Txt variant="caption" tone={tone} style={styles.label}>
          {label}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: "row", alignItems: "center", flexShrink: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
