import {
  capacityOf,
  estimateHealth,
  type Health,
  healthRules,
  type Measurement,
} from "@companion/core/health";
import { toIso } from "@companion/core/time";
import { type Equipment, unknownEquipment } from "@companion/core/vehicle";
import type { NotNull } from "kysely";
import type { Database } from "../db/tables";
import type { Link } from "../fleet/link";
import { visibleSessions } from "../history/visible";
import type { Services } from "../services";
import { nominalCapacityOf } from "../vehicles/view";

/** A fixed number, so that ten years cost no more to draw than one. */
const TREND_POINTS = 16;

type Estimate = Omit<Health, "trend">;

function eligibleSessions(
  db: Database,
  link: Link,
): ReturnType<typeof visibleSessions> {
  return visibleSessions(db, link).where("rejectReason", "is", null);
}

async function readMeasurements(
  db: Database,
  link: Link,
  until: number,
): Promise<Measurement[]> {
  const rows = await eligibleSessions(db, link)
    .select(["id", "startAt", "startPct", "endPct", "energyAddedKWh"])
    .where("startAt", "<=", until)
    .orderBy("startAt", "desc")
    .limit(healthRules.latest)
    .$narrowType<{
      startPct: NotNull;
      endPct: NotNull;
      energyAddedKWh: NotNull;
    }>()
    .execute();
  return rows.map(({ startAt, ...session }) => ({
    ...session,
    start: toIso(startAt),
    capacityKWh: capacityOf(session),
  }));
}

/** Estimates are worked out when asked for, so a corrected nominal capacity corrects the past too. */
export class HealthReader {
  private constructor(
    private readonly db: Database,
    private readonly link: Link,
    private readonly equipment: Equipment,
  ) {}

  static async of({ db, fleet }: Services, link: Link): Promise<HealthReader> {
    const car = await fleet.read(link.vin);
    return new HealthReader(db, link, car?.equipment ?? unknownEquipment);
  }

  async asOf(time: number): Promise<Estimate> {
    const { db, link, equipment } = this;
    const nominal = nominalCapacityOf(link, equipment);
    const measurements = await readMeasurements(db, link, time);
    return {
      vehicleId: link.id,
      at: measurements[0]?.start ?? null,
      ...estimateHealth(
        measurements.map(({ capacityKWh }) => capacityKWh),
        nominal.nominalCapacityKWh,
      ),
      ...nominal,
      measurements,
    };
  }

  async withTrend(): Promise<Health> {
    const latest = await this.asOf(Number.MAX_SAFE_INTEGER);
    if (latest.at === null || latest.sohPct === null)
      return { ...latest, trend: [] };
    const { startAt: first } = await eligibleSessions(this.db, this.link)
      .select("startAt")
      .orderBy("startAt")
      .limit(1)
      .offset(healthRules.fewest - 1)
      .executeTakeFirstOrThrow();
    const span = Date.parse(latest.at) - first;
    const trend: Health["trend"] = [];
    for (let point = 0; point < TREND_POINTS; point++) {
      const { at, sohPct } = await this.asOf(
        first + Math.round((span * point) / (TREND_POINTS - 1)),
      );
      if (at !== null && sohPct !== null && at !== trend.at(-1)?.at)
        trend.push({ at, sohPct });
    }
    return { ...latest, trend };
  }
}
