import type { Preferences } from "@companion/core/account";
import type { Day, Month } from "date-fns";
import { ar } from "date-fns/locale/ar";
import { enUS } from "date-fns/locale/en-US";
import { i18n } from "i18n";
import { DASH, isKnown, type Amount } from "utils/numberFormatter";
import { wallClock, type Moment, type WallClock } from "utils/wallClock";

type FormatMoment = (
  moment: Moment | null | undefined,
  timeZone?: string | null,
) => string;

export interface TimeFormatter {
  duration(minutes: Amount): string;
  age(seconds: Amount): string;
  timeOfDay(time: string | null | undefined): string;
  time: FormatMoment;
  date: FormatMoment;
  shortDate: FormatMoment;
  dateTime: FormatMoment;
  /** Also takes a calendar month, such as `2027-01`. */
  month: FormatMoment;
  /** Day 0 is Sunday. */
  weekday(day: number, length?: "short" | "long"): string;
  weekdays(days: readonly number[]): string;
  list(items: readonly string[]): string;
}

const CALENDAR_DATE = /^\d{4}-\d{2}(-\d{2})?$/;

export function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function createTimeFormatter(
  { language, arabicDigits }: Preferences,
  digits: (text: string) => string,
): TimeFormatter {
  const t = i18n.getFixedT(language);
  const { localize } = language === "ar" ? ar : enUS;
  // Arabic does not abbreviate the names of months and days.
  const short = language === "ar" ? "wide" : "abbreviated";
  const list = (items: readonly string[]): string =>
    items.join(t("common.listSeparator"));

  const onClock =
    (write: (clock: WallClock) => string): FormatMoment =>
    (moment, timeZone) => {
      if (moment === null || moment === undefined) return DASH;
      // A bare date names the same day in every zone.
      const bare = typeof moment === "string" && CALENDAR_DATE.test(moment);
      return digits(write(wallClock(moment, bare ? "UTC" : timeZone)));
    };
  const time = ({ hour, minute }: WallClock): string =>
    `${twoDigits(hour)}:${twoDigits(minute)}`;
  const dayAndMonth = ({ day, month }: WallClock): string =>
    `${day} ${localize.month(month as Month, { width: short })}`;
  const weekday: TimeFormatter["weekday"] = (day, length = "short") =>
    localize.day(day as Day, {
      width: length === "long" ? "wide" : "abbreviated",
    });

  return {
    list,
    weekday,
    weekdays: (days) =>
      new Set(days).size === 7
        ? t("common.everyDay")
        : list([...days].sort().map((day) => weekday(day))),
    timeOfDay: (text) => (text ? digits(text) : DASH),
    time: onClock(time),
    shortDate: onClock(dayAndMonth),
    date: onClock((clock) => `${dayAndMonth(clock)} ${clock.year}`),
    dateTime: onClock((clock) => list([dayAndMonth(clock), time(clock)])),
    month: onClock(
      ({ month, year }) =>
        `${localize.month(month as Month, { width: "wide" })} ${year}`,
    ),
    duration: (length) => {
      if (!isKnown(length)) return DASH;
      const total = Math.max(0, Math.round(length));
      const days = Math.floor(total / 1440);
      const hours = Math.floor(total / 60) % 24;
      const minutes = total % 60;
      const values = { days, hours, minutes, arabicDigits };
      if (days > 0) return t("common.duration.days", values);
      if (hours === 0) return t("common.duration.minutes", values);
      return minutes === 0
        ? t("common.duration.hours", values)
        : t("common.duration.hoursAndMinutes", values);
    },
    age: (seconds) => {
      if (!isKnown(seconds)) return DASH;
      if (seconds < 60) return t("common.age.now");
      const [unit, size] =
        seconds < 3600
          ? (["minutes", 60] as const)
          : seconds < 86400
            ? (["hours", 3600] as const)
            : (["days", 86400] as const);
      return t(`common.age.${unit}`, {
        count: Math.floor(seconds / size),
        arabicDigits,
      });
    },
  };
}
