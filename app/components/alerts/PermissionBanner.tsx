import BellOff from "@material-symbols/svg-400/rounded/notifications_off.svg";
import { Banner } from "components/kit/Banner";
import { useNoticePermission } from "hooks/useNoticePermission";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { notifier } from "utils/notifier";

/** Says that notifications are off, and offers the shortest way to turn them on. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, request } = useNoticePermission();
  if (permission === undefined || permission === "granted") return null;

  const { openSettings } = notifier;
  const action =
    permission === "askable"
      ? { label: t("alerts.permission.allow"), onPress: request }
      : openSettings && {
          label: t("alerts.permission.openSettings"),
          onPress: openSettings,
        };
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t("alerts.permission.title")}
      message={t(
        action ? "alerts.permission.message" : "alerts.permission.inBrowser",
      )}
      action={action}
      testID="notifications-off"
    />
  );
}
