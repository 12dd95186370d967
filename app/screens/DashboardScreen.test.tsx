import { act, screen } from "@testing-library/react-native";
import { api } from "api/client";
import { snapshotKey } from "api/queries";
import { useSnapshot } from "hooks/useSnapshot";
import { withCar } from "testing/car";
import { renderScreen } from "testing/render";
import { DashboardScreen } from "./DashboardScreen";

const get = jest.spyOn(api, "get").mockReturnValue(new Promise(() => {}));
const open = (car) => renderScreen(DashboardScreen, { queries: withCar(car) });
const settle = (change) =>
  act(async () => {
    change();
    await new Promise((resolve) => setTimeout(resolve));
  });

test("a car that was never read shows dashes, not zeros", async () => {
  await open({
    snapshot: {
      at: null,
      ageSeconds: null,
      state: "asleep",
      presence: "asleep",
    },
  });
  for (const id of [
    "battery-level",
    "range",
    "lock-state",
    "cabin-temperature",
    "tire-fl",
  ]) {
    expect(screen.getByTestId(id)).toHaveTextContent("–");
  }
  expect(screen.getByTestId("data-age")).toHaveTextContent(
    "No data from the car yet",
  );
  expect(screen.getByTestId("wake")).toBeEnabled();
});

test.each([
  [
    { snapshot: { feed: "streaming", ageSeconds: 9000 } },
    /^Live from the car$/,
  ],
  [
    { snapshot: { feed: "streaming", ageSeconds: 300 }, online: false },
    /^Updated 5 minutes ago$/,
  ],
  [
    { snapshot: { feed: "resting", ageSeconds: 300 } },
    /^Letting the car sleep.*5 minutes ago$/,
  ],
  [
    { snapshot: { state: "asleep", presenceSince: "2026-01-05T19:10:00Z" } },
    /^Asleep since .*Jan.*23:10/,
  ],
])("%j explains its age", async (car, text) => {
  await open(car);
  expect(screen.getByTestId("data-age")).toHaveTextContent(text);
});

const asleep = { state: "offline", presence: "offline" };
test.each([
  ["You are offline", { online: false }, false],
  [
    "Tesla unreachable",
    { snapshot: { stale: true, feedProblem: "tesla_unreachable" } },
    false,
  ],
  [
    "Re-link required",
    { vehicle: { relinkRequired: true }, snapshot: { stale: true } },
    false,
  ],
  [
    "Tesla's billing limit reached",
    { snapshot: { stale: true, feedProblem: "billing_limit" } },
    true,
  ],
])("%s is named beside the stale badge", async (title, car, canWake) => {
  await open({ ...car, snapshot: { ...asleep, ...car.snapshot } });
  expect(screen.getByTestId("connection-title")).toHaveTextContent(title);
  expect(screen.getByTestId("stale-badge")).toBeTruthy();
  expect(!screen.getByTestId("wake").props.accessibilityState.disabled).toBe(
    canWake,
  );
});

test("a car that Tesla lists as offline is not stale, and can be woken", async () => {
  await open({ snapshot: { ...asleep, budgetDelayed: true } });
  expect(screen.queryByTestId("stale-badge")).toBeNull();
  expect(screen.getByTestId("wake")).toBeEnabled();
  expect(screen.getByTestId("budget-notice")).toBeTruthy();
});

test("a part redraws only for its own values, and a hidden screen fetches nothing", async () => {
  const drawn = [];
  const Lock = () => {
    drawn.push(useSnapshot(({ locked }) => ({ locked })).locked);
    return null;
  };
  const { queryClient, navigation } = await renderScreen(Lock, {
    queries: withCar({ snapshot: { locked: true } }),
  });
  const key = snapshotKey("car-1");
  const report = (values) =>
    settle(() =>
      queryClient.setQueryData(key, (old) => ({ ...old, ...values })),
    );
  drawn.length = 0;
  await report({ speedKmh: 50 });
  await report({ locked: false });
  expect(drawn).toEqual([false]);

  get.mockClear();
  await settle(() => navigation.navigate("Previous"));
  await settle(() => void queryClient.invalidateQueries({ queryKey: key }));
  expect(get).not.toHaveBeenCalled();
  await settle(() => navigation.goBack());
  expect(get).toHaveBeenCalledWith(key[0]);
});
