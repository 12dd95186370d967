import type { ComponentType, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { SvgProps } from "react-native-svg";
import { useDirection } from "utils/direction";
import { usePalette, type Tone } from "utils/theme";

/** The default export of a Material Symbols `.svg` file. */
export type Glyph = ComponentType<SvgProps>;

interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  /** For an icon that points along the reading direction. */
  mirrored?: boolean;
  testID?: string;
}

export function Icon({
  icon: Drawing,
  size = 24,
  tone = "text",
  mirrored = false,
  testID,
}: IconProps): ReactElement {
  const palette = usePalette();
  const rightToLeft = useDirection() === "rtl";
  return (
    <View
      aria-hidden
      testID={testID}
      style={mirrored && rightToLeft && styles.mirrored}
    >
      <Drawing width={size} height={size} fill={palette[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
