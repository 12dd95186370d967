import type { HealthEstimate } from "@companion/core/health";
import { formulaLines, whatCounts } from "utils/healthWords";
import { markup } from "./markup";
import { carFacts, factTable, notes, page, type PageContext } from "./page";

export function certificatePage(
  context: PageContext,
  health: HealthEstimate,
): string {
  const { t, format, vehicle } = context;
  const source = health.nominalCapacitySource;
  return page(context, t("insights.document.certificate"), [
    markup`<div class="card lead">${t("insights.health.soh")}<b>${format.percent(health.sohPct, 1)}</b>${t(`insights.health.confidence.${health.confidence}`)}</div>`,
    factTable([
      ...carFacts(context),
      [
        t("insights.health.degradation"),
        format.percent(health.degradationPct, 1),
      ],
      [t("insights.health.capacity"), format.energy(health.capacityKWh)],
      [t("insights.nominal.title"), format.energy(health.nominalCapacityKWh)],
      [
        t("insights.document.nominalSource"),
        source ? t(`insights.nominal.source.${source}`) : t("common.unknown"),
      ],
      [t("insights.details.used"), format.number(health.sessionsUsed)],
      [
        t("insights.document.measured"),
        format.date(health.at, vehicle.timeZone),
      ],
    ]),
    markup`<p><b>${t("insights.document.estimate")}</b></p>`,
    notes([...formulaLines(t, format), whatCounts(t, format)]),
  ]);
}
