import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Rect } from "react-native-svg";
import { usePalette } from "utils/theme";
import { ChartFrame, type Plot } from "./ChartFrame";
import { roundAxis } from "./chartScale";
import { Txt } from "./Txt";

interface BarChartProps {
  label: string;
  bars: readonly { label: string; value: number | null }[];
  formatValue: (value: number) => string;
  height?: number;
  testID?: string;
}

const WIDEST_BAR = 28;
const CAPTION_LETTER_WIDTH = 7;

export function BarChart({
  label,
  bars,
  formatValue,
  ...frame
}: BarChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const spoken = bars.flatMap((bar) =>
    bar.value
      ? t("common.chart.bar", {
          label: bar.label,
          value: formatValue(bar.value),
        })
      : [],
  );

  const draw = ({ width, yOf }: Plot): ReactElement[] => {
    const slot = width / bars.length;
    const thickness = Math.min(WIDEST_BAR, slot * 0.64);
    return bars.flatMap(({ value }, index) =>
      value ? (
        <Rect
          key={index}
          x={slot * (index + 0.5) - thickness / 2}
          y={yOf(Math.max(0, value))}
          width={thickness}
          height={Math.abs(yOf(value) - yOf(0))}
          rx={Math.min(6, thickness / 2)}
          fill={value < 0 ? palette.danger : palette.green}
        />
      ) : (
        []
      ),
    );
  };

  /** Names every bar if there is room, and otherwise every few. */
  const captions = (width: number): ReactElement[] => {
    const slot = width / bars.length;
    const room =
      CAPTION_LETTER_WIDTH *
      (1 + Math.max(0, ...bars.map((bar) => bar.label.length)));
    const every = Math.ceil(room / slot);
    return bars.flatMap((bar, index) =>
      index % every === Math.floor((every - 1) / 2) &&
      slot * (index + 0.5) + room / 2 <= width + CAPTION_LETTER_WIDTH ? (
        <Txt
          key={index}
          variant="caption"
          tone="muted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[
            styles.caption,
            { width: slot * every, left: slot * (index + 0.5 - every / 2) },
          ]}
        >
          {bar.label}
        </Txt>
      ) : (
        []
      ),
    );
  };

  return (
    <ChartFrame
      {...frame}
      summary={[label, ...spoken].join(t("common.listSeparator"))}
      axis={roundAxis([0, ...bars.map(({ value }) => value ?? 0)])}
      formatTick={formatValue}
      draw={draw}
      captions={captions}
    />
  );
}

const styles = StyleSheet.create({ caption: { position: "absolute" } });
