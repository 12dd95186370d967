import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { Notice, NoticeTarget, Notifier } from "./notifierTypes";

const channelId = "alerts";
// Android reports "denied" before it has ever asked, so the app has to remember.
const ASKED_KEY = "askedForNotifications";

async function post(
  { id, title, body, target }: Notice,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: target, sound: true },
    trigger,
  });
}

export const notifier: Notifier = {
  async prepare(name) {
    // Without a handler, a notification that arrives while the app is in front is dropped.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async permission() {
    const { granted, status, canAskAgain } =
      await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    // Android before 13 has no question to put, whatever `canAskAgain` says.
    const hasPrompt = Platform.OS !== "android" || Platform.Version >= 33;
    return status === "undetermined" || (canAskAgain && hasPrompt)
      ? "askable"
      : "denied";
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  async requestPermissionOnce() {
    if (await AsyncStorage.getItem(ASKED_KEY)) return;
    await AsyncStorage.setItem(ASKED_KEY, "yes");
    await Notifications.requestPermissionsAsync();
  },

  show: (notice) =>
    post(notice, Platform.OS === "android" ? { channelId } : null),

  schedule: (notice, date) =>
    post(notice, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId,
    }),

  async withdraw(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async withdrawAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpen(handler) {
    const open = (response: Notifications.NotificationResponse): void => {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data as NoticeTarget);
    };
    const launch = Notifications.getLastNotificationResponse();
    if (launch) open(launch);
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },

  openSettings: () => Linking.openSettings(),
};
