import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Circle, Polygon, Polyline } from "react-native-svg";
import { usePalette, type Tone } from "utils/theme";
import { ChartFrame, type Plot } from "./ChartFrame";
import { fractionOf, roundAxis } from "./chartScale";
import { Txt } from "./Txt";

interface LineChartProps {
  label: string;
  points: readonly { x: number; y: number }[];
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** The axis covers at least this. */
  yRange?: readonly [number, number];
  height?: number;
  dots?: boolean;
  tone?: Tone;
  testID?: string;
}

const DOT_RADIUS = 4;

export function LineChart({
  label,
  points,
  formatX,
  formatY,
  yRange,
  dots = false,
  tone = "green",
  ...frame
}: LineChartProps): ReactElement | null {
  const { t } = useTranslation();
  const colour = usePalette()[tone];
  const ordered = [...points].sort((a, b) => a.x - b.x);
  const first = ordered[0];
  const last = ordered.at(-1);
  if (!first || !last) return null;

  const axis = roundAxis([...(yRange ?? []), ...points.map(({ y }) => y)]);
  const captions = new Set(
    [first.x, (first.x + last.x) / 2, last.x].map((x) => formatX(x)),
  );

  const draw = ({ width, yOf }: Plot): ReactElement => {
    const xOf = (x: number): number =>
      DOT_RADIUS + fractionOf(x, first.x, last.x) * (width - 2 * DOT_RADIUS);
    const line = ordered.map(({ x, y }) => `${xOf(x)},${yOf(y)}`).join(" ");
    const floor = yOf(axis.low);
    return (
      <>
        <Polygon
          points={`${xOf(first.x)},${floor} ${line} ${xOf(last.x)},${floor}`}
          fill={colour}
          fillOpacity={0.12}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colour}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {(dots ? ordered : [last]).map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={xOf(x)}
            cy={yOf(y)}
            r={DOT_RADIUS}
            fill={colour}
          />
        ))}
      </>
    );
  };

  return (
    <ChartFrame
      {...frame}
      summary={t("common.chart.line", {
        label,
        first: formatY(first.y),
        last: formatY(last.y),
      })}
      axis={axis}
      formatTick={formatY}
      draw={draw}
      captions={(width) =>
        [...captions]
          .filter((_, index) => index !== 1 || captions.size < 3 || width > 260)
          .map((caption) => (
            <Txt
              key={caption}
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={1.2}
            >
              {caption}
            </Txt>
          ))
      }
    />
  );
}
