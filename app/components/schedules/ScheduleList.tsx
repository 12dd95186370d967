import { MOST_SCHEDULES } from "@companion/core/schedule";
import { useNavigation } from "@react-navigation/native";
import { AddButton } from "components/kit/AddButton";
import { Banner } from "components/kit/Banner";
import { Card } from "components/kit/Card";
import { QueryView } from "components/kit/QueryView";
import { Section } from "components/kit/Section";
import { Txt } from "components/kit/Txt";
import { useCommand } from "hooks/useCommand";
import { useSchedules } from "hooks/useSchedules";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScheduleRow } from "./ScheduleRow";

export function ScheduleList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSchedules();
  const { locationVisible } = useVehicle();
  const { bar, disabled } = useCommand("add_charge_schedule");

  function ending(count: number): ReactElement {
    if (bar === "not_available")
      return (
        <Banner
          title={t("common.notAvailable")}
          message={t("charging.schedules.oldFirmware")}
          testID="schedules-unavailable"
        />
      );
    if (!locationVisible)
      return (
        <Banner
          title={t("common.notPermitted")}
          message={t("charging.schedules.needsLocation")}
          testID="schedules-unavailable"
        />
      );
    if (count >= MOST_SCHEDULES)
      return <Txt tone="muted">{t("charging.errors.too_many_schedules")}</Txt>;
    return (
      <>
        {count === 0 && <Txt tone="muted">{t("charging.schedules.empty")}</Txt>}
        <AddButton
          label={t("charging.schedules.add")}
          onPress={() => navigation.navigate("Schedule", {})}
          disabled={disabled}
          testID="add-schedule"
        />
      </>
    );
  }

  return (
    <Section title={t("charging.schedules.title")} testID="schedules">
      <QueryView query={query}>
        {(schedules) => (
          <>
            {schedules.length > 0 && (
              <Card flush>
                {schedules.map((schedule) => (
                  <ScheduleRow key={schedule.id} schedule={schedule} />
                ))}
              </Card>
            )}
            {ending(schedules.length)}
          </>
        )}
      </QueryView>
    </Section>
  );
}
