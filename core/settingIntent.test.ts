import fc from "fast-check";
import { expect, test } from "vitest";
import { advanceIntent, noIntent, wantedValue } from "./settingIntent";

function play(events) {
  let intent = noIntent;
  const sent: number[] = [];
  for (const event of events) {
    const step = advanceIntent(intent, event);
    intent = step.intent;
    if (step.effect === "send") sent.push(intent.sent!.value);
  }
  return { sent, shown: wantedValue(intent), intent };
}

const hold = (value) => ({ type: "hold", value });
const choose = (value) => ({ type: "choose", value });
const end = (serial) => ({ type: "end", serial });
const settle = { type: "settle" };
const slip = { type: "slip" };

test.each([
  [
    "a drag sends its last value on release",
    [hold(80), hold(65), hold(50), choose(50)],
    [50],
    50,
  ],
  ["taps wait", [choose(15), choose(14)], [], 14],
  [
    "taps send once they stop",
    [choose(15), choose(14), settle, settle],
    [14],
    14,
  ],
  [
    "a drag takes over from taps",
    [choose(81), hold(81), settle, hold(90), choose(90), settle],
    [90],
    90,
  ],
  ["a touch that slips sends nothing", [hold(60), slip, settle], [], null],
  [
    "the value on its way is not sent twice",
    [choose(90), settle, hold(90), choose(90)],
    [90],
    90,
  ],
  [
    "an older command's end leaves the newer value",
    [choose(90), settle, choose(60), settle, end(1)],
    [90, 60],
    60,
  ],
  [
    "the last end gives the control back to the car",
    [choose(90), settle, end(1)],
    [90],
    null,
  ],
])("%s", (_, events, sent, shown) => {
  expect(play(events)).toMatchObject({ sent, shown });
});

test("only the finger moves a held control, and nothing is sent until it lifts", () => {
  const value = fc.integer({ min: 50, max: 100 });
  const background = fc.oneof(fc.constant(settle), fc.nat(5).map(end));
  const anything = fc.oneof(
    background,
    value.map(hold),
    value.map(choose),
    fc.constant(slip),
  );
  fc.assert(
    fc.property(
      fc.array(anything),
      value,
      fc.array(background),
      (before, held, meanwhile) => {
        expect(play([...before, hold(held), ...meanwhile])).toMatchObject({
          shown: held,
          sent: play(before).sent,
        });
      },
    ),
    { seed: 5 },
  );
});
