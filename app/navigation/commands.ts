import { ControlsScreen } from "screens/ControlsScreen";
import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    Controls: undefined;
    CommandHistory: undefined;
    AddKey: undefined;
  }
}

export const commandScreens: ScreenGroup = {
  Controls: { path: "controls", component: ControlsScreen },
  CommandHistory: {
    path: "controls/history",
    load: async () =>
      (await import("screens/CommandHistoryScreen")).CommandHistoryScreen,
  },
  AddKey: {
    path: "add-key",
    sheet: true,
    load: async () => (await import("screens/AddKeyScreen")).AddKeyScreen,
  },
};
