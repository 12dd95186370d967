import type { Usage } from "@companion/core/usage";
import { screen } from "@testing-library/react-native";
import { api } from "api/client";
import { withCar } from "testing/car";
import { renderScreen } from "testing/render";
import { UsageSection } from "./UsageSection";

const usage: Usage = {
  month: "2027-01",
  spentUsd: 0.412,
  reads: 31,
  signals: 50_000,
  serverSpentUsd: 2.5,
  budgetUsd: 10,
  hoursFollowed: 200,
  hoursAsleep: 150,
  wakes: [
    { cause: "you", name: null, count: 1 },
    { cause: "automation", name: "Mornings", count: 4 },
  ],
};

test("shows the spend, the sleep and who woke the car", async () => {
  jest.spyOn(api, "get").mockResolvedValue(usage);
  await renderScreen(<UsageSection />, { queries: withCar() });
  expect(await screen.findByTestId("usage-spent")).toHaveTextContent(/0\.41/);
  expect(screen.getByTestId("usage-asleep")).toHaveTextContent("150 h");
  expect(screen.getByTestId("usage-wakes-automation")).toHaveTextContent(
    /Mornings.*4 wakes/,
  );
  expect(screen.queryByTestId("usage-delayed")).toBeNull();
});

test("says when the budget delays data, and when nothing woke the car", async () => {
  jest.spyOn(api, "get").mockResolvedValue({ ...usage, wakes: [] });
  await renderScreen(<UsageSection />, {
    queries: withCar({ snapshot: { budgetDelayed: true } }),
  });
  expect(await screen.findByTestId("usage-delayed")).toBeTruthy();
  expect(screen.getByTestId("usage-no-wakes")).toBeTruthy();
});
