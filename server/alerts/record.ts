import type { AlertFact } from "@companion/core/alert";
import type { Position } from "@companion/core/geo";
import { sql } from "kysely";
import type { Database } from "../db/tables";
import { maySeePosition } from "../fleet/access";
import type { Link } from "../fleet/link";

interface NewEvent {
  eventId: string;
  link: Link;
  fact: AlertFact;
  at: number;
  position: Position | null;
}

/**
 * The row stays locked until the commit, so a phone that has seen a number has seen all below it.
 * Numbers keep up with the clock, so they still rise after a backup is restored.
 */
async function nextSequence(
  transaction: Database,
  userId: string,
  at: number,
): Promise<number> {
  const last = sql.ref("alertSequences.sequence");
  const { sequence } = await transaction
    .insertInto("alertSequences")
    .values({ userId, sequence: at })
    .onConflict((row) =>
      row.column("userId").doUpdateSet({
        sequence: sql`case when ${last} < excluded.sequence then excluded.sequence else ${last} + 1 end`,
      }),
    )
    .returning("sequence")
    .executeTakeFirstOrThrow();
  return sequence;
}

export async function recordEvents(
  transaction: Database,
  events: NewEvent[],
): Promise<void> {
  // Two cars with the same users must lock those users' rows in the same order.
  const byUser = events.toSorted((a, b) =>
    a.link.userId.localeCompare(b.link.userId),
  );
  for (const { eventId, link, fact, at, position } of byUser) {
    await transaction
      .insertInto("alertEvents")
      .values({
        id: eventId,
        linkId: link.id,
        userId: link.userId,
        sequence: await nextSequence(transaction, link.userId, at),
        at,
        type: fact.type,
        values: JSON.stringify(fact.values),
        ...(maySeePosition(link) && position),
        read: 0,
        suppressed: 0,
      })
      .execute();
  }
}

export async function countSuppressed(
  transaction: Database,
  eventId: string,
): Promise<void> {
  await transaction
    .updateTable("alertEvents")
    .set((row) => ({ suppressed: row("suppressed", "+", 1) }))
    .where("id", "=", eventId)
    .execute();
}
