import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { space, usePalette } from "utils/theme";
import { fractionOf, type Axis } from "./chartScale";
import { Directed } from "./Directed";
import { Txt } from "./Txt";

export interface Plot {
  width: number;
  yOf: (value: number) => number;
}

interface ChartFrameProps {
  /** The whole chart in words, for a screen reader. */
  summary: string;
  axis: Axis;
  formatTick: (value: number) => string;
  height?: number;
  draw: (plot: Plot) => ReactNode;
  captions: (width: number) => ReactNode;
  testID?: string;
}

const TICK_HEIGHT = 20;

/** Grid and labels around a plot. Time runs left to right in every language. */
export function ChartFrame({
  summary,
  axis,
  formatTick,
  height = 160,
  draw,
  captions,
  testID,
}: ChartFrameProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const yOf = (value: number): number =>
    TICK_HEIGHT / 2 +
    (1 - fractionOf(value, axis.low, axis.high)) * (height - TICK_HEIGHT);
  // Close ticks can round to the same words; each is then named once.
  const names = axis.ticks.map((tick) => formatTick(tick));

  return (
    <Directed
      direction="ltr"
      accessible
      role="img"
      aria-label={summary}
      style={styles.frame}
      testID={testID}
    >
      <View style={[styles.ticks, { height }]}>
        {names.map((name, index) => (
          <Txt
            key={index}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.2}
            style={styles.tick}
          >
            {name === names[index - 1] ? "" : name}
          </Txt>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        testID={testID && `${testID}-plot`}
      >
        <View style={{ height }}>
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {axis.ticks.map((tick) => (
              <Line
                key={tick}
                x1={0}
                x2={width}
                y1={yOf(tick)}
                y2={yOf(tick)}
                stroke={palette.line}
                strokeOpacity={0.7}
              />
            ))}
            {width > 0 && draw({ width, yOf })}
          </Svg>
        </View>
        <View style={styles.captions}>{captions(width)}</View>
      </View>
    </Directed>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: "row", gap: space.s },
  ticks: {
    flexDirection: "column-reverse",
    justifyContent: "space-between",
    alignItems: "flex-end",
  },
  tick: { height: TICK_HEIGHT, lineHeight: TICK_HEIGHT },
  plot: { flex: 1 },
  captions: {
    minHeight: TICK_HEIGHT,
    flexDirection: "row",
    justifyContent: "space-between",
  },
});
