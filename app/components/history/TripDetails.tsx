import type { Trip } from "@companion/core/trip";
import { Banner } from "components/kit/Banner";
import { Card } from "components/kit/Card";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { Txt } from "components/kit/Txt";
import type { MapMarker } from "components/map/mapTypes";
import { useFormat } from "hooks/useFormat";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { tripLines } from "utils/tripLines";
import { PlaceMap } from "./PlaceMap";
import { minutesOf } from "./TripRow";

export function TripDetails({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useVehicle();
  const minutes = minutesOf(trip);
  const timeOf = (end: "start" | "end"): string =>
    format.time(minutes === null ? null : trip[end], timeZone);
  const markers = (["start", "end"] as const).flatMap((kind): MapMarker[] => {
    const point = trip.path?.at(kind === "start" ? 0 : -1);
    if (!point) return [];
    const [lat, lon] = point;
    const label = t(`history.trip.${kind}`);
    return [{ id: kind, kind, label, position: { lat, lon } }];
  });

  return (
    <>
      <Txt variant="heading">{format.date(trip.start, timeZone)}</Txt>
      <PlaceMap
        label={t("history.trip.map")}
        markers={markers}
        lines={tripLines(trip)}
        height={280}
      />
      <Card>
        <FigureRow>
          <Figure
            label={t("history.trip.distance")}
            {...format.parts("distance", trip.distanceKm, 1)}
            testID="trip-distance"
          />
          <Figure
            label={t("history.trip.energy")}
            {...format.parts("energy", trip.energyKWh)}
            testID="trip-energy"
          />
          <Figure
            label={t("history.trip.efficiency")}
            {...format.parts("efficiency", trip.whPerKm)}
            testID="trip-efficiency"
          />
        </FigureRow>
      </Card>
      <Card>
        <FigureRow>
          <Figure label={t("history.trip.start")} value={timeOf("start")} />
          <Figure label={t("history.trip.end")} value={timeOf("end")} />
          <Figure
            label={t("history.trip.duration")}
            value={format.duration(minutes)}
          />
        </FigureRow>
      </Card>
      {trip.seen !== "all" && (
        <Banner
          message={t(`history.trip.seen.${trip.seen}`)}
          testID="trip-unseen"
        />
      )}
      <Txt variant="caption" tone="muted">
        {t("history.trip.sources")}
      </Txt>
    </>
  );
}
