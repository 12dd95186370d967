import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    BatteryHealth: undefined;
    Analytics: undefined;
  }
}

export const insightScreens: ScreenGroup = {};
