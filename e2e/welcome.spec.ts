import type { Page } from "@playwright/test";
import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

async function signIn(page: Page, sub: string) {
  await page.getByTestId("sign-in-apple").click();
  await page.getByTestId("apple-sub").fill(sub);
  await page.getByTestId("apple-continue").click();
}

inBothLanguages((language) => {
  test("acceptance 1: cancelling returns to Welcome, and linking lists the cars", async ({
    page,
    world,
    t,
  }) => {
    const { id: account, vins } = world.sim.addAccount({
      cars: [{ model: "modelY" }, { model: "modelS" }],
    });
    await page.goto("/");
    await expect(page.getByTestId("simulated")).toBeVisible();
    await screenshot(page, `welcome-${language}`);
    await expectAccessible(page);
    await signIn(page, account);

    await page.getByTestId("link-account").click();
    await page.getByTestId("tesla-cancel").click();
    await expect(page.getByTestId("welcome")).toContainText(
      t("shell.errors.link_cancelled"),
    );
    await screenshot(page, `link-${language}`);
    expect(await (await world.signIn(account)).get("/vehicles")).toEqual([]);

    await page.getByTestId("link-account").click();
    await page.getByTestId(`tesla-account-${account}`).check();
    await page.getByTestId("tesla-allow").click();
    for (const vin of vins)
      await expect(page.getByTestId(`vehicle-${vin}`)).toContainText(
        vin.slice(-5),
      );
    expect(page.url()).toBe(`${world.url}/app/vehicles`);
    await screenshot(page, `picker-${language}`);

    await page.getByTestId(`vehicle-${vins[1]}`).click();
    await expect(page.getByTestId("vehicle-name")).toHaveText(
      world.sim.car(vins[1]).state.name,
    );
  });
});

test("Settings, reloaded before any car is linked, leads back to Welcome", async ({
  page,
}) => {
  await page.goto("/");
  await signIn(page, "no-cars");
  await page.getByTestId("open-settings").click();
  await page.reload();
  await page.getByTestId("leave").click();
  await expect(page.getByTestId("link-account")).toBeVisible();
});

test("a sign-in link that was not started here signs nobody in", async ({
  page,
  world,
  t,
}) => {
  await page.goto(
    `/app/#id_token=${await world.sim.appleToken({ sub: "stranger" })}&state=web.other`,
  );
  await expect(page.getByTestId("account-problem")).toContainText(
    t("shell.errors.sign_in_unexpected"),
  );
  await expect(page.getByTestId("sign-in-apple")).toBeVisible();
  expect(page.url()).not.toContain("id_token");
});
