import { WATCH_REPEAT_MS } from "@companion/core/live";
import { HOUR } from "@companion/core/time";
import { focusManager, onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { FakeSocket } from "testing/socket";
import { followServer } from "./followServer";
import { ANSWER_TIMEOUT_MS, LONGEST_RETRY_MS } from "./LiveChannel";
import { snapshotKey, snapshotQuery } from "./queries";
import { queryClient } from "./queryClient";
import { useReach } from "./reach";
import { useSession } from "./session";

const reach = () => useReach.getState().reach;
const invalidated = (path) => queryClient.getQueryState([path])!.isInvalidated;
let request, stop;

beforeEach(() => {
  jest.useFakeTimers();
  FakeSocket.install();
  request = jest
    .spyOn(axios, "request")
    .mockRejectedValue(new Error("Network Error"));
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  useSession.setState({
    serverUrl: "https://car.example",
    token: "secret",
    activeVehicleId: "a",
  });
  stop = followServer("https://car.example", "secret");
  FakeSocket.last.accept();
});
afterEach(() => {
  stop();
  queryClient.clear();
  jest.useRealTimers();
});

test("the token goes in the first message, and a car is watched only while the app is in front", () => {
  focusManager.setFocused(false);
  expect(FakeSocket.last.url).toBe("wss://car.example/live");
  expect(FakeSocket.last.sent).toEqual([
    { type: "hello", token: "secret" },
    { type: "watch", vehicleId: "a" },
    { type: "watch", vehicleId: null },
  ]);
});

test("`changed` reaches a path and those below it, but not one that merely starts alike", () => {
  const paths = [
    "/vehicles/a/trips",
    "/vehicles/a/trips/1",
    "/vehicles/a/tripsX",
    "/vehicles/a",
  ];
  for (const path of paths) queryClient.setQueryData([path], {});
  FakeSocket.last.say({ type: "changed", path: "/vehicles/a/trips" });
  expect(paths.map(invalidated)).toEqual([true, true, false, false]);
});

test("a slow read does not overwrite a newer pushed snapshot", async () => {
  let answer;
  request.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  void queryClient.prefetchQuery(snapshotQuery("a"));
  FakeSocket.last.say({
    type: "snapshot",
    snapshot: { vehicleId: "a", locked: true },
  });
  answer({ status: 200, headers: {}, data: { vehicleId: "a", locked: false } });
  await jest.advanceTimersByTimeAsync(10);
  expect(queryClient.getQueryData(snapshotKey("a"))).toMatchObject({
    locked: true,
  });
});

test("a server that falls silent is noticed, and everything is read again when it returns", async () => {
  queryClient.setQueryData(["/alerts"], {});
  await jest.advanceTimersByTimeAsync(
    WATCH_REPEAT_MS + ANSWER_TIMEOUT_MS + 1000,
  );
  expect(reach()).toBe("server_unreachable");
  FakeSocket.last.accept();
  expect(reach()).toBe("online");
  expect(invalidated("/alerts")).toBe(true);
});

test("a lost socket alone is no outage", async () => {
  request.mockResolvedValue({ status: 200, headers: {}, data: {} });
  FakeSocket.last.hangUp();
  await jest.advanceTimersByTimeAsync(10);
  expect(reach()).toBe("online");
});

test("airplane mode is named at once", async () => {
  onlineManager.setOnline(false);
  await jest.advanceTimersByTimeAsync(10);
  expect(reach()).toBe("offline");
});

test("retries slow down, never stop, and end with the sign-in", async () => {
  const waits = [];
  for (let failure = 0; failure < 10; failure++) {
    const [since, count] = [Date.now(), FakeSocket.opened.length];
    FakeSocket.last.hangUp();
    while (FakeSocket.opened.length === count) jest.advanceTimersToNextTimer();
    waits.push(Date.now() - since);
  }
  expect(waits[0]).toBeLessThan(1000);
  expect(waits[9]).toBeGreaterThan(LONGEST_RETRY_MS / 2);
  expect(Math.max(...waits)).toBeLessThanOrEqual(LONGEST_RETRY_MS);

  stop();
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(FakeSocket.opened).toHaveLength(11);
});

test("after a long suspension the old socket is not trusted", () => {
  focusManager.setFocused(false);
  jest.setSystemTime(Date.now() + HOUR);
  focusManager.setFocused(true);
  expect(reach()).toBe("connecting");
  expect(FakeSocket.opened).toHaveLength(2);
});
