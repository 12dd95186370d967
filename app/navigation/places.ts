import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    LiveMap: undefined;
    Driving: undefined;
    Stations: undefined;
  }
}

export const placeScreens: ScreenGroup = {};
