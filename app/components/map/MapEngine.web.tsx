import "leaflet/dist/leaflet.css";
import Add from "@material-symbols/svg-400/rounded/add.svg";
import Remove from "@material-symbols/svg-400/rounded/remove.svg";
import { IconButton } from "components/kit/IconButton";
import {
  map as createMap,
  type LeafletMouseEvent,
  type Map as LeafletMap,
} from "leaflet";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { radius, space } from "utils/theme";
import {
  bearingOf,
  FIT_PADDING,
  framingOf,
  STREET_ZOOM,
  WORLD_VIEW,
} from "./framing";
import type { MapEngineProps } from "./mapTypes";
import { ScaleBar } from "./ScaleBar";
import { latLng, useLeafletLayers } from "./useLeafletLayers";

/** Leaflet cannot turn, so the page turns a square large enough to cover every corner. */
function turned(bearing: number): CSSProperties {
  return {
    top: "50%",
    left: "50%",
    right: "auto",
    width: "142vmax",
    height: "142vmax",
    transform: `translate(-50%, -50%) rotate(${-bearing}deg)`,
  };
}

export default function MapEngine(props: MapEngineProps): ReactElement {
  const {
    label,
    camera,
    mini = false,
    rotate = false,
    onPick,
    palette,
  } = props;
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [size, setSize] = useState("");
  const [kmPerPoint, setKmPerPoint] = useState(0);
  const animate = !useReducedMotion();
  const { key, points } = framingOf(props);
  const movable = !mini && !rotate;

  const pick = useEffectEvent(({ latlng }: LeafletMouseEvent) =>
    onPick?.({ lat: latlng.lat, lon: latlng.wrap().lng }),
  );

  const opening = useEffectEvent(() => {
    const [first] = points;
    return {
      center: latLng(first ?? WORLD_VIEW.center),
      zoom: first ? STREET_ZOOM : WORLD_VIEW.zoom,
    };
  });

  useEffect(() => {
    if (!container.current) return;
    const created = createMap(container.current, {
      ...opening(),
      maxZoom: 18,
      zoomControl: false,
      attributionControl: false,
      zoomAnimation: false,
      dragging: movable,
      keyboard: movable,
      touchZoom: movable,
      scrollWheelZoom: movable,
      doubleClickZoom: movable,
    });
    created.on("click", (event) => pick(event));
    created.on("moveend", () => {
      const middle = created.getCenter();
      setKmPerPoint(
        middle.distanceTo(
          created.unproject(created.project(middle).add([1, 0])),
        ) / 1000,
      );
    });
    const resizing = new ResizeObserver(([entry]) => {
      // A screen covered by another has no size, and keeps its view for the return.
      if (!entry?.contentRect.height) return;
      created.invalidateSize();
      setSize(String(entry.contentRect.width));
    });
    resizing.observe(container.current);
    setMap(created);
    return () => {
      resizing.disconnect();
      created.remove();
    };
  }, [movable]);

  const frame = useEffectEvent((shown: LeafletMap) => {
    const [first] = points;
    if (!first) return;
    if (camera === "follow" && shown.getZoom() > WORLD_VIEW.zoom) {
      shown.panTo(latLng(first), { animate });
    } else {
      shown.fitBounds(points.map(latLng), {
        padding: [FIT_PADDING, FIT_PADDING],
        maxZoom: STREET_ZOOM,
        animate: false,
      });
    }
  });
  useLeafletLayers(map, props);
  useEffect(() => {
    if (map && size) frame(map);
  }, [map, size, key]);

  return (
    <>
      <div
        dir="ltr"
        style={{
          position: "absolute",
          inset: 0,
          zIndex: 0,
          ...(rotate && turned(bearingOf(props))),
        }}
      >
        <div
          ref={container}
          role={mini ? "img" : "group"}
          aria-label={label}
          style={{ height: "100%" }}
        />
      </div>
      {kmPerPoint > 0 && (
        <ScaleBar kmPerPoint={kmPerPoint} colour={palette.muted} />
      )}
      {!mini && (
        <View style={[styles.zoom, { backgroundColor: palette.page }]}>
          <IconButton
            icon={Add}
            label={t("common.map.zoomIn")}
            onPress={() => map?.zoomIn()}
          />
          <IconButton
            icon={Remove}
            label={t("common.map.zoomOut")}
            onPress={() => map?.zoomOut()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  zoom: {
    position: "absolute",
    bottom: space.m,
    end: space.m,
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.pill,
  },
});
