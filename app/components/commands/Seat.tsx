import { MAX_SEAT_LEVEL } from "@companion/core/commandCatalogue";
import { Touchable } from "components/kit/Touchable";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Path, Rect } from "react-native-svg";
import { usePalette } from "utils/theme";

const waves = Array.from(
  { length: MAX_SEAT_LEVEL },
  (_, index) => `M${22 + index * 10} 12 c-5 5 5 8 0 13 s3 6 0 9`,
);

interface SeatProps {
  label: string;
  level: number | null;
  chosen: boolean;
  onPress: () => void;
  testID: string;
}

/** A seat from above, with one lit wave for each level of heat. */
export function Seat({
  label,
  level,
  chosen,
  onPress,
  testID,
}: SeatProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const part = {
    fill: level ? palette.dangerTint : palette.card,
    stroke: chosen ? palette.green : palette.muted,
    strokeWidth: chosen ? 2.5 : 1,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={t("commands.setting", {
        label,
        value: level === null ? t("common.unknown") : format.number(level),
      })}
      onPress={onPress}
      testID={testID}
    >
      <Svg width={64} height={68} viewBox="0 0 64 68">
        <Rect x={7} y={2} width={50} height={48} rx={13} {...part} />
        <Rect x={2} y={42} width={60} height={17} rx={8.5} {...part} />
        <Rect x={20} y={55} width={24} height={11} rx={5.5} {...part} />
        {level !== null &&
          waves.map((wave, index) => (
            <Path
              key={wave}
              d={wave}
              fill="none"
              stroke={index < level ? palette.danger : palette.line}
              strokeWidth={index < level ? 3 : 1.5}
              strokeLinecap="round"
            />
          ))}
      </Svg>
    </Touchable>
  );
}
