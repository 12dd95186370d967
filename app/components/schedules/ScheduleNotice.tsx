import type { ChargeSchedule } from "@companion/core/schedule";
import { Banner } from "components/kit/Banner";
import { useFormat } from "hooks/useFormat";
import { useVehicle } from "hooks/useVehicle";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** Why the car does not hold a schedule as shown, or else how its last run went. */
export function ScheduleNotice({
  schedule,
}: {
  schedule: ChargeSchedule;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useVehicle();
  const { carStatus, errorCode, lastDueAt, lastOutcome } = schedule;
  const title = t(`charging.schedules.status.${carStatus}`);

  if (carStatus === "missing")
    return (
      <Banner
        tone="warning"
        title={title}
        message={t("charging.editor.missing")}
        testID="schedule-notice"
      />
    );
  if (errorCode) {
    const reason = errorText(errorCode === "refused" ? "not_taken" : errorCode);
    return (
      <Banner
        tone="danger"
        title={title}
        message={`${reason}\n${t(carStatus === "failed" ? "charging.editor.saveAgain" : "charging.editor.deleteAgain")}`}
        testID="schedule-notice"
      />
    );
  }
  if (!lastOutcome) return null;
  return (
    <Banner
      tone={lastOutcome === "set" ? "green" : "muted"}
      title={t("charging.editor.lastDue", {
        time: format.dateTime(lastDueAt, timeZone),
      })}
      message={t(`charging.outcomes.${lastOutcome}`)}
      testID="schedule-notice"
    />
  );
}
