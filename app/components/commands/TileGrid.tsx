import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { CommandFailure } from "./CommandFailure";
import { ControlTile } from "./ControlTile";
import type { TileName } from "utils/controlTiles";
import { useTile } from "hooks/useTile";

function TileFailure({
  name,
  testID,
}: {
  name: TileName;
  testID: string;
}): ReactElement {
  return <CommandFailure control={useTile(name).control} testID={testID} />;
}

/** Up to three tiles to a row. A failure needs the full width, so it goes underneath. */
export function TileGrid({
  names,
  testID = "control",
}: {
  names: TileName[];
  testID?: string;
}): ReactElement {
  return (
    <View style={styles.stack}>
      <View style={styles.grid}>
        {names.map((name) => (
          <ControlTile key={name} name={name} testID={`${testID}-${name}`} />
        ))}
      </View>
      {names.map((name) => (
        <TileFailure
          key={name}
          name={name}
          testID={`${testID}-${name}-failure`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.s },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
});
