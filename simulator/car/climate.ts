import { MINUTE } from "../clock";
import type { CarState } from "./state";

export function stopClimate(state: CarState): void {
  state.climateOn = false;
  state.defrost = false;
  state.keeperMode = "off";
  state.wheelHeat = false;
  state.bioweaponMode = false;
  state.seatHeat = state.seatHeat.map(() => 0);
  state.seatCooling = [0, 0];
}

/** The cabin nears the set temperature, or without climate a little above the outside air. */
export function driftCabin(state: CarState, ms: number): void {
  if (state.cabinC === null || state.outsideC === null) return;
  const [target, timeConstant] = state.climateOn
    ? [state.driverTempC, 5 * MINUTE]
    : [state.outsideC + 2, 120 * MINUTE];
  state.cabinC =
    target + (state.cabinC - target) * Math.exp(-ms / timeConstant);
}
