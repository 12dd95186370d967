import { distanceKm, type Position } from "@companion/core/geo";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
} from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { SvgXml } from "react-native-svg";
import { palettes } from "utils/theme";
import {
  bearingOf,
  FIT_PADDING,
  framingOf,
  STREET_ZOOM,
  WORLD_VIEW,
} from "./framing";
import type { MapEngineProps } from "./mapTypes";
import { carArt, markerArt } from "./markerArt";

const { stealth } = palettes;
const STEALTH_STYLE: MapStyleElement[] = [
  { elementType: "geometry", stylers: [{ color: stealth.card }] },
  { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
  { elementType: "labels.text.fill", stylers: [{ color: stealth.muted }] },
  { elementType: "labels.text.stroke", stylers: [{ color: stealth.page }] },
  {
    featureType: "road",
    elementType: "geometry",
    stylers: [{ color: stealth.line }],
  },
  {
    featureType: "water",
    elementType: "geometry",
    stylers: [{ color: stealth.page }],
  },
];
const CENTRED = { x: 0.5, y: 0.5 };
const EDGE_PADDING = {
  top: FIT_PADDING,
  right: FIT_PADDING,
  bottom: FIT_PADDING,
  left: FIT_PADDING,
};
/** Fitting anything smaller would zoom in to a single roof. */
const SMALLEST_FIT_KM = 0.2;

function coordinate({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function GoogleMap(props: MapEngineProps): ReactElement {
  const {
    label,
    markers = [],
    lines = [],
    car,
    camera,
    mini = false,
    onPick,
    palette,
  } = props;
  const { t } = useTranslation();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [laidOut, setLaidOut] = useState(false);
  const animated = !useReducedMotion() && !mini;
  const { key, points } = framingOf(props);
  const [first] = points;
  const heading = bearingOf(props);

  const frame = useEffectEvent(() => {
    if (!first) return;
    if (points.some((point) => distanceKm(first, point) > SMALLEST_FIT_KM)) {
      map.current?.fitToCoordinates(points.map(coordinate), {
        edgePadding: EDGE_PADDING,
        animated,
      });
      return;
    }
    // Following keeps the zoom that the user chose.
    const view = {
      center: coordinate(first),
      heading,
      ...(camera !== "follow" && { zoom: STREET_ZOOM }),
    };
    if (animated) map.current?.animateCamera(view, { duration: 600 });
    else map.current?.setCamera(view);
  });
  useEffect(() => {
    if (ready && laidOut) frame();
  }, [ready, laidOut, key, heading]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialCamera={{
        center: coordinate(first ?? WORLD_VIEW.center),
        zoom: first ? STREET_ZOOM : WORLD_VIEW.zoom,
        heading,
        pitch: 0,
      }}
      customMapStyle={palette.scheme === "stealth" ? STEALTH_STYLE : []}
      scrollEnabled={!mini}
      zoomEnabled={!mini}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={() => setLaidOut(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action === "marker-press") return;
        onPick?.({
          lat: nativeEvent.coordinate.latitude,
          lon: nativeEvent.coordinate.longitude,
        });
      }}
    >
      {lines.map(({ id, points: path, dashed }) => (
        <Polyline
          key={id}
          coordinates={path.map(coordinate)}
          strokeColor={palette.green}
          strokeWidth={4}
          lineDashPattern={dashed ? [12, 12] : undefined}
        />
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={coordinate(marker.position)}
          anchor={CENTRED}
          zIndex={marker.selected ? 2 : 0}
          onPress={() => marker.onPress?.()}
          accessibilityLabel={marker.label}
          testID={`marker-${marker.id}`}
        >
          <SvgXml xml={markerArt(marker, palette)} />
        </Marker>
      ))}
      {car && (
        <Marker
          flat
          coordinate={coordinate(car.position)}
          rotation={car.heading ?? 0}
          anchor={CENTRED}
          zIndex={1}
          accessibilityLabel={t("common.map.car")}
          testID="marker-car"
        >
          <SvgXml xml={carArt(car.heading === null ? null : 0, palette)} />
        </Marker>
      )}
    </MapView>
  );
}
