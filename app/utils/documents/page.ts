import type { Preferences } from "@companion/core/account";
import type { VehicleLink } from "@companion/core/vehicle";
import type { TFunction } from "i18next";
import type { Formatter } from "utils/formatter";
import { palettes } from "utils/theme";
import { type Content, Markup, markup } from "./markup";

export interface PageContext {
  vehicle: VehicleLink;
  simulated: boolean;
  issuedAt: number;
  language: Preferences["language"];
  t: TFunction;
  format: Formatter;
  /** `@font-face` rules that hold the font files themselves. */
  fontFaces: string;
}

const VIN_TAIL_LENGTH = 5;
const { text, muted, line, card, green, danger, warning, warningTint } =
  palettes.light;

const styles = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { padding: 6% 8% 0; font: 500 10pt/1.5 Montserrat, Cairo, sans-serif; color: ${text}; overflow-wrap: anywhere; }
body:lang(ar) { font-family: Cairo, sans-serif; }
body > * + * { margin-top: 12pt; }
h1 { font-size: 21pt; border-bottom: 2pt solid ${green}; padding-bottom: 4pt; }
h2 { font-size: 9pt; }
.simulated { padding: 6pt 12pt; border-radius: 8pt; font-weight: 700; color: ${warning}; background: ${warningTint}; }
.card { padding: 12pt 16pt; border-radius: 12pt; background: ${card}; }
.lead { padding: 24pt; text-align: center; }
.lead b { display: block; font-size: 54pt; line-height: 1.3; color: ${green}; }
.grid { display: flex; flex-wrap: wrap; gap: 10pt 0; }
.figure { width: 33.3%; }
.figure b { display: block; font-size: 14pt; }
.figure span, .note, th { color: ${muted}; }
.note { font-size: 8.5pt; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 3pt 0; border-bottom: 0.5pt solid ${line}; text-align: start; }
th { width: 50%; font-weight: 500; }
td { font-weight: 700; }
figure { width: 50%; padding-inline-end: 12pt; break-inside: avoid; }
svg { display: block; width: 100%; direction: ltr; font-size: 8px; fill: ${muted}; }
svg line { stroke: ${line}; stroke-width: 0.5; }
svg rect { fill: ${green}; }
svg .negative { fill: ${danger}; }
`;

export type Fact = [label: string, value: Content];

export function factTable(facts: Fact[]): Markup {
  return markup`<table>${facts.map(([label, value]) => markup`<tr><th>${label}</th><td>${value}</td></tr>`)}</table>`;
}

export function notes(lines: (string | false)[]): Markup {
  return markup`<div class="note">${lines.map((words) => words && markup`<p>${words}</p>`)}</div>`;
}

/** Each `bdi` keeps its own direction, so a name in either script and the VIN read in order. */
export function carFacts({
  vehicle,
  issuedAt,
  t,
  format,
}: PageContext): Fact[] {
  return [
    [t("insights.document.car"), markup`<bdi>${vehicle.displayName}</bdi>`],
    [t("insights.document.model"), markup`<bdi>${vehicle.model}</bdi>`],
    [
      t("insights.document.vinTail"),
      markup`<bdi dir="ltr">${vehicle.vin.slice(-VIN_TAIL_LENGTH)}</bdi>`,
    ],
    [t("insights.document.issued"), format.date(issuedAt, vehicle.timeZone)],
  ];
}

/** A whole document, which loads nothing and runs nothing. */
export function page(
  { language, simulated, fontFaces, t }: PageContext,
  title: string,
  body: Content,
): string {
  return markup`<!doctype html>
<html lang="${language}" dir="${language === "ar" ? "rtl" : "ltr"}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${title}</title>
<style>${new Markup(fontFaces + styles)}</style>
</head>
<body>
<h1>${title}</h1>
${simulated && markup`<p class="simulated">${t("insights.document.simulated")}</p>`}
${body}
</body>
</html>`.source;
}
