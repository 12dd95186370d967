import type { Position } from "@companion/core/geo";
import type { StyleProp, ViewStyle } from "react-native";
import type { Palette } from "utils/theme";

export interface MapMarker {
  id: string;
  position: Position;
  label: string;
  kind?: "pin" | "start" | "end" | "charger";
  selected?: boolean;
  onPress?: () => void;
}

export interface MapLine {
  id: string;
  points: readonly Position[];
  dashed?: boolean;
}

export interface MapCar {
  position: Position;
  heading: number | null;
}

export interface MapProps {
  label: string;
  markers?: readonly MapMarker[];
  car?: MapCar | null;
  lines?: readonly MapLine[];
  /** `fit` frames everything again when the set of markers or lines changes. */
  camera?: "fit" | "follow";
  /** Where to look when there is nothing to frame. */
  center?: Position | null;
  /** Turns the map so that the car points up. */
  rotate?: boolean;
  /** A picture that takes no gestures. */
  mini?: boolean;
  dark?: boolean;
  onPick?: (position: Position) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface MapEngineProps extends MapProps {
  palette: Palette;
}
