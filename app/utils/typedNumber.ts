import { toLatinDigits } from "utils/digits";

export type TypedNumber =
  | { value: number; error: null }
  | {
      value: null;
      error: "number_missing" | "number_invalid" | "number_ambiguous";
    };

const DIRECTION_MARKS = /[\u061c\u200e\u200f\u2066-\u2069]/g;
const GROUPED = /^-?[1-9]\d{0,2}([,٬ ]\d{3})+([.٫]\d+)?$/;
const PLAIN = /^-?(\d+[.,٫]?\d*|[.,٫]\d+)$/;
/** A thousand and more to some, a little over one to others. */
const AMBIGUOUS = /^-?[1-9]\d{0,2},\d{3}$/;

export function parseTypedNumber(typed: string): TypedNumber {
  const text = toLatinDigits(typed)
    .replace(DIRECTION_MARKS, "")
    .replace(/\s+/g, " ")
    .replace(/،/g, ",")
    .replace(/−/g, "-")
    .trim();

  if (text === "") return { value: null, error: "number_missing" };
  if (AMBIGUOUS.test(text)) return { value: null, error: "number_ambiguous" };

  const plain = GROUPED.test(text) ? text.replace(/[,٬ ]/g, "") : text;
  const value = Number(plain.replace(/[,٫]/, "."));
  return PLAIN.test(plain) && Number.isFinite(value)
    ? { value, error: null }
    : { value: null, error: "number_invalid" };
}
