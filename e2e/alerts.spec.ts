import { MINUTE } from "@companion/core/time";
import type { Page } from "@playwright/test";
import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

/** Headless Chromium displays no notifications, so the page gets a class that keeps them. */
async function keepNotifications(page: Page, permission: string) {
  await page.addInitScript((permission) => {
    const shown: object[] = [];
    class Notification {
      static permission = permission;
      static requestPermission = async () =>
        (Notification.permission = "granted");
      constructor(title: string, options: object) {
        shown.push(Object.assign(this, { title, ...options }));
      }
      close() {}
    }
    Object.assign(window, { Notification, shown });
  }, permission);
  return () =>
    page.evaluate(() =>
      (window as any).shown.map(({ title }: any) => title as string),
    );
}

inBothLanguages((language) => {
  test.use({ arabicDigits: language === "ar" });
  const percent = language === "ar" ? /٢٤/ : /24%/;

  test("acceptance 7: a fall to 24 % under a rule of 25 % notifies once, and a second fall does not", async ({
    page,
    owner,
    world,
    t,
  }) => {
    const titles = await keepNotifications(page, "granted");
    await owner.open("alert-settings");
    const saved = page.waitForResponse(/rules\/lowBattery/);
    await page.getByTestId("rule-lowBattery-threshold-more").click();
    expect((await (await saved).json()).threshold).toBe(25);

    owner.car.set({ batteryPct: 24 });
    await world.advance(2 * MINUTE);
    await expect.poll(titles).toEqual([expect.stringMatching(percent)]);
    await expect(page.getByTestId("rule-lowBattery-silence")).toBeVisible();
    await expect(page.getByTestId("rule-lowBattery-present")).toHaveText(
      percent,
    );
    await screenshot(page, `alert-settings-${language}`);
    await expectAccessible(page);

    owner.car.set({ batteryPct: 22 });
    await world.advance(10 * MINUTE);
    await page.evaluate(() => (window as any).shown[0].onclick());
    await expect(page.getByTestId("alert-title")).toHaveText(percent);
    await expect(page.getByTestId("alert-suppressed")).toBeVisible();
    await expect(page.getByTestId("alert-map")).toBeVisible();
    await expect(page.getByTestId("alert-action")).toHaveText(
      t("alerts.detail.next.Stations"),
    );
    await screenshot(page, `alert-${language}`);
    expect(await titles()).toHaveLength(1);
    expect((await owner.api.get("/alerts")).items).toHaveLength(1);
  });
});

test("a backlog is one notice, and the inbox filters it and marks it read", async ({
  page,
  owner,
  world,
}) => {
  const titles = await keepNotifications(page, "granted");
  owner.car.set({ batteryPct: 12, tireRl: 2.3, locked: false });
  await world.advance(14 * MINUTE);
  await owner.open();
  await expect.poll(titles).toEqual(["3 new alerts"]);
  await expect(page.getByTestId("tile-AlertInbox")).toContainText("3");

  await page.getByTestId("tile-AlertInbox").click();
  await expect(page.getByTestId("alert-unread")).toHaveCount(3);
  await expectAccessible(page);
  await page.getByText("Car left unlocked").click();
  await page.getByTestId("alert-lock").click();
  await expect(page.getByTestId("alert-locked")).toBeVisible();
  await page.getByTestId("alert-screen").getByTestId("leave").click();
  await expect(page.getByTestId("alert-unread")).toHaveCount(2);
  await page.getByTestId("read-all").click();
  await expect(page.getByTestId("alert-unread")).toHaveCount(0);

  await page.getByTestId("alert-filter-tirePressure").click();
  await expect(page.getByTestId("alert-row")).toHaveText([/Rear left tire/]);
  await page.getByTestId("alert-filter-speed").click();
  await expect(page.getByTestId("alerts-empty")).toBeVisible();
});

test("without permission an alert shows in the page, until notifications are turned on", async ({
  page,
  owner,
  world,
}) => {
  const titles = await keepNotifications(page, "default");
  await owner.open("alert-settings");
  await expect(page.getByTestId("notifications-off")).toBeVisible();
  owner.car.set({ batteryPct: 12 });
  await world.advance(2 * MINUTE);
  await expect(page.getByTestId("alert-toast")).toContainText("12%");
  await page.getByTestId("alert-toast-close").click();

  await page.getByTestId("notifications-off-action").click();
  await expect(page.getByTestId("notifications-off")).toBeHidden();
  await page.getByTestId("test-notification").click();
  await expect.poll(titles).toEqual(["Test notification"]);
});
