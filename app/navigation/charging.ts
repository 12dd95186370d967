import { ChargingScreen } from "screens/ChargingScreen";
import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    Charging: undefined;
    /** Without an id, a new one. */
    Schedule: { scheduleId?: string } | undefined;
  }
}

export const chargingScreens: ScreenGroup = {
  Charging: { path: "charging", component: ChargingScreen },
  Schedule: {
    path: "charging/schedule/:scheduleId?",
    sheet: true,
    load: async () => (await import("screens/ScheduleScreen")).ScheduleScreen,
  },
};
