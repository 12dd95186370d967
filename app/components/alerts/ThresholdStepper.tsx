import type { ThresholdType } from "@companion/core/alertRule";
import { Stepper } from "components/kit/Stepper";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { thresholdChoices, thresholdText } from "utils/thresholdChoices";

interface ThresholdStepperProps {
  type: ThresholdType;
  value: number;
  onChange: (threshold: number) => void;
  disabled: boolean;
}

export function ThresholdStepper({
  type,
  value,
  onChange,
  disabled,
}: ThresholdStepperProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const choices = thresholdChoices(type, value, format);
  return (
    <Stepper
      label={t("alerts.settings.threshold", {
        rule: t(`alerts.types.${type}`),
      })}
      value={choices.indexOf(value)}
      min={0}
      max={choices.length - 1}
      format={() => thresholdText(type, value, format)}
      onChange={(index) => onChange(choices[index] ?? value)}
      disabled={disabled}
      testID={`rule-${type}-threshold`}
    />
  );
}
