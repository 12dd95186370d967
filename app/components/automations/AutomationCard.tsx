import type { Automation } from "@companion/core/automation";
import { useNavigation } from "@react-navigation/native";
import { api } from "api/client";
import { Banner } from "components/kit/Banner";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { ToggleRow } from "components/kit/ToggleRow";
import { useApiMutation } from "hooks/useApiMutation";
import { useAutomationText } from "hooks/useAutomationText";
import { useFormat } from "hooks/useFormat";
import { useVehicle, useVehiclePath } from "hooks/useVehicle";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { resultLook } from "./resultLook";

export function AutomationCard({
  automation: { id, name, enabled, conditions, actions, lastRun },
}: {
  automation: Automation;
}): ReactElement {
  const { t } = useTranslation();
  const text = useAutomationText();
  const format = useFormat();
  const navigation = useNavigation();
  const { timeZone } = useVehicle();
  const list = useVehiclePath("/automations");
  const toggle = useApiMutation(
    (on: boolean) => api.patch(`${list}/${id}`, { enabled: on }),
    { invalidates: [list] },
  );
  const result = lastRun ? (lastRun.result ?? "running") : "never";

  async function switchTo(on: boolean): Promise<void> {
    if (!on || (await text.consent(actions))) toggle.mutate(on);
  }

  return (
    <Card flush testID="automation">
      <ToggleRow
        title={name}
        value={toggle.isPending ? toggle.variables : enabled}
        onChange={switchTo}
        disabled={toggle.isPending}
        testID="automation-switch"
      />
      {toggle.error && (
        <Banner tone="danger" message={errorText(toggle.error)} />
      )}
      <Row
        title={actions.map(text.action).join("\n")}
        subtitle={conditions.map(text.condition).join("\n")}
        onPress={() =>
          navigation.navigate("AutomationEditor", { automationId: id })
        }
        testID="edit-automation"
      />
      <Row
        {...resultLook[result]}
        title={t(`automations.results.${result}`)}
        subtitle={
          lastRun
            ? format.dateTime(lastRun.at, timeZone)
            : t("automations.test.title")
        }
        onPress={() =>
          navigation.navigate("AutomationRun", { automationId: id })
        }
        testID="automation-result"
      />
    </Card>
  );
}
