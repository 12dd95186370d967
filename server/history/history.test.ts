import { DAY, HOUR, MINUTE, SECOND } from "@companion/core/time";
import { describe, expect, test } from "vitest";
import { HOME, VINS, WORK } from "../../simulator";
import { testWorld } from "../../testing/testWorld";

async function setUp(streaming = false) {
  const world = await testWorld({ streaming });
  const owner = await world.owner();
  const path = await owner.carPath(VINS.modelY);
  const car = world.sim.car(VINS.modelY);
  await world.advance(MINUTE);
  /** Lets time pass after something that a resting poller would notice late. */
  async function pass(ms: number) {
    if (!streaming) await world.services.polling.readNow(car.vin);
    await world.advance(ms);
  }
  return {
    world,
    owner,
    path,
    car,
    pass,
    list: async (name: string, user = owner) =>
      (await user.get(`${await user.carPath(car.vin)}/${name}`)).items,
    async driveAndCharge() {
      car.drive({ minutes: 5 });
      await pass(7 * MINUTE);
      car.set({ batteryPct: 77 });
      car.plugIn();
      await pass(25 * MINUTE);
    },
  };
}

describe.each([
  ["polled", false],
  ["streamed", true],
])("%s", (_, streaming) => {
  test("a drive with 45 s of 408s and a restart in it is one trip, and ends in a parking spot", async () => {
    const { world, owner, path, car, pass, list } = await setUp(streaming);
    car.drive({ to: WORK, minutes: 14 });
    await pass(3 * MINUTE + 30 * SECOND);
    car.dropOut(45 * SECOND);
    await world.advance(4 * MINUTE);
    await world.restart();
    await world.advance(12 * MINUTE);

    const [trip, ...others] = await list("trips");
    expect(others).toEqual([]);
    expect(trip.distanceKm).toBeCloseTo(car.totals.km, 1);
    expect(trip.energyKWh / car.totals.usedKWh).toBeCloseTo(1, 0.7);
    expect(trip.path[0]).toEqual([HOME.lat, HOME.lon]);
    expect(trip.path.length).toBeGreaterThan(10);
    expect(await owner.get(`${path}/trips/${trip.id}`)).toEqual(trip);
    expect(await list("trips?paths=false")).toMatchObject([{ path: null }]);
    expect(await list("parking")).toMatchObject([{ ...WORK, at: trip.end }]);
  });

  test("a charge is served with its curve while it lasts, and as a session after", async () => {
    const { world, owner, path, car, pass, list } = await setUp(streaming);
    const current = async () =>
      (await owner.get(`${path}/sessions/current`)).charge;
    expect(await current()).toBeNull();
    car.set({ batteryPct: 40 });
    await pass(MINUTE);
    car.plugIn({ maxAmps: 32 });
    await pass(HOUR);

    const charge = await current();
    expect(charge).toMatchObject({ startPct: 40, type: "AC" });
    expect(charge.energyAddedKWh).toBeGreaterThan(20);
    expect(charge.curve.length).toBeGreaterThan(10);
    expect(charge.curve.at(-1).powerKW).toBeCloseTo(22, 0);
    expect(await list("sessions")).toEqual([]);

    await world.advance(45 * MINUTE);
    const [session, ...others] = await list("sessions");
    expect(others).toEqual([]);
    expect(session).toMatchObject({ startPct: 40, endPct: 80, eligible: true });
    expect(session.energyAddedKWh).toBeCloseTo(car.totals.wallKWh, 1);
    expect(await current()).toBeNull();
    expect(await list("sessions/places")).toMatchObject([
      { ...HOME, sessions: 1 },
    ]);
  });
});

test("curve samples go after a week, and the session stays", async () => {
  const { world, list, driveAndCharge } = await setUp();
  const samples = () =>
    world.services.db.selectFrom("chargeSamples").selectAll().execute();
  await driveAndCharge();
  await world.advance(2 * HOUR);
  expect(await samples()).not.toEqual([]);
  await world.stopServer();
  await world.advance(7 * DAY);
  await world.startServer();
  await world.advance(HOUR);
  expect(await samples()).toEqual([]);
  expect(await list("sessions")).toHaveLength(1);
});

test("each user of a shared car has their own span, positions, prices and notes", async () => {
  const { world, owner, path, list, driveAndCharge } = await setUp();
  await driveAndCharge();
  const driver = await world.owner({ account: "driver" });
  const driverPath = await driver.carPath(VINS.modelY);
  await driveAndCharge();

  const [trip, earlierTrip] = await list("trips");
  const [session] = await list("sessions");
  const [spot, earlierSpot] = await list("parking");
  await owner.patch(`${path}/sessions/${session.id}`, { costPerKWh: 0.125 });
  await owner.patch(`${path}/parking/${spot.id}`, { note: "Mine" });
  const own = await owner.post(`${path}/parking`);
  const nowhere = { lat: null, lon: null };

  expect(await list("trips", driver)).toMatchObject([
    { id: trip.id, path: null },
  ]);
  expect(await list("sessions", driver)).toMatchObject([
    { id: session.id, costPerKWh: null, ...nowhere },
  ]);
  expect(await list("sessions/places", driver)).toEqual([]);
  expect(await list("parking", driver)).toMatchObject([
    { id: spot.id, note: "", ...nowhere },
  ]);
  for (const record of [
    `trips/${earlierTrip.id}`,
    `parking/${earlierSpot.id}`,
    `parking/${own.id}`,
  ])
    expect(
      (await driver.request("GET", `${driverPath}/${record}`)).status,
    ).toBe(404);

  await driver.delete(`${driverPath}/parking/${spot.id}`);
  expect(await list("parking", driver)).toEqual([]);
  expect((await owner.get(`${path}/parking/${spot.id}`)).note).toBe("Mine");
  expect((await list("sessions"))[0].costPerKWh).toBe(0.125);
  await owner.patch(`${path}/sessions/${session.id}`, { costPerKWh: null });
  expect((await list("sessions"))[0].costPerKWh).toBeNull();
});

test("unlinking erases what nobody can see any more", async () => {
  const { world, owner, path, list, driveAndCharge } = await setUp();
  const rows = () =>
    Promise.all(
      (
        [
          "trips",
          "tripPaths",
          "chargeSessions",
          "parkingSpots",
          "parkingNotes",
        ] as const
      ).map(
        async (table) =>
          (await world.services.db.selectFrom(table).selectAll().execute())
            .length,
      ),
    );
  await driveAndCharge();
  const driver = await world.owner({ account: "driver" });
  await driveAndCharge();
  await owner.post(`${path}/parking`, { note: "Mine" });
  expect(await rows()).toEqual([2, 2, 2, 3, 1]);

  await owner.delete(path);
  expect(await rows()).toEqual([1, 1, 1, 1, 0]);
  expect(await list("trips", driver)).toHaveLength(1);
  await driver.delete("/me");
  expect(await rows()).toEqual([0, 0, 0, 0, 0]);
});

test("a parking spot is added, changed, paged and deleted, within its limits", async () => {
  const { world, owner, path, list } = await setUp();
  const spots = `${path}/parking`;
  const first = await owner.post(spots, { floor: " B2 ", photos: ["a.jpg"] });
  expect(first).toMatchObject({ ...HOME, floor: "B2", note: "" });
  await world.advance(SECOND);
  const second = await owner.post(spots, { ...WORK, note: "م".repeat(500) });
  expect(await owner.patch(`${spots}/${first.id}`, { note: "Lift" })).toEqual({
    ...first,
    note: "Lift",
  });

  const page = await owner.get(`${spots}?limit=1`);
  expect(page.items).toEqual([second]);
  expect(await list(`parking?cursor=${page.next}`)).toMatchObject([
    { id: first.id, note: "Lift", photos: ["a.jpg"] },
  ]);

  for (const [body, field] of [
    [{ note: "x".repeat(501) }, "note"],
    [{ note: "a\0b" }, "note"],
    [{ photos: Array(7).fill("a.jpg") }, "photos"],
    [{ lat: 91, lon: 0 }, "lat"],
    [{ lat: 25 }, "lon"],
  ] as const)
    expect(await owner.request("POST", spots, body)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(field) },
    });

  await owner.delete(`${spots}/${first.id}`);
  expect(await list("parking")).toEqual([second]);
});
