import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  radius,
  tintOf,
  TOUCH_TARGET,
  usePalette,
  type Tone,
} from "utils/theme";
import { Icon, type Glyph } from "./Icon";

interface IconCircleProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
  mirrored?: boolean;
  testID?: string;
}

export function IconCircle({
  icon,
  tone = "text",
  size = TOUCH_TARGET,
  mirrored,
  testID,
}: IconCircleProps): ReactElement {
  const palette = usePalette();
  const backgroundColor =
    tone === "onGreen" ? palette.green : tintOf(palette, tone);
  return (
    <View
      testID={testID}
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        icon={icon}
        tone={tone}
        size={Math.round(size * 0.54)}
        mirrored={mirrored}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
