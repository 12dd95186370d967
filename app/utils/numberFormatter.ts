import type { Preferences } from "@companion/core/account";
import { roundTo } from "@companion/core/units";
import { i18n } from "i18n";
import { toArabicDigits } from "utils/digits";
import { scales, type Quantity } from "utils/quantities";

export const DASH = "–";
const NO_BREAK_SPACE = "\u00a0";

const CURRENCY_DECIMALS: Record<string, number> = {
  BHD: 3,
  IQD: 3,
  JOD: 3,
  KWD: 3,
  LYD: 3,
  OMR: 3,
  TND: 3,
  CLP: 0,
  ISK: 0,
  JPY: 0,
  KRW: 0,
  VND: 0,
};

export type Amount = number | null | undefined;
type Format = (value: Amount, decimals?: number) => string;

/** Every quantity is given in metric units. */
export interface NumberFormatter extends Record<Quantity, Format> {
  digits(text: string): string;
  number: Format;
  /** For a text field: no grouping and no padding. */
  editable: Format;
  money(value: Amount, currency: string, decimals?: number): string;
  parts(
    quantity: Quantity,
    value: Amount,
    decimals?: number,
  ): { value: string; unit: string };
  unit(quantity: Quantity): string;
  toDisplay(quantity: Quantity, metric: number): number;
  toMetric(quantity: Quantity, shown: number): number;
}

export function isKnown(value: Amount): value is number {
  return Number.isFinite(value);
}

/** Percent and degree signs touch their number; words keep a space that never breaks. */
export function unitGap(unit: string): string {
  return /^[%٪°]/.test(unit) ? "" : NO_BREAK_SPACE;
}

export function createNumberFormatter({
  language,
  arabicDigits,
  units,
}: Preferences): NumberFormatter {
  const t = i18n.getFixedT(language);
  const scaleOf = scales[units];
  const digits = (text: string): string =>
    arabicDigits ? toArabicDigits(text) : text;

  const number: Format = (value, decimals = 0) => {
    if (!isKnown(value)) return DASH;
    const size = roundTo(Math.abs(value), decimals);
    const plain = size.toFixed(decimals);
    // Cairo draws the Arabic thousands mark like the decimal one, so those numerals go ungrouped.
    const text = arabicDigits
      ? toArabicDigits(plain)
      : plain.replace(/^\d+/, (whole) =>
          whole.replace(/\B(?=(\d{3})+$)/g, ","),
        );
    if (value >= 0 || size === 0) return text;
    if (language === "en") return `-${text}`;
    // An isolate holds the sign right of Arabic-Indic numerals, and left of Latin ones.
    return `${arabicDigits ? "\u2067" : "\u2066"}-${text}\u2069`;
  };

  const unit = (quantity: Quantity): string =>
    digits(t(`common.units.${scaleOf[quantity].unit}`));

  const toDisplay = (quantity: Quantity, metric: number): number =>
    metric * scaleOf[quantity].factor + scaleOf[quantity].offset;

  const parts: NumberFormatter["parts"] = (
    quantity,
    value,
    decimals = scaleOf[quantity].decimals,
  ) =>
    isKnown(value)
      ? {
          value: number(toDisplay(quantity, value), decimals),
          unit: unit(quantity),
        }
      : { value: DASH, unit: "" };

  const withUnit =
    (quantity: Quantity): Format =>
    (amount, decimals) => {
      const shown = parts(quantity, amount, decimals);
      return shown.unit
        ? shown.value + unitGap(shown.unit) + shown.unit
        : shown.value;
    };

  return {
    digits,
    number,
    parts,
    unit,
    toDisplay,
    toMetric: (quantity, shown) =>
      (shown - scaleOf[quantity].offset) / scaleOf[quantity].factor,
    editable: (value, decimals = 4) =>
      isKnown(value) ? digits(String(roundTo(value, decimals))) : "",
    money: (value, currency, decimals = CURRENCY_DECIMALS[currency] ?? 2) => {
      if (!isKnown(value)) return DASH;
      const names: Record<string, string> = t("common.currencies", {
        returnObjects: true,
      });
      return (
        number(value, decimals) + NO_BREAK_SPACE + (names[currency] ?? currency)
      );
    },
    percent: withUnit("percent"),
    distance: withUnit("distance"),
    speed: withUnit("speed"),
    temperature: withUnit("temperature"),
    pressure: withUnit("pressure"),
    power: withUnit("power"),
    energy: withUnit("energy"),
    current: withUnit("current"),
    efficiency: withUnit("efficiency"),
  };
}
