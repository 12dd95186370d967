import { expect, test } from "vitest";
import { eventually } from "../../testing/program";
import { testWorld } from "../../testing/testWorld";
import { MAX_BODY_BYTES } from "./limits";

const POLICY_VIOLATION = 1008;
const TOO_BIG = 1009;

test("a request that is too large, too deep or malformed gets a 4xx that names the fault", async () => {
  const world = await testWorld();
  const { user, path } = await world.ownerOf();
  const post = async (body: unknown) => {
    const reply = await user.request("POST", `${path}/parking`, body);
    return `${reply.status} ${reply.body.code} ${reply.body.message}`;
  };
  expect(await post({ note: "x".repeat(MAX_BODY_BYTES) })).toMatch(
    /^413 too_large/,
  );
  expect(
    await post({ note: JSON.parse("[".repeat(11) + "]".repeat(11)) }),
  ).toMatch(/^400 .* nested deeper than 10/);
  expect(await post({ note: "a\0b" })).toMatch(
    /^400 invalid_request note: .*NUL/,
  );
  expect(await post({ lat: "north", lon: 55 })).toMatch(
    /^400 invalid_request lat:/,
  );
  expect(
    (await user.request("GET", `${path}/trips?limit=100000`)).body.message,
  ).toMatch(/^limit:/);
  expect((await user.request("GET", "/vehicles/%00/trips")).status).toBe(400);
  expect((await user.request("GET", "/vehicles/%zz")).status).toBe(400);
});

test("each user has a rate of their own, and a forged address does not reset a stranger's", async () => {
  const world = await testWorld({ settings: { RATE_LIMIT_PER_MINUTE: "100" } });
  const [busy, quiet] = [
    await world.signIn("busy"),
    await world.signIn("quiet"),
  ];
  for (let count = 0; count < 100; count++) await busy.get("/me");
  expect(await busy.request("GET", "/me")).toMatchObject({
    status: 429,
    headers: { "retry-after": expect.any(String) },
    body: { code: "too_many_requests" },
  });
  await quiet.get("/me");

  let status = 0;
  for (let count = 0; count <= 100 && status !== 429; count++)
    ({ status } = await world.nobody.request(
      "POST",
      "/auth/invite",
      { invite: "WRONG" },
      { "x-forwarded-for": `192.0.2.${count}` },
    ));
  expect(status).toBe(429);
});

test("the live channel limits sockets, message size and message rate", async () => {
  const world = await testWorld({ expectErrors: true });
  const user = await world.signIn();
  const sockets = [];
  for (let count = 0; count < 20; count++) sockets.push(await user.live());
  expect(await (await user.live()).closed).toBe(POLICY_VIOLATION);

  const [large, chatty, garbled] = sockets;
  large.socket.send("x".repeat(2000));
  garbled.socket.send("{");
  for (let count = 0; count <= 100; count++)
    chatty.socket.send(JSON.stringify({ type: "watch", vehicleId: null }));
  const [tooBig, ...others] = await Promise.all([
    large.closed,
    chatty.closed,
    garbled.closed,
  ]);
  expect([TOO_BIG, 1006]).toContain(tooBig);
  expect(others).toEqual([POLICY_VIOLATION, POLICY_VIOLATION]);
});

test("a live client that stops reading is dropped, not buffered for", async () => {
  const world = await testWorld();
  const user = await world.signIn();
  const { id } = await user.get("/me");
  (await user.live()).socket.pause();
  await eventually(() => {
    for (let count = 0; count < 1000; count++)
      world.services.live.changed(id, "x".repeat(5000));
    expect(world.services.http.websocketServer.clients.size).toBe(0);
  });
});
