import { crc32 } from "node:zlib";
import type { Session } from "./session";

/** Cars are locked in groups, since PostgreSQL's lock table is too small for one lock a car. */
const SHARD_COUNT = 64;

/** The first half of each advisory lock's key. */
export const lockSpace = {
  member: 468_001,
  shard: 468_002,
  exclusive: 468_003,
} as const;

export function shardOf(key: string): number {
  return crc32(key) % SHARD_COUNT;
}

export async function enrol(session: Session): Promise<void> {
  await session.query("select pg_advisory_lock_shared($1, 0)", [
    lockSpace.member,
  ]);
}

/** How many shards each living server should hold, and those that none holds. */
export async function survey(
  session: Session,
): Promise<{ share: number; free: number[] }> {
  const locks = await session.query<{ space: number; key: number }>(
    `select classid::int as space, objid::int as key from pg_locks
     where locktype = 'advisory' and granted and classid in ($1, $2)
       and database = (select oid from pg_database where datname = current_database())`,
    [lockSpace.member, lockSpace.shard],
  );
  const taken = new Set(
    locks
      .filter(({ space }) => space === lockSpace.shard)
      .map(({ key }) => key),
  );
  const members = locks.length - taken.size;
  const free = Array.from({ length: SHARD_COUNT }, (_, shard) => shard).filter(
    (shard) => !taken.has(shard),
  );
  return { share: Math.ceil(SHARD_COUNT / members), free };
}

/** Returns those that this session won. */
export async function claim(
  session: Session,
  shards: number[],
): Promise<number[]> {
  const won = await session.query<{ shard: number }>(
    "select shard from unnest($2::int[]) as shard where pg_try_advisory_lock($1, shard)",
    [lockSpace.shard, shards],
  );
  return won.map(({ shard }) => shard);
}

export async function giveUp(
  session: Session,
  shards: number[],
): Promise<void> {
  await session.query(
    "select pg_advisory_unlock($1, shard) from unnest($2::int[]) as shard",
    [lockSpace.shard, shards],
  );
}
