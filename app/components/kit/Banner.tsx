import ErrorMark from "@material-symbols/svg-400/rounded/error.svg";
import Check from "@material-symbols/svg-400/rounded/check_circle.svg";
import Info from "@material-symbols/svg-400/rounded/info.svg";
import Warning from "@material-symbols/svg-400/rounded/warning.svg";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, tintOf, usePalette } from "utils/theme";
import { Button, type Action } from "./Button";
import { Icon, type Glyph } from "./Icon";
import { Txt } from "./Txt";

const icons = {
  muted: Info,
  green: Check,
  warning: Warning,
  danger: ErrorMark,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof icons;
  icon?: Glyph;
  action?: Action;
  testID?: string;
}

export function Banner({
  message,
  title,
  tone = "muted",
  icon = icons[tone],
  action,
  testID,
}: BannerProps): ReactElement {
  const backgroundColor = tintOf(usePalette(), tone);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
      testID={testID}
    >
      <Icon icon={icon} tone={tone} size={22} />
      <View style={styles.words}>
        {title ? <Txt variant="strong">{title}</Txt> : null}
        <Txt>{message}</Txt>
        {action && (
          <View style={styles.action}>
            <Button
              variant="secondary"
              compact
              testID={testID && `${testID}-action`}
              {...action}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", maxWidth: "100%", marginTop: space.s },
});
