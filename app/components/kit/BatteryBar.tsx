import { useFormat } from "hooks/useFormat";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, themedStyles } from "utils/theme";
import { ChargeStripes } from "./ChargeStripes";

interface BatteryBarProps {
  level: number | null;
  limit?: number | null;
  charging?: boolean;
  /** Laid over the bar, such as a slider for the limit. */
  children?: ReactNode;
  testID?: string;
}

const HANDLE_WIDTH = 14;

function share(percent: number): `${number}%` {
  return `${Math.min(100, Math.max(0, percent))}%`;
}

export function BatteryBar({
  level,
  limit = null,
  charging = false,
  children,
  testID,
}: BatteryBarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const spoken = { level: format.percent(level), limit: format.percent(limit) };
  const label =
    level === null
      ? t("common.battery.unknown")
      : t(
          limit === null
            ? "common.battery.level"
            : "common.battery.levelAndLimit",
          spoken,
        );

  return (
    <View style={styles.frame} testID={testID}>
      <View accessible role="img" aria-label={label} style={styles.track}>
        {limit !== null && (
          <View
            style={[styles.fill, styles.toLimit, { width: share(limit) }]}
          />
        )}
        {level !== null && (
          <View style={[styles.fill, { width: share(level) }]}>
            {charging && <ChargeStripes />}
          </View>
        )}
      </View>
      {limit !== null && (
        <View style={[styles.reach, { width: share(limit) }]}>
          <View style={styles.handle} testID={testID && `${testID}-limit`} />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { height: 52, justifyContent: "center" },
  track: {
    height: 36,
    borderRadius: 10,
    overflow: "hidden",
    backgroundColor: palette.scheme === "light" ? palette.raised : palette.line,
  },
  fill: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: 0,
    overflow: "hidden",
    backgroundColor: palette.green,
  },
  toLimit: { opacity: 0.28 },
  reach: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: 0,
    alignItems: "flex-end",
    pointerEvents: "none",
  },
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    marginEnd: -HANDLE_WIDTH / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.green,
  },
}));
