import { preferencesSchema } from "@companion/core/account";
import { Card } from "components/kit/Card";
import { Section } from "components/kit/Section";
import { Segmented } from "components/kit/Segmented";
import { ToggleRow } from "components/kit/ToggleRow";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { createFormatter } from "utils/formatter";
import { usePreferences } from "utils/preferences";
import { choosePreferences } from "utils/preferenceSync";

const { shape } = preferencesSchema;

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const sample = createFormatter({ ...preferences, arabicDigits: true }).digits(
    "0123456789",
  );

  return (
    <>
      <Section title={t("shell.settings.language")}>
        <Segmented
          label={t("shell.settings.language")}
          options={shape.language.options.map((value) => ({
            value,
            label: t(`shell.settings.languages.${value}`),
          }))}
          value={preferences.language}
          onChange={(language) => choosePreferences({ language })}
          testID="language"
        />
        <Card flush>
          <ToggleRow
            title={t("shell.settings.arabicDigits")}
            subtitle={sample}
            value={preferences.arabicDigits}
            onChange={(arabicDigits) => choosePreferences({ arabicDigits })}
            testID="arabic-digits"
          />
        </Card>
      </Section>
      <Section title={t("shell.settings.theme")}>
        <Segmented
          label={t("shell.settings.theme")}
          options={shape.theme.options.map((value) => ({
            value,
            label: t(`shell.settings.themes.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => choosePreferences({ theme })}
          testID="theme"
        />
      </Section>
      <Section title={t("shell.settings.units")}>
        <Segmented
          label={t("shell.settings.units")}
          options={shape.units.options.map((value) => ({
            value,
            label: t(`shell.settings.unitSystems.${value}`),
          }))}
          value={preferences.units}
          onChange={(units) => choosePreferences({ units })}
          testID="units"
        />
      </Section>
    </>
  );
}
