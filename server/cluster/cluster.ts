import type { LiveMessage } from "@companion/core/live";

/** What servers tell each other, by topic. A feature adds its own. Keep each under 7 kB of JSON. */
export interface Topics {
  /** A car's links, or settings that its observers load, have changed. */
  car: { vin: string };
  snapshot: { vin: string };
  /** An open app shows this car until then. */
  watch: { vin: string; watcher: string; until: number };
  user: { userId: string; message: LiveMessage };
  signedOut: { userId: string };
  /** This server's own cars have changed, or it may have missed messages. Never sent to other servers. */
  regrouped: object;
}

/** The servers that share one database. */
export interface Cluster {
  /** Whether this server alone answers for a VIN, or for any other key such as a chore's name. */
  owns(key: string): boolean;
  /** Reaches this server's listeners at once, and the other servers soon after. */
  publish<Topic extends keyof Topics>(
    topic: Topic,
    message: Topics[Topic],
  ): void;
  subscribe<Topic extends keyof Topics>(
    topic: Topic,
    listener: (message: Topics[Topic]) => unknown,
  ): void;
  /** Runs a task while no other with that key runs on any server. */
  exclusive<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
