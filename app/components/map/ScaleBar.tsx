import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";

const LONGEST = 96;

export function ScaleBar({
  kmPerPoint,
  colour,
}: {
  kmPerPoint: number;
  colour: string;
}): ReactElement {
  const format = useFormat();
  const most = format.toDisplay("distance", kmPerPoint * LONGEST);
  const exponent = Math.floor(Math.log10(most));
  const length =
    10 ** exponent *
    ([5, 2].find((size) => size * 10 ** exponent <= most) ?? 1);
  return (
    <View aria-hidden style={styles.scale}>
      <Txt variant="caption" style={{ color: colour }}>
        {format.distance(
          format.toMetric("distance", length),
          Math.max(0, -exponent),
        )}
      </Txt>
      <View
        style={[
          styles.bar,
          { width: (LONGEST * length) / most, borderColor: colour },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: "absolute",
    bottom: space.m,
    start: space.m,
    alignItems: "flex-start",
    pointerEvents: "none",
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
