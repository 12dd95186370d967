import type { Trip } from "@companion/core/trip";
import Route from "@material-symbols/svg-400/rounded/route.svg";
import { TripRow } from "components/history/TripRow";
import { EmptyState } from "components/kit/EmptyState";
import { PagedList } from "components/kit/PagedList";
import { Screen } from "components/kit/Screen";
import { usePagedApi } from "hooks/usePagedApi";
import { useVehicle, useVehiclePath } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useVehicle();
  const trips = usePagedApi<Trip>(useVehiclePath("/trips"), { paths: "false" });
  return (
    <Screen title={t("history.trips.title")} scroll={false} padded={false}>
      <PagedList
        query={trips}
        keyOf={({ id }) => id}
        dateOf={({ start }) => start}
        timeZone={timeZone}
        renderItem={(trip) => <TripRow trip={trip} timeZone={timeZone} />}
        empty={
          <EmptyState
            icon={Route}
            title={t("history.trips.emptyTitle")}
            message={t("history.trips.emptyMessage")}
            testID="no-trips"
          />
        }
        testID="trips"
      />
    </Screen>
  );
}
