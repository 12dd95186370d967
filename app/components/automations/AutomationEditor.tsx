import { type Automation, automationLimits } from "@companion/core/automation";
import { useNavigation } from "@react-navigation/native";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { Card } from "components/kit/Card";
import { confirm } from "components/kit/confirm";
import { Screen } from "components/kit/Screen";
import { TextField } from "components/kit/TextField";
import { ToggleRow } from "components/kit/ToggleRow";
import { useAutomationDraft } from "hooks/useAutomationDraft";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionList } from "./ActionList";
import { ConditionList } from "./ConditionList";

export function AutomationEditor({
  saved,
}: {
  saved?: Automation;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useAutomationDraft(saved);
  const { draft, change, faults } = form;
  const busy = form.saving || form.removing;
  const problem =
    faults.length > 0
      ? t("automations.form.incomplete")
      : form.error && errorText(form.error);

  async function askToDelete({ name }: Automation): Promise<void> {
    const question = {
      title: t("automations.form.deleteQuestion", { name }),
      confirmLabel: t("common.delete"),
    };
    if (await confirm({ ...question, destructive: true })) form.remove();
  }

  return (
    <Screen
      title={t(saved ? "automations.one" : "automations.new")}
      leave="close"
      testID="automation-editor"
      footer={
        <>
          {problem ? (
            <Banner tone="danger" message={problem} testID="automation-error" />
          ) : null}
          <Button
            testID="save-automation"
            label={t("common.save")}
            onPress={form.save}
            busy={form.saving}
            disabled={busy}
          />
        </>
      }
    >
      <TextField
        label={t("automations.form.name")}
        value={draft.name}
        onChangeText={(name) => change({ name })}
        maxLength={automationLimits.nameLength}
        error={faults.includes("name") ? t("automations.form.noName") : null}
        testID="automation-name"
      />
      <Card flush>
        <ToggleRow
          title={t("automations.form.enabled")}
          value={draft.enabled}
          onChange={(enabled) => change({ enabled })}
          testID="automation-enabled"
        />
      </Card>
      <ConditionList
        conditions={draft.conditions}
        onChange={(conditions) => change({ conditions })}
        faults={faults}
      />
      <ActionList
        actions={draft.actions}
        onChange={(actions) => change({ actions })}
        faults={faults}
      />
      <Button
        variant="secondary"
        label={t(
          saved && !form.dirty
            ? "automations.test.title"
            : "automations.test.saveFirst",
        )}
        disabled={!saved || form.dirty || busy}
        onPress={() =>
          navigation.navigate("AutomationRun", { automationId: saved!.id })
        }
        testID="open-test-run"
      />
      {saved && (
        <Button
          testID="delete-automation"
          variant="danger"
          label={t("common.delete")}
          onPress={() => askToDelete(saved)}
          busy={form.removing}
          disabled={busy}
        />
      )}
    </Screen>
  );
}
