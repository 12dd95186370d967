import { defaultPreferences } from "@companion/core/account";
import { testAlert } from "testing/alerts";
import { wordAlert } from "./alertWords";

const local = (day, hour) => new Date(2027, 0, day, hour, 5).toISOString();

function words(type, values, preferences = {}) {
  const { title, body } = wordAlert(
    testAlert({ type, values, at: local(4, 9) }),
    { ...defaultPreferences, ...preferences },
  );
  return `${title}: ${body}`.replaceAll("\u00a0", " ");
}

test("a pressure just under the threshold reads as under it, in either unit", () => {
  const values = { tire: "fr", pressureBar: 2.575, threshold: 2.6 };
  expect(words("tirePressure", values)).toBe(
    "Front right tire is low: It is at 2.58 bar, below 2.60 bar.",
  );
  expect(words("tirePressure", values, { units: "imperial" })).toContain(
    "37.3 psi, below 37.7 psi",
  );
});

test("what the car could not confirm says when it was last seen", () => {
  expect(
    words("unlocked", { since: local(4, 7), lastSeenAt: local(4, 8) }),
  ).toContain("last seen at 08:05");
  expect(words("chargeComplete", { lastSeenAt: local(2, 8) })).toMatch(
    /probably finished.*2 Jan, 08:05/,
  );
});

test("an automation's text stays as it was typed", () => {
  const values = { name: "$t(alerts.title)", text: "<b>{{level}}</b>" };
  expect(words("automation", values)).toBe(
    "$t(alerts.title): <b>{{level}}</b>",
  );
});
