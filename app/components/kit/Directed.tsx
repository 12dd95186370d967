import type { ReactElement } from "react";
import { Platform, View, type ViewProps } from "react-native";
import type { Direction } from "utils/direction";

/** Lays its children out in one direction, whatever surrounds it. */
export function Directed({
  direction,
  style,
  ...view
}: ViewProps & { direction: Direction }): ReactElement {
  return Platform.OS === "web" ? (
    <View {...view} {...{ dir: direction }} style={style} />
  ) : (
    <View {...view} style={[style, { direction }]} />
  );
}
