import { type Health, healthRules } from "@companion/core/health";
import { useNavigation } from "@react-navigation/native";
import { Badge } from "components/kit/Badge";
import { Banner } from "components/kit/Banner";
import { Card } from "components/kit/Card";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { LineChart } from "components/kit/LineChart";
import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { whatCounts } from "utils/healthWords";

const confidenceTones = {
  low: "warning",
  medium: "muted",
  high: "green",
} as const;

/** Beyond the estimate's own error of about two points. */
const IMPLAUSIBLE_PCT = 103;

export function HealthCard({ health }: { health: Health }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { timeZone } = useVehicle();
  const { sohPct, sessionsUsed, confidence, trend } = health;
  const correct = {
    label: t("insights.nominal.correct"),
    onPress: () => navigation.navigate("NominalCapacity"),
  };

  if (sessionsUsed < healthRules.fewest)
    return (
      <Card testID="need-more-sessions">
        <Txt variant="heading">{t("insights.health.needMore")}</Txt>
        <Txt>
          {t("insights.health.soFar", {
            have: sessionsUsed,
            need: healthRules.fewest,
          })}
        </Txt>
        <Txt tone="muted">{whatCounts(t, format)}</Txt>
      </Card>
    );
  if (sohPct === null)
    return (
      <Banner
        message={t("insights.health.noNominal")}
        action={correct}
        testID="no-nominal"
      />
    );
  return (
    <>
      <Card>
        <Figure
          large
          label={t("insights.health.soh")}
          {...format.parts("percent", sohPct, 1)}
          testID="soh"
        />
        <Badge
          label={t(`insights.health.confidence.${confidence}`)}
          tone={confidenceTones[confidence]}
          testID="confidence"
        />
        <FigureRow>
          <Figure
            label={t("insights.health.degradation")}
            {...format.parts("percent", health.degradationPct, 1)}
            testID="degradation"
          />
          <Figure
            label={t("insights.health.capacity")}
            {...format.parts("energy", health.capacityKWh)}
          />
          <Figure
            label={t("insights.health.sessionsUsed")}
            value={format.number(sessionsUsed)}
          />
        </FigureRow>
        {trend.length > 1 && (
          <LineChart
            label={t("insights.health.trend")}
            points={trend.map(({ at, sohPct: y }) => ({
              x: Date.parse(at),
              y,
            }))}
            formatX={(time) => format.date(time, timeZone)}
            formatY={format.percent}
            yRange={[90, 100]}
            height={120}
            testID="health-trend"
          />
        )}
      </Card>
      {sohPct > IMPLAUSIBLE_PCT && (
        <Banner
          tone="warning"
          message={t("insights.health.tooHigh")}
          action={correct}
          testID="nominal-too-low"
        />
      )}
    </>
  );
}
