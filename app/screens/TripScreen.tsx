import type { Trip } from "@companion/core/trip";
import { TripDetails } from "components/history/TripDetails";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { useApi } from "hooks/useApi";
import { useVehiclePath } from "hooks/useVehicle";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function TripScreen({ route }: ScreenProps<"Trip">): ReactElement {
  const { t } = useTranslation();
  const id = encodeURIComponent(route.params.tripId);
  const trip = useApi<Trip>(useVehiclePath(`/trips/${id}`));
  return (
    <Screen title={t("history.trip.title")}>
      <QueryView query={trip}>
        {(data) => <TripDetails trip={data} />}
      </QueryView>
    </Screen>
  );
}
