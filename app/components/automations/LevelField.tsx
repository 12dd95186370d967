import { levelRanges } from "@companion/core/automationCondition";
import { roundTo } from "@companion/core/units";
import { Slider } from "components/kit/Slider";
import { Stepper } from "components/kit/Stepper";
import { useAutomationText } from "hooks/useAutomationText";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";

interface LevelFieldProps {
  kind: keyof typeof levelRanges;
  label: string;
  value: number;
  onChange: (value: number) => void;
}

/** Moves in whole numbers of the user's own unit, and reports metric ones. */
export function LevelField({
  kind,
  label,
  value,
  onChange,
}: LevelFieldProps): ReactElement {
  const format = useFormat();
  const valueText = useAutomationText().level(kind, value);
  const quantity = kind === "battery" ? "percent" : "temperature";
  const shown = (metric: number): number =>
    Math.round(format.toDisplay(quantity, metric));
  const { min, max } = levelRanges[kind];
  const scale = {
    label,
    value: shown(value),
    min: shown(min),
    max: shown(max),
    onChange: (next: number) =>
      onChange(roundTo(format.toMetric(quantity, next), 2)),
  };

  return (
    <>
      <Stepper {...scale} format={() => valueText} testID="level" />
      <Slider {...scale} valueText={valueText} onCommit={scale.onChange} />
    </>
  );
}
