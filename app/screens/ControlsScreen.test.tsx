import { unknownEquipment } from "@companion/core/vehicle";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { ApiError } from "api/ApiError";
import { api } from "api/client";
import { emitLiveMessage } from "api/liveMessages";
import { confirm } from "components/kit/confirm";
import { withCar } from "testing/car";
import { renderScreen } from "testing/render";
import { useAttempts } from "utils/commandAttempts";
import { haptics } from "utils/haptics";
import { ControlsScreen } from "./ControlsScreen";

jest.mock("components/kit/confirm");
jest.mock("expo-crypto", () => ({ randomUUID: () => String(Math.random()) }));

const row = (fields: object = {}): any => ({
  id: "row",
  status: "pending",
  phase: "queued",
  errorCode: null,
  refusal: null,
  carValue: null,
  ...fields,
});
const tell = (fields: object) =>
  act(async () => emitLiveMessage({ type: "command", command: row(fields) }));
const press = (testID: string) =>
  act(async () => fireEvent.press(screen.getByTestId(testID)));
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
let post: jest.SpyInstance;

function open(car: Parameters<typeof withCar>[0] = {}, preferences = {}) {
  return renderScreen(ControlsScreen, {
    preferences,
    queries: [...withCar(car), [["/server"], { signingProxy: true }]],
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  useAttempts.setState({}, true);
  post = jest.spyOn(api, "post").mockResolvedValue(row());
  jest.spyOn(api, "get").mockResolvedValue(row());
});
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test("a double tap sends once, and the control follows the wake to a success that can be felt", async () => {
  const success = jest.spyOn(haptics, "success");
  await open();
  await press("door_lock");
  await press("door_lock");
  expect(post.mock.calls).toEqual([
    [
      "/vehicles/car-1/commands",
      { command: "door_lock", params: {} },
      { "Idempotency-Key": expect.any(String) },
    ],
  ]);
  await tell({ phase: "waking" });
  expect(screen.getByTestId("lock-status")).toHaveTextContent("Waking the car");
  await tell({ status: "ok" });
  expect(screen.getByTestId("lock-status")).toHaveTextContent("Locked");
  expect(success).toHaveBeenCalledTimes(1);
});

test("without the live channel the result is polled, and an unknown outcome has no retry", async () => {
  await open();
  await press("control-honk");
  jest
    .spyOn(api, "get")
    .mockResolvedValue(row({ status: "failed", errorCode: "outcome_unknown" }));
  await wait(2000);
  expect(screen.getByTestId("control-honk-failure")).toHaveTextContent(
    /^Outcome unknown/,
  );
  expect(screen.queryByTestId("control-honk-failure-retry")).toBeNull();
});

test("a tap without an answer is not replayed, and its retry has the same key", async () => {
  await open();
  post.mockRejectedValueOnce(new ApiError("offline", null));
  await press("control-flash");
  await wait(30_000);
  expect(post).toHaveBeenCalledTimes(1);
  await press("control-flash-failure-retry");
  expect(post.mock.calls[1]).toEqual(post.mock.calls[0]);
});

test("a tap that waits behind a stalled request is dropped", async () => {
  await open();
  post.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 20_000, row())),
  );
  await press("control-flash");
  await press("control-honk");
  await wait(20_000);
  expect(post).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId("control-honk-failure")).toHaveTextContent(
    /^Not sent/,
  );
});

test("what opens the car asks first", async () => {
  jest.mocked(confirm).mockResolvedValue(false);
  await open({ snapshot: { windowsOpen: false } });
  for (const control of [
    "door_unlock",
    "control-frunk",
    "control-trunk",
    "control-windows",
  ])
    await press(control);
  expect(confirm).toHaveBeenCalledTimes(4);
  expect(post).not.toHaveBeenCalled();
});

test("missing hardware and a missing scope replace the feature, and a driver's limits are greyed", async () => {
  await open({
    vehicle: {
      accessType: "driver",
      equipment: { ...unknownEquipment, sentry: false, rearSeatHeaters: false },
    },
  });
  expect(screen.getByTestId("control-sentry-state")).toHaveTextContent(
    "Not available for this vehicle",
  );
  expect(screen.queryByTestId("seat-rearLeft")).toBeNull();
  await press("fold-restrictions");
  expect(screen.getByTestId("command-set_pin_to_drive")).toBeDisabled();
  expect(screen.getByTestId("command-set_pin_to_drive")).toHaveTextContent(
    /Only the car's owner/,
  );
  screen.unmount();

  await open({
    vehicle: { scopes: ["vehicle_device_data", "vehicle_charging_cmds"] },
  });
  expect(screen.getByTestId("group-access")).toHaveTextContent(
    /Not permitted on this account/,
  );
  expect(screen.getByTestId("control-port")).toBeEnabled();
});

test("in Arabic, a PIN typed in Arabic digits is sent in Latin ones, and a short one is not sent", async () => {
  await open({}, { language: "ar" });
  await press("fold-restrictions");
  await press("command-speed_limit_activate");
  fireEvent.changeText(screen.getByTestId("param-pin"), "١٢");
  await press("command-speed_limit_activate-send");
  expect(screen.getByTestId("param-pin-error")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByTestId("param-pin"), "١٢ ٣٤");
  await press("command-speed_limit_activate-send");
  expect(post.mock.calls.map(([, body]) => body)).toEqual([
    { command: "speed_limit_activate", params: { pin: "1234" } },
  ]);
});

test("the slider sets both sides, and returns to the car's value on a failure", async () => {
  await open({ snapshot: { driverTempC: 21 } });
  await act(async () =>
    fireEvent(screen.getByTestId("temperature-track"), "slidingComplete", 23.5),
  );
  expect(post.mock.calls[0][1].params).toEqual({
    driver_temp: 23.5,
    passenger_temp: 23.5,
  });
  expect(screen.getByTestId("temperature-target")).toHaveTextContent(/23\.5/);
  await tell({ status: "failed", errorCode: "vehicle_unreachable" });
  expect(screen.getByTestId("temperature-target")).toHaveTextContent(/21/);
});
