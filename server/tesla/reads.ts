import { MINUTE } from "@companion/core/time";
import { KM_PER_MILE } from "@companion/core/units";
import type { Equipment } from "@companion/core/vehicle";
import type { Clock } from "../clock";
import { decodeFleetStatus } from "./equipment";
import { isTeslaError, TeslaError } from "./errors";
import { decodeListedCar, type ListedCar } from "./listedCar";
import { decodeNearbySites, type NearbySite } from "./nearbySites";
import { fleetApiUrlIn } from "./regions";
import type { Credentials, TeslaCall, Transport } from "./transport";
import {
  allEndpoints,
  decodeVehicleData,
  type Endpoint,
  type VehicleData,
} from "./vehicleData";
import { blockOf, numberOf } from "./wire";

const MOST_PAGES = 50;
const LOCATION_RETRY_MS = 15 * MINUTE;

type Urgency = Pick<TeslaCall, "byPerson" | "signal">;

function unreadable(what: string): TeslaError {
  return new TeslaError("server_fault", `Tesla's ${what} cannot be read`);
}

/** Everything that asks and changes nothing. There is no way to wake or command a car from here. */
export class TeslaReads {
  /** When to ask again for a position that Tesla refused in spite of the token, by user and VIN. */
  private readonly locationRetryAt = new Map<string, number>();

  constructor(
    private readonly transport: Transport,
    private readonly credentials: Credentials,
    private readonly clock: Clock,
  ) {}

  /** The whole list or an error, since a part of it would look like lost access. */
  async list(userId: string, urgency: Urgency = {}): Promise<ListedCar[]> {
    const cars = new Map<string, ListedCar>();
    for (let page = 1; page <= MOST_PAGES; page++) {
      const { response, pagination } = await this.transport.callForEnvelope({
        ...urgency,
        userId,
        method: "GET",
        path: `/api/1/vehicles?page=${page}`,
      });
      if (!Array.isArray(response)) break;
      for (const car of response.map(decodeListedCar)) {
        if (car) cars.set(car.vin, car);
      }
      if (numberOf(blockOf(pagination).next) === null)
        return [...cars.values()];
    }
    throw unreadable("vehicle list");
  }

  /** Free, and does not keep the car awake. */
  async presence(
    userId: string,
    vin: string,
    urgency: Urgency = {},
  ): Promise<ListedCar> {
    const car = decodeListedCar(await this.get(userId, vin, "", urgency));
    if (car === null) throw unreadable("vehicle state");
    return car;
  }

  /** Billed, and restarts the car's idle timer. */
  async vehicleData(
    userId: string,
    vin: string,
    options: Urgency & { endpoints?: readonly Endpoint[] } = {},
  ): Promise<VehicleData> {
    const { endpoints = allEndpoints, ...urgency } = options;
    const read = async (names: readonly Endpoint[]): Promise<VehicleData> => {
      const path = `/vehicle_data?endpoints=${names.join("%3B")}`;
      const call = { ...urgency, category: "data" } as const;
      return decodeVehicleData(
        await this.get(userId, vin, path, call),
        endpoints,
      );
    };
    if (!endpoints.includes("location_data")) return read(endpoints);

    // Asking for the position without its scope fails the whole call.
    const access = await this.credentials.access(userId);
    const key = `${userId} ${vin}`;
    const retryAt = this.locationRetryAt.get(key) ?? 0;
    if (
      access.scopes.includes("vehicle_location") &&
      retryAt <= this.clock.now()
    ) {
      try {
        return await read(endpoints);
      } catch (error) {
        if (!isTeslaError(error, "missing_scope")) throw error;
        // The grant has shrunk, which only a newer token shows.
        this.locationRetryAt.set(key, this.clock.now() + LOCATION_RETRY_MS);
        await this.credentials.renew(userId, access);
      }
    }
    return read(endpoints.filter((name) => name !== "location_data"));
  }

  async fleetStatus(
    userId: string,
    vins: string[],
    urgency: Urgency = {},
  ): Promise<Map<string, Partial<Equipment>>> {
    return decodeFleetStatus(
      await this.transport.call({
        ...urgency,
        userId,
        method: "POST",
        path: "/api/1/vehicles/fleet_status",
        body: { vins },
      }),
    );
  }

  /** Around the car, which must be online. Billed. */
  async nearbySites(
    userId: string,
    vin: string,
    { radiusKm = 100, count = 50 }: { radiusKm?: number; count?: number } = {},
  ): Promise<NearbySite[]> {
    const miles = Math.ceil(radiusKm / KM_PER_MILE);
    const path = `/nearby_charging_sites?count=${count}&radius=${miles}`;
    return decodeNearbySites(
      await this.get(userId, vin, path, { category: "data" }),
    );
  }

  /** The Fleet API address of the account's region. */
  async regionUrl(userId: string): Promise<string | null> {
    const region = await this.transport.call({
      userId,
      method: "GET",
      path: "/api/1/users/region",
      byPerson: true,
    });
    return fleetApiUrlIn(blockOf(region).fleet_api_base_url);
  }

  private get(
    userId: string,
    vin: string,
    path: string,
    options: Urgency & { category?: "data" },
  ): Promise<unknown> {
    return this.transport.call({
      ...options,
      userId,
      vin,
      method: "GET",
      path: `/api/1/vehicles/${vin}${path}`,
    });
  }
}
