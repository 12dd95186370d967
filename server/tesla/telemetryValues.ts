import { roundTo } from "@companion/core/units";
import {
  blockOf,
  choiceOf,
  coordinatesOf,
  flagOf,
  numberOf,
  textOf,
} from "./wire";

// Older firmware streams every value as a string, and an enumeration without its prefix.

/** Beyond any odometer. */
const LARGEST_SIGNAL = 1e7;

export function numberSignal(value: unknown, decimals = 3): number | null {
  const text = textOf(value);
  const number = numberOf(text === null ? value : Number(text));
  if (number === null || Math.abs(number) > LARGEST_SIGNAL) return null;
  return roundTo(number, decimals);
}

export function flagSignal(value: unknown): boolean | null {
  return flagOf(value) ?? choiceOf(value, { true: true, false: false });
}

/** `words` has lower-case keys, without the prefix. */
export function choiceSignal<Choice>(
  value: unknown,
  prefix: string,
  words: Record<string, Choice>,
): Choice | null {
  return choiceOf(textOf(value)?.replace(prefix, ""), words);
}

export function placeSignal(value: unknown): ReturnType<typeof coordinatesOf> {
  const { latitude, longitude } = blockOf(value);
  return coordinatesOf(latitude, longitude);
}

/** Whether any of these closures is open. The string form lists the open ones. */
export function closureSignal(
  value: unknown,
  ...names: string[]
): boolean | null {
  if (typeof value === "string")
    return value === "<invalid>"
      ? null
      : names.some((name) => value.includes(name));
  const flags = names.map((name) => flagOf(blockOf(value)[name]));
  return flags.includes(null) ? null : flags.includes(true);
}

/** A polyline in base64, which some firmware wraps as field 1 of a protobuf message. */
export function routeLineSignal(value: unknown): string | null {
  const bytes = Buffer.from(textOf(value) ?? "", "base64");
  let line = bytes;
  if (bytes[0] === 0x0a) {
    let length = 0;
    let offset = 1;
    do length += ((bytes[offset] ?? 0) & 0x7f) * 128 ** (offset - 1);
    while ((bytes[offset++] ?? 0) & 0x80);
    line = bytes.subarray(offset, offset + length);
  }
  const text = line.toString("latin1");
  return /^[?-~]+$/.test(text) ? text : null;
}
