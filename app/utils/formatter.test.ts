import { defaultPreferences, type Preferences } from "@companion/core/account";
import { createFormatter } from "./formatter";
import { scales, type Quantity } from "./quantities";

const formatter = (change: Partial<Preferences> = {}) =>
  createFormatter({ ...defaultPreferences, ...change });
const metric = formatter();
const imperial = formatter({ units: "imperial" });
const arabic = formatter({ language: "ar", arabicDigits: true });
const quantities = Object.keys(scales.metric) as Quantity[];
const NEW_YEAR_IN_DUBAI = "2026-12-31T20:05:00Z";

it.each([
  [metric.percent(81.6), "82%"],
  [metric.distance(12345.6), "12,346 km"],
  [metric.temperature(-0.2), "0°C"],
  [metric.power(-7.25), "-7.3 kW"],
  [imperial.distance(160.9344), "100 mi"],
  [imperial.temperature(20), "68°F"],
  [imperial.pressure(2.9), "42 psi"],
  [imperial.efficiency(150), "241 Wh/mi"],
  [metric.money(1234.5, "USD"), "1,234.50 USD"],
  [metric.money(-1.2345, "KWD"), "-1.235 KWD"],
  [metric.money(1200, "JPY"), "1,200 JPY"],
  [metric.duration(59.7), "1 h"],
  [metric.duration(95), "1 h 35 min"],
  [metric.duration(1560), "1 d 2 h"],
  [metric.age(20), "just now"],
  [metric.age(7300), "2 hours ago"],
  [metric.dateTime(NEW_YEAR_IN_DUBAI, "Asia/Dubai"), "1 Jan, 00:05"],
  [metric.date(NEW_YEAR_IN_DUBAI, "America/Los_Angeles"), "31 Dec 2026"],
  [metric.month("2027-01", "America/Los_Angeles"), "January 2027"],
  [metric.weekdays([5, 0]), "Sun, Fri"],
  [arabic.percent(92), "٩٢٪"],
  [arabic.energy(1234.5), "١٢٣٤٫٥ ك.و.س"],
  [arabic.temperature(-5), "\u2067-٥\u2069°م"],
  [arabic.duration(95), "١ س ٣٥ د"],
  [arabic.age(120), "قبل دقيقتين"],
  [arabic.age(300), "قبل ٥ دقائق"],
  [arabic.date(NEW_YEAR_IN_DUBAI, "Asia/Dubai"), "١ يناير ٢٠٢٧"],
  [formatter({ language: "ar" }).distance(42), "42 كم"],
])("writes %s", (written, expected) => {
  expect(written.replaceAll("\u00a0", " ")).toBe(expected);
});

it("shows a dash, never a zero, for what is unknown", () => {
  const written = [
    ...quantities.map((quantity) => metric[quantity](null)),
    metric.money(NaN, "USD"),
    metric.time(null),
    metric.age(undefined),
  ];
  expect(new Set(written)).toEqual(new Set(["–"]));
});

it.each(quantities)("converts an imperial %s there and back", (quantity) => {
  expect(
    imperial.toMetric(quantity, imperial.toDisplay(quantity, 37.5)),
  ).toBeCloseTo(37.5, 9);
});
