import { execFileSync } from "node:child_process";
import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { VINS } from "../simulator";
import { Client } from "../testing/client";
import { eventually } from "../testing/program";
import { freshStorage } from "../testing/storage";
import {
  allPages,
  command,
  hasPostgres,
  snapshotShows,
  testSite,
} from "../testing/testSite";

test("a fault at start-up is one line that names the setting", async () => {
  const site = await testSite();
  const server = await site.serve();
  const elsewhere = { DATA_DIR: join(site.folder, "other") };
  const faults = [
    [{ TESLA_CLIENT_ID: " " }, /^TESLA_CLIENT_ID is missing/],
    [{ PORT: "eighty" }, /^PORT must be a port number/],
    [
      { ...elsewhere, PORT: new URL(server.url).port },
      /^PORT \d+ is already in use/,
    ],
    [{}, /^DATA_DIR .* is in use by another server/],
    [
      { DATA_DIR: join(site.folder, "encryption.key") },
      /^DATA_DIR .* cannot be written to/,
    ],
    [
      { DATABASE_URL: site.sim.url.replace("http", "postgres") },
      /^DATABASE_URL: /,
    ],
  ] as const;
  for (const [changes, line] of faults) {
    const { status, output } = await site.run(["serve"], changes).result();
    expect([status, output.trimEnd().split("\n")]).toEqual([
      1,
      [expect.stringMatching(line)],
    ]);
  }
  expect(await server.stop("SIGTERM")).toBe(0);
}, 120_000);

test("an invite signs a person in once, and one for an account leads back to it", async () => {
  const site = await testSite();
  const server = await site.serve({ SIGNUP: "invite" });
  const redeem = async (...options: string[]) => {
    const { output } = await site.run(["invite", ...options]).result();
    expect(output).toContain("▄");
    const code = /#invite=(\S+)/.exec(output)![1];
    const { token } = await site.nobody.post("/auth/invite", { invite: code });
    expect(
      (await site.nobody.request("POST", "/auth/invite", { invite: code }))
        .status,
    ).toBe(403);
    return (await new Client(() => server.url, token).get("/me")).id;
  };
  const id = await redeem("--without-apple");
  expect(await redeem("--user", ` ${id.toUpperCase()}`)).toBe(id);
  expect(await site.run(["invite", "--user", "nobody"]).result()).toEqual({
    status: 1,
    output: expect.stringContaining(id),
  });
});

test.each(hasPostgres ? [false, true] : [false])(
  "a backup of a busy server restores with no re-link (PostgreSQL: %s)",
  async (postgres) => {
    const site = await testSite({ postgres });
    const server = await site.serve();
    const { user, path } = await site.owner();
    const park = (note: string) =>
      user.post(`${path}/parking`, { lat: 25, lon: 55, note });
    await park("before the backup");
    const folder = join(site.folder, "backups/first");
    const backup = site.run(["backup", folder]);
    for (let count = 0; count < 1000 && backup.child.exitCode === null; count++)
      await park("meanwhile");
    expect(await backup.result()).toMatchObject({ status: 0 });
    expect((await site.run(["backup", folder]).result()).output).toMatch(
      /exists already/,
    );
    await server.stop();

    let DATABASE_URL: string | undefined;
    if (postgres) {
      const empty = await freshStorage();
      onTestFinished(empty.remove);
      ({ DATABASE_URL } = empty.settings);
      execFileSync("pg_restore", [
        "--no-owner",
        `--dbname=${DATABASE_URL}`,
        join(folder, "companion.dump"),
      ]);
    }
    const restored = await site.serve({ DATA_DIR: folder, DATABASE_URL });
    expect(
      (await allPages(user, `${path}/parking`)).map(({ note }) => note),
    ).toContain("before the backup");
    expect(await command(user, path, "door_unlock")).toMatchObject({
      status: "ok",
    });
    await restored.stop();
  },
);

test("the demo takes no real setting, opens with history, and survives a restart", async () => {
  const site = await testSite();
  writeFileSync(join(site.folder, "index.html"), "the app");
  writeFileSync(join(site.folder, ".env"), "SIGNUP=nonsense");
  const start = async () => {
    const program = site.run(["demo"], {
      WEB_DIR: site.folder,
      DATABASE_URL: "nonsense",
      TESLA_API_URL: "nonsense",
    });
    const app = await program.printed(
      /The app: +(http:\/\/127\.0\.0\.1:\d+)\/app\/\n/,
    );
    const simulator = await program.printed(/The simulator: +(\S+)\/\n/);
    return { program, app, simulator: new Client(() => simulator) };
  };
  let demo = await start();
  const nobody = new Client(() => demo.app);
  expect(await nobody.get("/app/")).toBe("the app");
  expect(await nobody.get("/server")).toMatchObject({ simulated: true });
  const { token } = await nobody.post(
    "/auth/apple",
    await demo.simulator.post("/control/apple-token", { sub: "owner" }),
  );
  const user = new Client(() => demo.app, token);
  const { url } = await user.post("/maker/link");
  const { code, state } = await demo.simulator.post("/control/consent", {
    url,
    account: "owner",
  });
  await user.post("/maker/link/complete", { code, state });
  const [streamed, polled] = [
    await user.carPath(VINS.modelY),
    await user.carPath(VINS.modelS),
  ];
  await snapshotShows(user, streamed, { feed: "streaming" });
  await snapshotShows(user, polled, {
    feed: expect.stringMatching(/polling|resting/),
  });
  await eventually(async () =>
    expect((await user.get(`${streamed}/trips`)).items).not.toEqual([]),
  );

  expect(await demo.program.stop("SIGINT")).toBe(0);
  demo = await start();
  expect(await command(user, streamed, "door_unlock")).toMatchObject({
    status: "ok",
  });
  expect(existsSync(join(site.folder, "companion.sqlite"))).toBe(false);
});
