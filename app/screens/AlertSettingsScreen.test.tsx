import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ApiError } from "api/ApiError";
import { api } from "api/client";
import { Linking } from "react-native";
import { withCar } from "testing/car";
import * as system from "testing/notifications";
import { renderScreen } from "testing/render";
import { AlertSettingsScreen } from "./AlertSettingsScreen";

jest.mock("expo-notifications", () => require("testing/notifications"));
jest.mock("utils/backgroundWork", () => require("utils/backgroundWork.web"));

const PATH = "/vehicles/car-1/rules";
const press = (testID) => fireEvent.press(screen.getByTestId(testID));

async function open(rule, { preferences = {}, ...car } = {}) {
  const base = { id: "rule", vehicleId: "car-1", enabled: true };
  let stored = { ...base, silences: [], caveat: null, ...rule };
  jest.spyOn(api, "get").mockImplementation(async () => [stored]);
  jest
    .spyOn(api, "put")
    .mockImplementation(async (_, body) => (stored = { ...stored, ...body }));
  const queries = [...withCar(car), [[PATH], [stored]]] as any;
  const view = await renderScreen(AlertSettingsScreen, {
    queries,
    preferences,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return view;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  system.setPermission("granted");
});

test("a threshold steps in the user's units, and only where it comes to rest is saved", async () => {
  await open(
    { type: "speed", threshold: 120, caveat: "polled" },
    { preferences: { units: "imperial" }, snapshot: { speedKmh: 100 } },
  );
  expect(screen.getByText(/Now: 62\smph/)).toBeTruthy();
  expect(screen.getByText(/short bursts of speed can be missed/)).toBeTruthy();
  expect(screen.getByText(/they can be late/)).toBeTruthy();
  press("rule-speed-threshold-less");
  press("rule-speed-threshold-less");
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText(/^65\smph$/)).toBeTruthy();
  expect(jest.mocked(api.put).mock.calls).toEqual([
    [`${PATH}/speed`, { enabled: true, threshold: 104.6074 }],
  ]);
});

test("leaving at once still saves", async () => {
  const { unmount } = await open({ type: "unlocked", threshold: 10 });
  press("rule-unlocked-threshold-more");
  unmount();
  await jest.advanceTimersByTimeAsync(0);
  expect(api.put).toHaveBeenCalledWith(`${PATH}/unlocked`, {
    enabled: true,
    threshold: 15,
  });
});

test("a failed save is shown, and can be tried again", async () => {
  await open({ type: "sentry", threshold: null });
  jest.mocked(api.put).mockRejectedValueOnce(new ApiError("server_error", 500));
  press("rule-sentry-toggle");
  fireEvent.press(await screen.findByTestId("rule-sentry-error-action"));
  await waitFor(() =>
    expect(screen.queryByTestId("rule-sentry-error")).toBeNull(),
  );
  expect(screen.getByTestId("rule-sentry-toggle")).not.toBeChecked();
  expect(api.put).toHaveBeenCalledTimes(2);
});

test("a silence names its tyre and its end, and nothing can be changed offline", async () => {
  const until = new Date(2027, 0, 4, 14, 32).toISOString();
  const silences = [{ subject: "rl", until }];
  await open(
    { type: "tirePressure", threshold: 2.6, silences },
    { online: false },
  );
  expect(screen.getByText("Rear left: silenced until 14:32")).toBeTruthy();
  expect(screen.getByText("No reading yet")).toBeTruthy();
  expect(screen.getByTestId("rule-tirePressure-toggle")).toBeDisabled();
});

test("denied notifications lead to the system's settings", async () => {
  system.setPermission("denied");
  await open({ type: "sentry", threshold: null, caveat: "not_available" });
  expect(screen.getByText("Not available for this vehicle")).toBeTruthy();
  press("notifications-off-action");
  expect(Linking.openSettings).toHaveBeenCalled();
  press("test-notification");
  expect(await screen.findByText(/did not allow it/)).toBeTruthy();
  expect(system.posted()).toEqual([]);
});
