import { type AlertRule, SILENCE_MS } from "@companion/core/alertRule";
import { MINUTE } from "@companion/core/time";
import { PermissionBanner } from "components/alerts/PermissionBanner";
import { RuleCard } from "components/alerts/RuleCard";
import { TestNotification } from "components/alerts/TestNotification";
import { Banner } from "components/kit/Banner";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { Section } from "components/kit/Section";
import { Txt } from "components/kit/Txt";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { useApi } from "hooks/useApi";
import { useVehicle, useVehiclePath } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

export function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, scopes } = useVehicle();
  // Silences end, and caveats change, without a word from the server.
  const rules = useApi<AlertRule[]>(useVehiclePath("/rules"), {
    refetchInterval: MINUTE / 2,
  });

  return (
    <Screen title={t("alerts.settings.title")} testID="alert-settings">
      <ConnectionBanner />
      <PermissionBanner />
      <Txt tone="muted">
        {t("alerts.settings.intro", {
          name: displayName,
          minutes: SILENCE_MS / MINUTE,
        })}
      </Txt>
      {scopes.includes("vehicle_device_data") ? (
        <QueryView query={rules}>
          {(loaded) =>
            loaded.map((rule) => <RuleCard key={rule.id} rule={rule} />)
          }
        </QueryView>
      ) : (
        <Banner tone="warning" message={t("common.notPermitted")} />
      )}
      <Section title={t("alerts.delivery.title")}>
        <Txt tone="muted" testID="delivery-note">
          {t(`alerts.delivery.${Platform.OS === "web" ? "browser" : "phone"}`)}
        </Txt>
        <TestNotification />
      </Section>
    </Screen>
  );
}
