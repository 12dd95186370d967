import { MINUTE, SECOND } from "@companion/core/time";

/** The level is repeated this often, changed or not, so that a dead stream can be told from a quiet car. */
export const HEARTBEAT_MS = MINUTE;

export interface FieldRule {
  interval_seconds: number;
  minimum_delta?: number;
  resend_interval_seconds?: number;
}

function every(seconds: number, delta?: number): FieldRule {
  return { interval_seconds: seconds, ...(delta && { minimum_delta: delta }) };
}

// Each signal is billed. What seldom changes costs next to nothing, and so is sent at once.
const atOnce = every(1);

const plainFields = {
  BatteryLevel: {
    ...every(1, 0.25),
    resend_interval_seconds: HEARTBEAT_MS / SECOND,
  },
  RatedRange: every(1, 1),
  Odometer: every(15),
  Gear: atOnce,
  VehicleSpeed: every(5, 2),
  PackCurrent: every(8, 3),
  PackVoltage: every(30, 4),

  Locked: atOnce,
  DoorState: atOnce,
  DriverSeatOccupied: atOnce,
  FdWindow: atOnce,
  FpWindow: atOnce,
  RdWindow: atOnce,
  RpWindow: atOnce,
  TpmsPressureFl: every(5, 0.02),
  TpmsPressureFr: every(5, 0.02),
  TpmsPressureRl: every(5, 0.02),
  TpmsPressureRr: every(5, 0.02),

  InsideTemp: every(5, 0.5),
  OutsideTemp: every(5, 0.5),
  HvacPower: atOnce,
  HvacLeftTemperatureRequest: atOnce,
  HvacRightTemperatureRequest: atOnce,
  ClimateKeeperMode: atOnce,
  DefrostMode: atOnce,
  CabinOverheatProtectionMode: atOnce,
  SeatHeaterLeft: atOnce,
  SeatHeaterRight: atOnce,
  SeatHeaterRearLeft: atOnce,
  SeatHeaterRearCenter: atOnce,
  SeatHeaterRearRight: atOnce,
  HvacSteeringWheelHeatLevel: atOnce,

  DetailedChargeState: atOnce,
  FastChargerPresent: atOnce,
  ACChargingPower: every(2, 0.3),
  DCChargingPower: every(5, 1),
  DCChargingEnergyIn: every(30),
  ChargeAmps: every(2, 0.9),
  ChargerVoltage: every(10, 5),
  ChargeCurrentRequest: atOnce,
  ChargeCurrentRequestMax: atOnce,
  ChargeLimitSoc: atOnce,
  TimeToFullCharge: every(5, 0.03),
  ChargePortDoorOpen: atOnce,

  SentryMode: atOnce,
  ValetModeEnabled: atOnce,
  SpeedLimitMode: atOnce,
  CurrentLimitMph: atOnce,

  MilesToArrival: every(5, 0.3),
  MinutesToArrival: every(5, 0.9),
  ExpectedEnergyPercentAtTripArrival: every(5, 0.9),
};

/** One of these in a configuration fails the whole of it for a token that may not see the position. */
const locationFields = {
  Location: every(8),
  GpsHeading: every(8, 5),
  DestinationName: every(5),
  DestinationLocation: every(5),
  RouteLine: every(30),
};

export type Field = keyof typeof plainFields | keyof typeof locationFields;

export function telemetryFields(
  withLocation: boolean,
): Partial<Record<Field, FieldRule>> {
  return { ...plainFields, ...(withLocation && locationFields) };
}
