import LocationOff from "@material-symbols/svg-400/rounded/location_off.svg";
import { EmptyState } from "components/kit/EmptyState";
import { MapCanvas } from "components/map/MapCanvas";
import type { MapProps } from "components/map/mapTypes";
import { useMapCar } from "hooks/useMapCar";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { mapStyles } from "./mapStyles";

/** A map that follows the car, or the reason why its position is unknown. */
export function CarMap(
  map: Pick<MapProps, "markers" | "lines" | "rotate" | "testID">,
): ReactElement {
  const { t } = useTranslation();
  const { locationVisible } = useVehicle();
  const car = useMapCar();
  if (!car)
    return (
      <EmptyState
        icon={LocationOff}
        title={t(
          locationVisible
            ? "shell.dashboard.noPosition"
            : "common.notPermitted",
        )}
      />
    );
  return (
    <MapCanvas
      {...map}
      label={t("places.map.title")}
      car={car}
      camera="follow"
      style={mapStyles.tall}
    />
  );
}
