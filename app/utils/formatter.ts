import type { Preferences } from "@companion/core/account";
import {
  createNumberFormatter,
  type NumberFormatter,
} from "utils/numberFormatter";
import { createTimeFormatter, type TimeFormatter } from "utils/timeFormatter";

export type Formatter = NumberFormatter & TimeFormatter;

/** Depends on its argument alone, so notifications and PDFs can use it outside React. */
export function createFormatter(preferences: Preferences): Formatter {
  const numbers = createNumberFormatter(preferences);
  return { ...numbers, ...createTimeFormatter(preferences, numbers.digits) };
}
