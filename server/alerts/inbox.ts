import {
  type AlertEvent,
  type AlertFact,
  type InboxQuery,
  type Unread,
  UNREAD_CAP,
} from "@companion/core/alert";
import type { Page } from "@companion/core/page";
import { toIso } from "@companion/core/time";
import type { SelectQueryBuilder } from "kysely";
import { readPage } from "../db/paging";
import type { Database, Tables } from "../db/tables";
import { maySeePosition } from "../fleet/access";
import type { Link } from "../fleet/link";
import { messageOf } from "./message";
import { ruleId } from "./rules";
import type { EventRow } from "./tables";

type EventQuery = SelectQueryBuilder<Tables, "alertEvents", object>;

/** One user's alerts, as their links now allow them to be seen. */
export class Inbox {
  constructor(
    private readonly db: Database,
    private readonly userId: string,
    private readonly links: Link[],
  ) {}

  page({ type, ...page }: InboxQuery): Promise<Page<AlertEvent>> {
    const events = type ? this.own().where("type", "=", type) : this.own();
    return readPage(events.selectAll(), "at", page, (row) => this.toEvent(row));
  }

  async find(id: string): Promise<AlertEvent | undefined> {
    const row = await this.own()
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    return row && this.toEvent(row);
  }

  async unread(): Promise<Unread> {
    const rows = await this.newestUnread().select("sequence").execute();
    return { count: rows.length, through: rows[0]?.sequence ?? null };
  }

  async unreadAfter(sequence: number): Promise<AlertEvent[]> {
    const rows = await this.newestUnread()
      .selectAll()
      .where("sequence", ">", sequence)
      .execute();
    return rows.map((row) => this.toEvent(row));
  }

  async markRead(from: number, through: number): Promise<void> {
    await this.db
      .updateTable("alertEvents")
      .set({ read: 1 })
      .where("userId", "=", this.userId)
      .where("read", "=", 0)
      .where("sequence", ">=", from)
      .where("sequence", "<=", through)
      .execute();
  }

  private own(): EventQuery {
    return this.db.selectFrom("alertEvents").where("userId", "=", this.userId);
  }

  private newestUnread(): EventQuery {
    return this.own()
      .where("read", "=", 0)
      .orderBy("sequence", "desc")
      .limit(UNREAD_CAP);
  }

  private toEvent(row: EventRow): AlertEvent {
    const { id, linkId, type, sequence, suppressed } = row;
    const link = this.links.find((candidate) => candidate.id === linkId);
    const fact = { type, values: JSON.parse(row.values) } as AlertFact;
    const placed = link !== undefined && maySeePosition(link);
    return {
      ...fact,
      id,
      ruleId: type === "automation" ? null : ruleId(linkId, type),
      vehicleId: linkId,
      vehicleName: link?.displayName ?? "",
      at: toIso(row.at),
      sequence,
      message: messageOf(fact),
      lat: placed ? row.lat : null,
      lon: placed ? row.lon : null,
      read: row.read === 1,
      suppressed,
    };
  }
}
