import Back from "@material-symbols/svg-400/rounded/arrow_back.svg";
import Close from "@material-symbols/svg-400/rounded/close.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "utils/theme";
import { IconButton } from "./IconButton";
import { Txt } from "./Txt";

export interface ScreenHeaderProps {
  title?: string;
  /** Drawn in place of the title. */
  heading?: ReactNode;
  leave?: "back" | "close" | "none";
  action?: ReactNode;
}

const BUBBLE_ROOM = 56;
const TITLE_LETTER_WIDTH = 15.5;

export function ScreenHeader({
  title = "",
  heading,
  leave = "back",
  action,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  if (!title && !heading && !action && leave === "none") return null;

  const bubbles = Number(leave !== "none") + Number(Boolean(action));
  const room = width - 2 * space.l - bubbles * BUBBLE_ROOM;
  const fitsLarge = title.length * TITLE_LETTER_WIDTH * fontScale <= room;

  return (
    <View style={styles.header}>
      {leave === "back" && (
        <IconButton
          icon={Back}
          mirrored
          label={t("common.back")}
          onPress={navigation.goBack}
          testID="leave"
        />
      )}
      <View style={styles.title}>
        {heading ??
          (title ? (
            <Txt
              variant={fitsLarge ? "title" : "heading"}
              role="heading"
              numberOfLines={2}
            >
              {title}
            </Txt>
          ) : null)}
      </View>
      {action}
      {leave === "close" && (
        <IconButton
          icon={Close}
          label={t("common.close")}
          onPress={navigation.goBack}
          testID="leave"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 72,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  title: { flex: 1 },
});
