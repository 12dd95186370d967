import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space, type Tone } from "utils/theme";
import type { Glyph } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Txt } from "./Txt";

interface HeroProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tone;
  testID?: string;
}

export function Hero({
  icon,
  title,
  message,
  tone = "green",
  testID,
}: HeroProps): ReactElement {
  return (
    <View style={styles.hero} testID={testID}>
      <IconCircle icon={icon} tone={tone} size={132} />
      <Txt variant="title" align="center" role="heading" style={styles.title}>
        {title}
      </Txt>
      {message ? (
        <Txt tone="muted" align="center">
          {message}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.m,
    paddingVertical: space.xl,
    paddingHorizontal: space.s,
  },
  title: { marginTop: space.l },
});
