const ARABIC_INDIC = "٠١٢٣٤٥٦٧٨٩";

/** The only place that makes Arabic-Indic digits, since `Intl` differs between engines. */
export function toArabicDigits(text: string): string {
  return text
    .replace(/(\d)\.(?=\d)/g, "$1٫")

    .replace(/%/g, "٪")
    .replace(/\d/g, (digit) => ARABIC_INDIC.charAt(Number(digit)));
}

/** Reads Arabic-Indic and Persian digits, whose code points both end in their value. */
export function toLatinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
