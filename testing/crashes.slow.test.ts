import { setTimeout as pause } from "node:timers/promises";
import fc from "fast-check";
import { expect, test } from "vitest";
import { eventually } from "./program";
import {
  allPages,
  command,
  hasPostgres,
  snapshotShows,
  testSite,
} from "./testSite";

async function survivesKills(postgres: boolean, kills: number) {
  const site = await testSite({ postgres });
  let server = await site.serve();
  const { user, account, cars } = await site.owner(kills + 2);
  const [commanded, charging, ...draining] = cars;
  for (const { path } of cars)
    await snapshotShows(user, path, { batteryPct: 72 });
  for (const { path } of draining)
    await user.put(`${path}/rules/lowBattery`, {
      enabled: true,
      threshold: 20,
    });
  charging.car.plugIn();
  await snapshotShows(user, charging.path, { chargePhase: "charging" });

  const acknowledged = {
    commands: new Map<string, string>(),
    notes: [] as string[],
    alerts: new Set<string>(),
  };
  const send = async (place: string) => {
    const body = { command: "navigation_request", params: { value: place } };
    const reply = await user.request(
      "POST",
      `${commanded.path}/commands`,
      body,
      { "idempotency-key": place },
    );
    if (reply.body.code === "too_many_commands") return;
    const { id } = reply.body;
    expect(reply.status).toBeLessThan(300);
    expect(acknowledged.commands.get(place) ?? id).toBe(id);
    acknowledged.commands.set(place, id);
  };

  const moments = fc.sample(fc.noBias(fc.integer({ min: 0, max: 500 })), kills);
  for (const [round, moment] of moments.entries()) {
    // What the last kill cut short is sent again, as a phone would.
    if (round > 0) await send(`place-${round - 1}-0`);
    site.sim.expireAccessTokens(account);
    const clear =
      round % 3 === 0
        ? site.sim.fault({
            effect: "hang",
            acts: true,
            on: round % 2 ? "token" : "command",
          })
        : () => {};
    draining[round].car.set({ batteryPct: 15 });
    charging.car.set({
      energyAddedKWh: charging.car.state.energyAddedKWh + 0.1,
    });

    const untilKilled = async (
      step: (count: number) => Promise<unknown>,
      gapMs: number,
    ) => {
      for (let count = 0; !server.child.killed; count++) {
        await step(count).catch((error) => {
          if (!server.child.killed) throw error;
        });
        await pause(gapMs);
      }
    };
    await Promise.all([
      untilKilled(
        async (count) => count < 8 && send(`place-${round}-${count}`),
        40,
      ),
      untilKilled(async (count) => {
        const note = `note-${round}-${count}`;
        await user.post(`${commanded.path}/parking`, {
          lat: 25,
          lon: 55,
          note,
        });
        acknowledged.notes.push(note);
      }, 20),
      untilKilled(async () => {
        for (const { id } of (await user.get("/alerts")).items)
          acknowledged.alerts.add(id);
      }, 20),
      pause(moment).then(() => server.stop("SIGKILL")),
    ]);
    clear();
    server = await site.serve();
  }

  // PostgreSQL may take a moment to notice that the last server is dead.
  await eventually(async () =>
    expect(await command(user, commanded.path, "door_unlock")).toMatchObject({
      errorCode: null,
    }),
  );
  expect(
    (await user.get("/vehicles")).filter((link) => link.relinkRequired),
  ).toEqual([]);
  expect(site.sim.refreshCount(account)).toBeGreaterThan(0);

  const log = await eventually(async () => {
    const found = await allPages(user, `${commanded.path}/commands`);
    expect(found.filter(({ status }) => status === "pending")).toEqual([]);
    return found;
  });
  const rows = log.filter((row) => row.command === "navigation_request");
  expect(rows.map(({ id }) => id)).toEqual(
    expect.arrayContaining([...acknowledged.commands.values()]),
  );
  for (const { params, status, errorCode } of rows) {
    const acts = commanded.car.commands.filter((act) =>
      JSON.stringify(act.params).includes(`"${params.value}"`),
    );
    const allowed =
      status === "ok" ? [1] : errorCode === "outcome_unknown" ? [0, 1] : [0];
    expect(allowed, `${params.value}: ${status} ${errorCode}`).toContain(
      acts.length,
    );
  }
  expect(new Set(rows.map(({ params }) => params.value)).size).toBe(
    rows.length,
  );

  const notes = (await allPages(user, `${commanded.path}/parking`)).map(
    ({ note }) => note,
  );
  expect(notes).toEqual(expect.arrayContaining(acknowledged.notes));

  const alerts = await eventually(async () => {
    // A stream does not repeat what it said while the server was dead.
    for (const { car } of draining)
      car.set({ batteryPct: car.state.batteryPct > 12 ? 10 : 14 });
    const found = (await allPages(user, "/alerts")).filter(
      ({ type }) => type === "lowBattery",
    );
    expect(found.map(({ vehicleId }) => vehicleId).sort()).toEqual(
      draining.map(({ id }) => id).sort(),
    );
    return found;
  });
  expect(alerts.map(({ id }) => id)).toEqual(
    expect.arrayContaining([...acknowledged.alerts]),
  );

  charging.car.unplug();
  await eventually(async () =>
    expect(await allPages(user, `${charging.path}/sessions`)).toHaveLength(1),
  );
  expect(cars.flatMap(({ car }) => car.wakes)).toEqual([]);
}

test(
  "30 kills on SQLite lose nothing acknowledged, repeat nothing, and need no re-link",
  () => survivesKills(false, 30),
  300_000,
);

test.runIf(hasPostgres)(
  "so do 8 on PostgreSQL",
  () => survivesKills(true, 8),
  300_000,
);
