import { UNREAD_CAP } from "@companion/core/alert";
import { Icon, type Glyph } from "components/kit/Icon";
import { Touchable } from "components/kit/Touchable";
import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { radius, space, themedStyles } from "utils/theme";

/** Above this text size the longest label no longer fits three to a row. */
const LARGE_TEXT = 1.2;

interface Props {
  icon: Glyph;
  label: string;
  unread: number;
  onPress: () => void;
  testID: string;
}

export function Tile({
  icon,
  label,
  unread,
  onPress,
  testID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={
        unread > 0 ? t("shell.tiles.unread", { label, unread }) : label
      }
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis: fontScale > LARGE_TEXT ? "45%" : "30%" },
      ]}
      testID={testID}
    >
      <Icon icon={icon} size={28} tone="green" />
      <Txt variant="caption" align="center">
        {label}
      </Txt>
      {unread > 0 && (
        <View style={styles.count}>
          <Txt
            variant="label"
            tone="onGreen"
            align="center"
            testID="unread-alerts"
          >
            {unread < UNREAD_CAP
              ? format.number(unread)
              : `${format.number(UNREAD_CAP - 1)}+`}
          </Txt>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    minHeight: 88,
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  count: {
    position: "absolute",
    top: space.s,
    end: space.s,
    minWidth: 22,
    minHeight: 22,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.green,
  },
}));
