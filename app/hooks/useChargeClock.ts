import { HOUR, MINUTE } from "@companion/core/time";
import { useFormat } from "./useFormat";
import { useSnapshot } from "./useSnapshot";
import { useVehicle } from "./useVehicle";

/** Beyond this, a time of day alone could be taken for today's. */
const TIME_ALONE_MS = 20 * HOUR;

interface ChargeClock {
  at(time: string): string;
  /** Counted from the car's last report, which is when its minutes were true. */
  after(minutes: number | null): string;
}

/** Times to come, on the car's own clock. */
export function useChargeClock(): ChargeClock {
  const format = useFormat();
  const { timeZone } = useVehicle();
  const reportedAt = useSnapshot(({ at }) =>
    at === null ? null : Math.round(Date.parse(at) / MINUTE) * MINUTE,
  );
  const write = (time: number): string =>
    format[time - (reportedAt ?? 0) < TIME_ALONE_MS ? "time" : "dateTime"](
      time,
      timeZone,
    );
  return {
    at: (time) => write(Date.parse(time)),
    after: (minutes) =>
      minutes === null || reportedAt === null
        ? format.time(null)
        : write(reportedAt + Math.round(minutes) * MINUTE),
  };
}
