import { HOUR } from "@companion/core/time";
import { expect, test, vi } from "vitest";
import { testWorld } from "../../testing/testWorld";
import { type Site, storeSites } from "./store";

function site(
  id: string,
  lat: number,
  lon: number,
  connectors: Site["connectors"] = [{ type: "CCS2", kw: 50 }],
) {
  return {
    id,
    name: id,
    operator: null,
    town: null,
    lat,
    lon,
    connectors,
    provider: "Test",
  };
}

test("the bundled sites come nearest first, and bad input names its field", async () => {
  const { user } = await (await testWorld()).ownerOf();
  const { items } = await user.get("/stations?lat=25.2&lon=55.27&radiusKm=25");
  const distances = items.map(({ distanceKm }) => distanceKm);
  expect(distances.length).toBeGreaterThan(5);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  expect(distances.at(-1)).toBeLessThanOrEqual(25);
  expect(items[0]).toMatchObject({
    provider: "Open Charge Map Contributors",
    availableStalls: null,
  });
  for (const [query, field] of [
    ["lat=&lon=1", "lat"],
    ["lat=1&lon=1&radiusKm=101", "radiusKm"],
    ["lat=1&lon=1&connector=USB", "connector"],
  ]) {
    const { status, body } = await user.request("GET", `/stations?${query}`);
    expect([status, body.message]).toEqual([
      400,
      expect.stringContaining(field),
    ]);
  }
});

test("a search holds power to the same plug, crosses the date line and the pole, and is capped", async () => {
  const world = await testWorld();
  const { user } = await world.ownerOf();
  await storeSites(world.services.db, [
    site("mixed", 0, 0, [
      { type: "TYPE2", kw: 22 },
      { type: "CCS2", kw: 150 },
    ]),
    site("east", -17, 179.99),
    site("west", -17, -179.9),
    site("pole", 89.9, 170),
    ...Array.from({ length: 150 }, (_, n) => site(`row${n}`, 50 + n / 500, 8)),
  ]);
  const ids = async (query: string) =>
    (await user.get(`/stations?radiusKm=100&${query}`)).items.map(
      ({ id }) => id,
    );
  expect(await ids("lat=0&lon=0&connector=TYPE2&minKW=50")).toEqual([]);
  expect(await ids("lat=0&lon=0&connector=CCS2&minKW=50")).toEqual(["mixed"]);
  expect(await ids("lat=-17&lon=179.9&connector=&minKW=")).toEqual([
    "east",
    "west",
  ]);
  expect(await ids("lat=-17&lon=-179.9")).toEqual(["west", "east"]);
  expect(await ids("lat=89.9&lon=-10")).toEqual(["pole"]);
  expect(await ids("lat=50&lon=8")).toEqual(
    Array.from({ length: 100 }, (_, n) => `row${n}`),
  );
});

test("Tesla's sites are read once for an awake car, and never for a sleeping one", async () => {
  const world = await testWorld();
  const { user, path } = await world.ownerOf();
  const read = vi.spyOn(world.services.tesla.reads, "nearbySites");
  await world.advance(60_000);
  const { items } = await user.get(`${path}/nearby-sites`);
  expect(items).toContainEqual(
    expect.objectContaining({
      provider: "Tesla",
      availableStalls: expect.any(Number),
    }),
  );
  expect(await user.get(`${path}/nearby-sites`)).toEqual({ items });
  await world.advance(2 * HOUR);
  expect(await user.get(`${path}/nearby-sites`)).toEqual({ items: [] });
  expect(read).toHaveBeenCalledTimes(1);
});
