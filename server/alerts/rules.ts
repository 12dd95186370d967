import {
  hasThreshold,
  type RuleChange,
  type RuleType,
  ruleTypes,
  thresholdRanges,
} from "@companion/core/alertRule";
import { type Database, toFlag } from "../db/tables";
import type { Link } from "../fleet/link";
import type { RuleSet } from "./evaluate";

export function ruleId(linkId: string, type: RuleType): string {
  return `${linkId}:${type}`;
}

function initialThreshold(type: RuleType): number | null {
  return hasThreshold(type) ? thresholdRanges[type].initial : null;
}

export const defaultRules = Object.fromEntries(
  ruleTypes.map((type) => [
    type,
    { enabled: true, threshold: initialThreshold(type) },
  ]),
) as RuleSet;

export type RulesOf = (link: Link) => RuleSet;

export async function loadRules(db: Database, links: Link[]): Promise<RulesOf> {
  const changed = new Map<string, RuleSet>();
  const rulesOf = (linkId: string): RuleSet =>
    changed.get(linkId) ?? defaultRules;
  const ids = links.map(({ id }) => id);
  const rows =
    ids.length === 0
      ? []
      : await db
          .selectFrom("alertRules")
          .selectAll()
          .where("linkId", "in", ids)
          .execute();
  for (const { linkId, type, enabled, threshold } of rows) {
    changed.set(linkId, {
      ...rulesOf(linkId),
      [type]: {
        enabled: enabled === 1,
        threshold: threshold ?? initialThreshold(type),
      },
    });
  }
  return ({ id }) => rulesOf(id);
}

export async function saveRule(
  db: Database,
  link: Link,
  type: RuleType,
  { enabled, threshold }: RuleChange,
): Promise<void> {
  // Kysely leaves out what is undefined, which keeps the stored threshold.
  const values = { enabled: toFlag(enabled), threshold };
  await db
    .insertInto("alertRules")
    .values({ linkId: link.id, type, ...values })
    .onConflict((rule) => rule.columns(["linkId", "type"]).doUpdateSet(values))
    .execute();
}
