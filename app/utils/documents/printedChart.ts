import { fractionOf, roundAxis } from "components/kit/chartScale";
import type { Chart } from "utils/analyticsCharts";
import { type Markup, markup } from "./markup";

const plot = { left: 28, right: 240, top: 8, bottom: 76 };

export function printedChart({ label, bars, formatValue }: Chart): Markup {
  const axis = roundAxis([0, ...bars.map(({ value }) => value ?? 0)]);
  const yOf = (value: number): number =>
    plot.bottom -
    fractionOf(value, axis.low, axis.high) * (plot.bottom - plot.top);
  const slot = (plot.right - plot.left) / bars.length;

  const grid = axis.ticks.map(
    (tick) =>
      markup`<line x1="${plot.left}" x2="${plot.right}" y1="${yOf(tick)}" y2="${yOf(tick)}"/>
<text x="${plot.left - 4}" y="${yOf(tick) + 3}" text-anchor="end">${formatValue(tick)}</text>`,
  );
  const columns = bars.map(
    ({ value }, index) =>
      value !== null &&
      markup`<rect class="${value < 0 && "negative"}" x="${plot.left + slot * (index + 0.15)}" width="${slot * 0.7}"
y="${yOf(Math.max(0, value))}" height="${Math.abs(yOf(value) - yOf(0))}" rx="1.5"/>`,
  );
  const dates = bars.map(
    (bar, index) =>
      index % 7 === 3 &&
      markup`<text x="${plot.left + slot * (index + 0.5)}" y="${plot.bottom + 12}" text-anchor="middle" unicode-bidi="plaintext">${bar.label}</text>`,
  );

  return markup`<figure><h2>${label}</h2><svg viewBox="0 0 ${plot.right} ${plot.bottom + 16}">${[grid, columns, dates]}</svg></figure>`;
}
