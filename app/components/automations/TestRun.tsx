import type { Automation } from "@companion/core/automation";
import type { ConditionCheck } from "@companion/core/automationCondition";
import { SECOND } from "@companion/core/time";
import { api } from "api/client";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { confirm } from "components/kit/confirm";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { Section } from "components/kit/Section";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { useApi } from "hooks/useApi";
import { useApiMutation } from "hooks/useApiMutation";
import { useAutomationText } from "hooks/useAutomationText";
import { useConnection } from "hooks/useConnection";
import { useFormat } from "hooks/useFormat";
import { useVehiclePath } from "hooks/useVehicle";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CheckList } from "./CheckList";
import { RunReport } from "./RunReport";

/** How the last run went, how the conditions stand now, and a way to run the actions by hand. */
export function TestRun({
  automation: { id, name, actions, lastRun },
}: {
  automation: Automation;
}): ReactElement {
  const { t } = useTranslation();
  const text = useAutomationText();
  const format = useFormat();
  const { canCommand } = useConnection();
  const list = useVehiclePath("/automations");
  // A kept answer would pass an old value off as a young one.
  const checks = useApi<ConditionCheck[]>(`${list}/${id}/checks`, {
    refetchInterval: 15 * SECOND,
    staleTime: 0,
    gcTime: 0,
  });
  const test = useApiMutation(() => api.post(`${list}/${id}/test`, {}), {
    invalidates: [list],
  });
  const running = test.isPending || lastRun?.result === null;

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t("automations.test.question"),
      message: t("automations.test.message", {
        actions: format.list(actions.map(text.action)),
      }),
      confirmLabel: t("automations.test.accept"),
    });
    if (agreed) test.mutate();
  }

  return (
    <Screen
      title={name}
      leave="close"
      testID="automation-run"
      footer={
        <>
          {test.error && (
            <Banner tone="danger" message={errorText(test.error)} />
          )}
          <Button
            label={t("automations.test.title")}
            busy={running}
            disabled={running || !canCommand}
            onPress={ask}
            testID="test-run"
          />
        </>
      }
    >
      <ConnectionBanner />
      {lastRun && <RunReport run={lastRun} />}
      <Section title={t("automations.now")} note={t("automations.nowNote")}>
        <QueryView
          query={checks.error ? { ...checks, data: undefined } : checks}
        >
          {(found) => <CheckList checks={found} testID="check" />}
        </QueryView>
      </Section>
    </Screen>
  );
}
