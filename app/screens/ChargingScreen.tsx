import { ChargeActions } from "components/charging/ChargeActions";
import { ChargeCard } from "components/charging/ChargeCard";
import { ChargeCurve } from "components/charging/ChargeCurve";
import { CurrentCard } from "components/charging/CurrentCard";
import { CommandBarNotice } from "components/commands/CommandBarNotice";
import { Screen } from "components/kit/Screen";
import { ScheduleList } from "components/schedules/ScheduleList";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { useCommandBar } from "hooks/useCommandBar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function ChargingScreen(): ReactElement {
  const { t } = useTranslation();
  const bar = useCommandBar()("set_charge_limit");
  const permitted = bar !== "not_permitted";
  return (
    <Screen
      title={t("charging.title")}
      footer={permitted && <ChargeActions />}
      testID="charging"
    >
      <ConnectionBanner />
      <CommandBarNotice bar={bar} />
      <ChargeCard />
      {permitted && <CurrentCard />}
      <ChargeCurve />
      {permitted && <ScheduleList />}
    </Screen>
  );
}
