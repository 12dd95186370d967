import { notificationTextSchema } from "@companion/core/alert";
import type { Action } from "@companion/core/automationAction";
import { CommandBarNotice } from "components/commands/CommandBarNotice";
import { CommandParamsForm } from "components/commands/CommandParamsForm";
import { TextField } from "components/kit/TextField";
import { useCommandBar } from "hooks/useCommandBar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface ActionFieldsProps {
  action: Action;
  onChange: (params: Action["params"]) => void;
  invalid: boolean;
}

export function ActionFields({
  action: { kind, params },
  onChange,
  invalid,
}: ActionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const barOf = useCommandBar();
  if (kind === "notify")
    return (
      <TextField
        label={t("automations.form.message")}
        value={String(params.text)}
        onChangeText={(text) => onChange({ text })}
        maxLength={notificationTextSchema.maxLength!}
        error={invalid ? t("commands.form.text") : null}
        testID="notification-text"
      />
    );
  return (
    <>
      <CommandParamsForm
        command={kind}
        value={params}
        onChange={onChange}
        showErrors={invalid}
      />
      <CommandBarNotice bar={barOf(kind, params)} />
    </>
  );
}
