import { z } from "zod";

const number = z.number().nullable();
const flag = z.boolean().nullable();
const text = z.string().nullable();
const time = z.iso.datetime().nullable();

export const tires = ["fl", "fr", "rl", "rr"] as const;
export type Tire = (typeof tires)[number];

export const vehicleStates = [
  "asleep",
  "online",
  "driving",
  "charging",
  "offline",
] as const;
export const chargeStates = [
  "disconnected",
  "stopped",
  "charging",
  "complete",
] as const;

/** The spec's four charge states, plus the two that it folds into "stopped" and "charging". */
export const chargePhases = [...chargeStates, "noPower", "starting"] as const;

/** What a car can report, in metric units. Unknown is `null`, never 0 or false. */
export const carValuesSchema = z.object({
  batteryPct: number,
  /** The level with its fraction, where the car streams one. */
  batteryExactPct: number,
  rangeKm: number,
  odometerKm: number,

  gear: z.enum(["P", "R", "N", "D"]).nullable(),
  lat: number,
  lon: number,
  headingDeg: number,
  speedKmh: number,
  /** Drawn by the drivetrain; negative while regenerating. */
  drivePowerKW: number,

  locked: flag,
  userPresent: flag,
  doorsOpen: flag,
  windowsOpen: flag,
  frontTrunkOpen: flag,
  rearTrunkOpen: flag,
  tirePressureBar: z.object({ fl: number, fr: number, rl: number, rr: number }),

  cabinC: number,
  outsideC: number,
  climateOn: flag,
  driverTempC: number,
  passengerTempC: number,
  defrostOn: flag,
  keeperMode: z.enum(["off", "keep", "dog", "camp"]).nullable(),
  /** Levels 0 to 3, by side of the car. */
  seatHeat: z.object({
    frontLeft: number,
    frontRight: number,
    rearLeft: number,
    rearCenter: number,
    rearRight: number,
    thirdLeft: number,
    thirdRight: number,
  }),
  seatCool: z.object({ frontLeft: number, frontRight: number }),
  autoSeatClimate: z.object({ frontLeft: flag, frontRight: flag }),
  wheelHeatOn: flag,
  bioweaponOn: flag,
  overheatProtection: z.enum(["off", "on", "fanOnly"]).nullable(),
  overheatLimitC: number,

  chargePhase: z.enum(chargePhases).nullable(),
  fastCharger: flag,
  chargePowerKW: number,
  /** Flowing on the AC side; `null` on DC. */
  chargeCurrentA: number,
  chargeCurrentRequestA: number,
  /** Follows the attached charger. */
  maxCurrentA: number,
  chargerVoltageV: number,
  chargeLimitPct: number,
  minutesToFull: number,
  /** Tesla's battery-side counter, which zeroes at plug-in. */
  chargeCounterKWh: number,
  chargePortOpen: flag,
  /** Set while the car waits to start a scheduled charge. */
  scheduledChargeAt: time,

  sentryOn: flag,
  sentryActivity: z.enum(["none", "aware", "panic"]).nullable(),
  valetOn: flag,
  speedLimitOn: flag,
  speedLimitKmh: number,
  remoteStartOn: flag,
  volume: number,
  softwareUpdate: z
    .enum(["none", "downloading", "available", "scheduled", "installing"])
    .nullable(),

  routeDestination: text,
  routeLat: number,
  routeLon: number,
  routeKm: number,
  routeMinutes: number,
  routeArrivalPct: number,
  /** A Google polyline at precision 6. */
  routeLine: text,
});
export type CarValues = z.infer<typeof carValuesSchema>;

/** How the server hears from the car at present, so that the app can say why data has its age. */
export const feedSchema = z.object({
  /** Tesla's own word. Many sleeping cars are listed as `offline`. */
  presence: z.enum(["online", "asleep", "offline"]).nullable(),
  /** `resting`: paid reads are paused so that the car can fall asleep. */
  feed: z.enum(["streaming", "polling", "resting"]).nullable(),
  feedProblem: z
    .enum([
      "tesla_unreachable",
      "billing_limit",
      "rate_limited",
      "mobile_access_disabled",
      "in_service",
    ])
    .nullable(),
  budgetDelayed: flag,
});
export type Feed = z.infer<typeof feedSchema>;

export const snapshotSchema = z.object({
  ...carValuesSchema.shape,
  ...feedSchema.shape,
  /** When the car last reported; `null` if it never has. */
  at: time,
  presenceSince: time,
  state: z.enum(vehicleStates).nullable(),
  chargeState: z.enum(chargeStates).nullable(),
  chargerType: z.enum(["AC", "DC", "none"]).nullable(),
  /** Charging power while charging, otherwise drive power. */
  powerKW: number,
  sentryEvent: flag,
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** A snapshot as one user sees it. */
export const snapshotViewSchema = snapshotSchema.extend({
  vehicleId: z.string(),
  ageSeconds: number,
  /** True when the server cannot follow the car: Tesla is out of reach, or the link is cut off. */
  stale: z.boolean(),
});
export type SnapshotView = z.infer<typeof snapshotViewSchema>;

type PartialValues<T> = {
  [K in keyof T]?: T[K] extends object ? Partial<T[K]> : T[K];
};

/** Part of a snapshot. An absent field is unchanged; `null` makes it unknown. */
export type Reading = PartialValues<CarValues> & Partial<Feed>;

function unknownValues(schema: z.ZodObject): unknown {
  return Object.fromEntries(
    Object.entries(schema.shape).map(([name, field]) => [
      name,
      field instanceof z.ZodObject ? unknownValues(field) : null,
    ]),
  );
}

export const emptySnapshot = unknownValues(snapshotSchema) as Snapshot;
