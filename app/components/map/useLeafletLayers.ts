import type { Position } from "@companion/core/geo";
import {
  divIcon,
  layerGroup,
  marker,
  polyline,
  type LatLngTuple,
  type Map as LeafletMap,
  type Marker,
  type MarkerOptions,
} from "leaflet";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { drawGround } from "./ground";
import type { MapEngineProps } from "./mapTypes";
import { carArt, MARKER_SIZE, markerArt } from "./markerArt";

export function latLng({ lat, lon }: Position): LatLngTuple {
  return [lat, lon];
}

function drawnMarker(
  id: string,
  position: Position,
  html: string,
  label: string,
  options: MarkerOptions,
): Marker {
  const icon = divIcon({
    html,
    className: "",
    iconSize: [MARKER_SIZE, MARKER_SIZE],
  });
  const drawn = marker(latLng(position), {
    icon,
    keyboard: options.interactive,
    ...options,
  });
  return drawn.on("add", () => {
    const element = drawn.getElement();
    element?.setAttribute("role", options.interactive ? "button" : "img");
    element?.setAttribute("aria-label", label);
    element?.setAttribute("data-testid", `marker-${id}`);
  });
}

/** Keeps the ground, the lines, the markers and the car on the map in step with the props. */
export function useLeafletLayers(
  map: LeafletMap | null,
  { markers = [], lines = [], car, mini, palette }: MapEngineProps,
): void {
  const carLabel = useTranslation().t("common.map.car");

  useEffect(() => {
    if (map) return drawGround(map, palette);
  }, [map, palette]);

  const press = useEffectEvent((id: string) =>
    markers.find((each) => each.id === id)?.onPress?.(),
  );
  const drawPlaces = useEffectEvent(() =>
    layerGroup([
      ...lines.map(({ points, dashed }) =>
        polyline(points.map(latLng), {
          color: palette.green,
          weight: 4,
          dashArray: dashed ? "2 10" : undefined,
          interactive: false,
        }),
      ),
      ...markers.map((place) =>
        drawnMarker(
          place.id,
          place.position,
          markerArt(place, palette),
          place.label,
          {
            interactive: !mini && place.onPress !== undefined,
            zIndexOffset: place.selected ? 2000 : 0,
          },
        ).on("click keypress", () => press(place.id)),
      ),
    ]),
  );
  // Callers build these lists on every render; only a change of content redraws them.
  const places = JSON.stringify([markers, lines]);
  useEffect(() => {
    const layer = map && drawPlaces().addTo(map);
    return () => void layer?.remove();
  }, [map, places, palette]);

  const { lat, lon } = car?.position ?? {};
  const heading = car?.heading ?? null;
  useEffect(() => {
    if (!map || lat === undefined || lon === undefined) return;
    const drawn = drawnMarker(
      "car",
      { lat, lon },
      carArt(heading, palette),
      carLabel,
      { interactive: false, zIndexOffset: 1000 },
    ).addTo(map);
    return () => void drawn.remove();
  }, [map, lat, lon, heading, palette, carLabel]);
}
