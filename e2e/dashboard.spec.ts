import { MINUTE } from "@companion/core/time";
import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

inBothLanguages((language) => {
  test("acceptance 2: ten minutes on the Dashboard leave a sleeping car asleep", async ({
    page,
    owner,
    world,
    t,
  }) => {
    await expect
      .poll(
        async () => (await owner.api.get(`${owner.path}/snapshot`)).batteryPct,
      )
      .not.toBeNull();
    owner.car.sleep();
    await owner.open();
    const asleepSince = t("shell.freshness.asleep", { time: "" }).trim();
    await expect(page.getByTestId("data-age")).toContainText(asleepSince);

    owner.car.clearLog();
    for (let step = 0; step < 20; step++) {
      // Only the server's time is moved, so the heartbeat that says "still watching" is prompted.
      await page.evaluate(() => dispatchEvent(new Event("visibilitychange")));
      await world.advance(MINUTE / 2);
    }
    await page.reload();

    await expect(page.getByTestId("data-age")).toContainText(asleepSince);
    await expect(page.getByTestId("vehicle-state")).toHaveText(
      t("shell.state.asleep"),
    );
    await expect(page.getByTestId("wake")).toBeEnabled();
    expect((await owner.api.get(`${owner.path}/commands`)).items).toEqual([]);
    expect(owner.car.wakes).toEqual([]);
    expect(owner.car.calls.filter(({ kind }) => kind === "data")).toEqual([]);
    await screenshot(page, `asleep-${language}`);
  });

  test("acceptance 12: without a network the last data stays, marked stale, until it returns", async ({
    page,
    context,
    owner,
    t,
  }) => {
    await owner.open();
    await expect(page.getByTestId("battery-level")).toContainText("72");
    await expectAccessible(page);

    await context.setOffline(true);
    await expect(page.getByTestId("stale-badge")).toHaveText(
      t("shell.connection.stale"),
    );
    await expect(page.getByTestId("connection-title")).toHaveText(
      t("shell.connection.offline.title"),
    );
    await expect(page.getByTestId("battery-level")).toContainText("72");
    await expect(page.getByTestId("quick-lock")).toBeDisabled();
    await screenshot(page, `offline-${language}`);

    owner.car.set({ locked: false });
    await context.setOffline(false);
    await expect(page.getByTestId("stale-badge")).toBeHidden();
    await expect(page.getByTestId("quick-lock")).toBeEnabled();
    await expect(page.getByTestId("lock-state")).toHaveText(
      t("shell.dashboard.unlocked"),
    );
  });
});

test("a change in the car arrives with no refresh", async ({
  page,
  owner,
  t,
}) => {
  await owner.open();
  await expect(page.getByTestId("lock-state")).toHaveText(
    t("shell.dashboard.locked"),
  );
  owner.car.plugIn();
  await expect(page.getByTestId("vehicle-state")).toHaveText(
    t("shell.state.charging"),
  );
  await expect(page.getByTestId("mini-map")).toBeVisible();
});

test("it opens from the stored snapshot while the server does not answer", async ({
  page,
  owner,
  t,
}) => {
  await owner.open();
  await page.waitForFunction(() =>
    localStorage.getItem("cache")?.includes('"batteryPct":72'),
  );
  await page.routeWebSocket("**/live", (socket) => socket.close());
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app"),
    (route) => route.abort(),
  );

  await page.reload();
  await expect(page.getByTestId("battery-level")).toContainText("72");
  await expect(page.getByTestId("connection-title")).toHaveText(
    t("shell.connection.server_unreachable.title"),
  );
});

test("a revoked link asks for a re-link, which keeps the same car", async ({
  page,
  owner,
  world,
  t,
}) => {
  await owner.open();
  await expect(page.getByTestId("battery-level")).toContainText("72");
  world.sim.revoke(owner.account);
  world.sim.expireAccessTokens(owner.account);
  await owner.api.request("POST", "/vehicles/refresh", {});
  await expect(page.getByTestId("connection-title")).toHaveText(
    t("shell.connection.relink_required.title"),
  );
  await screenshot(page, "relink");

  await page.getByTestId("relink").click();
  await page.getByTestId(`tesla-account-${owner.account}`).check();
  await page.getByTestId("tesla-allow").click();
  await expect(page.getByTestId("battery-level")).toContainText("72");
  await expect(page.getByTestId("connection-banner")).toBeHidden();
  expect(await owner.api.carPath(owner.vin)).toBe(owner.path);
});

test("every tile leads to its screen and back", async ({ page, owner }) => {
  await owner.open();
  const tiles = page.getByTestId(/^tile-/);
  await expect(tiles).toHaveCount(10);
  for (const tile of await tiles.all()) {
    await tile.click();
    await expect(page.getByTestId("dashboard")).toBeHidden();
    await page.getByTestId("leave").click();
    await expect(page.getByTestId("dashboard")).toBeVisible();
  }
});
