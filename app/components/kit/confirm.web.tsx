import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { space, themedStyles } from "utils/theme";
import { create } from "zustand";
import { Button } from "./Button";
import type { Question } from "./question";
import { Txt } from "./Txt";

type OpenQuestion = Question & { resolve: (accepted: boolean) => void };

const useOpenQuestion = create<{ open: OpenQuestion | null }>(() => ({
  open: null,
}));

function answer(accepted: boolean): void {
  useOpenQuestion.getState().open?.resolve(accepted);
  useOpenQuestion.setState({ open: null });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) =>
    useOpenQuestion.setState({ open: { ...question, resolve } }),
  );
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open } = useOpenQuestion();
  if (!open) return null;

  return (
    <Modal
      transparent
      aria-label={open.title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog} testID="confirm">
          <Txt variant="heading" role="heading" align="center">
            {open.title}
          </Txt>
          {open.message ? (
            <Txt tone="muted" align="center">
              {open.message}
            </Txt>
          ) : null}
          {/* Cancel comes first in the document, so it takes the focus. */}
          <View style={styles.answers}>
            <Button
              variant="quiet"
              label={open.cancelLabel ?? t("common.cancel")}
              onPress={() => answer(false)}
              testID="confirm-cancel"
            />
            <Button
              variant={open.destructive ? "danger" : "primary"}
              label={open.confirmLabel}
              onPress={() => answer(true)}
              testID="confirm-accept"
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xl,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 360,
    gap: space.s,
    padding: space.xl,
    paddingBottom: space.l,
    borderRadius: space.xl,
    backgroundColor: palette.card,
  },
  answers: {
    flexDirection: "column-reverse",
    gap: space.s,
    marginTop: space.l,
  },
}));
