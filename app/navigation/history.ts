import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    Trips: undefined;
    Parking: undefined;
  }
}

export const historyScreens: ScreenGroup = {};
