import { MINUTE, SECOND } from "@companion/core/time";
import type { Services } from "../services";
import { isTeslaError } from "../tesla/errors";
import { syncWithTesla } from "./sync";

export const RECHECK_EVERY_MS = 15 * MINUTE;
/** Under Tesla's 20 token calls a second, and enough for 16,000 accounts. */
const ACCOUNTS_PER_SECOND = 18;
const LONGEST_REST_MS = MINUTE;

/** Starts the rechecks that are due, and says when the next one is. */
async function startDue(services: Services): Promise<number> {
  const { db, clock, log } = services;
  const now = clock.now();
  const next = await db
    .selectFrom("makerAccounts")
    .select(["userId", "listDueAt", "statusDueAt"])
    .orderBy("listDueAt")
    .limit(ACCOUNTS_PER_SECOND)
    .execute();
  const due = next.filter(({ listDueAt }) => listDueAt <= now);
  if (due.length === 0) return next[0]?.listDueAt ?? Infinity;

  const userIds = due.map(({ userId }) => userId);
  await db
    .updateTable("makerAccounts")
    .set({ listDueAt: now + RECHECK_EVERY_MS })
    .where("userId", "in", userIds)
    .execute();
  for (const { userId, statusDueAt } of due) {
    clock.run(() =>
      syncWithTesla(services, userId, { statusDue: statusDueAt <= now }).catch(
        (error: unknown) => {
          if (!isTeslaError(error)) throw error;
          log.debug(
            { userId, kind: error.kind },
            "a vehicle list could not be rechecked",
          );
        },
      ),
    );
  }
  return now;
}

/** Rechecks each account's list every 15 minutes, so that lost access is noticed while another's token feeds the car. */
export function startRechecks(services: Services): void {
  const { clock, cluster } = services;
  async function pass(): Promise<void> {
    let nextAt = Infinity;
    try {
      if (cluster.owns("vehicle lists")) nextAt = await startDue(services);
    } finally {
      clock.after(
        Math.min(Math.max(nextAt - clock.now(), SECOND), LONGEST_REST_MS),
        pass,
      );
    }
  }
  clock.after(SECOND, pass);
}
