import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

inBothLanguages((language) => {
  test("acceptance 9: Arabic with its numerals mirrors the layout and the battery's digits", async ({
    page,
    owner,
  }) => {
    await owner.open();
    await page.getByTestId("open-settings").click();
    await screenshot(page, `settings-${language}`);
    await page.getByTestId("language-ar").click();
    await page.getByTestId("arabic-digits").click();
    await expectAccessible(page);
    await page.getByTestId("leave").click();

    await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
    await expect(page.getByTestId("battery-level")).toContainText("٧٢");
    const x = async (id) => (await page.getByTestId(id).boundingBox()).x;
    expect(await x("battery-level")).toBeGreaterThan(await x("range"));
    expect(await x("tire-fl")).toBeLessThan(await x("tire-fr"));
    await expect
      .poll(() => owner.api.get("/me"))
      .toMatchObject({ language: "ar", arabicDigits: true });
  });
});

test("units and theme outlast a restart", async ({ page, owner }) => {
  await owner.open("settings");
  await page.getByTestId("units-imperial").click();
  await page.getByTestId("theme-stealth").click();
  await expect(page.getByTestId("settings")).toHaveCSS(
    "background-color",
    "rgb(1, 3, 34)",
  );
  await owner.open();
  await expect(page.getByTestId("range")).toContainText("mi");
  await expect(page.getByTestId("dashboard")).toHaveCSS(
    "background-color",
    "rgb(1, 3, 34)",
  );
});

test("a time zone is taken as people type it", async ({ page, owner, t }) => {
  await owner.open("settings");
  await page.getByTestId("time-zone").click();
  await page.getByTestId("time-zone-name").fill("Atlantis");
  await page.getByTestId("save-time-zone").click();
  await expect(
    page.getByText(t("shell.errors.time_zone_unknown")),
  ).toBeVisible();
  await page.getByTestId("time-zone-name").fill(" america/new york ");
  await page.getByTestId("save-time-zone").click();
  await expect(page.getByTestId("time-zone-name")).toBeHidden();
  await expect(page.getByTestId("time-zone")).toContainText("America/New_York");
});

test.describe("with two cars", () => {
  test.use({
    cars: [
      [{ model: "modelY" }, { model: "modelS", state: { name: "Second" } }],
      { scope: "test" },
    ],
  });

  test("the chosen car is remembered, and unlinking it leaves the other", async ({
    page,
    owner,
  }) => {
    await owner.open();
    await page.getByTestId("switch-vehicle").click();
    await page.getByText("Second").click();
    await expect(page.getByTestId("vehicle-name")).toHaveText("Second");
    await page.reload();
    await expect(page.getByTestId("vehicle-name")).toHaveText("Second");

    await page.getByTestId("open-settings").click();
    await page.getByTestId("unlink").click();
    await page.getByTestId("confirm-accept").click();
    await expect(page.getByTestId(`vehicle-${owner.vin}`)).toBeVisible();
    await expect(page.getByText("Second")).toBeHidden();
    expect(await owner.api.get("/vehicles")).toHaveLength(1);
  });
});

for (const action of ["sign-out", "delete-account"]) {
  test(`${action} revokes the token and leaves nothing of the car in the browser`, async ({
    page,
    owner,
  }) => {
    await owner.open("settings");
    await page.waitForFunction(
      (vin) => localStorage.getItem("cache")?.includes(vin),
      owner.vin,
    );
    await page.getByTestId(action).click();
    await page.getByTestId("confirm-accept").click();

    await expect(page.getByTestId("sign-in-apple")).toBeVisible();
    await expect
      .poll(async () => (await owner.api.request("GET", "/me")).status)
      .toBe(401);
    const stored = await page.evaluate(() => JSON.stringify(localStorage));
    for (const secret of [owner.vin, owner.vehicleId, owner.api.token])
      expect(stored).not.toContain(secret);
  });
}

test("a token revoked elsewhere signs the open app out", async ({
  page,
  owner,
}) => {
  await owner.open();
  await expect(page.getByTestId("dashboard")).toBeVisible();
  await owner.api.delete("/auth/session");
  await expect(page.getByTestId("sign-in-apple")).toBeVisible();
});
