import { useFormat } from "hooks/useFormat";
import { errorText } from "i18n/errorText";
import { useState } from "react";
import { parseTypedNumber } from "utils/typedNumber";

export interface NumberInput {
  /** `null` for an optional field left empty; `undefined` while the text is not acceptable. */
  value: number | null | undefined;
  changed: boolean;
  problem: string | undefined;
  field: { value: string; onChangeText: (text: string) => void };
}

const EDITABLE_DECIMALS = 6;

/** A number as it is being typed, in any digits, checked against its range. */
export function useNumberInput(
  saved: number | null,
  { min, max, optional }: { min: number; max: number; optional?: boolean },
): NumberInput {
  const format = useFormat();
  const [typed, onChangeText] = useState<string>();
  const initial = format.editable(saved, EDITABLE_DECIMALS);
  const text = typed ?? initial;
  const { value, error } = parseTypedNumber(text);
  const outside = value !== null && (value < min || value > max);
  const blank = optional && error === "number_missing";
  const code = outside ? "outside_range" : blank ? null : error;
  return {
    value: code ? undefined : value,
    changed: text !== initial,
    problem: code ? errorText(code, { min, max }) : undefined,
    field: { value: text, onChangeText },
  };
}
