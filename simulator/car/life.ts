import { HOUR, MINUTE } from "../clock";
import {
  addToBattery,
  batteryInKW,
  chargerKW,
  isCharging,
  parkedKW,
  settleCharge,
  steadyChargeMs,
} from "./battery";
import { driftCabin, stopClimate } from "./climate";
import type { Drive } from "./drive";
import { upcomingEvents, type ScheduledEvent } from "./schedules";
import type { CarState } from "./state";

const SENTRY_ALERT_MS = MINUTE;
const REMOTE_START_MS = 2 * MINUTE;
const UNATTENDED_CLIMATE_MS = 4 * HOUR;

/**
 * A car's state over time. It jumps from one event to the next when asked,
 * so a car that nobody looks at costs nothing.
 */
export class Life {
  readonly totals = {
    km: 0,
    chargedKWh: 0,
    wallKWh: 0,
    usedKWh: 0,
    awakeMinutes: 0,
    drivingMinutes: 0,
  };
  drive: Drive | null = null;
  /** When each passing condition ends; Infinity while it does not hold. */
  readonly due = {
    wake: Infinity,
    coverage: Infinity,
    chargeStart: Infinity,
    sentryAlert: Infinity,
    remoteStart: Infinity,
    climate: Infinity,
  };
  private activeAt: number;
  private scheduled: ScheduledEvent[] = [];

  constructor(
    readonly state: CarState,
    public at: number,
  ) {
    this.activeAt = at;
  }

  get inCoverage(): boolean {
    return this.due.coverage === Infinity;
  }

  /** Wakes the car and restarts its sleep timer. */
  rouse(): void {
    this.state.presence = "online";
    this.activeAt = this.at;
    this.due.wake = Infinity;
  }

  park(locked: boolean): void {
    this.drive = null;
    Object.assign(this.state, {
      gear: "P",
      speedKmh: 0,
      route: null,
      userPresent: false,
      locked,
    });
    stopClimate(this.state);
    this.replan();
  }

  /** Call when the schedules, the place or the cable may have changed. */
  replan(): void {
    this.scheduled = upcomingEvents(this.state, this.at);
  }

  nextEventAt(): number {
    return Math.min(
      this.sleepAt(),
      this.drive?.endsAt ?? Infinity,
      this.at + Math.max(1, steadyChargeMs(this.state)),
      ...Object.values(this.due),
      ...this.scheduled.map((event) => event.at),
    );
  }

  advanceTo(now: number): void {
    while (this.at < now) {
      this.pass(Math.max(0, Math.min(now, this.nextEventAt()) - this.at));
      this.settle();
    }
  }

  /** Applies whatever is due at this instant. */
  settle(): void {
    const { state, due, at } = this;
    if (at >= due.coverage) due.coverage = Infinity;
    if (at >= due.wake) this.rouse();
    if (this.drive && at >= this.drive.endsAt) this.park(true);
    this.runSchedules();
    settleCharge(state);
    if (
      this.expired(
        "chargeStart",
        state.chargingState === "Starting",
        state.chargeStartMs,
      )
    ) {
      state.chargingState = "Charging";
    }
    if (
      this.expired("sentryAlert", state.sentryAlert !== null, SENTRY_ALERT_MS)
    ) {
      state.sentryAlert = null;
    }
    if (this.expired("remoteStart", state.remoteStart, REMOTE_START_MS)) {
      state.remoteStart = false;
    }
    const unattended =
      state.climateOn && state.keeperMode === "off" && !state.userPresent;
    if (this.expired("climate", unattended, UNATTENDED_CLIMATE_MS))
      stopClimate(state);
    if (at >= this.sleepAt()) state.presence = "asleep";
    state.powerKW = this.drive
      ? state.speedKmh * this.drive.kWhPerKm
      : parkedKW(state) - batteryInKW(state);
  }

  private runSchedules(): void {
    const events = this.scheduled.filter((event) => event.at <= this.at);
    if (events.length === 0) return;
    for (const event of events) event.run();
    this.rouse();
    this.replan();
  }

  /** True once, when `holds` has been true for `ms`. */
  private expired(
    timer: keyof Life["due"],
    holds: boolean,
    ms: number,
  ): boolean {
    const endsAt = holds ? Math.min(this.due[timer], this.at + ms) : Infinity;
    const over = this.at >= endsAt;
    this.due[timer] = over ? Infinity : endsAt;
    return over;
  }

  private pass(ms: number): void {
    const { state, totals, drive } = this;
    const hours = ms / HOUR;
    this.at += ms;
    if (this.busy()) this.activeAt = this.at;
    if (state.presence === "online") totals.awakeMinutes += ms / MINUTE;
    const km = drive?.moveTo(this.at) ?? 0;
    const usedKWh = drive ? km * drive.kWhPerKm : parkedKW(state) * hours;
    const chargedKWh = batteryInKW(state) * hours;
    const wallKWh = chargerKW(state) * hours;
    if (drive) totals.drivingMinutes += ms / MINUTE;
    totals.km += km;
    totals.usedKWh += usedKWh;
    totals.chargedKWh += chargedKWh;
    totals.wallKWh += wallKWh;
    state.energyAddedKWh += chargedKWh;
    if (state.chargerType === "AC") state.acEnergyKWh += wallKWh;
    addToBattery(state, chargedKWh - usedKWh);
    driftCabin(state, ms);
  }

  private sleepAt(): number {
    const idle = this.state.presence === "online" && !this.busy();
    return idle ? this.activeAt + this.state.sleepAfterMs : Infinity;
  }

  private busy(): boolean {
    const { state } = this;
    return (
      state.gear !== "P" ||
      isCharging(state) ||
      state.sentryMode ||
      state.climateOn ||
      state.userPresent ||
      state.doorOpen ||
      state.frunkOpen ||
      state.trunkOpen ||
      state.accessoryPower
    );
  }
}
