import { z } from "zod";
import { HOUR, MINUTE, SECOND } from "../clock";
import {
  HOME,
  bearing,
  bendTowards,
  distanceKm,
  pathKm,
  point,
  travel,
  wander,
  type Point,
} from "./geo";
import type { CarState } from "./state";

export const driveOptions = z.strictObject({
  minutes: z.number().positive().optional(),
  speedKmh: z.number().min(0).default(60),
  to: point.optional(),
  path: z.array(point).min(1).optional(),
  destination: z.string().optional(),
  navigate: z.boolean().default(true),
  whPerKm: z.number().optional(),
  /** Lets the speed swell and ebb as in traffic; the distance stays the same. */
  traffic: z.boolean().default(false),
});
export type DriveOptions = z.input<typeof driveOptions>;
type Plan = z.output<typeof driveOptions>;

const DEFAULT_MINUTES = 20;
const INLAND_HEADING = 60;
const SWELL = 0.3;
const SWELL_PERIOD_MS = 73 * SECOND;

/** One drive in progress: moves the car's state along a path. */
export class Drive {
  readonly endsAt: number;
  /** The points still ahead. */
  readonly ahead: Point[];
  private readonly meanKmh: number;
  private readonly swellMs: number;
  private readonly end: Point;
  private readonly endIsFixed: boolean;
  private readonly destination: string;
  private leftKm: number;
  private doneKm = 0;

  constructor(
    private readonly state: CarState,
    private readonly plan: Plan,
    private readonly startedAt: number,
    private readonly seed: number,
  ) {
    const to = plan.to ?? state.route;
    const fixed = plan.path ?? (to && bendTowards(state, to));
    const minutes = plan.minutes ?? (fixed ? null : DEFAULT_MINUTES);
    const heading =
      distanceKm(state, HOME) > 5 ? bearing(state, HOME) : INLAND_HEADING;
    this.endIsFixed = fixed !== null;
    this.ahead =
      fixed ??
      wander(state, heading, (plan.speedKmh * (minutes ?? 0)) / 60, seed);
    this.end = this.ahead.at(-1) ?? state;
    this.destination = plan.destination ?? state.route?.name ?? "Destination";
    this.leftKm = pathKm(state, this.ahead);
    this.meanKmh =
      fixed && minutes ? (this.leftKm * 60) / minutes : plan.speedKmh;
    const durationMs = minutes
      ? minutes * MINUTE
      : (this.leftKm / this.meanKmh) * HOUR;
    this.endsAt = startedAt + (Math.ceil(durationMs) || 0);
    const swells = Math.max(1, Math.round(durationMs / SWELL_PERIOD_MS));
    this.swellMs = plan.traffic && this.meanKmh > 0 ? durationMs / swells : 0;
    this.moveTo(startedAt);
  }

  get kWhPerKm(): number {
    return (this.plan.whPerKm ?? this.state.ratedWhPerKm * 1.1) / 1000;
  }

  /** The rest of this drive at another speed: to the same place if one was named, else for the same time. */
  atSpeed(speedKmh: number, now: number): Drive {
    const rest = this.endIsFixed
      ? { path: this.ahead, minutes: undefined }
      : { minutes: (this.endsAt - now) / MINUTE };
    this.state.route = null;
    const plan = {
      ...this.plan,
      ...rest,
      speedKmh,
      destination: this.destination,
    };
    return new Drive(this.state, plan, now, this.seed);
  }

  /** Returns the kilometres covered since the last call. */
  moveTo(now: number): number {
    const elapsed = now - this.startedAt;
    const { swellMs, meanKmh, state } = this;
    const phase = swellMs && (2 * Math.PI * elapsed) / swellMs;
    const gainedMs = (SWELL * swellMs * (1 - Math.cos(phase))) / (2 * Math.PI);
    const dueKm = (meanKmh * (elapsed + gainedMs)) / HOUR;
    const km =
      now >= this.endsAt
        ? this.leftKm
        : Math.min(this.leftKm, dueKm - this.doneKm);
    this.follow(km);
    this.doneKm += km;
    this.leftKm -= km;
    state.odometerKm += km;
    state.speedKmh = meanKmh * (1 + SWELL * Math.sin(phase));
    if (this.plan.navigate) {
      const minutes = Math.min(this.endsAt - now, 24 * HOUR) / MINUTE;
      const { lat, lon } = this.end;
      state.route = {
        lat,
        lon,
        name: this.destination,
        km: this.leftKm,
        minutes,
      };
    }
    return km;
  }

  private follow(km: number): void {
    const { state, ahead } = this;
    let left = km;
    for (let next = ahead[0]; next; next = ahead[0]) {
      const legKm = distanceKm(state, next);
      if (legKm > 0) state.heading = bearing(state, next);
      // The last metre is skipped, so that a drive ends exactly on its last point.
      const reached = left >= legKm - 0.001;
      const { lat, lon } = reached ? next : travel(state, state.heading, left);
      state.lat = lat;
      state.lon = lon;
      if (!reached) return;
      left = Math.max(0, left - legKm);
      ahead.shift();
    }
  }
}
