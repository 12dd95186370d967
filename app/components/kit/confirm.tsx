import { i18n } from "i18n";
import { Alert } from "react-native";
import type { Question } from "./question";

/** The system's own dialog, which alone can rise above a native sheet. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
}: Question): Promise<boolean> {
  return new Promise((answer) =>
    Alert.alert(
      title,
      message,
      [
        {
          text: cancelLabel ?? i18n.t("common.cancel"),
          style: "cancel",
          onPress: () => answer(false),
        },
        {
          text: confirmLabel,
          style: destructive ? "destructive" : "default",
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    ),
  );
}

/** Only the browser has to draw the dialog itself. */
export function ConfirmHost(): null {
  return null;
}
