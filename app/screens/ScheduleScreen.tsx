import Clock from "@material-symbols/svg-400/rounded/schedule.svg";
import { EmptyState } from "components/kit/EmptyState";
import { QueryView } from "components/kit/QueryView";
import { Screen } from "components/kit/Screen";
import { ScheduleEditor } from "components/schedules/ScheduleEditor";
import { useSchedules } from "hooks/useSchedules";
import type { ScreenProps } from "navigation/routes";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function ScheduleScreen({
  route,
}: ScreenProps<"Schedule">): ReactElement {
  const { t } = useTranslation();
  const query = useSchedules();
  const scheduleId = route.params?.scheduleId;
  const listed = query.data?.find(({ id }) => id === scheduleId);
  // The editor outlives its row, as it still has to close after a delete.
  const [schedule, setSchedule] = useState(listed);
  if (listed && listed !== schedule) setSchedule(listed);

  if (!scheduleId || schedule) return <ScheduleEditor schedule={schedule} />;
  return (
    <Screen title={t("charging.editor.title")} leave="close">
      <QueryView query={query}>
        {() => <EmptyState icon={Clock} title={t("charging.editor.gone")} />}
      </QueryView>
    </Screen>
  );
}
