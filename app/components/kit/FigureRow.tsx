import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "utils/theme";
import { FigureAlignment } from "./Figure";
import type { Alignment } from "./typography";

const STACKING_FONT_SCALE = 1.4;

function alignmentAt(index: number, count: number): Alignment {
  if (index === 0) return "start";
  return index === count - 1 ? "end" : "center";
}

/** Up to three figures from edge to edge; with large text they stack. */
export function FigureRow({
  children,
  testID,
}: PropsWithChildren<{ testID?: string }>): ReactElement {
  const stacked = useWindowDimensions().fontScale >= STACKING_FONT_SCALE;
  const figures = Children.toArray(children).filter(isValidElement);
  return (
    <View style={stacked ? styles.stack : styles.row} testID={testID}>
      {figures.map((figure, index) => (
        <View key={figure.key} style={!stacked && styles.cell}>
          <FigureAlignment
            value={stacked ? "start" : alignmentAt(index, figures.length)}
          >
            {figure}
          </FigureAlignment>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.xs },
  stack: { gap: space.m },
  cell: { flex: 1 },
});
