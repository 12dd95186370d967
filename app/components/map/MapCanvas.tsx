import { lazy, Suspense, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { palettes, usePalette } from "utils/theme";
import type { MapProps } from "./mapTypes";

const MapEngine = lazy(() => import("./MapEngine"));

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
