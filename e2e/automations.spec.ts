import { DAY, HOUR, MINUTE, SECOND } from "@companion/core/time";
import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

// These flows move the server's clock by days, so they get a server of their own. It starts on a Monday.
test.use({ worldOptions: { start: "2027-01-04T07:00:00+04:00" } });

function untilWeekdayMorning(now: number) {
  const halfPastSevenInDubai = 3 * HOUR + 30 * MINUTE;
  let at = now - (now % DAY) + halfPastSevenInDubai;
  while (at <= now || [0, 6].includes(new Date(at).getUTCDay())) at += DAY;
  return at - now;
}

inBothLanguages((language) => {
  test.use({
    cars: [{ model: "modelY", state: { outsideC: 3 } }],
    arabicDigits: language === "ar",
    theme: language === "ar" ? "stealth" : "light",
  });

  test("acceptance 8: a cold weekday morning starts the climate of a sleeping car", async ({
    page,
    owner,
    world,
    t,
  }) => {
    await world.services.polling.readNow(owner.vin);
    owner.car.sleep();

    await owner.open();
    await page.getByTestId("tile-Automations").click();
    await expect(page.getByText(t("automations.empty.title"))).toBeVisible();
    await screenshot(page, `automations-empty-${language}`);
    await page.getByTestId("add-automation").click();
    await page
      .getByTestId("automation-name")
      .fill(language === "ar" ? "صباح بارد" : "Cold morning");
    await page.getByTestId("add-condition").click();
    await page.getByTestId("add-time").click();
    await page.getByTestId("days-0").click();
    await page.getByTestId("days-6").click();
    await screenshot(page, `automations-time-${language}`);
    await page.getByTestId("add-condition").click();
    await page.getByTestId("add-outsideTemp").click();
    await page.getByTestId("add-action").click();
    await page.getByTestId("add-notify").scrollIntoViewIfNeeded();
    await screenshot(page, `automations-choices-${language}`);
    await page.getByTestId("add-auto_conditioning_start").click();
    await screenshot(page, `automations-editor-${language}`);
    await expectAccessible(page);
    await page.getByTestId("save-automation").click();
    const result = page.getByTestId("automation-result");
    await expect(result).toContainText(t("automations.results.never"));

    await world.advance(untilWeekdayMorning(world.clock.now()) - MINUTE);
    expect(owner.car.state.presence).toBe("asleep");
    expect(owner.car.wakes).toEqual([]);
    await world.advance(MINUTE + 20 * SECOND);

    await expect(result).toContainText(t("automations.results.ok"));
    expect(owner.car.state.climateOn).toBe(true);
    expect(owner.car.wakes).toHaveLength(1);
    expect(await owner.api.get(`${owner.path}/automations`)).toMatchObject([
      {
        lastResult: "ok",
        conditions: [
          {
            kind: "time",
            op: "at",
            value: { days: [1, 2, 3, 4, 5], time: "07:30" },
          },
          { kind: "outsideTemp", op: "below", value: 5 },
        ],
      },
    ]);
    await screenshot(page, `automations-list-${language}`);
    await result.click();
    await expect(page.getByTestId("run-check-1")).toContainText(
      language === "ar" ? "٣" : "3.0",
    );
    await expect(page.getByTestId("check-1")).toBeVisible();
    await screenshot(page, `automations-run-${language}`);
    await expectAccessible(page);
  });
});

test("one that unlocks asks before it is saved and before a test run, and can be deleted", async ({
  page,
  owner,
  t,
}) => {
  await owner.open("automations");
  await page.getByTestId("add-automation").click();
  await page.getByTestId("save-automation").click();
  await expect(page.getByText(t("automations.form.noCondition"))).toBeVisible();
  await screenshot(page, "automations-faults");

  await page.getByTestId("automation-name").fill("Back home");
  await page.getByTestId("add-condition").click();
  await page.getByTestId("add-location").click();
  await page.getByTestId("radius-1").click();
  await screenshot(page, "automations-place");
  await page.getByTestId("add-action").click();
  await page.getByTestId("add-notify").click();
  await page.getByTestId("notification-text").fill("Welcome");
  await page.getByTestId("add-action").click();
  await page.getByTestId("group-access").click();
  await page.getByTestId("add-door_unlock").click();
  await page.getByTestId("move-up").click();
  await screenshot(page, "automations-actions");

  await page.getByTestId("save-automation").click();
  await page.getByTestId("confirm-cancel").click();
  expect(await owner.api.get(`${owner.path}/automations`)).toEqual([]);
  await page.getByTestId("save-automation").click();
  await page.getByTestId("confirm-accept").click();

  await page.getByTestId("edit-automation").click();
  await page.getByTestId("open-test-run").click();
  await expect(page.getByTestId("check-0")).toContainText(
    t("automations.holds.true"),
  );
  await page.getByTestId("test-run").click();
  await screenshot(page, "automations-question");
  expect(owner.car.commands).toEqual([]);
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByTestId("run-result")).toHaveText(
    t("automations.results.ok"),
  );
  await expect(page.getByTestId("step-1")).toContainText("Welcome");
  expect(owner.car.state.locked).toBe(false);

  await page.getByTestId("automation-run").getByTestId("leave").click();
  await page.getByTestId("delete-automation").click();
  await page.getByTestId("confirm-accept").click();
  await expect(page.getByText(t("automations.empty.title"))).toBeVisible();
});
