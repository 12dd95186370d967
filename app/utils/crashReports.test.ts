import { init } from "@sentry/react-native";
import { buildSettings } from "./buildSettings";
import { startCrashReports } from "./crashReports";

jest.mock("@sentry/react-native", () => ({ init: jest.fn() }));

test("without a DSN the reporter is off", async () => {
  await startCrashReports();
  expect(init).not.toHaveBeenCalled();
});

test("a report keeps its stack and loses every position, VIN and token", async () => {
  const [vin, token] = [
    "XP7YGCEK0RB012345",
    "q3Zr-8kXw_1mB7nVt5YcL0pHs2JdF6gAe9UoI4xTzWk",
  ];
  const frame = {
    filename: "app:///index.android.bundle",
    function: "StatusLine",
    lineno: 12,
  };
  buildSettings.sentryDsn = "https://key@crashes.example/1";
  await startCrashReports();

  const report = jest.mocked(init).mock.calls[0][0].beforeSend(
    {
      timestamp: 1799000000.123,
      user: { email: "owner@example.com" },
      request: { url: "https://car.example/app/#id_token=short" },
      exception: {
        values: [
          {
            value: `No route for ${vin} at 25.20485,-55.27078 with ${token}`,
            stacktrace: { frames: [frame] },
          },
          { value: "GET /stations?lat=25.2&lon=55.2 failed" },
        ],
      },
      extra: {
        car: { lat: 25.20485, lon: 55.27078, vin },
        headers: { Authorization: "Bearer short" },
      },
    },
    {},
  );

  expect(JSON.stringify(report)).not.toMatch(
    new RegExp(`${vin}|${token}|25\\.2|55\\.2|short|owner@`),
  );
  expect(report.timestamp).toBe(1799000000.123);
  expect(report.exception.values[0].stacktrace.frames).toEqual([frame]);
  expect(report.exception.values[0].value).toMatch(/^No route for/);
});
