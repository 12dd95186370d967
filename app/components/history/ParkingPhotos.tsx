import { parkingLimits } from "@companion/core/parking";
import Library from "@material-symbols/svg-400/rounded/image.svg";
import Camera from "@material-symbols/svg-400/rounded/photo_camera.svg";
import { useMutation } from "@tanstack/react-query";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { Section } from "components/kit/Section";
import { useVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { addPhoto, type PhotoSource } from "utils/parkingPhotos";
import { space } from "utils/theme";
import { ParkingPhoto } from "./ParkingPhoto";

interface ParkingPhotosProps {
  names: string[];
  onAdd: (name: string) => void;
  onRemove: (name: string) => void;
}

const icons = { camera: Camera, library: Library };

export function ParkingPhotos({
  names,
  onAdd,
  onRemove,
}: ParkingPhotosProps): ReactElement {
  const { t } = useTranslation();
  const vehicleId = useVehicle().id;
  const isFull = names.length >= parkingLimits.photos;
  const adding = useMutation({
    mutationFn: (source: PhotoSource) => addPhoto(vehicleId, source),
    networkMode: "always",
    onSuccess(result) {
      if (typeof result === "object") onAdd(result.name);
    },
  });

  return (
    <Section
      title={t("history.photos.title")}
      note={t(isFull ? "history.photos.full" : "history.photos.local")}
    >
      {names.map((name, index) => (
        <ParkingPhoto
          key={name}
          name={name}
          number={index + 1}
          onRemove={() => onRemove(name)}
        />
      ))}
      <View style={styles.buttons}>
        {(["camera", "library"] as const).map((source) => (
          <View key={source} style={styles.button}>
            <Button
              variant="secondary"
              compact
              icon={icons[source]}
              label={t(`history.photos.${source}`)}
              busy={adding.isPending && adding.variables === source}
              disabled={isFull || adding.isPending}
              onPress={() => adding.mutate(source)}
              testID={`photo-${source}`}
            />
          </View>
        ))}
      </View>
      {adding.data === "denied" && (
        <Banner
          message={t("history.photos.denied")}
          action={{
            label: t("history.photos.settings"),
            onPress: () => Linking.openSettings(),
          }}
          testID="camera-denied"
        />
      )}
      {adding.isError && (
        <Banner
          tone="danger"
          message={t("history.photos.failed")}
          testID="photo-error"
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  button: { flexGrow: 1 },
});
