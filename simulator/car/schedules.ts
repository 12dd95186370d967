import { TZDate } from "@date-fns/tz";
import { startCharge, stopCharge } from "./battery";
import { stopClimate } from "./climate";
import { distanceKm } from "./geo";
import type { CarState, Schedule } from "./state";

export interface ScheduledEvent {
  at: number;
  run(): void;
}

const NEARBY_KM = 0.3;
const PRECONDITION_MINUTES = 20;
export const EVERY_DAY = 127;

function nextTime(
  state: CarState,
  days: number,
  minutes: number,
  after: number,
): number {
  const today = new TZDate(after, state.timeZone);
  for (let ahead = -1; ahead <= 8; ahead++) {
    const weekday = (today.getDay() + ahead + 7) % 7;
    if ((days & (1 << weekday)) === 0) continue;
    const at = new TZDate(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + ahead,
      0,
      minutes,
      state.timeZone,
    ).getTime();
    if (at > after) return at;
  }
  return Infinity;
}

function inForce<S extends Schedule>(state: CarState, schedules: S[]): S[] {
  if (state.gear !== "P") return [];
  return schedules.filter(
    (each) => each.enabled && distanceKm(state, each) < NEARBY_KM,
  );
}

function chargeStarts(state: CarState, after: number): ScheduledEvent[] {
  if (state.chargerType !== "AC") return [];
  const starts = inForce(state, state.chargeSchedules)
    .filter((each) => each.startEnabled)
    .map((each) => ({
      at: nextTime(state, each.days, each.startTime, after),
      run: () => {
        startCharge(state);
        if (each.oneTime && !each.endEnabled) each.enabled = false;
      },
    }));
  if (state.scheduledChargingTime !== null) {
    const at = nextTime(state, EVERY_DAY, state.scheduledChargingTime, after);
    starts.push({ at, run: () => startCharge(state) });
  }
  return starts;
}

function chargeEnds(state: CarState, after: number): ScheduledEvent[] {
  if (state.chargerType !== "AC") return [];
  return inForce(state, state.chargeSchedules)
    .filter((each) => each.startEnabled && each.endEnabled)
    .map((each) => {
      const overnight = each.endTime <= each.startTime ? 24 * 60 : 0;
      return {
        at: nextTime(state, each.days, each.endTime + overnight, after),
        run: () => {
          stopCharge(state);
          if (each.oneTime) each.enabled = false;
        },
      };
    });
}

function preconditioning(state: CarState, after: number): ScheduledEvent[] {
  return inForce(state, state.preconditionSchedules).flatMap((each) => [
    {
      at: nextTime(
        state,
        each.days,
        each.readyBy - PRECONDITION_MINUTES,
        after,
      ),
      run: () => {
        state.climateOn = true;
      },
    },
    {
      at: nextTime(state, each.days, each.readyBy, after),
      run: () => {
        stopClimate(state);
        if (each.oneTime) each.enabled = false;
      },
    },
  ]);
}

/** When a schedule next starts a charge here; Infinity if none will. */
export function nextChargeStart(state: CarState, after: number): number {
  return Math.min(...chargeStarts(state, after).map((event) => event.at));
}

export function upcomingEvents(
  state: CarState,
  after: number,
): ScheduledEvent[] {
  return [chargeEnds, chargeStarts, preconditioning].flatMap((list) =>
    list(state, after),
  );
}
