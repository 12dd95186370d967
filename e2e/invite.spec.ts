import { tsImport } from "tsx/esm/api";
import { screenshot } from "./support/checks";
import { expect, test } from "./support/test";

test.use({
  worldOptions: { streaming: false, settings: { SIGNUP: "invite" } },
});

async function invite(world, options = {}) {
  const { createInvite } = await tsImport(
    "../server/accounts/invites.ts",
    import.meta.url,
  );
  return (await createInvite(world.services, options)).code;
}

test("a new account is asked for an invite, which is taken as typed", async ({
  page,
  world,
  t,
}) => {
  const signIn = async () => {
    await page.getByTestId("sign-in-apple").click();
    await page.getByTestId("apple-account-owner").click();
  };
  await page.goto("/");
  await signIn();
  await expect(page.getByText(t("shell.errors.invite_required"))).toBeVisible();
  await screenshot(page, "invite");

  await page
    .getByTestId("invite")
    .fill(` ${(await invite(world)).toLowerCase()} `);
  await signIn();
  await expect(page.getByTestId("link-account")).toBeVisible();
});

test("an invite link signs in without Apple, and leaves the address", async ({
  page,
  world,
}) => {
  const code = await invite(world, { withoutApple: true });
  await page.goto(`/app/#invite=${code}`);
  await expect(page.getByTestId("invite")).toHaveValue(code);
  expect(page.url()).not.toContain(code);
  await page.getByTestId("sign-in-invite").click();
  await expect(page.getByTestId("link-account")).toBeVisible();
});
