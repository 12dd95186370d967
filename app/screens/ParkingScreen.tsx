import type { ParkingSpot } from "@companion/core/parking";
import Parking from "@material-symbols/svg-400/rounded/local_parking.svg";
import { ParkingRow } from "components/history/ParkingRow";
import { AddButton } from "components/kit/AddButton";
import { EmptyState } from "components/kit/EmptyState";
import { PagedList } from "components/kit/PagedList";
import { Screen } from "components/kit/Screen";
import { usePagedApi } from "hooks/usePagedApi";
import { useVehicle, useVehiclePath } from "hooks/useVehicle";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function ParkingScreen({
  navigation,
}: ScreenProps<"Parking">): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useVehicle();
  const spots = usePagedApi<ParkingSpot>(useVehiclePath("/parking"));
  return (
    <Screen title={t("history.parking.title")} scroll={false} padded={false}>
      <PagedList
        query={spots}
        keyOf={({ id }) => id}
        dateOf={({ at }) => at}
        timeZone={timeZone}
        renderItem={(spot) => <ParkingRow spot={spot} timeZone={timeZone} />}
        header={
          <AddButton
            label={t("history.parking.add")}
            onPress={() => navigation.navigate("ParkingSpot")}
            testID="add-parking"
          />
        }
        empty={
          <EmptyState
            icon={Parking}
            title={t("history.parking.emptyTitle")}
            message={t("history.parking.emptyMessage")}
            testID="no-parking"
          />
        }
        testID="parking"
      />
    </Screen>
  );
}
