import fc from "fast-check";
import { expect, test } from "vitest";
import { AlertRig, parkedCar } from "../../testing/alertRig";

// The model shares no code with the rules. It has no timers and no stored state: it writes down
// the car's state at every minute and after every step, and then reads that diary from the start.

const one = fc.constantFrom;
const pressure = one(2.3, 2.575, 2.6, 2.7, 2.75, 3, null);
const reading = fc.record(
  {
    batteryPct: one(15, 17, 18, 19, 20, 21, 40, null),
    chargePhase: one("disconnected", "disconnected", "charging", null),
    gear: one("P", "P", "P", "D", null),
    speedKmh: one(0, 110, 111, 120, 121, 150, null),
    locked: one(false, false, true, null),
    userPresent: one(false, false, false, true, null),
    sentryActivity: one("none", "aware", "panic", null),
    tirePressureBar: fc.record({ fl: pressure, rr: pressure }),
  },
  { requiredKeys: [] },
);
const types = ["lowBattery", "tirePressure", "speed", "unlocked", "sentry"];
const step = fc.oneof(
  { weight: 8, arbitrary: fc.record({ reading, copies: one(1, 1, 2, 3) }) },
  { weight: 8, arbitrary: fc.record({ gap: one(1, 2, 5, 10, 29, 30, 90) }) },
  { weight: 2, arbitrary: fc.record({ outdated: reading }) },
  { weight: 2, arbitrary: fc.record({ downFor: one(0, 3, 45) }) },
  { weight: 1, arbitrary: fc.record({ presence: one("asleep") }) },
  { weight: 1, arbitrary: fc.record({ toggle: one(...types) }) },
);

/** Sleep makes unknown all that a sleeping car cannot be doing. */
function sleeping(car) {
  const waking = ["D", "charging", "aware", "panic"];
  const values = Object.entries(car).map(([name, value]) => [
    name,
    waking.includes(value as string) ? null : value,
  ]);
  return {
    ...Object.fromEntries(values),
    presence: "asleep",
    speedKmh: null,
    userPresent: car.userPresent ? null : car.userPresent,
  };
}

function diaryOf(steps) {
  let car: any = { ...parkedCar };
  let off: string[] = [];
  let minute = 0;
  const diary = [];
  const note = () => diary.push({ minute, off, ...car });
  for (const { reading, gap = 0, downFor, presence, toggle } of steps) {
    if (reading) {
      const tires = { ...car.tirePressureBar, ...reading.tirePressureBar };
      car = { ...car, ...reading, tirePressureBar: tires, presence: "online" };
    }
    if (presence) car = sleeping(car);
    if (toggle)
      off = off.includes(toggle)
        ? off.filter((type) => type !== toggle)
        : [...off, toggle];
    minute += downFor ?? 0;
    note();
    for (let tick = 0; tick < gap; tick++) {
      minute++;
      note();
    }
  }
  return diary;
}

const awake = (car) => car.presence === "online";
const leftOpen = (car) =>
  car.locked === false && car.userPresent === false && car.gear === "P";
const tire = (name) => ({
  type: "tirePressure",
  bad: (car) => (car.tirePressureBar[name] ?? 9) < 2.6,
  over: (car) => car.tirePressureBar[name] >= 2.75,
});
const conditions: Record<string, any> = {
  lowBattery: {
    type: "lowBattery",
    bad: (car) =>
      (car.batteryPct ?? 99) < 20 && car.chargePhase === "disconnected",
    over: (car) => car.batteryPct > 20 || car.chargePhase === "charging",
  },
  fl: tire("fl"),
  rr: tire("rr"),
  speed: {
    type: "speed",
    bad: (car) => awake(car) && car.speedKmh > 120,
    over: (car) =>
      car.gear === "P" || (awake(car) && (car.speedKmh ?? 999) <= 110),
  },
  unlocked: {
    type: "unlocked",
    bad: (car, spell) =>
      leftOpen(car) && car.minute - spell.find(leftOpen).minute >= 10,
    over: (car) => car.locked || car.userPresent || car.gear === "D",
  },
  aware: {
    type: "sentry",
    bad: (car) => awake(car) && car.sentryActivity === "aware",
    over: (car) => awake(car) && car.sentryActivity === "none",
  },
  panic: {
    type: "sentry",
    bad: (car) => awake(car) && car.sentryActivity === "panic",
    over: (car) => awake(car) && ["none", "aware"].includes(car.sentryActivity),
  },
};

function expectedAlerts(diary, { type, bad, over }) {
  const spells = [[]];
  for (const entry of diary) {
    if (over(entry)) spells.push([]);
    else spells.at(-1).push(entry);
  }
  const alerts = [];
  for (const spell of spells) {
    const entries = spell.filter(
      (entry) => bad(entry, spell) && !entry.off.includes(type),
    );
    let told = false;
    entries.forEach(({ minute, batteryPct }, index) => {
      const isNews =
        index === 0 ||
        (type === "lowBattery" &&
          entries.slice(0, index).every((e) => e.batteryPct > batteryPct));
      const last = alerts.at(-1);
      if (last && minute < last.minute + 30) last.suppressed += Number(isNews);
      else if (isNews || !told) {
        alerts.push({ minute, suppressed: 0 });
        told = true;
      }
    });
  }
  return alerts;
}

function play(steps) {
  const rig = new AlertRig();
  rig.answer = ({ locked }) => ({ locked });
  let heardAt = rig.now;
  for (const step of steps) {
    for (let copy = 0; copy < (step.copies ?? 0); copy++) {
      heardAt = rig.now;
      rig.poll(step.reading);
    }
    if (step.outdated) rig.poll(step.outdated, heardAt - 1);
    if (step.gap) rig.wait(step.gap);
    if (step.downFor !== undefined) rig.restart(step.downFor);
    if (step.presence) rig.presence(step.presence);
    if (step.toggle)
      rig.setRule(step.toggle, { enabled: !rig.rules[step.toggle].enabled });
  }
  return rig.alerts;
}

const keyOf = ({ type, values }) => values.tire ?? values.severity ?? type;

test("with noise, gaps, duplicates, disorder and restarts, no alert is missed, doubled or inside its silence", () => {
  const seen = new Set();
  fc.assert(
    fc.property(fc.array(step, { maxLength: 120, size: "max" }), (steps) => {
      const alerts = play(steps);
      const diary = diaryOf(steps);
      let explained = 0;
      for (const [key, condition] of Object.entries(conditions)) {
        const ours = alerts
          .filter((alert) => keyOf(alert) === key)
          .map(({ minute, suppressed }) => ({ minute, suppressed }));
        expect(ours, key).toEqual(expectedAlerts(diary, condition));
        explained += ours.length;
        if (ours.some(({ suppressed }) => suppressed > 0)) seen.add(key);
      }
      expect(explained).toBe(alerts.length);
    }),
    { numRuns: 400 },
  );
  // The streams did reach every rule's suppression.
  expect(seen).toEqual(new Set(Object.keys(conditions)));
});

const plugIn = fc.record({
  from: fc.integer({ min: 25, max: 60 }),
  limit: one(70, 80, 100),
  ending: one("complete", "unplugged", "asleep", "cut short"),
  interruptions: fc.array(one("stopped", "noPower", null), { maxLength: 3 }),
  topUps: fc.nat(3),
  noise: fc.infiniteStream(one("none", "duplicate", "outdated", "restart")),
});

test("each plug-in that reaches its limit is announced exactly once", () => {
  fc.assert(
    fc.property(fc.array(plugIn, { maxLength: 6 }), (plugIns) => {
      const rig = new AlertRig();
      for (const charge of plugIns) {
        const { from, limit, ending, interruptions, topUps, noise } = charge;
        const hear = (chargePhase, batteryPct) => {
          const minutesToFull = (limit - batteryPct) * 3;
          const values = { chargePhase, batteryPct, minutesToFull };
          rig.wait(5).poll({ ...values, chargeLimitPct: limit });
          const { value } = noise.next();
          if (value === "duplicate") rig.poll(values);
          if (value === "restart") rig.restart(2);
          if (value === "outdated")
            rig.poll({ chargePhase: "complete" }, rig.now - 1);
        };
        const before = rig.alerts.length;
        hear("disconnected", from);
        hear("charging", from);
        for (const phase of interruptions) {
          hear(phase, from + 1);
          hear("charging", from + 1);
        }
        if (ending === "cut short") hear("disconnected", from + 2);
        else rig.wait((limit - from) * 3);
        if (ending === "asleep") rig.presence("asleep").wait(90);
        if (ending === "asleep" || ending === "complete") {
          hear("complete", limit);
          for (let topUp = 0; topUp < topUps; topUp++) {
            rig.wait(200);
            hear("charging", limit - 3);
            hear("complete", limit);
          }
        }
        if (ending !== "cut short") hear("disconnected", limit);
        rig.wait(60);
        expect(rig.alerts.length - before).toBe(ending === "cut short" ? 0 : 1);
      }
    }),
    { numRuns: 200 },
  );
});
