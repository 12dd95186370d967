import type { PriceSettings } from "@companion/core/prices";
import { PricesEditor } from "components/costs/PricesEditor";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { useApi } from "hooks/useApi";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function PricesScreen(): ReactElement {
  const { t } = useTranslation();
  const prices = useApi<PriceSettings>("/prices");
  if (prices.data) return <PricesEditor saved={prices.data} />;
  return (
    <Screen title={t("insights.prices.title")} leave="close">
      <QueryView query={prices}>{() => null}</QueryView>
    </Screen>
  );
}
