import Close from "@material-symbols/svg-400/rounded/close.svg";
import Bell from "@material-symbols/svg-400/rounded/notifications_active.svg";
import { IconButton } from "components/kit/IconButton";
import { RowContent } from "components/kit/RowContent";
import { Touchable } from "components/kit/Touchable";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Notice } from "utils/notifierTypes";
import { radius, space, themedStyles } from "utils/theme";

interface AlertToastProps {
  notice: Notice;
  onOpen: () => void;
  onClose: () => void;
}

/** Leaves the header's buttons in reach. */
const HEADER_HEIGHT = 72;

/** Stands in for a notification while the app is open and the device will show none. */
export function AlertToast({
  notice,
  onOpen,
  onClose,
}: AlertToastProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  return (
    <View role="alert" aria-live="polite" style={[styles.layer, { top }]}>
      <View style={styles.toast}>
        <Touchable onPress={onOpen} style={styles.words} testID="alert-toast">
          <RowContent
            icon={Bell}
            tone="green"
            title={notice.title}
            subtitle={notice.body}
          />
        </Touchable>
        <IconButton
          icon={Close}
          label={t("common.close")}
          onPress={onClose}
          testID="alert-toast-close"
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: {
    position: "absolute",
    start: space.s,
    end: space.s,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: 544,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.green,
    backgroundColor: palette.card,
  },
  words: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.m },
}));
