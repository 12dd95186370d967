import type { Preferences } from "@companion/core/account";
import { Platform, type TextStyle } from "react-native";
import { directionOf, type Direction } from "utils/direction";
import { fontFamily } from "utils/fonts";

/** Cairo's marks reach further above and below the line than Montserrat's letters. */
const variants = {
  display: { size: 34, weight: "bold", en: 42, ar: 54, maxScale: 1.3 },
  title: { size: 26, weight: "bold", en: 32, ar: 42, maxScale: 1.4 },
  heading: { size: 17, weight: "bold", en: 23, ar: 28, maxScale: 1.8 },
  strong: { size: 15, weight: "bold", en: 21, ar: 25, maxScale: 2 },
  body: { size: 15, weight: "medium", en: 21, ar: 25, maxScale: 2 },
  caption: { size: 12, weight: "medium", en: 17, ar: 20, maxScale: 2 },
  label: { size: 12, weight: "medium", en: 17, ar: 20, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof variants;
export type Alignment = "start" | "center" | "end";

export function maxFontScale(variant: TextVariant): number {
  return variants[variant].maxScale;
}

export function typeStyle(
  variant: TextVariant,
  language: Preferences["language"],
): TextStyle {
  const { size, weight, [language]: lineHeight } = variants[variant];
  return {
    fontFamily: fontFamily(language, weight),
    fontSize: size,
    lineHeight,
    writingDirection: directionOf(language),
    // Spacing would break the joins between Arabic letters.
    ...(variant === "label" &&
      language === "en" && { textTransform: "uppercase", letterSpacing: 0.4 }),
  };
}

/** Phones swap left and right themselves in a mirrored layout; browsers do not. */
export function textAlignOf(
  align: Alignment,
  direction: Direction,
): TextStyle["textAlign"] {
  if (align === "center") return align;
  const swapped = Platform.OS === "web" && direction === "rtl";
  return (align === "start") === swapped ? "right" : "left";
}
