import { chargeLimitRange } from "@companion/core/commandCatalogue";
import {
  isReadyNextDay,
  type ScheduleSettings,
} from "@companion/core/schedule";
import { weekdaysSchema } from "@companion/core/time";
import { LIMIT_DETENT } from "components/charging/LimitBar";
import { Card } from "components/kit/Card";
import { DayPicker } from "components/kit/DayPicker";
import { Field } from "components/kit/Field";
import { Stepper } from "components/kit/Stepper";
import { TimeField } from "components/kit/TimeField";
import { ToggleRow } from "components/kit/ToggleRow";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface ScheduleFieldsProps {
  value: ScheduleSettings;
  onChange: (change: Partial<ScheduleSettings>) => void;
}

export function ScheduleFields({
  value,
  onChange,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const target = t("charging.editor.target");
  return (
    <>
      <DayPicker
        label={t("charging.editor.days")}
        value={value.days}
        onChange={(days) => onChange({ days })}
        error={
          weekdaysSchema.safeParse(value.days).success
            ? undefined
            : t("charging.editor.noDays")
        }
        testID="schedule-days"
      />
      <TimeField
        label={t("charging.editor.start")}
        value={value.startTime}
        onChange={(startTime) => onChange({ startTime })}
        testID="schedule-start"
      />
      <Field label={target} hint={t("charging.editor.targetHint")}>
        <Stepper
          {...chargeLimitRange}
          step={LIMIT_DETENT}
          label={target}
          value={value.targetPct}
          format={format.percent}
          onChange={(targetPct) => onChange({ targetPct })}
          testID="schedule-target"
        />
      </Field>
      <Card flush>
        <ToggleRow
          title={t("charging.editor.precondition")}
          subtitle={t("charging.editor.preconditionHint")}
          value={value.precondition}
          onChange={(precondition) => onChange({ precondition })}
          testID="schedule-precondition"
        />
      </Card>
      {value.precondition && (
        <TimeField
          label={t("charging.editor.readyBy")}
          hint={t(
            isReadyNextDay(value)
              ? "charging.editor.nextDay"
              : "charging.editor.sameDay",
          )}
          value={value.readyBy}
          onChange={(readyBy) => onChange({ readyBy })}
          testID="schedule-ready"
        />
      )}
    </>
  );
}
