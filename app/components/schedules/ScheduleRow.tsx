import type { ChargeSchedule } from "@companion/core/schedule";
import Chevron from "@material-symbols/svg-400/rounded/chevron_right.svg";
import Clock from "@material-symbols/svg-400/rounded/schedule.svg";
import { useNavigation } from "@react-navigation/native";
import { Badge } from "components/kit/Badge";
import { Icon } from "components/kit/Icon";
import { IconCircle } from "components/kit/IconCircle";
import { rowStyles } from "components/kit/RowContent";
import { Touchable } from "components/kit/Touchable";
import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const tones = {
  sending: "muted",
  removing: "muted",
  off: "muted",
  stored: "green",
  failed: "danger",
  not_removed: "danger",
  missing: "warning",
} as const;

export function ScheduleRow({
  schedule,
}: {
  schedule: ChargeSchedule;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {
    id,
    days,
    startTime,
    targetPct,
    precondition,
    readyBy,
    enabled,
    carStatus,
  } = schedule;
  const status = carStatus === "stored" && !enabled ? "off" : carStatus;

  return (
    <Touchable
      onPress={() => navigation.navigate("Schedule", { scheduleId: id })}
      style={rowStyles.row}
      testID="schedule"
    >
      <IconCircle icon={Clock} tone={status === "stored" ? "green" : "muted"} />
      <View style={rowStyles.words}>
        <Txt variant="strong">
          {t("charging.schedules.summary", {
            time: format.timeOfDay(startTime),
            percent: format.percent(targetPct),
          })}
        </Txt>
        <Txt variant="caption" tone="muted">
          {format.weekdays(days)}
          {precondition &&
            `\n${t("charging.schedules.ready", { time: format.timeOfDay(readyBy) })}`}
        </Txt>
        <Badge
          label={t(`charging.schedules.status.${status}`)}
          tone={tones[status]}
          testID="schedule-status"
        />
      </View>
      <Icon icon={Chevron} tone="muted" mirrored />
    </Touchable>
  );
}
