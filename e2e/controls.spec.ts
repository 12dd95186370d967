import type { Route } from "@playwright/test";
import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

inBothLanguages((language) => {
  test.use({ cars: [{ model: "modelY", state: { locked: false } }] });

  test("acceptance 3: Lock shows a spinner, then Locked, and the log says ok", async ({
    page,
    owner,
    t,
  }) => {
    await owner.open("controls");
    await expect(page.getByTestId("controls-lock-state")).toHaveText(
      t("commands.states.unlocked"),
    );
    const held = new Promise<Route>(
      (hold) => void page.route("**/commands", hold, { times: 1 }),
    );

    await page.getByTestId("door_lock").click();
    await expect(page.getByTestId("lock-status-spinner")).toBeVisible();
    await (await held).continue();
    await expect(page.getByTestId("controls-lock-state")).toHaveText(
      t("commands.states.locked"),
    );
    await expect(page.getByTestId("lock-status-spinner")).toBeHidden();
    expect(owner.car.state.locked).toBe(true);
    expect((await owner.api.get(`${owner.path}/commands`)).items).toMatchObject(
      [{ command: "door_lock", status: "ok" }],
    );
    await screenshot(page, `controls-${language}`);
    await expectAccessible(page);

    const left = await page.getByTestId("seat-frontLeft").boundingBox();
    const right = await page.getByTestId("seat-frontRight").boundingBox();
    expect(left!.x, "the seats are never mirrored").toBeLessThan(right!.x);

    await page.getByTestId("command-history").click();
    await expect(page.getByTestId("history-row")).toContainText(
      t("commands.history.you"),
    );
  });
});

test("the Dashboard's Unlock asks first, then wakes the car", async ({
  page,
  owner,
  world,
  t,
}) => {
  await owner.open();
  await expect(page.getByTestId("quick-lock-state")).toHaveText(
    t("commands.states.locked"),
  );
  owner.car.set({ wakeDelayMs: null });
  owner.car.sleep();
  await world.services.polling.readNow(owner.vin);
  await expect(page.getByTestId("wake")).toBeVisible();

  await page.getByTestId("quick-lock").click();
  await page.getByTestId("confirm-cancel").click();
  expect((await owner.api.get(`${owner.path}/commands`)).items).toEqual([]);

  await page.getByTestId("quick-lock").click();
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByTestId("quick-lock-state")).toHaveText(
    t("commands.phases.waking"),
  );
  await expect.poll(() => owner.car.wakes.length).toBe(1);
  owner.car.wake();
  await expect(page.getByTestId("quick-lock-state")).toHaveText(
    t("commands.states.unlocked"),
  );
});

test("a tap that finds no network is never replayed", async ({
  page,
  context,
  owner,
  t,
}) => {
  await owner.open("controls");
  await expect(page.getByTestId("control-honk")).toBeEnabled();
  await page.route("**/commands", (route) => route.abort(), { times: 1 });
  await page.getByTestId("control-honk").click();
  await expect(page.getByTestId("control-honk-failure")).toHaveText(
    t("commands.errors.no_answer"),
  );

  await context.setOffline(true);
  await expect(page.getByTestId("control-flash")).toBeDisabled();
  await context.setOffline(false);
  await page.getByTestId("control-flash").click();
  await expect(page.getByTestId("control-flash-state")).toHaveText(
    t("commands.done.other"),
  );
  expect(owner.car.commands.map(({ name }) => name)).toEqual(["flash_lights"]);
});

test.describe("a car without the key", () => {
  test.use({ cars: [{ model: "modelY", state: { keyPaired: false } }] });

  test("is led through adding it", async ({ page, owner, t }) => {
    await owner.open("controls");
    await expect(page.getByTestId("door_lock")).toBeDisabled();
    await page
      .getByTestId("controls")
      .getByTestId("bar-key_required-action")
      .click();
    await page.getByTestId("key-check").click();
    await expect(page.getByTestId("key-note")).toHaveText(
      t("commands.key.notYet"),
    );
    await screenshot(page, "add-key");

    owner.car.set({ keyPaired: true });
    await page.getByTestId("key-check").click();
    await page.getByTestId("key-done").click();
    await expect(page.getByTestId("door_lock")).toBeEnabled();
  });
});
