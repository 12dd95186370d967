import { palettes, tintOf } from "./theme";

function luminance(colour: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(colour.slice(at, at + 2), 16) / 255)
    .map((part) =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast([ink, ground]: string[]) {
  const [darker, lighter] = [luminance(ink), luminance(ground)].sort(
    (a, b) => a - b,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

it.each(Object.values(palettes))(
  "gives every $scheme text a contrast of 4.5",
  (palette) => {
    const pairs = (
      ["text", "muted", "green", "danger", "warning"] as const
    ).flatMap((tone) => [
      ...[
        palette.page,
        palette.card,
        palette.raised,
        tintOf(palette, tone),
      ].map((ground) => [palette[tone], ground]),
      [palette.text, tintOf(palette, tone)],
      [palette.green, tintOf(palette, tone)],
    ]);
    expect(
      [...pairs, [palette.onGreen, palette.green]].filter(
        (pair) => contrast(pair) < 4.5,
      ),
    ).toEqual([]);
  },
);
