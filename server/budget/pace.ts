/**
 * `careful` gives up the watch on a parked car's Sentry. `slowed` and `sparing` lengthen the gaps between
 * all paid reads, those of a charge last. `spent` stops them.
 */
export type Pace = "full" | "careful" | "slowed" | "sparing" | "spent";

export interface Accounts {
  budgetUsd: number;
  /** The whole server's, with cars that have since been unlinked. */
  readsUsd: number;
  commandsUsd: number;
  /** What each linked car has spent on reads and signals. */
  cars: number[];
  /** From 0 to 1. */
  monthElapsed: number;
}

const COMMAND_RESERVE = 0.1;
/** A car may run three days ahead of the month. */
const HEAD_START = 0.1;
/** The rest is kept in case a quiet car turns busy. */
const LENT_SHARE = 0.8;

/** What the whole server may spend on reads and signals. Commands past their reserve are paid from it. */
export function readPoolUsd({
  budgetUsd,
  commandsUsd,
}: Pick<Accounts, "budgetUsd" | "commandsUsd">): number {
  return budgetUsd - Math.max(budgetUsd * COMMAND_RESERVE, commandsUsd);
}

/** What any one car may have spent by now: an equal share, plus a part of what the others have left unused. */
export function allowanceUsd(accounts: Accounts): number {
  const { cars, readsUsd, monthElapsed } = accounts;
  const byUnlinked = readsUsd - cars.reduce((sum, spent) => sum + spent, 0);
  const accrued =
    (readPoolUsd(accounts) - byUnlinked) *
    Math.min(1, monthElapsed + HEAD_START);
  const share = accrued / Math.max(1, cars.length);
  const quiet = cars.filter((spent) => spent < share / 2);
  const unused = quiet.reduce((sum, spent) => sum + share - spent, 0);
  const borrowers = Math.max(1, cars.length - quiet.length);
  return (
    share + (quiet.length < cars.length ? unused * LENT_SHARE : 0) / borrowers
  );
}

export function paceAt(spentUsd: number, allowance: number): Pace {
  if (spentUsd >= allowance) return "spent";
  if (spentUsd >= allowance * 0.95) return "sparing";
  if (spentUsd >= allowance * 0.88) return "slowed";
  return spentUsd >= allowance * 0.6 ? "careful" : "full";
}
