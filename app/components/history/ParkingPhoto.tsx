import Delete from "@material-symbols/svg-400/rounded/delete.svg";
import { IconButton } from "components/kit/IconButton";
import { Txt } from "components/kit/Txt";
import { Image } from "expo-image";
import { useVehicle } from "hooks/useVehicle";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { findPhoto } from "utils/parkingPhotos";
import { radius, space, themedStyles } from "utils/theme";

interface ParkingPhotoProps {
  name: string;
  /** From 1. */
  number: number;
  onRemove: () => void;
}

export function ParkingPhoto({
  name,
  number,
  onRemove,
}: ParkingPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const vehicleId = useVehicle().id;
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    findPhoto(vehicleId, name).then(setUri, () => setUri(null));
  }, [vehicleId, name]);

  return (
    <View style={styles.frame} testID="parking-photo">
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={t("history.photos.photo", { number })}
          contentFit="contain"
          // A cached copy would outlive the file.
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <Txt tone="muted" align="center">
          {t("history.photos.elsewhere")}
        </Txt>
      )}
      <View style={styles.corner}>
        <IconButton
          icon={Delete}
          label={t("history.photos.remove", { number })}
          onPress={onRemove}
          testID="remove-photo"
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    aspectRatio: 4 / 3,
    justifyContent: "center",
    padding: space.xl,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: palette.card,
  },
  corner: { position: "absolute", top: space.s, end: space.s },
}));
