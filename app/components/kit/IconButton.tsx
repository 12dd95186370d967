import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radius } from "utils/theme";
import type { Action } from "./Button";
import type { Glyph } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Touchable } from "./Touchable";

interface IconButtonProps extends Action {
  icon: Glyph;
  disabled?: boolean;
  mirrored?: boolean;
  selected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  mirrored,
  selected,
  ...touchable
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...touchable}
      {...(selected !== undefined && {
        role: "switch",
        "aria-checked": selected,
      })}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.bubble}
    >
      <IconCircle
        icon={icon}
        tone={selected ? "onGreen" : "text"}
        mirrored={mirrored}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ bubble: { borderRadius: radius.pill } });
