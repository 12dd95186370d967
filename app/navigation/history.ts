import { onVehicleErased } from "utils/phoneData";
import type { ScreenGroup } from "./routes";

declare module "./routes" {
  interface Routes {
    Trips: undefined;
    Trip: { tripId: string };
    Parking: undefined;
    /** Without an id, a new spot. */
    ParkingSpot: { spotId?: string } | undefined;
  }
}

onVehicleErased(async (vehicleId) =>
  (await import("utils/photoFiles")).removeAllPhotos(vehicleId),
);

export const historyScreens: ScreenGroup = {
  Trips: {
    path: "trips",
    load: async () => (await import("screens/TripsScreen")).TripsScreen,
  },
  Trip: {
    path: "trips/:tripId",
    load: async () => (await import("screens/TripScreen")).TripScreen,
  },
  Parking: {
    path: "parking",
    load: async () => (await import("screens/ParkingScreen")).ParkingScreen,
  },
  ParkingSpot: {
    path: "parking/spot/:spotId?",
    sheet: true,
    load: async () =>
      (await import("screens/ParkingSpotScreen")).ParkingSpotScreen,
  },
};
