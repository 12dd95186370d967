import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    AlertInbox: undefined;
  }
}

export const alertScreens: ScreenGroup = {};
