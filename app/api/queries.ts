import type { SnapshotView } from "@companion/core/snapshot";
import type { VehicleLink } from "@companion/core/vehicle";
import { api } from "./client";

/** The live channel keeps these current, and they outlast a restart. */
interface KeptQuery<Reply> {
  queryKey: [string];
  queryFn: () => Promise<Reply>;
  staleTime: number;
  gcTime: number;
}

function keptQuery<Reply>(path: string): KeptQuery<Reply> {
  return {
    queryKey: [path],
    queryFn: () => api.get<Reply>(path),
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

export const vehiclesQuery = keptQuery<VehicleLink[]>("/vehicles");

export function snapshotKey(vehicleId: string): [string] {
  return [`/vehicles/${vehicleId}/snapshot`];
}

export function snapshotQuery(vehicleId: string): KeptQuery<SnapshotView> {
  return keptQuery(snapshotKey(vehicleId)[0]);
}

export function isKeptPath(path: unknown): boolean {
  return /^\/vehicles(\/[^/]+\/snapshot)?$/.test(String(path));
}
