import { isUnderWay } from "@companion/core/mergeReading";
import type { Snapshot } from "@companion/core/snapshot";
import { DAY } from "@companion/core/time";
import type { Observer } from "../fleet/observer";
import "./tables";

/** Only the current month is shown. */
const KEPT_MS = 32 * DAY;

/** Many sleeping cars are listed as offline. A dropout mid-drive or mid-charge is not sleep. */
export function asleepSince(car: Snapshot): number | null {
  const asleep = car.presence !== "online" && !isUnderWay(car);
  return asleep && car.presenceSince ? Date.parse(car.presenceSince) : null;
}

export const sleepRecorder: Observer = {
  name: "sleeps",
  observe({ car: { vin }, before, after, now }) {
    const startedAt = asleepSince(before);
    if (startedAt === null || after.presence !== "online") return {};
    return {
      async write(transaction) {
        await transaction
          .insertInto("sleeps")
          .values({ vin, startedAt, endedAt: now })
          .execute();
        await transaction
          .deleteFrom("sleeps")
          .where("vin", "=", vin)
          .where("endedAt", "<", now - KEPT_MS)
          .execute();
      },
    };
  },
};
