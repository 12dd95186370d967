import { MINUTE } from "@companion/core/time";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { testWorld } from "../testing/testWorld";

test("logs hold no token, PIN or position, whatever fails", async () => {
  const world = await testWorld({ streaming: true, expectErrors: true });
  const { db, grants, log } = world.services;
  log.level = "debug";
  const place = { lat: 24.987654, lon: 54.123456 };
  const { user, car, path, account } = await world.ownerOf({ state: place });
  const { id: userId } = await user.get("/me");
  const secrets = [
    user.token,
    world.settings.TESLA_CLIENT_SECRET,
    "oauth-code",
    '"4817"',
    "24.98",
    "54.12",
  ];
  const withPin = { command: "speed_limit_activate", params: { pin: "4817" } };

  for (const effect of ["refuse", "error", "outage", "lostReply"] as const) {
    secrets.push((await grants.access(userId)).token);
    world.sim.expireAccessTokens(account);
    world.sim.fault({ effect });
    await user.post(`${path}/commands`, withPin);
    await world.advance(2 * MINUTE);
    world.sim.clearFaults();
  }
  await user.request("GET", "/maker/callback?code=oauth-code&state=x");
  await user.request("GET", `/stations?lat=${place.lat}&lon=${place.lon}`);
  await user.request("GET", `/nowhere?lat=${place.lat}`);

  // PostgreSQL's error for this repeats the whole row.
  await sql`delete from "parkingSpots"`.execute(db);
  await sql`alter table "parkingSpots" add column "impossible" integer check ("impossible" is not null)`.execute(
    db,
  );
  expect((await user.request("POST", `${path}/parking`, place)).status).toBe(
    500,
  );
  car.drive({ minutes: 1, speedKmh: 10 });
  await world.advance(5 * MINUTE);

  expect(world.logs).toContainEqual(
    expect.objectContaining({ msg: "request failed" }),
  );
  const text = JSON.stringify(world.logs);
  for (const secret of secrets) expect(text).not.toContain(secret);
});
