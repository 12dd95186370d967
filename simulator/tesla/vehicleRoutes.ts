import type { Car } from "../car/car";
import { distanceKm, travel } from "../car/geo";
import { MINUTE, SECOND, unixSeconds } from "../clock";
import type { Access } from "../fleet";
import { miles, round } from "../units";
import type { Api, CarCall } from "./api";
import { UNAVAILABLE, failure, ok, type Reply } from "./replies";
import { DEFAULT_ENDPOINTS, vehicleData, zeroFilled } from "./vehicleData";

const scopes = ["vehicle_device_data"];

function listing({ car, access, hidePrivate }: Access): object {
  const id = 1_500_000_000_000_000 + car.serial;
  const { name, inService } = car.state;
  return {
    id,
    id_s: String(id),
    vehicle_id: 1_600_000_000 + car.serial,
    vin: car.vin,
    display_name: name,
    access_type: access,
    granular_access: { hide_private: hidePrivate },
    state: car.listedAs,
    in_service: inService,
  };
}

/** Why a call that needs the car itself cannot reach it, if so. */
export function unreachable(car: Car): Reply | null {
  const { inService, mobileAccess } = car.state;
  if (inService) return failure(405, "vehicle is currently in service");
  if (car.listedAs !== "online") return UNAVAILABLE;
  return mobileAccess ? null : failure(401, "mobile_access_disabled");
}

function liveData(call: CarCall, now: number): Reply {
  const { car, fault } = call;
  const asked = call.request.query.endpoints?.split(";") ?? DEFAULT_ENDPOINTS;
  const hasLocationScope = call.scopes.includes("vehicle_location");
  if (asked.includes("location_data") && !hasLocationScope) {
    return failure(
      403,
      "Unauthorized missing scopes vehicle_location for vehicle data access",
    );
  }
  const refusal = unreachable(car);
  if (refusal) return refusal;
  if (car.state.readsKeepAwake) car.wake();
  const endpoints = asked.filter(
    (name) => hasLocationScope || name !== "drive_state",
  );
  const ageMs = fault?.effect === "stale" ? (fault.seconds ?? 600) * SECOND : 0;
  const blocks = vehicleData(
    car.state,
    now - ageMs,
    endpoints,
    !call.hidePrivate,
  );
  return ok({
    ...listing(call),
    ...(fault?.effect === "zeroFilled" ? zeroFilled(blocks) : blocks),
  });
}

const SITES = [
  { name: "Simulated Supercharger East", heading: 80, km: 6, stalls: 8 },
  { name: "Simulated Supercharger South", heading: 170, km: 19, stalls: 12 },
  { name: "Simulated Hotel", heading: 30, km: 4, stalls: 0 },
];

function nearbySites(car: Car, now: number): object {
  const { state } = car;
  // Sites hang on a coarse grid, so that they stay put while the car moves about town.
  const town = { lat: round(state.lat, 1), lon: round(state.lon, 1) };
  const sites = SITES.map(({ name, heading, km, stalls }) => {
    const place = travel(town, heading, km);
    return {
      name,
      type: stalls > 0 ? "supercharger" : "destination",
      location: { lat: round(place.lat, 6), long: round(place.lon, 6) },
      distance_miles: miles(distanceKm(state, place), 6),
      ...(stalls > 0 && {
        total_stalls: stalls,
        available_stalls: stalls - 1 - (Math.floor(now / (10 * MINUTE)) % 4),
        site_closed: false,
      }),
    };
  });
  return {
    congestion_sync_time_utc_secs: unixSeconds(now),
    superchargers: sites.filter((site) => site.type === "supercharger"),
    destination_charging: sites.filter((site) => site.type === "destination"),
    timestamp: now,
  };
}

export function addVehicleRoutes(api: Api): void {
  const { clock } = api.world;

  api.forAccount(
    { method: "GET", path: "/vehicles", kind: "list", scopes },
    ({ request, account }) => {
      const current = Math.max(1, Number(request.query.page) || 1);
      const perPage = Math.min(
        100,
        Math.max(1, Number(request.query.per_page) || 100),
      );
      const count = account.cars.size;
      const pages = Math.ceil(count / perPage);
      const response = [...account.cars.values()]
        .slice((current - 1) * perPage, current * perPage)
        .map(listing);
      const pagination = {
        previous: current > 1 ? current - 1 : null,
        next: current < pages ? current + 1 : null,
        current,
        per_page: perPage,
        count,
        pages,
      };
      return {
        status: 200,
        body: { response, pagination, count: response.length },
      };
    },
  );

  api.forCar({ method: "GET", path: "", kind: "state", scopes }, (call) =>
    ok(listing(call)),
  );

  api.forCar(
    { method: "GET", path: "/vehicle_data", kind: "data", scopes },
    (call) => liveData(call, clock.now()),
  );

  api.forCar(
    { method: "GET", path: "/nearby_charging_sites", kind: "sites", scopes },
    ({ car }) => unreachable(car) ?? ok(nearbySites(car, clock.now())),
  );

  api.forCar(
    {
      method: "POST",
      path: "/wake_up",
      kind: "wake",
      scopes: ["vehicle_cmds"],
    },
    (call) => {
      if (call.fault?.effect !== "ignore") call.car.requestWake();
      return ok(listing(call));
    },
  );
}
