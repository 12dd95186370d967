import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space, type Tone } from "utils/theme";
import { Button, type Action } from "./Button";
import type { Glyph } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Txt } from "./Txt";

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "muted",
  action,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state} testID={testID}>
      <IconCircle icon={icon} tone={tone} size={88} />
      <View style={styles.words}>
        <Txt variant="heading" align="center">
          {title}
        </Txt>
        {message ? (
          <Txt tone="muted" align="center">
            {message}
          </Txt>
        ) : null}
      </View>
      {action && (
        <Button
          variant="secondary"
          compact
          testID={testID && `${testID}-action`}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.l,
    paddingVertical: space.xxl,
    paddingHorizontal: space.l,
  },
  words: { gap: space.s, maxWidth: 340 },
});
