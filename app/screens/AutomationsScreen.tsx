import { automationLimits } from "@companion/core/automation";
import AutomationIcon from "@material-symbols/svg-400/rounded/automation.svg";
import { AutomationCard } from "components/automations/AutomationCard";
import { AddButton } from "components/kit/AddButton";
import { EmptyState } from "components/kit/EmptyState";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { Txt } from "components/kit/Txt";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { useAutomations } from "hooks/useAutomations";
import type { ScreenProps } from "navigation/routes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function AutomationsScreen({
  navigation,
}: ScreenProps<"Automations">): ReactElement {
  const { t } = useTranslation();
  const query = useAutomations();
  const add = {
    label: t("automations.new"),
    onPress: () => navigation.navigate("AutomationEditor"),
    testID: "add-automation",
  };

  return (
    <Screen
      title={t("automations.title")}
      onRefresh={query.refetch}
      testID="automations"
    >
      <ConnectionBanner />
      <QueryView query={query}>
        {(automations) =>
          automations.length === 0 ? (
            <EmptyState
              icon={AutomationIcon}
              title={t("automations.empty.title")}
              message={t("automations.empty.message")}
              action={add}
            />
          ) : (
            <>
              {automations.map((automation) => (
                <AutomationCard key={automation.id} automation={automation} />
              ))}
              {automations.length < automationLimits.perVehicle ? (
                <AddButton {...add} />
              ) : (
                <Txt tone="muted">
                  {t("automations.errors.too_many_automations")}
                </Txt>
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
