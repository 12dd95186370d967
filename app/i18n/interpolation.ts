import type { FormatterModule } from "i18next";
import { toArabicDigits } from "utils/digits";
import { usePreferences } from "utils/preferences";

const LATIN_LETTER = /[a-z]/i;
const ARABIC_LETTER = /[\u0621-\u064a]/;

/** Keeps a name in the other script from reordering the sentence around it. */
function isolate(text: string, language: string | undefined): string {
  const foreign = language === "ar" ? LATIN_LETTER : ARABIC_LETTER;
  return foreign.test(text) ? `\u2068${text}\u2069` : text;
}

/** Applied to every `{{value}}`. An `arabicDigits` option overrides the setting. */
export const interpolation: FormatterModule = {
  type: "formatter",
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, language, options) => {
    if (typeof value === "string") return isolate(value, language);
    const arabicDigits =
      options?.arabicDigits ?? usePreferences.getState().arabicDigits;
    return typeof value === "number" && arabicDigits
      ? toArabicDigits(String(value))
      : value;
  },
};
