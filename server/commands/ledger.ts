import { randomUUID } from "node:crypto";
import { catalogue } from "@companion/core/commandCatalogue";
import { blanked } from "@companion/core/commandEffect";
import { getsNewData } from "../fleet/access";
import type { Services } from "../services";
import type { Ending } from "./ending";
import type { CommandRow } from "./tables";
import { commandLogOf } from "./view";

declare module "../cluster/cluster" {
  interface Topics {
    commandEnded: { id: string };
  }
}

export type Progress = Partial<
  Pick<CommandRow, "phase" | "mayHaveActed" | "climateStarted">
>;

/** The stored log. Every change is conditional on the row still being pending, so a row ends once. */
export class Ledger {
  private readonly runner = randomUUID();

  constructor(private readonly services: Services) {}

  find(id: string): Promise<CommandRow | undefined> {
    return this.services.db
      .selectFrom("commands")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
  }

  findByKey(linkId: string, key: string): Promise<CommandRow | undefined> {
    return this.services.db
      .selectFrom("commands")
      .selectAll()
      .where("linkId", "=", linkId)
      .where("idempotencyKey", "=", key)
      .executeTakeFirst();
  }

  pending(vin?: string): Promise<CommandRow[]> {
    const all = this.services.db
      .selectFrom("commands")
      .selectAll()
      .where("status", "=", "pending");
    return (vin ? all.where("vin", "=", vin) : all).execute();
  }

  /** False if a request with the same key got there first. */
  async open(row: CommandRow): Promise<boolean> {
    const stored = await this.services.db
      .insertInto("commands")
      .values(row)
      .onConflict((conflict) =>
        conflict.columns(["linkId", "idempotencyKey"]).doNothing(),
      )
      .returning("id")
      .executeTakeFirst();
    if (stored) this.announce(row);
    return stored !== undefined;
  }

  /** Claims the row for this server. False if it has ended, or another server has claimed it. */
  async advance(id: string, progress: Progress): Promise<boolean> {
    const row = await this.services.db
      .updateTable("commands")
      .set({ ...progress, runner: this.runner })
      .where("id", "=", id)
      .where("status", "=", "pending")
      .where((is) =>
        is.or([is("runner", "is", null), is("runner", "=", this.runner)]),
      )
      .returningAll()
      .executeTakeFirst();
    if (row) this.announce(row);
    return row !== undefined;
  }

  /** A wake counts even if its command has been replaced meanwhile. */
  async noteWake(id: string): Promise<void> {
    await this.services.db
      .updateTable("commands")
      .set({ woke: 1 })
      .where("id", "=", id)
      .execute();
  }

  /** With `mayHaveActed`, only if the row agrees. */
  async close(
    id: string,
    ending: Ending,
    mayHaveActed?: 0 | 1,
  ): Promise<boolean> {
    const { db, clock, cluster } = this.services;
    const row = await db
      .updateTable("commands")
      .set({
        ...ending,
        status: ending.errorCode ? "failed" : "ok",
        phase: null,
        finishedAt: clock.now(),
      })
      .where("id", "=", id)
      .where("status", "=", "pending")
      .$if(mayHaveActed !== undefined, (query) =>
        query.where("mayHaveActed", "=", mayHaveActed!),
      )
      .returningAll()
      .executeTakeFirst();
    if (row) this.announce(row);
    cluster.publish("commandEnded", { id });
    return row !== undefined;
  }

  /** Ends a command that nobody is running any more, by what is stored of it. Nothing is sent. */
  async abandon(row: CommandRow): Promise<void> {
    if (await this.close(row.id, { errorCode: "interrupted" }, 0)) return;
    if (await this.close(row.id, { errorCode: "outcome_unknown" }))
      await this.forgetEffect(row);
  }

  /** After an unknown outcome, the value from before it is a guess. */
  async forgetEffect({ vin, command, params }: CommandRow): Promise<void> {
    const { fleet, polling } = this.services;
    const car = fleet.car(vin);
    const effect =
      car && catalogue[command].shows?.(JSON.parse(params), car.snapshot);
    if (effect)
      await fleet.report(vin, { source: "command", reading: blanked(effect) });
    polling.checkSoon(vin);
  }

  private announce(row: CommandRow): void {
    const { fleet, live } = this.services;
    const others =
      fleet
        .car(row.vin)
        ?.links.filter((link) => link.id !== row.linkId && getsNewData(link)) ??
      [];
    for (const link of [{ id: row.linkId, userId: row.userId }, ...others]) {
      live.send(link.userId, {
        type: "command",
        command: commandLogOf(row, link),
      });
    }
  }
}
