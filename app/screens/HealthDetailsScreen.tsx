import { HealthWorking } from "components/health/HealthWorking";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { useHealth } from "hooks/useHealth";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function HealthDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHealth();
  return (
    <Screen title={t("common.details")}>
      <QueryView query={query}>
        {(health) => <HealthWorking health={health} />}
      </QueryView>
    </Screen>
  );
}
