import { z } from "zod";
import { firmwareAtLeast, type CarState } from "../car/state";
import { telemetryConfig } from "../car/stream";
import type { Access } from "../fleet";
import type { AccountCall, Api } from "./api";
import { NOT_FOUND, failure, ok, type Reply } from "./replies";

const scopes = ["vehicle_device_data"];
const vinList = z.object({ vins: z.array(z.string()).min(1) });
const configRequest = vinList.extend({ config: telemetryConfig });

const LOCATION_FIELDS = [
  "Location",
  "GpsHeading",
  "GpsState",
  "OriginLocation",
  "DestinationLocation",
  "DestinationName",
  "RouteLine",
];

function accessTo(call: AccountCall, vins: string[]): Access[] {
  return vins.flatMap((vin) => call.account.cars.get(vin) ?? []);
}

function skipReason(state: CarState): string | null {
  if (!state.canStream) return "unsupported_hardware";
  if (!firmwareAtLeast(state, 2024, 26)) return "unsupported_firmware";
  return state.keyPaired ? null : "missing_key";
}

function configure(call: AccountCall): Reply {
  if (call.via === "direct")
    return failure(
      400,
      "This endpoint must be called through the Vehicle Command HTTP Proxy",
    );
  const { data, error } = configRequest.safeParse(call.request.body);
  if (error) return failure(400, `invalid_field: ${z.prettifyError(error)}`);
  const cars = accessTo(call, data.vins);
  if (cars.length < data.vins.length) return NOT_FOUND;
  const mayLocate =
    call.scopes.includes("vehicle_location") &&
    !cars.some((each) => each.hidePrivate);
  if (
    !mayLocate &&
    LOCATION_FIELDS.some((field) => field in data.config.fields)
  ) {
    return failure(403, "Unauthorized missing scopes vehicle_location");
  }
  const skipped: Record<string, string[]> = {
    missing_key: [],
    unsupported_hardware: [],
    unsupported_firmware: [],
    max_configs: [],
  };
  for (const { car } of cars) {
    const reason = skipReason(car.state);
    if (reason) skipped[reason]?.push(car.vin);
    else car.configureTelemetry(data.config);
  }
  return ok({
    updated_vehicles: cars.length - Object.values(skipped).flat().length,
    skipped_vehicles: skipped,
  });
}

function fleetStatus(call: AccountCall): Reply {
  const { data } = vinList.safeParse(call.request.body);
  if (!data) return failure(400, "invalid_field: vins");
  const cars = accessTo(call, data.vins).map(({ car }) => ({
    vin: car.vin,
    ...car.state,
  }));
  return ok({
    key_paired_vins: cars.filter((car) => car.keyPaired).map((car) => car.vin),
    unpaired_vins: cars.filter((car) => !car.keyPaired).map((car) => car.vin),
    vehicle_info: Object.fromEntries(
      cars.map((car) => [
        car.vin,
        {
          firmware_version: car.firmware,
          vehicle_command_protocol_required: car.signing,
          fleet_telemetry_version: car.canStream ? "1.2.0" : null,
          total_number_of_keys: car.signing ? 3 : null,
          discounted_device_data: false,
          safety_screen_streaming_toggle_enabled: null,
        },
      ]),
    ),
  });
}

export function addTelemetryRoutes(api: Api): void {
  const kind = "telemetry";
  const path = "/fleet_telemetry_config";

  api.forAccount(
    { method: "POST", path: "/vehicles/fleet_status", kind: "status", scopes },
    fleetStatus,
  );
  api.forAccount(
    { method: "POST", path: `/vehicles${path}`, kind, scopes },
    configure,
  );
  api.forCar({ method: "GET", path, kind, scopes }, ({ car }) =>
    ok({
      synced: true,
      config: car.telemetryConfig,
      limit_reached: false,
      key_paired: car.state.keyPaired,
    }),
  );
  api.forCar({ method: "DELETE", path, kind, scopes }, ({ car }) => {
    car.deleteTelemetryConfig();
    return ok({ updated_vehicles: 1 });
  });
}
