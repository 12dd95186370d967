import type { LiveMessage } from "@companion/core/live";
import type { Cluster } from "../cluster/cluster";

/** Speaks to a user's open apps, whichever server they are connected to. */
export class Live {
  constructor(private readonly cluster: Cluster) {}

  send(userId: string, message: LiveMessage): void {
    this.cluster.publish("user", { userId, message });
  }

  /** Tells the apps to read a GET route, and those below it, again. */
  changed(userId: string, path: string): void {
    this.send(userId, { type: "changed", path });
  }
}
