import { Banner } from "components/kit/Banner";
import { MapCanvas } from "components/map/MapCanvas";
import type { MapLine, MapMarker } from "components/map/mapTypes";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius } from "utils/theme";

interface PlaceMapProps {
  label: string;
  markers: MapMarker[];
  lines?: MapLine[];
  height: number;
}

/** The map of a trip or a spot, or the reason why there is none. */
export function PlaceMap({ height, ...map }: PlaceMapProps): ReactElement {
  const { t } = useTranslation();
  const { locationVisible } = useVehicle();
  if (!locationVisible)
    return (
      <Banner
        title={t("common.notPermitted")}
        message={t("history.positionHidden")}
        testID="no-map"
      />
    );
  if (map.markers.length === 0)
    return <Banner message={t("history.positionUnknown")} testID="no-map" />;
  return (
    <View style={styles.frame}>
      <MapCanvas {...map} style={{ height }} testID="place-map" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: "hidden" },
});
