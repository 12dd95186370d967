import type { ConditionOf } from "@companion/core/automationCondition";
import { DayPicker } from "components/kit/DayPicker";
import { TimeField } from "components/kit/TimeField";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OpChoice } from "./OpChoice";

type TimeCondition = ConditionOf<"time">;

interface TimeFieldsProps {
  condition: TimeCondition;
  onChange: (condition: TimeCondition) => void;
  isInvalid: (field: string) => boolean;
}

function anHourAfter(time: string): string {
  const hour = (Number(time.slice(0, 2)) + 1) % 24;
  return String(hour).padStart(2, "0") + time.slice(2);
}

export function TimeFields({
  condition,
  onChange,
  isInvalid,
}: TimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useVehicle();
  const { days, time } = condition.value;
  const until = condition.op === "between" ? condition.value.until : null;

  function set(
    part: Partial<{ days: number[]; time: string; until: string | null }>,
  ): void {
    const { until: end, ...value } = { days, time, until, ...part };
    onChange(
      end === null
        ? { kind: "time", op: "at", value }
        : { kind: "time", op: "between", value: { ...value, until: end } },
    );
  }

  return (
    <>
      <OpChoice
        ops={["at", "between"]}
        value={condition.op}
        onChange={(op) =>
          set({ until: op === "at" ? null : (until ?? anHourAfter(time)) })
        }
      />
      <TimeField
        label={t(until ? "automations.form.from" : "automations.form.time")}
        value={time}
        onChange={(next) => set({ time: next })}
        hint={t("automations.form.zone", { timeZone })}
        testID="time"
      />
      {until && (
        <TimeField
          label={t("automations.form.until")}
          value={until}
          onChange={(next) => set({ until: next })}
          error={isInvalid("until") ? t("automations.form.sameTime") : null}
          testID="until"
        />
      )}
      <DayPicker
        label={t("automations.form.days")}
        value={days}
        onChange={(next) => set({ days: next })}
        error={isInvalid("days") ? t("automations.form.noDay") : null}
        testID="days"
      />
    </>
  );
}
