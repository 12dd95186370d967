import type { Page } from "@companion/core/page";
import type { ParkingSpot } from "@companion/core/parking";
import { type InfiniteData, useQueryClient } from "@tanstack/react-query";
import { ParkingEditor } from "components/history/ParkingEditor";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { useApi } from "hooks/useApi";
import { useVehiclePath } from "hooks/useVehicle";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function ParkingSpotScreen({
  route,
}: ScreenProps<"ParkingSpot">): ReactElement {
  const { t } = useTranslation();
  const spotId = route.params?.spotId;
  const listPath = useVehiclePath("/parking");
  const query = useApi<ParkingSpot>(
    spotId ? `${listPath}/${encodeURIComponent(spotId)}` : null,
  );
  // A car park often has no signal, and the list already holds the spot.
  const listed = useQueryClient()
    .getQueriesData<InfiniteData<Page<ParkingSpot>>>({ queryKey: [listPath] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === spotId);
  const spot = query.data ?? listed;

  if (spot || !spotId) return <ParkingEditor spot={spot} />;
  return (
    <Screen title={t("history.parking.spot")} leave="close">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
