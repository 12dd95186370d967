import { IconCircle } from "components/kit/IconCircle";
import { Touchable } from "components/kit/Touchable";
import { Txt } from "components/kit/Txt";
import { useCommandText } from "hooks/useCommandText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles, TOUCH_TARGET } from "utils/theme";
import { Spinner } from "./Spinner";
import type { TileName } from "utils/controlTiles";
import { useTile } from "hooks/useTile";

const tones = { on: "onGreen", open: "warning" } as const;

export function ControlTile({
  name,
  testID,
}: {
  name: TileName;
  testID: string;
}): ReactElement {
  const { t } = useTranslation();
  const text = useCommandText();
  const styles = useStyles();
  const { tile, control } = useTile(name);
  const { state, pending, bar } = control;

  const missing = bar === "not_available" || bar === "not_permitted";
  const succeeded = state?.status === "ok";
  // A tile with a state of its own shows success by that state.
  const progress =
    state && (pending || (succeeded && !tile.state))
      ? text.status(state)
      : null;
  const caption = missing
    ? t(`commands.errors.${bar}`)
    : (progress ?? tile.state);

  return (
    <Touchable
      onPress={() => void control.send(tile.command, tile.params)}
      disabled={control.disabled || pending}
      aria-busy={pending}
      accessibilityHint={text.summary(tile.command, tile.params ?? {})}
      style={[
        styles.tile,
        (pending || missing) && styles.readable,
        missing && styles.missing,
      ]}
      testID={testID}
    >
      {pending ? (
        <View style={styles.spinner}>
          <Spinner testID={testID} />
        </View>
      ) : (
        <IconCircle
          icon={tile.icon}
          tone={missing ? "muted" : tile.lit ? tones[tile.lit] : "text"}
        />
      )}
      <View style={styles.words}>
        <Txt variant="strong" tone={missing ? "muted" : "text"} align="center">
          {tile.title}
        </Txt>
        <Txt
          variant="caption"
          tone={succeeded ? "green" : "muted"}
          align="center"
          aria-live="polite"
          style={styles.caption}
          testID={`${testID}-state`}
        >
          {caption}
        </Txt>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: "28%",
    alignItems: "center",
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  readable: { opacity: 1 },
  missing: {
    backgroundColor: palette.page,
    borderWidth: 1,
    borderColor: palette.raised,
  },
  spinner: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: palette.raised,
  },
  words: { alignSelf: "stretch" },
  caption: { minHeight: space.l },
}));
