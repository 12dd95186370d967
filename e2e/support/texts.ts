import { readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import { createInstance } from "i18next";

export type Language = "en" | "ar";

/** The app's own texts. As in the app, Latin text put into Arabic is isolated from its direction. */
export function textsIn(language: Language) {
  const folder = new URL(`../../app/i18n/${language}/`, import.meta.url);
  const translation = Object.fromEntries(
    readdirSync(folder)
      .filter((file) => file.endsWith(".json"))
      .map((file) => [
        basename(file, ".json"),
        JSON.parse(readFileSync(new URL(file, folder), "utf8")),
      ]),
  );
  const i18n = createInstance({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  void i18n.init();

  return (
    key: string,
    values: Record<string, string | number> = {},
  ): string => {
    const isolated = Object.entries(values).map(([name, value]) => [
      name,
      language === "ar" && /[a-z]/i.test(`${value}`)
        ? `\u2068${value}\u2069`
        : value,
    ]);
    const options = Object.fromEntries(isolated);
    if (!i18n.exists(key, options))
      throw new Error(`No ${language} text for ${key}`);
    return String(i18n.t(key, options));
  };
}
