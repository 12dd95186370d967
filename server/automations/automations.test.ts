import { automationLimits } from "@companion/core/automation";
import { DAY, HOUR, MINUTE, SECOND, toIso } from "@companion/core/time";
import { describe, expect, it } from "vitest";
import { HOME } from "../../simulator";
import { testWorld } from "../../testing/testWorld";
import type { LinkOptions, WorldOptions } from "../../testing/world";

const at = (time: string, days = [0, 1, 2, 3, 4, 5, 6]) => ({
  kind: "time",
  op: "at",
  value: { days, time },
});
const cold = { kind: "outsideTemp", op: "below", value: 5 };
const low = { kind: "battery", op: "below", value: 30 };
const home = {
  kind: "location",
  op: "inside",
  value: { lat: HOME.lat, lon: HOME.lon, radiusKm: 0.2 },
};
const climate = { kind: "auto_conditioning_start" };
const honk = { kind: "honk_horn" };
const notify = { kind: "notify", params: { text: "Hello" } };

/** The world starts on a Monday at 08:00 in Dubai. */
async function garage(
  options: WorldOptions & { link?: LinkOptions; asleep?: boolean } = {},
) {
  const world = await testWorld({
    ...options,
    settings: { MONTHLY_BUDGET_USD: "1000" },
  });
  const owner = await world.ownerOf({ asleep: options.asleep }, options.link);
  const { user, car, vin } = owner;
  const list = `${owner.path}/automations`;
  return {
    ...owner,
    world,
    list,
    async add(conditions: object[], actions: object[]) {
      const { id } = await user.post(list, {
        name: "Mine",
        conditions,
        actions,
      });
      return `${list}/${id}`;
    },
    async see(values: Parameters<typeof car.set>[0]) {
      await world.advance(SECOND);
      car.set(values);
      await world.services.polling.readNow(vin);
      await world.advance(SECOND);
    },
    sent: () => car.commands.map(({ name }) => name),
    notices: async () => (await user.get("/alerts?type=automation")).items,
  };
}

describe("running", () => {
  it("wakes the car only to act, at the very minute, on last night's temperature", async () => {
    const { world, user, car, path, add, see, notices } = await garage();
    await see({ outsideC: 3 });
    car.sleep();
    const one = await add(
      [at("09:32", [1, 2, 3, 4, 5]), cold],
      [climate, notify],
    );
    await world.advance(91 * MINUTE);
    expect(car.wakes).toEqual([]);

    await world.advance(2 * MINUTE);
    expect(car.wakes).toHaveLength(1);
    expect(car.state.climateOn).toBe(true);
    const { lastRun, ...automation } = await user.get(one);
    expect(automation).toMatchObject({
      lastResult: "ok",
      lastRunAt: "2027-01-04T05:32:00.000Z",
    });
    expect(lastRun.checks[1]).toMatchObject({ holds: true, value: 3 });
    expect(lastRun.checks[1].ageSeconds).toBeGreaterThan(90 * 60);
    expect((await user.get(`${path}/commands`)).items).toMatchObject([
      { source: "automation", sourceName: "Mine" },
    ]);
    expect(await notices()).toMatchObject([
      { values: { name: "Mine", text: "Hello" } },
    ]);
  });

  it("leaves a car that has never been read asleep, and says why", async () => {
    const { world, user, car, add } = await garage({ asleep: true });
    const one = await add([at("08:10"), cold], [climate]);
    await world.advance(HOUR);
    expect(car.wakes).toEqual([]);
    expect(await user.get(one)).toMatchObject({
      lastResult: "skipped",
      lastRun: {
        skipReason: "unknown",
        checks: [
          { holds: true },
          { holds: null, value: null, ageSeconds: null },
        ],
      },
    });
  });

  it("is not fired by saving, editing or enabling, nor while it is off", async () => {
    const { world, user, add, see, sent } = await garage();
    await see({ batteryPct: 25 });
    const one = await add([low], [honk]);
    await user.patch(one, { conditions: [{ ...low, value: 10 }] });
    await user.patch(one, { conditions: [low] });
    await see({ batteryPct: 50 });
    await user.patch(one, { enabled: false });
    await see({ batteryPct: 25 });
    await user.patch(one, { enabled: true });
    await world.advance(6 * MINUTE);
    expect(sent()).toEqual([]);

    await see({ batteryPct: 50 });
    await see({ batteryPct: 25 });
    await see({ batteryPct: 24 });
    expect(sent()).toEqual(["honk_horn"]);
  });

  it("finds no edge in a reply filled with zeros", async () => {
    const { world, add, see, sent } = await garage();
    await see({ outsideC: 20 });
    for (const condition of [cold, low, home, { ...home, op: "outside" }])
      await add([condition], [honk]);
    const clear = world.sim.fault({ effect: "zeroFilled" });
    await see({});
    clear();
    await see({});
    expect(sent()).toEqual([]);
  });

  it("stops at the first failure", async () => {
    const { user, add, see, sent, notices } = await garage();
    const one = await add(
      [low],
      [honk, { kind: "charge_start" }, climate, notify],
    );
    await see({ batteryPct: 25 });
    expect(await user.get(one)).toMatchObject({
      lastResult: "failed",
      lastRun: {
        done: 1,
        failure: { errorCode: "refused", refusal: "unplugged" },
      },
    });
    expect(sent()).toEqual(["honk_horn"]);
    expect(await notices()).toEqual([]);
  });

  it("goes on after starting a charge that is already complete", async () => {
    const { world, user, car, add, see, sent } = await garage();
    car.set({ batteryPct: 80 });
    car.plugIn({});
    await see({});
    const one = await add([at("08:01")], [{ kind: "charge_start" }, honk]);
    await world.advance(2 * MINUTE);
    expect((await user.get(one)).lastResult).toBe("ok");
    expect(sent()).toEqual(["honk_horn"]);
  });

  it("names a current that the attached charger cannot give", async () => {
    const { world, user, car, add, see } = await garage();
    car.plugIn({ maxAmps: 16 });
    await see({});
    const one = await add(
      [at("08:01")],
      [{ kind: "set_charging_amps", params: { charging_amps: 32 } }],
    );
    await world.advance(2 * MINUTE);
    expect((await user.get(one)).lastRun.failure.errorCode).toBe(
      "current_too_high",
    );
  });

  it("ends a chain of automations that set each other off", async () => {
    const { world, user, car, add, see, sent } = await garage();
    const charging = { kind: "chargeState", op: "is", value: "charging" };
    await see({ batteryPct: 40 });
    const stopper = await add([charging], [{ kind: "charge_stop" }]);
    await add([{ ...charging, value: "stopped" }], [{ kind: "charge_start" }]);
    car.plugIn({});
    await see({});
    await world.advance(30 * MINUTE);
    const count = sent().length;
    expect(count).toBeGreaterThanOrEqual(2);
    expect(count).toBeLessThanOrEqual(2 * automationLimits.runsPerHour);
    await world.advance(3 * HOUR);
    expect(sent()).toHaveLength(count);
    expect((await user.get(stopper)).lastRun.skipReason).toBe("too_often");
  });

  it.each(["switched off", "deleted"])(
    "does no more once it is %s",
    async (what) => {
      const { world, user, add, sent } = await garage({ asleep: true });
      const one = await add([at("08:01")], [climate, honk]);
      await world.advance(MINUTE + SECOND);
      await (what === "deleted"
        ? user.delete(one)
        : user.patch(one, { enabled: false }));
      await world.advance(MINUTE);
      expect(sent()).toEqual(["auto_conditioning_start"]);
    },
  );

  it("acts in a test run whatever the conditions, one run at a time", async () => {
    const { world, user, car, add, see, sent } = await garage();
    await see({ outsideC: 20 });
    car.sleep();
    const one = await add([cold], [honk]);
    await world.advance(HOUR);
    expect(await user.get(`${one}/checks`)).toMatchObject([
      { holds: false, value: 20, ageSeconds: 3601 },
    ]);
    expect(car.wakes).toEqual([]);

    await user.post(`${one}/test`);
    expect((await user.request("POST", `${one}/test`, {})).body.code).toBe(
      "already_running",
    );
    await world.advance(MINUTE);
    expect((await user.get(one)).lastRun).toMatchObject({
      test: true,
      result: "ok",
    });
    expect(sent()).toEqual(["honk_horn"]);
  });
});

describe("time", () => {
  it.each([
    ["go forward", "2027-03-27T23:00Z", "2027-03-28T01:30:00.000Z"],
    ["go back", "2027-10-30T23:00Z", "2027-10-31T00:30:00.000Z"],
  ])(
    "runs a 02:30 rule once on the night the clocks %s",
    async (_, start, expected) => {
      const { world, add, notices } = await garage({
        start,
        asleep: true,
        link: { timeZone: "Europe/Berlin" },
      });
      await add([at("02:30")], [notify]);
      await world.advance(2 * HOUR);
      await world.restart();
      await world.advance(3 * HOUR);
      expect(await notices()).toMatchObject([{ at: expected }]);
    },
  );

  it("follows the car to another time zone", async () => {
    const { world, user, path, add, notices } = await garage({ asleep: true });
    await add([at("08:30")], [notify]);
    await user.patch(path, { timeZone: "Asia/Riyadh" });
    await world.advance(2 * HOUR);
    expect(await notices()).toMatchObject([{ at: "2027-01-04T05:30:00.000Z" }]);
  });
});

describe("a restart", () => {
  it("neither repeats an edge nor loses one, and wakes nothing", async () => {
    const { world, car, add, see, notices } = await garage();
    await add([low], [notify]);
    await world.restart();
    await see({ batteryPct: 25 });
    car.sleep();
    await world.restart();
    await world.advance(HOUR);
    expect(await notices()).toHaveLength(1);
    expect(car.wakes).toEqual([]);
  });

  it.each([
    ["wakes", 0],
    ["holds back its reply", 1],
  ])("closes a run while the car %s, and repeats nothing", async (_, honks) => {
    const { world, user, add, sent, notices } = await garage({
      asleep: honks === 0,
    });
    world.sim.fault({ effect: "hang", on: "command", acts: true, times: 1 });
    const one = await add([at("08:01")], [notify, honk, climate]);
    await world.advance(MINUTE + SECOND);
    expect((await user.get(one)).lastRun).toMatchObject({
      result: null,
      done: 1,
    });

    await world.restart();
    expect((await user.get(one)).lastRun).toMatchObject({
      result: "failed",
      done: 1,
      failure: { errorCode: "run_interrupted" },
    });
    await world.advance(10 * MINUTE);
    expect(sent()).toHaveLength(honks);
    expect(await notices()).toHaveLength(1);
  });

  it.each([
    [3 * MINUTE, "ok", 1],
    [3 * HOUR, "skipped", 0],
  ])(
    "after %i ms without a server, records %s",
    async (downMs, lastResult, runs) => {
      const { world, user, car, add } = await garage({ asleep: true });
      const one = await add([at("08:01")], [honk]);
      await world.stopServer();
      await world.advance(downMs);
      await world.startServer();
      await world.advance(MINUTE);
      expect((await user.get(one)).lastResult).toBe(lastResult);
      expect(car.wakes).toHaveLength(runs);

      await world.advance(DAY);
      expect(car.commands).toHaveLength(runs + 1);
      expect((await user.get(one)).lastRunAt).toBe(
        toIso(Date.parse("2027-01-05T08:01+04:00")),
      );
    },
  );
});

describe("access", () => {
  it("runs nothing for a link that is cut off, nor when it comes back", async () => {
    const { world, user, account, add, see, sent, notices } = await garage();
    const one = await add([at("08:30")], [notify, honk]);
    world.sim.revoke(account);
    world.sim.expireAccessTokens(account);
    await see({ batteryPct: 25 });
    await world.advance(HOUR);
    expect((await user.request("POST", `${one}/test`, {})).body.code).toBe(
      "relink_required",
    );
    expect((await user.get(one)).lastRun).toBeNull();
    await world.link(user, { account });
    await see({});
    expect(await notices()).toEqual([]);
    expect(sent()).toEqual([]);
  });

  it("tells a driver who may not see the position nothing of it", async () => {
    const { world, user, vin, add, see } = await garage();
    const owners = await add([{ ...home, op: "outside" }], [notify]);
    const { id: account } = world.sim.addAccount({});
    world.sim.share(vin, account, { access: "DRIVER" });
    const driver = await world.owner({ account });
    const list = `${await driver.carPath(vin)}/automations`;
    const body = {
      name: "Gone",
      conditions: [{ ...home, op: "outside" }],
      actions: [notify],
    };
    const { id } = await driver.post(list, body);
    await world.link(driver, {
      account,
      scopes: [
        "openid",
        "offline_access",
        "vehicle_device_data",
        "vehicle_cmds",
      ],
    });

    await see({ lat: HOME.lat + 1 });
    expect((await user.get(owners)).lastResult).toBe("ok");
    expect(await driver.get(list)).toMatchObject([{ lastRun: null }]);
    expect(await driver.get(`${list}/${id}/checks`)).toMatchObject([
      { holds: null, value: null },
    ]);
    expect((await driver.request("POST", list, body)).status).toBe(403);
    for (const method of ["GET", "PATCH", "DELETE"]) {
      const foreign = `${list}/${owners.split("/").at(-1)}`;
      expect(
        (
          await driver.request(
            method,
            foreign,
            method === "PATCH" ? {} : undefined,
          )
        ).status,
      ).toBe(404);
    }
  });
});

describe("input", () => {
  it("is refused with the field's name", async () => {
    const { user, list } = await garage();
    const good = { name: "Mine", conditions: [low], actions: [honk] };
    for (const [field, fault] of Object.entries({
      name: { name: "  " },
      conditions: { conditions: [at("07:00"), at("08:00")] },
      "conditions.0.value.time": { conditions: [at("24:00")] },
      "conditions.0.value.days": { conditions: [at("07:00", [])] },
      "conditions.0.value": { conditions: [{ ...low, value: 101 }] },
      "conditions.0.op": { conditions: [{ ...low, op: "inside" }] },
      actions: { actions: [] },
      "actions.0.kind": {
        actions: [{ kind: "speed_limit_activate", params: { pin: "1234" } }],
      },
      "actions.0.params.percent": {
        actions: [{ kind: "set_charge_limit", params: { percent: 45 } }],
      },
      "actions.1.params.text": { actions: [honk, { kind: "notify" }] },
    })) {
      const { status, body } = await user.request("POST", list, {
        ...good,
        ...fault,
      });
      expect([status, body.message.split(":")[0]]).toEqual([400, field]);
    }
    expect(await user.get(list)).toEqual([]);
  });

  it("keeps what a change leaves out, and is limited in number", async () => {
    const { user, list, add } = await garage();
    const one = await add([low], [honk]);
    await user.patch(one, { enabled: false });
    expect(await user.patch(one, { name: " صباح " })).toMatchObject({
      name: "صباح",
      enabled: false,
      conditions: [low],
      actions: [honk],
    });
    const body = { name: "Other", conditions: [cold], actions: [notify] };
    expect(await user.put(one, body)).toMatchObject({ ...body, enabled: true });

    const replies = await Promise.all(
      Array.from({ length: automationLimits.perVehicle }, () =>
        user.request("POST", list, body),
      ),
    );
    expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
      { body: { code: "too_many_automations" } },
    ]);
  });
});
