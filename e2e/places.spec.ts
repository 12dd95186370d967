import { screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

test.use({
  geolocation: { latitude: 25.2, longitude: 55.27 },
  permissions: ["geolocation"],
});

inBothLanguages((language) => {
  test("acceptance 12: stations show Offline without a connection", async ({
    page,
    owner,
    context,
    t,
  }) => {
    await owner.open("stations");
    await expect(page.getByTestId("station-row").first()).toBeVisible();
    await screenshot(page, `stations-${language}`);
    await context.setOffline(true);
    await expect(page.getByTestId("stations-offline")).toContainText(
      t("places.stations.offline"),
    );
  });
});

test("a station's sheet sends it to the car and shows a straight line", async ({
  page,
  owner,
  t,
}) => {
  await owner.open("stations");
  await expect(page.getByText(t("places.stations.aroundPhone"))).toBeVisible();
  await page.getByTestId("station-row").first().click();
  await page.getByTestId("send-to-car").click();
  await expect(page.getByTestId("send-status")).toBeVisible();
  await screenshot(page, "station-sheet");
  await page.getByTestId("show-route").click();
  await expect(page.getByTestId("straight-line")).toBeVisible();
  await expect(page.getByTestId("route-duration")).toHaveCount(0);
  await screenshot(page, "route");
});

test("the map leads to a drive's figures", async ({ page, owner, world }) => {
  await owner.open("map");
  await expect(
    page.getByTestId("live-map").getByTestId("marker-car"),
  ).toBeVisible();
  owner.car.drive({ minutes: 30, speedKmh: 80 });
  await world.advance(3 * 60_000);
  await expect(
    page.getByTestId("tile-Driving").filter({ visible: true }),
  ).toContainText("80");
  await expect(
    page.getByTestId("live-map").getByTestId("marker-car"),
  ).toBeInViewport();
  await screenshot(page, "live-map");
  await page.getByTestId("tile-Driving").filter({ visible: true }).click();
  await expect(page.getByTestId("driving-speed")).toContainText("80");
  await expect(page.getByTestId("driving-arrival")).toContainText(/\d:\d\d/);
  await screenshot(page, "driving");
});
