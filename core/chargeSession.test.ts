import { expect, test } from "vitest";
import { type ChargeFacts, rejectReasonOf } from "./chargeSession";

const atEveryLimit: ChargeFacts = {
  startPct: 65,
  endPct: 95,
  type: "AC",
  avgOutsideC: 35,
  maxGapMinutes: 10,
  energyAddedKWh: 24,
};

test.each<[Partial<ChargeFacts>, string | null]>([
  [{}, null],
  [{ avgOutsideC: 0 }, null],
  [{ startPct: 66 }, "change too small"],
  [{ startPct: null }, "level unknown"],
  [{ type: "DC" }, "not AC"],
  [{ type: null }, "not AC"],
  [{ endPct: 96 }, "ended too full"],
  [{ avgOutsideC: 35.1 }, "temperature out of range"],
  [{ avgOutsideC: -0.1 }, "temperature out of range"],
  [{ avgOutsideC: null }, "temperature unknown"],
  [{ maxGapMinutes: 10.01 }, "gap in readings"],
  [{ energyAddedKWh: null }, "energy not reported"],
])("a charge at every limit, with %o: %s", (change, reason) => {
  expect(rejectReasonOf({ ...atEveryLimit, ...change })).toBe(reason);
});
