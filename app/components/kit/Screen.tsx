import Refresh from "@material-symbols/svg-400/rounded/refresh.svg";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, themedStyles } from "utils/theme";
import { IconButton } from "./IconButton";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { usePullToRefresh } from "./usePullToRefresh";

interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  scroll?: boolean;
  padded?: boolean;
  onRefresh?: () => Promise<unknown>;
  testID?: string;
}

export function Screen({
  children,
  footer,
  scroll = true,
  padded = true,
  onRefresh,
  action,
  testID,
  ...header
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  // An iOS sheet already starts below the status bar.
  const paddingTop =
    header.leave === "close" && Platform.OS === "ios" ? space.s : insets.top;
  const content = padded && [
    styles.padded,
    { paddingBottom: space.l + (footer ? 0 : insets.bottom) },
  ];
  const refreshButton = onRefresh && !pull.control && (
    <IconButton
      icon={Refresh}
      label={t("common.refresh")}
      onPress={pull.refresh}
      disabled={pull.refreshing}
      testID="refresh"
    />
  );

  return (
    <View
      testID={testID}
      style={[
        styles.page,
        { paddingTop, paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      <View style={styles.column}>
        <ScreenHeader {...header} action={action ?? refreshButton} />
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + space.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={pull.control}
            tabIndex={Platform.OS === "web" ? 0 : undefined}
            style={styles.fill}
            contentContainerStyle={[styles.grow, content]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, content]}>{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View
              onLayout={({ nativeEvent }) =>
                setFooterHeight(nativeEvent.layout.height)
              }
              style={[
                styles.footer,
                { paddingBottom: space.l + insets.bottom },
              ]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, alignItems: "center", backgroundColor: palette.page },
  column: { flex: 1, width: "100%", maxWidth: 560 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { gap: space.l, paddingHorizontal: space.l, paddingTop: space.xs },
  footer: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingTop: space.m,
    backgroundColor: palette.page,
  },
}));
