import {
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

/** A device without a haptic engine refuses, which is no fault. */
function play(feedback: () => Promise<void>): void {
  feedback().catch(() => undefined);
}

export const haptics = {
  tick: () => play(selectionAsync),
  success: () =>
    play(() => notificationAsync(NotificationFeedbackType.Success)),
  failure: () => play(() => notificationAsync(NotificationFeedbackType.Error)),
};
