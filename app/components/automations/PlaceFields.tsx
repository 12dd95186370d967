import type { ConditionOf } from "@companion/core/automationCondition";
import {
  EARTH_RADIUS_KM,
  type Position,
  positionOf,
  RADIANS_PER_DEGREE,
} from "@companion/core/geo";
import { Button } from "components/kit/Button";
import { Chips } from "components/kit/Chips";
import { Field } from "components/kit/Field";
import { MapCanvas } from "components/map/MapCanvas";
import { useFormat } from "hooks/useFormat";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

type Place = ConditionOf<"location">["value"];

const RADII_KM = [0.2, 0.5, 1, 5, 25];

function outlineOf({ lat, lon, radiusKm }: Place): Position[] {
  const degrees = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  return Array.from({ length: 37 }, (_, step) => {
    const bearing = step * 10 * RADIANS_PER_DEGREE;
    return {
      lat: lat + degrees * Math.cos(bearing),
      lon:
        lon +
        (degrees * Math.sin(bearing)) / Math.cos(lat * RADIANS_PER_DEGREE),
    };
  });
}

export function PlaceFields({
  place,
  onChange,
}: {
  place: Place;
  onChange: (place: Place) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const car = useSnapshot(positionOf);
  const label = t("automations.form.place");
  const moveTo = ({ lat, lon }: Position): void =>
    onChange({ ...place, lat, lon });

  return (
    <>
      <Field label={label} hint={t("automations.form.placeHint")}>
        <MapCanvas
          label={label}
          markers={[{ id: "centre", position: place, label }]}
          // A new id makes the map frame the circle again.
          lines={[{ id: JSON.stringify(place), points: outlineOf(place) }]}
          onPick={moveTo}
          style={styles.map}
          testID="place"
        />
      </Field>
      {car && (
        <Button
          variant="secondary"
          compact
          label={t("automations.form.useCar")}
          onPress={() => moveTo(car)}
        />
      )}
      <Field label={t("automations.form.radius")}>
        <Chips
          label={t("automations.form.radius")}
          options={[...new Set([...RADII_KM, place.radiusKm])].map((km) => ({
            value: km,
            label: format.distance(km, 1),
          }))}
          value={place.radiusKm}
          onChange={(radiusKm) => onChange({ ...place, radiusKm })}
          testID="radius"
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
