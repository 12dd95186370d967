import type { Preferences } from "@companion/core/account";
import { usePreferences } from "utils/preferences";

export type Direction = "ltr" | "rtl";

export function directionOf(language: Preferences["language"]): Direction {
  return language === "ar" ? "rtl" : "ltr";
}

export function useDirection(): Direction {
  return usePreferences(({ language }) => directionOf(language));
}
