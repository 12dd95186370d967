import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    Automations: undefined;
    /** Without an id, a new automation. */
    AutomationEditor: { automationId?: string } | undefined;
    AutomationRun: { automationId: string };
  }
}

export const automationScreens: ScreenGroup = {
  Automations: {
    path: "automations",
    load: async () =>
      (await import("screens/AutomationsScreen")).AutomationsScreen,
  },
  AutomationEditor: {
    path: "automations/edit/:automationId?",
    sheet: true,
    load: async () =>
      (await import("screens/AutomationEditorScreen")).AutomationEditorScreen,
  },
  AutomationRun: {
    path: "automations/run/:automationId",
    sheet: true,
    load: async () =>
      (await import("screens/AutomationRunScreen")).AutomationRunScreen,
  },
};
