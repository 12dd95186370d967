import {
  emptySnapshot,
  type Reading,
  type Snapshot,
} from "@companion/core/snapshot";
import { MINUTE } from "@companion/core/time";
import { type AlertMemory, evaluate } from "../server/alerts/evaluate";
import { defaultRules } from "../server/alerts/rules";
import { advance, isOutdated, type Report } from "../server/fleet/advance";

export const RIG_START = Date.parse("2027-01-04T04:00:00Z");

export const parkedCar = {
  presence: "online",
  batteryPct: 70,
  chargePhase: "disconnected",
  chargeLimitPct: 80,
  gear: "P",
  speedKmh: null,
  locked: true,
  userPresent: false,
  sentryActivity: "none",
  tirePressureBar: { fl: 2.9, fr: 2.9, rl: 2.9, rr: 2.9 },
} satisfies Reading;

/** The alert rules of one user's car with no I/O around them: readings in, alerts out. */
export class AlertRig {
  now = RIG_START;
  rules = structuredClone(defaultRules);
  alerts: any[] = [];
  /** The minutes at which the car was asked to confirm. */
  asked: number[] = [];
  /** What the car answers when asked; by default nothing. */
  answer: ((known: Snapshot) => Reading) | undefined;
  memory: AlertMemory | undefined;
  private dueAt = Infinity;
  private car: any = {
    snapshot: emptySnapshot,
    stampedAt: null,
    links: [{ id: "link", cutOff: null, scopes: ["vehicle_device_data"] }],
  };

  constructor(first: Reading | null = parkedCar) {
    if (first) this.poll(first);
  }

  get minute() {
    return (this.now - RIG_START) / MINUTE;
  }

  /** The minutes at which alerts fired. */
  get firedAt() {
    return this.alerts.map(({ minute }) => minute);
  }

  poll(reading: Reading, stampedAt = this.now) {
    return this.report({
      source: "poll",
      reading: { presence: "online", ...reading },
      stampedAt,
    });
  }

  presence(presence: Reading["presence"]) {
    return this.report({ source: "status", reading: { presence } });
  }

  setRule(type: keyof typeof defaultRules, change: object) {
    Object.assign(this.rules[type], change);
    return this.report({ source: "settings", reading: {} });
  }

  wait(minutes: number) {
    const end = this.now + minutes * MINUTE;
    while (this.dueAt <= end) {
      this.now = Math.max(this.now, this.dueAt);
      this.report({ source: "timer", reading: {} });
    }
    this.now = end;
    return this;
  }

  /** Only what is stored as JSON survives, and no timer fires while the server is down. */
  restart(downMinutes = 0) {
    this.memory &&= JSON.parse(JSON.stringify(this.memory));
    this.now += downMinutes * MINUTE;
    return this.wait(0);
  }

  report(report: Report): this {
    const { car, now, minute } = this;
    if (isOutdated(car, report)) return this;
    const before = car.snapshot;
    const after = advance(before, report, now);
    const result = evaluate(
      { ...report, car, before, after, now },
      this.memory,
      () => this.rules,
    );
    if (result.dueAt <= now) throw new Error("A timer would spin");
    car.snapshot = after;
    car.stampedAt = report.stampedAt ?? car.stampedAt;
    this.memory = result.memory;
    this.dueAt = result.dueAt;
    for (const { eventId, fact } of result.fired)
      this.alerts.push({ eventId, minute, suppressed: 0, ...fact });
    for (const { eventId } of result.suppressed)
      this.alerts.find((alert) => alert.eventId === eventId).suppressed++;
    if (result.asksCar) this.asked.push(minute);
    return result.asksCar && this.answer ? this.poll(this.answer(after)) : this;
  }
}
