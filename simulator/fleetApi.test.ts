import { expect, test } from "vitest";
import { HOME, VINS } from ".";
import { HOUR, MINUTE, SECOND } from "./clock";
import { START, rig } from "./testing/rig";

test.each([
  [true, 200],
  [false, 408],
])(
  "with readsKeepAwake %s, a read at 10 minutes makes one at 20 a %i",
  async (readsKeepAwake, status) => {
    const { car, clock, read } = await rig();
    car.set({ readsKeepAwake });
    await clock.advance(10 * MINUTE);
    await read();
    await clock.advance(10 * MINUTE);
    expect((await read()).status).toBe(status);
  },
);

test("a wake takes its delay, and every answer below 500 is billed", async () => {
  const { sim, car, clock, call, read } = await rig();
  car.set({ wakeDelayMs: 20 * SECOND, sleepWording: "offline" });
  car.sleep();
  expect(
    (
      await call(`/api/1/vehicles/${car.vin}/wake_up`, undefined, {
        method: "POST",
      })
    ).response.state,
  ).toBe("offline");
  await clock.advance(19 * SECOND);
  expect((await read()).status).toBe(408);
  await clock.advance(SECOND);
  expect((await read()).status).toBe(200);
  expect(sim.billing).toMatchObject({
    data: 2,
    wakes: 1,
    usd: expect.closeTo(0.024),
  });
});

test("a position needs the endpoint, the scope and the owner's leave", async () => {
  const { sim, call, read } = await rig();
  const query = "?endpoints=drive_state%3Blocation_data";
  expect((await read(VINS.modelY, query)).response.drive_state.latitude).toBe(
    HOME.lat,
  );
  expect((await read()).response.drive_state).not.toHaveProperty("latitude");
  expect(
    (await read(VINS.model3, query)).response.drive_state,
  ).not.toHaveProperty("latitude");
  const token = (await sim.issueTokens("driver")).access_token;
  expect(
    (
      await call(
        `/api/1/vehicles/${VINS.modelY}/vehicle_data${query}`,
        undefined,
        { token },
      )
    ).status,
  ).toBe(403);
});

test("the proxy and the direct route differ as Tesla's do", async () => {
  const { car, signed, direct } = await rig();
  expect((await direct("door_unlock", {}, car.vin)).status).toBe(403);
  expect((await signed("charge_stop")).response.reason).toBe(
    "car could not execute command: not_charging",
  );
  expect((await direct("charge_stop")).response.reason).toBe("not_charging");
  expect(await signed("set_charge_limit")).toMatchObject({
    status: 400,
    response: { reason: "missing percent param" },
  });
  expect((await signed("navigation_request")).body.error).toMatch(/REST API/);
  expect(
    (await signed("set_charge_limit", { percent: 60 }, VINS.modelS)).status,
  ).toBe(400);
  expect(
    (await signed("set_charge_limit", { percent: 60 }, VINS.modelS)).status,
  ).toBe(200);
  car.set({ keyPaired: false });
  expect((await signed("door_unlock")).body.error).toMatch(/not been paired/);
  car.sleep();
  expect(await signed("door_unlock")).toMatchObject({
    status: 500,
    body: { error: expect.stringMatching(/asleep/) },
  });
  expect(car.commands).toEqual([]);
});

test("commands have real effects, refusals and false successes", async () => {
  const { car, signed } = await rig();
  const heat = () =>
    signed("remote_seat_heater_request", { seat_position: 1, level: 2 });
  expect((await heat()).response.reason).toMatch(/cabin comfort/);
  await signed("auto_conditioning_start");
  await heat();
  expect(
    (await signed("set_charge_limit", { percent: 45 })).response.result,
  ).toBe(true);
  await signed("actuate_trunk", { which_trunk: "rear" });
  await signed("actuate_trunk", { which_trunk: "rear" });
  expect(car.state).toMatchObject({ chargeLimitPct: 80, trunkOpen: false });
  expect(car.state.seatHeat[1]).toBe(2);
  expect(car.commands).toHaveLength(4);
});

test("a plugged car waits for its schedule, wakes and charges", async () => {
  const { car, clock, signed } = await rig();
  const schedule = {
    ...HOME,
    id: 7,
    enabled: true,
    start_enabled: true,
    start_time: 22 * 60,
    end_enabled: false,
  };
  expect(
    (await signed("add_charge_schedule", { ...schedule, days_of_week: "Tue" }))
      .status,
  ).toBe(400);
  await signed("add_charge_schedule", { ...schedule, days_of_week: "Monday" });
  car.plugIn();
  await clock.advance(10 * HOUR - SECOND);
  expect(car.state).toMatchObject({
    presence: "asleep",
    chargingState: "Stopped",
  });
  await clock.advance(SECOND);
  expect(car.state).toMatchObject({
    presence: "online",
    chargingState: "Charging",
  });
});

test("faults act or do not, as asked, and then run out", async () => {
  const { sim, car, signed, read } = await rig();
  sim.fault({ effect: "error", acts: true, times: 1 });
  expect((await signed("honk_horn")).status).toBe(503);
  sim.fault({ effect: "lostReply", command: "honk_horn", times: 1 });
  await expect(signed("honk_horn")).rejects.toThrow();
  sim.fault({ effect: "ignore", times: 1 });
  expect((await signed("honk_horn")).response.result).toBe(true);
  expect(car.commands).toHaveLength(2);

  sim.fault({ effect: "rateLimit", seconds: 37829, times: 1 });
  sim.fault({ effect: "stale", seconds: 60, times: 1 });
  sim.fault({ effect: "zeroFilled", times: 1 });
  expect((await read()).body).toBe("Retry in 37829 seconds");
  expect((await read()).response.charge_state.timestamp).toBe(START - MINUTE);
  expect((await read()).response.vehicle_state).toMatchObject({
    locked: false,
    odometer: 0,
  });
  expect((await read()).response.vehicle_state.locked).toBe(true);
});

test("a request counts as held until its time is up or its client leaves", async () => {
  const { sim, clock, signed, call } = await rig();
  sim.fault({ effect: "timeout" });
  const leaving = new AbortController();
  const left = call("/api/1/vehicles", undefined, {
    signal: leaving.signal,
  }).catch(() => "left");
  const reply = signed("door_unlock");
  await expect.poll(() => sim.heldRequests).toBe(2);
  leaving.abort();
  await left;
  await expect.poll(() => sim.heldRequests).toBe(1);
  await clock.advance(10 * SECOND);
  expect((await reply).body.error).toBe("context deadline exceeded");
  expect(sim.heldRequests).toBe(0);
});

test("the fourth wake in a minute is refused when limits are on", async () => {
  const { car, call } = await rig({ rateLimits: true });
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => call(`/api/1/vehicles/${car.vin}/wake_up`, {})),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 429,
  ]);
});

test("the control API makes cars, sets values and names a bad one", async () => {
  const { call } = await rig();
  const { body } = await call("/control/accounts", {
    cars: [{ model: "modelS", asleep: true }],
  });
  const path = `/control/cars/${body.vins[0]}`;
  const set = (values) =>
    call(`${path}?quietly=true`, values, { method: "PATCH" });
  expect((await set({ batteryPct: 19 })).body.state).toMatchObject({
    batteryPct: 19,
    presence: "asleep",
  });
  expect(await set({ batteryPct: 120 })).toMatchObject({
    status: 400,
    body: { error: expect.stringContaining("batteryPct") },
  });
  expect((await call(`${path}/plugIn`, {})).body.state.chargingState).toBe(
    "Charging",
  );
});
