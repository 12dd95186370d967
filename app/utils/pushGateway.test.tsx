import { defaultPreferences } from "@companion/core/account";
import { MINUTE, toIso } from "@companion/core/time";
import { api } from "api/client";
import { storeCredentials, useSession } from "api/session";
import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { testAlert } from "testing/alerts";
import * as system from "testing/notifications";
import "./alertLifecycle";
import { runSignOutTasks } from "./phoneData";
import { setPreferences } from "./preferences";
import { pushGateway } from "./pushGateway";

jest.mock("expo-notifications", () => require("testing/notifications"));
jest.mock("expo-secure-store", () => require("testing/secureStore"));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const [[taskName, backgroundTask]] = jest.mocked(TaskManager.defineTask).mock
  .calls as any;
const START = Date.parse("2027-01-04T04:00:00Z");
const titles = () => system.posted().map(({ content }) => content.title);

let minute;
let alerts;
let charges;

beforeEach(async () => {
  [minute, alerts, charges] = [0, [], []];
  jest.spyOn(Date, "now").mockImplementation(() => START + minute * MINUTE);
  jest.spyOn(api, "get").mockImplementation(async (_path, { after }: any) => ({
    alerts: alerts.filter(({ sequence }) => sequence > after).reverse(),
    charges,
  }));
  setPreferences(defaultPreferences);
  await pushGateway.unregister();
  jest.clearAllMocks();
  system.setPermission("granted");
  await pushGateway.register("token");
});

test("an alert notifies once, however often and however concurrently it is collected", async () => {
  const heard = jest.fn();
  const stop = pushGateway.onAlert(heard);
  const alert = testAlert();
  alerts.push(alert);
  await Promise.all([pushGateway.collect(), pushGateway.collect()]);
  await pushGateway.register("token");
  await pushGateway.collect();
  stop();

  const android = Platform.OS === "android";
  expect(system.posted()).toEqual([
    {
      identifier: alert.id,
      content: {
        title: "Battery down to 24%",
        body: "Falcon · Below 25%, with about 100\u00a0km left.",
        data: { screen: "Alert", vehicleId: "car-1", alertId: alert.id },
        sound: true,
      },
      trigger: android ? { channelId: "alerts" } : null,
    },
  ]);
  expect(heard.mock.calls).toEqual([[[alert], true]]);
  expect(system.setNotificationChannelAsync.mock.calls[0]).toEqual(
    android ? ["alerts", { name: "Alerts", importance: 6 }] : undefined,
  );
  const [[{ handleNotification }]] = system.setNotificationHandler.mock.calls;
  expect((await handleNotification()).shouldShowBanner).toBe(true);
});

test("the background task folds a backlog into one notice, in the reader's language, alarm first", async () => {
  await storeCredentials({ serverUrl: "http://127.0.0.1:1", token: "token" });
  useSession.setState({ token: null });
  setPreferences({ language: "ar", arabicDigits: true, units: "imperial" });
  alerts.push(
    testAlert({ type: "sentry", values: { severity: "panic" } }),
    testAlert({ type: "sentry", values: { severity: "aware" } }),
    testAlert({ type: "sentry", values: { severity: "aware" } }),
    testAlert({ type: "speed", values: { speedKmh: 129, threshold: 120 } }),
  );
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
    minimumInterval: 15,
  });
  expect([await backgroundTask(), await backgroundTask()]).toEqual([1, 1]);

  const [{ content }, ...others] = system.posted();
  expect(others).toEqual([]);
  expect(content.title).toBe("٤ تنبيهات جديدة");
  expect(content.body.split("\n")).toEqual([
    expect.stringContaining("إنذار"),
    expect.stringContaining("٨٠\u00a0ميل/س"),
    expect.stringContaining("حركة"),
  ]);
  expect(content.data.screen).toBe("AlertInbox");
});

test("a failed collection loses nothing", async () => {
  await storeCredentials({ serverUrl: "http://127.0.0.1:1", token: "token" });
  alerts.push(testAlert());
  jest.mocked(api.get).mockRejectedValueOnce(new Error("offline"));
  expect([await backgroundTask(), await backgroundTask()]).toEqual([2, 1]);
  expect(system.posted()).toHaveLength(1);
});

test("without permission nothing is posted, and the app is told", async () => {
  system.setPermission("denied");
  const heard = jest.fn();
  const stop = pushGateway.onAlert(heard);
  alerts.push(testAlert());
  await pushGateway.collect();
  stop();
  expect(system.posted()).toEqual([]);
  expect(heard).toHaveBeenCalledWith(alerts, false);
});

test("another user starts afresh, and signing out leaves nothing behind", async () => {
  const earlier = testAlert();
  alerts = [testAlert()];
  await pushGateway.collect();
  await pushGateway.register("someone else");
  alerts = [earlier];
  await pushGateway.collect();
  expect(system.posted()).toHaveLength(2);

  jest.clearAllMocks();
  await runSignOutTasks();
  expect(system.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

describe("a charge's expected finish", () => {
  const startedAt = toIso(START);
  const ESTIMATE = "Charging should be done";
  const cancelled = () => system.cancelScheduledNotificationAsync.mock.calls;

  function expectFinish(at) {
    const finishAt = toIso(START + at * MINUTE);
    const car = { vehicleId: "car-1", vehicleName: "Falcon" };
    charges = [{ ...car, startedAt, finishAt, limitPct: 80 }];
    return pushGateway.collect();
  }

  function finish(at, values = {}) {
    [minute, charges] = [at, []];
    values = { batteryPct: 80, startedAt, lastSeenAt: null, ...values };
    alerts.push(testAlert({ type: "chargeComplete", values }));
    return pushGateway.collect();
  }

  test("is worded as an estimate, moved, and withdrawn when the charge stops", async () => {
    await expectFinish(60);
    await expectFinish(90);
    expect(system.posted()).toMatchObject(
      [65, 95].map((at) => ({
        identifier: "estimate-car-1",
        content: { body: expect.stringContaining("Estimated to reach 80%") },
        trigger: { type: "date", date: START + at * MINUTE },
      })),
    );
    jest.clearAllMocks();
    charges = [];
    await pushGateway.collect();
    expect([cancelled(), titles()]).toEqual([[["estimate-car-1"]], []]);
  });

  test("gives way to the real alert", async () => {
    await expectFinish(60);
    await finish(61);
    expect(cancelled()).toEqual([["estimate-car-1"]]);
    expect(titles()).toEqual([ESTIMATE, "Charging complete"]);
  });

  test("once shown, is not doubled by the real alert, nor by a slow last percent", async () => {
    await expectFinish(60);
    minute = 70;
    await expectFinish(75);
    await finish(400);
    expect([cancelled(), titles()]).toEqual([[], [ESTIMATE]]);
  });

  test("once shown and proved wrong, is taken back, and the real alert comes", async () => {
    await expectFinish(60);
    minute = 70;
    await expectFinish(200);
    expect(system.dismissNotificationAsync).toHaveBeenCalledTimes(1);
    await finish(201);
    expect(titles().at(-1)).toBe("Charging complete");
  });

  test("does not swallow the alert of a later charge", async () => {
    await expectFinish(60);
    await finish(1500, { startedAt: toIso(START + 1400 * MINUTE) });
    expect(titles()).toEqual([ESTIMATE, "Charging complete"]);
  });
});
