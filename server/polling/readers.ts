import { getsNewData, maySeePosition } from "../fleet/access";
import type { Link } from "../fleet/link";
import { isTeslaError, TeslaError } from "../tesla/errors";

/** Whose token may read a shared car, best first: one that sees the position, then the owner's. */
export function readersOf(links: readonly Link[]): Link[] {
  const rank = (link: Link): number =>
    (maySeePosition(link) ? 0 : 2) + (link.accessType === "owner" ? 0 : 1);
  return links.filter(getsNewData).sort((a, b) => rank(a) - rank(b));
}

/** Says nothing of the car or of Tesla: another account may well succeed. */
function isAccountFault(error: unknown): boolean {
  return isTeslaError(
    error,
    "relink_required",
    "token_refused",
    "missing_scope",
    "not_permitted",
    "not_found",
    "account_locked",
    "privacy_blocked",
    "wrong_region",
  );
}

/** Makes a call as the best reader whose account Tesla accepts. */
export async function asAnyReader<Result>(
  links: readonly Link[],
  call: (reader: Link) => Promise<Result>,
): Promise<Result> {
  let refusal: unknown = new TeslaError("relink_required", "nobody may read");
  for (const reader of readersOf(links)) {
    try {
      return await call(reader);
    } catch (error) {
      if (!isAccountFault(error)) throw error;
      refusal = error;
    }
  }
  throw refusal;
}
