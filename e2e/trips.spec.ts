import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

inBothLanguages((language) => {
  test("a drive joins the open list, and shows its path and figures", async ({
    page,
    owner,
    world,
  }) => {
    await owner.open("trips");
    await expect(page.getByTestId("no-trips")).toBeVisible();
    owner.car.drive({ minutes: 6, speedKmh: 80, whPerKm: 160 });
    await world.advance(8 * 60_000);

    await expect(page.getByTestId("trip-row")).toContainText("8.0");
    await screenshot(page, `trips-${language}`);
    await page.getByTestId("trip-row").click();
    await expect(page.getByTestId("trip-distance")).toContainText("8.0");
    await expect(page.getByTestId("trip-energy")).toContainText("1.3");
    await expect(page.getByTestId("place-map")).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, `trip-${language}`);
  });
});
