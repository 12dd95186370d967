import { decode } from "@mapbox/polyline";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { Screen } from "components/kit/Screen";
import { CarMap } from "components/places/CarMap";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { useFormat } from "hooks/useFormat";
import { useSnapshotFields } from "hooks/useSnapshot";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

const ROUTE_PRECISION = 6;

export function DrivingScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    at,
    speedKmh,
    drivePowerKW,
    routeLine,
    routeMinutes,
    routeArrivalPct,
  } = useSnapshotFields(
    "at",
    "speedKmh",
    "drivePowerKW",
    "routeLine",
    "routeMinutes",
    "routeArrivalPct",
  );
  const lines = useMemo(
    () =>
      routeLine
        ? [
            {
              id: "route",
              points: decode(routeLine, ROUTE_PRECISION).map(([lat, lon]) => ({
                lat,
                lon,
              })),
            },
          ]
        : [],
    [routeLine],
  );
  const arrival =
    at === null || routeMinutes === null
      ? null
      : Date.parse(at) + routeMinutes * 60_000;

  return (
    <Screen title={t("places.driving.title")}>
      <ConnectionBanner />
      <Figure
        large
        label={t("places.driving.speed")}
        {...format.parts("speed", speedKmh)}
        testID="driving-speed"
      />
      <FigureRow>
        <Figure
          label={t("places.driving.power")}
          {...format.parts("power", drivePowerKW)}
        />
        <Figure
          label={t("places.driving.arrival")}
          value={format.time(arrival)}
          testID="driving-arrival"
        />
        <Figure
          label={t("places.driving.arrivalBattery")}
          {...format.parts("percent", routeArrivalPct)}
        />
      </FigureRow>
      <CarMap lines={lines} testID="driving-map" />
    </Screen>
  );
}
