import Bell from "@material-symbols/svg-400/rounded/notifications_active.svg";
import { useMutation } from "@tanstack/react-query";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { useNoticePermission } from "hooks/useNoticePermission";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { notifier } from "utils/notifier";

export function TestNotification(): ReactElement {
  const { t } = useTranslation();
  const { id, displayName } = useVehicle();
  const { permission, request } = useNoticePermission();
  const test = useMutation({
    async mutationFn() {
      const answer = permission === "askable" ? await request() : permission;
      if (answer !== "granted") return false;
      await notifier.show({
        id: "test",
        title: t("alerts.test.title"),
        body: t("alerts.test.body", { name: displayName }),
        target: { screen: "AlertSettings", vehicleId: id },
      });
      return true;
    },
  });

  return (
    <>
      {(test.isSuccess || test.isError) && (
        <Banner
          tone={test.data ? "green" : "warning"}
          message={t(test.data ? "alerts.test.sent" : "alerts.test.blocked")}
          testID="test-notification-result"
        />
      )}
      <Button
        variant="secondary"
        icon={Bell}
        label={t("alerts.test.send")}
        busy={test.isPending}
        onPress={test.mutate}
        testID="test-notification"
      />
    </>
  );
}
