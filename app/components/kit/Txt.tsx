import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { directionOf } from "utils/direction";
import { usePreferences } from "utils/preferences";
import { usePalette, type Tone } from "utils/theme";
import {
  maxFontScale,
  textAlignOf,
  typeStyle,
  type Alignment,
  type TextVariant,
} from "./typography";

interface TxtProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: Alignment;
}

export function Txt({
  variant = "body",
  tone = variant === "label" ? "muted" : "text",
  align = "start",
  style,
  ...text
}: TxtProps): ReactElement {
  const palette = usePalette();
  const language = usePreferences((preferences) => preferences.language);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale(variant)}
      {...text}
      style={[
        typeStyle(variant, language),
        {
          color: palette[tone],
          textAlign: textAlignOf(align, directionOf(language)),
        },
        style,
      ]}
    />
  );
}
