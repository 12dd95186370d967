import fc from "fast-check";
import { roundAxis } from "./chartScale";

it("covers any values with a handful of ticks", () => {
  const values = fc.array(
    fc.integer({ min: -1e7, max: 1e7 }).map((hundredths) => hundredths / 100),
  );
  fc.assert(
    fc.property(values, (drawn) => {
      const { low, high, ticks } = roundAxis(drawn);
      expect(high).toBeGreaterThan(low);
      expect(drawn.filter((value) => value < low || value > high)).toEqual([]);
      expect(ticks.length).toBeLessThanOrEqual(7);
    }),
    { seed: 7 },
  );
});
