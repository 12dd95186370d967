import { AC_EFFICIENCY } from "@companion/core/chargeSession";
import type { Health } from "@companion/core/health";
import { useNavigation } from "@react-navigation/native";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { Section } from "components/kit/Section";
import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formulaLines, whatCounts } from "utils/healthWords";

/** The formula, worked through with this car's numbers. */
export function HealthWorking({ health }: { health: Health }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { timeZone } = useVehicle();
  const { nominalCapacitySource: source, measurements } = health;
  const nominal = format.energy(health.nominalCapacityKWh);

  return (
    <>
      <Card flush>
        <Row
          title={t("insights.nominal.title")}
          subtitle={
            source
              ? t(`insights.nominal.source.${source}`)
              : t("common.unknown")
          }
          value={nominal}
          onPress={() => navigation.navigate("NominalCapacity")}
          testID="nominal-capacity"
        />
      </Card>
      <Section
        title={t("insights.details.formula")}
        note={whatCounts(t, format)}
      >
        <Card>
          {health.sohPct !== null && (
            <Txt variant="heading" testID="soh-sum">
              {t("insights.details.sohSum", {
                capacity: format.energy(health.capacityKWh, 2),
                nominal,
                soh: format.percent(health.sohPct, 1),
              })}
            </Txt>
          )}
          {formulaLines(t, format).map((line) => (
            <Txt key={line}>{line}</Txt>
          ))}
        </Card>
      </Section>
      {measurements.length > 0 && (
        <Section title={t("insights.details.used")}>
          <Card flush>
            {measurements.map((session) => (
              <Row
                key={session.id}
                title={format.date(session.start, timeZone)}
                subtitle={t("insights.details.capacitySum", {
                  energy: format.energy(session.energyAddedKWh, 2),
                  efficiency: AC_EFFICIENCY,
                  change: format.percent(session.endPct - session.startPct),
                })}
                value={format.energy(session.capacityKWh)}
                testID="measurement"
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
