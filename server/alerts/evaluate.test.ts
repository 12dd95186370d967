import { KM_PER_MILE } from "@companion/core/units";
import { describe, expect, test } from "vitest";
import { AlertRig, parkedCar } from "../../testing/alertRig";

const level = (batteryPct) => ({ batteryPct });
const tires = (tirePressureBar) => ({ tirePressureBar });
const driving = (speedKmh) => ({ gear: "D" as const, speedKmh });

describe("low battery", () => {
  test("a car at 19 % all night alerts once, also if the level wavers", () => {
    const rig = new AlertRig().poll(level(20)).wait(5).poll(level(19));
    for (let hour = 0; hour < 10; hour++)
      rig.wait(60).poll(level(hour % 2 ? 19 : 20));
    expect(rig.alerts).toMatchObject([
      { minute: 5, values: { batteryPct: 19, threshold: 20 } },
    ]);
  });

  test("a fall inside the silence is counted, and a fall after it fires", () => {
    const rig = new AlertRig().poll(level(19)).wait(10).poll(level(18));
    rig.wait(50).poll(level(18)).wait(1).poll(level(17));
    expect(rig.alerts).toMatchObject([
      { minute: 0, suppressed: 1 },
      { minute: 61, suppressed: 0, values: { batteryPct: 17 } },
    ]);
  });

  test("is quiet while charging, and fires when the charge stops short", () => {
    const rig = new AlertRig().poll({ batteryPct: 8, chargePhase: "charging" });
    rig.wait(5).poll({ batteryPct: 12, chargePhase: "stopped" });
    expect(rig.firedAt).toEqual([5]);
  });

  test("an unknown value neither fires nor clears", () => {
    const rig = new AlertRig().poll({ batteryPct: 10, chargePhase: null });
    rig.wait(1).poll({ chargePhase: "disconnected" });
    rig.wait(40).poll(level(null)).poll(level(10));
    expect(rig.firedAt).toEqual([1]);
  });
});

describe("charge complete", () => {
  const charging = () =>
    new AlertRig().poll({
      chargePhase: "charging",
      batteryPct: 60,
      minutesToFull: 60,
    });
  const complete = { chargePhase: "complete", batteryPct: 80 } as const;

  test("fires at the limit, and not for top-ups of the same charge", () => {
    const rig = charging().wait(60).poll(complete);
    for (let day = 0; day < 3; day++) {
      rig.wait(600).presence("asleep").wait(600);
      rig.poll({ chargePhase: "charging", batteryPct: 77 });
      rig.wait(15).poll(complete);
    }
    expect(rig.alerts).toMatchObject([
      { minute: 60, values: { batteryPct: 80, lastSeenAt: null } },
    ]);
  });

  test("a raised limit is a new charge", () => {
    const rig = charging().wait(60).poll(complete);
    rig.wait(60).poll({ chargeLimitPct: 83 }).poll({ chargePhase: "charging" });
    rig.wait(10).poll({ ...complete, batteryPct: 83 });
    expect(rig.firedAt).toEqual([60, 130]);
  });

  test.each([
    [80, 1],
    [79, 1],
    [71, 0],
  ])("next seen unplugged at %i %%: %i alerts", (batteryPct, count) => {
    const rig = charging().wait(90);
    rig.poll({ chargePhase: "disconnected", batteryPct }).wait(60);
    expect(rig.alerts).toHaveLength(count);
  });

  test("next seen asleep: says that it is a guess, and is not repeated on waking", () => {
    const rig = charging().wait(75).presence("offline");
    rig.wait(10).presence("online").poll({ cabinC: 20 }).poll(complete);
    expect(rig.wait(120).alerts).toMatchObject([
      { minute: 75, values: { lastSeenAt: "2027-01-04T04:00:00.000Z" } },
    ]);
  });

  test("a car that goes quiet long before its finish has not finished", () => {
    const rig = charging().wait(10).presence("offline").wait(300);
    expect(rig.presence("asleep").alerts).toEqual([]);
    expect(rig.poll(complete).firedAt).toEqual([310]);
  });

  test("a scheduled charge that ran unseen still fires", () => {
    const rig = new AlertRig().poll({ chargePhase: "stopped" });
    rig.presence("asleep").wait(400).poll(complete);
    expect(rig.alerts).toMatchObject([{ values: { startedAt: null } }]);
  });

  test("is quiet for a car that is full when linked or when plugged in", () => {
    expect(new AlertRig({ ...parkedCar, ...complete }).alerts).toEqual([]);
    const rig = new AlertRig({ ...parkedCar, batteryPct: 85 });
    rig.poll({ chargePhase: "starting" }).poll({ chargePhase: "complete" });
    expect(rig.alerts).toEqual([]);
  });

  test("turning the rule on does not announce yesterday's charge", () => {
    const rig = charging().setRule("chargeComplete", { enabled: false });
    rig.wait(60).poll(complete).wait(600);
    expect(rig.setRule("chargeComplete", { enabled: true }).alerts).toEqual([]);
  });
});

describe("tyre pressure", () => {
  test("each tyre is named, has its own silence and re-arms once clearly recovered", () => {
    const rig = new AlertRig().poll(tires({ fl: 2.6 }));
    rig.wait(1).poll(tires({ fl: 2.55 }));
    rig.wait(1).poll(tires({ rr: 2.4 }));
    for (const fl of [2.7, 2.55, null, 2.55, 2.75, 2.5])
      rig.wait(60).poll(tires({ fl }));
    expect(rig.alerts).toMatchObject([
      { minute: 1, values: { tire: "fl", pressureBar: 2.55 } },
      { minute: 2, values: { tire: "rr" } },
      { minute: 362, values: { tire: "fl" } },
    ]);
  });
});

describe("speed", () => {
  test("hovering around the threshold is one alert; clearly slowing re-arms", () => {
    const rig = new AlertRig();
    for (const speed of [120, 124, 118, 125, 111, 130, 110, 126])
      rig.wait(40).poll(driving(speed));
    expect(rig.alerts.map(({ values }) => values.speedKmh)).toEqual([124, 126]);
  });

  test("a speed from before a pause of the server is checked before it fires", () => {
    const rig = new AlertRig().poll(driving(130)).poll(driving(60));
    rig.answer = () => ({ gear: "P" });
    expect(rig.poll(driving(140)).restart(300).firedAt).toEqual([0]);
    expect(rig.asked).toEqual([300]);
  });

  test("75 mph is not above 75 mph", () => {
    const rig = new AlertRig().setRule("speed", { threshold: 120.7 });
    expect(rig.poll(driving(75 * KM_PER_MILE)).alerts).toEqual([]);
    expect(rig.poll(driving(76 * KM_PER_MILE)).alerts).toHaveLength(1);
  });

  test("the last speed of a car that is no longer heard fires nothing", () => {
    const rig = new AlertRig().poll(driving(130)).poll(driving(60));
    rig.wait(5).poll(driving(140)).presence("offline").wait(60);
    expect(rig.alerts).toMatchObject([{ minute: 0, suppressed: 1 }]);
  });
});

describe("unlocked", () => {
  const unlocked = () => new AlertRig().poll({ locked: false });

  test("an awake car is checked once more, and then the alert is certain", () => {
    const rig = unlocked();
    rig.answer = () => ({ locked: false });
    expect(rig.wait(600).asked).toEqual([10]);
    expect(rig.alerts).toMatchObject([
      { minute: 10, values: { lastSeenAt: null } },
    ]);
  });

  test("the check finds it locked", () => {
    const rig = unlocked();
    rig.answer = () => ({ locked: true });
    expect(rig.wait(600).alerts).toEqual([]);
  });

  test("a check without an answer does not lose the alert", () => {
    const rig = unlocked().wait(600);
    expect(rig.asked).toEqual([10]);
    expect(rig.alerts).toMatchObject([
      { minute: 10.5, values: { lastSeenAt: "2027-01-04T04:00:00.000Z" } },
    ]);
  });

  test("a sleeping car is not asked, and the alert says when it was last seen", () => {
    const rig = unlocked().wait(3).poll({}).presence("asleep").wait(600);
    expect(rig.asked).toEqual([]);
    expect(rig.alerts).toMatchObject([
      { minute: 10, values: { lastSeenAt: "2027-01-04T04:03:00.000Z" } },
    ]);
  });

  test.each([
    { userPresent: true },
    { userPresent: null },
    { keeperMode: "camp" },
    { gear: "D" },
    { gear: null },
  ] as const)("is quiet with %o", (reading) => {
    expect(unlocked().poll(reading).wait(600).alerts).toEqual([]);
  });

  test("a drive between two reads makes it a second time", () => {
    const rig = unlocked().poll({ odometerKm: 1000 });
    rig.answer = () => ({ locked: false });
    rig.wait(100).poll({ odometerKm: 1004 });
    expect(rig.wait(600).firedAt).toEqual([10, 110]);
  });

  test("left unlocked a second time inside the silence, it fires at its end", () => {
    const rig = unlocked();
    rig.answer = () => ({ locked: false });
    rig.wait(12).poll({ locked: true }).wait(1).poll({ locked: false });
    expect(rig.wait(15).restart().wait(600).alerts).toMatchObject([
      { minute: 10, suppressed: 1 },
      { minute: 40, suppressed: 0 },
    ]);
  });
});

describe("sentry", () => {
  test("an alarm is not silenced by the activity before it", () => {
    const rig = new AlertRig();
    const night = ["aware", "none", "aware", "panic", "aware", "none"] as const;
    for (const sentryActivity of night) rig.poll({ sentryActivity }).wait(1);
    expect(rig.wait(60).alerts).toMatchObject([
      { minute: 0, suppressed: 1, values: { severity: "aware" } },
      { minute: 3, suppressed: 0, values: { severity: "panic" } },
    ]);
  });
});

describe("toggling", () => {
  test("does not reset the silence, or repeat what persists", () => {
    const rig = new AlertRig().poll(level(15));
    const toggle = () =>
      rig
        .setRule("lowBattery", { enabled: false })
        .setRule("lowBattery", { enabled: true });
    toggle().wait(5).poll(level(14)).wait(60);
    expect(toggle().firedAt).toEqual([0]);
  });

  test("a rule that is turned on reports what holds", () => {
    const rig = new AlertRig().setRule("lowBattery", { enabled: false });
    rig.poll(level(15)).wait(5).setRule("lowBattery", { enabled: true });
    expect(rig.firedAt).toEqual([5]);
  });
});
