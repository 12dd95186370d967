import type { Analytics } from "@companion/core/analytics";
import type { TFunction } from "i18next";
import type { Formatter } from "utils/formatter";

export interface Chart {
  name: string;
  label: string;
  /** In the units that the user has chosen. */
  bars: { label: string; value: number | null }[];
  formatValue: (value: number) => string;
}

const measures = [
  ["distance", "distanceKm"],
  ["energy", "energyKWh"],
  ["efficiency", "whPerKm"],
  ["electricCost", "electricCost"],
] as const;

/** The charts of a period that have something to show, for the screen and the monthly report alike. */
export function chartsOf(
  { series, step, currency }: Analytics,
  t: TFunction,
  format: Formatter,
): Chart[] {
  return measures
    .filter(([, field]) => series.some((totals) => totals[field]))
    .map(([name, field]) => {
      const money = name === "electricCost";
      return {
        name,
        label: t(`insights.analytics.chart.${step}`, {
          name: t(`insights.analytics.${name}`),
          unit: money ? currency : format.unit(name),
        }),
        bars: series.map(({ date, [field]: value }) => ({
          label: format.shortDate(date),
          value:
            money || value === null ? value : format.toDisplay(name, value),
        })),
        formatValue: (value) =>
          format.editable(value, Math.abs(value) < 1 ? 3 : 1),
      };
    });
}
