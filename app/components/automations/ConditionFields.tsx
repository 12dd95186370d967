import {
  type Condition,
  levelOps,
  placeOps,
  stateChoices,
  stateOps,
} from "@companion/core/automationCondition";
import { Chips } from "components/kit/Chips";
import { useAutomationText } from "hooks/useAutomationText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LevelField } from "./LevelField";
import { OpChoice } from "./OpChoice";
import { PlaceFields } from "./PlaceFields";
import { TimeFields } from "./TimeFields";

interface ConditionFieldsProps {
  condition: Condition;
  onChange: (condition: Condition) => void;
  isInvalid: (field: string) => boolean;
}

export function ConditionFields({
  condition,
  onChange,
  isInvalid,
}: ConditionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const text = useAutomationText();
  const label = t(`automations.kinds.${condition.kind}`);
  // Each field below offers only what suits its kind.
  const set = (part: Partial<Condition>): void =>
    onChange({ ...condition, ...part } as Condition);
  const opChoice = (ops: readonly Condition["op"][]): ReactElement => (
    <OpChoice ops={ops} value={condition.op} onChange={(op) => set({ op })} />
  );

  switch (condition.kind) {
    case "time":
      return <TimeFields {...{ condition, onChange, isInvalid }} />;
    case "location":
      return (
        <>
          {opChoice(placeOps)}
          <PlaceFields
            place={condition.value}
            onChange={(value) => set({ value })}
          />
        </>
      );
    case "chargeState":
    case "vehicleState":
      return (
        <>
          {opChoice(stateOps)}
          <Chips
            label={label}
            options={stateChoices[condition.kind].map((value) => ({
              value,
              label: text.state(value),
            }))}
            value={condition.value}
            onChange={(value) => set({ value })}
            testID="state"
          />
        </>
      );
    default:
      return (
        <>
          {opChoice(levelOps)}
          <LevelField
            kind={condition.kind}
            label={label}
            value={condition.value}
            onChange={(value) => set({ value })}
          />
        </>
      );
  }
}
