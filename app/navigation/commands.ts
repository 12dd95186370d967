import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    Controls: undefined;
  }
}

export const commandScreens: ScreenGroup = {};
