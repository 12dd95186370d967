import { MINUTE } from "@companion/core/time";
import type { Services } from "../services";
import { Turns } from "../turns";
import { addToLedger, type Ledger, readLedger } from "./ledger";
import { billingMonth, type Month } from "./month";
import { allowanceUsd, type Pace, paceAt, readPoolUsd } from "./pace";
import {
  addCounts,
  commandsUsd,
  type Counts,
  noCounts,
  readsUsd,
} from "./prices";

const SYNC_MS = MINUTE;

function addTo(
  cars: Map<string, Counts>,
  vin: string,
  more: Partial<Counts>,
): void {
  cars.set(vin, addCounts(cars.get(vin) ?? noCounts(), more));
}

/** Meters what Tesla bills. Counts are kept in memory, and meet the database once a minute while they change. */
export class Budget {
  private month: Month;
  private ledger: Ledger = { server: noCounts(), cars: new Map() };
  private unsaved = new Map<string, Map<string, Counts>>();
  private allowance = { usd: 0, until: -Infinity };
  private syncDue = false;
  private readonly turns = new Turns();

  constructor(
    private readonly services: Pick<Services, "clock" | "config" | "db">,
  ) {
    this.month = billingMonth(services.clock.now());
  }

  count(vin: string, more: Partial<Counts>): void {
    const { name } = this.currentMonth();
    if (!this.unsaved.has(name)) this.unsaved.set(name, new Map());
    addTo(this.unsaved.get(name)!, vin, more);
    this.enter(vin, more);
    this.syncSoon();
  }

  paceOf(vin: string): Pace {
    if (this.isSpent()) return "spent";
    return paceAt(readsUsd(this.countsOf(vin)), this.allowanceUsd());
  }

  /** Nothing is left for any car's reads or signals. */
  isSpent(): boolean {
    const server = this.serverCounts();
    const pool = readPoolUsd({
      budgetUsd: this.services.config.MONTHLY_BUDGET_USD,
      commandsUsd: commandsUsd(server),
    });
    return readsUsd(server) >= pool;
  }

  serverCounts(): Counts {
    this.currentMonth();
    return this.ledger.server;
  }

  countsOf(vin: string): Counts {
    this.currentMonth();
    return this.ledger.cars.get(vin) ?? noCounts();
  }

  syncSoon(): void {
    if (this.syncDue) return;
    this.syncDue = true;
    this.services.clock.after(SYNC_MS, () => {
      this.syncDue = false;
      return this.sync();
    });
  }

  /** Stores this server's counts, and learns those of the others. */
  sync(): Promise<void> {
    return this.turns.take("ledger", async () => {
      await this.save();
      const { name } = this.currentMonth();
      const ledger = await readLedger(this.services.db, name);
      if (name !== this.month.name) return;
      this.ledger = ledger;
      for (const [vin, more] of this.unsaved.get(name) ?? [])
        this.enter(vin, more);
      this.allowance.until = -Infinity;
    });
  }

  private async save(): Promise<void> {
    for (const [name, byCar] of [...this.unsaved]) {
      this.unsaved.delete(name);
      try {
        await addToLedger(this.services.db, name, byCar);
      } catch (error) {
        for (const [vin, more] of this.unsaved.get(name) ?? [])
          addTo(byCar, vin, more);
        this.unsaved.set(name, byCar);
        this.syncSoon();
        throw error;
      }
    }
  }

  private enter(vin: string, more: Partial<Counts>): void {
    addCounts(this.ledger.server, more);
    addTo(this.ledger.cars, vin, more);
  }

  private currentMonth(): Month {
    const now = this.services.clock.now();
    if (now >= this.month.to) {
      this.month = billingMonth(now);
      const vins = [...this.ledger.cars.keys()];
      const cars = new Map(vins.map((vin) => [vin, noCounts()]));
      this.ledger = { server: noCounts(), cars };
      this.allowance.until = -Infinity;
    }
    return this.month;
  }

  /** Worked out once a minute, since it takes a look at every car. */
  private allowanceUsd(): number {
    const now = this.services.clock.now();
    if (now >= this.allowance.until) {
      const { from, to } = this.month;
      const usd = allowanceUsd({
        budgetUsd: this.services.config.MONTHLY_BUDGET_USD,
        readsUsd: readsUsd(this.ledger.server),
        commandsUsd: commandsUsd(this.ledger.server),
        cars: [...this.ledger.cars.values()].map(readsUsd),
        monthElapsed: (now - from) / (to - from),
      });
      this.allowance = { usd, until: now + SYNC_MS };
    }
    return this.allowance.usd;
  }
}
