import type { Page } from "@playwright/test";
import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

/** Takes the handle and moves it over the battery, without letting go. */
async function dragLimit(page: Page, percent: number) {
  await expect(page.getByTestId("limit")).toBeEnabled();
  const bar = (await page.getByTestId("battery").boundingBox())!;
  const handle = (await page.getByTestId("battery-limit").boundingBox())!;
  const mirrored = (await page.locator("html").getAttribute("dir")) === "rtl";
  const y = bar.y + bar.height / 2;
  await page.mouse.move(handle.x + handle.width / 2, y);
  await page.mouse.down();
  await page.mouse.move(
    bar.x + (bar.width * (mirrored ? 100 - percent : percent)) / 100,
    y,
    { steps: 6 },
  );
}

inBothLanguages((language) => {
  test("acceptance 4: the limit stops at 50, and the car reports 80", async ({
    page,
    owner,
    t,
  }) => {
    const limit = page.getByTestId("limit-value");
    owner.car.set({ batteryPct: 40, chargeLimitPct: 90 });
    owner.car.plugIn();
    await owner.open("charging");
    await expect(limit).toContainText("90");

    for (const [aim, percent] of [
      [45, 50],
      [80, 80],
    ] as const) {
      await dragLimit(page, aim);
      await expect(limit).toContainText(String(percent));
      await page.mouse.up();
      await expect(page.getByTestId("limit-status")).toHaveText(
        t("commands.done.other"),
      );
      await expect.poll(() => owner.car.state.chargeLimitPct).toBe(percent);
      await expect(limit).toContainText(String(percent));
    }
    expect(owner.car.commands.map(({ params }) => params)).toEqual([
      { percent: 50 },
      { percent: 80 },
    ]);
    expect(await owner.api.get(`${owner.path}/snapshot`)).toMatchObject({
      chargeLimitPct: 80,
    });

    await page
      .getByTestId("limit")
      .press(language === "ar" ? "ArrowLeft" : "ArrowRight");
    await expect.poll(() => owner.car.state.chargeLimitPct).toBe(81);
    await expectAccessible(page);
    await screenshot(page, `charging-${language}`);
  });
});

test("the car has the last word, but never moves the handle under a finger", async ({
  page,
  owner,
  world,
}) => {
  const limit = page.getByTestId("limit-value");
  await owner.open("charging");
  await dragLimit(page, 100);
  owner.car.set({ chargeLimitPct: 75 });
  await expect(page.getByTestId("limit-in-car")).toHaveAttribute(
    "style",
    /75%/,
  );
  await expect(limit).toContainText("100");

  world.sim.fault({
    effect: "ignore",
    on: "command",
    vin: owner.vin,
    times: 1,
  });
  await page.mouse.up();
  await expect(page.getByTestId("limit-status")).toContainText("75");
  await expect(limit).toContainText("75");

  await page.getByTestId("limit-status-retry").click();
  await expect.poll(() => owner.car.state.chargeLimitPct).toBe(100);
});

test("ten taps and leaving the screen send one current; the charge stops and starts", async ({
  page,
  owner,
  t,
}) => {
  owner.car.set({ batteryPct: 40 });
  owner.car.plugIn({ maxAmps: 16 });
  await owner.open();
  await page.getByTestId("tile-Charging").click();
  await expect(page.getByTestId("current-flowing")).toContainText("16");
  await expect(page.getByTestId("current-more")).toBeDisabled();

  await page.getByTestId("current-less").click({ clickCount: 10 });
  await page.getByTestId("leave").click();
  await expect
    .poll(() => owner.car.commands.map(({ params }) => params))
    .toEqual([{ charging_amps: 6 }]);

  await page.getByTestId("tile-Charging").click();
  await expect(page.getByTestId("current-value")).toContainText(/^6/);
  await page.getByTestId("charge-stop").click();
  await expect(page.getByTestId("charge-stage")).toHaveText(
    t("charging.stages.stopped"),
  );
  await page.getByTestId("charge-start").click();
  await expect(page.getByTestId("charge-stage")).toHaveText(
    t("charging.stages.charging"),
  );
});

test("a schedule is saved to the car, changed and deleted", async ({
  page,
  owner,
  t,
}) => {
  const status = page.getByTestId("schedule-status");
  await owner.open("charging");
  await page.getByTestId("add-schedule").click();
  await page.getByTestId("schedule-start-hour").fill("22");
  await page.getByTestId("schedule-precondition").click();
  await expectAccessible(page);
  await page.getByTestId("schedule-save").click();
  await expect(status).toHaveText(t("charging.schedules.status.stored"));
  expect(owner.car.state).toMatchObject({
    chargeSchedules: [{ startTime: 22 * 60 }],
    preconditionSchedules: [{ readyBy: 7 * 60 }],
  });

  owner.car.plugIn({ start: false });
  await expect(page.getByTestId("charge-stage")).toHaveText(
    /^Starts at .*22:00$/,
  );

  await page.getByTestId("schedule").click();
  await page.getByTestId("schedule-enabled").click();
  await page.getByTestId("schedule-save").click();
  await expect(status).toHaveText(t("charging.schedules.status.off"));

  await page.getByTestId("schedule").click();
  await page.getByTestId("schedule-delete").click();
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByText(t("charging.schedules.empty"))).toBeVisible();
  expect(owner.car.state).toMatchObject({
    chargeSchedules: [],
    preconditionSchedules: [],
  });
});

test.describe("an old car", () => {
  test.use({ cars: [{ model: "modelS" }] });

  test("says that schedules are not available", async ({ page, owner }) => {
    await owner.open("charging");
    await expect(page.getByTestId("schedules-unavailable")).toContainText(
      "Not available for this vehicle",
    );
  });
});
