import fc from "fast-check";
import { toArabicDigits } from "./digits";
import { parseTypedNumber } from "./typedNumber";

it.each([
  ["٢٫٣٣", 2.33],
  ["۲.۳۳", 2.33],
  ["2,33", 2.33],
  [" 2.33 ", 2.33],
  ["\u200f٢،٣٣", 2.33],
  ["0,125", 0.125],
  ["1.234", 1.234],
  ["١٬٢٣٤", 1234],
  ["1,234.5", 1234.5],
  ["1 234", 1234],
  [".5", 0.5],
  ["−5", -5],
])("reads %s", (typed, value) => {
  expect(parseTypedNumber(typed)).toEqual({ value, error: null });
});

it.each([
  ["1,234", "number_ambiguous"],
  ["١,٢٣٤", "number_ambiguous"],
  ["  ", "number_missing"],
  ["1.2.3", "number_invalid"],
  ["1e3", "number_invalid"],
  ["0x10", "number_invalid"],
  ["2 33", "number_invalid"],
  ["-", "number_invalid"],
])("refuses %s", (typed, error) => {
  expect(parseTypedNumber(typed)).toEqual({ value: null, error });
});

it("reads back any number in either numerals", () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), (thousandths) => {
      const value = thousandths / 1000;
      expect(parseTypedNumber(String(value)).value).toBe(value);
      expect(parseTypedNumber(toArabicDigits(String(value))).value).toBe(value);
    }),
    { seed: 7 },
  );
});
