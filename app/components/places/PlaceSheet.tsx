import type { Position } from "@companion/core/geo";
import { useNavigation } from "@react-navigation/native";
import { Button } from "components/kit/Button";
import { Directed } from "components/kit/Directed";
import { Txt } from "components/kit/Txt";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ActionSheet, { type ActionSheetRef } from "react-native-actions-sheet";
import { useDirection } from "utils/direction";
import { space, themedStyles } from "utils/theme";
import { SendToCar } from "./SendToCar";

interface PlaceSheetProps {
  name: string;
  position: Position;
  details: string[];
  onClose: () => void;
}

/** Opens when it is mounted. */
export function PlaceSheet({
  name,
  position,
  details,
  onClose,
}: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const direction = useDirection();
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => sheet.current?.show(), []);

  const showRoute = (): void => {
    onClose();
    navigation.navigate("PlaceRoute", {
      name,
      lat: String(position.lat),
      lon: String(position.lon),
    });
  };

  return (
    <ActionSheet ref={sheet} onClose={onClose} containerStyle={styles.sheet}>
      <View testID="place-sheet">
        <Directed direction={direction}>
          <View style={styles.content}>
            <Txt variant="heading">{name}</Txt>
            {details.map((detail) => (
              <Txt key={detail} tone="muted">
                {detail}
              </Txt>
            ))}
            <SendToCar to={position} />
            <Button
              variant="secondary"
              label={t("places.route.title")}
              onPress={showRoute}
              testID="show-route"
            />
            <Button
              variant="quiet"
              label={t("common.close")}
              onPress={() => sheet.current?.hide()}
            />
          </View>
        </Directed>
      </View>
    </ActionSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: { backgroundColor: palette.page, maxWidth: 560 },
  content: { gap: space.s, padding: space.xl },
}));
