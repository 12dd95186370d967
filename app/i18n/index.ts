// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { usePreferences } from "utils/preferences";
import { ar } from "./ar";
import { en } from "./en";
import { interpolation } from "./interpolation";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(interpolation)
  .init({
    resources: { en: { translation: en }, ar: { translation: ar } },
    lng: usePreferences.getState().language,
    fallbackLng: "en",
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

usePreferences.subscribe((now, before) => {
  // Setting the same language again redraws every text with the new numerals.
  if (
    now.language !== before.language ||
    now.arabicDigits !== before.arabicDigits
  ) {
    void i18n.changeLanguage(now.language);
  }
});
