import { DAY, HOUR, toIso } from "@companion/core/time";
import fc from "fast-check";
import { expect, it } from "vitest";
import { nextWindow } from "./window";

const everyDay = [0, 1, 2, 3, 4, 5, 6];
const at = (time: string, days = everyDay) =>
  ({ kind: "time", op: "at", value: { days, time } }) as const;
const between = (time: string, until: string, days = everyDay) =>
  ({ kind: "time", op: "between", value: { days, time, until } }) as const;

it.each([
  [
    "a time that the clocks skip",
    at("02:30"),
    "Europe/Berlin",
    "2027-03-28T00:00Z",
    "2027-03-28T01:30",
    "2027-03-28T01:35",
  ],
  [
    "a time that they show twice",
    at("02:30"),
    "Europe/Berlin",
    "2027-10-31T00:00Z",
    "2027-10-31T00:30",
    "2027-10-31T00:35",
  ],
  [
    "its second showing",
    at("02:30"),
    "Europe/Berlin",
    "2027-10-31T01:29Z",
    "2027-11-01T01:30",
    "2027-11-01T01:35",
  ],
  [
    "a skipped midnight",
    at("00:00"),
    "Africa/Cairo",
    "2027-04-29T12:00Z",
    "2027-04-29T22:00",
    "2027-04-29T22:05",
  ],
  [
    "the car's own weekday",
    at("01:00", [1]),
    "Asia/Dubai",
    "2027-01-03T12:00Z",
    "2027-01-03T21:00",
    "2027-01-03T21:05",
  ],
  [
    "a moment that runs past midnight",
    at("23:58", [0]),
    "UTC",
    "2027-01-04T00:01Z",
    "2027-01-03T23:58",
    "2027-01-04T00:03",
  ],
  [
    "Friday night on Saturday morning",
    between("22:00", "06:00", [5]),
    "UTC",
    "2027-01-09T05:00Z",
    "2027-01-08T22:00",
    "2027-01-09T06:00",
  ],
  [
    "a span that the clocks swallow",
    between("02:30", "03:15"),
    "Europe/Berlin",
    "2027-03-28T00:00Z",
    "2027-03-28T01:30",
    "2027-03-28T01:35",
  ],
])("places %s", (_, condition, zone, now, start, end) => {
  const window = nextWindow(condition, zone, Date.parse(now));
  expect([toIso(window.start), toIso(window.end)]).toEqual([
    `${start}:00.000Z`,
    `${end}:00.000Z`,
  ]);
});

it("gives any daily time once a day, through every clock change of a year", () => {
  const zones = [
    "Europe/London",
    "America/Santiago",
    "Australia/Lord_Howe",
    "Africa/Cairo",
    "Africa/Casablanca",
    "Asia/Kathmandu",
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.constantFrom("00", "01", "02", "03", "23"),
      fc.constantFrom("00", "30", "59"),
      (zone, hour, minute) => {
        const condition = at(`${hour}:${minute}`);
        const first = nextWindow(condition, zone, Date.parse("2027-01-01"));
        let window = first;
        for (let day = 0; day < 365; day++) {
          const next = nextWindow(condition, zone, window.end);
          expect(Math.abs(next.start - window.start - DAY)).toBeLessThanOrEqual(
            HOUR,
          );
          window = next;
        }
        expect(window.start - first.start).toBe(365 * DAY);
      },
    ),
    { seed: 8, numRuns: 15 },
  );
});
