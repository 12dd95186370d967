import { HealthActions } from "components/health/HealthActions";
import { HealthCard } from "components/health/HealthCard";
import { SessionList } from "components/health/SessionList";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { Section } from "components/kit/Section";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { useHealth } from "hooks/useHealth";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function BatteryHealthScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHealth();
  return (
    <Screen title={t("insights.health.title")} scroll={false} padded={false}>
      <SessionList
        header={
          <>
            <ConnectionBanner />
            <QueryView query={query}>
              {(health) => (
                <>
                  <HealthCard health={health} />
                  <HealthActions hasEstimate={health.sohPct !== null} />
                </>
              )}
            </QueryView>
            <Section title={t("insights.sessions.title")} />
          </>
        }
      />
    </Screen>
  );
}
