import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { rejectReasonOf } from "../core/chargeSession";
import type { World } from "../testing/world";
import { expectAccessible, screenshot } from "./support/checks";
import { expect, inBothLanguages, test } from "./support/test";

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

/** Writes a car's past into the database, since the clock is shared with other tests. */
async function pastOf({ services: { db, clock, fleet } }: World, vin: string) {
  const now = clock.now();
  await db
    .updateTable("links")
    .set({ linkedAt: now - 100 * DAY })
    .where("vin", "=", vin)
    .execute();
  await fleet.refresh(vin);
  const record = (daysAgo: number) => {
    const startAt = now - daysAgo * DAY;
    return { id: randomUUID(), vin, startAt, endAt: startAt + HOUR };
  };
  return {
    async charge(daysAgo: number, changePct: number, energyAddedKWh: number) {
      const facts = {
        startPct: 30,
        endPct: 30 + changePct,
        energyAddedKWh,
        type: "AC",
        avgOutsideC: 22,
        maxGapMinutes: 1,
      } as const;
      const rejectReason = rejectReasonOf(facts);
      await db
        .insertInto("chargeSessions")
        .values({ ...record(daysAgo), ...facts, rejectReason })
        .execute();
    },
    async drive(daysAgo: number, distanceKm: number) {
      const energyKWh = distanceKm * 0.16;
      await db
        .insertInto("trips")
        .values({ ...record(daysAgo), distanceKm, energyKWh, seen: "all" })
        .execute();
    },
  };
}

/** Opens what the app has handed to the printer as a page of its own. */
async function printed(page: Page, name: string) {
  const frame = page.locator(`iframe[title^="${name}"]`);
  const html = await frame.getAttribute("srcdoc");
  const sheet = await page.context().newPage();
  await sheet.setContent(html!);
  return sheet;
}

inBothLanguages((language) => {
  test("acceptance 5: two sessions are too few, five give medium confidence", async ({
    page,
    owner,
    world,
    t,
  }) => {
    await owner.api.patch(owner.path, { nominalCapacityKWh: 75 });
    const past = await pastOf(world, owner.vin);
    for (const daysAgo of [25, 20]) await past.charge(daysAgo, 50, 37.5);
    await owner.open("battery");
    await expect(page.getByTestId("need-more-sessions")).toContainText(
      t("insights.health.needMore"),
    );
    await expect(page.getByTestId("soh")).toHaveCount(0);
    await screenshot(page, `battery-few-${language}`);

    for (const daysAgo of [15, 10, 5]) await past.charge(daysAgo, 50, 37.5);
    await page.reload();
    // 37.5 kWh × 0.92 ÷ 50 % = 69 kWh, of 75.
    await expect(page.getByTestId("soh")).toContainText("92.0");
    await expect(page.getByTestId("degradation")).toContainText("8.0");
    await expect(page.getByTestId("confidence")).toHaveText(
      t("insights.health.confidence.medium"),
    );
    await expectAccessible(page);
    await screenshot(page, `battery-${language}`);
    await page.getByTestId("health-details").click();
    await expect(page.getByTestId("soh-sum")).toContainText("69.00");
    await screenshot(page, `battery-details-${language}`);
  });

  test("acceptance 6: a change of 20 % is rejected as too small", async ({
    page,
    owner,
    world,
    t,
  }) => {
    const past = await pastOf(world, owner.vin);
    await past.charge(1, 20, 15);
    await owner.open("battery");
    const verdict = page.getByTestId("session-verdict");
    await expect(verdict).toContainText(
      t("insights.sessions.reasons.change too small"),
    );
    await verdict.click();
    await expect(page.getByTestId("session-price")).toBeVisible();
    await screenshot(page, `session-${language}`);
  });

  test("acceptance 11: savings over 500 km follow the formula", async ({
    page,
    owner,
    world,
  }) => {
    const past = await pastOf(world, owner.vin);
    await past.drive(40, 70);
    await past.drive(20, 300);
    await past.drive(3, 200);
    await past.charge(19, 60, 50);
    await past.charge(2, 50, 40);
    await owner.open("analytics");
    await expect(page.getByTestId("period-distance")).toContainText("500");
    await page.getByTestId("set-prices-action").click();
    await page.getByTestId("electricityPerKWh").fill("٠٫٣");
    await page.getByTestId("petrolPerLitre").fill("2,75");
    await page.getByTestId("petrolL100km").fill("8");
    await page.getByTestId("currency").fill("aed");
    await screenshot(page, `prices-${language}`);
    await page.getByTestId("save").click();

    // 500 km × 8 ÷ 100 × 2.75, less 90 kWh × 0.3.
    await expect(page.getByTestId("petrolCost")).toContainText("110.00");
    await expect(page.getByTestId("electricCost")).toContainText("27.00");
    await expect(page.getByTestId("savings")).toContainText("83.00");
    await expect(page.getByTestId("save")).toHaveCount(0);
    await expectAccessible(page);
    await screenshot(page, `analytics-${language}`);
  });

  test.describe("documents", () => {
    const name = `<img src=x> & "<b>Co</b>"`;
    test.use({
      cars: [{ model: "modelY", state: { name: name } }],
      arabicDigits: language === "ar",
    });

    test("markup in a car's name stays text in the certificate and the report", async ({
      page,
      owner,
      world,
      t,
    }) => {
      await owner.api.put("/prices", {
        electricityPerKWh: 0.3,
        petrolPerLitre: 2.75,
        petrolL100km: 8,
        currency: "AED",
      });
      const past = await pastOf(world, owner.vin);
      for (let daysAgo = 5; daysAgo <= 65; daysAgo += 5) {
        await past.charge(daysAgo, 50, 38 + daysAgo / 50);
        await past.drive(daysAgo + 1, 150 + daysAgo);
      }
      await owner.open("battery");
      await page.getByTestId("certificate").click();
      const certificate = await printed(page, "battery-certificate");
      await expect(certificate.locator("body")).toContainText(
        t("insights.document.estimate"),
      );
      await page.getByTestId("open-reports").click();
      await page.getByTestId("report-month").first().click();
      await screenshot(page, `reports-${language}`);
      const report = await printed(page, "report-");

      for (const sheet of [certificate, report]) {
        await expect(sheet.locator("td").first()).toHaveText(name);
        await expect(sheet.locator("img")).toHaveCount(0);
        await expect(sheet.locator("td").nth(2)).toHaveText(
          owner.vin.slice(-5),
        );
        await expect(sheet.locator("body")).not.toContainText(owner.vin);
      }
    });
  });
});
