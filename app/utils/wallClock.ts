export type Moment = string | number | Date;

export interface WallClock {
  year: number;
  /** January is 0. */
  month: number;
  day: number;
  hour: number;
  minute: number;
}

const readers = new Map<string, Intl.DateTimeFormat>();

function readerFor(timeZone: string): Intl.DateTimeFormat {
  const reader =
    readers.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hour12: false,
    });
  readers.set(timeZone, reader);
  return reader;
}

/** What a clock in the zone (or on the phone) shows. Only numbers come from `Intl`: engines agree on those. */
export function wallClock(moment: Moment, timeZone?: string | null): WallClock {
  const date = new Date(moment);
  if (!timeZone) {
    return {
      year: date.getFullYear(),
      month: date.getMonth(),
      day: date.getDate(),
      hour: date.getHours(),
      minute: date.getMinutes(),
    };
  }
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = Array.from(
    readerFor(timeZone).format(date).match(/\d+/g) ?? [],
    Number,
  );
  return { year, month: month - 1, day, hour: hour % 24, minute };
}
