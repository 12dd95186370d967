import { automationLimits } from "@companion/core/automation";
import type { Condition } from "@companion/core/automationCondition";
import { mergeReading } from "@companion/core/mergeReading";
import { emptySnapshot, type Reading } from "@companion/core/snapshot";
import { DAY, HOUR, MINUTE } from "@companion/core/time";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { checkConditions } from "./conditions";
import { look, type Watch } from "./trigger";

const MIDNIGHT = Date.parse("2027-01-04T00:00Z");
const days = [0, 1, 2, 3, 4, 5, 6];
const cold: Condition = { kind: "outsideTemp", op: "below", value: 5 };
const low: Condition = { kind: "battery", op: "below", value: 30 };
const atSeven: Condition = {
  kind: "time",
  op: "at",
  value: { days, time: "07:00" },
};

/** The first look is the save. Memory goes through JSON each time, as it does in a restart. */
function story(conditions: Condition[], steps: [number, Reading][]) {
  let watch: Watch | undefined;
  let car = emptySnapshot;
  return steps.map(([ms, reading]) => {
    car = mergeReading(car, reading);
    const seen = look(
      { conditions, revision: 0, timeZone: "UTC" },
      watch,
      car,
      MIDNIGHT + ms,
    );
    watch = JSON.parse(JSON.stringify(seen.watch));
    return seen.due ? (seen.due.skipReason ?? "run") : "-";
  });
}

describe("a condition", () => {
  const state = (
    op: "is" | "isNot",
    value: "asleep" | "driving" | "online",
  ): Condition => ({ kind: "vehicleState", op, value });
  const place = (op: "inside" | "outside"): Condition => ({
    kind: "location",
    op,
    value: { lat: 0, lon: 180, radiusKm: 1 },
  });

  it.each<[Condition, Reading, boolean | null]>([
    [cold, { outsideC: 0 }, true],
    [cold, { outsideC: 5 }, false],
    [cold, {}, null],
    [
      { kind: "cabinTemp", op: "above", value: 40 },
      { cabinC: 40.5, outsideC: 0 },
      true,
    ],
    [place("inside"), { lat: 0, lon: -179.995 }, true],
    [place("outside"), { lat: 0.02, lon: 180 }, true],
    [place("outside"), {}, null],
    [
      { kind: "chargeState", op: "is", value: "stopped" },
      { chargePhase: "noPower" },
      true,
    ],
    [{ kind: "chargeState", op: "isNot", value: "charging" }, {}, null],
    [state("is", "asleep"), { presence: "offline", gear: "P" }, true],
    [state("is", "asleep"), { presence: "online" }, false],
    [state("isNot", "driving"), { presence: "offline", gear: "D" }, null],
    [state("isNot", "driving"), { presence: "online" }, null],
    [
      state("is", "online"),
      { presence: "online", gear: "P", chargePhase: "stopped" },
      true,
    ],
  ])("%j, given %j, is %s", (condition, reading, holds) => {
    const car = mergeReading(emptySnapshot, reading);
    expect(
      checkConditions([condition], car, undefined, MIDNIGHT),
    ).toMatchObject([{ holds }]);
  });
});

describe("a trigger", () => {
  it.each([
    [[3, 2, 8, 4, 1], "- - - run -"],
    [[3, null, 3], "- - -"],
    [[8, null, 3], "- - run"],
    [[null, 3], "- -"],
  ])("answers %j with %s", (values, expected) => {
    expect(
      story(
        [cold],
        values.map((outsideC, hour) => [hour * HOUR, { outsideC }]),
      ).join(" "),
    ).toBe(expected);
  });

  it("fires once at a time, however the value wavers", () => {
    const steps = [3, 3, 8, 3].map((outsideC, minute): [number, Reading] => [
      7 * HOUR + (minute - 1) * MINUTE,
      { outsideC },
    ]);
    expect(story([atSeven, cold], steps)).toEqual(["-", "run", "-", "-"]);
  });

  it("says why a time passed, and takes a value that comes within five minutes", () => {
    expect(
      story(
        [atSeven, cold],
        [
          [0, {}],
          [7 * HOUR, {}],
          [7 * HOUR + MINUTE, { outsideC: 3 }],
          [DAY + 7 * HOUR, { outsideC: 9 }],
          [DAY + 7 * HOUR + 5 * MINUTE, { outsideC: 3 }],
          [2 * DAY + 8 * HOUR, {}],
        ],
      ),
    ).toEqual(["-", "unknown", "run", "not_met", "-", "missed"]);
  });

  it("fires on the next day, though nobody looked in between", () => {
    expect(
      story(
        [atSeven],
        [
          [0, {}],
          [7 * HOUR, {}],
          [DAY + 7 * HOUR, {}],
        ],
      ),
    ).toEqual(["-", "run", "run"]);
  });

  it("fires within a span when the other conditions come true, and at its start if they are", () => {
    const night: Condition = {
      kind: "time",
      op: "between",
      value: { days, time: "22:00", until: "06:00" },
    };
    expect(
      story(
        [night, low],
        [
          [12 * HOUR, { batteryPct: 50 }],
          [22 * HOUR, {}],
          [26 * HOUR, { batteryPct: 20 }],
          [30 * HOUR, {}],
          [46 * HOUR, {}],
        ],
      ),
    ).toEqual(["-", "-", "run", "-", "run"]);
  });

  const level = (...values: number[]) =>
    fc.constantFrom<number | null>(null, ...values);
  const histories = fc.array(
    fc.record({
      gap: fc.constantFrom(0, MINUTE, 4 * MINUTE, HOUR, DAY),
      outsideC: level(0, 0, 9),
      batteryPct: level(10, 10, 60),
    }),
    { minLength: 10, maxLength: 300, size: "max" },
  );

  it("acts on exactly the turns from known false to known true, within its limits", () => {
    fc.assert(
      fc.property(histories, fc.constantFrom(1, 0.01), (history, pace) => {
        let ms = 0;
        const steps = history.map(({ gap, ...reading }): [number, Reading] => [
          (ms += gap * pace),
          reading,
        ]);
        const results = story([cold, low], steps);

        let wasFalse = false;
        history.forEach(({ outsideC, batteryPct }, index) => {
          const isTrue = outsideC === 0 && batteryPct === 10;
          expect(results[index] !== "-").toBe(isTrue && wasFalse);
          if (isTrue) wasFalse = false;
          if (outsideC === 9 || batteryPct === 60) wasFalse = true;
        });

        const runs = steps
          .filter((_, index) => results[index] === "run")
          .map(([at]) => at);
        for (const from of runs) {
          const within = (span: number) =>
            runs.filter((at) => at >= from && at < from + span).length;
          expect(within(HOUR)).toBeLessThanOrEqual(
            automationLimits.runsPerHour,
          );
          expect(within(DAY)).toBeLessThanOrEqual(automationLimits.runsPerDay);
        }
      }),
      { seed: 8, numRuns: 100 },
    );
  });
});
