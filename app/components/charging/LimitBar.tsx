import { rangeAt } from "@companion/core/charging";
import { chargeLimitRange } from "@companion/core/commandCatalogue";
import { BatteryBar } from "components/kit/BatteryBar";
import { Slider } from "components/kit/Slider";
import type { ChargeSetting } from "hooks/useChargeSetting";
import { useChargeView } from "hooks/useChargeView";
import { useConnection } from "hooks/useConnection";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { haptics } from "utils/haptics";
import { radius, themedStyles } from "utils/theme";

/** A fingertip covers about ten points of the bar, so dragging moves in fives. */
export const LIMIT_DETENT = 5;
export const DAILY_LIMIT = 80;
/** A slider's thumb stops half its width short of each end, and has to line up with the drawn handle. */
const THUMB_INSET = Platform.select({ ios: 14, android: 16, default: 10 });
const { min, max } = chargeLimitRange;
const detents = Array.from(
  { length: (max - min) / LIMIT_DETENT },
  (_, index) => min + index * LIMIT_DETENT,
);

/** The battery, with the limit as its handle. Only the part from 50 % up takes a touch. */
export function LimitBar({
  setting,
}: {
  setting: ChargeSetting;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const view = useChargeView();
  const { stale } = useConnection();
  const { wanted, command } = setting;
  const shown = wanted ?? view.limitPct;
  const rangeKm = rangeAt(view, shown);
  const spoken = [shown === null ? t("common.unknown") : format.percent(shown)];
  if (rangeKm !== null)
    spoken.push(
      t("charging.notes.about", { amount: format.distance(rangeKm) }),
    );

  function hold(percent: number): void {
    if (percent !== shown) haptics.tick();
    setting.hold(percent);
  }

  return (
    <View style={styles.frame}>
      <View style={[styles.bar, command.disabled && styles.disabled]}>
        <BatteryBar
          level={view.levelPct}
          limit={shown}
          charging={view.flowing && !stale}
          testID="battery"
        >
          {detents.map(
            (percent) =>
              Math.abs(percent - (shown ?? 0)) > 2 && (
                <View
                  key={percent}
                  style={[
                    styles.detent,
                    percent < (view.levelPct ?? 0) && styles.onFill,
                    { start: `${percent}%` },
                  ]}
                />
              ),
          )}
          {wanted !== null &&
            view.limitPct !== null &&
            wanted !== view.limitPct && (
              <View
                style={[styles.carLimit, { start: `${view.limitPct}%` }]}
                testID="limit-in-car"
              />
            )}
        </BatteryBar>
      </View>
      <View style={styles.grip}>
        <Slider
          bare
          {...chargeLimitRange}
          detent={LIMIT_DETENT}
          label={t("charging.limit.label")}
          value={shown ?? DAILY_LIMIT}
          valueText={format.list(spoken)}
          onChange={hold}
          onCommit={setting.choose}
          onCancel={setting.slip}
          disabled={command.disabled}
          testID="limit"
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { marginHorizontal: -THUMB_INSET },
  bar: { marginHorizontal: THUMB_INSET },
  disabled: { opacity: 0.55 },
  // The frame's middle is the bar's 50 %.
  grip: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: "50%",
    end: 0,
    marginStart: -THUMB_INSET,
  },
  detent: {
    position: "absolute",
    width: 3,
    height: 3,
    marginStart: -1.5,
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
  },
  onFill: { backgroundColor: palette.onGreen, opacity: 0.6 },
  carLimit: {
    position: "absolute",
    top: 4,
    bottom: 4,
    width: 2,
    marginStart: -1,
    borderRadius: radius.pill,
    backgroundColor: palette.text,
  },
}));
