import { AC_EFFICIENCY, eligibility } from "@companion/core/chargeSession";
import { healthRules } from "@companion/core/health";
import type { TFunction } from "i18next";
import type { Formatter } from "utils/formatter";

export function whatCounts(t: TFunction, format: Formatter): string {
  return t("insights.health.whatCounts", {
    change: format.percent(eligibility.minChangePct),
    end: format.percent(eligibility.maxEndPct),
    cold: format.temperature(eligibility.minOutsideC),
    hot: format.temperature(eligibility.maxOutsideC),
    gap: format.duration(eligibility.maxGapMinutes),
  });
}

/** The method, as Details and the certificate both give it. */
export function formulaLines(t: TFunction, format: Formatter): string[] {
  return [
    t("insights.details.capacityRule", { efficiency: AC_EFFICIENCY }),
    t("insights.details.sohRule", { latest: healthRules.latest }),
    t("insights.details.degradationRule", { whole: format.percent(100) }),
    t("insights.details.confidenceRule", {
      medium: healthRules.mediumFrom,
      high: healthRules.highFrom,
    }),
  ];
}
