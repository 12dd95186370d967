import { emptySnapshot, type Snapshot } from "@companion/core/snapshot";
import { type Equipment, unknownEquipment } from "@companion/core/vehicle";
import type { Tables } from "../db/tables";

/** What is stored of one VIN, however many people share it. */
export interface CarState {
  vin: string;
  snapshot: Snapshot;
  equipment: Equipment;
  memory: Record<string, unknown>;
  stampedAt: number | null;
  dueAt: number | null;
  version: number;
}

/** Fields added since the row was stored read as unknown. */
export function parseSnapshot(json: string): Snapshot {
  return { ...emptySnapshot, ...JSON.parse(json) };
}

export function parseCar(row: Tables["cars"]): CarState {
  return {
    ...row,
    snapshot: parseSnapshot(row.snapshot),
    equipment: { ...unknownEquipment, ...JSON.parse(row.equipment) },
    memory: JSON.parse(row.memory),
  };
}

/** The row of a car that has never been read. */
export function newCarRow(vin: string): Tables["cars"] {
  return {
    vin,
    snapshot: "{}",
    equipment: "{}",
    memory: "{}",
    stampedAt: null,
    dueAt: null,
    version: 0,
  };
}
