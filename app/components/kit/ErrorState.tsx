import CloudOff from "@material-symbols/svg-400/rounded/cloud_off.svg";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  testID?: string;
}

export function ErrorState({
  error,
  onRetry,
  testID = "load-error",
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={t("common.loadFailed")}
      message={errorText(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
      testID={testID}
    />
  );
}
