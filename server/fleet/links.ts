import type { Cluster } from "../cluster/cluster";
import type { Database } from "../db/tables";
import { Lookup } from "../lookup";
import { type Link, toLink } from "./link";

/** Runs before a link is deleted, while the user's Tesla token still works. `others` are the links that stay. */
export type Farewell = (link: Link, others: Link[]) => Promise<void>;

/** Reads links. Whoever writes one calls `fleet.refresh` afterwards. */
export class Links {
  readonly byId: Lookup<Link>;
  /** Features add theirs; unlinking runs them in order. */
  readonly farewells: Farewell[] = [];

  constructor(
    private readonly db: Database,
    cluster: Cluster,
  ) {
    this.byId = new Lookup(async (id) => (await this.where("id", id))[0]);
    cluster.subscribe("car", () => this.byId.forget());
    cluster.subscribe("regrouped", () => this.byId.forget());
  }

  ofUser(userId: string): Promise<Link[]> {
    return this.where("userId", userId);
  }

  ofCar(vin: string): Promise<Link[]> {
    return this.where("vin", vin);
  }

  private async where(
    column: "id" | "userId" | "vin",
    value: string,
  ): Promise<Link[]> {
    const rows = await this.db
      .selectFrom("links")
      .selectAll()
      .where(column, "=", value)
      .orderBy("linkedAt")
      .orderBy("vin")
      .execute();
    return rows.map(toLink);
  }
}
