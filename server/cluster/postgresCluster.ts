import { randomUUID } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { SECOND } from "@companion/core/time";
import type { Logger } from "pino";
import type { Cluster, Topics } from "./cluster";
import { Session, SESSION_TIMEOUT_MS, type Track } from "./session";
import { claim, enrol, giveUp, lockSpace, shardOf, survey } from "./shards";

const CHANNEL = "companion";
const HEARTBEAT_MS = 2 * SECOND;
/** A server stops acting for its cars well before PostgreSQL would hand them to another. */
const LEASE_MS = SESSION_TIMEOUT_MS - 5 * SECOND;
const LOCK_RETRY_MS = 25;
const MAX_NOTICE_BYTES = 7999;
const MAX_UNSENT_NOTICES = 10_000;

/** Servers that share a database through its advisory locks and notifications. It runs on real time, as they do. */
export class PostgresCluster implements Cluster {
  private readonly id = randomUUID();
  private readonly shards = new Set<number>();
  /** Shards no longer acted on, and unlocked one heartbeat later, so that work under way can be stored. */
  private leaving: number[] = [];
  private unsent: string[] = [];
  private session: Session | undefined;
  private leaseEnd = 0;
  private heartbeat: NodeJS.Timeout | undefined;
  private closed = false;

  constructor(
    private readonly connectionString: string,
    private readonly local: Cluster,
    private readonly log: Logger,
    private readonly track: Track = (io) => io,
  ) {}

  owns(key: string): boolean {
    return this.shards.has(shardOf(key)) && performance.now() < this.leaseEnd;
  }

  subscribe<Topic extends keyof Topics>(
    topic: Topic,
    listener: (message: Topics[Topic]) => unknown,
  ): void {
    this.local.subscribe(topic, listener);
  }

  publish<Topic extends keyof Topics>(
    topic: Topic,
    message: Topics[Topic],
  ): void {
    this.local.publish(topic, message);
    const notice = JSON.stringify([this.id, topic, message]);
    if (Buffer.byteLength(notice) > MAX_NOTICE_BYTES)
      return this.log.error(
        { topic },
        "a message is too large for the other servers",
      );
    if (
      this.unsent.length < MAX_UNSENT_NOTICES &&
      this.unsent.push(notice) === 1
    )
      setImmediate(() => this.flush());
  }

  exclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    return this.local.exclusive(key, async () => {
      const { session } = this;
      if (!session) throw new Error("The database is out of reach");
      const lock = [lockSpace.exclusive, key];
      const tryLock = "select 1 where pg_try_advisory_lock($1, hashtext($2))";
      while ((await session.query(tryLock, lock)).length === 0)
        await pause(LOCK_RETRY_MS);
      try {
        return await task();
      } finally {
        // A lost session has dropped the lock already.
        await session
          .query("select pg_advisory_unlock($1, hashtext($2))", lock)
          .catch(() => {});
      }
    });
  }

  /** Takes a share of the cars, and keeps it fair until closed. */
  async join(): Promise<void> {
    await this.beat();
    this.keepBeating(true);
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.heartbeat);
    await this.flush();
    await this.session?.end();
  }

  private keepBeating(wasWell: boolean): void {
    if (this.closed) return void this.session?.end();
    const failed = (err: unknown): void => {
      if (wasWell && !this.closed)
        this.log.warn(
          { err },
          "the database is out of reach; this server holds no cars until it is back",
        );
      this.keepBeating(false);
    };
    this.heartbeat = setTimeout(
      () => this.beat().then(() => this.keepBeating(true), failed),
      HEARTBEAT_MS,
    );
  }

  private async beat(): Promise<void> {
    if (this.hasLapsed()) await this.session?.end();
    this.session ??= await this.connect();
    await this.balance(this.session);
    await this.flush();
  }

  /** Another server may have had the cars meanwhile, so they are all dropped, and read anew when won again. */
  private hasLapsed(): boolean {
    return this.shards.size > 0 && performance.now() >= this.leaseEnd;
  }

  private async connect(): Promise<Session> {
    const session: Session = new Session(
      this.connectionString,
      this.track,
      (notice) => this.hear(notice),
      () => {
        if (this.session !== session) return;
        this.session = undefined;
        this.shards.clear();
        this.leaving = [];
        this.leaseEnd = 0;
        this.local.publish("regrouped", {});
      },
    );
    await session.open(CHANNEL);
    await enrol(session);
    return session;
  }

  private async balance(session: Session): Promise<void> {
    const asked = performance.now();
    if (this.leaving.length > 0) await giveUp(session, this.leaving);
    const { share, free } = await survey(session);
    const wanted = free.slice(0, Math.max(0, share - this.shards.size));
    const won = wanted.length > 0 ? await claim(session, wanted) : [];
    if (!session.alive || this.hasLapsed()) return session.end();

    this.leaving = [...this.shards].slice(share);
    for (const shard of this.leaving) this.shards.delete(shard);
    for (const shard of won) this.shards.add(shard);
    const missedNotices = this.leaseEnd === 0;
    this.leaseEnd = asked + LEASE_MS;
    if (missedNotices || won.length > 0 || this.leaving.length > 0)
      this.local.publish("regrouped", {});
  }

  private hear(notice: string): void {
    const [from, topic, message] = JSON.parse(notice) as [
      string,
      keyof Topics,
      Topics[keyof Topics],
    ];
    if (from !== this.id) this.local.publish(topic, message);
  }

  private async flush(): Promise<void> {
    if (!this.session || this.unsent.length === 0) return;
    const notices = this.unsent.splice(0);
    await this.session
      .query("select pg_notify($1, notice) from unnest($2::text[]) as notice", [
        CHANNEL,
        notices,
      ])
      .catch(
        () =>
          (this.unsent = [...notices, ...this.unsent].slice(
            0,
            MAX_UNSENT_NOTICES,
          )),
      );
  }
}
