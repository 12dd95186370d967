import { UsageSection } from "components/feed/UsageSection";
import { Screen } from "components/kit/Screen";
import { Txt } from "components/kit/Txt";
import { AccountSection } from "components/settings/AccountSection";
import { CarSection } from "components/settings/CarSection";
import { DisplaySection } from "components/settings/DisplaySection";
import { useFormat } from "hooks/useFormat";
import { useActiveVehicle } from "hooks/useVehicle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { appVersion } from "utils/buildSettings";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hasCar = useActiveVehicle() !== undefined;
  return (
    <Screen title={t("shell.settings.title")} testID="settings">
      <DisplaySection />
      {hasCar && <UsageSection />}
      {hasCar && <CarSection />}
      <AccountSection />
      <Txt variant="caption" tone="muted" align="center">
        {t("shell.settings.about", { version: format.digits(appVersion) })}
      </Txt>
    </Screen>
  );
}
