import type { ChargeStage } from "@companion/core/charging";
import { positionOf } from "@companion/core/geo";
import { comingStart } from "@companion/core/schedule";
import Asleep from "@material-symbols/svg-400/rounded/bedtime.svg";
import Bolt from "@material-symbols/svg-400/rounded/bolt-fill.svg";
import Check from "@material-symbols/svg-400/rounded/check.svg";
import Pause from "@material-symbols/svg-400/rounded/pause-fill.svg";
import Plug from "@material-symbols/svg-400/rounded/power.svg";
import PlugOff from "@material-symbols/svg-400/rounded/power_off.svg";
import Clock from "@material-symbols/svg-400/rounded/schedule.svg";
import { DataAge } from "components/dashboard/DataAge";
import { Badge } from "components/kit/Badge";
import type { Glyph } from "components/kit/Icon";
import { IconCircle } from "components/kit/IconCircle";
import { Txt } from "components/kit/Txt";
import { useChargeClock } from "hooks/useChargeClock";
import { useChargeView } from "hooks/useChargeView";
import { useConnection } from "hooks/useConnection";
import { useSchedules } from "hooks/useSchedules";
import { useSnapshot } from "hooks/useSnapshot";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space, type Tone } from "utils/theme";

const looks: Record<ChargeStage, { icon: Glyph; tone: Tone }> = {
  unknown: { icon: Asleep, tone: "muted" },
  disconnected: { icon: Plug, tone: "muted" },
  noPower: { icon: PlugOff, tone: "warning" },
  scheduled: { icon: Clock, tone: "text" },
  starting: { icon: Bolt, tone: "green" },
  charging: { icon: Bolt, tone: "onGreen" },
  stopped: { icon: Pause, tone: "text" },
  complete: { icon: Check, tone: "green" },
};

export function StageLine(): ReactElement {
  const { t } = useTranslation();
  const clock = useChargeClock();
  const { type, ...view } = useChargeView();
  const schedules = useSchedules().data ?? [];
  // A streaming car does not say that it waits, so our own schedules tell.
  const ownStart = useSnapshot((snapshot) => {
    const position = positionOf(snapshot);
    // The phone's clock may be behind the car's.
    const now = Math.max(Date.now(), snapshot.at ? Date.parse(snapshot.at) : 0);
    return (position && comingStart(schedules, position, now)) ?? null;
  });
  const startsAt =
    view.startsAt ??
    (view.stage === "stopped" && type === "AC" ? ownStart : null);
  const stage = startsAt ? "scheduled" : view.stage;
  const { stale, online } = useConnection();
  const awake = useSnapshot(({ presence }) => presence === "online");
  const current = online && !stale;
  const unheard =
    stale || (!awake && (stage === "charging" || stage === "starting"));
  const name = t(`charging.stages.${stage}`, {
    time: startsAt && clock.at(startsAt),
  });

  return (
    <View style={styles.line}>
      <IconCircle {...looks[stage]} {...(unheard && { tone: "muted" })} />
      <View style={styles.words}>
        <Txt variant="heading" aria-live="polite" testID="charge-stage">
          {unheard && stage !== "unknown"
            ? t("shell.state.lastKnown", { state: name })
            : name}
        </Txt>
        <DataAge current={current} />
      </View>
      {type && (
        <Badge
          label={t(`charging.types.${type}`)}
          tone={type === "DC" ? "green" : "text"}
          testID="charger-type"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.m },
  words: { flex: 1 },
});
