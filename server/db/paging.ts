import type { Page, PageQuery } from "@companion/core/page";
import { type SelectQueryBuilder, sql } from "kysely";

/** One page, newest first. It seeks by `(time, id)`, so give the table an index that ends in those two. */
export async function readPage<
  Db,
  Table extends keyof Db,
  Row extends { id: string },
  Item,
>(
  query: SelectQueryBuilder<Db, Table, Row>,
  timeColumn: keyof Row & string,
  { cursor, limit }: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const time = sql.ref(timeColumn);
  const id = sql.ref("id");
  if (cursor) {
    const split = cursor.indexOf("_");
    query = query.where(
      sql<boolean>`(${time}, ${id}) < (${Number(cursor.slice(0, split))}, ${cursor.slice(split + 1)})`,
    );
  }
  const rows: Row[] = await query
    .orderBy(time, "desc")
    .orderBy(id, "desc")
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    next: last ? `${String(last[timeColumn])}_${last.id}` : null,
  };
}
