import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

inBothLanguages((language) => {
  test.use({
    cars: [{ asleep: true, state: { wakeDelayMs: 0 } }],
    theme: language === "ar" ? "stealth" : "light",
    arabicDigits: language === "ar",
  });

  test("Settings shows the month's cost and who woke the car", async ({
    page,
    owner,
    world,
    t,
  }) => {
    await owner.api.post(`${owner.path}/wake`);
    await world.advance(10_000);
    await owner.open("settings");
    await expect(page.getByTestId("usage-wakes-you")).toContainText(
      t("feed.causes.you"),
    );
    await expect(page.getByTestId("usage-spent")).toContainText(
      language === "ar" ? "٠٫٠٢" : "0.02",
    );
    await page.getByTestId("usage-wakes-you").scrollIntoViewIfNeeded();
    await expectAccessible(page);
    await screenshot(page, `usage-${language}`);
  });
});
