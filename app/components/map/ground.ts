import {
  geoJSON,
  layerGroup,
  polyline,
  type Layer,
  type Map as LeafletMap,
  type Polyline,
} from "leaflet";
import { feature } from "topojson-client";
import type { Palette } from "utils/theme";

type Atlas = Parameters<typeof feature>[0];

/** The outlines are kilometres off, so from closer they could put a parked car in the sea. */
const CLOSEST_OUTLINE_ZOOM = 10;

/** An outline that crosses the date line would otherwise run back across the whole world. */
function carryPastDateLine(ring: number[][]): void {
  const near = (edge: number): boolean =>
    ring.some(([lon = 0, lat = 0]) => Math.abs(lon - edge) < 5 && lat > -60);
  if (!near(180) || !near(-180)) return;
  for (const point of ring) point[0] = ((point[0] ?? 0) + 360) % 360;
}

/** Countries from bundled outlines: no tile service learns where the car is. */
async function loadCountries(palette: Palette): Promise<Layer> {
  const atlas = (await import("world-atlas/countries-50m.json"))
    .default as unknown as Atlas;
  const countries = Object.entries(atlas.objects)
    .filter(([name]) => name === "countries")
    .map(([, shapes]) => feature(atlas, shapes));

  for (const { geometry } of countries.flatMap((each) =>
    "features" in each ? each.features : [each],
  )) {
    if (geometry.type === "MultiPolygon")
      geometry.coordinates.flat().forEach(carryPastDateLine);
  }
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
function graticule(map: LeafletMap, palette: Palette): Polyline {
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

/** Draws what lies under the markers for as long as the view changes; the result removes it. */
export function drawGround(map: LeafletMap, palette: Palette): () => void {
  const sea = palette.scheme === "light" ? palette.raised : palette.page;
  const outlines = layerGroup();
  let loading: Promise<unknown> | undefined;
  let grid: Polyline | undefined;

  const redraw = (): void => {
    grid?.remove();
    grid = graticule(map, palette).addTo(map).bringToBack();
    const close = map.getZoom() > CLOSEST_OUTLINE_ZOOM;
    map.getContainer().style.background = close ? palette.card : sea;
    if (close) {
      outlines.remove();
      return;
    }
    outlines.addTo(map);
    loading ??= loadCountries(palette).then(
      (countries) => outlines.addLayer(countries),
      () => (loading = undefined),
    );
  };

  redraw();
  map.on("moveend", redraw);
  return () => {
    map.off("moveend", redraw);
    grid?.remove();
    outlines.remove();
  };
}
