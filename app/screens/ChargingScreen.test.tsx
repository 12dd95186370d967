import { SETTLE_MS } from "@companion/core/settingIntent";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { api } from "api/client";
import { snapshotKey } from "api/queries";
import { getLocales } from "expo-localization";
import { AppState, I18nManager, Platform } from "react-native";
import { withCar } from "testing/car";
import { renderScreen } from "testing/render";
import { useAttempts } from "utils/commandAttempts";
import { haptics } from "utils/haptics";
import { useIntents } from "utils/intents";
import { ChargingScreen } from "./ChargingScreen";

const charging = {
  at: "2027-01-04T08:00:00.000Z",
  chargePhase: "charging",
  chargerType: "AC",
  batteryPct: 60,
  rangeKm: 300,
  chargeLimitPct: 80,
  chargePowerKW: 11,
  chargerVoltageV: 230,
  chargeCurrentA: 16,
  chargeCurrentRequestA: 16,
  maxCurrentA: 16,
  minutesToFull: 80,
} as const;
const replies = {
  schedules: [],
  sessions: { items: [] },
  current: { charge: null },
};
const byId = (id) => screen.getByTestId(id);
const slide = (event, value) => fireEvent(byId("limit-track"), event, value);
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function open(
  snapshot = {},
  { language = "en" as "en" | "ar", ...car } = {},
) {
  const answers: ((row) => void)[] = [];
  const post = jest
    .spyOn(api, "post")
    .mockImplementation(() => new Promise((resolve) => answers.push(resolve)));
  jest
    .spyOn(api, "get")
    .mockImplementation(
      async (path) =>
        replies[path.split("/").at(-1)!] ?? Promise.reject(new Error(path)),
    );
  const { queryClient } = await renderScreen(ChargingScreen, {
    queries: withCar({ snapshot: { ...charging, ...snapshot }, ...car }),
    preferences: { language },
  });
  await pass(10);
  return {
    sent: () => post.mock.calls.map(([, body]: any) => body.params),
    async answer(row) {
      answers.shift()!({ id: "row", ...row });
      await pass(10);
    },
    async report(change) {
      queryClient.setQueryData(snapshotKey("car-1"), (before: object) => ({
        ...before,
        ...change,
      }));
      await pass(10);
    },
    async end() {
      for (const answer of answers) answer({ id: "row", status: "ok" });
      await pass(10);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(charging.at) });
  useIntents.setState({}, true);
  useAttempts.setState({}, true);
});
afterEach(() => {
  jest.mocked(api.post).mockRestore();
  jest.useRealTimers();
  Object.assign(I18nManager, { isRTL: false });
});

it.each([
  ["en", "ar"],
  ["ar", "en"],
] as const)(
  "drags the way an app in %s reads on a phone in %s, and sends the value shown",
  async (language, phone) => {
    jest.mocked(getLocales).mockReturnValue([{ languageCode: phone }] as any);
    Object.assign(I18nManager, { isRTL: language === "ar" });
    const tick = jest.spyOn(haptics, "tick").mockClear();
    const { sent, end } = await open({}, { language });
    expect(byId("limit-track").props).toMatchObject({
      inverted: Platform.OS === "ios",
      minimumValue: 50,
      maximumValue: 100,
      step: 5,
    });

    slide("slidingStart", 80);
    for (const value of [70, 70, 55, 45]) slide("valueChange", value);
    expect(tick).toHaveBeenCalledTimes(3);
    expect(byId("limit-value")).toHaveTextContent(/50/);
    expect(sent()).toEqual([]);
    slide("slidingComplete", 45);
    await pass(0);
    expect(sent()).toEqual([{ percent: 50 }]);
    await end();
  },
);

it("previews under the finger whatever the car reports, and returns to the car's value on failure", async () => {
  const { answer, report } = await open();
  slide("valueChange", 90);
  await report({ chargeLimitPct: 70, minutesToFull: 40 });
  expect(byId("limit-value")).toHaveTextContent(/90/);
  expect(byId("charge-time")).toHaveTextContent(/^2\sh$/);
  expect(screen.getByText(/about 450\skm/)).toBeTruthy();
  slide("valueChange", 55);
  expect(byId("limit-effect")).toHaveTextContent(/charging will stop/);

  slide("slidingComplete", 55);
  await pass(0);
  expect(screen.getByText("New limit")).toBeTruthy();
  await answer({ status: "failed", errorCode: "value_differs", carValue: 70 });
  expect(byId("limit-value")).toHaveTextContent(/70/);
  expect(byId("limit-status")).toHaveTextContent(/set to 70/);
});

it("sends one command for many screen-reader steps, and one for ten taps even if the screen closes", async () => {
  const { sent, end } = await open();
  for (let step = 0; step < 3; step++)
    fireEvent(byId("limit"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
  await pass(SETTLE_MS);
  for (let tap = 0; tap < 10; tap++) {
    fireEvent.press(byId("current-less"));
    await pass(SETTLE_MS / 3);
  }
  expect(byId("current-power")).toHaveTextContent(/4\.1/);
  expect(byId("current-finish")).toHaveTextContent("15:33");
  screen.unmount();
  await end();
  await pass(2 * SETTLE_MS);
  expect(sent()).toEqual([{ percent: 83 }, { charging_amps: 6 }]);
  await end();
});

it("sends at once when the app goes to the background", async () => {
  const listen = jest.spyOn(AppState, "addEventListener").mockClear();
  const { sent, end } = await open();
  fireEvent.press(byId("limit-preset-100"));
  await act(async () =>
    listen.mock.calls.forEach(([, listener]) => listener("background")),
  );
  expect(sent()).toEqual([{ percent: 100 }]);
  await end();
});

it("tells every stage, and offers what can be done in it", async () => {
  const { report } = await open();
  const offered = () =>
    screen
      .getAllByTestId(/^charge-(start|stop|port)$/)
      .map(({ props }) => props.testID.slice(7));
  for (const [change, words, actions] of [
    [{ chargePhase: "starting" }, "Starting to charge", ["stop"]],
    [
      { chargePhase: "charging", presence: "offline" },
      /Charging.+|.+Charging/,
      ["stop"],
    ],
    [
      { chargePhase: "noPower", presence: "online" },
      "Plugged in, no power",
      ["port"],
    ],
    [{ chargePhase: "stopped" }, "Charging stopped", ["port", "start"]],
    [
      { scheduledChargeAt: "2027-01-04T19:00:00.000Z" },
      "Starts at 23:00",
      ["port", "start"],
    ],
    [{ chargePhase: "complete" }, "Charging complete", ["port"]],
    [
      { chargePhase: "disconnected", presence: "asleep" },
      "Unplugged",
      ["port"],
    ],
    [{ chargePhase: null }, "Charging state unknown", ["port", "start"]],
  ] as const) {
    await report(change);
    expect(byId("charge-stage")).toHaveTextContent(words);
    expect(offered()).toEqual(actions);
  }
});

it("shows a supercharge as DC at 100 kW, with a reason in place of the stepper and no 0 A", async () => {
  await open({ chargerType: "DC", chargePowerKW: 100, chargeCurrentA: 0 });
  expect(byId("charger-type")).toHaveTextContent("DC");
  expect(byId("charge-power")).toHaveTextContent(/^100\skW$/);
  expect(byId("current-obstacle")).toHaveTextContent(/fast charger/);
  expect(byId("charging")).not.toHaveTextContent(/0\sA/);
});

it("greys every control while offline", async () => {
  await open({}, { online: false });
  for (const id of [
    "limit",
    "limit-preset-100",
    "limit-less",
    "current-less",
    "charge-stop",
  ])
    expect(byId(id)).toBeDisabled();
});
