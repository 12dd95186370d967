import { HOUR, MINUTE, SECOND } from "@companion/core/time";
import { describe, expect, test } from "vitest";
import { HOME } from "../../simulator";
import { testWorld } from "../../testing/testWorld";

async function setUp({ streaming = true, model = "modelY" as any } = {}) {
  const world = await testWorld({ streaming });
  const owner = await world.ownerOf({ model });
  await world.advance(MINUTE);
  const { user, car, path, vin } = owner;
  return {
    ...owner,
    world,
    alerts: async (who = user) => (await who.get("/alerts")).items,
    rule: async (type) =>
      (await user.get(`${path}/rules`)).find((rule) => rule.type === type),
    /** Changes the car, and lets the server hear of it. */
    async change(values) {
      car.set(values);
      if (streaming) await world.advance(2 * MINUTE);
      else await world.services.polling.readNow(vin);
    },
    async share(options = {}, linkOptions = {}) {
      const { id: account } = world.sim.addAccount({});
      world.sim.share(vin, account, options);
      return { account, user: await world.owner({ account, ...linkOptions }) };
    },
    async notify(count) {
      const link = await world.services.links.byId.get(owner.id);
      for (let index = 0; index < count; index++)
        await world.services.alerts.notify(link, {
          name: "Morning",
          text: `<b>${index}</b>`,
        });
    },
  };
}

describe("rules", () => {
  test("are all on, with the defaults; a change keeps what it leaves out", async () => {
    const { user, path, id, rule } = await setUp();
    expect(await user.get(`${path}/rules`)).toMatchObject(
      Object.entries({
        lowBattery: 20,
        chargeComplete: null,
        tirePressure: 2.6,
        speed: 120,
        unlocked: 10,
        sentry: null,
      }).map(([type, threshold]) => ({
        type,
        threshold,
        vehicleId: id,
        enabled: true,
        silences: [],
        caveat: null,
      })),
    );
    const put = (body) => user.put(`${path}/rules/speed`, body);
    await put({ enabled: true, threshold: 100 });
    await put({ enabled: false });
    expect(await rule("speed")).toMatchObject({
      enabled: false,
      threshold: 100,
    });
    expect((await put({ enabled: true, threshold: null })).threshold).toBe(120);
  });

  test("bad input is refused, with the field's name", async () => {
    const { user, path, rule } = await setUp({ streaming: false });
    for (const [type, body, field] of [
      ["lowBattery", { enabled: true, threshold: 101 }, "threshold"],
      ["lowBattery", { enabled: true, threshold: 20.5 }, "threshold"],
      ["lowBattery", { enabled: true, threshold: "25" }, "threshold"],
      ["tirePressure", { enabled: true, threshold: 38 }, "threshold"],
      ["sentry", { enabled: true, threshold: 1 }, "threshold"],
      ["speed", { threshold: 100 }, "enabled"],
      ["weather", { enabled: true }, "type"],
    ] as const) {
      const reply = await user.request("PUT", `${path}/rules/${type}`, body);
      expect([reply.status, reply.body.message.split(":")[0]]).toEqual([
        400,
        field,
      ]);
    }
    expect((await rule("lowBattery")).threshold).toBe(20);
  });

  test("say what a polled or older car cannot tell", async () => {
    const polled = await setUp({ streaming: false });
    expect((await polled.rule("speed")).caveat).toBe("polled");
    expect((await polled.rule("sentry")).caveat).toBe("polled");
    await polled.change({
      tireFl: null,
      tireFr: null,
      tireRl: null,
      tireRr: null,
    });
    expect((await polled.rule("tirePressure")).caveat).toBe("not_reported");
    await polled.world.services.fleet.learn(polled.vin, { sentry: false });
    expect((await polled.rule("sentry")).caveat).toBe("not_available");
  });
});

describe.each([
  ["streamed", true],
  ["polled", false],
])("a %s car", (_, streaming) => {
  test("acceptance 7: 24 % under a rule of 25 % alerts once, also across a restart", async () => {
    const { world, user, path, id, car, change, alerts, rule } = await setUp({
      streaming,
    });
    await user.put(`${path}/rules/lowBattery`, {
      enabled: true,
      threshold: 25,
    });
    const live = await user.live();
    await change({ batteryPct: 24 });
    await live.watch(null);
    expect(live.messages.filter((m) => m.type === "alertNews")).toHaveLength(1);

    await world.restart();
    await change({ batteryPct: 23 });
    const [alert, ...others] = await alerts();
    const { id: ruleId, silences } = await rule("lowBattery");
    expect(others).toEqual([]);
    expect(alert).toMatchObject({
      type: "lowBattery",
      vehicleId: id,
      ruleId,
      message: "Battery at 24 %, below 25 %",
      values: { batteryPct: 24, threshold: 25 },
      suppressed: 1,
    });
    expect(Date.parse(silences[0].until) - Date.parse(alert.at)).toBe(
      30 * MINUTE,
    );

    await world.advance(31 * MINUTE);
    expect((await rule("lowBattery")).silences).toEqual([]);
    await change({ batteryPct: 21 });
    expect(await alerts()).toHaveLength(2);
    expect(car.wakes).toEqual([]);
  });

  test("left unlocked and awake, it is read once more first", async () => {
    const { world, car, change, alerts } = await setUp({ streaming });
    await change({ locked: false, sleepAfterMs: HOUR });
    await world.advance(11 * MINUTE);
    const [alert] = await alerts();
    expect(alert).toMatchObject({
      type: "unlocked",
      values: { lastSeenAt: null },
    });
    expect(car.calls).toContainEqual(
      expect.objectContaining({ kind: "data", at: Date.parse(alert.at) }),
    );
  });

  test("left unlocked and asleep, it alerts across a restart without being woken", async () => {
    const { world, car, change, alerts } = await setUp({ streaming });
    await change({ locked: false });
    car.sleep();
    await world.advance(3 * MINUTE);
    await world.restart();
    await world.advance(3 * HOUR);
    expect(await alerts()).toMatchObject([
      { type: "unlocked", values: { lastSeenAt: expect.any(String) } },
    ]);
    expect([car.wakes, car.state.presence]).toEqual([[], "asleep"]);
  });

  test("a charge has an expected finish, and then one alert that names it", async () => {
    const { world, user, path, car, change, alerts } = await setUp({
      streaming,
    });
    const charges = async () => (await user.get("/alerts/news")).charges;
    car.plugIn();
    await change({});
    const [charge] = await charges();
    expect(charge.limitPct).toBe(80);

    await user.put(`${path}/rules/chargeComplete`, { enabled: false });
    expect(await charges()).toEqual([]);
    await user.put(`${path}/rules/chargeComplete`, { enabled: true });

    await world.advance(2 * HOUR);
    const [alert, ...others] = await alerts();
    expect([others, await charges()]).toEqual([[], []]);
    expect(alert.values).toMatchObject({
      batteryPct: 80,
      startedAt: charge.startedAt,
    });
    expect(
      Math.abs(Date.parse(alert.at) - Date.parse(charge.finishAt)),
    ).toBeLessThan(6 * MINUTE);
  });

  test("a fast drive on a soft tyre raises each alert once", async () => {
    const { world, car, change, alerts } = await setUp({ streaming });
    car.drive({ minutes: 20, speedKmh: 135 });
    await change({ tireRl: 2.3 });
    await world.advance(HOUR);
    const types = (await alerts()).map(({ type }) => type);
    expect(types.sort()).toEqual(["speed", "tirePressure"]);
  });
});

test("zero-filled and outdated replies neither fire nor re-arm", async () => {
  const { world, car, change, alerts } = await setUp({ streaming: false });
  await change({ batteryPct: 15, sleepAfterMs: 9 * HOUR });
  await world.advance(40 * MINUTE);
  world.sim.fault({ effect: "zeroFilled", times: 1 });
  await change({});
  await world.advance(SECOND);
  await change({ batteryPct: 15 });
  world.sim.fault({ effect: "stale", seconds: 600 });
  await change({ tireFl: 2 });
  expect((await alerts()).map(({ type }) => type)).toEqual(["lowBattery"]);
  expect(car.wakes).toEqual([]);
});

test("when Tesla refuses the last check, an unlocked car still alerts, as last seen", async () => {
  const { world, change, alerts } = await setUp({ streaming: false });
  await change({ locked: false });
  world.sim.fault({ effect: "billing" });
  await world.advance(11 * MINUTE);
  expect(await alerts()).toMatchObject([
    { type: "unlocked", values: { lastSeenAt: expect.any(String) } },
  ]);
});

test("a restart while the car sleeps neither repeats an alert nor wakes the car", async () => {
  const { world, car, change, alerts } = await setUp({ streaming: false });
  await change({ batteryPct: 19, drainPctPerDay: 0 });
  await world.advance(HOUR);
  await world.restart();
  await world.advance(8 * HOUR);
  expect(await alerts()).toHaveLength(1);
  expect([car.wakes, car.state.presence]).toEqual([[], "asleep"]);
});

describe("a shared car", () => {
  test("each user has their own rules, and a position only if they may see it", async () => {
    const { world, user, path, car, change, alerts, share } = await setUp();
    const driver = await share({ hidePrivate: true });
    await user.put(`${path}/rules/lowBattery`, { enabled: false });
    await change({ batteryPct: 10, sentryMode: true });
    car.sentryEvent("panic");
    await world.advance(MINUTE);

    const [own, ...rest] = await alerts();
    expect(rest).toEqual([]);
    expect(own).toMatchObject({ values: { severity: "panic" }, ...HOME });
    expect(await alerts(driver.user)).toMatchObject([
      { type: "sentry", lat: null, lon: null },
      { type: "lowBattery", lat: null, lon: null },
    ]);
    for (const [method, route] of [
      ["GET", `/alerts/${own.id}`],
      ["POST", `/alerts/${own.id}/read`],
      ["GET", `${path}/rules`],
    ])
      expect((await driver.user.request(method, route)).status).toBe(404);
  });

  test("a stored position is withheld once the grant no longer covers it", async () => {
    const { world, user, account, change, alerts } = await setUp();
    await change({ batteryPct: 10 });
    expect((await alerts())[0].lat).toBeCloseTo(HOME.lat);
    await world.link(user, { account, scopes: ["vehicle_device_data"] });
    const [{ id, ...alert }] = await alerts();
    const { alerts: news } = await user.get("/alerts/news");
    for (const view of [alert, news[0], await user.get(`/alerts/${id}`)])
      expect(view).toMatchObject({ lat: null, lon: null });
  });

  test("someone who has lost access gets nothing", async () => {
    const { world, vin, car, change, alerts, share } = await setUp();
    const driver = await share();
    const [{ id }] = await driver.user.get("/vehicles");
    await world.services.db
      .updateTable("links")
      .set({ cutOff: "relink", cutOffAt: world.clock.now() })
      .where("id", "=", id)
      .execute();
    await world.services.fleet.refresh(vin);
    await change({ batteryPct: 10 });
    car.plugIn();
    await change({});
    const link = await world.services.links.byId.get(id);
    await world.services.alerts.notify(link, { name: "a", text: "b" });
    expect(await alerts()).toHaveLength(1);
    expect(await driver.user.get("/alerts/news")).toEqual({
      alerts: [],
      charges: [],
    });
  });
});

describe("the inbox", () => {
  test("is paged and filtered, and goes with the car", async () => {
    const { user, path, change, notify, alerts } = await setUp();
    await change({ batteryPct: 10 });
    await notify(5);
    const first = await user.get("/alerts?limit=4");
    const second = await user.get(`/alerts?limit=4&cursor=${first.next}`);
    const all = [...first.items, ...second.items];
    expect([new Set(all.map(({ id }) => id)).size, second.next]).toEqual([
      6,
      null,
    ]);
    expect((await user.get("/alerts?type=lowBattery")).items).toEqual([all[5]]);
    await user.delete(path);
    expect(await alerts()).toEqual([]);
  });

  test("a device gets each unread alert once, even those of the same millisecond", async () => {
    const { user, notify } = await setUp({ streaming: false });
    const news = async (after) =>
      (await user.get(`/alerts/news?after=${after}`)).alerts;
    await notify(2);
    const [newest, oldest] = await news(0);
    expect(newest).toMatchObject({
      type: "automation",
      ruleId: null,
      values: { name: "Morning", text: "<b>1</b>" },
    });
    expect(await news(newest.sequence)).toEqual([]);

    expect(await user.post(`/alerts/${oldest.id}/read`)).toEqual({
      count: 1,
      through: newest.sequence,
    });
    await notify(1);
    expect(await news(newest.sequence)).toHaveLength(1);
    await user.post("/alerts/read", { through: newest.sequence });
    expect((await user.get("/alerts/unread")).count).toBe(1);
  });
});
