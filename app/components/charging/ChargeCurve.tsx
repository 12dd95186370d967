import { Card } from "components/kit/Card";
import { LineChart } from "components/kit/LineChart";
import { Section } from "components/kit/Section";
import { Txt } from "components/kit/Txt";
import { useCurrentCharge } from "hooks/useCurrentCharge";
import { useFormat } from "hooks/useFormat";
import { useVehicle } from "hooks/useVehicle";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "utils/theme";

const CHART_HEIGHT = 120;

export function ChargeCurve(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useVehicle();
  const charge = useCurrentCharge();
  if (!charge) return null;

  const formatTime = (at: number | string): string => format.time(at, timeZone);
  const charts = [
    {
      name: "power",
      field: "powerKW",
      formatY: (kW: number) => format.power(kW, Number.isInteger(kW) ? 0 : 1),
      yRange: [0, 1],
      tone: "green",
    },
    {
      name: "level",
      field: "batteryPct",
      formatY: (percent: number) => format.percent(percent),
      yRange: [Math.max(0, (charge.startPct ?? 0) - 5), charge.startPct ?? 0],
      tone: "text",
    },
  ] as const;

  return (
    <Section
      title={t("charging.curve.title")}
      note={t("charging.curve.since", {
        time: formatTime(charge.start),
        level: format.percent(charge.startPct),
      })}
      testID="charge-curve"
    >
      <Card style={styles.card}>
        {charge.curve.length < 2 ? (
          <Txt tone="muted">{t("charging.curve.soon")}</Txt>
        ) : (
          charts.map(({ name, field, ...look }) => (
            <Fragment key={name}>
              <Txt variant="label">{t(`charging.figures.${name}`)}</Txt>
              <LineChart
                {...look}
                label={t(`charging.figures.${name}`)}
                points={charge.curve.flatMap(({ at, [field]: y }) =>
                  y === null ? [] : { x: Date.parse(at), y },
                )}
                formatX={formatTime}
                height={CHART_HEIGHT}
                testID={`curve-${name}`}
              />
            </Fragment>
          ))
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: space.s } });
