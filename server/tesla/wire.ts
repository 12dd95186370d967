import { KM_PER_MILE, roundTo } from "@companion/core/units";

// Any key of Tesla's may be absent, null or of another type. One odd value must not cost a whole reply,
// so each reader answers `null` for what it cannot use.

export type Block = Record<string, unknown>;

export function blockOf(value: unknown): Block {
  return typeof value === "object" && value !== null ? (value as Block) : {};
}

export function listOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function numberOf(value: unknown): number | null {
  return typeof value === "number" && Number.isFinite(value) ? value : null;
}

/** For quantities that Tesla reports as 0 when it does not know them. */
export function positiveOf(value: unknown): number | null {
  const number = numberOf(value);
  return number !== null && number > 0 ? number : null;
}

/** Doors and equipment come as numbers from some cars and as booleans from others. */
export function flagOf(value: unknown): boolean | null {
  if (typeof value === "number") return value !== 0;
  return typeof value === "boolean" ? value : null;
}

export function textOf(value: unknown): string | null {
  const text = typeof value === "string" ? value.trim() : "";
  return text === "" || text === "<invalid>" ? null : text;
}

/** Our word for one of Tesla's; `words` has lower-case keys. */
export function choiceOf<Choice>(
  value: unknown,
  words: Record<string, Choice>,
): Choice | null {
  const word = textOf(value)?.toLowerCase() ?? "";
  return Object.hasOwn(words, word) ? words[word]! : null;
}

export function kmOf(miles: unknown): number | null {
  const number = numberOf(miles);
  return number === null ? null : roundTo(number * KM_PER_MILE, 3);
}

export function coordinatesOf(
  latitude: unknown,
  longitude: unknown,
): { lat: number; lon: number } | { lat: null; lon: null } {
  const lat = numberOf(latitude) ?? NaN;
  const lon = numberOf(longitude) ?? NaN;
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const noFix = lat === 0 && lon === 0;
  return onEarth && !noFix ? { lat, lon } : { lat: null, lon: null };
}

export function withoutNulls<Values extends object>(
  values: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null),
  ) as Partial<Values>;
}
