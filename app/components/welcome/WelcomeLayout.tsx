import { Hero } from "components/kit/Hero";
import type { Glyph } from "components/kit/Icon";
import { Screen } from "components/kit/Screen";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";

interface Props extends PropsWithChildren {
  icon: Glyph;
  title: string;
  message: string;
  /** In the top corner. */
  action: ReactNode;
  buttons: ReactNode;
}

export function WelcomeLayout({
  action,
  buttons,
  children,
  ...hero
}: Props): ReactElement {
  return (
    <Screen leave="none" action={action} footer={buttons} testID="welcome">
      <View style={styles.hero}>
        <Hero {...hero} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center", paddingVertical: space.l },
});
