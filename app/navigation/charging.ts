import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    Charging: undefined;
  }
}

export const chargingScreens: ScreenGroup = {};
