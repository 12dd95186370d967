import type { ChargeSession } from "@companion/core/chargeSession";
import EvStation from "@material-symbols/svg-400/rounded/ev_station.svg";
import { useNavigation } from "@react-navigation/native";
import { Card } from "components/kit/Card";
import { EmptyState } from "components/kit/EmptyState";
import { PagedList } from "components/kit/PagedList";
import { usePagedApi } from "hooks/usePagedApi";
import { useVehicle, useVehiclePath } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SessionSummary } from "./SessionSummary";

export function SessionList({
  header,
}: {
  header?: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useVehicle();
  const sessions = usePagedApi<ChargeSession>(useVehiclePath("/sessions"));
  return (
    <PagedList
      query={sessions}
      header={header}
      keyOf={({ id }) => id}
      dateOf={({ start }) => start}
      timeZone={timeZone}
      renderItem={(session) => (
        <Card
          onPress={() =>
            navigation.navigate("Session", { sessionId: session.id })
          }
          testID="session-row"
        >
          <SessionSummary session={session} />
        </Card>
      )}
      empty={
        <EmptyState
          icon={EvStation}
          title={t("insights.sessions.emptyTitle")}
          message={t("insights.sessions.emptyMessage")}
          testID="no-sessions"
        />
      }
      testID="sessions"
    />
  );
}
