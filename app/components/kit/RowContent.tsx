import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space, type Tone } from "utils/theme";
import type { Glyph } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Txt } from "./Txt";

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  tone?: Tone;
}

export function RowContent({
  title,
  subtitle,
  icon,
  tone,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={rowStyles.words}>
        <Txt variant="strong" tone={tone === "danger" ? tone : "text"}>
          {title}
        </Txt>
        {subtitle ? (
          <Txt variant="caption" tone="muted">
            {subtitle}
          </Txt>
        ) : null}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 72,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: "45%" },
});
