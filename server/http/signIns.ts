import { hash, randomBytes } from "node:crypto";
import type { Clock } from "../clock";
import type { Cluster } from "../cluster/cluster";
import type { Database } from "../db/tables";
import { Lookup } from "../lookup";

export interface SignIn {
  userId: string;
  tokenHash: string;
}

export function hashSecret(secret: string): string {
  return hash("sha256", secret);
}

/** Sign-in tokens. Only their hashes are stored. */
export class SignIns {
  readonly byHash: Lookup<SignIn>;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly cluster: Cluster,
  ) {
    this.byHash = new Lookup((tokenHash) =>
      db
        .selectFrom("signIns")
        .select(["userId", "tokenHash"])
        .where("tokenHash", "=", tokenHash)
        .executeTakeFirst(),
    );
    cluster.subscribe("signedOut", () => this.byHash.forget());
    cluster.subscribe("regrouped", () => this.byHash.forget());
  }

  async issue(userId: string, db: Database = this.db): Promise<string> {
    const token = randomBytes(32).toString("base64url");
    await db
      .insertInto("signIns")
      .values({
        tokenHash: hashSecret(token),
        userId,
        createdAt: this.clock.now(),
      })
      .execute();
    return token;
  }

  /** Revokes one of a user's tokens, or all of them. */
  async revoke(userId: string, tokenHash?: string): Promise<void> {
    await this.db
      .deleteFrom("signIns")
      .where((row) => row.and({ userId, tokenHash }))
      .execute();
    this.cluster.publish("signedOut", { userId });
  }
}
