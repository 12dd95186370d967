import { MINUTE } from "@companion/core/time";
import type { Trip } from "@companion/core/trip";
import Route from "@material-symbols/svg-400/rounded/route.svg";
import { useNavigation } from "@react-navigation/native";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface TripRowProps {
  trip: Trip;
  timeZone: string;
}

/** `null` for a drive that nobody saw, whose times are a guess. */
export function minutesOf({ start, end, seen }: Trip): number | null {
  return seen === "none"
    ? null
    : (Date.parse(end) - Date.parse(start)) / MINUTE;
}

export function TripRow({ trip, timeZone }: TripRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const minutes = minutesOf(trip);
  return (
    <Card flush>
      <Row
        icon={Route}
        title={format.distance(trip.distanceKm, 1)}
        subtitle={
          minutes === null
            ? t("history.trip.before", {
                time: format.time(trip.end, timeZone),
              })
            : t("history.trip.summary", {
                time: format.time(trip.start, timeZone),
                duration: format.duration(minutes),
              })
        }
        value={
          trip.energyKWh === null ? undefined : format.energy(trip.energyKWh)
        }
        onPress={() => navigation.navigate("Trip", { tripId: trip.id })}
        testID="trip-row"
      />
    </Card>
  );
}
