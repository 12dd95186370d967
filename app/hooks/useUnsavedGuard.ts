import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { confirm } from "components/kit/confirm";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";

/** Asks before an editor with changes closes. The function returned leaves without asking. */
export function useUnsavedGuard(dirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({
        title: t("common.unsaved.title"),
        message: t("common.unsaved.message"),
        confirmLabel: t("common.unsaved.discard"),
        cancelLabel: t("common.unsaved.keep"),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    saved.current = true;
    navigation.goBack();
  }, [navigation]);
}
