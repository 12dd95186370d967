import { minutesOfDay } from "@companion/core/time";
import { TZDate } from "@date-fns/tz";

export function nextStart(
  {
    days,
    startTime,
    timeZone,
  }: { days: number[]; startTime: string; timeZone: string },
  after: number,
): number {
  const today = new TZDate(after, timeZone);
  for (let ahead = 0; ; ahead++) {
    if (!days.includes((today.getDay() + ahead) % 7)) continue;
    const at = new TZDate(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + ahead,
      0,
      minutesOfDay(startTime),
      timeZone,
    ).getTime();
    if (at > after) return at;
  }
}
