import { blockOf, textOf } from "./wire";

/** A car as Tesla's servers know it, without asking the car. */
export interface ListedCar {
  vin: string;
  makerVehicleId: string;
  displayName: string | null;
  presence: "online" | "asleep" | "offline";
  inService: boolean;
  accessType: "owner" | "driver";
  /** The owner withholds the car's position from this driver. */
  hidePrivate: boolean;
}

/** `null` for a product that is not a car. */
export function decodeListedCar(value: unknown): ListedCar | null {
  const item = blockOf(value);
  const vin = textOf(item.vin);
  // The VIN goes into paths and topic names.
  if (vin === null || !/^[A-Za-z0-9]+$/.test(vin)) return null;
  return {
    vin,
    // A numeric id beyond 2^53 has already lost its last digits.
    makerVehicleId:
      textOf(item.id_s) ?? (Number.isSafeInteger(item.id) ? `${item.id}` : vin),
    displayName: textOf(item.display_name),
    presence:
      item.state === "online" || item.state === "asleep"
        ? item.state
        : "offline",
    inService: item.in_service === true,
    accessType: item.access_type === "DRIVER" ? "driver" : "owner",
    hidePrivate: blockOf(item.granular_access).hide_private === true,
  };
}
