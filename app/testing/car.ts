import { emptySnapshot, type SnapshotView } from "@companion/core/snapshot";
import {
  scopes,
  unknownEquipment,
  type VehicleLink,
} from "@companion/core/vehicle";
import { snapshotKey, vehiclesQuery } from "api/queries";
import { useReach } from "api/reach";
import { useSession } from "api/session";

export const testVehicle: VehicleLink = {
  id: "car-1",
  userId: "user-1",
  makerVehicleId: "1",
  vin: "XP7YGCEK0RB012345",
  displayName: "Falcon",
  model: "Model Y",
  scopes: [...scopes],
  accessType: "owner",
  nominalCapacityKWh: 78,
  nominalCapacitySource: "suggested",
  maxCurrentA: 16,
  active: true,
  relinkRequired: false,
  locationVisible: true,
  timeZone: "Asia/Dubai",
  linkedAt: "2026-01-01T00:00:00.000Z",
  equipment: unknownEquipment,
};

interface CarOptions {
  vehicle?: Partial<VehicleLink>;
  snapshot?: Partial<SnapshotView>;
  online?: boolean;
}

/** Signs in with an active car, and returns the `queries` for `renderScreen`. */
export function withCar({
  vehicle,
  snapshot,
  online = true,
}: CarOptions = {}): [unknown[], unknown][] {
  const car = { ...testVehicle, ...vehicle };
  useSession.setState({
    serverUrl: "http://127.0.0.1:1",
    token: "token",
    activeVehicleId: car.id,
  });
  useReach.setState({ reach: online ? "online" : "offline" });
  const view: SnapshotView = {
    ...emptySnapshot,
    vehicleId: car.id,
    at: new Date().toISOString(),
    ageSeconds: 0,
    stale: false,
    state: "online",
    presence: "online",
    ...snapshot,
  };
  return [
    [vehiclesQuery.queryKey, [car]],
    [snapshotKey(car.id), view],
  ];
}
