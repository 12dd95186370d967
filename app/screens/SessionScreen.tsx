import type { ChargeSession } from "@companion/core/chargeSession";
import { SessionEditor } from "components/costs/SessionEditor";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { useApi } from "hooks/useApi";
import { useVehiclePath } from "hooks/useVehicle";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function SessionScreen({ route }: ScreenProps<"Session">): ReactElement {
  const { t } = useTranslation();
  const session = useApi<ChargeSession>(
    useVehiclePath(`/sessions/${encodeURIComponent(route.params.sessionId)}`),
  );
  if (session.data) return <SessionEditor session={session.data} />;
  return (
    <Screen title={t("insights.sessions.one")} leave="close">
      <QueryView query={session}>{() => null}</QueryView>
    </Screen>
  );
}
