import { createContext, useContext, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { unitGap } from "utils/numberFormatter";
import type { Tone } from "utils/theme";
import { Txt } from "./Txt";
import type { Alignment } from "./typography";

export const FigureAlignment = createContext<Alignment>("start");

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  note?: string;
  tone?: Tone;
  large?: boolean;
  testID?: string;
}

export function Figure({
  label,
  value,
  unit,
  note,
  tone,
  large = false,
  testID,
}: FigureProps): ReactElement {
  const align = useContext(FigureAlignment);
  return (
    <View accessible style={styles.figure}>
      <Txt variant="label" align={align}>
        {label}
      </Txt>
      <Txt
        variant={large ? "display" : "heading"}
        tone={tone}
        align={align}
        testID={testID}
      >
        {value}
        {unit ? (
          <Txt
            variant={large ? "heading" : "strong"}
            tone={tone}
            style={styles.unit}
          >
            {unitGap(unit) && " "}
            {unit}
          </Txt>
        ) : null}
      </Txt>
      {note ? (
        <Txt variant="caption" tone="muted" align={align}>
          {note}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 2 },
  // On a phone, a nested line height would replace that of the whole line.
  unit: { lineHeight: undefined },
});
