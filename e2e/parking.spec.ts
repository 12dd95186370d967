import type { Page } from "@playwright/test";
import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

/** The longest side of each photo that the browser holds. */
function storedPhotos(page: Page): Promise<number[]> {
  return page.evaluate(`(async () => {
    const sides = [];
    for (const name of await caches.keys())
      for (const photo of await (await caches.open(name)).matchAll()) {
        const { width, height } = await createImageBitmap(await photo.blob());
        sides.push(Math.max(width, height));
      }
    return sides;
  })()`);
}

async function choosePhoto(page: Page) {
  const base64: string = await page.evaluate(`{
    const canvas = Object.assign(document.createElement("canvas"), { width: 2400, height: 1800 });
    const pen = canvas.getContext("2d");
    pen.fillStyle = "slategray";
    pen.fillRect(0, 0, 2400, 1800);
    pen.font = "900px sans-serif";
    pen.fillStyle = "gold";
    pen.fillText("B2", 600, 1200);
    canvas.toDataURL("image/jpeg").split(",")[1];
  }`);
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("photo-library").click();
  await (
    await chooser
  ).setFiles({
    name: "pillar.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(base64, "base64"),
  });
  await expect(page.getByTestId("parking-photo").locator("img")).toBeVisible();
}

inBothLanguages((language) => {
  test("acceptance 10: a deleted parking spot leaves the list, and its photo file goes", async ({
    page,
    owner,
    t,
  }) => {
    await owner.open("parking");
    await expect(page.getByTestId("no-parking")).toBeVisible();
    await page.getByTestId("add-parking").click();
    await page.getByTestId("parking-floor").fill("B2 114");
    await page.getByTestId("parking-note").fill("<b>By the lift</b>");
    await choosePhoto(page);
    await page.getByTestId("save-parking").click();

    const row = page.getByTestId("parking-row");
    await expect(page.getByTestId("parking-editor")).toBeHidden();
    await expect(row).toContainText("B2 114");
    await expect(row).toContainText("<b>By the lift</b>");
    await expect(row).toContainText(t("history.photos.count", { count: 1 }));
    expect(await storedPhotos(page)).toEqual([1600]);
    await screenshot(page, `parking-${language}`);

    await page.reload();
    await row.click();
    await expect(
      page.getByTestId("parking-photo").locator("img"),
    ).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, `parking-spot-${language}`);
    await page.getByTestId("delete-parking").click();
    await page.getByTestId("confirm-accept").click();

    await expect(page.getByTestId("no-parking")).toBeVisible();
    expect(await storedPhotos(page)).toEqual([]);
    expect((await owner.api.get(`${owner.path}/parking`)).items).toEqual([]);
  });
});

test("a discarded spot leaves no photo behind", async ({ page, owner }) => {
  await owner.open("parking");
  await page.getByTestId("add-parking").click();
  await choosePhoto(page);
  await page.getByTestId("parking-editor").getByTestId("leave").click();
  await page.getByTestId("confirm-accept").click();
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});
