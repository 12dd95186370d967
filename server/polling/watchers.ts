import { MINUTE } from "@companion/core/time";

/** An app that comes back within this time has reconnected, not been opened anew. */
const RECONNECT_MS = MINUTE;

/** The open apps that show one car. */
export class Watchers {
  private readonly untils = new Map<string, number>();
  private openedAt = -Infinity;
  private leftAt = -Infinity;

  /** True if this watcher has just arrived. */
  note(watcher: string, until: number, now: number): boolean {
    const unwatched = this.since(now) === null;
    const known = this.untils.has(watcher);
    if (until <= now) {
      if (this.untils.delete(watcher)) this.leftAt = now;
      return false;
    }
    if (unwatched && now - this.leftAt >= RECONNECT_MS) this.openedAt = now;
    this.untils.set(watcher, until);
    return !known;
  }

  since(now: number): number | null {
    for (const [watcher, until] of this.untils) {
      if (until > now) continue;
      this.untils.delete(watcher);
      this.leftAt = Math.max(this.leftAt, until);
    }
    return this.untils.size > 0 ? this.openedAt : null;
  }
}
