import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    Automations: undefined;
  }
}

export const automationScreens: ScreenGroup = {};
