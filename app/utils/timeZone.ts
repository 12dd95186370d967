import { timeZoneSchema } from "@companion/core/time";

export function phoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The IANA name for typed text such as "america/new york", or null. */
export function parseTimeZone(typed: string): string | null {
  const name = typed
    .trim()
    .replace(/\s*\/\s*/g, "/")
    .replace(/\s+/g, "_");
  const timeZone = timeZoneSchema.safeParse(name).data;
  if (timeZone === undefined) return null;
  return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
}
