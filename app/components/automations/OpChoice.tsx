import type { Condition } from "@companion/core/automationCondition";
import { Segmented } from "components/kit/Segmented";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface OpChoiceProps {
  ops: readonly Condition["op"][];
  value: Condition["op"];
  onChange: (op: Condition["op"]) => void;
}

export function OpChoice({ ops, ...choice }: OpChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Segmented
      {...choice}
      label={t("automations.form.comparison")}
      options={ops.map((op) => ({
        value: op,
        label: t(`automations.ops.${op}`),
      }))}
      testID="op"
    />
  );
}
