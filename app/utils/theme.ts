import { StyleSheet, useColorScheme } from "react-native";
import { usePreferences } from "utils/preferences";

const light = {
  scheme: "light" as "light" | "stealth",
  page: "#FFFFFF",
  card: "#F3F5FA",
  raised: "#E4E9F2",
  line: "#CBD3E1",
  text: "#222B45",
  muted: "#566179",
  green: "#067324",
  greenTint: "#DFF3E4",
  onGreen: "#FFFFFF",
  danger: "#B92C05",
  dangerTint: "#FDE9E3",
  warning: "#855400",
  warningTint: "#FFF1D0",
  scrim: "#01032299",
};
export type Palette = typeof light;

const stealth: Palette = {
  scheme: "stealth",
  page: "#010322",
  card: "#28293E",
  raised: "#33344E",
  line: "#4A4C68",
  text: "#FFFFFF",
  muted: "#A9B2C7",
  green: "#0FDE41",
  greenTint: "#0A3A2A",
  onGreen: "#010322",
  danger: "#FF8A66",
  dangerTint: "#42222C",
  warning: "#FFC94D",
  warningTint: "#3B3127",
  scrim: "#000000B3",
};

export const palettes = { light, stealth };

export type Tone =
  "text" | "muted" | "green" | "onGreen" | "danger" | "warning";

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { field: 12, card: 16, pill: 999 } as const;
export const TOUCH_TARGET = 44;

/** The ground on which text or an icon of this tone sits. */
export function tintOf(palette: Palette, tone: Tone): string {
  return tone === "green" || tone === "danger" || tone === "warning"
    ? palette[`${tone}Tint`]
    : palette.raised;
}

export function usePalette(): Palette {
  const chosen = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === "dark" ? "stealth" : "light";
  return palettes[chosen === "system" ? system : chosen];
}

/** Builds a style sheet once for each theme, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    palette: Palette,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(light)),
    stealth: StyleSheet.create(build(stealth)),
  };
  return function useStyles() {
    return sheets[usePalette().scheme];
  };
}
