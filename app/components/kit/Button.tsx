import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import {
  radius,
  space,
  themedStyles,
  TOUCH_TARGET,
  usePalette,
} from "utils/theme";
import { Icon, type Glyph } from "./Icon";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

const tones = {
  primary: "onGreen",
  secondary: "green",
  danger: "danger",
  quiet: "muted",
} as const;

/** What a banner or an empty state offers to do next. */
export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}

interface ButtonProps extends Action {
  variant?: keyof typeof tones;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  busy = false,
  disabled = false,
  compact = false,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = tones[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      testID={testID}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        busy && styles.busy,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={compact ? 20 : 24} />
      )}
      <Txt
        variant={compact || variant === "quiet" ? "strong" : "heading"}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Txt>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: palette.green },
  secondary: { borderWidth: 1.5, borderColor: palette.green },
  danger: { borderWidth: 1.5, borderColor: palette.danger },
  quiet: { minHeight: TOUCH_TARGET },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.l },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
}));
