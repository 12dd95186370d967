import { positionOf, type Position } from "@companion/core/geo";
import { isSamePlace } from "@companion/core/schedule";
import { WakeButton } from "components/commands/WakeButton";
import { PlaceMap } from "components/history/PlaceMap";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { Field } from "components/kit/Field";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface SchedulePlaceProps {
  place: Position | null;
  onChange: (place: Position) => void;
}

export function SchedulePlace({
  place,
  onChange,
}: SchedulePlaceProps): ReactElement {
  const { t } = useTranslation();
  const car = useSnapshot(positionOf);
  const label = t("charging.editor.place");
  if (!place)
    return (
      <>
        <Banner
          tone="warning"
          message={t("charging.errors.place_unknown")}
          testID="schedule-no-place"
        />
        <WakeButton />
      </>
    );

  const carIsHere = car !== null && isSamePlace(car, place);
  return (
    <>
      <Field
        label={label}
        hint={t(
          carIsHere
            ? "charging.editor.placeHere"
            : "charging.editor.placeThere",
        )}
      >
        <PlaceMap
          label={label}
          markers={[
            {
              id: `${place.lat} ${place.lon}`,
              position: place,
              label,
              kind: "charger",
            },
          ]}
          height={140}
        />
      </Field>
      {car && !carIsHere && (
        <Button
          compact
          variant="secondary"
          label={t("charging.editor.moveHere")}
          onPress={() => onChange(car)}
          testID="schedule-move"
        />
      )}
    </>
  );
}
