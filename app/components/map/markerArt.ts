import type { Palette } from "utils/theme";
import type { MapMarker } from "./mapTypes";

/** Markers are SVG text, so that the phone's map and the browser's draw the same thing. */
export const MARKER_SIZE = 44;

const GLYPHS = {
  pin: "M22 18a4 4 0 1 0 0 8 4 4 0 0 0 0-8z",
  start: "M19.5 17.5v9l7-4.5z",
  end: "M18 18h8v8h-8z",
  charger: "M23.5 14.5 17 23.2h4.2l-.7 6.3 6.5-8.7h-4.2z",
};

function picture(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${MARKER_SIZE}" height="${MARKER_SIZE}" viewBox="0 0 44 44">${shapes}</svg>`;
}

function disc(size: number, fill: string, palette: Palette): string {
  return `<circle cx="22" cy="22" r="${size}" fill="${fill}" stroke="${palette.page}" stroke-width="2.5"/>`;
}

export function markerArt(
  { kind = "pin", selected }: MapMarker,
  palette: Palette,
): string {
  const fill = selected || kind === "pin" ? palette.green : palette.text;
  return picture(
    disc(selected ? 18 : 13, fill, palette) +
      `<path d="${GLYPHS[kind]}" fill="${palette.page}"/>`,
  );
}

/** An arrow at the heading; a dot where the heading is unknown. */
export function carArt(heading: number | null, palette: Palette): string {
  const glyph =
    heading === null ? GLYPHS.pin : "M22 13.5 28 28.5 22 25.3 16 28.5z";
  return picture(
    `<circle cx="22" cy="22" r="22" fill="${palette.green}" opacity="0.22"/>` +
      disc(14, palette.green, palette) +
      `<path d="${glyph}" fill="${palette.onGreen}" transform="rotate(${heading ?? 0} 22 22)"/>`,
  );
}
