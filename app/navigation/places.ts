import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    LiveMap: undefined;
    Driving: undefined;
    Stations: undefined;
    PlaceRoute: { name: string; lat: string; lon: string };
  }
}

export const placeScreens: ScreenGroup = {
  LiveMap: {
    path: "map",
    load: async () => (await import("screens/LiveMapScreen")).LiveMapScreen,
  },
  Driving: {
    path: "driving",
    load: async () => (await import("screens/DrivingScreen")).DrivingScreen,
  },
  Stations: {
    path: "stations",
    load: async () => (await import("screens/StationsScreen")).StationsScreen,
  },
  PlaceRoute: {
    path: "route",
    load: async () =>
      (await import("screens/PlaceRouteScreen")).PlaceRouteScreen,
  },
};
