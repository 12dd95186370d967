import { automationLimits } from "@companion/core/automation";
import type { Condition } from "@companion/core/automationCondition";
import { positionOf } from "@companion/core/geo";
import { Card } from "components/kit/Card";
import { Row } from "components/kit/Row";
import { Section } from "components/kit/Section";
import { useSnapshot } from "hooks/useSnapshot";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddPart } from "./AddPart";
import { ConditionFields } from "./ConditionFields";
import { conditionKinds } from "./conditionKinds";
import { PartCard } from "./PartCard";

interface ConditionListProps {
  conditions: Condition[];
  onChange: (conditions: Condition[]) => void;
  faults: string[];
}

export function ConditionList({
  conditions,
  onChange,
  faults,
}: ConditionListProps): ReactElement {
  const { t } = useTranslation();
  const hasTime = conditions.some(({ kind }) => kind === "time");
  const kinds = conditionKinds(useSnapshot(positionOf)).filter(
    ({ kind }) => kind !== "time" || !hasTime,
  );
  const noPlace = useVehicle().locationVisible
    ? t("commands.form.noPlace")
    : t("common.notPermitted");

  return (
    <Section
      title={t("automations.form.conditions")}
      note={t("automations.form.conditionsNote")}
    >
      {conditions.map((condition, index) => (
        <PartCard
          key={`${condition.kind}-${index}`}
          title={t(`automations.kinds.${condition.kind}`)}
          onRemove={() => onChange(conditions.filter((_, at) => at !== index))}
          testID={`condition-${index}`}
        >
          <ConditionFields
            condition={condition}
            onChange={(next) =>
              onChange(conditions.map((old, at) => (at === index ? next : old)))
            }
            isInvalid={(field) =>
              faults.includes(`conditions.${index}.value.${field}`)
            }
          />
        </PartCard>
      ))}
      {conditions.length < automationLimits.conditions && (
        <AddPart
          label={t("automations.form.addCondition")}
          error={
            faults.includes("conditions")
              ? t("automations.form.noCondition")
              : null
          }
          testID="add-condition"
        >
          {(close) => (
            <Card flush>
              {kinds.map(({ kind, icon, start }) => (
                <Row
                  key={kind}
                  icon={icon}
                  title={t(`automations.kinds.${kind}`)}
                  subtitle={start ? undefined : noPlace}
                  disabled={!start}
                  onPress={() => {
                    onChange([...conditions, start!]);
                    close();
                  }}
                  testID={`add-${kind}`}
                />
              ))}
            </Card>
          )}
        </AddPart>
      )}
    </Section>
  );
}
