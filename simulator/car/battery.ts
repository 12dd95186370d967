import { z } from "zod";
import { HOUR, SECOND } from "../clock";
import type { CarState } from "./state";

export const plugOptions = z.strictObject({
  type: z.enum(["AC", "DC"]).default("AC"),
  maxAmps: z.number().positive().default(16),
  phases: z.number().positive().default(3),
  volts: z.number().positive().default(230),
  maxKW: z.number().positive().default(150),
  efficiency: z.number().positive().max(1).default(0.92),
  powered: z.boolean().default(true),
  start: z.boolean().default(true),
});
export type PlugOptions = z.input<typeof plugOptions>;

export function packKWh(state: CarState): number {
  return (state.capacityKWh * state.stateOfHealthPct) / 100;
}

export function storedKWh(state: CarState): number {
  return (packKWh(state) * state.batteryPct) / 100;
}

export function rangeKm(state: CarState): number {
  return (storedKWh(state) * 1000) / state.ratedWhPerKm;
}

export function levelAfterKm(state: CarState, km: number): number {
  return state.batteryPct - (km * state.ratedWhPerKm) / 10 / packKWh(state);
}

export function isCharging(state: CarState): boolean {
  return (
    state.chargingState === "Charging" || state.chargingState === "Starting"
  );
}

export function flowingAmps(state: CarState): number {
  return state.chargingState === "Charging" && state.chargerType === "AC"
    ? Math.min(state.chargeAmps, state.chargerMaxAmps)
    : 0;
}

/** Power at the charger. DC tapers as the pack fills. */
export function chargerKW(state: CarState): number {
  if (state.chargingState === "Charging" && state.chargerType === "DC") {
    return Math.min(state.chargerMaxKW, 20 + 2.6 * (100 - state.batteryPct));
  }
  return (flowingAmps(state) * state.chargerVolts * state.chargerPhases) / 1000;
}

export function batteryInKW(state: CarState): number {
  return (
    chargerKW(state) *
    (state.chargerType === "AC" ? state.chargerEfficiency : 1)
  );
}

/** At the present power; 0 when none flows. */
export function hoursToLimit(state: CarState): number {
  const missingKWh =
    (packKWh(state) * (state.chargeLimitPct - state.batteryPct)) / 100;
  const kW = batteryInKW(state);
  return kW > 0 ? Math.max(0, missingKWh) / kW : 0;
}

/** How long the present charging power holds. */
export function steadyChargeMs(state: CarState): number {
  if (chargerKW(state) === 0) return Infinity;
  const toLimit = Math.ceil(hoursToLimit(state) * HOUR);
  return state.chargerType === "DC" ? Math.min(toLimit, 10 * SECOND) : toLimit;
}

/** What a parked car draws from its battery. */
export function parkedKW(state: CarState): number {
  if (isCharging(state)) return 0;
  const drain = (packKWh(state) * state.drainPctPerDay) / 100 / 24;
  if (state.chargerType !== null && state.chargerPowered) return drain;
  return drain + (state.climateOn ? 1.5 : 0) + (state.sentryMode ? 0.25 : 0);
}

export function addToBattery(state: CarState, kWh: number): void {
  const level = state.batteryPct + (kWh / packKWh(state)) * 100;
  state.batteryPct = Math.min(100, Math.max(0, level));
}

export function connectCharger(
  state: CarState,
  plug: z.output<typeof plugOptions>,
): void {
  const wantsMaximum = state.chargeAmps >= state.chargerMaxAmps;
  state.chargeAmps = wantsMaximum
    ? plug.maxAmps
    : Math.min(state.chargeAmps, plug.maxAmps);
  state.chargerType = plug.type;
  state.chargerMaxAmps = plug.maxAmps;
  state.chargerPhases = plug.phases;
  state.chargerVolts = plug.volts;
  state.chargerMaxKW = plug.maxKW;
  state.chargerEfficiency = plug.efficiency;
  state.chargerPowered = plug.powered;
  state.chargePortOpen = true;
  state.chargingState = "Stopped";
  state.energyAddedKWh = 0;
  state.acEnergyKWh = 0;
}

export function disconnectCharger(state: CarState): void {
  state.chargerType = null;
  state.chargePortOpen = false;
  state.chargingState = "Disconnected";
}

export function startCharge(state: CarState): void {
  if (state.chargerType !== null && !isCharging(state))
    state.chargingState = "Starting";
}

export function stopCharge(state: CarState): void {
  if (isCharging(state)) state.chargingState = "Stopped";
}

/** A finished charge goes on when the limit is moved above the level. */
export function resumeBelowLimit(state: CarState): void {
  if (
    state.chargingState === "Complete" &&
    state.batteryPct <= state.chargeLimitPct - 1
  ) {
    startCharge(state);
  }
}

/** Moves the charging state to what the cable, the supply and the level allow. */
export function settleCharge(state: CarState): void {
  if (state.chargerType === null) return;
  if (!state.chargerPowered) state.chargingState = "NoPower";
  else if (state.chargingState === "NoPower") startCharge(state);
  if (isCharging(state) && state.batteryPct >= state.chargeLimitPct - 1e-9) {
    state.chargingState = "Complete";
  }
}
