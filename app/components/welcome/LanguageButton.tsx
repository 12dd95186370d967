import { Button } from "components/kit/Button";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePreferences } from "utils/preferences";
import { choosePreferences } from "utils/preferenceSync";

/** Offers the other language, named in that language. */
export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const language = usePreferences((now) =>
    now.language === "en" ? "ar" : "en",
  );
  return (
    <Button
      compact
      variant="quiet"
      label={t(`shell.settings.languages.${language}`)}
      onPress={() => choosePreferences({ language })}
      testID="other-language"
    />
  );
}
