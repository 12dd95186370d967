import {
  type Analytics,
  type Period,
  periods,
} from "@companion/core/analytics";
import EvStation from "@material-symbols/svg-400/rounded/ev_station.svg";
import Payments from "@material-symbols/svg-400/rounded/payments.svg";
import { useNavigation } from "@react-navigation/native";
import { PeriodSummary } from "components/costs/PeriodSummary";
import { Card } from "components/kit/Card";
import { Chips } from "components/kit/Chips";
import { QueryView } from "components/kit/QueryView";
import { Row } from "components/kit/Row";
import { Screen } from "components/kit/Screen";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { useApi } from "hooks/useApi";
import { useVehiclePath } from "hooks/useVehicle";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

const lengths = {
  "7d": { days: 7 },
  month: {},
  "30d": { days: 30 },
  "3m": { months: 3 },
};

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<Period>("30d");
  const query = useApi<Analytics>(useVehiclePath("/analytics"), {
    params: { period },
  });

  return (
    <Screen title={t("insights.analytics.title")} onRefresh={query.refetch}>
      <ConnectionBanner />
      <Chips
        label={t("insights.analytics.period")}
        options={periods.map((value) => ({
          value,
          label: t(`insights.analytics.periods.${value}`, lengths[value]),
        }))}
        value={period}
        onChange={setPeriod}
        testID="period"
      />
      <QueryView query={query}>
        {(analytics) => <PeriodSummary analytics={analytics} />}
      </QueryView>
      <Card flush>
        <Row
          icon={Payments}
          title={t("insights.prices.title")}
          subtitle={t("insights.prices.subtitle")}
          onPress={() => navigation.navigate("Prices")}
          testID="open-prices"
        />
        <Row
          icon={EvStation}
          title={t("insights.sessions.title")}
          subtitle={t("insights.sessions.ownPrices")}
          onPress={() => navigation.navigate("Sessions")}
          testID="open-sessions"
        />
      </Card>
    </Screen>
  );
}
