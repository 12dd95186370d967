import type { MonthlyReport } from "@companion/core/analytics";
import { chartsOf } from "utils/analyticsCharts";
import { markup } from "./markup";
import {
  carFacts,
  type Fact,
  factTable,
  notes,
  page,
  type PageContext,
} from "./page";
import { printedChart } from "./printedChart";

function figuresOf({ t, format }: PageContext, report: MonthlyReport): Fact[] {
  const { currency } = report;
  const costs =
    currency === null
      ? []
      : (["electricCost", "petrolCost", "savings"] as const).map(
          (name): Fact => [
            t(`insights.analytics.${name}`),
            format.money(report[name], currency),
          ],
        );
  return [
    [t("insights.analytics.distance"), format.distance(report.distanceKm)],
    [t("insights.analytics.energy"), format.energy(report.energyKWh)],
    [t("insights.analytics.efficiency"), format.efficiency(report.whPerKm)],
    ...costs,
    [t("insights.analytics.trips"), format.number(report.trips)],
    [t("insights.sessions.title"), format.number(report.sessions)],
  ];
}

function healthWords(
  { t, format }: PageContext,
  { health }: MonthlyReport,
): string {
  if (health.capacityKWh === null) return t("insights.health.needMore");
  if (health.sohPct === null) return t("common.unknown");
  const confidence = t(`insights.health.confidence.${health.confidence}`);
  return `${format.percent(health.sohPct, 1)} (${confidence})`;
}

function priceLines(
  { t, format }: PageContext,
  { prices }: MonthlyReport,
): string[] {
  if (prices.currency === null) return [t("insights.document.noPrices")];
  return (["electricityPerKWh", "petrolPerLitre", "petrolL100km"] as const).map(
    (name) =>
      `${t(`insights.prices.${name}`, { distance: 100 })}: ${format.editable(prices[name])}`,
  );
}

export function reportPage(
  context: PageContext,
  report: MonthlyReport,
): string {
  const { t, format, vehicle } = context;
  const { unmeteredSessions: sessions } = report;
  const title = format.list([
    t("insights.health.report"),
    format.month(report.month),
  ]);
  return page(context, title, [
    factTable([
      ...carFacts(context),
      [t("insights.document.healthAtEnd"), healthWords(context, report)],
    ]),
    markup`<div class="card grid">${figuresOf(context, report).map(([label, value]) => markup`<p class="figure"><span>${label}</span><b>${value}</b></p>`)}</div>`,
    markup`<div class="grid">${chartsOf(report, t, format).map(printedChart)}</div>`,
    notes([
      ...priceLines(context, report),
      sessions > 0 && t("insights.analytics.unmetered", { sessions }),
      t("insights.document.zone", { zone: vehicle.timeZone }),
      t("insights.document.estimate"),
    ]),
  ]);
}
