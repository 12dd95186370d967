import { LRUCache } from "lru-cache";

/** Remembers rows that every request needs. A row read before `forget` is never remembered after it. */
export class Lookup<Row extends object> {
  private readonly rows = new LRUCache<string, Row>({ max: 10_000 });
  private generation = 0;

  constructor(
    private readonly read: (key: string) => Promise<Row | undefined>,
  ) {}

  peek(key: string): Row | undefined {
    return this.rows.get(key);
  }

  async get(key: string): Promise<Row | undefined> {
    const known = this.peek(key);
    if (known) return known;
    const generation = this.generation;
    const row = await this.read(key);
    if (row && generation === this.generation) this.rows.set(key, row);
    return row;
  }

  forget(): void {
    this.generation++;
    if (this.rows.size > 0) this.rows.clear();
  }
}
