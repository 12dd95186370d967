import type { AlertEvent } from "@companion/core/alert";
import Tune from "@material-symbols/svg-400/rounded/tune.svg";
import { api } from "api/client";
import { selectVehicle } from "api/session";
import { AlertAction } from "components/alerts/AlertAction";
import { AlertPlace } from "components/alerts/AlertPlace";
import { AlertSummary } from "components/alerts/AlertSummary";
import { IconButton } from "components/kit/IconButton";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { useApi } from "hooks/useApi";
import { useApiMutation } from "hooks/useApiMutation";
import type { ScreenProps } from "navigation/routes";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { notifier } from "utils/notifier";

export function AlertScreen({
  route,
  navigation,
}: ScreenProps<"Alert">): ReactElement {
  const { t } = useTranslation();
  const query = useApi<AlertEvent>(
    `/alerts/${encodeURIComponent(route.params.alertId)}`,
  );
  const alert = query.data;
  const { mutate: markRead } = useApiMutation(
    async (id: string) => {
      await api.post(`/alerts/${id}/read`);
      await notifier.withdraw(id);
    },
    { invalidates: ["/alerts"] },
  );
  const unreadId = alert?.read === false ? alert.id : null;
  useEffect(() => {
    if (unreadId) markRead(unreadId);
  }, [unreadId, markRead]);

  return (
    <Screen
      title={alert ? t(`alerts.types.${alert.type}`) : t("alerts.title")}
      action={
        alert?.ruleId && (
          <IconButton
            icon={Tune}
            label={t("alerts.settings.title")}
            onPress={() => {
              selectVehicle(alert.vehicleId);
              navigation.navigate("AlertSettings");
            }}
            testID="alert-rule"
          />
        )
      }
      footer={alert && <AlertAction alert={alert} />}
      testID="alert-screen"
    >
      <QueryView query={query}>
        {(loaded) => (
          <>
            <AlertSummary alert={loaded} />
            <AlertPlace alert={loaded} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
