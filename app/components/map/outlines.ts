import {
  geoJSON,
  polyline,
  type Layer,
  type Map as LeafletMap,
  type Polyline,
} from "leaflet";
import { feature } from "topojson-client";
import type { Palette } from "utils/theme";

type Atlas = Parameters<typeof feature>[0];

/** Countries from bundled outlines: no tile service learns where the car is. */
export async function loadCountries(palette: Palette): Promise<Layer> {
  const atlas = (await import("world-atlas/countries-50m.json"))
    .default as unknown as Atlas;
  const countries = Object.entries(atlas.objects)
    .filter(([name]) => name === "countries")
    .map(([, shapes]) => feature(atlas, shapes));
  return geoJSON(countries, {
    pane: "tilePane",
    interactive: false,
    style: {
      color: palette.line,
      weight: 1,
      fillColor: palette.card,
      fillOpacity: 1,
    },
  });
}

/** Lines of latitude and longitude, which show movement where there are no streets to draw. */
export function graticule(map: LeafletMap, palette: Palette): Polyline {
  const view = map.getBounds().pad(1);
  const step = 90 / 2 ** Math.round(map.getZoom() + 0.5);
  const across = (from: number, to: number): number[] =>
    Array.from(
      { length: Math.ceil((to - from) / step) + 1 },
      (_, index) => (Math.floor(from / step) + index) * step,
    );
  const [south, west, north, east] = [
    view.getSouth(),
    view.getWest(),
    view.getNorth(),
    view.getEast(),
  ];
  const lines: [number, number][][] = [
    ...across(south, north).map((lat): [number, number][] => [
      [lat, west],
      [lat, east],
    ]),
    ...across(west, east).map((lon): [number, number][] => [
      [south, lon],
      [north, lon],
    ]),
  ];
  return polyline(lines, {
    color: palette.line,
    opacity: 0.5,
    weight: 1,
    interactive: false,
  });
}
