import { randomUUID } from "node:crypto";
import type { AutomationRun } from "@companion/core/automation";
import { MINUTE, toIso } from "@companion/core/time";
import type { Database } from "../db/tables";
import type { Link } from "../fleet/link";
import type { Services } from "../services";
import type { StoredAutomation } from "./store";
import type { Due } from "./trigger";

export interface Run {
  link: Link;
  automation: StoredAutomation;
  claim: string;
  record: AutomationRun;
}

export type Failure = NonNullable<AutomationRun["failure"]>;

/** Longer than any one action takes. */
export const STALLED_AFTER_MS = 5 * MINUTE;

export function failureOf(errorCode: string): Failure {
  return { errorCode, refusal: null, carValue: null };
}

export function announce(
  live: Services["live"],
  link: Pick<Link, "id" | "userId">,
): void {
  live.changed(link.userId, `/vehicles/${link.id}/automations`);
}

/** Stores each automation's last run. Only one is open at a time, and only its claim can move it on. */
export class Runs {
  private readonly process = randomUUID();

  constructor(private readonly services: Services) {}

  prepare(
    link: Link,
    automation: StoredAutomation,
    { checks, skipReason, test = false }: Due & { test?: boolean },
  ): Run {
    return {
      link,
      automation,
      claim: `${this.process} ${randomUUID()}`,
      record: {
        at: toIso(this.services.clock.now()),
        test,
        result: skipReason ? "skipped" : null,
        skipReason,
        checks,
        actions: automation.actions,
        done: 0,
        failure: null,
      },
    };
  }

  /** False if it is running already, or has just been changed or deleted. */
  async open(
    { automation, claim, record }: Run,
    db: Database = this.services.db,
  ): Promise<boolean> {
    const row = await db
      .updateTable("automations")
      .set(this.columns(claim, record))
      .where("id", "=", automation.id)
      .where("revision", "=", automation.revision)
      .where("claim", "is", null)
      .returning("id")
      .executeTakeFirst();
    return row !== undefined;
  }

  /** Gives the automation's present revision, or nothing if the run has been closed or deleted meanwhile. */
  async update(
    link: Pick<Link, "id" | "userId">,
    claim: string,
    record: AutomationRun,
  ): Promise<number | undefined> {
    const row = await this.services.db
      .updateTable("automations")
      .set(this.columns(claim, record))
      .where("claim", "=", claim)
      .returning("revision")
      .executeTakeFirst();
    announce(this.services.live, link);
    return row?.revision;
  }

  /** Fails the runs that have stalled, and those that another process left behind on cars that are now ours. */
  async sweep(adopted: ReadonlySet<string> = new Set()): Promise<void> {
    const { db, clock } = this.services;
    const open = await db
      .selectFrom("automations")
      .innerJoin("links", "links.id", "automations.linkId")
      .select(["links.id", "userId", "vin", "claim", "progressAt", "lastRun"])
      .where("claim", "is not", null)
      .execute();
    for (const { claim, progressAt, lastRun, ...link } of open) {
      const orphaned =
        adopted.has(link.vin) && !claim!.startsWith(this.process);
      if (orphaned || progressAt! <= clock.now() - STALLED_AFTER_MS)
        await this.update(link, claim!, {
          ...JSON.parse(lastRun!),
          result: "failed",
          failure: failureOf("run_interrupted"),
        });
    }
  }

  private columns(
    claim: string,
    record: AutomationRun,
  ): { lastRun: string; claim: string | null; progressAt: number } {
    return {
      lastRun: JSON.stringify(record),
      claim: record.result === null ? claim : null,
      progressAt: this.services.clock.now(),
    };
  }
}
