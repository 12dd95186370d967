import { toIso } from "@companion/core/time";
import type { Equipment, VehicleLink } from "@companion/core/vehicle";
import { maySeePosition, visibleSnapshot } from "../fleet/access";
import type { CarState } from "../fleet/car";
import type { Link } from "../fleet/link";
import { modelName, suggestedCapacityKWh } from "../tesla/models";

export function nominalCapacityOf(
  link: Link,
  equipment: Equipment,
): Pick<VehicleLink, "nominalCapacityKWh" | "nominalCapacitySource"> {
  if (link.nominalCapacityKWh !== null)
    return {
      nominalCapacityKWh: link.nominalCapacityKWh,
      nominalCapacitySource: "owner",
    };
  const suggested = suggestedCapacityKWh(link.vin, equipment);
  return {
    nominalCapacityKWh: suggested,
    nominalCapacitySource: suggested === null ? null : "suggested",
  };
}

export function toVehicleLink(
  link: Link,
  { snapshot, equipment }: CarState,
): VehicleLink {
  return {
    id: link.id,
    userId: link.userId,
    makerVehicleId: link.makerVehicleId,
    vin: link.vin,
    displayName: link.displayName,
    model: modelName(link.vin, equipment),
    scopes: link.scopes,
    accessType: link.accessType,
    ...nominalCapacityOf(link, equipment),
    maxCurrentA: visibleSnapshot(link, snapshot).maxCurrentA,
    active: link.cutOff !== "access",
    relinkRequired: link.cutOff === "relink",
    locationVisible: maySeePosition(link),
    timeZone: link.timeZone,
    linkedAt: toIso(link.linkedAt),
    equipment,
  };
}
