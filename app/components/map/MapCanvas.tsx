import { lazy, Suspense, type ComponentType, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { palettes, usePalette } from "utils/theme";
import type { MapEngineProps, MapProps } from "./mapTypes";

// A browser that goes offline before the map has loaded keeps the screen, with an empty frame.
const MapEngine = lazy<ComponentType<MapEngineProps>>(() =>
  import("./MapEngine").catch(() => ({ default: () => null })),
);

export function MapCanvas({ style, dark, ...map }: MapProps): ReactElement {
  const theme = usePalette();
  const palette =
    dark === undefined ? theme : palettes[dark ? "stealth" : "light"];
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: palette.raised },
        map.mini && styles.picture,
        style,
      ]}
      testID={map.testID}
    >
      <Suspense>
        <MapEngine {...map} palette={palette} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  picture: { pointerEvents: "none" },
});
