import { SECOND } from "@companion/core/time";
import pg from "pg";

/** PostgreSQL ends a silent session after this, which frees a frozen server's locks. */
export const SESSION_TIMEOUT_MS = 15 * SECOND;

/** Lets a caller on simulated time see when real I/O is under way. */
export type Track = <Result>(io: Promise<Result>) => Promise<Result>;

/** The one connection that holds a server's locks and hears its notifications. Once lost, it stays lost. */
export class Session {
  private readonly client: pg.Client;
  private last: Promise<unknown> = Promise.resolve();
  alive = true;

  constructor(
    connectionString: string,
    private readonly track: Track,
    onNotice: (payload: string) => void,
    private readonly onLost: (error?: Error) => void,
  ) {
    this.client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: 5 * SECOND,
      query_timeout: 5 * SECOND,
    });
    this.client.on("notification", ({ payload }) => onNotice(payload ?? ""));
    this.client.on("error", (error) => void this.end(error));
  }

  async open(channel: string): Promise<void> {
    await this.client.connect();
    await this.query(`set idle_session_timeout = ${SESSION_TIMEOUT_MS}`);
    await this.query(`listen ${channel}`);
  }

  /** After a failed query nobody knows which locks are held, so the session ends. */
  query<Row extends pg.QueryResultRow>(
    text: string,
    values: unknown[] = [],
  ): Promise<Row[]> {
    const rows = this.last.then(
      async () => (await this.client.query<Row>(text, values)).rows,
    );
    this.last = rows.catch((error: Error) => void this.end(error));
    return this.track(rows);
  }

  async end(error?: Error): Promise<void> {
    if (!this.alive) return;
    this.alive = false;
    this.onLost(error);
    await this.client.end().catch(() => {});
  }
}
