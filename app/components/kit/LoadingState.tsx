import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { space, usePalette } from "utils/theme";

export function LoadingState({
  testID = "loading",
}: {
  testID?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().green}
      aria-label={t("common.loading")}
      style={styles.spinner}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
