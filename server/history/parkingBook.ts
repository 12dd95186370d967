import { randomUUID } from "node:crypto";
import type { Page, PageQuery } from "@companion/core/page";
import {
  noParkingDetails,
  type ParkingDetails,
  parkingLimits,
  type ParkingSpot,
} from "@companion/core/parking";
import { toIso } from "@companion/core/time";
import type { SelectQueryBuilder } from "kysely";
import { readPage } from "../db/paging";
import type { Database, Tables } from "../db/tables";
import { visibleSpan } from "../fleet/access";
import type { Link } from "../fleet/link";
import { ApiError, notFound } from "../http/errors";
import { visiblePlace } from "./visible";

type Spot = Tables["parkingSpots"];
type NotedSpot = Spot & Record<keyof ParkingDetails, string | null>;

/** One user's view of a car's parking spots: the recorded ones of their span, their own, and their notes on both. */
export class ParkingBook {
  constructor(
    private readonly db: Database,
    private readonly link: Link,
  ) {}

  page(query: PageQuery): Promise<Page<ParkingSpot>> {
    return readPage(this.spots(), "at", query, (row) => this.toSpot(row));
  }

  async read(id: string): Promise<ParkingSpot> {
    return this.toSpot(await this.find(id));
  }

  async add(
    place: Pick<Spot, "at" | "lat" | "lon">,
    details: Partial<ParkingDetails>,
  ): Promise<ParkingSpot> {
    const { db, link } = this;
    const { count } = await db
      .selectFrom("parkingSpots")
      .select(db.fn.countAll<number>().as("count"))
      .where("addedBy", "=", link.id)
      .executeTakeFirstOrThrow();
    if (count >= parkingLimits.ownSpots)
      throw new ApiError(
        409,
        "too_many_spots",
        `At most ${parkingLimits.ownSpots} spots can be added by hand; delete some first`,
      );
    const id = randomUUID();
    await db
      .insertInto("parkingSpots")
      .values({ ...place, id, vin: link.vin, addedBy: link.id })
      .execute();
    return this.change(id, details);
  }

  async change(
    id: string,
    details: Partial<ParkingDetails>,
  ): Promise<ParkingSpot> {
    const spot = { ...(await this.read(id)), ...details };
    await this.writeNote(id, spot, 0);
    return spot;
  }

  /** A recorded spot of a shared car stays for the others. */
  async remove(id: string, isShared: boolean): Promise<void> {
    const { addedBy } = await this.find(id);
    if (addedBy === null && isShared)
      await this.writeNote(id, noParkingDetails, 1);
    else
      await this.db.deleteFrom("parkingSpots").where("id", "=", id).execute();
  }

  private spots(): SelectQueryBuilder<Tables, "parkingSpots", NotedSpot> {
    const { db, link } = this;
    const { from, to } = visibleSpan(link);
    return db
      .selectFrom("parkingSpots")
      .leftJoin("parkingNotes", (join) =>
        join.onRef("spotId", "=", "id").on("linkId", "=", link.id),
      )
      .selectAll("parkingSpots")
      .select(["note", "floor", "photos"])
      .where("vin", "=", link.vin)
      .where("at", ">=", from)
      .where((row) =>
        row("addedBy", "=", link.id).or(
          row("addedBy", "is", null).and("at", "<=", to),
        ),
      )
      .where((row) => row("hidden", "is", null).or("hidden", "=", 0)) as never;
  }

  private async find(id: string): Promise<NotedSpot> {
    const row = await this.spots().where("id", "=", id).executeTakeFirst();
    if (!row) throw notFound("parking spot");
    return row;
  }

  private async writeNote(
    spotId: string,
    { note, floor, photos }: ParkingDetails,
    hidden: Tables["parkingNotes"]["hidden"],
  ): Promise<void> {
    const values = { note, floor, photos: JSON.stringify(photos), hidden };
    await this.db
      .insertInto("parkingNotes")
      .values({ ...values, spotId, linkId: this.link.id })
      .onConflict((conflict) =>
        conflict.columns(["spotId", "linkId"]).doUpdateSet(values),
      )
      .execute();
  }

  private toSpot(row: NotedSpot): ParkingSpot {
    return {
      id: row.id,
      vehicleId: this.link.id,
      at: toIso(row.at),
      ...visiblePlace(this.link, row),
      note: row.note ?? "",
      floor: row.floor ?? "",
      photos: JSON.parse(row.photos ?? "[]"),
    };
  }
}
