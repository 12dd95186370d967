import { useImperativeHandle } from "react";
import { View } from "react-native";

/** What the native map was asked to do with its camera. */
export const camera = {
  fitToCoordinates: jest.fn(),
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
};

export default function MapView({ ref, ...props }: any) {
  useImperativeHandle(ref, () => camera);
  return <View {...props} testID="google-map" />;
}

export const Marker = View;
export const Polyline = (props: any) => <View {...props} testID="map-line" />;
export const PROVIDER_GOOGLE = "google";
