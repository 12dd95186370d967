import polyline from "@mapbox/polyline";
import { miles, round, tenths } from "../units";
import {
  chargerKW,
  flowingAmps,
  hoursToLimit,
  isCharging,
  levelAfterKm,
  rangeKm,
  storedKWh,
} from "./battery";
import type { Point } from "./geo";
import { MODELS } from "./models";
import type { CarState } from "./state";

/** A Fleet Telemetry field's value; null is "invalid". */
type Signal = (state: CarState, pathAhead: Point[]) => unknown;

const PACK_VOLTS = 380;

function place({ lat, lon }: Point): object {
  return { latitude: round(lat, 6), longitude: round(lon, 6) };
}

function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

const windowState: Signal = (s) =>
  s.windowsOpen ? "WindowStatePartiallyOpen" : "WindowStateClosed";

const DRIVING: Record<string, Signal> = {
  Location: place,
  GpsHeading: (s) => round(s.heading, 1),
  VehicleSpeed: (s) => (s.gear === "P" ? null : miles(s.speedKmh, 1)),
  Odometer: (s) => miles(s.odometerKm, 3),
  PackCurrent: (s) => round((-s.powerKW * 1000) / PACK_VOLTS, 1),
  MilesToArrival: (s) => s.route && miles(s.route.km, 2),
  MinutesToArrival: (s) => s.route && round(s.route.minutes, 2),
  ExpectedEnergyPercentAtTripArrival: (s) =>
    s.route && round(levelAfterKm(s, s.route.km)),
  RouteLine: (s, ahead) => {
    if (!s.route) return null;
    const points = [s, ...(ahead.length > 0 ? ahead : [s.route])];
    return btoa(
      polyline.encode(
        points.map(({ lat, lon }) => [lat, lon]),
        6,
      ),
    );
  },
};

const CHARGING: Record<string, Signal> = {
  DCChargingEnergyIn: (s) => round(s.energyAddedKWh, 2),
  ACChargingEnergyIn: (s) => round(s.acEnergyKWh, 2),
  DCChargingPower: (s) => (s.chargerType === "DC" ? round(chargerKW(s), 1) : 0),
  TimeToFullCharge: (s) => (isCharging(s) ? round(hoursToLimit(s), 3) : null),
};

const DRIFTING: Record<string, Signal> = {
  BatteryLevel: (s) => round(s.batteryPct, 2),
  Soc: (s) => round(s.batteryPct, 2),
  RatedRange: (s) => miles(rangeKm(s), 1),
  IdealBatteryRange: (s) => miles(rangeKm(s), 1),
  EstBatteryRange: (s) => miles(rangeKm(s) * 0.9, 1),
  EnergyRemaining: (s) => round(storedKWh(s), 2),
  InsideTemp: (s) => tenths(s.cabinC),
};

const STEPPED: Record<string, Signal> = {
  Gear: (s) => `ShiftState${s.gear}`,
  PackVoltage: () => PACK_VOLTS,
  GpsState: () => true,
  DestinationName: (s) => s.route?.name ?? null,
  DestinationLocation: (s) => s.route && place(s.route),
  Locked: (s) => s.locked,
  DoorState: (s) => ({
    DriverFront: s.doorOpen,
    DriverRear: false,
    PassengerFront: false,
    PassengerRear: false,
    TrunkFront: s.frunkOpen,
    TrunkRear: s.trunkOpen,
  }),
  FdWindow: windowState,
  FpWindow: windowState,
  RdWindow: windowState,
  RpWindow: windowState,
  DriverSeatOccupied: (s) => s.userPresent,
  OutsideTemp: (s) => tenths(s.outsideC),
  TpmsPressureFl: (s) => s.tireFl,
  TpmsPressureFr: (s) => s.tireFr,
  TpmsPressureRl: (s) => s.tireRl,
  TpmsPressureRr: (s) => s.tireRr,
  DetailedChargeState: (s) => `DetailedChargeState${s.chargingState}`,
  FastChargerPresent: (s) => s.chargerType === "DC",
  ACChargingPower: (s) => (s.chargerType === "AC" ? round(chargerKW(s), 1) : 0),
  ChargeAmps: flowingAmps,
  ChargerVoltage: (s) => (flowingAmps(s) > 0 ? s.chargerVolts : 2),
  ChargerPhases: (s) => (flowingAmps(s) > 0 ? s.chargerPhases : null),
  ChargeCurrentRequest: (s) => Math.min(s.chargeAmps, s.chargerMaxAmps),
  ChargeCurrentRequestMax: (s) => s.chargerMaxAmps,
  ChargeLimitSoc: (s) => s.chargeLimitPct,
  ChargePortDoorOpen: (s) => s.chargePortOpen,
  HvacPower: (s) => (s.climateOn ? "HvacPowerStateOn" : "HvacPowerStateOff"),
  HvacLeftTemperatureRequest: (s) => s.driverTempC,
  HvacRightTemperatureRequest: (s) => s.passengerTempC,
  HvacSteeringWheelHeatLevel: (s) => (s.wheelHeat ? 3 : 0),
  DefrostMode: (s) =>
    s.defrost ? "DefrostModeStateMax" : "DefrostModeStateOff",
  ClimateKeeperMode: (s) =>
    `ClimateKeeperModeState${s.keeperMode === "camp" ? "Party" : capitalised(s.keeperMode)}`,
  CabinOverheatProtectionMode: (s) =>
    `CabinOverheatProtectionModeState${s.overheatProtection}`,
  SeatHeaterLeft: (s) => s.seatHeat[0],
  SeatHeaterRight: (s) => s.seatHeat[1],
  SeatHeaterRearLeft: (s) => s.seatHeat[2],
  SeatHeaterRearCenter: (s) => s.seatHeat[4],
  SeatHeaterRearRight: (s) => s.seatHeat[5],
  SentryMode: (s) => {
    if (!MODELS[s.model].sentry) return null;
    return `SentryModeState${capitalised(s.sentryAlert ?? (s.sentryMode ? "armed" : "off"))}`;
  },
  ValetModeEnabled: (s) => s.valetMode,
  SpeedLimitMode: (s) => s.speedLimitActive,
  CurrentLimitMph: (s) => s.speedLimitMph,
  GuestModeEnabled: (s) => s.guestMode,
  PinToDriveEnabled: (s) => s.pinToDrive,
  VehicleName: (s) => s.name,
  Version: (s) => s.firmware,
};

const SIGNALS = new Map(
  Object.entries({ ...DRIVING, ...CHARGING, ...DRIFTING, ...STEPPED }),
);

/** Undefined for a field that is not modelled. */
export function readSignal(
  field: string,
  state: CarState,
  pathAhead: Point[],
): unknown {
  return SIGNALS.get(field)?.(state, pathAhead);
}

/** Whether the field can change by itself, between two of the car's events. */
export function isMoving(field: string, state: CarState): boolean {
  return (
    field in DRIFTING ||
    (field in DRIVING && state.gear !== "P") ||
    (field in CHARGING && isCharging(state))
  );
}
