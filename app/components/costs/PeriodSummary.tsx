import type { Analytics } from "@companion/core/analytics";
import { Banner } from "components/kit/Banner";
import { Card } from "components/kit/Card";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CostCard } from "./CostCard";
import { PeriodCharts } from "./PeriodCharts";

export function PeriodSummary({
  analytics,
}: {
  analytics: Analytics;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useVehicle();
  const { from, to, trips, sessions, unmeteredSessions } = analytics;

  return (
    <>
      <Txt variant="label">
        {t("insights.analytics.range", {
          first: format.shortDate(from, timeZone),
          last: format.date(Date.parse(to) - 1, timeZone),
        })}
      </Txt>
      <CostCard analytics={analytics} />
      {unmeteredSessions > 0 && (
        <Banner
          tone="warning"
          message={t("insights.analytics.unmetered", {
            sessions: unmeteredSessions,
          })}
        />
      )}
      {trips + sessions === 0 ? (
        <Banner
          title={t("insights.analytics.emptyTitle")}
          message={t("insights.analytics.emptyMessage")}
          testID="empty-period"
        />
      ) : (
        <Card>
          <FigureRow>
            <Figure
              label={t("insights.analytics.distance")}
              {...format.parts("distance", analytics.distanceKm)}
              testID="period-distance"
            />
            <Figure
              label={t("insights.analytics.energy")}
              {...format.parts("energy", analytics.energyKWh)}
              testID="period-energy"
            />
            <Figure
              label={t("insights.analytics.efficiency")}
              {...format.parts("efficiency", analytics.whPerKm)}
            />
          </FigureRow>
        </Card>
      )}
      <PeriodCharts analytics={analytics} />
    </>
  );
}
