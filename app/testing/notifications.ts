/** Stands in for expo-notifications: `jest.mock("expo-notifications", () => require("testing/notifications"))`. */
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(
  (_listener: (response: object) => void) => ({ remove() {} }),
);

export function setPermission(status: "granted" | "denied" | "undetermined") {
  getPermissionsAsync.mockResolvedValue({
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
  });
}

/** Every request to show or schedule one, oldest first. */
export function posted() {
  return scheduleNotificationAsync.mock.calls.map(([request]) => request);
}
