import Close from "@material-symbols/svg-400/rounded/close.svg";
import { useNavigation } from "@react-navigation/native";
import { Button } from "components/kit/Button";
import { IconButton } from "components/kit/IconButton";
import { Txt } from "components/kit/Txt";
import type { CommandControl } from "hooks/useCommand";
import { useCommandText } from "hooks/useCommandText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles } from "utils/theme";

interface CommandFailureProps {
  control: CommandControl;
  testID?: string;
}

/** Stays until it is dismissed, or the control is used again. */
export function CommandFailure({
  control: { state, retry, dismiss },
  testID,
}: CommandFailureProps): ReactElement | null {
  const { t } = useTranslation();
  const text = useCommandText();
  const styles = useStyles();
  const navigation = useNavigation();
  if (state?.status !== "failed") return null;

  const inDoubt =
    state.errorCode === "outcome_unknown" || state.errorCode === "no_answer";
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.box, inDoubt && styles.doubt]}
    >
      <View style={styles.words}>
        <Txt variant="strong" tone={inDoubt ? "warning" : "danger"}>
          {text.summary(state.command, state.params)}
        </Txt>
        <Txt testID={testID}>{text.failure(state)}</Txt>
        <View style={styles.actions}>
          {retry && (
            <Button
              compact
              variant="secondary"
              label={t("common.retry")}
              onPress={retry}
              testID={testID && `${testID}-retry`}
            />
          )}
          {state.errorCode === "key_required" && (
            <Button
              compact
              variant="secondary"
              label={t("commands.key.title")}
              onPress={() => navigation.navigate("AddKey")}
            />
          )}
        </View>
      </View>
      <IconButton
        icon={Close}
        label={t("commands.dismiss")}
        onPress={dismiss}
        testID={testID && `${testID}-dismiss`}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.s,
    padding: space.m,
    paddingStart: space.l,
    borderRadius: radius.card,
    backgroundColor: palette.dangerTint,
  },
  doubt: { backgroundColor: palette.warningTint },
  words: { flex: 1, gap: space.xs },
  actions: { alignItems: "flex-start" },
}));
