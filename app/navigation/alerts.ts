import "utils/alertLifecycle";
import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    AlertInbox: undefined;
    AlertSettings: undefined;
    Alert: { alertId: string };
  }
}

export const alertScreens: ScreenGroup = {
  AlertInbox: {
    path: "alerts",
    load: async () =>
      (await import("screens/AlertInboxScreen")).AlertInboxScreen,
  },
  AlertSettings: {
    path: "alert-settings",
    load: async () =>
      (await import("screens/AlertSettingsScreen")).AlertSettingsScreen,
  },
  Alert: {
    path: "alerts/:alertId",
    load: async () => (await import("screens/AlertScreen")).AlertScreen,
  },
};
