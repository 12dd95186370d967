import type { SnapshotView } from "@companion/core/snapshot";

type Freshness =
  | { kind: "asleep" | "offline"; since: string | null }
  | { kind: "resting" | "live" | "aged" };

type FreshnessFacts = Pick<
  SnapshotView,
  "at" | "state" | "presenceSince" | "feed"
>;

/** Why the data has its age. Data that the server has not just confirmed says only how old it is: the car may have moved on. */
export function explainFreshness(
  { at, state, presenceSince, feed }: FreshnessFacts,
  current: boolean,
): Freshness {
  if (current) {
    if (state === "asleep" || state === "offline") {
      return { kind: state, since: presenceSince };
    }
    if (at !== null && feed === "resting") return { kind: "resting" };
    if (at !== null && feed === "streaming") return { kind: "live" };
  }
  return { kind: "aged" };
}
