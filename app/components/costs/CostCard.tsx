import type { Analytics } from "@companion/core/analytics";
import Payments from "@material-symbols/svg-400/rounded/payments.svg";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "components/kit/Banner";
import { Card } from "components/kit/Card";
import { Figure } from "components/kit/Figure";
import { FigureRow } from "components/kit/FigureRow";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function CostCard({
  analytics,
}: {
  analytics: Analytics;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { currency, savings } = analytics;

  if (currency === null || savings === null)
    return (
      <Banner
        icon={Payments}
        message={t("insights.prices.prompt")}
        action={{
          label: t("insights.prices.set"),
          onPress: () => navigation.navigate("Prices"),
        }}
        testID="set-prices"
      />
    );
  return (
    <Card>
      <Figure
        large
        label={t("insights.analytics.savings")}
        value={format.money(savings, currency)}
        tone={savings < 0 ? "danger" : "green"}
        testID="savings"
      />
      <FigureRow>
        {(["electricCost", "petrolCost"] as const).map((name) => (
          <Figure
            key={name}
            label={t(`insights.analytics.${name}`)}
            value={format.money(analytics[name], currency)}
            testID={name}
          />
        ))}
      </FigureRow>
    </Card>
  );
}
