import { isInGear } from "@companion/core/mergeReading";
import type { Reading, Snapshot } from "@companion/core/snapshot";
import { roundTo } from "@companion/core/units";
import type { Field } from "./telemetryFields";
import {
  choiceSignal,
  closureSignal,
  flagSignal,
  numberSignal,
  placeSignal,
  routeLineSignal,
} from "./telemetryValues";
import { kmOf, positiveOf, textOf } from "./wire";

/** Values by field, as they came. `null` is Tesla's "invalid". */
export type Signals = Partial<Record<Field | "Soc", unknown>>;

const LOWEST_MAINS_V = 50;

const km = (value: unknown): number | null => kmOf(numberSignal(value, 4));
const tenths = (value: unknown): number | null => numberSignal(value, 1);
const bar = (value: unknown): number | null => positiveOf(numberSignal(value));

function level(value: unknown): Reading {
  const exact = numberSignal(value, 2);
  const batteryPct = exact === null ? null : Math.round(exact);
  return { batteryPct, batteryExactPct: exact };
}

function sentry(value: unknown): Reading {
  const activity = choiceSignal(value, "SentryModeState", {
    off: "off",
    idle: "none",
    armed: "none",
    quiet: "none",
    aware: "aware",
    panic: "panic",
  } as const);
  if (activity === "off") return { sentryOn: false, sentryActivity: "none" };
  return { sentryOn: activity && true, sentryActivity: activity };
}

function above0(value: unknown): boolean | null {
  const number = numberSignal(value);
  return number === null ? null : number > 0;
}

/** The fields that mean something on their own. */
const decoders: { [Name in keyof Signals]: (value: unknown) => Reading } = {
  Soc: level,
  BatteryLevel: level,
  RatedRange: (value) => ({ rangeKm: km(value) }),
  Odometer: (value) => ({ odometerKm: positiveOf(km(value)) }),
  Location: placeSignal,
  GpsHeading: (value) => {
    const degrees = numberSignal(value, 0);
    return { headingDeg: degrees === null ? null : degrees % 360 };
  },

  Locked: (value) => ({ locked: flagSignal(value) }),
  DriverSeatOccupied: (value) => ({ userPresent: flagSignal(value) }),
  DoorState: (value) => ({
    doorsOpen: closureSignal(
      value,
      "DriverFront",
      "DriverRear",
      "PassengerFront",
      "PassengerRear",
    ),
    frontTrunkOpen: closureSignal(value, "TrunkFront"),
    rearTrunkOpen: closureSignal(value, "TrunkRear"),
  }),
  TpmsPressureFl: (value) => ({ tirePressureBar: { fl: bar(value) } }),
  TpmsPressureFr: (value) => ({ tirePressureBar: { fr: bar(value) } }),
  TpmsPressureRl: (value) => ({ tirePressureBar: { rl: bar(value) } }),
  TpmsPressureRr: (value) => ({ tirePressureBar: { rr: bar(value) } }),

  InsideTemp: (value) => ({ cabinC: tenths(value) }),
  OutsideTemp: (value) => ({ outsideC: tenths(value) }),
  HvacPower: (value) => ({
    climateOn: choiceSignal(value, "HvacPowerState", {
      off: false,
      overheatprotect: false,
      on: true,
      precondition: true,
    }),
  }),
  ClimateKeeperMode: (value) => ({
    keeperMode: choiceSignal(value, "ClimateKeeperModeState", {
      off: "off",
      on: "keep",
      dog: "dog",
      party: "camp",
    } as const),
  }),
  DefrostMode: (value) => ({
    defrostOn: choiceSignal(value, "DefrostModeState", {
      off: false,
      normal: false,
      autodefog: false,
      max: true,
    }),
  }),
  CabinOverheatProtectionMode: (value) => ({
    overheatProtection: choiceSignal(
      value,
      "CabinOverheatProtectionModeState",
      { off: "off", on: "on", fanonly: "fanOnly" } as const,
    ),
  }),
  SeatHeaterLeft: (value) => ({ seatHeat: { frontLeft: numberSignal(value) } }),
  SeatHeaterRight: (value) => ({
    seatHeat: { frontRight: numberSignal(value) },
  }),
  SeatHeaterRearLeft: (value) => ({
    seatHeat: { rearLeft: numberSignal(value) },
  }),
  SeatHeaterRearCenter: (value) => ({
    seatHeat: { rearCenter: numberSignal(value) },
  }),
  SeatHeaterRearRight: (value) => ({
    seatHeat: { rearRight: numberSignal(value) },
  }),
  HvacSteeringWheelHeatLevel: (value) => ({ wheelHeatOn: above0(value) }),

  FastChargerPresent: (value) => ({ fastCharger: flagSignal(value) }),
  DCChargingEnergyIn: (value) => ({ chargeCounterKWh: numberSignal(value, 2) }),
  ChargeCurrentRequest: (value) => ({
    chargeCurrentRequestA: numberSignal(value, 0),
  }),
  ChargeCurrentRequestMax: (value) => ({
    maxCurrentA: positiveOf(numberSignal(value, 0)),
  }),
  ChargeLimitSoc: (value) => ({
    chargeLimitPct: positiveOf(numberSignal(value, 0)),
  }),
  ChargePortDoorOpen: (value) => ({ chargePortOpen: flagSignal(value) }),

  SentryMode: sentry,
  ValetModeEnabled: (value) => ({ valetOn: flagSignal(value) }),
  SpeedLimitMode: (value) => ({ speedLimitOn: flagSignal(value) }),
  CurrentLimitMph: (value) => ({ speedLimitKmh: positiveOf(km(value)) }),
};

/** Derives values from several fields: all that are `known`, and the snapshot where the stream has not spoken. */
interface Group {
  fields: (keyof Signals)[];
  decode(known: Signals, car: Snapshot): Reading;
}

const motion: Group = {
  fields: ["Gear", "VehicleSpeed", "PackCurrent", "PackVoltage"],
  decode(known, car) {
    const speedKmh =
      "VehicleSpeed" in known ? km(known.VehicleSpeed) : car.speedKmh;
    const named = choiceSignal(known.Gear, "ShiftState", {
      p: "P",
      r: "R",
      n: "N",
      d: "D",
    } as const);
    // A parked car switches its drive unit off and then names no gear. A moving one has only lost the signal.
    const gear = named ?? ("Gear" in known && !speedKmh ? "P" : car.gear);
    if (gear === "P") return { gear, speedKmh: null, drivePowerKW: null };
    const volts = numberSignal(known.PackVoltage);
    const amps = numberSignal(known.PackCurrent);
    const measured = volts !== null && amps !== null && isInGear({ gear });
    return {
      gear,
      speedKmh,
      drivePowerKW: measured ? roundTo((-volts * amps) / 1000, 1) || 0 : null,
    };
  },
};

function chargePhase(
  known: Signals,
  car: Snapshot,
  kW: number | null,
): Snapshot["chargePhase"] {
  if ("DetailedChargeState" in known)
    return choiceSignal(known.DetailedChargeState, "DetailedChargeState", {
      disconnected: "disconnected",
      nopower: "noPower",
      starting: "starting",
      charging: "charging",
      stopped: "stopped",
      complete: "complete",
    } as const);
  // Firmware before 2024.38 has no such field, and shows a charge by its power alone.
  if (car.fastCharger && flagSignal(known.FastChargerPresent) === false)
    return "disconnected";
  if (kW === null) return car.chargePhase;
  if (kW > 0) return "charging";
  return car.chargePhase === "charging" ? "stopped" : car.chargePhase;
}

const charge: Group = {
  fields: [
    "DetailedChargeState",
    "FastChargerPresent",
    "ACChargingPower",
    "DCChargingPower",
    "ChargeAmps",
    "ChargerVoltage",
    "TimeToFullCharge",
  ],
  decode(known, car) {
    const dc = flagSignal(known.FastChargerPresent) ?? car.fastCharger;
    const power = dc ? "DCChargingPower" : "ACChargingPower";
    const phase = chargePhase(known, car, tenths(known[power]));
    // The slower fields lag behind the end of a charge.
    if (phase !== "charging" && phase !== "starting") {
      const none = phase === null ? null : 0;
      return {
        chargePhase: phase,
        chargePowerKW: none,
        chargeCurrentA: dc ? null : none,
        chargerVoltageV: null,
        minutesToFull: phase === "complete" ? 0 : null,
      };
    }
    const volts = numberSignal(known.ChargerVoltage, 0) ?? 0;
    const hours = positiveOf(numberSignal(known.TimeToFullCharge));
    return {
      chargePhase: phase,
      ...(power in known && { chargePowerKW: tenths(known[power]) }),
      ...("ChargeAmps" in known && {
        chargeCurrentA: numberSignal(known.ChargeAmps, 0),
      }),
      ...("ChargerVoltage" in known && {
        chargerVoltageV: volts < LOWEST_MAINS_V ? null : volts,
      }),
      ...("TimeToFullCharge" in known && {
        minutesToFull: hours && Math.round(hours * 60),
      }),
      ...(dc && { chargeCurrentA: null, chargerVoltageV: null }),
    };
  },
};

const windowFields = ["FdWindow", "FpWindow", "RdWindow", "RpWindow"] as const;
const windows: Group = {
  fields: [...windowFields],
  decode(known) {
    const open = windowFields.map((field) =>
      choiceSignal(known[field], "WindowState", {
        closed: false,
        partiallyopen: true,
        opened: true,
      }),
    );
    return {
      windowsOpen: open.includes(true) || (open.includes(null) ? null : false),
    };
  },
};

const route: Group = {
  fields: [
    "MinutesToArrival",
    "MilesToArrival",
    "ExpectedEnergyPercentAtTripArrival",
    "DestinationName",
    "DestinationLocation",
    "RouteLine",
  ],
  decode(known, car) {
    const minutes =
      "MinutesToArrival" in known
        ? positiveOf(tenths(known.MinutesToArrival))
        : car.routeMinutes;
    // The last destination lingers after a route has ended; the time to arrival does not.
    const given = <Value>(
      field: Field,
      decode: (value: unknown) => Value,
    ): Value | null | undefined => {
      if (minutes === null) return null;
      return field in known ? decode(known[field]) : undefined;
    };
    return {
      routeMinutes: minutes,
      routeKm: given("MilesToArrival", km),
      routeArrivalPct: given("ExpectedEnergyPercentAtTripArrival", tenths),
      routeDestination: given("DestinationName", textOf),
      routeLat: given("DestinationLocation", (value) => placeSignal(value).lat),
      routeLon: given("DestinationLocation", (value) => placeSignal(value).lon),
      routeLine: given("RouteLine", routeLineSignal),
    };
  },
};

const groups = [motion, charge, windows, route];
const groupFields = new Set<string>(groups.flatMap(({ fields }) => fields));

/** Turns one car's batches of signals into readings. It remembers the fields that only mean something together. */
export class SignalDecoder {
  private known: Signals = {};

  /** Call when signals may have been missed. */
  forget(): void {
    this.known = {};
  }

  /** `afterSilence` repeats speed and power, which the snapshot drops during a dropout and the car does not resend. */
  decode(
    batch: Signals,
    car: Snapshot,
    { rightHandDrive = false, afterSilence = false } = {},
  ): Reading {
    const reading: Record<string, unknown> = { presence: "online" };
    const add = (part: Reading): void => {
      for (const [name, value] of Object.entries(part)) {
        const isGroup = typeof value === "object" && value !== null;
        reading[name] = isGroup
          ? { ...(reading[name] as object), ...value }
          : value;
      }
    };
    for (const [field, decode] of Object.entries(decoders))
      if (field in batch) add(decode(batch[field as Field]));
    for (const [field, value] of Object.entries(batch))
      if (groupFields.has(field)) this.known[field as Field] = value;
    for (const { fields, decode } of groups) {
      const news = afterSilence ? this.known : batch;
      if (fields.some((field) => field in news)) add(decode(this.known, car));
    }

    const sides = [
      "HvacLeftTemperatureRequest",
      "HvacRightTemperatureRequest",
    ] as const;
    const [driver, passenger] = rightHandDrive ? [sides[1], sides[0]] : sides;
    if (driver in batch)
      add({ driverTempC: positiveOf(tenths(batch[driver])) });
    if (passenger in batch)
      add({ passengerTempC: positiveOf(tenths(batch[passenger])) });
    return reading;
  }
}
