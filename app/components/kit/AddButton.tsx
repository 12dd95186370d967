import Add from "@material-symbols/svg-400/rounded/add.svg";
import type { ReactElement } from "react";
import { radius, space, themedStyles } from "utils/theme";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

export function AddButton({
  label,
  onPress,
  ...touchable
}: Action & { disabled?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchable} onPress={() => onPress()} style={styles.outline}>
      <Icon icon={Add} />
      <Txt variant="strong" style={styles.label}>
        {label}
      </Txt>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  outline: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: palette.muted,
  },
  label: { flexShrink: 1 },
}));
