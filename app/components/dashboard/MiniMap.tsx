import LocationOff from "@material-symbols/svg-400/rounded/location_off.svg";
import { useNavigation } from "@react-navigation/native";
import { Icon } from "components/kit/Icon";
import { Touchable } from "components/kit/Touchable";
import { Txt } from "components/kit/Txt";
import { MapCanvas } from "components/map/MapCanvas";
import { useMapCar } from "hooks/useMapCar";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, themedStyles } from "utils/theme";

export function MiniMap(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { locationVisible } = useVehicle();
  const car = useMapCar();

  return (
    <Touchable
      onPress={() => navigation.navigate("LiveMap")}
      style={styles.tile}
      testID="tile-LiveMap"
    >
      {car ? (
        <View style={styles.map} aria-hidden>
          <MapCanvas
            mini
            camera="follow"
            car={car}
            label={t("shell.tiles.LiveMap")}
            style={StyleSheet.absoluteFill}
            testID="mini-map"
          />
        </View>
      ) : (
        <View style={styles.absent} testID="no-position">
          <Icon icon={LocationOff} tone="muted" />
          <Txt variant="caption" tone="muted" align="center">
            {t(
              locationVisible
                ? "shell.dashboard.noPosition"
                : "common.notPermitted",
            )}
          </Txt>
        </View>
      )}
      <View style={styles.label}>
        <Txt variant="label" tone="muted">
          {t("shell.tiles.LiveMap")}
        </Txt>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    minHeight: 176,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: palette.card,
  },
  map: { flex: 1, pointerEvents: "none", zIndex: 0 },
  absent: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    padding: space.l,
  },
  label: {
    position: "absolute",
    top: space.m,
    start: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
}));
