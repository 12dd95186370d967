import type { Preferences } from "@companion/core/account";
import { Cairo_500Medium } from "@expo-google-fonts/cairo/500Medium";
import { Cairo_700Bold } from "@expo-google-fonts/cairo/700Bold";
import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { Platform } from "react-native";

export const fontFiles = {
  Montserrat_500Medium,
  Montserrat_700Bold,
  Cairo_500Medium,
  Cairo_700Bold,
};

const families = {
  en: { medium: "Montserrat_500Medium", bold: "Montserrat_700Bold" },
  ar: { medium: "Cairo_500Medium", bold: "Cairo_700Bold" },
} as const;

export type FontWeight = "medium" | "bold";

export function fontFamily(
  language: Preferences["language"],
  weight: FontWeight,
): string {
  const family = families[language][weight];
  // Montserrat has no Arabic. Phones fall back by themselves; a browser needs a list.
  return Platform.OS === "web"
    ? `${family}, ${families.ar[weight]}, sans-serif`
    : family;
}
