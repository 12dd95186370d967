import { onSignedOut, onVehicleErased } from "utils/phoneData";
import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    BatteryHealth: undefined;
    HealthDetails: undefined;
    NominalCapacity: undefined;
    Reports: undefined;
    Sessions: undefined;
    Session: { sessionId: string };
    Analytics: undefined;
    Prices: undefined;
  }
}

async function discardDocument(): Promise<void> {
  (await import("utils/documents/printer")).discardPdf();
}
onVehicleErased(discardDocument);
onSignedOut(discardDocument);

export const insightScreens: ScreenGroup = {
  BatteryHealth: {
    path: "battery",
    load: async () =>
      (await import("screens/BatteryHealthScreen")).BatteryHealthScreen,
  },
  HealthDetails: {
    path: "battery/details",
    load: async () =>
      (await import("screens/HealthDetailsScreen")).HealthDetailsScreen,
  },
  NominalCapacity: {
    path: "battery/capacity",
    sheet: true,
    load: async () =>
      (await import("screens/NominalCapacityScreen")).NominalCapacityScreen,
  },
  Reports: {
    path: "battery/reports",
    load: async () => (await import("screens/ReportsScreen")).ReportsScreen,
  },
  Sessions: {
    path: "sessions",
    load: async () => (await import("screens/SessionsScreen")).SessionsScreen,
  },
  Session: {
    path: "sessions/:sessionId",
    sheet: true,
    load: async () => (await import("screens/SessionScreen")).SessionScreen,
  },
  Analytics: {
    path: "analytics",
    load: async () => (await import("screens/AnalyticsScreen")).AnalyticsScreen,
  },
  Prices: {
    path: "analytics/prices",
    sheet: true,
    load: async () => (await import("screens/PricesScreen")).PricesScreen,
  },
};
