import fc from "fast-check";
import { expect, test } from "vitest";
import { billingMonth } from "./month";
import { allowanceUsd, paceAt } from "./pace";

function allowance(
  cars: number[],
  { monthElapsed = 1, commandsUsd = 0, unlinkedUsd = 0 } = {},
) {
  const readsUsd = cars.reduce((sum, spent) => sum + spent, unlinkedUsd);
  return allowanceUsd({
    budgetUsd: 10,
    readsUsd,
    commandsUsd,
    cars,
    monthElapsed,
  });
}

test("a tenth is kept for commands, and more once they have taken more", () => {
  expect(allowance([0])).toBe(9);
  expect(allowance([0], { commandsUsd: 3 })).toBe(7);
});

test("the allowance grows through the month, from a head start", () => {
  expect(allowance([0], { monthElapsed: 0 })).toBeCloseTo(0.9);
  expect(allowance([0], { monthElapsed: 0.4 })).toBeCloseTo(4.5);
});

test("busy cars share equally, and borrow most of what a quiet one leaves", () => {
  expect(allowance([3, 3, 3])).toBe(3);
  expect(allowance([5, 0.5])).toBeCloseTo(7.7);
});

test("what an unlinked car spent stays spent", () => {
  expect(allowance([0], { unlinkedUsd: 4 })).toBe(5);
});

test("the pace falls in steps", () => {
  expect([0, 7, 9, 9.6, 10].map((spent) => paceAt(spent, 10))).toEqual([
    "full",
    "careful",
    "slowed",
    "sparing",
    "spent",
  ]);
});

test("no car is allowed less than an equal share, whatever the others spend", () => {
  const spends = fc.array(
    fc.nat(900).map((cents) => cents / 100),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(spends, (cars) => allowance(cars) >= 9 / cars.length - 1e-9),
  );
});

test("December ends at New Year, UTC", () => {
  expect(billingMonth(Date.parse("2026-12-31T23:59:59Z"))).toEqual({
    name: "2026-12",
    from: Date.parse("2026-12-01"),
    to: Date.parse("2027-01-01"),
  });
});
