import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Txt } from "components/kit/Txt";
import { space } from "utils/theme";
import { GoogleMap } from "./GoogleMap";
import type { MapEngineProps } from "./mapTypes";

/** Google's map ends the app when the build has no key for it. */
export default function MapEngine(map: MapEngineProps): ReactElement {
  const { t } = useTranslation();
  if (Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS])
    return <GoogleMap {...map} />;
  return (
    <View style={styles.notice}>
      <Txt
        variant="caption"
        align="center"
        style={{ color: map.palette.muted }}
      >
        {t("common.map.noKey")}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, justifyContent: "center", padding: space.xl },
});
