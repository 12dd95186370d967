import Settings from "@material-symbols/svg-400/rounded/settings.svg";
import { useNavigation } from "@react-navigation/native";
import { IconButton } from "components/kit/IconButton";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t("shell.settings.title")}
      onPress={() => navigation.navigate("Settings")}
      testID="open-settings"
    />
  );
}
