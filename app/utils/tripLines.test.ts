import { tripLines } from "./tripLines";

test("the unseen legs of a path are dashed, and the rest is solid", () => {
  const path = [0, 1, 2, 3, 4].map((lat): [number, number] => [lat, 0]);
  const lines = tripLines({ path, unseenLegs: [1, 3] }).map(
    ({ points, dashed = false }) => [points.map(({ lat }) => lat), dashed],
  );
  expect(lines).toEqual([
    [[1, 2], false],
    [[3, 4], false],
    [[0, 1], true],
    [[2, 3], true],
  ]);
  expect(tripLines({ path: null, unseenLegs: [] })).toEqual([]);
});
