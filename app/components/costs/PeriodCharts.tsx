import type { Analytics } from "@companion/core/analytics";
import { BarChart } from "components/kit/BarChart";
import { Card } from "components/kit/Card";
import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { chartsOf } from "utils/analyticsCharts";

export function PeriodCharts({
  analytics,
}: {
  analytics: Analytics;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {chartsOf(analytics, t, format).map(({ name, ...chart }) => (
        <Card key={name}>
          <Txt variant="strong">{chart.label}</Txt>
          <BarChart {...chart} height={120} testID={`chart-${name}`} />
        </Card>
      ))}
    </>
  );
}
