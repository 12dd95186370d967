import type { ChargeView } from "@companion/core/charging";
import { Banner } from "components/kit/Banner";
import { Card } from "components/kit/Card";
import { useChargeSetting } from "hooks/useChargeSetting";
import { useChargeView } from "hooks/useChargeView";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { space, themedStyles } from "utils/theme";
import { FlowFigures } from "./FlowFigures";
import { LevelFigures } from "./LevelFigures";
import { LimitBar } from "./LimitBar";
import { LimitPresets } from "./LimitPresets";
import { SettingStatus } from "./SettingStatus";
import { StageLine } from "./StageLine";

const HIGH_LIMIT = 90;

function effectOf(
  { levelPct, stage }: ChargeView,
  limitPct: number | null,
): "stops" | "waits" | null {
  if (levelPct === null || limitPct === null) return null;
  if (stage === "charging" && limitPct <= levelPct) return "stops";
  // A finished charge often rests a point above its limit.
  return limitPct < levelPct - Number(stage === "complete") ? "waits" : null;
}

export function ChargeCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const view = useChargeView();
  const setting = useChargeSetting("set_charge_limit");
  const { wanted, command } = setting;
  const limitPct = wanted ?? view.limitPct;
  const effect = effectOf(view, limitPct);

  function hint(): string {
    if (limitPct === null) return t("charging.limit.unknown");
    if (limitPct > HIGH_LIMIT) return t("charging.limit.high");
    if (wanted !== null && view.limitPct !== null)
      return t("charging.inCar", { value: format.percent(view.limitPct) });
    return t(command.disabled ? "charging.limit.fixed" : "charging.limit.drag");
  }

  return (
    <Card style={styles.card}>
      <StageLine />
      <FlowFigures />
      <View style={styles.rule} />
      <LevelFigures wantedPct={wanted} />
      <LimitBar setting={setting} />
      <LimitPresets
        value={limitPct}
        onChoose={setting.choose}
        disabled={command.disabled}
      />
      <SettingStatus setting={setting} hint={hint()} testID="limit" />
      {effect && (effect === "waits" || wanted !== null) && (
        <Banner
          tone={effect === "stops" ? "warning" : "muted"}
          message={t(`charging.limit.${effect}`, {
            level: format.percent(view.levelPct),
            limit: format.percent(limitPct),
          })}
          testID="limit-effect"
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.m },
  rule: { height: 1, backgroundColor: palette.line },
}));
