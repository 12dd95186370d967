import type { MapCar } from "components/map/mapTypes";
import { useSnapshot } from "./useSnapshot";

export function useMapCar(): MapCar | null {
  return useSnapshot(({ lat, lon, headingDeg }) =>
    lat === null || lon === null
      ? null
      : { position: { lat, lon }, heading: headingDeg },
  );
}
