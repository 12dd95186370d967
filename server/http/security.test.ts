import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { LIVE_UNAUTHORIZED } from "@companion/core/live";
import { MINUTE } from "@companion/core/time";
import { expect, test } from "vitest";
import { Client } from "../../testing/client";
import { testWorld } from "../../testing/testWorld";
import type { World } from "../../testing/world";

/** Every route that needs no sign-in. Adding one here is a decision to publish it. */
const openRoutes = [
  "GET /.well-known/appspecific/com.tesla.3p.public-key.pem",
  "GET /healthz",
  "GET /live",
  "GET /maker/callback",
  "GET /openapi.json",
  "GET /server",
  "POST /auth/apple",
  "POST /auth/apple/callback",
  "POST /auth/invite",
];

/** A valid body for each list's own POST, and for changing one of its records. */
const bodies = {
  "/vehicles/:id/commands": { command: "flash_lights" },
  "/vehicles/:id/parking": { note: "level 2" },
  "/vehicles/:id/sessions": { costPerKWh: 1 },
  "/vehicles/:id/schedules": { days: [1], startTime: "01:00", targetPct: 80 },
  "/vehicles/:id/automations": {
    name: "Hot",
    conditions: [{ kind: "cabinTemp", op: "above", value: 69 }],
    actions: [{ kind: "notify", params: { text: "Hot" } }],
  },
};

/** Parameters that name nobody's record. */
const sharedParams = { type: "lowBattery", stationId: "1" };

async function worldAndRoutes() {
  const seen: {
    server: unknown;
    method: string;
    url: string;
    open: boolean;
  }[] = [];
  const watch = ({ fastify }: any) =>
    fastify.addHook("onRoute", ({ method, url, config }) => {
      for (const each of [method].flat())
        seen.push({
          server: fastify.server,
          method: each,
          url,
          open: config?.open === true,
        });
    });
  subscribe("fastify.initialization", watch);
  const world = await testWorld({ streaming: true }).finally(() =>
    unsubscribe("fastify.initialization", watch),
  );
  const routes = seen.filter(
    ({ server, method }) =>
      server === world.services.http.server && method !== "HEAD",
  );
  expect(routes.length).toBeGreaterThan(40);
  return { world, routes };
}

/** An owner with at least one record of every kind. */
async function ownerWithRecords(
  world: World,
  routes: { method: string; url: string }[],
) {
  const owner = await world.ownerOf({ model: "modelY" });
  const { user, car, path, id } = owner;
  await user.put(`${path}/rules/lowBattery`, { enabled: true, threshold: 70 });
  await world.advance(MINUTE);
  car.drive({ minutes: 3 });
  await world.advance(10 * MINUTE);
  car.set({ batteryPct: 30 });
  await world.advance(MINUTE);
  car.plugIn({ type: "DC" });
  await world.advance(4 * MINUTE);
  car.unplug();
  await world.advance(5 * MINUTE);
  for (const { method, url } of routes)
    if (method === "POST" && url in bodies)
      await user.post(url.replace(":id", id), bodies[url]);
  await world.advance(MINUTE);
  return owner;
}

function fill(url: string, values: Record<string, string>) {
  return url.replace(
    /:(\w+)/g,
    (_, name) => values[name] ?? sharedParams[name] ?? values.record,
  );
}

function bodyFor(method: string, list = "") {
  return method === "GET" || method === "DELETE"
    ? undefined
    : (bodies[list] ?? {});
}

test("every route but the listed ones refuses a missing, wrong or revoked token", async () => {
  const { world, routes } = await worldAndRoutes();
  const open = routes.filter((route) => route.open);
  expect(open.map(({ method, url }) => `${method} ${url}`).sort()).toEqual(
    openRoutes,
  );

  const { user: revoked, id } = await world.ownerOf();
  await revoked.delete("/auth/session");
  for (const caller of [
    world.nobody,
    new Client(() => world.url, "wrong"),
    revoked,
  ]) {
    for (const { method, url } of routes.filter((route) => !route.open)) {
      const { status, body } = await caller.request(
        method,
        fill(url, { id, record: "1" }),
        bodyFor(method),
      );
      expect([method, url, status, body.code]).toEqual([
        method,
        url,
        401,
        "unauthorized",
      ]);
    }
  }
});

test("every route refuses another user's car and records", async () => {
  const { world, routes } = await worldAndRoutes();
  const owner = await ownerWithRecords(world, routes);
  const stranger = await world.ownerOf();
  const commandsBefore = owner.car.commands.length;

  for (const { method, url } of routes.filter(({ url }) => /:id\b/.test(url))) {
    const { status } = await stranger.user.request(
      method,
      fill(url, { id: owner.id, record: "1" }),
      bodyFor(method, url),
    );
    expect([method, url, status]).toEqual([method, url, 404]);
  }

  const rightful: Parameters<Client["request"]>[] = [];
  for (const { method, url } of routes) {
    const record = [...url.matchAll(/\/:(\w+)/g)].find(
      ([, name]) => name !== "id" && !(name in sharedParams),
    );
    if (!record) continue;
    const list = url.slice(0, record.index);
    const listed = await owner.user.get(fill(list, { id: owner.id }));
    const [first] = listed.items ?? listed;
    expect(
      first,
      `ownerWithRecords must make a record for ${list}`,
    ).toBeDefined();
    const body = bodyFor(method, list);
    const { status } = await stranger.user.request(
      method,
      fill(url, { id: stranger.id, record: first.id }),
      body,
    );
    expect([method, url, status]).toEqual([method, url, 404]);
    rightful.push([
      method,
      fill(url, { id: owner.id, record: first.id }),
      body,
    ]);
  }

  for (const { method, url } of routes) {
    if (method !== "GET" || url === "/live") continue;
    const { body } = await stranger.user.request(
      method,
      fill(url, { id: stranger.id, record: "1" }),
    );
    expect(JSON.stringify(body), url).not.toMatch(
      new RegExp(`${owner.id}|${owner.vin}`),
    );
  }
  await world.advance(MINUTE);
  expect(owner.car.commands).toHaveLength(commandsBefore);

  // The same requests work for the owner, so each 404 above was a refusal.
  const deletes = ([method]: (typeof rightful)[number]) =>
    Number(method === "DELETE");
  for (const request of rightful.sort(
    (one, other) => deletes(one) - deletes(other),
  )) {
    const { status } = await owner.user.request(...request);
    expect(status, request.slice(0, 2).join(" ")).toBeLessThan(300);
  }
});

test("the live channel refuses a bad token, hides another user's car, and closes at sign-out", async () => {
  const world = await testWorld({ streaming: true });
  const [owner, stranger] = [await world.ownerOf(), await world.ownerOf()];
  for (const caller of [world.nobody, new Client(() => world.url, "wrong")]) {
    const live = await caller.live();
    expect(await live.closed).toBe(LIVE_UNAUTHORIZED);
    expect(live.messages).toEqual([]);
  }

  const [own, other] = [await owner.user.live(), await stranger.user.live()];
  await own.watch(owner.id);
  await other.watch(owner.id);
  await owner.user.post(`${owner.path}/commands`, { command: "door_unlock" });
  await world.advance(10_000);
  await Promise.all([own.watch(null), other.watch(null)]);
  expect(own.messages.map(({ type }) => type)).toEqual(
    expect.arrayContaining(["snapshot", "command"]),
  );
  expect(JSON.stringify(other.messages)).not.toMatch(
    new RegExp(`${owner.id}|"snapshot"|"command"`),
  );

  await owner.user.delete("/auth/session");
  expect(await own.closed).toBe(LIVE_UNAUTHORIZED);
});

test("no route answers a malformed request with a server error", async () => {
  const { world, routes } = await worldAndRoutes();
  const { user, id } = await world.ownerOf();
  for (const { method, url } of routes) {
    if (url === "/live" || (method === "DELETE" && !/Id$/.test(url))) continue;
    const path = fill(url, { id, record: "%F0%9F%9A%97'" });
    for (const body of bodyFor(method)
      ? [null, [], "text", { lat: "x", name: 1 }]
      : [undefined]) {
      const { status } = await user.request(
        method,
        `${path}?cursor=x&limit=-1&lat=x`,
        body,
      );
      expect(
        status,
        `${method} ${url} with ${JSON.stringify(body)}`,
      ).toBeLessThan(500);
    }
  }
});
