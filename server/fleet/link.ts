import type { Snapshot } from "@companion/core/snapshot";
import type { Tables } from "../db/tables";
import { parseSnapshot } from "./car";

type LinkRow = Tables["links"];

/** One user's access to one car. Its id is the `vehicleId` of the API. */
export interface Link extends Omit<
  LinkRow,
  "scopes" | "hidePrivate" | "lastSnapshot"
> {
  scopes: string[];
  hidePrivate: boolean;
  lastSnapshot: Snapshot | null;
}

export function toLink(row: LinkRow): Link {
  return {
    ...row,
    scopes: row.scopes.split(" ").filter(Boolean),
    hidePrivate: row.hidePrivate === 1,
    lastSnapshot:
      row.lastSnapshot === null ? null : parseSnapshot(row.lastSnapshot),
  };
}
