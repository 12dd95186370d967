import { tires, type Tire } from "@companion/core/snapshot";
import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { usePalette } from "utils/theme";

const WHEELS: Record<Tire, { x: number; y: number }> = {
  fl: { x: 2, y: 18 },
  fr: { x: 50, y: 18 },
  rl: { x: 2, y: 84 },
  rr: { x: 50, y: 84 },
};

const BODY =
  "M30 2C19 2 9 6 7.5 17 6.5 25 7 36 7 46v52c0 8 .5 13 3 18 2.5 4.5 10 6 20 6s17.5-1.5 20-6c2.5-5 3-10 3-18V46c0-10 .5-21-.5-29C51 6 41 2 30 2z";
const MIRRORS = "M7 41l-6 3.5v2l6-1zM53 41l6 3.5v2l-6-1z";
const GLASS =
  "M12 37c9-7.5 27-7.5 36 0l-3.5 16c-9-3-20-3-29 0zM16 56.5c9-2.8 19-2.8 28 0V85c-9 1.5-19 1.5-28 0zM16 88c9 1.5 19 1.5 28 0l.5 17c-8 5-21 5-29 0z";
const LIGHTS = "M11.5 15c1-4.5 4-7 8.5-8.3M48.5 15c-1-4.5-4-7-8.5-8.3";

export function CarFromAbove({ low }: { low: Tire[] }): ReactElement {
  const { raised, muted, warning, text } = usePalette();
  return (
    <Svg width={60} height={124} viewBox="0 0 60 124" aria-hidden>
      {tires.map((tire) => (
        <Rect
          key={tire}
          {...WHEELS[tire]}
          width={8}
          height={20}
          rx={3}
          fill={low.includes(tire) ? warning : text}
        />
      ))}
      <Path d={MIRRORS} fill={muted} />
      <Path d={BODY} fill={raised} stroke={muted} strokeWidth={1.2} />
      <Path d={GLASS} fill={muted} opacity={0.55} />
      <Path
        d={LIGHTS}
        fill="none"
        stroke={muted}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
